import { clampTo, LIMITS } from '../model/limits'
import { blocksOf } from '../timeline/groups'
import { roundsOf } from '../timeline/steps'
import { workKindOf } from './work-kind'

import type { Range } from '../model/limits'
import type { Block } from '../timeline/groups'
import type { Phase, PlanItem, PlanSession } from './schema'

export const LEAD_LIFTS = 2
/** A rest this short is the walk to the next exercise, so no phase changes it. */
const CHANGEOVER_SEC = 15
/** Rounds longer than this, as in 4 × 4 min, are so demanding that a phase adds one at most. */
const LONG_ROUND_SEC = 120

export function phaseOfWeek(phases: readonly Phase[], week: number): Phase | undefined {
  return phases.filter(phase => phase.fromWeek <= week).sort((a, b) => b.fromWeek - a.fromWeek)[0]
}

function shift(value: number | undefined, by: number | undefined, range: Range): number | undefined {
  return value === undefined ? undefined : clampTo(range, value + (by ?? 0))
}

function addSets(item: PlanItem, count = 0): PlanItem {
  return { ...item, sets: clampTo(LIMITS.sets, item.sets + count) }
}

function shiftBreak(seconds: number, by = 0): number {
  return seconds <= CHANGEOVER_SEC ? seconds : clampTo(LIMITS.restSec, seconds + by)
}

function withSetRest(item: PlanItem, phase: Phase): PlanItem {
  return item.setRestSec === undefined ? item : { ...item, setRestSec: shiftBreak(item.setRestSec, phase.restSec) }
}

function halve(item: PlanItem): PlanItem {
  return workKindOf(item) === 'intervals' && roundsOf(item) > 1
    ? { ...item, rounds: Math.ceil(roundsOf(item) / 2) }
    : { ...item, sets: Math.ceil(item.sets / 2) }
}

/** A Hatfield tier keeps its reps and rest, and a station its changeover: they are the method. */
function progressSets(item: PlanItem, phase: Phase): PlanItem {
  if (item.tier)
    return addSets(item, phase.sets)
  return {
    ...withSetRest(addSets(item, phase.sets), phase),
    reps: shift(item.reps, phase.reps, LIMITS.reps),
    repsMax: shift(item.repsMax, phase.reps, LIMITS.reps),
    workSec: shift(item.workSec, phase.workSec, LIMITS.workSec),
    restSec: item.block?.method === 'circuit' ? item.restSec : shiftBreak(item.restSec, phase.restSec),
  }
}

export function isLongRound({ workSec = 0, restSec }: Pick<PlanItem, 'workSec' | 'restSec'>): boolean {
  return workSec + restSec > LONG_ROUND_SEC
}

function progressRounds(item: PlanItem, { items }: Block, phase: Phase): PlanItem {
  const added = Math.min(phase.rounds ?? 0, isLongRound(item) ? 1 : Infinity)
  const share = Math.ceil((added - items.indexOf(item)) / items.length)
  return { ...item, rounds: clampTo(LIMITS.rounds, roundsOf(item) + share) }
}

function progress(item: PlanItem, block: Block, phase: Phase): PlanItem {
  const kind = workKindOf(item)
  if (item.role !== 'main' || kind === 'steady')
    return item
  if (phase.deload)
    return halve(item)
  if (kind === 'sets')
    return progressSets(item, phase)
  return block.method === 'tabata' ? withSetRest(item, phase) : progressRounds(item, block, phase)
}

function leadLifts(items: readonly PlanItem[]): PlanItem[] {
  const lifts = items.filter(item => item.role === 'main' && item.block?.method !== 'circuit')
  const heavy = lifts.filter(item => item.tier === 'heavy')
  return heavy.length > 0 ? heavy : lifts.filter(item => workKindOf(item) === 'sets').slice(0, LEAD_LIFTS)
}

/** The session as it is trained in a phase. Warm-ups, cool-downs, steady cardio and easy days never change. */
export function applyPhase(session: PlanSession, phase: Phase | undefined): PlanSession {
  if (!phase || session.kind === 'easy')
    return session
  const blocks = blocksOf(session.items)
  const leads = leadLifts(session.items)
  const firstTabata = blocks.find(block => block.method === 'tabata')
  const items = blocks.flatMap(block => block.items.map((item) => {
    const progressed = progress(item, block, phase)
    if (phase.deload)
      return progressed
    if (block === firstTabata)
      return addSets(progressed, phase.blocks)
    return leads.includes(item) ? addSets(progressed, phase.leadSets) : progressed
  }))
  return { ...session, items }
}
