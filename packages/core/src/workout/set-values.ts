import { farOffFrom } from '../load/far-off'
import { lastPerformance, loadOf } from '../load/history'
import { clampTo } from '../model/limits'
import { effortKey } from '../timeline/steps'
import { effortsOfItem } from './progress'
import { exerciseOf, historyOf, itemOf } from './workout'

import type { EffortRef } from '../timeline/steps'
import type { SetLog } from './log-schema'
import type { SetValues, TypedValues, Workout, WorkoutItem } from './workout'

function lastSets(workout: Workout, item: WorkoutItem): SetLog[] {
  return lastPerformance(historyOf(workout, item), item)?.sets ?? []
}

/** The same set or round, the last time that the exercise was done this way in any plan. */
export function lastTimeOf(workout: Workout, ref: EffortRef): SetLog | undefined {
  const item = itemOf(workout, ref.itemId)
  return item && lastSets(workout, item).find(set => set.setIndex === ref.setIndex && (set.round ?? 0) === ref.round)
}

/** Once a weight has been changed, each set below starts from the one above it. */
function carriedLoad(workout: Workout, item: WorkoutItem, ref: EffortRef): TypedValues {
  let carried: TypedValues = {}
  for (const earlier of effortsOfItem(item)) {
    const key = effortKey(earlier)
    if (key === effortKey(ref))
      break
    const done = workout.done[key]
    const typed = workout.typed[key]?.loadKg
    if (typed !== undefined)
      carried = { loadKg: typed }
    else if ('loadKg' in carried && done?.exerciseId === item.exerciseId)
      carried = { loadKg: done.loadKg }
  }
  return carried
}

/** Without a load, reps are the only way to progress, so they may pass the top of the range. */
function growsByReps(workout: Workout, item: WorkoutItem, last: SetLog): boolean {
  return exerciseOf(workout, item).loadKind === 'bodyweight' && !loadOf(last) && (workout.loadPct ?? 0) >= 0
}

function filledIn(workout: Workout, item: WorkoutItem, ref: EffortRef): SetValues {
  const last = lastTimeOf(workout, ref) ?? lastSets(workout, item).at(-1)
  const loadKg = last && loadOf(last)
  if (item.reps === undefined)
    return { loadKg, durationSec: item.workSec }
  const max = last && growsByReps(workout, item, last) ? Infinity : item.repsMax ?? item.reps
  return { loadKg, reps: clampTo({ min: item.reps, max }, last?.reps ?? item.reps) }
}

export function withTyped<Values extends SetValues>(values: Values, typed: TypedValues): Values {
  const fields = Object.entries(typed).map(([field, value]) => [field, value ?? undefined])
  return { ...values, ...Object.fromEntries(fields) }
}

/** What a set shows: what was logged, or else what a tick would log. */
export function valuesOf(workout: Workout, ref: EffortRef): SetValues {
  const key = effortKey(ref)
  const item = itemOf(workout, ref.itemId)
  const done = workout.done[key]
  if (done || !item)
    return { loadKg: done?.loadKg, reps: done?.reps, durationSec: done?.durationSec }
  return withTyped(filledIn(workout, item, ref), { ...carriedLoad(workout, item, ref), ...workout.typed[key] })
}

/**
 * The usual load, where a set's own is so far from it that the user should be asked.
 * A load that is already logged today counts as usual, so it is asked about once.
 */
export function usualLoadIfFarOff(workout: Workout, ref: EffortRef): number | undefined {
  const item = itemOf(workout, ref.itemId)
  if (item?.role !== 'main')
    return undefined
  const { recent, bestKg } = historyOf(workout, item)
  const past = recent.flatMap(({ sets }) => sets.map(set => loadOf(set) ?? 0))
  const ramps = workout.items.filter(other => other.role === 'warmup').flatMap(effortsOfItem).map(effortKey)
  const today = Object.entries(workout.done)
    .filter(([key, set]) => key !== effortKey(ref) && set.exerciseId === item.exerciseId && !ramps.includes(key))
    .map(([, set]) => set.loadKg ?? 0)
  return farOffFrom(valuesOf(workout, ref).loadKg ?? 0, [bestKg, ...past, ...today])
}
