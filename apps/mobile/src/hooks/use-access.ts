import { useNavigation } from '@react-navigation/native'
import { isAllowed } from '@workout-plan/core/entitlement/access'
import { useStore } from 'zustand'

import { currentStanding, entitlementStore } from '@/stores/entitlement-store'

import type { Tier } from '@workout-plan/core/account/schema'
import type { Wish } from '@workout-plan/core/entitlement/access'

export interface Access {
  tier: Tier
  allows: (wish: Wish) => boolean
  /** For press handlers: opens the Paywall and answers false where the wish is not allowed. */
  demand: (wish: Wish) => boolean
}

export function useAccess(): Access {
  const navigation = useNavigation()
  const tier = useStore(entitlementStore, () => currentStanding().tier)
  return {
    tier,
    allows: wish => isAllowed(tier, wish),
    demand(wish) {
      const allowed = isAllowed(currentStanding().tier, wish)
      if (!allowed)
        navigation.navigate('Paywall', { reason: wish.to })
      return allowed
    },
  }
}
