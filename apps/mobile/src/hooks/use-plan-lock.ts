import { isAllowed } from '@workout-plan/core/entitlement/access'
import { trialLeftInWords } from '@workout-plan/core/entitlement/tier'
import { useStore } from 'zustand'

import { readUserPlans } from '@/db/user-plans'
import { entitlementStore, trustedNow } from '@/stores/entitlement-store'

import { useStored } from './queries/use-stored'
import { useAccess } from './use-access'

import type { Wish } from '@workout-plan/core/entitlement/access'
import type { ActivePlan } from '@workout-plan/core/plan/schema'

interface PlanLock {
  locked: boolean
  /** What is left of the trial, in words, for a plan that will lock at its end. */
  trialLeft?: string
}

export function usePlanLock({ source, snapshot }: ActivePlan): PlanLock {
  const { tier } = useAccess()
  const left = useStore(entitlementStore, state => trialLeftInWords(state?.grants.trialEndsAt, trustedNow()))
  // This runs at launch, so the own plans are read only where they decide.
  const dependsOnOthers = source === 'own' && tier !== 'premium'
  const plans = useStored(['userPlans', `${dependsOnOthers}`], async on => dependsOnOthers ? readUserPlans(on) : [])
  const wish: Wish | undefined = source === 'catalogue'
    ? { to: 'useExpertPlan', plan: snapshot }
    : plans && { to: 'useOwnPlan', planId: snapshot.id, plans }
  const needsPremium = wish !== undefined && !isAllowed('free', wish)
  return { locked: needsPremium && tier === 'free', trialLeft: needsPremium && tier === 'trial' ? left : undefined }
}
