import { randomUUID } from 'node:crypto'

import { expect } from '@playwright/test'
import { buildBlock } from '@workout-plan/core/methods/blocks'

import { openTab } from './app'
import { button, finishWorkout, startNextSession } from './player'
import { samplePlan, withActive } from './samples'
import { seed } from './seed'

import type { Account } from './account'
import type { ItemSketch } from './samples'
import type { Page } from '@playwright/test'
import type { Method } from '@workout-plan/core/model/vocabulary'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

/** A block with the method's defaults. */
export function blockOf(method: Method, exerciseIds: string[], changes: Partial<ItemSketch> = {}): ItemSketch[] {
  return buildBlock({ method, exerciseIds }, randomUUID).map(({ order: _, ...item }) => ({ ...item, ...changes }))
}

/** Notes the sounds and words that the page plays, for `heard`. Applies from the next load. */
export async function listen(page: Page) {
  await page.addInitScript(() => {
    const played: string[] = []
    Object.assign(window, { played })
    HTMLAudioElement.prototype.play = async function (this: HTMLAudioElement) {
      played.push(/([\w-]+)\.\w+\.wav/.exec(this.src)![1]!)
    }
    speechSynthesis.speak = ({ text }) => void played.push(text)
  })
}

/** What was played since the last call, without the 3-2-1. */
export async function heard(page: Page) {
  const played = await page.evaluate(() => (window as unknown as { played: string[] }).played.splice(0))
  return played.filter(cue => cue !== 'countdown')
}

/** From here on, time passes only by `page.clock.runFor`, or unseen by `page.clock.fastForward`. */
export async function holdClock(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now()) + 5000)
}

/** Opens the player on a session of these items, with the clock held. */
export async function openSession(page: Page, user: Account, items: ItemSketch[], logs: WorkoutLog[] = []) {
  await seed(page, user, { ...withActive(samplePlan({ Today: items })), logs })
  await listen(page)
  await page.clock.install()
  await page.reload()
  await startNextSession(page)
  await page.waitForLoadState('networkidle')
  await holdClock(page)
}

/** Reads like "Work, 20, Round 1 of 8". */
export async function expectDial(page: Page, label: string | RegExp) {
  await expect(page.getByRole('timer', { name: /, / })).toHaveAttribute('aria-label', label)
}

/** Saves the workout and reads its log as stored, through a backup. */
export async function savedLog(page: Page, user: Account, status?: 'partial'): Promise<WorkoutLog> {
  await page.clock.resume()
  await finishWorkout(page, status)
  await button(page, 'Done').click()
  await openTab(page, 'Profile')
  await button(page, /^Back up now/).click()
  await expect(page.getByText(/^Backed up/).first()).toBeVisible()
  const { logs }: { logs: WorkoutLog[] } = await user.call('GET', '/backup')
  return logs.sort((a, b) => a.startedAt.localeCompare(b.startedAt)).at(-1)!
}
