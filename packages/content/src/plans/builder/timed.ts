import { CIRCUIT_FORMATS, TABATA_FORMATS } from '@workout-plan/core/coaching/level-formats'
import { shareMuscle } from '@workout-plan/core/coaching/method-rules'
import { prescriptionFor } from '@workout-plan/core/methods/blocks'
import { LIMITS } from '@workout-plan/core/model/limits'

import { DEMANDING } from '../parts/movements'

import type { Movement } from '../parts/movements'
import type { CircuitSession, EasySession, TimedSession } from '../parts/timed-sessions'
import type { DraftBlock, DraftItem, PlanContext } from './draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Interval, IntervalMethod } from '@workout-plan/core/methods/presets'

const LAP_REST_SEC = 90
const HIIT_BREAK_SEC = 120
const CHANGEOVER_SEC = 10

/** Holds or repeats a stretch or a drill; one that has two sides gets half as long again. */
export function easyMove(exercise: Exercise, seconds: number): DraftItem {
  const workSec = exercise.perSide ? seconds * 1.5 : seconds
  return { exercise, sets: 1, workSec, restSec: CHANGEOVER_SEC, effort: 'easy' }
}

/** A new exercise where there is one, and never the same twice in a block. */
function intervalExercises(movements: readonly Movement[], { picker }: PlanContext): Exercise[] {
  const chosen: Exercise[] = []
  for (const movement of movements) {
    const exercise = picker.pick(movement, one => one.intervalSafe && !chosen.includes(one))
    if (!exercise)
      throw new Error(`the kit has no exercise for "${movement}" that is safe against the clock`)
    chosen.push(exercise)
  }
  return chosen
}

interface IntervalRecipe {
  method: IntervalMethod
  blocks: readonly (readonly Movement[])[]
  breakSec: number
  interval?: Interval
}

function intervalBlocks({ method, blocks, breakSec, interval }: IntervalRecipe, context: PlanContext): DraftBlock[] {
  return blocks.map((movements, blockIndex) => {
    const items = intervalExercises(movements, context).map((exercise, index, { length: count }) => ({
      exercise,
      ...prescriptionFor(method, { index, count }, interval),
      setRestSec: index === count - 1 && blockIndex < blocks.length - 1 ? breakSec : undefined,
    }))
    return { method, items }
  })
}

function circuitBlock({ stations, count }: CircuitSession, { level, picker }: PlanContext): DraftBlock {
  const chosen: Exercise[] = []
  const fits = (exercise: Exercise): boolean => !chosen.includes(exercise) && exercise.equipment !== 'barbell'
    && (exercise.intervalSafe || !DEMANDING.includes(exercise.id))
    && !chosen.slice(-1).some(previous => shareMuscle(previous, exercise))
  for (const movement of stations) {
    // A drill for the core would crowd out the core station beside it.
    const exercise = chosen.length < count[level]
      && picker.pick(movement, one => fits(one) && !(movement === 'drill' && one.muscleGroup === 'core'))
    if (exercise)
      chosen.push(exercise)
  }
  const { laps, workSec, restSec } = CIRCUIT_FORMATS[level]
  const items = chosen.map((exercise): DraftItem => ({
    exercise,
    sets: laps.min,
    workSec,
    restSec,
    setRestSec: exercise === chosen.at(-1) ? LAP_REST_SEC : undefined,
    effort: 'moderate',
  }))
  return { method: 'circuit', items }
}

/** An item lasts ten minutes at most, so longer cardio is several rounds with no rest between. */
function steadyCardio({ cardio }: EasySession, { level, picker }: PlanContext): DraftItem[] {
  const exercise = cardio && picker.pick(cardio.movement)
  if (!cardio || !exercise)
    return []
  const rounds = cardio.minutes[level] * 60 / LIMITS.workSec.max
  const note = rounds > 1 ? `${cardio.minutes[level]} minutes without stopping.` : undefined
  return [{ exercise, sets: 1, rounds, workSec: LIMITS.workSec.max, restSec: 0, effort: cardio.effort, note }]
}

export function timedBlocks(session: TimedSession, context: PlanContext): DraftBlock[] {
  const { level, picker } = context
  switch (session.method) {
    case 'tabata': {
      const blocks = session.blocks.slice(0, session.count[level])
      return intervalBlocks({ method: 'tabata', blocks, breakSec: TABATA_FORMATS[level].breakSec.max }, context)
    }
    case 'hiit':
      return intervalBlocks({ ...session, breakSec: HIIT_BREAK_SEC, interval: session.timing[level] }, context)
    case 'circuit':
      return [circuitBlock(session, context)]
    case undefined:
      return [...steadyCardio(session, context), ...session.stretches.map(id => easyMove(picker.exercise(id), 60))]
        .map(item => ({ method: 'classic', items: [item] }))
  }
}
