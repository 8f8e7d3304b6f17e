import { standingAt } from '@workout-plan/core/entitlement/tier'
import { observeClock } from '@workout-plan/core/entitlement/trusted-clock'

import { createLocalBilling } from '@/lib/billing/local-billing'

import { createAccountStore } from './account-store'
import { currentUserId } from './signed-in-store'

import type { BillingService } from '@/lib/billing/billing-service'
import type { Grants, Purchase, Standing } from '@workout-plan/core/entitlement/tier'
import type { TrustedClock } from '@workout-plan/core/entitlement/trusted-clock'

type EntitlementState = { grants: Grants, clock: TrustedClock } | null

export const entitlementStore = createAccountStore<EntitlementState>('entitlement', null)

export function trustedNow(): number {
  const state = entitlementStore.getState()
  return state ? observeClock(state.clock, Date.now()).trustedMs : Date.now()
}

/** The one place that chooses the billing service. */
export function currentBilling(): BillingService {
  return createLocalBilling(currentUserId(), trustedNow)
}

export function recordCheck(grants: Grants): void {
  entitlementStore.save({ grants, clock: { trustedMs: Date.parse(grants.lastCheckedAt), deviceMs: Date.now() } })
}

export function recordPurchase(purchase: Purchase): void {
  recordCheck({ ...entitlementStore.getState()?.grants, purchase, lastCheckedAt: new Date(trustedNow()).toISOString() })
}

/** Stores the time reached, so that setting the clock back cannot undo it, and has screens read the tier again. */
export function noteTime(): void {
  const state = entitlementStore.getState()
  if (state)
    entitlementStore.save({ ...state, clock: observeClock(state.clock, Date.now()) })
}

export function currentStanding(): Standing {
  const state = entitlementStore.getState()
  return state ? standingAt(state.grants, trustedNow()) : { tier: 'free', needsCheck: true }
}
