import { goOffline, openTab } from './support/app'
import { button, changeExercise, fieldOf, finishWorkout, logSet, restBar, startNextSession, startOffline, tickOf } from './support/player'
import { sampleLog, samplePlan, sampleSets, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

import type { Page } from '@playwright/test'

const BENCH = { exerciseId: 'bench-press' }
const savedWorkouts = (page: Page) => button(page, /^\w.*, \d+ min, \d+ sets?/)

test.beforeEach(({ page }) => page.clock.install())

test('acceptance 5: an offline workout is saved and analysed', { tag: '@player' }, async ({ page, user }) => {
  await startOffline(page, user, [BENCH])
  for (const number of [1, 2, 3])
    await logSet(page, `Bench press set ${number}`, { weight: '50' })
  await finishWorkout(page)
  await button(page, 'Done').click()
  await page.reload()
  await expect(savedWorkouts(page)).toHaveText([/3 sets · 1,500 kg/])
  await page.context().setOffline(false)
  await openTab(page, 'Analysis')
  await expect(page.getByText('1,500 kg this week')).toBeVisible()
})

test.describe('nothing is lost', { tag: '@player' }, () => {
  test('a kill leads back to the same set, with the rest still counting', async ({ page, user }) => {
    await startOffline(page, user, [BENCH])
    await logSet(page, 'Bench press set 1', { weight: '60' })
    await logSet(page, 'Bench press set 2')
    await page.goto('about:blank')
    await page.clock.fastForward(30_000)
    await page.goto('/')
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2)
    await expect(restBar(page)).toContainText(/0:[3-5]\d.*Next: Bench press, set 3.*60 kg × 10/)
  })

  test('a reload after every action of a long mixed workout changes nothing', async ({ page, user }) => {
    test.slow()
    const [pair, hatfield, tabata, circuit] = ['supersets', 'hatfield', 'tabata', 'circuit']
      .map(method => ({ id: method, method }))
    await startOffline(page, user, [
      { exerciseId: 'arm-circles', role: 'warmup', sets: 1, workSec: 30, restSec: 0 },
      BENCH,
      { exerciseId: 'barbell-row', block: pair, sets: 2, restSec: 0 },
      { exerciseId: 'assisted-dip', block: pair, sets: 2 },
      { exerciseId: 'back-squat', block: hatfield, tier: 'heavy', sets: 1, reps: 4, repsMax: 6 },
      { exerciseId: 'push-up', block: circuit, sets: 1, restSec: 15 },
      { exerciseId: 'bodyweight-squat', block: circuit, sets: 1, restSec: 15 },
      { exerciseId: 'cable-fly' },
      { exerciseId: 'burpee', block: tabata, sets: 1, workSec: 120, restSec: 120, rounds: 2 },
    ], [sampleLog(3, sampleSets('bench-press', 3, { weightKg: 50, reps: 10 }))])

    // Everything that the list shows, but for the digits of its clocks.
    async function shown() {
      await button(page, 'Abandon workout').waitFor()
      return page.getByRole('group').evaluateAll(groups => groups.flatMap(group =>
        [...group.querySelectorAll('input, [role=checkbox], [aria-label^="How to do"], [aria-label^="Correct"]')]
          .map(node => [node.ariaLabel, node.ariaChecked, (node as HTMLInputElement).value].join())))
    }
    const tick = (set: string) => () => logSet(page, set)
    const press = (...names: (string | RegExp)[]) => async () => {
      for (const name of names)
        await button(page, name).first().click()
    }
    const actions = [
      press('Use 52.5 kg for Bench press'),
      tick('Bench press set 1'),
      () => fieldOf(page, 'Weight', 'Bench press set 2').fill('55.5'),
      press('Decrease reps, Bench press set 2'),
      tick('Bench press set 2'),
      () => tickOf(page, 'Bench press set 1').click(),
      tick('Bench press set 1'),
      press(/^Options for Bench press set 3/, 'Remove this set today'),
      () => changeExercise(page, 'Back squat', 'Do it next'),
      () => fieldOf(page, 'Weight', 'Back squat set 1').fill('100'),
      press('Add set to Back squat'),
      tick('Back squat set 1'),
      tick('Back squat set 2'),
      () => changeExercise(page, 'Barbell row', 'Do it later'),
      tick('Push-up set 1'),
      tick('Bodyweight squat set 1'),
      () => changeExercise(page, 'Cable fly', 'Skip it today'),
      async () => {
        await press('Change Barbell row', 'Swap exercise', /^Dumbbell row/)()
        await tickOf(page, 'Dumbbell row set 1').waitFor()
      },
      () => fieldOf(page, 'Weight', 'Dumbbell row set 1').fill('20'),
      tick('Dumbbell row set 1'),
      () => fieldOf(page, 'Assistance', 'Assisted dip set 1').fill('25'),
      ...['Assisted dip set 1', 'Dumbbell row set 2', 'Assisted dip set 2'].map(tick),
    ]
    for (const act of actions) {
      const before = await shown()
      await act()
      await expect.poll(shown).not.toEqual(before)
      const after = await shown()
      await page.reload()
      await expect.poll(shown).toEqual(after)
    }

    await button(page, 'Start timer, Burpee set 1').click()
    await page.reload()
    await button(page, 'Show the workout').waitFor()
    await page.clock.runFor(125_000)
    await page.reload()
    await button(page, 'Show the workout').waitFor()
    await page.clock.fastForward(400_000)
    await page.reload()
    await button(page, 'I did it').click()
    await page.reload()
    await finishWorkout(page)
    await page.reload()
    const sets = await button(page, /^Correct/).first().waitFor().then(() =>
      button(page, /^Correct/).evaluateAll(rows => rows.map(row => row.ariaLabel.replace('Correct ', ''))))
    expect(sets).toEqual([
      'Bench press set 1: 52.5 kg × 10',
      'Bench press set 2: 55.5 kg × 9',
      'Back squat set 1: 100 kg × 4',
      'Back squat set 2: 100 kg × 4',
      'Push-up set 1: 10 reps',
      'Bodyweight squat set 1: 10 reps',
      'Burpee round 1: 2 min',
      'Burpee round 2: 2 min',
      'Dumbbell row set 1: 20 kg × 10',
      'Dumbbell row set 2: 20 kg × 10',
      'Assisted dip set 1: 10 reps, 25 kg assistance',
      'Assisted dip set 2: 10 reps, 25 kg assistance',
    ])
  })

  test('a workout left overnight is saved as of its last set', async ({ page, user }) => {
    await startOffline(page, user, [BENCH])
    await page.clock.fastForward(20 * 60_000)
    await logSet(page, 'Bench press set 1')
    await page.clock.fastForward(14 * 3_600_000)
    await page.goto('/')
    await button(page, 'Save it as of then').click()
    await expect(page.getByRole('group', { name: /^Time: 2[01] min$/ })).toBeVisible()
  })

  test('when storage fails the user is told, and the workout stays', async ({ page, user, consoleErrors }) => {
    await startOffline(page, user, [BENCH])
    await logSet(page, 'Bench press set 1')
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError')
      }
    })
    await tickOf(page, 'Bench press set 2').click()
    await expect(page.getByRole('alert')).toContainText('That could not be stored')
    await expect(tickOf(page, 'Bench press set 2')).not.toBeChecked()
    await finishWorkout(page, 'partial')
    await expect(button(page, /^Correct/)).toHaveCount(1)
    consoleErrors.splice(0, Infinity, ...consoleErrors.filter(error => !error.includes('The disk is full')))
  })
})

test.describe('finishing', { tag: '@player' }, () => {
  const threeDays = () => samplePlan({ Push: [{ ...BENCH, sets: 1 }], Legs: [BENCH], Pull: [BENCH] })

  test('two quick taps on Finish save one log and move the plan on once', async ({ page, user }) => {
    await seed(page, user, withActive(threeDays()))
    await goOffline(page)
    await startNextSession(page)
    await logSet(page, 'Bench press set 1')
    await button(page, 'Finish').dblclick()
    await expect(page.getByText('Up next, week 1').locator('..')).toContainText('Legs')
    await button(page, 'Done').click()
    await expect(savedWorkouts(page)).toHaveCount(1)
    await expect(page.getByTestId('next-session')).toHaveText('Legs')
  })

  test('open sets lead to a choice: keep going, discard, or save as partial', async ({ page, user }) => {
    await seed(page, user, withActive(samplePlan({ Push: [BENCH], Legs: [{ exerciseId: 'back-squat' }] })))
    await goOffline(page)
    await startNextSession(page)
    await button(page, 'Finish').click()
    await expect(page.getByRole('heading', { name: 'Nothing logged yet' })).toBeVisible()
    await button(page, 'Keep going').click()
    await logSet(page, 'Bench press set 1')
    await button(page, 'Abandon workout').click()
    await button(page, 'Discard workout').click()
    await expect(page.getByText('Finish a workout and it shows here.')).toBeVisible()

    for (const [choice, next] of [['Save and repeat it next time', 'Push'], ['Save as partial', 'Legs']]) {
      await startNextSession(page)
      await logSet(page, 'Bench press set 1')
      await button(page, 'Finish').click()
      await expect(page.getByRole('heading', { name: 'Finish with 2 sets open?' })).toBeVisible()
      await button(page, choice).click()
      await button(page, 'Done').click()
      await expect(page.getByTestId('next-session')).toHaveText(next)
    }
    await expect(savedWorkouts(page)).toHaveText([/Partial/, /Partial/])
  })

  test('history can be corrected and deleted during the trial', async ({ page, user }) => {
    const logs = [2, 4].map(daysAgo => sampleLog(daysAgo, sampleSets('bench-press', 2, { weightKg: 50, reps: 10 })))
    await seed(page, user, { logs })
    await goOffline(page)
    await button(page, 'History').click()
    await savedWorkouts(page).first().click()
    await button(page, /^Correct Bench press set 2/).click()
    await page.getByLabel('Weight (kg)').fill('5000')
    await button(page, 'Save').click()
    await expect(page.getByRole('alert').filter({ hasText: 'Weight must be 0–1000 kg' })).toBeVisible()
    await page.getByLabel('Weight (kg)').fill('52,5')
    await button(page, 'Save').click()
    await button(page, /^Correct Bench press set 1/).click()
    await button(page, 'Remove').click()
    await button(page, 'Remove set').click()
    await expect(button(page, /^Correct/)).toHaveText([/52.5 kg × 10/])
    await button(page, 'Back').click()
    await expect(savedWorkouts(page)).toHaveText([/1 set · 525 kg/, /2 sets · 1,000 kg/])
    await savedWorkouts(page).last().click()
    await button(page, 'Delete workout').click()
    await button(page, 'Delete').click()
    await expect(savedWorkouts(page)).toHaveText([/525 kg/])
  })

  test('a free user mends a slip in the summary, and reads but cannot change history', async ({ page, user }) => {
    await seed(page, user, withActive(threeDays()))
    await startNextSession(page)
    await logSet(page, 'Bench press set 1', { weight: '50' })
    await user.age(8)
    await page.reload()
    await finishWorkout(page)
    await button(page, /^Correct Bench press set 1/).click()
    await page.getByLabel('Reps').fill('8')
    await button(page, 'Save').click()
    await expect(page.getByRole('group', { name: 'Volume: 400 kg' })).toBeVisible()
    await button(page, 'Done').click()
    await savedWorkouts(page).click()
    await button(page, 'Correct Bench press set 1: 50 kg × 8').click()
    await expect(page.getByRole('heading', { name: 'Go Premium' })).toBeVisible()
  })
})
