import { expect } from '@playwright/test'
import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { nextMonday } from 'date-fns/nextMonday'

import { openTab } from './app'
import { button, startNextSession } from './player'

import type { Account } from './account'
import type { Page } from '@playwright/test'

export const planCard = (page: Page) => page.getByTestId('active-plan')
export const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true })

export interface Calendar {
  /** Opens the app on the evening of a day: week 1 is the first, and day 0 is Monday. */
  open: (week: number, day: number) => Promise<void>
}

/** Puts the page on next Monday. The backend's clock stands still, so the account is aged in step. */
export async function startCalendar(page: Page, age: Account['age']): Promise<Calendar> {
  const monday = nextMonday(new Date())
  const eveningOf = (days: number) => `${format(addDays(monday, days), 'yyyy-MM-dd')}T17:00Z`
  let today = 0
  await page.clock.install({ time: eveningOf(0) })
  return {
    async open(week, day) {
      const days = (week - 1) * 7 + day
      if (days === today)
        return
      await page.goto('about:blank')
      // A little over, so that a trial has ended on its seventh evening however fast the test runs.
      await age((days - today) * 1.001)
      today = days
      await page.clock.setSystemTime(eveningOf(days))
      await Promise.all([page.waitForResponse('**/auth/session'), page.goto('/')])
    },
  }
}

/** Ticks every open set as it is filled in. */
export async function tickOpenSets(page: Page) {
  await expect(button(page, 'Abandon workout')).toBeAttached()
  const open = page.getByRole('checkbox', { name: / set \d+$/, checked: false })
  for (let left = await open.count(); left > 0; left--) {
    await open.first().click()
    await expect(open).toHaveCount(left - 1)
  }
}

/** Locks the phone while a timer runs to its end, and then owns up to the rounds. */
export async function waitOutTimer(page: Page, minutes: number) {
  await expect(button(page, 'Pause')).toBeVisible()
  await page.clock.fastForward(minutes * 60_000)
  await button(page, /^I did (it|them)$/).click()
}

/** Runs a session of timed work from its warm-up to its cool-down, and comes back to it much later. */
export async function runWholeSession(page: Page) {
  await startNextSession(page)
  await button(page, 'Start warm-up').click()
  await expect(page.getByRole('timer', { name: /^Warm up/ })).toBeVisible()
  await expect(button(page, 'Classic guide')).toBeHidden()
  await waitOutTimer(page, 120)
}

export async function expectWorkoutsInHistory(page: Page, count: number) {
  await openTab(page, 'Plans')
  await button(page, 'History').click()
  // Tall enough for the list to draw every row.
  const size = page.viewportSize()!
  await page.setViewportSize({ ...size, height: 2400 })
  await expect(button(page, /, \d+ \w+ \d{4}, /)).toHaveCount(count)
  await page.setViewportSize(size)
  await button(page, 'Back').click()
}

export async function openAnalysis(page: Page, view: 'Training' | 'Body') {
  await openTab(page, 'Analysis')
  await button(page, view).click()
}
