import { METHOD_LABELS } from '@workout-plan/core/model/labels'

import { expectAccessible } from './support/accessibility'
import { button, fieldOf, logSet, restBar, tickOf } from './support/player'
import { sampleLog, sampleSets } from './support/samples'
import { expect, test } from './support/test'
import { blockOf, expectDial, heard, listen, openSession, savedLog } from './support/timers'

import type { Page } from '@playwright/test'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

/** The rest bar follows a tick by a frame, which a held clock has to be given. */
const FRAMES_MS = 100

function rows({ sets }: WorkoutLog) {
  return sets.map(({ exerciseId, tier, weightKg, reps, durationSec }) =>
    [exerciseId, tier, weightKg && `${weightKg} kg`, reps, durationSec && `${durationSec} s`].filter(Boolean).join(' '))
}

function times(count: number, ...each: string[]) {
  return Array.from({ length: count }).fill(each).flat()
}

async function runTimer(page: Page, seconds: number) {
  await button(page, /^Start timer/).first().click()
  await expect(button(page, 'Pause')).toBeVisible()
  await page.clock.runFor(seconds * 1000)
}

/** With the clock running, so that the list keeps drawing. */
async function expectRest(page: Page, clock: RegExp) {
  await expect(restBar(page)).toContainText(clock)
}

test.describe('each method plays through to its log', { tag: '@methods' }, () => {
  test('classic: sets with a rest after each but the last', async ({ page, user }) => {
    await openSession(page, user, blockOf('classic', ['back-squat'], { sets: 2 }))
    await logSet(page, 'Back squat set 1', { weight: '60', reps: '10' })
    await page.clock.runFor(FRAMES_MS)
    await page.clock.fastForward(60_000 - FRAMES_MS)
    await expectRest(page, /0:30/)
    await page.clock.runFor(30_000)
    await expect(restBar(page)).toBeHidden()
    expect(await heard(page)).toEqual(['work', 'Rest over. Next: Back squat.'])
    await logSet(page, 'Back squat set 2', { reps: '9' })
    await expect(restBar(page)).toBeHidden()

    expect(rows(await savedLog(page, user))).toEqual(['back-squat 60 kg 10', 'back-squat 60 kg 9'])
  })

  test('supersets: two exercises alternate, resting after the pair', async ({ page, user }) => {
    await openSession(page, user, blockOf('supersets', ['dumbbell-curl', 'triceps-pushdown'], { sets: 2 }))
    await logSet(page, 'Dumbbell curl set 1', { weight: '12' })
    await expect(restBar(page)).toBeHidden()
    await logSet(page, 'Triceps pushdown set 1', { weight: '25' })
    await page.clock.runFor(FRAMES_MS)
    await expectRest(page, /1:30/)
    await page.clock.runFor(90_000)
    expect(await heard(page)).toContain('Rest over. Next: Dumbbell curl.')
    await logSet(page, 'Dumbbell curl set 2')
    await logSet(page, 'Triceps pushdown set 2')

    expect(rows(await savedLog(page, user))).toEqual(times(2, 'dumbbell-curl 12 kg 10', 'triceps-pushdown 25 kg 10'))
  })

  test('Tabata: two blocks of two exercises, with reps beside last time’s', async ({ page, user }) => {
    const lastTime = sampleLog(3, sampleSets('jump-squat', 1, { round: 0, durationSec: 20, reps: 14 }))
    await openSession(page, user, blockOf('tabata', ['jump-squat', 'push-up'], { sets: 2 }), [lastTime])
    await runTimer(page, 1)
    await expect(page.getByText('Last time 14 reps')).toBeVisible()
    await page.clock.runFor(20_000)
    await expect(page.getByText('Reps just now · last time 14')).toBeVisible()
    await page.getByRole('checkbox', { name: '15 reps' }).click()
    await page.clock.runFor(220_000)
    await expectDial(page, 'Recover, 59, Round 8 of 8')
    expect((await heard(page)).slice(-6)).toEqual([
      ...['rest', 'Rest. Next: Push-up.', 'work', 'Last round.'],
      ...['block-end', 'Block 1 of 2 done. Next: Jump squat.'],
    ])
    await page.clock.runFor(60_000)
    await expect(page.getByRole('heading', { name: 'Tabata · Block 2 of 2' })).toBeVisible()
    await page.clock.runFor(239_000)

    expect(rows(await savedLog(page, user)))
      .toEqual(['jump-squat 15 20 s', ...times(8, 'jump-squat 20 s', 'push-up 20 s').slice(1)])
  })

  test('HIIT: a quick timer from a preset, with warm-up and cool-down and no plan', async ({ page, user }) => {
    await listen(page)
    await page.clock.install()
    await page.reload()
    await button(page, /^HIIT timer/).click()
    await page.getByRole('radio', { name: '40/20' }).click()
    await page.getByLabel('Rounds', { exact: true }).fill('51')
    await expect(page.getByText('Rounds must be 1–50').first()).toBeVisible()
    await expect(button(page, 'Start HIIT')).toBeDisabled()
    await page.getByLabel('Rounds', { exact: true }).fill('2')
    await expect(page.getByText('10:00', { exact: true })).toBeVisible()
    await expectAccessible(page)
    await button(page, 'Start HIIT').click()

    await expectDial(page, /^Warm up, .*, Exercise 1 of 5/)
    await page.clock.runFor(300_000)
    await expect(page.getByText('You can speak only a few words', { exact: true })).toBeVisible()
    await page.clock.runFor(120_000)
    await expectDial(page, /^Cool down/)
    await page.clock.runFor(180_000)

    const log = await savedLog(page, user)
    expect(log).toMatchObject({ planId: 'none', sessionName: 'Quick HIIT', status: 'completed' })
    expect(log.sets.map(set => `${set.role} ${set.durationSec}`))
      .toEqual([...times(5, 'warmup 60'), ...times(2, 'main 40'), ...times(3, 'cooldown 60')])
  })

  test('circuit: lap by lap, with a weight noted during the rest', async ({ page, user }) => {
    await openSession(page, user, blockOf('circuit', ['goblet-squat', 'push-up', 'plank'], { sets: 2 }))
    await runTimer(page, 41)
    await expectDial(page, 'Rest, 19, Station 1 of 3')
    await button(page, 'Pause').click()
    await page.clock.resume()
    await button(page, 'Type reps and weight').click()
    await page.getByLabel('Weight (kg)').fill('1e3')
    await expect(page.getByText(/^Weight: type a number/)).toBeVisible()
    await page.getByLabel('Weight (kg)').fill('17,5')
    await page.getByLabel('Reps', { exact: true }).fill('21')
    await button(page, 'Done').click()
    await expect(page.getByRole('checkbox', { name: '21 reps' })).toBeChecked()
    await button(page, 'Resume').click()
    await page.clock.runFor(200_000)
    await expect(page.getByRole('heading', { name: 'Circuit · Lap 2 of 2' })).toBeVisible()
    await page.clock.runFor(180_000)

    expect(rows(await savedLog(page, user))).toEqual([
      ...['goblet-squat 17.5 kg 21 40 s', 'push-up 40 s', 'plank 40 s'],
      ...['goblet-squat 17.5 kg 40 s', 'push-up 40 s', 'plank 40 s'],
    ])
  })

  test('Hatfield: three tiers with their own loads and rests, and a paced set', async ({ page, user }) => {
    const items = blockOf('hatfield', ['bench-press', 'incline-dumbbell-press', 'cable-fly'], { sets: 1 })
    await openSession(page, user, items, [sampleLog(3, sampleSets('bench-press', 1, { weightKg: 100, reps: 1 }))])
    await page.clock.resume()
    await expect(page.getByRole('heading', { name: 'Hatfield: chest' })).toBeVisible()
    await expect(fieldOf(page, 'Weight', 'Bench press set 1')).toHaveValue('85')
    await logSet(page, 'Bench press set 1')
    await expectRest(page, /3:00|2:[45]\d/)
    await expect(page.getByText(/^First time: start light/).first()).toBeVisible()
    await logSet(page, 'Incline dumbbell press set 1', { weight: '24' })
    await expectRest(page, /1:00|0:[45]\d/)

    await fieldOf(page, 'Weight', 'Cable fly set 1').fill('10')
    await button(page, 'Pace a set of Cable fly').click()
    await expectDial(page, /^(Get ready|Lower|Lift)/)
    await page.clock.runFor(130_000)
    await expectDial(page, 'Done, 25, of 20–25 reps')
    expect((await heard(page)).slice(0, 7)).toEqual(['lower', 'lift', 'lower', '1', 'lift', 'lower', '2'])
    await expectAccessible(page)
    await button(page, 'One rep fewer').click()
    await button(page, 'Log 24 reps').click()
    await expect(tickOf(page, 'Cable fly set 1')).toBeChecked()

    expect(rows(await savedLog(page, user)))
      .toEqual(['bench-press heavy 85 kg 4', 'incline-dumbbell-press moderate 24 kg 12', 'cable-fly slow 10 kg 24'])
  })

  test('one session mixes all six', async ({ page, user }) => {
    await openSession(page, user, [
      ...blockOf('classic', ['push-up'], { sets: 1 }),
      ...blockOf('tabata', ['burpee'], { rounds: 2, setRestSec: 0 }),
      ...blockOf('hiit', ['jumping-jack'], { rounds: 1 }),
      ...blockOf('circuit', ['plank', 'crunch'], { sets: 1, setRestSec: 0 }),
      ...blockOf('supersets', ['pull-up', 'dip'], { sets: 1 }),
      ...blockOf('hatfield', ['chin-up'], { sets: 1 }),
    ])
    await logSet(page, 'Push-up set 1')
    await page.clock.runFor(120_000)
    await expect(button(page, 'Skip this phase')).toBeHidden()
    await runTimer(page, 60 + 60 + 120)
    expect((await heard(page)).slice(-2)).toEqual(['work', 'Rest over. Next: Pull-up.'])
    await page.clock.resume()
    for (const name of ['Pull-up', 'Dip', 'Chin-up'])
      await logSet(page, `${name} set 1`)

    expect(rows(await savedLog(page, user))).toEqual([
      ...['push-up 8', 'burpee 20 s', 'burpee 20 s', 'jumping-jack 30 s', 'plank 40 s', 'crunch 40 s'],
      ...['pull-up 10', 'dip 10', 'chin-up heavy 4'],
    ])
  })
})

test('each method has a guide, and Tabata’s leads to a timer', { tag: '@methods' }, async ({ page, user: _ }) => {
  await button(page, 'Classic guide').click()
  for (const method of ['hiit', 'hatfield', 'circuit', 'supersets', 'classic', 'tabata'] as const) {
    await button(page, METHOD_LABELS[method]).click()
    await expect(page.getByRole('heading', { name: METHOD_LABELS[method], exact: true })).toBeVisible()
    await expect(page.getByRole('img', { name: /of work and .* of rest/ })).toBeVisible()
  }
  await expectAccessible(page)
  await button(page, 'Set up a Tabata timer').click()
  await button(page, 'Change exercises').click()
  for (const name of [/^Burpee/, /^High knees/])
    await page.getByRole('checkbox', { name }).first().click()
  await button(page, /^Add 2/).click()
  await button(page, 'Start Tabata').click()
  await expect(page.getByText('Next: rest 10 s, then High knees')).toBeVisible()
  await button(page, 'Tabata guide').click()
  await expect(page.getByRole('heading', { name: 'How hard to go' })).toBeVisible()
})
