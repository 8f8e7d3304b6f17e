import { PULL_TO_PUSH, weeklySetRange } from '@workout-plan/core/coaching/thresholds'
import { PULLING, PUSHING } from '@workout-plan/core/coaching/week-rules'
import { areaOf, MAJOR_AREAS, sharesOf } from '@workout-plan/core/coaching/weekly-sets'
import { isIntervalMethod } from '@workout-plan/core/methods/presets'
import { LEAD_LIFTS } from '@workout-plan/core/plan/phases'

import { swingOf } from './draft'

import type { DraftBlock, DraftSession, PlanContext } from './draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Range } from '@workout-plan/core/model/limits'
import type { Method } from '@workout-plan/core/model/vocabulary'

const MIN_SETS = 2

/** Each major area's sets, then its direct sets, then how far pulling is ahead of the share that it must reach. */
type Tally = number[]

/** A block as the balancing sees it: a number of sets that can be turned up or down. */
interface Dial {
  block: DraftBlock
  sets: number
  perSet: Tally
  /** What the hardest phase adds. */
  addedLater: number
  /** An isolation lift that the week can do without. */
  isSpare: boolean
}

function tallyOf(exercise: Exercise, pullShare: number): Tally {
  if (exercise.pattern === 'cardio' || exercise.pattern === 'mobility')
    return []
  const sharesByArea = sharesOf(exercise, areaOf)
  const shares = MAJOR_AREAS.map(area => sharesByArea.get(area) ?? 0)
  const pullLead = Number(PULLING.includes(exercise.pattern)) - pullShare * Number(PUSHING.includes(exercise.pattern))
  return [...shares, ...shares.map(Math.floor), pullLead]
}

function plus(tally: Tally, other: Tally, times = 1): Tally {
  return tally.map((value, index) => value + (other[index] ?? 0) * times)
}

const NOTHING: Tally = [...MAJOR_AREAS.flatMap(() => [0, 0]), 0]

function dialsOf({ blocks }: DraftSession, pullShare: number, context: PlanContext): Dial[] {
  let liftsBefore = 0
  return blocks.filter(block => !isIntervalMethod(block.method)).map((block) => {
    const isLead = liftsBefore < LEAD_LIFTS && block.method !== 'circuit'
    liftsBefore += block.items.length
    return {
      block,
      sets: block.items[0]?.sets ?? 0,
      perSet: block.items.reduce((sum, { exercise }) => plus(sum, tallyOf(exercise, pullShare)), NOTHING),
      addedLater: swingOf(context, 'sets').up + (isLead ? swingOf(context, 'leadSets').up : 0),
      isSpare: !isLead && block.items.every(({ exercise }) => !exercise.compound && exercise.muscleGroup !== 'core'),
    }
  })
}

interface Week { first: Tally, hardest: Tally }

function turn({ first, hardest }: Week, dial: Dial, sets: number): Week {
  const change = sets - dial.sets
  return {
    first: plus(first, dial.perSet, change),
    hardest: plus(hardest, dial.perSet, change - (sets === 0 ? dial.addedLater : 0)),
  }
}

/** How many sets the week is out by, in its first phase or its hardest. */
function excess({ first, hardest }: Week, { min, max }: Range): number {
  const volume = MAJOR_AREAS.reduce((sum, _, index) =>
    sum + Math.max(0, min - (first[index] ?? 0)) + Math.max(0, (hardest[MAJOR_AREAS.length + index] ?? 0) - max), 0)
  return volume + Math.max(0, -(first.at(-1) ?? 0), -(hardest.at(-1) ?? 0))
}

function settingsOf({ block: { maxSets }, sets, isSpare }: Dial): number[] {
  if (maxSets === undefined || sets === 0)
    return []
  const fewer = sets > MIN_SETS ? [sets - 1] : isSpare ? [0] : []
  return sets < maxSets ? [sets + 1, ...fewer] : fewer
}

/** Among changes that help: grow the short compound lifts, trim the long isolation ones, and drop a lift last. */
function reluctance({ dial, sets, gain }: { dial: Dial, sets: number, gain: number }): number {
  const indirectness = 3 * (1 - Math.min(1, gain))
  if (sets === 0)
    return 10 + indirectness
  return indirectness + (sets > dial.sets ? sets + Number(dial.isSpare) : 6 - dial.sets + 1.5 * Number(!dial.isSpare))
}

function withSets(block: DraftBlock, sets: number | undefined): DraftBlock {
  return { ...block, items: block.items.map(item => ({ ...item, sets: sets ?? item.sets })) }
}

/** Moves single sets until each muscle's week is in range and pulling keeps up with pushing, or nothing helps. */
export function balanceWeek(sessions: readonly DraftSession[], method: Method, context: PlanContext): DraftSession[] {
  const isHatfield = method === 'hatfield'
  const liftingDays = sessions.filter(session => session.method && !isIntervalMethod(session.method)).length
  const range = weeklySetRange({ ...context, liftingDays, isHatfield })
  const pullShare = isHatfield ? PULL_TO_PUSH.relaxed : PULL_TO_PUSH.usual
  const dials = sessions.flatMap(session => dialsOf(session, pullShare, context))
  let week: Week = {
    first: dials.reduce((sum, dial) => plus(sum, dial.perSet, dial.sets), NOTHING),
    hardest: dials.reduce((sum, dial) => plus(sum, dial.perSet, dial.sets + dial.addedLater), NOTHING),
  }
  for (let left = excess(week, range); left > 0; left = excess(week, range)) {
    const [best] = dials
      .flatMap(dial => settingsOf(dial).map(sets => ({ dial, sets, week: turn(week, dial, sets) })))
      .map(change => ({ ...change, gain: left - excess(change.week, range) }))
      .filter(({ gain }) => gain > 0.01)
      .sort((a, b) => reluctance(a) - reluctance(b))
    if (!best)
      break
    week = best.week
    best.dial.sets = best.sets
  }
  const setsOf = new Map(dials.map(dial => [dial.block, dial.sets]))
  return sessions.map(session => ({
    ...session,
    blocks: session.blocks
      .filter(block => setsOf.get(block) !== 0)
      .map(block => withSets(block, setsOf.get(block))),
  }))
}
