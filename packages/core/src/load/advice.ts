import { HATFIELD_RECIPES } from '../plan/hatfield'
import { formatReps } from '../plan/item-target'
import { formatWeight, shownWeight } from '../units/weight'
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

/** A lift with a past: last time's heaviest load and the reps done with it, and today's rep range. */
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

function isLighterWeek({ loadPct = 0 }: Pick<Lift, 'loadPct'>): boolean {
  return loadPct < 0
}

function fellShort({ lastReps, fewest }: Repeat): boolean {
  return lastReps.every(reps => reps < fewest)
}

/** Nothing where the rise is not earned, or where a drop only means that an earlier plan ended on a heavy phase. */
function phaseInWords(lift: Repeat, change: number): string | undefined {
  const percent = Math.abs(Math.round(change * 100))
  if (change < 0)
    return isLighterWeek(lift) ? `The plan goes ${percent} % lighter this week` : undefined
  if (isLighterWeek(lift.last))
    return 'The lighter week is over'
  return fellShort(lift) ? undefined : `The plan goes ${percent} % heavier this week`
}

/** A phase's change is relative to the plan as written, so last time's own change is taken out first. */
function forPhase(lift: Repeat): Advice | undefined {
  const { lastKg, gym, exercise } = lift
  const change = (100 + (lift.loadPct ?? 0)) / (100 + (lift.last.loadPct ?? 0)) - 1
  const loadKg = nearestWeight(lastKg * (1 + change), exercise.equipment, gym)
  const moves = (shownWeight(loadKg, gym.unit) - shownWeight(lastKg, gym.unit)) * change > 0
  const lead = moves && phaseInWords(lift, change)
  return lead ? offer('phase', lead, loadKg, lift) : undefined
}

function forOtherRange(lift: Repeat): Advice | undefined {
  const best = Math.max(...lift.lastReps)
  const isOther = best <= lift.fewest - OTHER_RANGE_REPS || Math.min(...lift.lastReps) >= lift.most + OTHER_RANGE_REPS
  return isOther ? fromOneRepMax(lift, lift.last.sets) : undefined
}

/** One good set, of a workout that was cut short or at the top of a ramp, proves too little. */
function reachedTop({ last, lastReps, most, item }: Repeat): boolean {
  return lastReps.length >= Math.min(item.sets, 2) && last.sets.every(({ reps = 0 }) => reps >= most)
}

function addWeight({ lastKg, most, exercise, gym }: Repeat): Advice {
  const loadKg = stepWeight(lastKg * (1 + LEAST_GAIN) - 0.001, 1, exercise.equipment, gym)
  const caution = loadKg > lastKg * (1 + MOST_GAIN) + 0.001 ? ' It is a big step, so expect fewer reps.' : ''
  const text = `All sets reached ${most} last time: try ${formatWeight(loadKg, gym.unit)}.${caution}`
  return { reason: 'progress', text, loadKg }
}

function hold({ last, lastKg, lastReps, most, gym, exercise }: Repeat): Advice {
  const weight = formatWeight(lastKg, gym.unit)
  const goal = `until every set reaches ${most}.`
  // The sets are filled in as they were, so a ramp would be repeated unless its top weight is offered.
  if (lastReps.length < last.sets.length) {
    const text = `Last time you got to ${weight} × ${Math.max(...lastReps)}. Stay there ${goal}`
    return { reason: 'hold', text, loadKg: lastKg }
  }
  const kind = exercise.loadKind === 'assisted' ? ' of assistance' : ''
  const load = lastKg > 0 ? `Stay at ${weight}${kind}` : 'Add a rep where you can'
  return { reason: 'hold', text: `Last time ${lastReps.join(', ')} reps. ${load} ${goal}` }
}

function forWeight(lift: Repeat): Advice {
  const { lastKg, lastReps, item, exercise, gym } = lift
  if (reachedTop(lift))
    return addWeight(lift)
  const lighter = Math.min(lastKg * EASE_OFF, stepWeight(lastKg, -1, exercise.equipment, gym))
  const lead = `Last time’s best set of ${Math.max(...lastReps)} is short of today’s ${formatReps(item)}`
  const reduced = offer('reduce', lead, lighter, lift)
  return fellShort(lift) && (reduced.loadKg ?? 0) < lastKg - 0.001 ? reduced : hold(lift)
}

function forAssistance(lift: Repeat): Advice {
  if (!reachedTop(lift))
    return hold(lift)
  const loadKg = stepWeight(lift.lastKg, -1, lift.exercise.equipment, lift.gym)
  const next = loadKg > 0 ? `${formatWeight(loadKg, lift.gym.unit)} of assistance` : 'it without assistance'
  return { reason: 'progress', text: `All sets reached ${lift.most} last time: try ${next}.`, loadKg }
}

function forBodyweight(lift: Repeat): Advice {
  if (lift.exercise.loadKind === 'external' && lift.exercise.equipment !== 'bodyweight')
    return { reason: 'hold', text: 'No weight was noted last time. Type today’s, and you get advice next time.' }
  const harder = lift.exercise.equipment === 'band' ? 'take a stronger band' : 'a little weight'
  return reachedTop(lift)
    ? { reason: 'progress', text: `All sets reached ${Math.min(...lift.lastReps)} last time: add a rep, or ${harder}.` }
    : hold(lift)
}

function adviseRepeat(lift: Repeat): Advice {
  const isAssisted = lift.exercise.loadKind === 'assisted'
  const isWeighted = lift.lastKg > 0 && !isAssisted
  const changed = isWeighted ? afterBreak(lift) ?? forOtherRange(lift) ?? forPhase(lift) : undefined
  if (changed)
    return changed
  if (isLighterWeek(lift))
    return { reason: 'hold', text: 'A lighter week: add nothing, and stop each set well short of failure.' }
  if (isWeighted)
    return forWeight(lift)
  return lift.lastKg > 0 ? forAssistance(lift) : forBodyweight(lift)
}

/** What to lift today, and why. Warm-ups and timed work get none. */
export function adviseLoad(lift: Lift): Advice | undefined {
  const { item, history } = lift
  if (item.role !== 'main' || item.reps === undefined)
    return undefined
  const last = lastPerformance(history, item)
  if (!last)
    return fromOneRepMax(lift, history.recent.flatMap(performance => performance.sets)) ?? firstAttempt(lift)
  const topKg = Math.max(...last.sets.map(set => set.weightKg ?? 0))
  return adviseRepeat({
    ...lift,
    last,
    lastKg: Math.max(...last.sets.map(set => loadOf(set) ?? 0)),
    lastReps: last.sets.filter(set => (set.weightKg ?? 0) === topKg).map(set => set.reps ?? 0),
    fewest: item.reps,
    most: item.repsMax ?? item.reps,
  })
}
