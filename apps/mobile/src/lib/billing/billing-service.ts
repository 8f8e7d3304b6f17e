import type { Offer } from '@workout-plan/core/entitlement/offers'
import type { Purchase } from '@workout-plan/core/entitlement/tier'

/** One account's subscription. Every call rejects when the store cannot be reached. */
export interface BillingService {
  getOffers: () => Promise<Offer[]>
  /** Gives nothing when the user backs out of the store's payment sheet. */
  purchase: (productId: string) => Promise<Purchase | undefined>
  /** Asks the store for the account's purchase, wherever it was made, and keeps it on this device. */
  restore: () => Promise<Purchase | undefined>
  /** The purchase made or restored on this device. It may have expired. */
  getEntitlement: () => Promise<Purchase | undefined>
  /** Ends the subscription at its expiry. */
  cancel: () => Promise<Purchase | undefined>
}
