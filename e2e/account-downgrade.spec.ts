import { activatePlan } from '@workout-plan/core/plan/active-plan'

import { openTab } from './support/app'
import { endTrial, paywall, subscribe } from './support/billing'
import { PLANS } from './support/catalogue'
import { button, finishWorkout, logSet, startNextSession } from './support/player'
import { sampleLog, samplePlan, sampleSets, withActive } from './support/samples'
import { restoreButton, seed } from './support/seed'
import { expect, test } from './support/test'

const FREE_PLAN = PLANS.find(plan => plan.isFree)
const savedAgo = hours => new Date(Date.now() - hours * 3_600_000).toISOString()

function planNamed(name, hoursAgo, fields = {}) {
  const sessions = { Legs: [{ exerciseId: 'back-squat', sets: 1 }] }
  return samplePlan(sessions, { name, updatedAt: savedAgo(hoursAgo), ...fields })
}

async function expectPaywall(page) {
  await expect(paywall(page)).toBeVisible()
  await button(page, 'Back').click()
}

async function choosePlanOption(page, plan, option) {
  await button(page, `Options for ${plan}`).click()
  await page.getByRole('dialog').getByRole('button', { name: option, exact: true }).click()
}

test('a downgrade locks what Premium gave and deletes nothing; all returns with an upgrade', async ({ page, user }) => {
  const updatedAt = savedAgo(1)
  const data = {
    plans: [planNamed('Older', 3), planNamed('Newer', 2), planNamed('Copy', 1, { sourcePlanId: FREE_PLAN.id })],
    favourites: [{ planId: FREE_PLAN.id, addedAt: updatedAt, updatedAt }],
    logs: [sampleLog(1, sampleSets('back-squat', 3, { weightKg: 50, reps: 10 }))],
    bodyEntries: [{ id: 'entry', date: '2024-06-12', weightKg: 83.4, updatedAt }],
  }
  await seed(page, user, data)
  await endTrial(page, user)
  for (const control of [button(page, /^Back up now/), restoreButton(page)]) {
    await control.click()
    await expectPaywall(page)
  }

  await openTab(page, 'My Plans')
  for (const [plan, option] of [['Older', 'Edit'], ['Older', 'Activate'], ['Copy', 'Edit'], ['Newer', 'Duplicate']]) {
    await choosePlanOption(page, plan, option)
    await expectPaywall(page)
  }
  await expect(page.getByText(FREE_PLAN.title, { exact: true })).toBeVisible()
  await choosePlanOption(page, 'Newer', 'Edit')
  await expect(button(page, 'Save')).toBeVisible()

  await page.goto(`/plans/${FREE_PLAN.id}`)
  for (const control of [/favourite/i, /^Copy/]) {
    await button(page, control).click()
    await expectPaywall(page)
  }
  await page.goto(`/history/${data.logs[0].id}`)
  await button(page, 'Delete workout').click()
  await expectPaywall(page)
  await page.goto('/analysis')
  await expect(button(page, 'Upgrade')).toBeVisible()
  await expect(page.getByText(/83\.4|1,500/)).toHaveCount(0)

  await subscribe(page)
  await button(page, /^Back up now/).click()
  await expect(page.getByText('Backed up')).toBeVisible()
  expect(await user.call('GET', '/backup')).toMatchObject(data)
  await openTab(page, 'Analysis')
  await button(page, 'Body').click()
  await expect(page.getByText('Weight 83.4 kg')).toBeVisible()
})

test('a workout that has started can be finished after the trial ends, and logging goes on', async ({ page, user }) => {
  const copy = planNamed('Copy', 1, { sourcePlanId: FREE_PLAN.id })
  await seed(page, user, { ...withActive(copy), plans: [copy, planNamed('Own', 2)] })
  await startNextSession(page)
  await user.age(8)
  await Promise.all([page.waitForResponse('**/auth/session'), page.reload()])
  await logSet(page, 'Back squat set 1', { weight: '50', reps: '10' })
  await finishWorkout(page)
  await button(page, 'Done').click()
  await openTab(page, 'Plans')
  await button(page, 'Start Legs').click()
  await expectPaywall(page)

  await openTab(page, 'My Plans')
  await choosePlanOption(page, 'Own', 'Activate')
  await button(page, 'Switch plan').click()
  await startNextSession(page)
  await logSet(page, 'Back squat set 1', { weight: '50', reps: '10' })
  await finishWorkout(page)
})

test('a premium active plan keeps its progress, and Start opens the Paywall', async ({ page, user }) => {
  const premium = PLANS.find(plan => !plan.isFree)
  await seed(page, user, { activePlan: { ...activatePlan(premium, savedAgo(1)), week: 3 } })
  await endTrial(page, user)
  await openTab(page, 'Plans')
  await page.getByTestId('active-plan').getByRole('button', { name: /^Start / }).click()
  await button(page, /^Subscribe for/).click()
  await expect(page.getByTestId('active-plan')).toContainText('Week 3')
  await startNextSession(page)
})
