import { buildCatalogue } from '@workout-plan/content/catalogue'
import { activatePlan, markSessionDone } from '@workout-plan/core/plan/active-plan'

import { expectAccessible } from './support/accessibility'
import { openTab } from './support/app'
import { addExercises, dragBy, field, fromMenu, openEditor, openNewPlan, savePlan } from './support/editor'
import { button } from './support/player'
import { sampleLog, samplePlan, sampleSets, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

import type { Account } from './support/account'
import type { Page } from '@playwright/test'
import type { UserPlan } from '@workout-plan/core/plan/schema'

const EARLIER = '2026-01-01T10:00:00.000Z'

function ownPlan(name: string, fields: Partial<UserPlan> = {}) {
  return samplePlan({ A: [{ exerciseId: 'back-squat' }], B: [{ exerciseId: 'bench-press' }] }, { name, ...fields })
}

async function endTrial(page: Page, user: Account) {
  await user.age(8)
  await page.goto('/me')
  await expect(page.getByText('Free', { exact: true })).toBeVisible()
  await openTab(page, 'My Plans')
}

async function expectPaywallAndLeave(page: Page) {
  await expect(page.getByRole('heading', { name: 'Go Premium' })).toBeVisible()
  await button(page, /^(Back|Close)$/).click()
  await expect(page.getByRole('heading', { name: 'Go Premium' })).toBeHidden()
}

test.describe('My Plans', { tag: '@editor' }, () => {
  test('acceptance 3: a free user\'s second plan leads to the Paywall', async ({ page, user }) => {
    await endTrial(page, user)
    await openNewPlan(page, 'First')
    await addExercises(page, 'Dip')
    await savePlan(page)

    await button(page, 'New plan').click()
    await expectPaywallAndLeave(page)
    await page.reload()
    await expect(button(page, /^Options for/)).toHaveCount(1)
    await expect(page.getByText('Unsaved draft')).toBeHidden()
  })

  test('after a downgrade one plan stays editable, on every way in', async ({ page, user }) => {
    const [older, copy] = [ownPlan('Older', { updatedAt: EARLIER }), ownPlan('Copy', { sourcePlanId: 'first-muscle' })]
    await seed(page, user, { plans: [older, ownPlan('Latest'), copy] })
    await endTrial(page, user)
    await expect(page.getByText('Read-only')).toHaveCount(2)
    await expectAccessible(page)

    const tries = [['Older', 'Edit'], ['Older', 'Activate'], ['Copy', 'Start a session'], ['Copy', 'Duplicate']]
    for (const [name, action] of [...tries, ['Latest', 'Duplicate']]) {
      await fromMenu(page, `Options for ${name}`, action!)
      await expectPaywallAndLeave(page)
    }
    for (const link of ['/edit', `/edit?planId=${older.id}`, `/edit?planId=${copy.id}`, '/edit?copyOf=first-muscle']) {
      await page.goto(link)
      await expectPaywallAndLeave(page)
      await expect(page.getByRole('tab', { name: 'My Plans' })).toBeVisible()
    }
    await page.goto('/edit?planId=unknown')
    await button(page, 'Go to My Plans').click()

    await button(page, /^Older/).click()
    await button(page, /^A, /).click()
    await expect(page.getByText('Back squat')).toBeVisible()
    await fromMenu(page, 'Plan options', 'Delete', 'Delete')
    await expect(button(page, /^Options for/)).toHaveCount(2)
    await openEditor(page, 'Latest')
    await field(page, 'Back squat', 'Sets').fill('4')
    await savePlan(page)
  })

  test('a draft survives a trip to the Paywall when the trial ends while editing', async ({ page, user }) => {
    await page.clock.install()
    await page.reload()
    await seed(page, user, { plans: [ownPlan('First')] })
    await openNewPlan(page, 'Second')
    await addExercises(page, 'Dip')
    await page.clock.fastForward(8 * 24 * 60 * 60 * 1000)

    await button(page, 'Save').click()
    await button(page, /^Subscribe for/).click()
    await expect(page.getByLabel('Plan name')).toHaveValue('Second')
    await savePlan(page)
    await expect(button(page, /^Options for/)).toHaveCount(2)
  })

  test('Copy & edit makes a copy that leaves the catalogue plan as it was', async ({ page, user: _user }) => {
    const original = buildCatalogue().plans.find(plan => plan.id === 'first-muscle')!
    const firstSession = original.sessions[0]!.name
    await page.goto(`/plans/${original.id}`)
    await button(page, 'Favourite').click()
    await button(page, 'Copy & edit').click()
    await expect(page.getByLabel('Plan name')).toHaveValue(original.title)
    await page.getByLabel('Plan name').fill('My version')
    await fromMenu(page, 'Session options', 'Delete session')
    await savePlan(page)

    await expect(page.getByRole('heading', { name: 'Copies' })).toBeVisible()
    await fromMenu(page, 'Options for My version', 'Duplicate')
    await expect(button(page, /^My version copy, Classic, 2 sessions/)).toBeVisible()
    await expect(page.getByRole('heading', { name: 'Favourites' })).toBeVisible()
    await button(page, new RegExp(`^${original.title}`)).click()
    await expect(button(page, new RegExp(`^${firstSession},`))).toBeVisible()
  })

  test('editing the active plan keeps the user\'s place', async ({ page, user }) => {
    const plan = ownPlan('Split')
    const activePlan = markSessionDone({ ...activatePlan(plan, EARLIER), week: 3 }, plan.sessions[0]!.id, EARLIER)
    await seed(page, user, { plans: [plan], activePlan })
    await page.getByTestId('active-plan-name').click()
    await button(page, 'Edit').click()
    await page.getByRole('tab', { name: /^B,/ }).click()
    await page.getByLabel('Session name').fill('Chest')
    await fromMenu(page, 'Session options', 'Duplicate')
    await savePlan(page)
    await button(page, 'Back').click()
    await expect(page.getByTestId('active-plan')).toContainText('Week 3 · Session 2 of 3')
    await expect(button(page, 'Start Chest')).toBeVisible()
  })

  test('a swipe deletes after asking, and the plan\'s logs stay', async ({ page, user }) => {
    const plan = ownPlan('Split')
    const log = sampleLog(1, sampleSets('back-squat', 3, { weightKg: 50, reps: 10 }), { planId: plan.id })
    await seed(page, user, { ...withActive(plan), logs: [log] })
    await openTab(page, 'My Plans')
    await dragBy(button(page, /^Split/), { x: -150 })
    await button(page, 'Cancel').click()
    await dragBy(button(page, /^Split/), { x: -150 })
    await button(page, 'Delete').click()
    await expect(page.getByText('Create your first plan')).toBeVisible()

    await page.goto('/')
    await expect(button(page, /^Find your plan/)).toBeVisible()
    await expect(button(page, /Full body/).first()).toBeVisible()
  })
})
