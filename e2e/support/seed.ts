import { expect } from '@playwright/test'
import { BACKUP_FORMAT } from '@workout-plan/core/backup/schema'

import { openTab } from './app'

import type { Account } from './account'
import type { Page } from '@playwright/test'
import type { Backup } from '@workout-plan/core/backup/schema'

export async function uploadBackup(user: Account, data: Partial<Backup>) {
  const { revision } = await user.call('GET', '/backup/meta')
  const empty = { plans: [], ownExercises: [], favourites: [], logs: [], bodyEntries: [] }
  const backup = { format: BACKUP_FORMAT, createdAt: new Date().toISOString(), ...empty, ...data }
  await user.call('PUT', `/backup?revision=${revision}`, backup)
}

export function restoreButton(page: Page) {
  return page.getByRole('button', { name: /^Restore, Merges/ })
}

/** From Profile. It waits for the button too, since the message of an earlier restore may still show. */
export async function restoreBackup(page: Page) {
  await Promise.all([page.waitForRequest('**/backup?*'), restoreButton(page).click()])
  await expect(restoreButton(page)).toBeEnabled({ timeout: 60_000 })
  await expect(page.getByText(/^Restored/)).toBeVisible()
}

/** Puts data on the device the way a user can, by restoring a backup. It starts and ends on the tabs. */
export async function seed(page: Page, user: Account, data: Partial<Backup>) {
  await uploadBackup(user, data)
  await openTab(page, 'Profile')
  await restoreBackup(page)
  await openTab(page, 'Plans')
}
