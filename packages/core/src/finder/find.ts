import { differences, distance } from './differences'
import { filterPlans, openingFilters } from './filters'
import { isLocked, rankPlans } from './ranking'

import type { PlanFilters, Seeker } from './filters'
import type { PlanSummary } from './summary'

const NEAREST_SHOWN = 5

export interface NearPlan {
  plan: PlanSummary
  differences: string[]
}

export interface Findings {
  /** The plans that pass every filter, best first. */
  matches: PlanSummary[]
  /** Filled only when nothing matches. */
  nearest: NearPlan[]
  /** Set when every match is locked, or nothing matches, for a user on the free tier. */
  freeOffer?: NearPlan
}

function nearestPlans(plans: readonly PlanSummary[], filters: PlanFilters, seeker: Seeker, count: number): NearPlan[] {
  // Filters that are off still stand for the user's own level, so that a beginner is not sent to an advanced plan.
  const wanted = { ...filters, level: filters.level ?? seeker.level }
  return rankPlans(plans, filters, seeker)
    .map(plan => ({ plan, away: distance(plan, wanted, seeker) }))
    .sort((a, b) => a.away - b.away)
    .slice(0, count)
    .map(({ plan }) => ({ plan, differences: differences(plan, wanted, seeker) }))
}

export function nearestFreePlan(
  plans: readonly PlanSummary[],
  filters: PlanFilters,
  seeker: Seeker,
): NearPlan | undefined {
  return nearestPlans(plans.filter(plan => plan.isFree), filters, seeker, 1)[0]
}

/** The filters that describe a plan, to look for others like it. */
export function filtersLike(plan: Pick<PlanSummary, 'goal' | 'level' | 'daysPerWeek' | 'method'>): PlanFilters {
  return { goal: plan.goal, level: plan.level, days: plan.daysPerWeek, method: plan.method }
}

export interface Quest {
  catalogue: readonly PlanSummary[]
  seeker: Seeker
  filters?: PlanFilters
  /** While searching: how well each plan that was found fits the words, by plan id. Higher is better. */
  hits?: ReadonlyMap<string, number>
}

export function searched({ catalogue, hits }: Pick<Quest, 'catalogue' | 'hits'>): readonly PlanSummary[] {
  return hits ? catalogue.filter(plan => hits.has(plan.id)) : catalogue
}

export function findPlans({ catalogue, seeker, filters = openingFilters(seeker), hits }: Quest): Findings {
  const pool = searched({ catalogue, hits })
  const matches = rankPlans(filterPlans(pool, filters, seeker), filters, seeker)
  if (hits)
    matches.sort((a, b) => (hits.get(b.id) ?? 0) - (hits.get(a.id) ?? 0))
  const freeOffer = seeker.tier === 'free' && matches.every(plan => isLocked(plan, seeker))
    ? nearestFreePlan(pool, filters, seeker) ?? nearestFreePlan(catalogue, filters, seeker)
    : undefined
  if (matches.length > 0)
    return { matches, nearest: [], freeOffer }
  const others = (pool.length > 0 ? pool : catalogue).filter(plan => plan !== freeOffer?.plan)
  return { matches, nearest: nearestPlans(others, filters, seeker, NEAREST_SHOWN), freeOffer }
}
