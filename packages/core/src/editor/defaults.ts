import { buildBlock, prescriptionFor, tierPrescription } from '../methods/blocks'
import { COOL_DOWN_SEC, STRAIGHT_SETS, TABATA_EXERCISE_COUNTS, WARM_UP_SEC } from '../methods/presets'
import { clampTo, LIMITS } from '../model/limits'
import { HATFIELD_TIERS } from '../model/vocabulary'

import type { Exercise } from '../exercise/schema'
import type { Prescription, Seat } from '../methods/blocks'
import type { Interval } from '../methods/presets'
import type { Goal, HatfieldTier, Method, Role } from '../model/vocabulary'
import type { DraftItem, EditContext, NewId } from './draft'

export type Measure = 'reps' | 'time'

type Target = Pick<Prescription, 'reps' | 'repsMax' | 'restSec'>

const TARGETS: Record<Goal, { compound: Target, isolation: Target }> = {
  build_muscle: { compound: { reps: 8, repsMax: 12, restSec: 120 }, isolation: { reps: 10, repsMax: 15, restSec: 60 } },
  tone: { compound: { reps: 10, repsMax: 15, restSec: 60 }, isolation: { reps: 12, repsMax: 15, restSec: 45 } },
  lose_weight: { compound: { reps: 12, repsMax: 15, restSec: 60 }, isolation: { reps: 15, repsMax: 20, restSec: 30 } },
  fitness: { compound: { reps: 8, repsMax: 12, restSec: 90 }, isolation: { reps: 10, repsMax: 15, restSec: 60 } },
}

const HOLD_SEC = 30
const STEADY_CARDIO: Prescription = { sets: 1, workSec: LIMITS.workSec.max, restSec: 0, effort: 'moderate' }
const STRETCH: Prescription = { sets: 1, workSec: 2 * HOLD_SEC, restSec: 0, effort: 'easy' }

export function measureOf(item: DraftItem): Measure {
  return item.workSec === undefined ? 'reps' : 'time'
}

export function setMeasure(item: DraftItem, measure: Measure): DraftItem {
  if (measureOf(item) === measure)
    return item
  const { reps: _reps, repsMax: _repsMax, workSec: _workSec, rounds: _rounds, typed: _typed, ...shared } = item
  return measure === 'time'
    ? { ...shared, workSec: HOLD_SEC }
    : { ...shared, reps: STRAIGHT_SETS.reps, repsMax: STRAIGHT_SETS.repsMax }
}

/** A tier brings its reps and rest with it. */
export function setTier(item: DraftItem, tier: HatfieldTier): DraftItem {
  return { ...setMeasure(item, 'reps'), ...tierPrescription(tier), sets: item.sets, typed: undefined }
}

function straightSets(exercise: Exercise, goal: Goal): Prescription {
  const { restSec, ...reps } = TARGETS[goal][exercise.compound ? 'compound' : 'isolation']
  return { sets: STRAIGHT_SETS.sets, restSec, ...(exercise.timed ? { workSec: HOLD_SEC } : reps) }
}

function classicPrescription(exercise: Exercise, goal: Goal): Prescription {
  if (exercise.timed && exercise.pattern === 'cardio')
    return STEADY_CARDIO
  return exercise.pattern === 'mobility' ? STRETCH : straightSets(exercise, goal)
}

/** Heavy to light in the order given, but a single-joint exercise is never the heavy one. */
export function tierFor(exercise: Exercise, index: number, count: number): HatfieldTier {
  if (exercise.compound)
    return HATFIELD_TIERS[index] ?? 'slow'
  return index === count - 1 ? 'slow' : 'moderate'
}

function prescribe(method: Method, exercise: Exercise, seat: Seat, goal: Goal): Prescription {
  if (method === 'supersets')
    return { ...straightSets(exercise, goal), restSec: prescriptionFor(method, seat).restSec }
  return method === 'hatfield' && !exercise.timed
    ? tierPrescription(tierFor(exercise, seat.index, seat.count))
    : classicPrescription(exercise, goal)
}

/** One block of these exercises, with the numbers that the method and the user's goal call for. */
export function newBlock(
  method: Method,
  exercises: readonly Exercise[],
  context: EditContext,
  interval?: Interval,
): DraftItem[] {
  const built = buildBlock({ method, exerciseIds: exercises.map(exercise => exercise.id), interval }, context.newId)
  return built.map((item, index) => {
    const exercise = exercises[index]
    if (!exercise || item.workSec !== undefined)
      return item
    const { id, exerciseId, order, role, block } = item
    const numbers = prescribe(method, exercise, { index, count: exercises.length }, context.goal)
    return { id, exerciseId, order, role, ...(block && { block }), ...numbers }
  })
}

/** How many of the next exercises the method puts in one block. */
function blockSize(method: Method, waiting: readonly Exercise[]): number {
  if (method === 'tabata')
    return Math.max(...TABATA_EXERCISE_COUNTS.filter(count => count <= waiting.length))
  if (method === 'supersets')
    return 2
  if (method !== 'hatfield')
    return waiting.length
  const otherMuscle = waiting.findIndex(exercise => exercise.muscleGroup !== waiting[0]?.muscleGroup)
  return Math.min(HATFIELD_TIERS.length, otherMuscle < 0 ? waiting.length : otherMuscle)
}

/** The exercises in the order given, split into blocks as the method has them. */
export function newItems(method: Method, exercises: readonly Exercise[], context: EditContext): DraftItem[] {
  if (exercises.length === 0)
    return []
  const members = exercises.slice(0, blockSize(method, exercises))
  const lacksPartner = method === 'supersets' && members.length === 1
  return [
    ...newBlock(lacksPartner ? 'classic' : method, members, context),
    ...newItems(method, exercises.slice(members.length), context),
  ]
}

/** The exercises share the usual length of a warm-up or cool-down, in steps of five seconds. */
export function newEasyItems(role: Exclude<Role, 'main'>, exercises: readonly Exercise[], newId: NewId): DraftItem[] {
  const share = (role === 'warmup' ? WARM_UP_SEC : COOL_DOWN_SEC) / exercises.length
  const workSec = clampTo(LIMITS.workSec, Math.max(HOLD_SEC, Math.ceil(share / 5) * 5))
  return exercises.map(({ id }) => ({ ...STRETCH, id: newId(), exerciseId: id, order: 0, role, workSec }))
}
