import { expect } from '@playwright/test'

import type { Locator, Page } from '@playwright/test'

export interface Answers {
  goal?: string
  level?: string
  days?: number
  unit?: 'kg' | 'lb'
  weight?: string
}

/** Answers the onboarding, which leads to the finder. */
export async function onboard(page: Page, answers: Answers = {}) {
  const { goal = 'Build muscle', level = 'Beginner', days = 3, unit = 'kg', weight = '' } = answers
  for (const answer of [goal, level, `${days} day`]) {
    await page.getByRole('radio', { name: new RegExp(`^${answer}`) }).click()
    await page.getByRole('button', { name: 'Next' }).click()
  }
  await page.getByRole('group', { name: /^Unit/ }).getByText(unit, { exact: true }).click()
  await page.getByLabel('Body weight').fill(weight)
  await page.getByRole('button', { name: 'Show my plans' }).click()
}

export function planCards(page: Page): Locator {
  return page.getByTestId('plan-card').filter({ visible: true })
}

/** From the Plans tab. */
export async function openFinder(page: Page) {
  await page.getByRole('button', { name: /^Find (your|another) plan/ }).click()
  await expect(planCards(page).first()).toBeVisible()
}

/** Opens a filter's options if need be, and takes one. */
export async function setFilter(page: Page, filter: string, option: string) {
  const options = page.getByRole('radiogroup', { name: filter })
  if (!await options.isVisible())
    await page.getByRole('button', { name: new RegExp(`^${filter}:`) }).click()
  await options.getByRole('radio', { name: new RegExp(`^${option}`) }).click()
}

/** From a finder that has just opened: activates the plan on top and lands on the Plans tab. Gives its title. */
export async function activateBestMatch(page: Page): Promise<string> {
  await planCards(page).first().click()
  await page.getByRole('button', { name: 'Activate' }).click()
  return (await page.getByTestId('active-plan-name').textContent())!
}
