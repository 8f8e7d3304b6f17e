import { test as base, expect } from '@playwright/test'

import { createAccount } from './account'
import { signIn } from './app'

import type { Account } from './account'
import type { ProfileChange } from '@workout-plan/core/api/schema'

interface Fixtures {
  /** Set with `test.use({ profile: { unit: 'lb' } })`. */
  profile: ProfileChange
  /** A new account in its trial, signed in on `page`. */
  user: Account
  /** Fails the test unless it ends empty. A test that provokes an error takes it out. */
  consoleErrors: string[]
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_URL,
  profile: [{}, { option: true }],
  async user({ page, baseURL, profile }, use) {
    const account = await createAccount(baseURL!, profile)
    await signIn(page, account)
    await use(account)
  },
  consoleErrors: [async ({ page }, use) => {
    const errors: string[] = []
    page.on('pageerror', error => errors.push(error.stack ?? error.message))
    page.on('console', (message) => {
      // The browser itself logs every failed request, which offline tests cause on purpose.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text())
    })
    await use(errors)
    expect(errors).toEqual([])
  }, { auto: true }],
})

export { expect }
