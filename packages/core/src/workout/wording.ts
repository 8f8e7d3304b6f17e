import { roundsOf } from '../timeline/steps'
import { formatDuration } from '../units/duration'
import { valuesOf } from './set-values'
import { formatSet } from './summary'
import { exerciseOf, itemOf } from './workout'

import type { Exercise } from '../exercise/schema'
import type { Unit } from '../model/vocabulary'
import type { EffortRef } from '../timeline/steps'
import type { SetLog } from './log-schema'
import type { SetValues, Workout, WorkoutItem } from './workout'

export interface EffortWords {
  name: string
  target: string
}

/** Tells a set from every other on the screen: "Bench press set 2", "Bench press warm-up set 1". */
export function nameOfSet(item: WorkoutItem, exercise: Exercise, setIndex: number): string {
  return `${exercise.name} ${item.role === 'warmup' ? 'warm-up ' : ''}set ${setIndex + 1}`
}

export function formatValues({ loadKg, ...values }: SetValues, { loadKind }: Exercise, unit: Unit): string {
  return formatSet({ ...values, [loadKind === 'assisted' ? 'assistKg' : 'weightKg']: loadKg }, unit)
}

export function describeLastTime(set: SetLog | undefined, unit: Unit): string {
  return set ? `Last time: ${formatSet(set, unit)}` : 'Nothing from last time'
}

export function formatRounds(item: WorkoutItem): string {
  const work = formatDuration(item.workSec ?? 0)
  return roundsOf(item) > 1 ? `${roundsOf(item)} × ${work}` : work
}

/** "Bench press, set 2" and "50 kg × 10". */
export function effortInWords(workout: Workout, ref: EffortRef, unit: Unit): EffortWords | undefined {
  const item = itemOf(workout, ref.itemId)
  if (!item)
    return undefined
  const exercise = exerciseOf(workout, item)
  const place = item.sets > 1 ? `, ${item.leadsUpTo ? 'warm-up' : 'set'} ${ref.setIndex + 1}` : ''
  const target = item.workSec === undefined ? formatValues(valuesOf(workout, ref), exercise, unit) : formatRounds(item)
  return { name: exercise.name + place, target }
}
