import { authorise, openTab } from './support/app'
import { subscribe } from './support/billing'
import { button, finishWorkout, logSet, startNextSession, tickOf } from './support/player'
import { samplePlan, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'
import { spoilTokens } from './support/tokens'

const volume = page => page.getByRole('group', { name: 'Volume' })

async function startSquats(page, user) {
  await seed(page, user, withActive(samplePlan({ Legs: [{ exerciseId: 'back-squat', restSec: 0 }] })))
  await startNextSession(page)
}

async function logSquats(page, sets) {
  for (const set of sets)
    await logSet(page, `Back squat set ${set}`, { weight: '50', reps: '10' })
}

test('acceptance 7: 3 × 10 at 50 kg shows as a volume of 1,500 kg this week', async ({ page, user }) => {
  await subscribe(page)
  await openTab(page, 'Analysis')
  await expect(page.getByText('Log a workout to see charts')).toBeVisible()
  await startSquats(page, user)
  await logSquats(page, [1, 2, 3])
  await finishWorkout(page)
  await button(page, 'Done').click()
  await openTab(page, 'Analysis')
  await expect(volume(page)).toContainText('1,500 kg this week')
})

test('a workout is there after a 401, a rejected refresh and a new sign-in', async ({ page, user }) => {
  await startSquats(page, user)
  await logSquats(page, [1, 2, 3])
  await finishWorkout(page)
  await spoilTokens(page, 'access_token', 'refresh_token')
  await page.goto('/')
  await authorise(page, 'Sign in', user)
  await openTab(page, 'Analysis')
  await expect(volume(page)).toContainText('1,500 kg this week')
})

test('the error screen recovers without losing a running workout', async ({ page, user, consoleErrors }) => {
  const { articles: [article] } = await user.call('GET', '/news')
  await page.route('**/news', route => route.fulfill({ json: { articles: [{ ...article, publishedAt: 'never' }] } }))
  await startSquats(page, user)
  await logSquats(page, [1])
  await button(page, 'Minimise').click()
  await openTab(page, 'News')
  await expect(page.getByText('Something went wrong')).toBeVisible()
  expect(consoleErrors.splice(0).join()).toContain('Invalid time value')

  await button(page, 'Carry on').click()
  await button(page, /^Back to your workout/).click()
  await expect(tickOf(page, 'Back squat set 1')).toBeChecked()
  await logSquats(page, [2, 3])
  await finishWorkout(page)
})
