import { expectAccessible } from './support/accessibility'
import { addExercises, dragBy, dragHandle, expectOrder, field, fromMenu, openEditor, openNewPlan, savePlan } from './support/editor'
import { button } from './support/player'
import { samplePlan } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

import type { Account } from './support/account'
import type { Page } from '@playwright/test'

const THREE = ['Back squat', 'Bench press', 'Barbell row']
const TWELVE = [
  ...THREE,
  ...['Deadlift', 'Dip', 'Crunch', 'Leg press', 'Face pull', 'Hammer curl', 'Push press', 'Pec deck', 'Calf raise'],
]

async function editPlan(page: Page, user: Account, sessions: Record<string, string[]>) {
  const itemsOf = (names: string[]) => names.map(name => ({ exerciseId: name.toLowerCase().replaceAll(' ', '-') }))
  const plan = samplePlan(Object.fromEntries(Object.entries(sessions).map(([name, names]) => [name, itemsOf(names)])))
  await seed(page, user, { plans: [plan] })
  await openEditor(page, plan.name)
}

function sessionTabs(page: Page) {
  return page.getByRole('tablist', { name: 'Sessions' }).getByRole('tab')
}

test.describe('editing a plan', { tag: '@editor' }, () => {
  test('the twelfth item moves to the top by menu and by drag, and stays there', async ({ page, user }) => {
    await editPlan(page, user, { Long: TWELVE })
    const moved = ['Calf raise', ...TWELVE.slice(0, -1)]
    await fromMenu(page, 'Options for Calf raise', 'Move to top')
    await expectOrder(page, moved)
    await expect(button(page, 'Edit Calf raise')).toBeInViewport()
    await button(page, 'Undo').click()
    await expectOrder(page, TWELVE)

    // The first row is then off the screen, so the list has to scroll under the finger.
    await page.setViewportSize({ width: 320, height: 568 })
    await button(page, 'Reorder or select exercises').click()
    await dragBy(await dragHandle(page, 'Calf raise'), { y: -330 }, page.getByText(/^Drag by the handle/))
    await expectOrder(page, moved)
    await expectAccessible(page)
    await button(page, 'Done').click()
    await savePlan(page)
    await page.reload()
    await openEditor(page, 'My plan')
    await expectOrder(page, moved)
  })

  test('sessions and items are added, copied, moved and deleted, and all of it undoes', async ({ page, user }) => {
    await editPlan(page, user, { A: THREE, B: ['Deadlift'] })
    await fromMenu(page, 'Options for Bench press', 'Duplicate')
    await fromMenu(page, 'Options for Bench press', 'Replace')
    await expect(page.getByRole('heading', { name: 'Suggested' })).toBeVisible()
    await button(page, 'Dumbbell bench press').click()
    await fromMenu(page, 'Options for Barbell row', 'Move to another session', 'B')
    await fromMenu(page, 'Options for Back squat', 'Delete')
    await expectOrder(page, ['Dumbbell bench press', 'Bench press'])
    await fromMenu(page, 'Session options', 'Duplicate')
    await page.getByLabel('Session name').fill('')
    await page.getByLabel('Session name').pressSequentially('Chest')
    await fromMenu(page, 'Session options', 'Move earlier')
    await expect(sessionTabs(page)).toHaveText([/^Chest/, /^A/, /^B/])
    await fromMenu(page, 'Session options', 'Reorder sessions')
    await dragBy(await dragHandle(page, 'B'), { y: -150 })
    await button(page, 'Done').click()
    await expect(sessionTabs(page)).toHaveText([/^B/, /^Chest/, /^A/])
    await fromMenu(page, 'Session options', 'Delete session')
    await expectOrder(page, ['Deadlift', 'Barbell row'])

    const edits = 9
    for (let step = 0; step < edits; step++)
      await button(page, 'Undo').click()
    await expect(button(page, 'Undo')).toBeDisabled()
    await expectOrder(page, THREE)
    for (let step = 0; step < edits; step++)
      await button(page, 'Redo').click()
    await expect(sessionTabs(page)).toHaveText([/^B/, /^A/])
  })

  test('selected items change at once, become a superset and come apart again', async ({ page, user }) => {
    await editPlan(page, user, { A: THREE })
    await button(page, 'Reorder or select exercises').click()
    await page.getByRole('checkbox', { name: 'Back squat' }).click()
    await page.getByRole('checkbox', { name: 'Barbell row' }).click()
    await button(page, 'Change').click()
    const sheet = page.getByRole('dialog', { name: '2 exercises' })
    await sheet.getByLabel('Sets', { exact: true }).fill('5')
    await sheet.getByLabel('Note').fill('Belt on')
    await sheet.getByRole('button', { name: 'Done' }).click()
    await button(page, 'Superset').click()
    await button(page, 'Done').click()

    await expectOrder(page, ['Back squat', 'Barbell row', 'Bench press'])
    await expect(field(page, 'Barbell row', 'Sets')).toHaveValue('5')
    await expect(field(page, 'Bench press', 'Sets')).toHaveValue('3')
    await expect(page.getByText('Belt on')).toHaveCount(2)
    await expect(field(page, 'Back squat', 'Rest (s)')).toHaveValue('0')
    await fromMenu(page, 'Options for Superset A', 'Ungroup')
    await expect(field(page, 'Back squat', 'Rest (s)')).toHaveValue('90')
  })

  test('a change of method converts only when asked', async ({ page, user }) => {
    await editPlan(page, user, { A: ['Push-up', 'Crunch'] })
    await fromMenu(page, /^Method/, 'HIIT', 'Keep them')
    await expect(button(page, 'Method: HIIT')).toBeVisible()
    await expect(field(page, 'Push-up', 'Reps')).toHaveValue('10')
    await fromMenu(page, /^Method/, 'Tabata')
    await expect(page.getByText('3 × 10 → 4 × 20 s, rest 10 s')).toHaveCount(2)
    await button(page, 'Convert').click()
    await expect(sessionTabs(page)).toHaveText(['A4 min'])
  })

  test('minutes, weekly sets and advice follow each edit, and advice does not block Save', async ({ page, user }) => {
    await editPlan(page, user, { Push: ['Bench press', 'Overhead press'] })
    await expect(sessionTabs(page)).toHaveText(['Push12 min'])
    await field(page, 'Bench press', 'Sets').fill('5')
    await expect(sessionTabs(page)).toHaveText(['Push16 min'])
    await expect(page.getByRole('img', { name: /^Chest: 5 sets/ })).toBeVisible()
    await expect(page.getByRole('img', { name: /^4:00 of work and/ })).toBeVisible()
    await button(page, /^Show \d+ more/).click()
    await expect(page.getByText('The week has 8 sets of pushing and no pulling exercise.')).toBeVisible()
    await savePlan(page)
  })

  test('fitting to equipment and shortening are shown before they apply', async ({ page, user }) => {
    await editPlan(page, user, { A: THREE })
    await button(page, 'Fit my equipment').click()
    await button(page, 'Clear all').click()
    await page.getByRole('checkbox', { name: 'Dumbbells' }).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click()
    await expect(page.getByText(/^In place of/)).toHaveText(THREE.map(name => `In place of ${name}`))
    await expectOrder(page, THREE)
    await button(page, 'Apply').click()
    await button(page, 'Fit my equipment').click()
    await expect(page.getByText('You have all that this plan needs.')).toBeVisible()
    await button(page, 'Done').click()
    await button(page, 'Undo').click()

    await fromMenu(page, 'Session options', 'Shorten')
    await page.getByLabel('Minutes at most').fill('15')
    await expect(page.getByText('3 × 10 → 2 × 10')).toHaveCount(2)
    await expect(page.getByText('3 exercises · about 18 min')).toBeVisible()
    await button(page, 'Apply').click()
    await expect(page.getByText('3 exercises · about 14 min')).toBeVisible()
  })

  test('Save shows each error at its field and scrolls to the first', async ({ page, user }) => {
    await editPlan(page, user, { A: ['Deadlift'], B: TWELVE })
    await sessionTabs(page).last().click()
    await field(page, 'Pec deck', 'Sets').fill('21')
    await field(page, 'Calf raise', 'Rest (s)').fill('601')
    await sessionTabs(page).first().click()
    await button(page, 'Save').click()
    await expect(page.getByRole('group', { name: 'Pec deck' }).getByText('Sets must be 1–20')).toBeInViewport()
    await expect(page.getByRole('group', { name: 'Calf raise' })).toContainText('Rest must be 0–600 seconds')
    await expect(sessionTabs(page).last()).toContainText('Needs a fix')

    await field(page, 'Pec deck', 'Sets').fill('20')
    await field(page, 'Calf raise', 'Rest (s)').fill('600')
    await expect(page.getByRole('alert')).toHaveCount(0)
    await savePlan(page)
  })

  test('Save finds an error far below, in a long session that has been open for a while', async ({ page, user }) => {
    await editPlan(page, user, { A: [...TWELVE.slice(0, -1), ...TWELVE] })
    await field(page, 'Calf raise', 'Sets').fill('21')
    await page.getByLabel('Plan name').fill('Long')
    await expect(field(page, 'Calf raise', 'Sets')).not.toBeInViewport()
    await button(page, 'Save').click()
    await expect(page.getByText('Sets must be 1–20')).toBeInViewport({ ratio: 1 })
  })

  test('a long list of changes scrolls, and its buttons stay in view', async ({ page, user }) => {
    await editPlan(page, user, { A: TWELVE, B: TWELVE })
    await fromMenu(page, /^Method:/, 'Tabata')
    const sheet = page.getByRole('dialog')
    const convert = sheet.getByRole('button', { name: /^Convert/ })
    const last = sheet.getByText('Calf raise').last()
    await expect(convert).toBeInViewport({ ratio: 1 })
    await expect(last).not.toBeInViewport()
    await last.evaluate(row => row.scrollIntoView())
    await expect(last).toBeInViewport({ ratio: 1 })
    expect((await last.boundingBox())!.y).toBeLessThan((await convert.boundingBox())!.y - 40)
  })

  test('a name of spaces is refused; emoji and markup are saved as typed', async ({ page, user: _user }) => {
    await openNewPlan(page, '   ')
    await addExercises(page, 'Dip')
    await button(page, 'Save').click()
    await expect(page.getByText('Enter a name')).toBeInViewport()
    for (const name of ['🏋️‍♀️'.repeat(60), '<b>\'; --']) {
      await page.getByLabel('Plan name').fill(name)
      await savePlan(page)
      await page.reload()
      await expect(page.getByText(name, { exact: true })).toBeVisible()
      await openEditor(page, name)
    }
  })

  test('a draft outlives a kill, and leaving with changes asks', async ({ page, user: _user }) => {
    await openNewPlan(page, 'Half done')
    await addExercises(page, ...THREE)
    await field(page, 'Bench press', 'Reps').fill('5')
    await page.goto('/my-plans')
    await page.getByRole('group', { name: 'Draft of Half done' }).getByRole('button', { name: 'Continue' }).click()
    await expectOrder(page, THREE)
    await expect(field(page, 'Bench press', 'Reps')).toHaveValue('5')

    await fromMenu(page, 'Cancel', 'Keep editing')
    await fromMenu(page, 'Cancel', 'Keep as a draft')
    await button(page, 'New plan').click()
    await expect(page.getByText('Your unsaved changes are back.')).toBeVisible()
    await savePlan(page)
    await expect(button(page, /^Half done/)).toBeVisible()
    await expect(page.getByText('Unsaved draft')).toBeHidden()
  })
})
