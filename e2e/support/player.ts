import { expect } from '@playwright/test'

import { goOffline } from './app'
import { samplePlan, withActive } from './samples'
import { seed } from './seed'

import type { Account } from './account'
import type { ItemSketch } from './samples'
import type { Page } from '@playwright/test'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

/** A set is named like "Bench press set 2". */
export const tickOf = (page: Page, set: string) => page.getByRole('checkbox', { name: set, exact: true })
export const fieldOf = (page: Page, field: string, set: string) => page.getByLabel(`${field}, ${set}`, { exact: true })
export const restBar = (page: Page) => page.getByRole('group', { name: 'Rest timer' })

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

/** From the Plans tab, with a plan active. */
export async function startNextSession(page: Page) {
  await page.getByTestId('active-plan').getByRole('button', { name: /^Start / }).click()
  await expect(button(page, 'Finish')).toBeVisible()
}

/** Launches the app without a network and starts "Today", the one session of an active own plan. */
export async function startOffline(page: Page, user: Account, items: ItemSketch[], logs: WorkoutLog[] = []) {
  await seed(page, user, { ...withActive(samplePlan({ Today: items })), logs })
  await goOffline(page)
  await page.reload()
  await startNextSession(page)
}

export async function logSet(page: Page, set: string, typed: { weight?: string, reps?: string } = {}) {
  if (typed.weight !== undefined)
    await fieldOf(page, 'Weight', set).fill(typed.weight)
  if (typed.reps !== undefined)
    await fieldOf(page, 'Reps', set).fill(typed.reps)
  await tickOf(page, set).click()
  await expect(tickOf(page, set)).toBeChecked()
}

/** Ends on the summary; its button "Done" leads back to the tabs. */
export async function finishWorkout(page: Page, status: 'completed' | 'partial' = 'completed') {
  await button(page, 'Finish').click()
  if (status === 'partial')
    await button(page, 'Save as partial').click()
  await expect(page.getByRole('heading', { name: 'Workout saved' })).toBeVisible()
}

export async function changeExercise(page: Page, exercise: string, option: string) {
  await button(page, `Change ${exercise}`).click()
  await button(page, option).click()
}
