import { METHOD_LABELS } from '@workout-plan/core/model/labels'

import { expectAccessible } from './support/accessibility'
import { goOffline, openTab } from './support/app'
import { addExercises, expectOrder, field, fromMenu, openEditor, openNewPlan, pick, savePlan } from './support/editor'
import { button, finishWorkout, startNextSession } from './support/player'
import { expect, test } from './support/test'

import type { Page } from '@playwright/test'
import type { Method } from '@workout-plan/core/model/vocabulary'

test.describe('building a plan', { tag: '@editor' }, () => {
  test('acceptance 4: a plan with an empty session is not saved', async ({ page, user: _user }) => {
    await openNewPlan(page, 'Legs')
    await button(page, 'Save').click()
    await expect(page.getByText('Add at least one exercise')).toBeInViewport()
    await expectAccessible(page)

    await button(page, 'Cancel').click()
    await button(page, 'Discard changes').click()
    await page.reload()
    await expect(page.getByText('Create your first plan')).toBeVisible()
    await expect(page.getByText('Legs')).toBeHidden()
  })

  test('three sessions of five exercises take at most 35 taps, offline too', async ({ page, user: _user }) => {
    const sessions = [
      ['Back squat', 'Bench press', 'Barbell row', 'Lateral raise', 'Plank'],
      ['Deadlift', 'Overhead press', 'Lat pulldown', 'Hammer curl', 'Calf raise'],
      ['Leg press', 'Dip', 'Face pull', 'Lying leg curl', 'Crunch'],
    ]
    await openTab(page, 'My Plans')
    await expect(page.getByText('Create your first plan')).toBeVisible()
    await goOffline(page)
    const taps = await page.evaluateHandle(() => {
      const counter = { count: 0 }
      addEventListener('pointerdown', () => counter.count++, true)
      return counter
    })

    // Only taps move the focus here, and typing goes wherever it is.
    await button(page, 'New plan').tap()
    await page.getByLabel('Plan name').tap()
    await page.keyboard.type('Full body')
    for (const [index, names] of sessions.entries()) {
      if (index > 0)
        await button(page, 'Add session').tap()
      await button(page, 'Add exercises').tap()
      await page.getByRole('searchbox').tap()
      for (const name of names) {
        await page.keyboard.type(name)
        await expect(page.getByRole('searchbox')).toHaveValue(name)
        await page.getByRole('checkbox', { name, exact: true }).tap()
        await expect(page.getByRole('checkbox', { name, exact: true })).toBeChecked()
      }
      await button(page, 'Add 5 exercises').tap()
    }
    await savePlan(page)
    const count = await taps.evaluate(counter => counter.count)
    expect(count).toBeGreaterThan(15)
    expect(count).toBeLessThanOrEqual(35)

    await page.reload()
    await openEditor(page, 'Full body')
    for (const [index, names] of sessions.entries()) {
      await page.getByRole('tab', { name: `Day ${index + 1}` }).click()
      await expectOrder(page, names)
    }
    await expectAccessible(page)
  })

  async function playSets(page: Page, count: number) {
    const open = page.getByRole('checkbox', { name: / set \d+$/, checked: false })
    for (let done = 0; done < count; done++)
      await open.first().click()
    await expect(open).toHaveCount(0)
  }

  async function playTimer(page: Page, seconds: number, rounds: number) {
    await button(page, /^Start timer/).first().click()
    await expect(button(page, 'Pause')).toBeVisible()
    await page.clock.fastForward(seconds * 1000)
    await expect(page.getByText(`${rounds} rounds passed while you were away`)).toBeVisible()
    await button(page, 'I did them').click()
  }

  const PLANS: { method: Method, names: string[], efforts: number, seconds?: number, block?: string }[] = [
    { method: 'classic', names: ['Back squat', 'Bench press'], efforts: 6 },
    { method: 'supersets', names: ['Bench press', 'Barbell row'], efforts: 6, block: 'Superset A' },
    { method: 'hatfield', names: ['Bench press', 'Dip', 'Cable fly'], efforts: 6, block: 'Hatfield A' },
    { method: 'tabata', names: ['Burpee', 'Push-up'], efforts: 8, seconds: 240, block: 'Tabata A' },
    { method: 'hiit', names: ['Rowing machine'], efforts: 10, seconds: 600, block: 'HIIT A' },
    { method: 'circuit', names: ['Goblet squat', 'Push-up', 'Plank'], efforts: 9, seconds: 660, block: 'Circuit A' },
  ]

  for (const { method, names, efforts, seconds, block } of PLANS) {
    test(`builds and then plays a ${method} plan`, async ({ page, user: _user }) => {
      await page.clock.install()
      await page.reload()
      await openNewPlan(page, 'Mine')
      await fromMenu(page, /^Method/, METHOD_LABELS[method])
      await addExercises(page, ...names)
      await expect(page.getByText(/^\w+ A$/)).toHaveText(block ? [block] : [])
      await savePlan(page)
      await fromMenu(page, 'Options for Mine', 'Activate')

      await startNextSession(page)
      await (seconds ? playTimer(page, seconds, efforts) : playSets(page, efforts))
      await finishWorkout(page)
      await expect(button(page, /^Correct .+ (set|round) \d/)).toHaveCount(efforts)
    })
  }

  test('the picker forgives, filters, previews, remembers and takes own exercises', async ({ page, user: _user }) => {
    const rows = page.getByRole('dialog').locator('[aria-label^="About "]')
    const top = () => rows.evaluateAll(all =>
      all.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0]?.ariaLabel)
    await openNewPlan(page, 'Mine')
    await button(page, 'Add exercises').click()
    for (const [text, name] of [['benchpress', 'Bench press'], ['rdl', 'Romanian deadlift'], ['sqaut', 'Back squat']]) {
      await page.getByRole('searchbox').fill(text!)
      await expect.poll(top).toBe(`About ${name}`)
    }
    await button(page, 'About Back squat').click()
    await expect(page.getByRole('list', { name: 'Cues' })).toBeVisible()
    await button(page, 'Select').click()

    await button(page, 'Clear search').click()
    await page.getByRole('checkbox', { name: 'Chest', exact: true }).click()
    await page.getByRole('checkbox', { name: 'Barbell', exact: true }).click()
    await expect(rows).toHaveCount(2)
    await expectAccessible(page)
    await page.getByRole('searchbox').fill('Sled push')
    await button(page, 'Clear filters').click()
    await button(page, 'Create exercise').click()
    await page.getByLabel('Exercise name').fill('bench  PRESS')
    await button(page, 'Create').click()
    await expect(page.getByText('There is an exercise of this name already')).toBeVisible()
    await expect(page.getByText('Choose the muscle that it trains most')).toBeVisible()
    await page.getByLabel('Exercise name').fill('Sled push')
    await page.getByRole('radio', { name: 'Quads' }).click()
    await button(page, 'Create').click()
    await button(page, 'Add 2 exercises').click()
    await expectOrder(page, ['Back squat', 'Sled push'])

    await button(page, 'Add exercises').click()
    await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible()
    await expect.poll(top).toBe('About Back squat')
    await fromMenu(page, 'About Sled push', 'Delete')
    await page.getByRole('dialog', { name: 'Delete Sled push?' }).getByRole('button', { name: 'Delete' }).click()
    await expect(button(page, 'About Sled push')).toBeHidden()
    await button(page, 'Close exercise list').click()
    await expectOrder(page, ['Back squat', 'Sled push'])
  })

  test('one session mixes a warm-up and blocks of several methods', async ({ page, user: _user }) => {
    await openNewPlan(page, 'Mixed')
    await fromMenu(page, 'Add block', 'Hatfield')
    await page.getByRole('radio', { name: 'Chest' }).click()
    await button(page, 'Add to session').click()
    await expect(field(page, 'Bench press', 'Reps up to')).toHaveValue('6')
    await fromMenu(page, 'Add block', 'HIIT', '4 × 4 min')
    await pick(page, 'Exercise bike')
    await expect(field(page, 'Exercise bike', 'Work (s)')).toHaveValue('240')
    await fromMenu(page, 'Options for HIIT B', 'Use a preset', '20/40')
    await expect(field(page, 'Exercise bike', 'Rest (s)')).toHaveValue('40')
    await fromMenu(page, 'Add block', 'Tabata')
    await pick(page, 'Burpee')
    await fromMenu(page, 'Options for Tabata C', 'Add exercises to it')
    await pick(page, 'Push-up')
    await expect(field(page, 'Burpee', 'Rounds')).toHaveValue('4')
    await fromMenu(page, 'Options for Tabata C', 'Move up')
    await fromMenu(page, 'Add block', 'Warm-up')
    await pick(page, 'Brisk walk')
    await savePlan(page)

    await openEditor(page, 'Mixed')
    const hatfield = ['Bench press', 'Dumbbell bench press', 'Cable fly']
    await expectOrder(page, ['Brisk walk', ...hatfield, 'Burpee', 'Push-up', 'Exercise bike'])
    await expect(page.getByText(/^\w+ [A-C]$/)).toHaveText(['Hatfield A', 'Tabata B', 'HIIT C'])
  })
})
