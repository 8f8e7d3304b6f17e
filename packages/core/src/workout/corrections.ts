import { loadOf } from '../load/history'
import { withTyped } from './set-values'

import type { LoadKind } from '../model/vocabulary'
import type { SetLog, WorkoutLog } from './log-schema'
import type { SetValues, TypedValues } from './workout'

export function valuesOfLogged(set: SetLog): SetValues {
  return { loadKg: loadOf(set), reps: set.reps, durationSec: set.durationSec }
}

/** Fields that are not in `typed` keep their stored value exactly. */
export function correctedSet(set: SetLog, typed: TypedValues, loadKind: LoadKind): SetLog {
  const { loadKg, reps, durationSec } = withTyped(valuesOfLogged(set), typed)
  const isAssistance = set.assistKg !== undefined || (set.weightKg === undefined && loadKind === 'assisted')
  return { ...set, reps, durationSec, [isAssistance ? 'assistKg' : 'weightKg']: loadKg }
}

/** Replaces a set of a saved workout, or removes it. A log that would be left empty is deleted instead. */
export function withSet(log: WorkoutLog, index: number, set: SetLog | undefined, at: string): WorkoutLog {
  const sets = log.sets.flatMap((old, place) => place === index ? set ?? [] : old)
  return sets.length > 0 ? { ...log, sets, updatedAt: at } : { ...log, updatedAt: at, deletedAt: at }
}
