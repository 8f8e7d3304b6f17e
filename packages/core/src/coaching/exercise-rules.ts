import { LEVELS } from '../model/vocabulary'
import { takesTurns } from '../timeline/groups'
import { formatDuration } from '../units/duration'
import { flag } from './finding'
import { BEGINNER, BODYWEIGHT_REPS, GOAL_REPS, HEAVY_REPS, isWithin, MAX_ISOLATION_REPS, MIN_REST_SEC } from './thresholds'
import { isHardInterval } from './training-day'
import { isLifting } from './weekly-sets'
import { AIMS, LIFTERS, spanOf } from './wording'

import type { Exercise } from '../exercise/schema'
import type { Range } from '../model/limits'
import type { Goal, Level } from '../model/vocabulary'
import type { Finding } from './finding'
import type { Move, Trainee } from './training-day'

export function reachesLevel(level: Level, needed: Level): boolean {
  return LEVELS.indexOf(level) >= LEVELS.indexOf(needed)
}

export function repRangeFor(exercise: Exercise, goal: Goal): Range {
  if (exercise.loadKind === 'bodyweight')
    return BODYWEIGHT_REPS
  const range = GOAL_REPS[goal]
  return goal === 'build_muscle' && !exercise.compound ? { ...range, max: MAX_ISOLATION_REPS } : range
}

function forBeginners({ item, exercise }: Move): Finding[] {
  const { maxSets, minReps } = BEGINNER
  const { name } = exercise
  const tooHeavy = !item.tier && (item.reps ?? minReps) < minReps
  return [
    ...flag(item.sets > maxSets, 'beginner-sets', `${maxSets} sets of ${name} are enough while you are new.`, item.id),
    ...flag(tooHeavy, 'beginner-reps', `Learn ${name} with a weight you can lift ${minReps} times or more.`, item.id),
    ...flag(exercise.highImpact, 'beginner-impact', `${name} is high impact. Start with a gentler move.`, item.id),
    ...flag(item.tier === 'heavy', 'beginner-hatfield', 'Hatfield is heavy. Start with straight sets.', item.id),
  ]
}

/** Rule 12. */
export function reviewLevel(move: Move, level: Level): Finding[] {
  const { name, minLevel } = move.exercise
  const message = `${name} suits ${LIFTERS[minLevel]}. Swap it for an easier version for now.`
  return [
    ...flag(!reachesLevel(level, minLevel), 'above-level', message, move.item.id),
    ...level === 'beginner' ? forBeginners(move) : [],
  ]
}

function repsForGoal({ item, exercise }: Move, goal: Goal): Finding[] {
  if (item.reps === undefined || item.tier || exercise.timed)
    return []
  const range = repRangeFor(exercise, goal)
  const fits = isWithin(range, item.reps) && isWithin(range, item.repsMax ?? item.reps)
  return flag(!fits, 'reps-off-goal', `For ${AIMS[goal]}, ${spanOf(range)} reps suit ${exercise.name}.`, item.id)
}

/** After a straight set of so many reps, or after a hold. */
export function leastRestSec(exercise: Exercise, reps: number | undefined): number {
  if (reps === undefined)
    return MIN_REST_SEC.other
  if (reps <= HEAVY_REPS)
    return MIN_REST_SEC.heavy
  return exercise.compound ? MIN_REST_SEC.compound : MIN_REST_SEC.other
}

function rest({ item, exercise }: Move): Finding[] {
  if (item.tier || takesTurns(item.block?.method ?? 'classic'))
    return []
  const least = leastRestSec(exercise, item.reps)
  const message = `Rest at least ${formatDuration(least)} after ${exercise.name}, so that the next set is a good one.`
  return flag(item.restSec + (item.setRestSec ?? 0) < least, 'rest-too-short', message, item.id)
}

/** Rule 13. */
export function reviewPrescription(move: Move, { goal }: Trainee): Finding[] {
  const { item, exercise } = move
  const unsafe = isHardInterval(item) || (item.workSec !== undefined && item.effort === 'hard')
  const rushed = `${exercise.name} is risky at full effort against the clock. Use reps, or a simpler move.`
  return [
    ...isLifting(item, exercise) ? [...repsForGoal(move, goal), ...rest(move)] : [],
    ...flag(exercise.timed && item.reps !== undefined, 'needs-timing', `Set a time for ${exercise.name}.`, item.id),
    ...flag(unsafe && !exercise.intervalSafe, 'unsafe-interval', rushed, item.id),
  ]
}
