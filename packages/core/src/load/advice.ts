import { HATFIELD_RECIPES } from '../plan/hatfield'
import { formatReps } from '../plan/item-target'
import { formatWeight } from '../units/weight'
import { lastPerformance, loadOf } from './history'
import { bestOneRepMaxKg, loadForReps } from './one-rep-max'
import { barWeightKg, nearestWeight, stepWeight } from './weight-steps'

import type { Exercise } from '../exercise/schema'
import type { PlanItem } from '../plan/schema'
import type { ExerciseHistory, Performance } from './history'
import type { Gym } from './weight-steps'

export interface Advice {
  reason: 'first' | 'estimate' | 'break' | 'phase' | 'progress' | 'reduce' | 'hold'
  /** Gives the reason in the user's own numbers. */
  text: string
  /** The weight, or the assistance, on offer. */
  loadKg?: number
}

export interface Lift {
  item: PlanItem
  exercise: Exercise
  history: ExerciseHistory
  gym: Gym
  localDate: string
  /** The change of load that the plan's phase asks for. */
  loadPct?: number
}

/** A lift with a past: the heaviest load and the reps of last time, and today's rep range. */
interface Repeat extends Lift {
  last: Performance
  lastKg: number
  lastReps: number[]
  fewest: number
  most: number
}

const LEAST_GAIN = 0.02
const MOST_GAIN = 0.1
const LONG_BREAK_DAYS = 28
const EASE_OFF = 0.9
/** Reps this far outside today's range were another kind of set, not a good or a bad day. */
const OTHER_RANGE_REPS = 4
const DAY_MS = 24 * 60 * 60 * 1000

function offer(reason: Advice['reason'], lead: string, kg: number, { exercise, gym }: Lift): Advice {
  const loadKg = nearestWeight(kg, exercise.equipment, gym)
  return { reason, text: `${lead}: try ${formatWeight(loadKg, gym.unit)}.`, loadKg }
}

function firstAttempt({ item, exercise, gym }: Lift): Advice {
  const aim = `${formatReps(item)} clean reps leave two to spare`
  if (exercise.loadKind === 'assisted')
    return { reason: 'first', text: `First time: take enough assistance that ${aim}.` }
  if (exercise.loadKind === 'bodyweight')
    return { reason: 'first', text: 'First time: stop two reps short of failure, even if that is under the target.' }
  if (exercise.equipment !== 'barbell')
    return { reason: 'first', text: `First time: start light and go up until ${aim}.` }
  const text = `First time: start with the empty bar and add weight until ${aim}.`
  return { reason: 'first', text, loadKg: barWeightKg(gym) }
}

function fromOneRepMax(lift: Lift, sets: Performance['sets']): Advice | undefined {
  const { item, exercise, gym, loadPct = 0 } = lift
  const maxKg = exercise.loadKind === 'external' ? bestOneRepMaxKg(sets) : undefined
  if (maxKg === undefined)
    return undefined
  const tierShare = item.tier && HATFIELD_RECIPES[item.tier].load
  const share = (tierShare ?? loadForReps(1, item.repsMax ?? item.reps ?? 1)) * (1 + loadPct / 100)
  const estimate = formatWeight(nearestWeight(maxKg, 'cable', gym), gym.unit)
  const lead = `${formatReps(item)} reps call for about ${Math.round(share * 100)} % of your estimated maximum`
  return offer('estimate', `${lead} of ${estimate}`, maxKg * share, lift)
}

function afterBreak(lift: Repeat): Advice | undefined {
  const days = (Date.parse(lift.localDate) - Date.parse(lift.last.localDate)) / DAY_MS
  return days >= LONG_BREAK_DAYS
    ? offer('break', `It has been ${Math.floor(days / 7)} weeks, so ease back in`, lift.lastKg * EASE_OFF, lift)
    : undefined
}

/** A phase's change is relative to the plan as written, so last time's own change is taken out first. */
function forPhase(lift: Repeat): Advice | undefined {
  const change = (100 + (lift.loadPct ?? 0)) / (100 + (lift.last.loadPct ?? 0)) - 1
  if (change === 0)
    return undefined
  const lead = `The plan goes ${Math.abs(Math.round(change * 100))} % ${change > 0 ? 'heavier' : 'lighter'} this week`
  return offer('phase', lead, lift.lastKg * (1 + change), lift)
}

function forOtherRange(lift: Repeat): Advice | undefined {
  const best = Math.max(...lift.lastReps)
  const isOther = best <= lift.fewest - OTHER_RANGE_REPS || Math.min(...lift.lastReps) >= lift.most + OTHER_RANGE_REPS
  return isOther ? fromOneRepMax(lift, lift.last.sets) : undefined
}

/** One good set of a workout that was cut short proves too little. */
function reachedTop({ lastReps, most, item }: Repeat): boolean {
  return lastReps.length >= Math.min(item.sets, 2) && lastReps.every(reps => reps >= most)
}

function addWeight({ lastKg, most, exercise, gym }: Repeat): Advice {
  const loadKg = stepWeight(lastKg * (1 + LEAST_GAIN) - 0.001, 1, exercise.equipment, gym)
  const caution = loadKg > lastKg * (1 + MOST_GAIN) + 0.001 ? ' It is a big step, so expect fewer reps.' : ''
  const text = `All sets reached ${most} last time: try ${formatWeight(loadKg, gym.unit)}.${caution}`
  return { reason: 'progress', text, loadKg }
}

function hold({ lastKg, lastReps, most, gym, exercise }: Repeat): Advice {
  const kind = exercise.loadKind === 'assisted' ? ' of assistance' : ''
  const load = lastKg > 0 ? `Stay at ${formatWeight(lastKg, gym.unit)}${kind}` : 'Add a rep where you can'
  return { reason: 'hold', text: `Last time ${lastReps.join(', ')} reps. ${load} until every set reaches ${most}.` }
}

function forWeight(lift: Repeat): Advice {
  const { lastKg, lastReps, fewest, exercise, gym } = lift
  if (reachedTop(lift))
    return (lift.loadPct ?? 0) < 0 ? { reason: 'hold', text: 'A lighter week: keep the weight.' } : addWeight(lift)
  if (lastReps.some(reps => reps >= fewest))
    return hold(lift)
  const lighter = Math.min(lastKg * EASE_OFF, stepWeight(lastKg, -1, exercise.equipment, gym))
  return offer('reduce', `No set reached ${fewest} last time`, lighter, lift)
}

function forAssistance(lift: Repeat): Advice {
  if (!reachedTop(lift))
    return hold(lift)
  const loadKg = stepWeight(lift.lastKg, -1, lift.exercise.equipment, lift.gym)
  const next = loadKg > 0 ? `${formatWeight(loadKg, lift.gym.unit)} of assistance` : 'it without assistance'
  return { reason: 'progress', text: `All sets reached ${lift.most} last time: try ${next}.`, loadKg }
}

function forBodyweight(lift: Repeat): Advice {
  return reachedTop(lift)
    ? { reason: 'progress', text: `All sets reached ${lift.most} last time: add a rep, or a little weight.` }
    : hold(lift)
}

function adviseRepeat(lift: Repeat): Advice {
  if (lift.lastKg === 0)
    return forBodyweight(lift)
  if (lift.exercise.loadKind === 'assisted')
    return forAssistance(lift)
  return afterBreak(lift) ?? forOtherRange(lift) ?? forPhase(lift) ?? forWeight(lift)
}

/** What to lift today, and why. Warm-ups and timed work get none. */
export function adviseLoad(lift: Lift): Advice | undefined {
  const { item, history } = lift
  if (item.role !== 'main' || item.reps === undefined)
    return undefined
  const last = lastPerformance(history, item)
  if (!last)
    return fromOneRepMax(lift, history.recent.flatMap(performance => performance.sets)) ?? firstAttempt(lift)
  return adviseRepeat({
    ...lift,
    last,
    lastKg: Math.max(...last.sets.map(set => loadOf(set) ?? 0)),
    lastReps: last.sets.map(set => set.reps ?? 0),
    fewest: item.reps,
    most: item.repsMax ?? item.reps,
  })
}
