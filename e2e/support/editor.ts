import { expect } from '@playwright/test'

import { openTab } from './app'
import { button } from './player'

import type { Locator, Page } from '@playwright/test'

export async function openNewPlan(page: Page, name?: string) {
  await openTab(page, 'My Plans')
  await button(page, 'New plan').click()
  if (name)
    await page.getByLabel('Plan name').fill(name)
}

export async function openEditor(page: Page, planName: string) {
  await openTab(page, 'My Plans')
  await fromMenu(page, `Options for ${planName}`, 'Edit')
  await expect(page.getByLabel('Plan name')).toHaveValue(planName)
}

/** Taps a button, and then a row of each menu that opens. */
export async function fromMenu(page: Page, opener: string | RegExp, ...rows: string[]) {
  await button(page, opener).first().click()
  for (const row of rows)
    await page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${row}(,|$)`) }).click()
}

/** In an open picker that takes several. */
export async function pick(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('searchbox').fill(name)
    // For a frame, the best match can also be among the former rows below.
    await page.getByRole('checkbox', { name, exact: true }).first().click()
  }
  await button(page, /^Add \d+ exercises?$/).click()
}

export async function addExercises(page: Page, ...names: string[]) {
  await button(page, 'Add exercises').click()
  await pick(page, ...names)
}

export function field(page: Page, exercise: string, label: string) {
  return page.getByRole('group', { name: exercise, exact: true }).getByLabel(label, { exact: true })
}

export async function expectOrder(page: Page, names: string[]) {
  const rows = page.locator('[aria-label^="Edit "]')
  await expect.poll(() => rows.evaluateAll(all => all.map(row => row.ariaLabel!.slice('Edit '.length)))).toEqual(names)
}

export async function savePlan(page: Page) {
  await button(page, 'Save').click()
  await expect(page.getByLabel('Plan name')).toBeHidden()
}

/** The list takes no drag until it has measured its rows and laid them out itself. */
export async function dragHandle(page: Page, name: string) {
  const handle = page.getByLabel(`Drag ${name}`)
  await expect(page.locator('[style*="position: absolute"]').filter({ has: handle })).toBeAttached()
  return handle
}

/** A finger lands on the target, moves by so much and lifts, once `until` has scrolled into view. */
export async function dragBy(target: Locator, by: { x?: number, y?: number }, until?: Locator) {
  const page = target.page()
  await target.hover()
  const box = (await target.boundingBox())!
  const session = await page.context().newCDPSession(page)
  const steps = 20
  for (let step = 0; step <= steps; step++) {
    const x = box.x + box.width / 2 + (by.x ?? 0) * step / steps
    const y = box.y + box.height / 2 + (by.y ?? 0) * step / steps
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints: [{ x, y }] })
    await page.waitForTimeout(step % steps === 0 ? 400 : 20)
  }
  if (until) {
    await expect(until).toBeInViewport()
    await page.waitForTimeout(400)
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
