import { activatePlan } from '@workout-plan/core/plan/active-plan'

import { expectAccessible } from './support/accessibility'
import { PLANS, publishChange } from './support/catalogue'
import { activateBestMatch, openFinder, planCards } from './support/finder'
import { button, finishWorkout, logSet } from './support/player'
import { sampleLog, samplePlan, sampleSets } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

import type { Page } from '@playwright/test'
import type { ActivePlan, ExpertPlan } from '@workout-plan/core/plan/schema'

const LONG_AGO = new Date(Date.now() - 100 * 86_400_000).toISOString()
const SQUATS = [{ exerciseId: 'goblet-squat', sets: 2 }]
const SESSIONS = samplePlan({ Alpha: SQUATS, Bravo: SQUATS, Charlie: SQUATS }).sessions
const PLAN: ExpertPlan = {
  ...PLANS.find(plan => plan.goal === 'build_muscle' && plan.level === 'beginner' && plan.daysPerWeek === 3)!,
  weeks: 8,
  sessions: SESSIONS.map(session => ({ ...session, day: session.order * 2 })),
  phases: [{ fromWeek: 1, label: 'Base' }, { fromWeek: 3, label: 'Build', note: 'One more set.', sets: 1 }],
}

function activeAt(week: number, done = 0): ActivePlan {
  return { ...activatePlan(PLAN, LONG_AGO), week, doneSessionIds: PLAN.sessions.slice(0, done).map(({ id }) => id) }
}

function logged(daysAgo: number) {
  return sampleLog(daysAgo, sampleSets('goblet-squat', 3, { weightKg: 50, reps: 10 }), { planId: PLAN.id })
}
const card = (page: Page) => page.getByTestId('active-plan')

async function train(page: Page, session: string, sets: number) {
  await button(page, `Start ${session}`).click()
  for (let set = 1; set <= sets; set++)
    await logSet(page, `Goblet squat set ${set}`, { weight: '50', reps: '10' })
  await finishWorkout(page)
  await button(page, 'Done').click()
}

test.describe('the active plan', { tag: '@finder' }, () => {
  test('activating shows the first session, switching asks first, and stopping ends it', async ({ page, user }) => {
    await openFinder(page)
    const title = await activateBestMatch(page)
    const plan = PLANS.find(other => other.title === title)!
    await expect(card(page)).toContainText(`Week 1 of ${plan.weeks} · Session 1 of 3`)
    await expect(page.getByTestId('next-session')).toHaveText(plan.sessions[0]!.name)
    await expect.poll(async () => (await user.call('POST', '/auth/session', {})).profile.activePlanId).toBe(plan.id)
    await expectAccessible(page)

    await openFinder(page)
    await planCards(page).nth(1).click()
    await button(page, 'Activate').click()
    await expect(page.getByRole('dialog')).toContainText(`You are on ${title}, week 1 of`)
    await button(page, 'Cancel').click()
    await expect(page.getByTestId('active-plan-name')).toHaveText(title)
    await button(page, 'Activate').click()
    await button(page, 'Switch plan').click()
    await expect(page.getByTestId('active-plan-name')).not.toHaveText(title)

    await button(page, 'Plan options').click()
    await button(page, 'Stop following').click()
    await button(page, 'Stop plan').click()
    await expect(button(page, 'Find your plan')).toBeVisible()
  })

  test('any session can be chosen and plays with its phase; the others stay due', async ({ page, user }) => {
    await seed(page, user, { activePlan: activeAt(3) })
    await expect(card(page)).toContainText('Build. One more set.')
    await button(page, 'Change session').click()
    await button(page, 'Charlie').click()
    await train(page, 'Charlie', 3)
    await expect(card(page)).toContainText('Week 3 of 8 · Session 2 of 3')
    await expect(page.getByTestId('next-session')).toHaveText('Alpha')
    await expect(page.getByRole('img', { name: /today, trained/ })).toBeVisible()
    await expect(button(page, /^Charlie/)).toBeVisible()
    await expect(card(page).getByRole('progressbar')).toHaveAttribute('aria-valuenow', '7')
  })

  test('missed days shift the plan, and a skipped session moves it on', async ({ page, user }) => {
    await seed(page, user, { activePlan: activeAt(1, 2), logs: [logged(20)] })
    await expect(card(page)).toContainText('Week 1 of 8 · Session 3 of 3')
    await expect(card(page)).toContainText('Next session · today')

    await button(page, 'Plan options').click()
    await button(page, 'Skip Charlie').click()
    await button(page, 'Skip').click()
    await expect(card(page)).toContainText('Week 2 of 8 · Session 1 of 3')
  })

  test('the last session brings a summary and a next plan', async ({ page, user }) => {
    await seed(page, user, { activePlan: activeAt(8, 2), logs: [logged(4), logged(2), logged(200)] })
    await train(page, 'Charlie', 3)
    await expect(page.getByTestId('finished-plan')).toContainText(/3\s*workouts.*4,500\s*kg lifted/)
    await expect(planCards(page)).toContainText('A step up to intermediate')
    await activateBestMatch(page)
    await expect(card(page)).toContainText('Week 1 of')
  })

  test('it keeps its snapshot when the catalogue changes, until it is started again', async ({ page, user: _user }) => {
    await openFinder(page)
    const title = await activateBestMatch(page)
    const plan = PLANS.find(other => other.title === title)!
    await publishChange(page, { plans: [{ ...plan, title: 'Second Edition', version: 2, sessions: PLAN.sessions }] })
    await page.goto('/find')
    await page.getByRole('searchbox').fill('second edition')
    await expect(planCards(page).first()).toContainText('Second Edition')

    await page.goto('/')
    await expect(page.getByTestId('next-session')).toHaveText(plan.sessions[0]!.name)
    await button(page, 'Plan options').click()
    await button(page, 'Start again from week 1').click()
    await button(page, 'Start again').click()
    await expect(page.getByTestId('next-session')).toHaveText('Alpha')
  })

  test('a withdrawn plan stays while active; a link to another says it is gone', async ({ page, user }) => {
    const other = PLANS.at(-1)!
    await seed(page, user, { activePlan: activeAt(2) })
    await publishChange(page, { withdrawnPlanIds: [PLAN.id, other.id] })
    await page.goto(`/plans/${other.id}`)
    await expect(page.getByText('This plan is not in the catalogue')).toBeVisible()
    await page.goto(`/plans/${PLAN.id}`)
    await expect(button(page, 'Start Alpha')).toBeVisible()
  })
})
