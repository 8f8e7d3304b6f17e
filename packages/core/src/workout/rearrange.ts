import { warmUpSets } from '../load/warm-up-sets'
import { STRAIGHT_SETS } from '../methods/presets'
import { LIMITS } from '../model/limits'
import { groupsOf, takesTurns } from '../timeline/groups'
import { effortKey } from '../timeline/steps'
import { indexBriefings } from './begin'
import { effortsOfItem, nextEffort, tallyOfItems } from './progress'
import { valuesOf } from './set-values'
import { enterValues } from './sets'
import { changeItem, exerciseOf, itemOf } from './workout'

import type { WarmUpSet } from '../load/warm-up-sets'
import type { Gym } from '../load/weight-steps'
import type { Briefing, Workout, WorkoutItem } from './workout'

const HOLD = { sets: 3, workSec: 30, restSec: 60 }
const WARM_UP_REST_SEC = 60

/** What moves as one: the items that take turns, with their warm-up sets. */
function travellingWith({ items }: Workout, itemId: string): WorkoutItem[] {
  const liftId = items.find(item => item.id === itemId)?.leadsUpTo ?? itemId
  const ids = groupsOf(items).find(group => group.some(item => item.id === liftId))?.map(item => item.id) ?? []
  return items.filter(item => ids.includes(item.leadsUpTo ?? item.id))
}

function placeBefore(workout: Workout, placed: readonly WorkoutItem[], before?: WorkoutItem): Workout {
  const others = workout.items.filter(item => !placed.includes(item))
  const at = before ? others.indexOf(before) : others.length
  return { ...workout, items: [...others.slice(0, at), ...placed, ...others.slice(at)] }
}

/** The first of the cool-down items that close the session. */
function coolDownStart(items: readonly WorkoutItem[]): WorkoutItem | undefined {
  return items.find((_, index) => items.slice(index).every(item => item.role === 'cooldown'))
}

function withBriefings(workout: Workout, briefings: readonly Briefing[]): Workout {
  const { basis } = workout
  return { ...workout, basis: { ...basis, briefings: { ...indexBriefings(briefings), ...basis.briefings } } }
}

export function doNext(workout: Workout, itemId: string): Workout {
  const restored = changeItem(workout, itemId, { skipped: undefined })
  const moved = travellingWith(restored, itemId)
  const waiting = travellingWith(restored, nextEffort(workout)?.itemId ?? itemId)[0]
  const placed = waiting && !moved.includes(waiting) ? placeBefore(restored, moved, waiting) : restored
  return { ...placed, focusId: moved[0]?.id }
}

export function putOff(workout: Workout, itemId: string): Workout {
  const moved = travellingWith(workout, itemId)
  const placed = placeBefore(workout, moved, coolDownStart(workout.items.filter(item => !moved.includes(item))))
  return { ...placed, focusId: moved.some(item => item.id === workout.focusId) ? undefined : workout.focusId }
}

export function setSkipped(workout: Workout, itemId: string, skipped: boolean): Workout {
  const isAffected = (item: WorkoutItem): boolean => item.id === itemId || item.leadsUpTo === itemId
  const items = workout.items.map(item => isAffected(item) ? { ...item, skipped: skipped || undefined } : item)
  return { ...workout, items }
}

/** Logged sets keep their exercise. The open ones start from the new exercise's own history. */
export function swap(workout: Workout, itemId: string, briefing: Briefing): Workout {
  const item = itemOf(workout, itemId)
  const { id: exerciseId, timed } = briefing.exercise
  if (!item || item.exerciseId === exerciseId)
    return workout
  const asHold = timed && item.workSec === undefined
    && { workSec: HOLD.workSec, rounds: undefined, reps: undefined, repsMax: undefined, tier: undefined }
  const keys = new Set(effortsOfItem(item).map(effortKey))
  const typed = Object.fromEntries(Object.entries(workout.typed).filter(([key]) => !keys.has(key)))
  const withoutRamp = setSkipped(withBriefings({ ...workout, typed }, [briefing]), itemId, true)
  return changeItem(withoutRamp, itemId, { exerciseId, skipped: undefined, note: undefined, ...asHold })
}

/** Added after the main work and before the cool-down, as far as a session's limit allows. */
export function addExercises(workout: Workout, added: readonly (Briefing & { itemId: string })[]): Workout {
  const fitting = added.slice(0, Math.max(0, LIMITS.items.max - workout.items.length))
  const items = fitting.map(({ itemId, exercise }, index): WorkoutItem => ({
    id: itemId,
    exerciseId: exercise.id,
    order: workout.items.length + index,
    role: 'main',
    ...(exercise.timed ? HOLD : STRAIGHT_SETS),
  }))
  const briefings = fitting.map(({ exercise, history }) => ({ exercise, history }))
  return placeBefore(withBriefings(workout, briefings), items, coolDownStart(workout.items))
}

/** Warm-up sets are an item of their own just above the lift, so they play and are logged like any other. */
export function addWarmUp(workout: Workout, liftId: string, sets: readonly WarmUpSet[]): Workout {
  const lift = itemOf(workout, liftId)
  const id = `warm-up-${workout.items.length}`
  if (!lift || sets.length === 0 || hasWarmUp(workout, liftId))
    return workout
  const ramp: WorkoutItem = {
    id,
    exerciseId: lift.exerciseId,
    order: lift.order,
    role: 'warmup',
    // Inside a Hatfield block it joins the block, which would otherwise fall apart.
    block: lift.block && !takesTurns(lift.block.method) ? lift.block : undefined,
    sets: sets.length,
    reps: sets.at(-1)?.reps,
    restSec: WARM_UP_REST_SEC,
    leadsUpTo: liftId,
  }
  const placed = placeBefore(workout, [ramp], travellingWith(workout, liftId).find(item => !item.leadsUpTo))
  return sets.reduce(
    (state: Workout, values, setIndex) => enterValues(state, { itemId: id, setIndex, round: 0 }, values),
    { ...placed, focusId: id },
  )
}

function hasWarmUp(workout: Workout, liftId: string): boolean {
  return workout.items.some(item => item.leadsUpTo === liftId && !item.skipped)
}

/** The warm-up sets on offer: for a heavy lift that is not yet begun and has none. */
export function warmUpFor(workout: Workout, item: WorkoutItem, gym: Gym): WarmUpSet[] {
  const isLift = item.role === 'main' && item.workSec === undefined
  if (!isLift || hasWarmUp(workout, item.id) || tallyOfItems(workout, [item]).done > 0)
    return []
  const { loadKg = 0 } = valuesOf(workout, { itemId: item.id, setIndex: 0, round: 0 })
  return warmUpSets(loadKg, exerciseOf(workout, item), gym)
}
