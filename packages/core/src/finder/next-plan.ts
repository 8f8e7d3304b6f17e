import { LEVELS } from '../model/vocabulary'
import { isLocked, rankPlans } from './ranking'

import type { ExpertPlan } from '../plan/schema'
import type { Seeker } from './filters'
import type { PlanSummary } from './summary'

/** Fewer weeks than this at one level are too few to outgrow it. */
const WEEKS_TO_MOVE_UP = 8
/** A plan that needs no more than this was probably done at home. */
const HOME_PIECES = 2

export interface NextPlan {
  plan: PlanSummary
  reason: string
}

type Finished = Pick<ExpertPlan, 'id' | 'level' | 'method' | 'weeks' | 'daysPerWeek'>

function reasonFor(plan: PlanSummary, finished: Finished): string {
  if (LEVELS.indexOf(plan.level) > LEVELS.indexOf(finished.level))
    return `A step up to ${plan.level}, after ${finished.weeks} weeks at ${finished.level} level`
  return plan.method === finished.method
    ? 'The method that you know, with new sessions'
    : 'A different method, for a fresh challenge'
}

/** A plan that the user can open, for their present goal: a level up after a long plan, else another at its level. */
export function suggestNextPlan(
  catalogue: readonly PlanSummary[],
  finished: Finished,
  seeker: Seeker,
): NextPlan | undefined {
  const above = finished.weeks >= WEEKS_TO_MOVE_UP ? LEVELS[LEVELS.indexOf(finished.level) + 1] : undefined
  const open = catalogue.filter(plan => plan.id !== finished.id && !isLocked(plan, seeker))
  const used = catalogue.find(plan => plan.id === finished.id)?.gear
  const bestWith = (gear: Seeker['gear']): PlanSummary | undefined =>
    rankPlans(open, { level: above ?? finished.level, days: finished.daysPerWeek }, { ...seeker, gear })[0]
  const atHome = !seeker.gear && used && used.length <= HOME_PIECES ? bestWith(used) : undefined
  const plan = atHome?.goal === seeker.goal ? atHome : bestWith(seeker.gear)
  return plan && { plan, reason: reasonFor(plan, finished) }
}
