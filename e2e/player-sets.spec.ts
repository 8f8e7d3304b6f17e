import { toKg } from '@workout-plan/core/units/weight'

import { expectAccessible } from './support/accessibility'
import { goOffline, openTab } from './support/app'
import { button, fieldOf, finishWorkout, logSet, restBar, startNextSession, startOffline, tickOf } from './support/player'
import { sampleLog, samplePlan, sampleSets, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const BENCH = { exerciseId: 'bench-press', reps: 8, repsMax: 12 }
const benchedAt = (weightKg: number, reps = 12) => [sampleLog(3, sampleSets('bench-press', 3, { weightKg, reps }))]
const weightOf = (page, number: number) => fieldOf(page, 'Weight', `Bench press set ${number}`)

test.beforeEach(({ page }) => page.clock.install())

test.describe('logging sets', { tag: '@player' }, () => {
  test.describe('on a small phone', () => {
    test.use({ viewport: { width: 320, height: 568 } })

    test('two taps from launch log a set, filled in from another plan, past the warm-up', async ({ page, user }) => {
      const warmUp = { exerciseId: 'exercise-bike', role: 'warmup', sets: 1, workSec: 300, restSec: 0 }
      await startOffline(page, user, [warmUp, BENCH], benchedAt(50, 10))
      await expect(button(page, 'Start warm-up')).toBeInViewport()
      await expect(tickOf(page, 'Bench press set 1')).toBeInViewport({ ratio: 1 })
      await expect(button(page, 'Options for Bench press set 1. Last time: 50 kg × 10')).toContainText('50 × 10')
      await logSet(page, 'Bench press set 1')
      await expect(restBar(page)).toContainText(/1:[23]\d.*Next: Bench press, set 2.*50 kg × 10/)
      await expectAccessible(page)
      await logSet(page, 'Bench press set 2')
      await logSet(page, 'Bench press set 3')
      await finishWorkout(page)
      await expect(page.getByRole('group', { name: 'Volume: 1,500 kg' })).toBeVisible()
      await expectAccessible(page)
    })

    test('the lowest set stays clear of the rest bar and the keyboard', async ({ page, user }) => {
      await startOffline(page, user, [BENCH, { exerciseId: 'back-squat', sets: 5 }])
      await logSet(page, 'Bench press set 1')
      const lowest = fieldOf(page, 'Weight', 'Back squat set 5')
      await lowest.click()
      // A keyboard takes this much of the window.
      await page.setViewportSize({ width: 320, height: 568 - 260 })
      await expect(lowest).toBeInViewport({ ratio: 1 })
      const [field, bar] = [await lowest.boundingBox(), await restBar(page).boundingBox()]
      expect(field.y + field.height).toBeLessThanOrEqual(bar.y)
    })

    test('the list follows a superset, and hands over to the timer', async ({ page, user }) => {
      const block = { id: 'pair', method: 'supersets' }
      await startOffline(page, user, [
        { exerciseId: 'bench-press', block, sets: 2, restSec: 0 },
        { exerciseId: 'barbell-row', block, sets: 2 },
        { exerciseId: 'plank', sets: 1, workSec: 30, restSec: 0 },
      ])
      for (const set of ['Bench press set 1', 'Barbell row set 1', 'Bench press set 2', 'Barbell row set 2']) {
        await expect(button(page, `Increase reps, ${set}`)).toBeInViewport()
        await expect(tickOf(page, set)).toBeInViewport({ ratio: 1 })
        await logSet(page, set)
        await expect(restBar(page)).toHaveCount(set.startsWith('Bench') ? 0 : 1)
      }
      await button(page, 'Start timer, Plank set 1').click()
      await button(page, 'Show the workout').click()
      await expect(restBar(page)).toContainText('Work')
      await button(page, 'Open timer').click()
      await page.clock.runFor(31_000)
      await button(page, 'Correct Plank set 1 round 1: 30 s').click()
      await page.getByLabel('Seconds').fill('25')
      await button(page, 'Save').click()
      await button(page, 'Save workout').click()
      await expect(button(page, 'Correct Plank set 1: 25 s')).toBeVisible()
    })
  })

  test('advice is offered, and a changed weight carries on to the sets below', async ({ page, user }) => {
    await startOffline(page, user, [BENCH], benchedAt(50))
    await expect(page.getByText('All sets reached 12 last time: try 52.5 kg.')).toBeVisible()
    await expect(weightOf(page, 1)).toHaveValue('50')
    await button(page, 'Use 52.5 kg for Bench press').click()
    await expect(weightOf(page, 3)).toHaveValue('52.5')
    await logSet(page, 'Bench press set 1')
    await button(page, 'Increase weight, Bench press set 2').click()
    await button(page, 'Increase reps, Bench press set 2').click()
    for (const [index, weight] of ['52.5', '55', '55'].entries())
      await expect(weightOf(page, index + 1)).toHaveValue(weight)
    await logSet(page, 'Bench press set 2')
    await finishWorkout(page, 'partial')
    await expect(button(page, 'Correct Bench press set 2: 55 kg × 9')).toBeVisible()
    await expect(page.getByText('New best: 55 kg, up from 50 kg')).toBeVisible()
  })

  test('the rest can be changed, paused and skipped, and ends by itself', async ({ page, user }) => {
    await startOffline(page, user, [{ ...BENCH, sets: 4 }])
    const countdown = restBar(page).getByRole('timer')
    await logSet(page, 'Bench press set 1')
    await button(page, 'Pause rest').click()
    await expect(restBar(page)).toContainText('Paused')
    const paused = await countdown.textContent()
    await button(page, 'Rest 15 seconds longer').click()
    await expect(countdown).not.toHaveText(paused)
    await button(page, 'Rest 15 seconds shorter').click()
    await page.clock.fastForward(300_000)
    await expect(countdown).toHaveText(paused)
    await button(page, 'Skip rest').click()
    await expect(restBar(page)).toBeHidden()

    await button(page, 'Rest for Bench press: 90 s').click()
    await button(page, 'Increase rest').click()
    await button(page, 'Done').click()
    await logSet(page, 'Bench press set 2')
    await page.clock.fastForward(60_000)
    await expect(countdown).toHaveText(/0:[34]\d/)
    await page.clock.fastForward(45_000)
    await expect(restBar(page)).toBeHidden()
  })

  test.describe('in a German locale', () => {
    test.use({ locale: 'de-DE' })

    test('both decimal marks are read, and anything else logs nothing', async ({ page, user }) => {
      await startOffline(page, user, [BENCH])
      for (const text of ['1,000', '12..5', '-5', '1e3']) {
        await weightOf(page, 1).clear()
        await weightOf(page, 1).pressSequentially(text)
        await tickOf(page, 'Bench press set 1').click()
        await expect(page.getByRole('alert')).toHaveText(/^Weight: type a number .* such as 62\.5$/)
        await expect(tickOf(page, 'Bench press set 1')).not.toBeChecked()
        await expect(weightOf(page, 2)).toHaveValue('')
      }
      await logSet(page, 'Bench press set 1', { weight: '22.5' })
      await logSet(page, 'Bench press set 2', { weight: '25,5' })
      await finishWorkout(page, 'partial')
      await expect(button(page, 'Correct Bench press set 1: 22.5 kg × 8')).toBeVisible()
      await expect(button(page, 'Correct Bench press set 2: 25.5 kg × 8')).toBeVisible()
    })
  })

  test('a far-off weight is queried once', async ({ page, user }) => {
    await startOffline(page, user, [BENCH], benchedAt(50))
    await weightOf(page, 1).fill('525')
    await tickOf(page, 'Bench press set 1').click()
    await button(page, 'Change it').click()
    await expect(tickOf(page, 'Bench press set 1')).not.toBeChecked()
    await weightOf(page, 1).fill('100')
    await tickOf(page, 'Bench press set 1').click()
    await expect(page.getByRole('heading', { name: 'Is 100 kg right?' })).toBeVisible()
    await button(page, 'Yes, log it').click()
    await logSet(page, 'Bench press set 2')

    await weightOf(page, 2).fill('1000')
    await weightOf(page, 2).blur()
    await button(page, 'Change it').click()
    await expect(weightOf(page, 2)).toHaveValue('100')
  })

  test('bodyweight, assisted and per-side sets get their own inputs', async ({ page, user }) => {
    const items = Object.entries({ 'push-up': 2, 'assisted-dip': 1, 'one-arm-row': 1 })
      .map(([exerciseId, sets]) => ({ exerciseId, sets }))
    await startOffline(page, user, items, [sampleLog(3, sampleSets('assisted-dip', 1, { assistKg: 30, reps: 10 }))])
    await logSet(page, 'Push-up set 1')
    await fieldOf(page, 'Added weight', 'Push-up set 2').fill('0')
    await logSet(page, 'Push-up set 2')
    await fieldOf(page, 'Assistance', 'Assisted dip set 1').fill('20')
    await logSet(page, 'Assisted dip set 1')
    await fieldOf(page, 'Reps each side', 'One-arm dumbbell row set 1').fill('')
    await tickOf(page, 'One-arm dumbbell row set 1').click()
    await expect(page.getByRole('alert')).toHaveText('Reps: type how many you did, such as 12')
    await fieldOf(page, 'Reps each side', 'One-arm dumbbell row set 1').fill('9')
    await logSet(page, 'One-arm dumbbell row set 1', { weight: '10' })
    await finishWorkout(page)
    await expect(button(page, /^Correct Push-up set \d: 10 reps$/)).toHaveCount(2)
    await expect(page.getByText('Less assistance: 20 kg, down from 30 kg')).toBeVisible()
    await expect(page.getByRole('group', { name: 'Volume: 90 kg' })).toBeVisible()
  })

  test('a first attempt starts with the bar', async ({ page, user }) => {
    await startOffline(page, user, [BENCH])
    await expect(page.getByText(/^First time: start with the empty bar/)).toBeVisible()
    await button(page, 'Use 20 kg for Bench press').click()
    await expect(button(page, 'Empty bar')).toBeVisible()
  })

  test.describe('in pounds', () => {
    test.use({ profile: { unit: 'lb' } })

    test('steps, plates, the bar and warm-up sets fit the unit', async ({ page, user }) => {
      await startOffline(page, user, [BENCH], benchedAt(toKg(220, 'lb')))
      await button(page, 'Increase weight, Bench press set 1').click()
      await button(page, '45 + 45 each side').click()
      await page.getByLabel('Bar weight (lb)').fill('35')
      await button(page, 'Save bar weight').click()
      await expect(button(page, '45 + 45 + 5 each side')).toBeVisible()

      await button(page, 'Warm up for Bench press').click()
      for (const [index, weight] of ['35', '115', '155', '190'].entries()) {
        await expect(fieldOf(page, 'Weight', `Bench press warm-up set ${index + 1}`)).toHaveValue(weight)
        await logSet(page, `Bench press warm-up set ${index + 1}`)
      }
      await expect(restBar(page)).toContainText('225 lb × 12')
      await logSet(page, 'Bench press set 1')
      await finishWorkout(page, 'partial')
      await button(page, 'Done').click()
      await startNextSession(page)
      await expect(button(page, 'Options for Bench press set 1. Last time: 225 lb × 12')).toBeVisible()
    })
  })

  test('switching units changes what is shown, and nothing that is stored', async ({ page, user }) => {
    async function switchTo(unit: string) {
      await button(page, 'Minimise').click()
      await openTab(page, 'Profile')
      await page.getByRole('group', { name: /^Unit:/ }).getByText(unit, { exact: true }).click()
      await button(page, /^Back to your workout/).click()
    }
    await seed(page, user, withActive(samplePlan({ Push: [BENCH] })))
    await goOffline(page)
    await startNextSession(page)
    await logSet(page, 'Bench press set 1', { weight: '12.5' })
    await switchTo('lb')
    await logSet(page, 'Bench press set 2', { weight: '25' })
    await expect(weightOf(page, 1)).toHaveValue('27.6')
    await weightOf(page, 1).click()
    await fieldOf(page, 'Reps', 'Bench press set 1').fill('9')
    await switchTo('kg')
    await expect(weightOf(page, 1)).toHaveValue('12.5')
    await expect(weightOf(page, 2)).toHaveValue('11.3')
    await switchTo('lb')
    await expect(weightOf(page, 2)).toHaveValue('25')
  })
})
