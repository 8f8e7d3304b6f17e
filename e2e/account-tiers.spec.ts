import { goOffline, openTab } from './support/app'
import { subscribe } from './support/billing'
import { button } from './support/player'
import { expect, test } from './support/test'

const HOUR_MS = 3_600_000
const charts = page => page.getByText('Log a workout to see charts')
const connectionNeeded = page => page.getByRole('heading', { name: 'A connection is needed' })

async function openAnalysisOnMovableClock(page) {
  await page.clock.install()
  await Promise.all([page.waitForResponse('**/auth/session'), page.goto('/analysis')])
  await expect(charts(page)).toBeVisible()
}

test('the trial ends while the app is open, and setting the clock back does not undo it', async ({ page, user }) => {
  await user.age(7 - 1 / 24)
  await openAnalysisOnMovableClock(page)
  await goOffline(page)
  await page.clock.fastForward(2 * HOUR_MS)
  await expect(button(page, 'Upgrade')).toBeVisible()

  await page.clock.setSystemTime(Date.now() - 100 * HOUR_MS)
  await page.reload()
  await expect(button(page, 'Upgrade')).toBeVisible()
})

for (const tier of ['trial', 'premium']) {
  test(`${tier} is trusted for 72 hours offline, and returns with a connection`, async ({ page, user: _ }) => {
    if (tier === 'premium')
      await subscribe(page)
    await openAnalysisOnMovableClock(page)
    await goOffline(page)
    await page.clock.fastForward(71 * HOUR_MS)
    await page.reload()
    await expect(charts(page)).toBeVisible()
    await page.clock.fastForward(2 * HOUR_MS)
    await button(page, 'Check now').click()
    await expect(page).toHaveURL(/premium/)
    await expect(connectionNeeded(page)).toBeVisible()
    await expect(page.getByRole('button', { name: /^Subscribe/ })).toBeHidden()

    await page.context().setOffline(false)
    await expect(charts(page)).toBeVisible()
  })
}

test('a clock set forward by mistake heals at the next check', async ({ page, user: _ }) => {
  await openAnalysisOnMovableClock(page)
  await goOffline(page)
  await page.clock.setSystemTime(Date.now() + 10_000 * HOUR_MS)
  await page.reload()
  await expect(button(page, 'Upgrade')).toBeVisible()
  await page.context().setOffline(false)
  await expect(charts(page)).toBeVisible()
})

test('Profile keeps goal, level, days, unit and theme, and sends them once online', async ({ page, user }) => {
  await goOffline(page)
  await openTab(page, 'Profile')
  for (const [row, choice] of [['Goal', 'Tone up'], ['Level', 'Advanced'], ['Days per week', '5 days']]) {
    await page.getByRole('button', { name: new RegExp(`^${row},`) }).click()
    await page.getByRole('radio', { name: new RegExp(`^${choice}`) }).click()
  }
  await button(page, 'lb').click()
  await button(page, 'Dark').click()
  await page.reload()
  await expect(button(page, 'Goal, Tone up')).toBeVisible()
  await expect(page.getByRole('group', { name: 'Theme: Dark' })).toBeVisible()

  await page.context().setOffline(false)
  await expect.poll(async () => (await user.call('POST', '/auth/session', {})).profile)
    .toMatchObject({ goal: 'tone', level: 'advanced', daysPerWeek: 5, unit: 'lb' })
})
