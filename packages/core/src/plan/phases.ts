import { clampTo, LIMITS } from '../model/limits'

import type { Range } from '../model/limits'
import type { Phase, PlanItem, PlanSession } from './schema'

export function phaseOfWeek(phases: readonly Phase[], week: number): Phase | undefined {
  return phases.filter(phase => phase.fromWeek <= week).sort((a, b) => b.fromWeek - a.fromWeek)[0]
}

function shift(value: number | undefined, by: number | undefined, range: Range): number | undefined {
  return value === undefined ? undefined : clampTo(range, value + (by ?? 0))
}

function applyToItem(item: PlanItem, phase: Phase): PlanItem {
  return {
    ...item,
    sets: clampTo(LIMITS.sets, item.sets + (phase.sets ?? 0)),
    rounds: shift(item.rounds, phase.rounds, LIMITS.rounds),
    reps: shift(item.reps, phase.reps, LIMITS.reps),
    repsMax: shift(item.repsMax, phase.reps, LIMITS.reps),
    restSec: item.restSec === 0 ? 0 : clampTo(LIMITS.restSec, item.restSec + (phase.restSec ?? 0)),
  }
}

export function applyPhase(session: PlanSession, phase: Phase | undefined): PlanSession {
  if (!phase || session.kind === 'easy')
    return session
  return { ...session, items: session.items.map(item => item.role === 'main' ? applyToItem(item, phase) : item) }
}
