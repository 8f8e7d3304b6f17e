import { addMonths } from 'date-fns/addMonths'

import type { Purchase } from './tier'

export interface Offer {
  productId: string
  period: 'month' | 'year'
  /** In hundredths of the currency. */
  priceMinor: number
  currency: string
}

const MONTHS = { month: 1, year: 12 }

/** A new period starts where a running one ends, so that buying again loses no day. */
export function periodEnd(period: Offer['period'], nowMs: number, earlier?: Purchase): string {
  return addMonths(Math.max(nowMs, earlier ? Date.parse(earlier.expiresAt) : 0), MONTHS[period]).toISOString()
}

export function monthlyPriceMinor({ priceMinor, period }: Offer): number {
  return priceMinor / MONTHS[period]
}

/** What an offer saves against the dearest one, month for month. Rounded down, so that it never overstates. */
export function savingPct(offer: Offer, offers: readonly Offer[]): number {
  const dearest = Math.max(...offers.map(monthlyPriceMinor))
  return Math.floor(100 - 100 * monthlyPriceMinor(offer) / dearest)
}

export function formatPrice(priceMinor: number, currency: string): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(priceMinor / 100)
}
