import { countOf } from '../model/labels'

import type { Tier } from '../account/schema'

const DAY_MS = 24 * 60 * 60 * 1000

export const TRIAL_MS = 7 * DAY_MS
export const CACHE_TRUST_MS = 72 * 60 * 60 * 1000

export interface Purchase {
  productId: string
  expiresAt: string
  cancelled: boolean
}

/** The trial comes from the backend and the purchase from billing, so they are stored apart. */
export interface Grants {
  trialEndsAt?: string
  purchase?: Purchase
  /** The last successful check or purchase. */
  lastCheckedAt: string
}

export interface Standing {
  tier: Tier
  /** The user is free only because the last check is too old; a connection mends it. */
  needsCheck: boolean
}

function grantedTier({ trialEndsAt, purchase }: Grants, nowMs: number): Tier {
  if (purchase && nowMs < Date.parse(purchase.expiresAt))
    return 'premium'
  return trialEndsAt !== undefined && nowMs < Date.parse(trialEndsAt) ? 'trial' : 'free'
}

export function standingAt(grants: Grants, nowMs: number): Standing {
  const tier = grantedTier(grants, nowMs)
  const needsCheck = tier !== 'free' && nowMs >= Date.parse(grants.lastCheckedAt) + CACHE_TRUST_MS
  return { tier: needsCheck ? 'free' : tier, needsCheck }
}

export function trialLeftInWords(trialEndsAt: string | undefined, nowMs: number): string | undefined {
  const days = (Date.parse(trialEndsAt ?? '') - nowMs) / DAY_MS
  if (!(days > 0))
    return undefined
  return `Your trial ends ${days < 1 ? 'within a day' : `in ${countOf(Math.round(days), 'day')}`}`
}
