import { isAllowed } from '../entitlement/access'
import { distance } from './differences'
import { activeKeys, openingFilters } from './filters'

import type { Goal, Method } from '../model/vocabulary'
import type { PlanFilters, Seeker } from './filters'
import type { PlanSummary } from './summary'

/** How directly each method serves each goal, from 0 to 1. */
const METHOD_FIT: Record<Goal, Record<Method, number>> = {
  lose_weight: { circuit: 1, hiit: 0.9, supersets: 0.8, tabata: 0.7, classic: 0.7, hatfield: 0.3 },
  build_muscle: { classic: 1, supersets: 0.8, hatfield: 0.7, circuit: 0.3, hiit: 0.1, tabata: 0.1 },
  tone: { supersets: 1, classic: 0.9, circuit: 0.8, hatfield: 0.6, tabata: 0.5, hiit: 0.5 },
  fitness: { classic: 1, circuit: 1, supersets: 0.8, hiit: 0.8, tabata: 0.6, hatfield: 0.3 },
}

/** A plan that uses more of the equipment at hand has more ways to load each muscle, up to about this many pieces. */
const FULL_GYM_PIECES = 7

export function isLocked(plan: { isFree: boolean }, seeker: Pick<Seeker, 'tier'>): boolean {
  return !isAllowed(seeker.tier, { to: 'useExpertPlan', plan })
}

/** The filters, with the user's own answers and equipment standing in for those that are off. */
export function wishesOf(filters: PlanFilters, seeker: Seeker): PlanFilters {
  const chosen: PlanFilters = Object.fromEntries(activeKeys(filters).map(key => [key, filters[key]]))
  return { ...openingFilters(seeker), kit: 'mine', ...chosen }
}

/** Decides between plans that fit equally well. It stays under the smallest gap's cost, so that fit comes first. */
function merit(plan: PlanSummary, { tier }: Seeker): number {
  return 1.4 * METHOD_FIT[plan.goal][plan.method]
    + (plan.timesEachMuscle >= 2 ? 0.4 : 0)
    + (plan.focus.includes('balanced') ? 0.3 : 0)
    + 0.1 * Math.min(plan.gear.length, FULL_GYM_PIECES)
    + (tier === 'trial' && plan.isFree ? 0.25 : 0)
    + (plan.level === 'beginner' && plan.longestMinutes <= 50 ? 0.1 : 0)
}

/** Best first. Plans that the user can open come before locked ones. */
export function rankPlans(plans: readonly PlanSummary[], filters: PlanFilters, seeker: Seeker): PlanSummary[] {
  const wishes = wishesOf(filters, seeker)
  return plans
    .map(plan => ({
      plan,
      locked: Number(isLocked(plan, seeker)),
      cost: distance(plan, wishes, seeker) - merit(plan, seeker),
    }))
    .sort((a, b) => a.locked - b.locked || a.cost - b.cost || (a.plan.id < b.plan.id ? -1 : 1))
    .map(({ plan }) => plan)
}
