import { buildCatalogue } from '@workout-plan/content/catalogue'
import { activatePlan } from '@workout-plan/core/plan/active-plan'

import { expectAccessible } from './support/accessibility'
import { newCredentials } from './support/account'
import { authorise, enlargeText, openTab } from './support/app'
import { fromMenu, openEditor } from './support/editor'
import { planCards } from './support/finder'
import { button, finishWorkout, logSet, startNextSession } from './support/player'
import { sampleLog, samplePlan, sampleSets } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'
import { blockOf } from './support/timers'

import type { Locator, Page } from '@playwright/test'

const VIEWS = [
  { name: 'phone-light', width: 390, height: 844, colorScheme: 'light', text: 1 },
  { name: 'small-dark', width: 320, height: 568, colorScheme: 'dark', text: 1 },
  { name: 'small-light-large-text', width: 320, height: 568, colorScheme: 'light', text: 1.5 },
  { name: 'tablet-dark', width: 820, height: 1180, colorScheme: 'dark', text: 1 },
] as const

const LONG_NAME = 'Upper body strength and conditioning for the long winter'

function sampleData() {
  const own = samplePlan({
    'Push and intervals': [
      { exerciseId: 'bench-press', reps: 8, repsMax: 12 },
      ...blockOf('supersets', ['incline-dumbbell-press', 'chest-supported-row']),
      ...blockOf('tabata', ['burpee', 'mountain-climber']),
    ],
    [LONG_NAME]: blockOf('hatfield', ['back-squat', 'leg-press', 'leg-extension']),
  }, { name: LONG_NAME })
  const logs = Array.from({ length: 20 }, (_, index) => sampleLog(2 + index * 3, [
    ...sampleSets('back-squat', 3, { weightKg: 70 - index * 2.5, reps: 12 }),
    ...sampleSets('bench-press', 3, { weightKg: 50 - Math.floor(index / 2) * 2.5, reps: 12 }),
  ]))
  const bodyEntries = logs.map(({ id, localDate, updatedAt }, index) =>
    ({ id, date: localDate, updatedAt, weightKg: 78 + index / 4 }))
  const plan = buildCatalogue().plans.find(({ id }) => id === 'bar-and-plates')!
  return { plans: [own], logs, bodyEntries, activePlan: activatePlan(plan, own.updatedAt) }
}

/** Checks the screen once `shown` is on it, and leaves its picture in the test's output folder. */
async function look(name: string, shown: Locator) {
  const page = shown.page()
  await expect(shown.filter({ visible: true }).first()).toBeVisible()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  await expectAccessible(page)
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) })
}

async function tourFinder(page: Page) {
  await page.goto('/find')
  await look('finder', button(page, /^All filters/))
  await button(page, /^All filters/).click()
  await look('filters', button(page, /^Show \d+ plans?$/))
  await button(page, 'Close').click()
  await planCards(page).first().click()
  await look('plan', button(page, /Copy & edit/))
  await page.goto('/compare/first-muscle/hatfield-proper')
  await look('compare', page.getByText('Hatfield Proper'))
  await page.goto('/exercises/back-squat')
  await look('exercise', page.getByRole('list', { name: 'Cues' }))
}

async function tourWorkout(page: Page) {
  await page.goto('/')
  await look('plans', page.getByTestId('next-session'))
  await startNextSession(page)
  await logSet(page, 'Back squat set 1')
  await look('player', page.getByRole('group', { name: 'Rest timer' }))
  await finishWorkout(page, 'partial')
  await look('summary', button(page, 'Done'))
  await page.goto('/history')
  await look('history', button(page, /6 sets/))
  await button(page, /6 sets/).first().click()
  await look('log', button(page, /^Correct/))
}

async function tourMethods(page: Page) {
  await page.goto('/methods/hatfield')
  await look('guide', page.getByRole('heading', { name: 'Hatfield' }))
  await page.goto('/timer?method=tabata')
  await look('quick-timer', button(page, 'Start Tabata'))
  await button(page, 'Start Tabata').click()
  await look('intervals', button(page, 'Pause'))
}

async function tourEditor(page: Page) {
  await page.goto('/my-plans')
  await look('my-plans', button(page, 'New plan'))
  await openEditor(page, LONG_NAME)
  await look('editor', button(page, 'Save'))
  await fromMenu(page, 'Add exercises')
  await look('picker', button(page, /^About /))
}

async function tourAccount(page: Page) {
  await page.goto('/analysis')
  await look('analysis', page.getByRole('group', { name: 'Volume', exact: true }))
  await button(page, 'Body').click()
  await look('body', button(page, 'Add entry'))
  await openTab(page, 'News')
  await look('news', button(page, /20\d\d/))
  await button(page, /20\d\d/).first().click()
  await look('article', button(page, 'Back'))
  await page.goto('/premium')
  await look('paywall', button(page, /^Subscribe/))
  await page.goto('/me')
  await look('profile', page.getByText(/^Trial ends/))
}

for (const { name, width, height, colorScheme, text } of VIEWS) {
  test.describe(name, { tag: '@screens' }, () => {
    test.use({ viewport: { width, height }, colorScheme })

    test('the way in is accessible', async ({ page }) => {
      await enlargeText(page, text)
      await page.goto('/')
      await look('welcome', button(page, 'Create account'))
      await authorise(page, 'Create account', newCredentials())
      await look('onboarding', button(page, 'Next'))
    })

    test('every screen is accessible', async ({ page, user }) => {
      test.slow()
      await seed(page, user, sampleData())
      await enlargeText(page, text)
      for (const tour of [tourFinder, tourEditor, tourAccount, tourWorkout, tourMethods])
        await tour(page)
    })
  })
}
