import type { Tier } from '../account/schema'
import type { UserPlan } from '../plan/schema'

export type PlanStamp = Pick<UserPlan, 'id' | 'sourcePlanId' | 'updatedAt' | 'deletedAt'>

export type Wish
  = | { to: 'useExpertPlan', plan: { isFree: boolean } }
    | { to: 'createPlan', plans: readonly PlanStamp[] }
    /** Running, activating or editing an own plan or a copy. Viewing and deleting are open to all. */
    | { to: 'useOwnPlan', planId: string, plans: readonly PlanStamp[] }
    | { to: 'copyPlan' | 'favourite' | 'analyse' | 'backUp' | 'changeLog' }

/** The one own plan that the free tier keeps: the most recently saved that is not a copy. */
function freePlanId(plans: readonly PlanStamp[]): string | undefined {
  return plans
    .filter(plan => plan.deletedAt === undefined && plan.sourcePlanId === undefined)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (a.id < b.id ? -1 : 1))[0]
    ?.id
}

/** The one answer to "may this user do this?". */
export function isAllowed(tier: Tier, wish: Wish): boolean {
  if (tier !== 'free')
    return true
  switch (wish.to) {
    case 'useExpertPlan':
      return wish.plan.isFree
    case 'createPlan':
      return freePlanId(wish.plans) === undefined
    case 'useOwnPlan':
      return freePlanId(wish.plans) === wish.planId
    default:
      return false
  }
}
