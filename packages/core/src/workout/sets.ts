import { clampTo, LIMITS } from '../model/limits'
import { effortKey, isEffort, roundsOf } from '../timeline/steps'
import { isIntervalRun } from '../timer/reading'
import { startTimer } from '../timer/timer'
import { effortsOfItem, isDone, nextEffort, stepsToday } from './progress'
import { valuesOf, withTyped } from './set-values'
import { changeItem, itemOf, refOf } from './workout'

import type { EffortRef, TimedStep } from '../timeline/steps'
import type { Moment, TypedValues, Workout } from './workout'

function without<Value>(record: Record<string, Value>, refs: readonly EffortRef[]): Record<string, Value> {
  const keys = new Set(refs.map(effortKey))
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.has(key)))
}

/** Logs a set or round with the values that it shows. */
export function logEffort(workout: Workout, ref: EffortRef, atMs: number, seconds?: number): Workout {
  const item = itemOf(workout, ref.itemId)
  if (!item || ref.setIndex >= item.sets || ref.round >= roundsOf(item))
    return workout
  const key = effortKey(ref)
  const values = valuesOf(workout, ref)
  const set = { ...values, durationSec: seconds ?? values.durationSec, exerciseId: item.exerciseId, atMs }
  const unconfirmed = workout.unconfirmed.filter(round => effortKey(round.ref) !== key)
  return { ...workout, done: { ...workout.done, [key]: set }, focusId: item.id, unconfirmed }
}

function restAfter(workout: Workout, ref: EffortRef): TimedStep[] {
  const steps = stepsToday(workout)
  const key = effortKey(ref)
  const rests = steps.flatMap(step => !isEffort(step) && effortKey(step) === key ? [step] : [])
  const last = steps.at(-1)
  // The list's last set has no rest of its own, but needs one when it is done out of order.
  const seconds = last && effortKey(last) === key && last.kind === 'reps' ? itemOf(workout, ref.itemId)?.restSec : 0
  return last && seconds ? [{ ...refOf(ref), groupIndex: last.groupIndex, kind: 'rest', seconds }] : rests
}

/** A rep set starts its rest. Ticking off timed work by hand says that it is over, rests and all. */
export function tick(workout: Workout, refs: readonly EffortRef[], now: Moment): Workout {
  const open = refs.filter(ref => !isDone(workout, ref))
  const logged = open.reduce((state, ref) => logEffort(state, ref, now.wallMs), workout)
  const last = open.at(-1)
  if (!last || logged === workout || (workout.timer && isIntervalRun(workout.timer)))
    return logged
  const rests = itemOf(workout, last.itemId)?.workSec === undefined && nextEffort(logged) ? restAfter(logged, last) : []
  return { ...logged, timer: rests.length > 0 ? startTimer(rests, now.timerMs) : undefined }
}

/** The set keeps its values, and the rest that it started ends. */
export function untick(workout: Workout, refs: readonly EffortRef[]): Workout {
  const { timer } = workout
  const endsRest = timer && !isIntervalRun(timer) && refs.some(ref => effortKey(ref) === effortKey(timer.steps[0]!))
  const reopened = { ...workout, done: without(workout.done, refs), timer: endsRest ? undefined : timer }
  return refs.reduce((state: Workout, ref) => {
    const was = workout.done[effortKey(ref)]
    if (!was || was.exerciseId !== itemOf(state, ref.itemId)?.exerciseId || was.loadKg === valuesOf(state, ref).loadKg)
      return state
    return enterValues(state, ref, { loadKg: was.loadKg ?? null })
  }, reopened)
}

/** Fills in an open set or corrects a logged one. On an open set, `undefined` takes back what was typed. */
export function enterValues(workout: Workout, ref: EffortRef, values: TypedValues): Workout {
  const key = effortKey(ref)
  const set = workout.done[key]
  const done = set ? { ...workout.done, [key]: withTyped(set, values) } : workout.done
  const wasSwapped = set && set.exerciseId !== itemOf(workout, ref.itemId)?.exerciseId
  const fields = Object.entries({ ...workout.typed[key], ...values }).filter(([, value]) => value !== undefined)
  const typed = wasSwapped ? workout.typed : { ...workout.typed, [key]: Object.fromEntries(fields) }
  return { ...workout, done, typed }
}

/** Takes up advice: every open set gets the load, and the reps start again from the bottom of the range. */
export function loadOpenSets(workout: Workout, itemId: string, loadKg: number): Workout {
  const item = itemOf(workout, itemId)
  const open = item ? effortsOfItem(item).filter(ref => !isDone(workout, ref)) : []
  const cleared = { ...workout, typed: without(workout.typed, open) }
  return open.reduce((state: Workout, ref, index) =>
    enterValues(state, ref, { ...(index === 0 && { loadKg }), reps: item?.reps }), cleared)
}

export function addSet(workout: Workout, itemId: string): Workout {
  const sets = clampTo(LIMITS.sets, (itemOf(workout, itemId)?.sets ?? 0) + 1)
  return changeItem(workout, itemId, { sets, skipped: undefined })
}

/** The sets below move up. An item keeps its last set: skipping is the way to leave it out. */
export function removeSet(workout: Workout, { itemId, setIndex }: EffortRef): Workout {
  const item = itemOf(workout, itemId)
  if (!item || item.sets === 1 || setIndex >= item.sets)
    return workout
  const from = effortsOfItem(item).filter(ref => ref.setIndex >= setIndex)
  const moveUp = (ref: EffortRef): EffortRef => ({ ...ref, setIndex: ref.setIndex - 1 })
  const shift = <Value>(record: Record<string, Value>): Record<string, Value> => ({
    ...without(record, from),
    ...Object.fromEntries(from
      .filter(ref => ref.setIndex > setIndex && effortKey(ref) in record)
      .map(ref => [effortKey(moveUp(ref)), record[effortKey(ref)]!])),
  })
  const unconfirmed = workout.unconfirmed
    .filter(({ ref }) => ref.itemId !== itemId || ref.setIndex !== setIndex)
    .map(round => round.ref.itemId === itemId && round.ref.setIndex > setIndex
      ? { ...round, ref: moveUp(round.ref) }
      : round)
  const shorter = changeItem(workout, itemId, { sets: item.sets - 1 })
  return { ...shorter, typed: shift(workout.typed), done: shift(workout.done), unconfirmed }
}
