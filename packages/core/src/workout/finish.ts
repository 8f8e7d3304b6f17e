import { markSessionDone } from '../plan/active-plan'
import { effortKey, isEffort, stepsOf } from '../timeline/steps'
import { tallyOf } from './progress'
import { exerciseOf, itemOf } from './workout'

import type { ActivePlan } from '../plan/schema'
import type { EffortRef } from '../timeline/steps'
import type { SetLog, WorkoutLog } from './log-schema'
import type { Workout } from './workout'

/** No rest is this long: the user went home. */
const LEFT_AFTER_MS = 4 * 60 * 60 * 1000
/** Once all the work is done, this long is enough for a shower. */
const FORGOTTEN_AFTER_MS = 30 * 60 * 1000

export function lastEffortAtMs({ startedAtMs, done, unconfirmed }: Workout): number {
  return [...Object.values(done), ...unconfirmed].reduce((last, { atMs }) => Math.max(last, atMs), startedAtMs)
}

export function wasLeft(lastEffortMs: number, wallMs: number): boolean {
  return wallMs - lastEffortMs >= LEFT_AFTER_MS
}

function isComplete(workout: Workout): boolean {
  const { done, total } = tallyOf(workout)
  return done > 0 && done === total
}

/** When the workout ends if it is finished now. One that was left or forgotten ended with its last set or round. */
export function endOf(workout: Workout, wallMs: number): number {
  const lastMs = lastEffortAtMs(workout)
  const wasForgotten = wallMs - lastMs >= FORGOTTEN_AFTER_MS && isComplete(workout)
  return wasForgotten || wasLeft(lastMs, wallMs) ? lastMs : Math.max(lastMs, wallMs)
}

function setLogOf(workout: Workout, ref: EffortRef): SetLog[] {
  const set = workout.done[effortKey(ref)]
  const item = itemOf(workout, ref.itemId)
  if (!set || !item)
    return []
  const exercise = exerciseOf(workout, set)
  return [{
    exerciseId: exercise.id,
    exerciseName: exercise.name,
    itemId: item.id,
    setIndex: ref.setIndex,
    round: set.durationSec === undefined ? undefined : ref.round,
    role: item.role,
    tier: item.tier,
    [exercise.loadKind === 'assisted' ? 'assistKg' : 'weightKg']: set.loadKg,
    reps: set.reps,
    durationSec: set.durationSec,
  }]
}

/** Nothing where no set is done. */
export function logOf(workout: Workout, wallMs: number): WorkoutLog | undefined {
  const { id, planId, planName, sessionId, sessionName, localDate, loadPct } = workout
  const sets = stepsOf(workout.items).filter(isEffort).flatMap(step => setLogOf(workout, step))
  return sets.length === 0
    ? undefined
    : {
        ...{ id, planId, planName, sessionId, sessionName, localDate, loadPct, sets },
        startedAt: new Date(workout.startedAtMs).toISOString(),
        endedAt: new Date(endOf(workout, wallMs)).toISOString(),
        status: isComplete(workout) ? 'completed' : 'partial',
        updatedAt: new Date(wallMs).toISOString(),
      }
}

/** The active plan after this workout; the same one where the workout was from another plan or week. */
export function planAfter(active: ActivePlan, workout: Workout, at: string): ActivePlan {
  const isDue = active.snapshot.id === workout.planId && (workout.week ?? active.week) === active.week
  return isDue ? markSessionDone(active, workout.sessionId, at) : active
}
