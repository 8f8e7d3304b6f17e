import { standingAt } from '@workout-plan/core/entitlement/tier'
import { observeClock } from '@workout-plan/core/entitlement/trusted-clock'

import { createAccountStore } from './account-store'

import type { Grants, Standing } from '@workout-plan/core/entitlement/tier'
import type { TrustedClock } from '@workout-plan/core/entitlement/trusted-clock'

type EntitlementState = { grants: Grants, clock: TrustedClock } | null

export const entitlementStore = createAccountStore<EntitlementState>('entitlement', null)

export function trustedNow(): number {
  const state = entitlementStore.getState()
  return state ? observeClock(state.clock, Date.now()).trustedMs : Date.now()
}

export function recordCheck(grants: Grants): void {
  entitlementStore.save({ grants, clock: { trustedMs: Date.parse(grants.lastCheckedAt), deviceMs: Date.now() } })
}

export function currentStanding(): Standing {
  const state = entitlementStore.getState()
  return state ? standingAt(state.grants, trustedNow()) : { tier: 'free', needsCheck: true }
}
