import { leastRestSec } from '@workout-plan/core/coaching/exercise-rules'
import { BEGINNER } from '@workout-plan/core/coaching/thresholds'

import { DEMANDING, EXERCISE_NOTES, FOR_FEW_REPS } from '../parts/movements'
import { byLevel } from '../parts/timed-sessions'
import { swingOf } from './draft'

import type { DraftItem, PlanContext } from './draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Goal } from '@workout-plan/core/model/vocabulary'

export interface Place {
  /** One of the session's first two lifts. */
  isLead: boolean
  isBrief: boolean
  followsTiers: boolean
}

type Weight = 'lead' | 'compound' | 'isolation'

/** The bottom of each range. A range spans two reps, and leaves room for a phase to add two more. */
const REPS: Record<Goal, Record<Weight, number>> = {
  build_muscle: { lead: 6, compound: 8, isolation: 12 },
  tone: { lead: 10, compound: 10, isolation: 10 },
  lose_weight: { lead: 10, compound: 10, isolation: 12 },
  fitness: { lead: 8, compound: 10, isolation: 10 },
}
const REP_SPAN = 2

const REST_SEC: Record<Goal, Record<Weight, number>> = {
  build_muscle: { lead: 150, compound: 90, isolation: 60 },
  tone: { lead: 90, compound: 75, isolation: 45 },
  lose_weight: { lead: 90, compound: 60, isolation: 45 },
  fitness: { lead: 120, compound: 75, isolation: 45 },
}

const MOST_REST_SEC = { unloaded: 60, supporting: 120, beginner: 120 }

const SETS = {
  buildingMuscle: { lead: byLevel(3, 3, 4), compound: byLevel(3, 3, 3), isolation: byLevel(2, 3, 3) },
  otherwise: { lead: byLevel(3, 3, 3), compound: byLevel(2, 3, 3), isolation: byLevel(2, 2, 3) },
}

const UNLOADED_REPS = { demanding: byLevel(8, 6, 8), perSide: byLevel(8, 10, 12), other: byLevel(10, 12, 16) }
const HOLD_SEC = byLevel(20, 35, 45)
const CARRY_SEC = 40

function weightOf(exercise: Exercise, { isLead, isBrief }: Place): Weight {
  if (!exercise.compound || exercise.timed)
    return 'isolation'
  const isBigLift = exercise.loadKind === 'external' && !exercise.perSide
    && (['barbell', 'machine'].includes(exercise.equipment) || exercise.needs.includes('bench'))
  return isLead && isBigLift && !isBrief ? 'lead' : 'compound'
}

function unloadedReps({ id, perSide }: Exercise, { level }: PlanContext): number {
  if (DEMANDING.includes(id))
    return UNLOADED_REPS.demanding[level]
  if (level === 'beginner' && id.endsWith('push-up'))
    return BEGINNER.minReps
  return UNLOADED_REPS[perSide ? 'perSide' : 'other'][level]
}

function fewestReps(exercise: Exercise, weight: Weight, context: PlanContext): number {
  const usual = exercise.loadKind === 'bodyweight' ? unloadedReps(exercise, context) : REPS[context.goal][weight]
  return Math.max(usual, context.level === 'beginner' ? BEGINNER.minReps : 0)
}

function holdSeconds({ pattern, perSide }: Exercise, { level }: PlanContext): number {
  if (pattern === 'carry')
    return CARRY_SEC
  return perSide ? 2 * (HOLD_SEC[level] - 5) : HOLD_SEC[level]
}

function usualRest(exercise: Exercise, weight: Weight, { goal, level }: PlanContext): number {
  const rests = REST_SEC[goal]
  if (exercise.loadKind === 'bodyweight' && !DEMANDING.includes(exercise.id))
    return Math.min(rests[weight], MOST_REST_SEC.unloaded)
  const isTaxing = weight === 'compound' && (exercise.equipment === 'barbell' || DEMANDING.includes(exercise.id))
  const rest = isTaxing ? Math.min(rests.lead, MOST_REST_SEC.supporting) : rests[weight]
  return level === 'beginner' ? Math.min(rest, MOST_REST_SEC.beginner) : rest
}

/** Reps and rest start far enough from their limits that every phase stays within them. */
export function prescribe(exercise: Exercise, sets: number, place: Place, context: PlanContext): DraftItem {
  const weight = weightOf(exercise, place)
  const fewest = exercise.timed ? undefined : fewestReps(exercise, weight, context)
  const leastRest = leastRestSec(exercise, fewest) + swingOf(context, 'restSec').down
  const restSec = place.isBrief ? leastRest : Math.max(usualRest(exercise, weight, context), leastRest)
  if (fewest === undefined)
    return { exercise, sets, workSec: holdSeconds(exercise, context), restSec }
  const reps = fewest + swingOf(context, 'reps').down
  return { exercise, sets, reps, repsMax: reps + REP_SPAN, restSec, note: EXERCISE_NOTES[exercise.id] }
}

export function startingSets(exercise: Exercise, place: Place, context: PlanContext): number {
  // Rear shoulders need few sets: they also work in every row, and often on the day after a press.
  if (place.isBrief || place.followsTiers || exercise.pattern === 'rear_fly')
    return 2
  const sets = context.goal === 'build_muscle' ? SETS.buildingMuscle : SETS.otherwise
  const weight = exercise.compound ? place.isLead ? 'lead' : 'compound' : 'isolation'
  return Math.min(sets[weight][context.level], mostSets(exercise, place, context))
}

export function mostSets({ id }: Exercise, { isLead, isBrief }: Place, context: PlanContext): number {
  const added = swingOf(context, 'sets').up + (isLead ? swingOf(context, 'leadSets').up : 0)
  if (context.level === 'beginner')
    return BEGINNER.maxSets - added
  return isBrief || FOR_FEW_REPS.includes(id) ? 3 : 4
}
