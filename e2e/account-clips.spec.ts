import { expectAccessible } from './support/accessibility'
import { goOffline } from './support/app'
import { LIBRARY } from './support/catalogue'
import { button } from './support/player'
import { samplePlan, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const CONTENT = { tag: '@content' }

async function expectPlaying(page) {
  await expect.poll(() => page.locator('video').evaluate(video => !video.paused && video.currentTime > 0.2)).toBe(true)
}

async function expectCached(page, exerciseId) {
  const isCached = url => caches.match(url).then(Boolean)
  await expect.poll(() => page.evaluate(isCached, LIBRARY.get(exerciseId).videoUrl)).toBe(true)
}

test('Exercise Detail loops a muted clip above muscles, equipment and cues', CONTENT, async ({ page, user: _ }) => {
  await page.goto('/exercises/bench-press')
  await expectPlaying(page)
  expect(await page.locator('video').evaluate(video => [video.muted, video.loop])).toEqual([true, true])
  for (const text of ['Animated demonstration', 'Chest', 'Barbell', 'Bench', ...LIBRARY.get('bench-press').cues])
    await expect(page.getByText(text, { exact: true })).toBeVisible()
  await expectAccessible(page)
  await button(page, 'Pause video').click()
  await expect(page.locator('video')).toHaveJSProperty('paused', true)
})

test('offline, watched clips and the active plan’s play; others need a connection', CONTENT, async ({ page, user }) => {
  await seed(page, user, withActive(samplePlan({ Legs: [{ exerciseId: 'back-squat' }] })))
  await expectCached(page, 'back-squat')
  await page.goto('/exercises/push-up')
  await expectCached(page, 'push-up')

  await goOffline(page)
  for (const exerciseId of ['back-squat', 'push-up']) {
    await page.goto(`/exercises/${exerciseId}`)
    await expectPlaying(page)
  }
  await page.goto('/exercises/deadlift')
  await expect(page.getByText('Video needs a connection')).toBeVisible()
  await expect(page.getByText(LIBRARY.get('deadlift').cues[0])).toBeVisible()
  await page.context().setOffline(false)
  await expectPlaying(page)
})
