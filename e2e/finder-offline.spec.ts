import { createAccount } from './support/account'
import { goOffline, signIn } from './support/app'
import { isCatalogueCall, PLANS } from './support/catalogue'
import { activateBestMatch, openFinder, planCards } from './support/finder'
import { button, tickOf } from './support/player'
import { samplePlan, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

import type { Route } from '@playwright/test'

const BANNER = /You're offline/
const REPLACEMENT = { revision: 1, complete: true, exercises: [], plans: PLANS.slice(0, 2), withdrawnPlanIds: [] }

const FAILURES: Record<string, (route: Route) => Promise<void>> = {
  'fails': route => route.fulfill({ status: 503 }),
  'is cut short': route =>
    route.fulfill({ contentType: 'application/json', body: JSON.stringify(REPLACEMENT).slice(0, -500) }),
  'cannot be stored': route => route.fulfill({ json: { ...REPLACEMENT, plans: [PLANS[0], { id: 'half-a-plan' }] } }),
}

test.describe('the catalogue offline', { tag: '@finder' }, () => {
  test('searching, opening and activating work from the cache', async ({ page, user: _user }) => {
    await openFinder(page)
    await goOffline(page)
    await page.reload()
    await expect(page.getByText(BANNER).filter({ visible: true })).toBeVisible()
    await page.getByRole('searchbox').fill('dumbell')
    await expect(page.getByRole('heading', { name: 'Best match' })).toBeHidden()
    await activateBestMatch(page)
    await expect(page.getByRole('button', { name: /^Start / })).toBeVisible()
  })

  for (const [failure, reply] of Object.entries(FAILURES)) {
    test(`a refresh that ${failure} leaves it whole and shows the banner`, async ({ page, user: _user }) => {
      await openFinder(page)
      await page.route(isCatalogueCall, reply)
      await page.reload()
      await expect(page.getByText(BANNER).filter({ visible: true })).toBeVisible()
      await page.getByRole('button', { name: /^All filters/ }).click()
      await page.getByRole('button', { name: 'Reset all filters' }).click()
      await expect(page.getByRole('button', { name: `Show ${PLANS.length} plans` })).toBeVisible()
    })
  }

  test('with no cache yet, a restored plan waits for its exercises', async ({ page, baseURL }) => {
    await page.route(isCatalogueCall, route => route.abort())
    const user = await createAccount(baseURL!)
    await signIn(page, user)
    await seed(page, user, withActive(samplePlan({ Legs: [{ exerciseId: 'back-squat' }] })))
    await button(page, 'Start Legs').click()
    await expect(page.getByText('The exercises have not been downloaded yet.')).toBeVisible()
    await page.unroute(isCatalogueCall)
    await button(page, 'Start Legs').click()
    await expect(tickOf(page, 'Back squat set 1')).toBeVisible()
  })

  test('with no cache yet, it says so and can try again', async ({ page, baseURL }) => {
    await page.route(isCatalogueCall, route => route.abort())
    await signIn(page, await createAccount(baseURL!))
    await page.getByRole('button', { name: 'Find your plan' }).click()
    await expect(page.getByText('The catalogue needs a connection')).toBeVisible()
    await page.unroute(isCatalogueCall)
    await page.getByRole('button', { name: 'Try again' }).click()
    await expect(planCards(page).first()).toBeVisible()
    await expect(page.getByText(BANNER)).toHaveCount(0)
  })
})
