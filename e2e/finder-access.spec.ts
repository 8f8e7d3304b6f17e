import { PLANS } from './support/catalogue'
import { openFinder, planCards } from './support/finder'
import { expect, test } from './support/test'

import type { Account } from './support/account'
import type { Page } from '@playwright/test'

const PREMIUM_PLAN = PLANS.find(plan => !plan.isFree && plan.goal === 'tone')!
const FREE_PLAN = PLANS.find(plan => plan.isFree)!

const paywall = (page: Page) => page.getByRole('heading', { name: 'Go Premium' })
const leavePaywall = (page: Page) => page.getByRole('button', { name: /^(Back|Close)$/ }).click()

async function endTrial(page: Page, user: Account) {
  await user.age(8)
  await Promise.all([page.waitForResponse('**/auth/session'), page.goto('/me')])
  await expect(page.getByText('Free', { exact: true }).first()).toBeVisible()
  await page.goto('/')
}

test.describe('locked plans', { tag: '@finder' }, () => {
  test('acceptance 2: after the trial, a plan that is not free opens the Paywall', async ({ page, user }) => {
    await endTrial(page, user)
    await openFinder(page)
    await expect(planCards(page).first()).toHaveAccessibleName(/, Free/)
    const locked = page.getByRole('button', { name: /, Locked/ }).first()
    await locked.click()
    await expect(paywall(page)).toBeVisible()

    await page.getByRole('button', { name: /^Subscribe/ }).click()
    await expect(planCards(page).first()).toBeVisible()
    await expect(locked).toBeHidden()
  })

  test('during the trial, premium plans are marked and open', async ({ page, user: _user }) => {
    await openFinder(page)
    await page.getByRole('button', { name: /, Premium/ }).first().click()
    await expect(page.getByRole('button', { name: 'Activate' })).toBeVisible()
  })

  test('a link to a locked plan, or to a comparison with one, opens the Paywall', async ({ page, user }) => {
    await endTrial(page, user)
    for (const link of [`/compare/${FREE_PLAN.id}/${PREMIUM_PLAN.id}`, `/plans/${PREMIUM_PLAN.id}`]) {
      await page.goto(link)
      await expect(paywall(page)).toBeVisible()
      await leavePaywall(page)
      await expect(page.getByText('This plan comes with Premium')).toBeVisible()
      await expect(planCards(page)).toHaveAccessibleName(/, Free/)
    }
    await page.getByRole('button', { name: 'See Premium' }).click()
    await page.getByRole('button', { name: /^Subscribe/ }).click()
    await expect(page.getByRole('button', { name: 'Activate' })).toBeVisible()
  })

  test('a free user can activate a free plan, but not favourite or copy it', async ({ page, user }) => {
    await endTrial(page, user)
    await page.goto(`/plans/${FREE_PLAN.id}`)
    for (const name of ['Favourite', 'Copy & edit']) {
      await page.getByRole('button', { name }).click()
      await expect(paywall(page)).toBeVisible()
      await leavePaywall(page)
    }
    await page.getByRole('button', { name: 'Activate' }).click()
    await expect(page.getByTestId('active-plan-name')).toHaveText(FREE_PLAN.title)
  })

  test('a premium plan keeps its progress after the trial, with a free plan beside it', async ({ page, user }) => {
    await page.goto(`/plans/${PREMIUM_PLAN.id}`)
    await page.getByRole('button', { name: 'Activate' }).click()
    await expect(page.getByTestId('active-plan-name')).toHaveText(PREMIUM_PLAN.title)
    await endTrial(page, user)
    await expect(page.getByTestId('active-plan')).toContainText('Your progress is kept')
    await expect(planCards(page)).toHaveAccessibleName(/, Free/)
    await page.getByRole('button', { name: /^Start / }).click()
    await expect(paywall(page)).toBeVisible()
  })

  test.describe('for answers that no free plan has', () => {
    test.use({ profile: { goal: 'tone', level: 'advanced', daysPerWeek: 7 } })

    test('the nearest free plan leads, and says what differs', async ({ page, user }) => {
      await endTrial(page, user)
      await openFinder(page)
      await expect(page.getByRole('heading', { name: 'Nearest free plan' })).toBeVisible()
      await expect(planCards(page).first()).toContainText(/\d days a week, not 7/)
      await planCards(page).first().click()
      await expect(page.getByRole('button', { name: 'Activate' })).toBeVisible()
    })
  })
})
