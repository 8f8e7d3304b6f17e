import { needsLongWarmUp } from '@workout-plan/core/coaching/session-rules'
import { isIntervalMethod } from '@workout-plan/core/methods/presets'

import { easyMove } from './timed'

import type { DraftItem, DraftSession, PlanContext } from './draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Muscle } from '@workout-plan/core/model/vocabulary'

type Region = 'upper' | 'lower' | 'whole'

const LEGS: readonly Muscle[] = ['quads', 'hamstrings', 'glutes']
const UPPER_BODY: readonly Muscle[] = ['chest', 'back', 'shoulders']

const DRILLS: Record<Region, readonly string[]> = {
  upper: ['arm-circles', 'torso-twist', 'cat-cow'],
  lower: ['hip-circles', 'leg-swings', 'cat-cow'],
  whole: ['arm-circles', 'leg-swings', 'inchworm'],
}

const STRETCHES: Record<Region, readonly string[]> = {
  upper: ['chest-stretch', 'childs-pose'],
  lower: ['quad-stretch', 'hamstring-stretch'],
  whole: ['hip-flexor-stretch', 'childs-pose'],
}

/** What the legs do before and after cardio: the same machine, or a gentler gait. */
const GENTLE_FORM: Partial<Record<string, string>> = {
  'exercise-bike': 'exercise-bike',
  'rowing-machine': 'rowing-machine',
  'incline-walk': 'incline-walk',
  'brisk-walk': 'brisk-walk',
  'run': 'brisk-walk',
  'sprint': 'run',
}

const MARCH = 'march-on-the-spot'
const DRILL_SEC = 40
const PULSE_SEC = { floor: 150, machine: 180, beforeAllOut: 480, afterwards: 120 }

function firstItem({ blocks }: DraftSession): DraftItem | undefined {
  return blocks[0]?.items[0]
}

function regionOf({ blocks }: DraftSession): Region {
  const works = (muscles: readonly Muscle[]): boolean =>
    blocks.some(({ items }) => items.some(({ exercise }) => muscles.includes(exercise.muscleGroup)))
  if (!works(UPPER_BODY))
    return 'lower'
  return works(LEGS) ? 'whole' : 'upper'
}

function gentleForm(item: DraftItem | undefined, { picker }: PlanContext): Exercise | undefined {
  const id = item && GENTLE_FORM[item.exercise.id]
  return id === undefined ? undefined : picker.exercise(id)
}

function pulseRaiser(session: DraftSession, context: PlanContext): DraftItem {
  const { picker, gear } = context
  const first = firstItem(session)
  const machine = regionOf(session) === 'upper' ? 'rowing-machine' : 'exercise-bike'
  const exercise = gentleForm(first, context) ?? picker.exercise(gear.includes('cardio_machine') ? machine : MARCH)
  const usual = exercise.id === MARCH ? PULSE_SEC.floor : PULSE_SEC.machine
  const isAllOut = first !== undefined && needsLongWarmUp(first)
  return isAllOut
    ? { ...easyMove(exercise, PULSE_SEC.beforeAllOut), note: 'Start gently, and end with two or three short bursts.' }
    : { ...easyMove(exercise, usual), note: 'Start gently, then speed up.' }
}

/** Lighter sets of the first lift, where it is a loaded compound one. */
function rampUp(session: DraftSession): DraftItem[] {
  const first = firstItem(session)
  if (!first?.reps || !first.exercise.compound || first.exercise.loadKind !== 'external' || session.isBrief)
    return []
  const isHeavy = first.exercise.equipment === 'barbell' || first.tier !== undefined
  const note = isHeavy ? 'Half of your working weight, then three quarters.' : 'About half of your working weight.'
  return [{ exercise: first.exercise, sets: isHeavy ? 2 : 1, reps: first.tier ? 5 : 8, restSec: 45, note }]
}

/** The warm-up prepares the first lift. Each later barbell or heavy lift asks for a lighter set of its own. */
export function withRampNote(item: DraftItem, session: DraftSession): DraftItem {
  const { exercise, tier } = item
  const isBig = tier ? tier === 'heavy' : exercise.compound && exercise.equipment === 'barbell'
  const isPrepared = rampUp(session)[0]?.exercise === exercise
  return isBig && !isPrepared ? { ...item, note: 'Do a lighter set first.' } : item
}

export function warmUp(session: DraftSession, context: PlanContext): DraftItem[] {
  if (!session.method)
    return []
  const drills = DRILLS[regionOf(session)].map(id => easyMove(context.picker.exercise(id), DRILL_SEC))
  return [pulseRaiser(session, context), ...drills, ...rampUp(session)]
}

export function coolDown(session: DraftSession, context: PlanContext): DraftItem[] {
  const last = session.blocks.at(-1)
  if (!last || !(isIntervalMethod(last.method) || last.method === 'circuit'))
    return []
  const walkItOff = gentleForm(last.items.at(-1), context) ?? context.picker.exercise(MARCH)
  return [
    { ...easyMove(walkItOff, PULSE_SEC.afterwards), note: 'Keep moving until your breathing settles.' },
    ...STRETCHES[regionOf(session)].map(id => easyMove(context.picker.exercise(id), DRILL_SEC)),
  ]
}
