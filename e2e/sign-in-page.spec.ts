import { Member, PASSWORD } from '../apps/server/src/testing/member'
import { expectAccessible } from './support/accessibility'
import { expect, test } from './support/test'

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the backend's page explains a mistake on a small ${colorScheme} screen`, async ({ page, baseURL }) => {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width: 320, height: 568 })
    await page.goto(new Member(baseURL!).pageUrl())
    await expectAccessible(page)
    await page.getByRole('link', { name: 'Create an account' }).click()
    await page.getByLabel('Email').fill('sam')
    await page.getByLabel('Password').fill(PASSWORD)
    await page.getByRole('button', { name: 'Show' }).click()
    await expect(page.getByLabel('Password')).toHaveAttribute('type', 'text')
    await page.getByRole('button', { name: 'Create account' }).click()

    await expect(page.getByLabel('Email')).toHaveValue('sam')
    await expect(page.getByLabel('Email')).toHaveAccessibleDescription(/Enter an email address/)
    await expectAccessible(page)
    expect(await page.evaluate(async () => (await document.fonts.load('1em Inter')).length)).toBe(1)
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
  })
}
