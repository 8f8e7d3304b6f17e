import { expect } from '@playwright/test'

import { openTab } from './app'

import type { Account } from './account'
import type { Page } from '@playwright/test'

const DAY_MS = 24 * 60 * 60 * 1000

function putInBillingStore(page: Page, key: string, value: unknown) {
  return page.evaluate(([name, json]) => localStorage.setItem(name!, json!), [`billing\\${key}`, JSON.stringify(value)])
}

/** The store knows the purchase, as if it was made on another device; this one has not heard of it. */
export function purchaseElsewhere(page: Page, user: Account, daysLeft = 20) {
  const expiresAt = new Date(Date.now() + daysLeft * DAY_MS).toISOString()
  const purchase = { productId: 'premium_monthly', expiresAt, cancelled: false }
  return putInBillingStore(page, `purchase.${user.userId}`, purchase)
}

export function setBillingSwitches(page: Page, switches: { fail?: boolean, delayMs?: number, backOut?: boolean }) {
  return putInBillingStore(page, 'switches', switches)
}

export function paywall(page: Page) {
  return page.getByRole('heading', { name: 'Go Premium' })
}

/** Ends on Profile, once the app has noticed. */
export async function endTrial(page: Page, user: Account) {
  await user.age(8)
  await page.goto('/me')
  await expect(page.getByText('Your trial has ended')).toBeVisible()
}

/** From any tab; ends on Profile. */
export async function subscribe(page: Page) {
  await openTab(page, 'Profile')
  await page.getByRole('button', { name: 'Upgrade' }).click()
  await page.getByRole('button', { name: /^Subscribe for/ }).click()
  await expect(page.getByText(/^Premium until/)).toBeVisible()
}
