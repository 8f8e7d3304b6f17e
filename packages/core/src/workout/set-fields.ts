import { stepWeight } from '../load/weight-steps'
import { clampTo, LIMITS } from '../model/limits'
import { readNumber, readWeight } from '../units/typed-number'
import { shownWeight } from '../units/weight'

import type { Exercise } from '../exercise/schema'
import type { Gym } from '../load/weight-steps'
import type { LoadKind, Unit } from '../model/vocabulary'
import type { Typed } from '../units/typed-number'
import type { SetValues } from './workout'

/** One input of a set: what it is called, and how it is read, shown and stepped. */
export interface SetField {
  name: keyof SetValues
  label: string
  /** Heads the column. */
  heading: string
  placeholder: string
  whole: boolean
  read: (text: string) => Typed
  show: (value: number | undefined) => string
  step: (value: number | undefined, direction: 1 | -1) => number
}

export type FieldExercise = Pick<Exercise, 'loadKind' | 'equipment' | 'perSide'>

const LOAD_WORDS: Record<LoadKind, { label: string, heading: (unit: Unit) => string, placeholder: string }> = {
  external: { label: 'Weight', heading: unit => unit, placeholder: '–' },
  bodyweight: { label: 'Added weight', heading: unit => `+${unit}`, placeholder: 'Body' },
  assisted: { label: 'Assistance', heading: () => 'Assist', placeholder: '–' },
}
const LOGGED_SECONDS = { min: 1, max: 4 * 60 * 60 }
const SECONDS_STEP = 5

function required(typed: Typed, message: string): Typed {
  return typed.ok && typed.value === undefined ? { ok: false, message } : typed
}

function showWhole(value: number | undefined): string {
  return value === undefined ? '' : String(value)
}

function showWeight(kg: number | undefined, unit: Unit): string {
  return kg === undefined ? '' : String(shownWeight(kg, unit))
}

export function loadField({ loadKind, equipment }: FieldExercise, gym: Gym): SetField {
  const { label, heading, placeholder } = LOAD_WORDS[loadKind]
  return {
    name: 'loadKg',
    label,
    heading: heading(gym.unit),
    placeholder,
    whole: false,
    read: text => readWeight(text, gym.unit, LIMITS.loggedKg, label),
    show: kg => showWeight(kg, gym.unit),
    step: (kg, direction) => stepWeight(kg ?? 0, direction, equipment, gym),
  }
}

/** A timed round may go without a count; a rep set may not. */
export function repsField({ perSide }: FieldExercise, timed: boolean): SetField {
  const label = perSide && !timed ? 'Reps each side' : 'Reps'
  const read = (text: string): Typed => readNumber(text, { label: 'Reps', range: LIMITS.loggedReps, whole: true })
  return {
    name: 'reps',
    label,
    heading: perSide && !timed ? 'Per side' : 'Reps',
    placeholder: '–',
    whole: true,
    read: timed ? read : text => required(read(text), 'Reps: type how many you did, such as 12'),
    show: showWhole,
    step: (reps, direction) => clampTo(LIMITS.loggedReps, (reps ?? 0) + direction),
  }
}

const SECONDS_FIELD: SetField = {
  name: 'durationSec',
  label: 'Seconds',
  heading: 'Seconds',
  placeholder: '–',
  whole: true,
  read: text => required(
    readNumber(text, { label: 'Seconds', range: LOGGED_SECONDS, whole: true }),
    'Seconds: type how long you worked, such as 30',
  ),
  show: showWhole,
  step: (seconds, direction) => clampTo(LOGGED_SECONDS, (seconds ?? 0) + direction * SECONDS_STEP),
}

/** Everything that can be corrected on a logged set or round. */
export function fieldsOf(exercise: FieldExercise, timed: boolean, gym: Gym): SetField[] {
  return [loadField(exercise, gym), repsField(exercise, timed), ...(timed ? [SECONDS_FIELD] : [])]
}
