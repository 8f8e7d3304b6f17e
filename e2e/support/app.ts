import { expect } from '@playwright/test'

import type { Credentials } from './account'
import type { Page } from '@playwright/test'

type Tab = 'Plans' | 'My Plans' | 'Analysis' | 'News' | 'Profile'

/** From Welcome, through the backend's page in its popup. */
export async function authorise(page: Page, action: 'Sign in' | 'Create account', { email, password }: Credentials) {
  const opening = page.waitForEvent('popup')
  await page.getByRole('button', { name: action }).click()
  const popup = await opening
  await popup.getByLabel('Email').fill(email)
  await popup.getByLabel('Password', { exact: true }).fill(password)
  await popup.getByRole('button', { name: action }).click({ noWaitAfter: true })
}

/** Signs in to an onboarded account and lands on the Plans tab. */
export async function signIn(page: Page, credentials: Credentials) {
  await page.goto('/')
  await authorise(page, 'Sign in', credentials)
  await expect(page.getByRole('tab', { name: 'Plans', exact: true })).toBeVisible()
}

export async function openTab(page: Page, name: Tab) {
  await page.getByRole('tab', { name, exact: true }).click()
}

/** Cuts the network once the app itself is cached, so that a reload still works. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null)
  await page.context().setOffline(true)
}

/** Applies from the next load, as the browser's font size setting would. */
export async function enlargeText(page: Page, factor = 1.6) {
  const session = await page.context().newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * factor) } })
}
