import { expectAccessible } from './support/accessibility'
import { button } from './support/player'
import { expect, test } from './support/test'
import { blockOf, expectDial, heard, openSession, savedLog } from './support/timers'

import type { Page } from '@playwright/test'

const TABATA = blockOf('tabata', ['burpee'])

/** The dial measures its room first, which takes a turn of the clock. */
async function startTimer(page: Page) {
  await button(page, /^Start timer/).first().click()
  await expect(async () => {
    await page.clock.runFor(1)
    await expect(page.getByRole('timer', { name: /Round 1 of/ })).toBeVisible({ timeout: 200 })
  }).toPass()
}

test('acceptance 6: a default Tabata is 8 × 20/10 and ends at 4:00', { tag: '@methods' }, async ({ page, user }) => {
  await openSession(page, user, TABATA)
  await startTimer(page)
  await expect(page.getByText('4:00 left')).toBeVisible()

  for (let round = 1; round <= 8; round++) {
    for (const [phase, seconds] of [['Work', 20], ['Rest', 10]] as const) {
      await expectDial(page, `${phase}, ${seconds}, Round ${round} of 8`)
      await page.clock.runFor(seconds * 1000 - 500)
      await expectDial(page, `${phase}, 1, Round ${round} of 8`)
      await page.clock.runFor(500)
    }
  }

  await expectDial(page, 'Done, 2:40, of work')
  expect((await heard(page)).slice(-6))
    .toEqual(['work', 'Last round.', 'block-end', 'Block done.', 'finish', 'Workout complete.'])
  const log = await savedLog(page, user)
  expect(log.status).toBe('completed')
  expect(log.sets.map(({ exerciseId, round, durationSec }) => [exerciseId, round, durationSec]))
    .toEqual(Array.from({ length: 8 }, (_, round) => ['burpee', round, 20]))
})

test.describe('the interval timer', { tag: '@methods' }, () => {
  test('obeys each control, and logs the seconds really worked', async ({ page, user }) => {
    await openSession(page, user, TABATA)
    await startTimer(page)
    const press = async (name: string, shows: string) => {
      await button(page, name).click()
      await expectDial(page, shows)
    }
    await page.clock.runFor(8000)
    await press('Pause', 'Paused, 12, Round 1 of 8')
    await page.clock.runFor(60_000)
    await press('Resume', 'Work, 12, Round 1 of 8')
    await press('Add 15 seconds', 'Work, 27, Round 1 of 8')
    await press('Take off 15 seconds', 'Work, 12, Round 1 of 8')
    await press('Restart this phase', 'Work, 20, Round 1 of 8')
    await page.clock.runFor(12_000)
    await press('Skip this phase', 'Rest, 10, Round 1 of 8')
    await press('Skip this phase', 'Work, 20, Round 2 of 8')
    await press('Back one phase', 'Rest, 10, Round 1 of 8')
    await page.clock.runFor(17_000)
    await button(page, 'Stop the timer').click()

    expect((await savedLog(page, user, 'partial')).sets.map(set => set.durationSec)).toEqual([12, 7])
  })

  test('catches up after a suspension in silence, and logs unseen rounds once confirmed', async ({ page, user }) => {
    await openSession(page, user, TABATA)
    await startTimer(page)
    await page.clock.runFor(5000)
    await heard(page)
    await page.clock.fastForward(95_000)

    await expectDial(page, 'Work, 10, Round 4 of 8')
    await expect(page.getByText('3 rounds passed while you were away')).toBeVisible()
    expect(await heard(page)).toEqual([])
    await button(page, 'I did them').click()
    await page.clock.runFor(140_000)
    expect((await savedLog(page, user)).sets).toHaveLength(8)
  })

  test('ignores a change of the phone’s clock, also across a kill', async ({ page, user }) => {
    await openSession(page, user, TABATA)
    await startTimer(page)
    await page.clock.runFor(5000)
    await page.clock.setSystemTime(await page.evaluate(() => Date.now()) + 3_600_000)
    await page.clock.runFor(3000)
    await expectDial(page, 'Work, 12, Round 1 of 8')

    await page.clock.resume()
    await page.reload()
    await expectDial(page, /Round [12] of 8/)
  })

  test('never sticks where there is no rest', async ({ page, user }) => {
    await openSession(page, user, blockOf('hiit', ['burpee'], { workSec: 5, restSec: 0, rounds: 3 }))
    await startTimer(page)
    await page.clock.runFor(14_500)
    await expectDial(page, 'Work, 1, Round 3 of 3')
    await page.clock.runFor(500)
    await expectDial(page, 'Done, 0:15, of work')
    await button(page, 'Continue').click()
    await expect(button(page, 'Save workout')).toBeVisible()
  })

  test('counts down first when asked to, and keeps quiet when told to', async ({ page, user }) => {
    await openSession(page, user, TABATA)
    await page.getByRole('radio', { name: '10 s' }).click()
    await startTimer(page)
    await expectDial(page, 'Get ready, 10, Round 1 of 8')
    expect(await heard(page)).toEqual(['Get ready. Burpee.'])

    await button(page, 'Pause').click()
    await page.clock.resume()
    await button(page, 'Timer cues').click()
    await page.getByRole('switch', { name: 'Voice' }).click()
    await button(page, 'Close').click()
    await button(page, 'Skip this phase').click()
    await button(page, 'Resume').click()
    await expectDial(page, /^Work/)
    expect(await heard(page)).toEqual(['work'])
  })

  test('is accessible in each colour, and fits a small phone', async ({ page, user }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    await openSession(page, user, blockOf('tabata', ['burpee'], { rounds: 1, sets: 2, workSec: 600, restSec: 600 }))
    await page.getByRole('radio', { name: '10 s' }).click()
    await startTimer(page)
    await page.clock.resume()
    for (const control of ['Restart this phase', 'Skip this phase', 'Skip this phase', 'Skip this phase', 'Pause']) {
      await button(page, control).click()
      await expectAccessible(page)
      for (const each of await page.getByRole('button').all())
        await expect(each).toBeInViewport({ ratio: 1 })
    }
  })
})
