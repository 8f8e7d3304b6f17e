import { format } from 'date-fns/format'

import { createAccount, newCredentials } from './support/account'
import { authorise, goOffline, openTab, signIn } from './support/app'
import { activateBestMatch, onboard, openFinder, planCards } from './support/finder'
import { button, finishWorkout, startNextSession } from './support/player'
import { expect, test } from './support/test'

import type { Page } from '@playwright/test'

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone })

async function register(page: Page) {
  await page.goto('/')
  await authorise(page, 'Create account', newCredentials())
}

async function expectWeekOfTrial(page: Page, registeredAfter: number) {
  // Either date is right if midnight has passed since.
  const dates = [registeredAfter, Date.now()].map(ms => format(ms + WEEK_MS, 'd MMMM yyyy'))
  await openTab(page, 'Profile')
  await expect(page.getByText(new RegExp(`Trial ends (${dates.join('|')})`))).toBeVisible()
}

test('acceptance 1: the first sign-in shows the onboarding, and Profile a trial of 7 days', async ({ page }) => {
  const began = Date.now()
  await register(page)
  await expect(page.getByRole('radio', { name: /^Lose weight/ })).toBeVisible()
  await onboard(page)
  await button(page, 'Back').click()
  await expectWeekOfTrial(page, began)
})

test('a new user registers, picks a plan and trains offline', { tag: '@journey' }, async ({ page }) => {
  const began = Date.now()
  await register(page)
  await onboard(page, { goal: 'Build muscle', level: 'Beginner', days: 3, weight: '72,5' })
  await expect(planCards(page).first()).toBeVisible()
  const title = await activateBestMatch(page)
  await expectWeekOfTrial(page, began)
  await openTab(page, 'Plans')
  const next = page.getByTestId('next-session')
  const firstSession = (await next.textContent())!

  await goOffline(page)
  await expect(page.getByRole('status').filter({ visible: true })).toContainText('offline')
  await startNextSession(page)
  const openSets = page.getByRole('checkbox', { name: / set \d+$/, checked: false })
  for (let set = 0; set < 3; set++) {
    await page.getByLabel(/^Weight, .* set \d+$/).nth(set).fill('20')
    await openSets.first().click()
  }
  await finishWorkout(page, 'partial')
  await button(page, 'Done').click()

  await page.reload()
  await expect(page.getByTestId('active-plan-name')).toHaveText(title)
  await expect(next).not.toHaveText(firstSession)
  await expect(page.getByRole('button', { name: /3 sets/ })).toBeVisible()
})

test('storage works after a reload cut its first set-up short', async ({ page, baseURL }) => {
  await page.goto('/')
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true })
    await pool.getFileHandle('the-only-file', { create: true })
  })
  await signIn(page, await createAccount(baseURL!))
  await openFinder(page)
  expect(await activateBestMatch(page)).not.toBe('')
})

test('a second tab waits, and takes over when the first closes', async ({ page, context, user: _ }) => {
  const second = await context.newPage()
  await second.goto('/')
  await expect(second.getByText('Open in another tab')).toBeVisible()
  await page.close()
  await expect(second.getByRole('button', { name: /^Find your plan/ })).toBeVisible()
})
