import { openTab } from './support/app'
import { button, changeExercise, fieldOf, finishWorkout, logSet, restBar, startNextSession, startOffline, tickOf } from './support/player'
import { sampleLog, sampleSets } from './support/samples'
import { expect, test } from './support/test'

import type { Page } from '@playwright/test'

const THREE_LIFTS = ['bench-press', 'back-squat', 'barbell-row'].map(exerciseId => ({ exerciseId, sets: 2 }))

async function expectExercises(page: Page, names: string[]) {
  const cards = page.getByRole('button', { name: /^How to do / })
  await expect(cards).toHaveText(names.map(name => new RegExp(name)))
}

async function swapBench(page: Page) {
  await changeExercise(page, 'Bench press', 'Swap exercise')
  await button(page, /^Dumbbell bench press/).first().click()
  await expect(page.getByText('Today only, instead of Bench press')).toBeVisible()
}

test.describe('changing a workout', { tag: '@player' }, () => {
  test('any exercise can be done next, put off or skipped', async ({ page, user }) => {
    await startOffline(page, user, THREE_LIFTS)
    await logSet(page, 'Bench press set 1')
    await changeExercise(page, 'Barbell row', 'Do it next')
    await expectExercises(page, ['Barbell row', 'Bench press', 'Back squat'])
    await expect(restBar(page)).toContainText('Next: Barbell row, set 1')
    await changeExercise(page, 'Barbell row', 'Do it later')
    await expect(restBar(page)).toContainText('Next: Bench press, set 2')
    await changeExercise(page, 'Bench press', 'Skip it today')
    await expect(restBar(page)).toContainText('Next: Back squat, set 1')
    await expect(tickOf(page, 'Bench press set 1')).toBeChecked()
    await expect(tickOf(page, 'Bench press set 2')).toBeHidden()
    await button(page, 'Bring back Bench press').click()
    await expect(tickOf(page, 'Bench press set 2')).toBeVisible()
  })

  test('a swap and added sets change today, and the plan only when it takes them over', async ({ page, user }) => {
    const earlier = sampleLog(5, sampleSets('dumbbell-bench-press', 2, { weightKg: 24, reps: 10 }))
    await startOffline(page, user, THREE_LIFTS, [earlier])
    await logSet(page, 'Bench press set 1', { weight: '60' })
    await swapBench(page)
    await logSet(page, 'Dumbbell bench press set 2')
    await finishWorkout(page, 'partial')
    await expect(button(page, 'Correct Bench press set 1: 60 kg × 10')).toBeVisible()
    await expect(button(page, 'Correct Dumbbell bench press set 1: 24 kg × 10')).toBeVisible()
    await button(page, 'Done').click()

    await startNextSession(page)
    await expectExercises(page, ['Bench press', 'Back squat', 'Barbell row'])
    await swapBench(page)
    await button(page, 'Add set to Back squat').click()
    await expect(page.getByText('Today only: the plan has 2 sets')).toBeVisible()
    await button(page, 'Add exercise').click()
    await page.getByRole('searchbox').fill('hammer')
    await page.getByRole('checkbox', { name: /^Hammer curl/ }).first().click()
    await button(page, 'Add 1 exercise').click()
    await logSet(page, 'Hammer curl set 1')
    await finishWorkout(page, 'partial')
    await page.getByRole('switch', { name: 'Back squat: 3 sets instead of 2' }).click()
    await button(page, 'Update plan').click()
    await expect(page.getByText('My plan is updated.')).toBeVisible()
    await button(page, 'Done').click()

    await startNextSession(page)
    await expectExercises(page, ['Dumbbell bench press', 'Back squat2 × 10', 'Barbell row', 'Hammer curl'])
  })

  test('a set can be unticked, corrected and removed, and a note waits for next time', async ({ page, user }) => {
    await startOffline(page, user, [{ exerciseId: 'bench-press' }])
    await logSet(page, 'Bench press set 1', { weight: '50' })
    await logSet(page, 'Bench press set 2', { weight: '55' })
    await tickOf(page, 'Bench press set 2').click()
    await expect(restBar(page)).toBeHidden()
    await logSet(page, 'Bench press set 3', { weight: '60' })
    await button(page, /^Options for Bench press set 2/).click()
    await button(page, 'Remove this set today').click()
    await changeExercise(page, 'Bench press', 'Note for next time')
    await page.getByLabel('Note for next time').fill('Rack on <b>7</b>')
    await button(page, 'Close').click()
    await expect(page.getByRole('dialog')).toBeHidden()
    await fieldOf(page, 'Reps', 'Bench press set 1').fill('7')
    await finishWorkout(page)
    await expect(button(page, /^Correct/)).toHaveText([/50 kg × 7/, /60 kg × 10/])
    await button(page, 'Done').click()
    await startNextSession(page)
    await expect(page.getByText('Your note: Rack on <b>7</b>')).toBeVisible()
  })

  test('the tutorial opens in place, and going back only minimises', async ({ page, user }) => {
    await startOffline(page, user, THREE_LIFTS)
    await logSet(page, 'Bench press set 1')
    await button(page, /^How to do Bench press/).click()
    await expect(page.getByRole('dialog', { name: 'Bench press' })).toContainText('Chest')
    await button(page, 'Close').click()
    await page.goBack()
    await openTab(page, 'News')
    await expect(button(page, /^Back to your workout/)).toContainText(/Rest.*Next: Bench press, set 2/)
    await button(page, /^Back to your workout/).click()
    await expect(tickOf(page, 'Bench press set 1')).toBeChecked()
  })

  test('one workout runs at a time, untouched by an edit to its plan', async ({ page, user }) => {
    await startOffline(page, user, THREE_LIFTS)
    await logSet(page, 'Bench press set 1')
    await button(page, 'Minimise').click()
    await button(page, /^Empty workout/).click()
    await expect(page.getByRole('heading', { name: 'A workout is running' })).toBeVisible()
    await button(page, 'Cancel').click()

    await openTab(page, 'My Plans')
    await button(page, 'Options for My plan').click()
    await button(page, 'Delete').click()
    await button(page, 'Delete').click()
    await expect(page.getByText('Create your first plan')).toBeVisible()
    await button(page, /^Back to your workout/).click()
    await expectExercises(page, ['Bench press', 'Back squat', 'Barbell row'])
    await button(page, 'Minimise').click()

    await openTab(page, 'Plans')
    await button(page, /^Empty workout/).click()
    await button(page, 'End it and start this one').click()
    await button(page, 'Save as partial').click()
    await expect(page.getByRole('heading', { name: 'What are you training?' })).toBeVisible()
    await button(page, 'Minimise').click()
    await expect(button(page, /^Today, .*1 set, partial$/)).toBeVisible()
  })
})
