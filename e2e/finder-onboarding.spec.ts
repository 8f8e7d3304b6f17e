import { expectAccessible } from './support/accessibility'
import { newCredentials } from './support/account'
import { authorise, openTab } from './support/app'
import { onboard, planCards } from './support/finder'
import { expect, test } from './support/test'

test.describe('onboarding', { tag: '@finder' }, () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/')
    await authorise(page, 'Create account', newCredentials())
  })

  test('leads to the finder, set to the answers, and keeps the weight as a body entry', async ({ page }) => {
    await onboard(page, { goal: 'Tone up', level: 'Intermediate', days: 4, unit: 'lb', weight: ' 154,5 ' })
    await expect(page.getByRole('radio', { name: /^Tone up/ })).toBeChecked()
    await expect(page.getByRole('button', { name: 'Level: Intermediate' })).toBeVisible()
    await expect(planCards(page).first()).toContainText(/4 days, about \d+ min, every major muscle .+ a week/)

    await page.goto('/')
    await expect(page.getByText('4 days a week')).toBeVisible()
    await openTab(page, 'Analysis')
    await page.getByText('Body', { exact: true }).click()
    await expect(page.getByText('154.5 lb').first()).toBeVisible()
  })

  test('waits for an answer, keeps answers on Back and refuses an impossible weight', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled()
    await expectAccessible(page)
    await onboard(page, { days: 5, weight: '400' })
    await expect(page.getByRole('alert')).toHaveText('Weight must be 25–350 kg')

    await page.getByRole('button', { name: 'Back' }).click()
    await expect(page.getByRole('radio', { name: '5 days' })).toBeChecked()
    await page.getByRole('button', { name: 'Next' }).click()
    await page.getByLabel('Body weight').clear()
    await page.getByRole('button', { name: 'Show my plans' }).click()
    await expect(page.getByRole('button', { name: 'Days: 5 days' })).toBeVisible()
  })
})
