import { expectAccessible } from './support/accessibility'
import { goOffline, openTab } from './support/app'
import { endTrial, paywall, purchaseElsewhere, setBillingSwitches, subscribe } from './support/billing'
import { button } from './support/player'
import { expect, test } from './support/test'

const subscribeButton = page => page.getByRole('button', { name: /^Subscribe for/ })
const OFFLINE = 'You\'re offline, try again later'

test('acceptance 10: Restore purchases finds a purchase from another device', async ({ page, user }) => {
  await purchaseElsewhere(page, user)
  await endTrial(page, user)
  await expect(page.getByText('Free', { exact: true })).toBeVisible()
  await button(page, 'Upgrade').click()
  await button(page, 'Restore purchases').click()
  await expect(page.getByText('Premium', { exact: true })).toBeVisible()
  await expect(page).toHaveURL(/\/me$/)
  await page.reload()
  await expect(page.getByText(/^Premium until/)).toBeVisible()
})

test('a purchase returns to where the user came from', async ({ page, user }) => {
  await endTrial(page, user)
  await expectAccessible(page)
  await openTab(page, 'Analysis')
  await button(page, 'Upgrade').click()
  await expect(page.getByText('No money is charged')).toBeVisible()
  await expect(page.getByRole('radio', { name: /^Yearly · save 44%/ })).toBeChecked()
  await expectAccessible(page)
  await page.getByRole('radio', { name: /^Monthly/ }).click()
  await setBillingSwitches(page, { delayMs: 500 })
  await button(page, 'Subscribe for £5.99 a month').click()
  await expect(subscribeButton(page)).toBeDisabled()
  await expect(page.getByText('Log a workout to see charts')).toBeVisible()
})

test('an empty or expired restore never ends a trial', async ({ page, user }) => {
  await page.goto('/premium')
  await button(page, 'Restore purchases').click()
  await expect(page.getByText('No purchase was found')).toBeVisible()
  await purchaseElsewhere(page, user, -1)
  await button(page, 'Restore purchases').click()
  await expect(page.getByText('Your subscription has expired')).toBeVisible()
  await page.goto('/me')
  await expect(page.getByText('Premium trial')).toBeVisible()
})

test('a cancelled purchase, a failing store and no connection buy nothing', async ({ page, user }) => {
  await endTrial(page, user)
  await button(page, 'Upgrade').click()
  await expect(subscribeButton(page)).toBeVisible()
  for (const [switches, message] of [[{ backOut: true }, 'Purchase cancelled'], [{ fail: true }, OFFLINE]]) {
    await setBillingSwitches(page, switches)
    await subscribeButton(page).click()
    await expect(page.getByText(message)).toBeVisible()
  }
  await setBillingSwitches(page, {})
  await goOffline(page)
  for (const control of [subscribeButton(page), button(page, 'Restore purchases')]) {
    await page.reload()
    await control.click()
    await expect(page.getByText(OFFLINE)).toBeVisible()
    await expect(paywall(page)).toBeVisible()
  }
  await page.context().setOffline(false)
  await page.goto('/me')
  await expect(page.getByText('Free', { exact: true })).toBeVisible()
})

test('a cancelled subscription runs to its expiry', async ({ page, user }) => {
  await page.clock.install()
  await endTrial(page, user)
  await subscribe(page)
  await purchaseElsewhere(page, user, 2)
  await button(page, 'Cancel subscription').click()
  await button(page, 'Yes, cancel').click()
  await expect(page.getByText(/^Cancelled/)).toBeVisible()
  await page.clock.fastForward('47:00:00')
  await expect(page.getByText('Premium', { exact: true })).toBeVisible()
  await page.clock.fastForward('02:00:00')
  await expect(page.getByText(/^Premium ended/)).toBeVisible()
})
