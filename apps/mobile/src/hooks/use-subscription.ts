import { useMutation, useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { ApiError, OFFLINE_MESSAGE } from '@/api/errors'
import { currentBilling, currentStanding, entitlementStore, recordPurchase } from '@/stores/entitlement-store'
import { checkSession } from '@/stores/session'
import { forCurrentAccount } from '@/stores/signed-in-store'

import type { BillingService } from '@/lib/billing/billing-service'
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query'
import type { Offer } from '@workout-plan/core/entitlement/offers'
import type { Grants, Purchase, Standing } from '@workout-plan/core/entitlement/tier'

type BillingCall = (billing: BillingService) => Promise<Purchase | undefined>

export function useSubscription(): Standing & Partial<Grants> {
  const grants = useStore(entitlementStore, state => state?.grants)
  const tier = useStore(entitlementStore, () => currentStanding().tier)
  const needsCheck = useStore(entitlementStore, () => currentStanding().needsCheck)
  return { ...grants, tier, needsCheck }
}

export function useOffers(): UseQueryResult<Offer[]> {
  return useQuery({ queryKey: ['offers'], queryFn: () => currentBilling().getOffers() })
}

function asOffline(error: unknown): never {
  throw error instanceof ApiError ? error : new ApiError('offline', OFFLINE_MESSAGE)
}

/** The check comes first: it proves the connection, and sets the time from which a new period is counted. */
async function callBilling(call: BillingCall): Promise<Purchase | undefined> {
  await checkSession().catch(asOffline)
  const purchase = await forCurrentAccount(call(currentBilling())).catch(asOffline)
  if (purchase)
    recordPurchase(purchase)
  return purchase
}

/** Buys, restores or cancels, and writes the result into the entitlement. No result changes nothing. */
export function useBillingCall(): UseMutationResult<Purchase | undefined, Error, BillingCall> {
  return useMutation({ mutationFn: callBilling })
}
