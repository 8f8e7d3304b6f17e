import { lastTimeOf, valuesOf } from './set-values'
import { exerciseOf } from './workout'

import type { EffortRef } from '../timeline/steps'
import type { Place } from '../timer/places'
import type { Workout } from './workout'

const USUAL_SEC_A_REP = 2

/** A hold or a bike ride has no reps, and nobody counts them in a warm-up. */
export function hasRepsToCount(workout: Workout, { item, method }: Place): boolean {
  const { timed, pattern, needs } = exerciseOf(workout, item)
  return item.role === 'main' && (!timed || (method === 'tabata' && pattern === 'cardio' && needs.length === 0))
}

/** The count to offer first: what is noted, else the round before, last time's, or a steady pace. */
export function likelyReps(workout: Workout, ref: EffortRef, workSec: number): number {
  const before = ref.round > 0 ? valuesOf(workout, { ...ref, round: ref.round - 1 }).reps : undefined
  const known = valuesOf(workout, ref).reps ?? before ?? lastTimeOf(workout, ref)?.reps
  return known ?? Math.round(workSec / USUAL_SEC_A_REP)
}
