import { ageAccount, newCredentials } from './support/account'
import { authorise, openTab } from './support/app'
import { paywall, subscribe } from './support/billing'
import { addExercises, field, fromMenu, openEditor, savePlan } from './support/editor'
import { activateBestMatch, onboard, openFinder, planCards } from './support/finder'
import { button, changeExercise, fieldOf, finishWorkout, logSet, startNextSession } from './support/player'
import { expect, test } from './support/test'
import { card, expectWorkoutsInHistory, openAnalysis, planCard, runWholeSession, startCalendar, tickOpenSets, waitOutTimer } from './support/weeks'

import type { Answers } from './support/finder'
import type { Calendar } from './support/weeks'
import type { Page } from '@playwright/test'

const [MONDAY, THURSDAY, SATURDAY, SUNDAY] = [0, 3, 5, 6]
const TAG = { tag: '@six-weeks' }
const TIMEOUT_MS = 600_000

/** Registers on a Monday and activates nothing yet: the finder is open. */
async function join(page: Page, origin: string, answers: Answers): Promise<Calendar> {
  const credentials = newCredentials()
  const calendar = await startCalendar(page, days => ageAccount(origin, credentials.email, days))
  await page.goto('/')
  await authorise(page, 'Create account', credentials)
  await onboard(page, { ...answers, days: 2 })
  return calendar
}

async function expectPlanLocked(page: Page) {
  await expect(planCard(page)).toContainText('This plan needs Premium. Your progress is kept.')
  await planCard(page).getByRole('button', { name: /^Start / }).click()
  await expect(paywall(page)).toBeVisible()
}

test('a beginner loses weight, and trains on for free when the trial runs out', TAG, async ({ page, baseURL }) => {
  test.setTimeout(TIMEOUT_MS)
  const calendar = await join(page, baseURL!, { goal: 'Lose weight', weight: '92' })
  await button(page, /^Strength, Then Steps/).click()
  await button(page, 'Activate').click()
  await expect(planCard(page)).toContainText('Your trial ends in 7 days. Then this plan needs Premium.')

  await startNextSession(page)
  await expect(card(page, 'Goblet squat')).toContainText('First time: start light')
  await logSet(page, 'Goblet squat set 1', { weight: '8', reps: '12' })
  await logSet(page, 'Goblet squat set 2', { weight: '12', reps: '11' })
  await tickOpenSets(page)
  await finishWorkout(page)
  await button(page, 'Done').click()
  await expect(planCard(page)).toContainText('Next session · Thursday')

  await calendar.open(1, THURSDAY)
  await expect(planCard(page)).toContainText('Your trial ends in 4 days')
  await startNextSession(page)
  await logSet(page, 'Lat pulldown set 1', { weight: '30' })
  await finishWorkout(page, 'partial')
  await button(page, 'Done').click()

  await calendar.open(1, SATURDAY)
  await expect(planCard(page)).toContainText('Week 2 of 8 · Session 1 of 2')
  await startNextSession(page)
  await expect(card(page, 'Goblet squat')).toContainText('Last time you got to 12 kg × 11. Stay there')
  await button(page, 'Use 12 kg for Goblet squat').click()
  await logSet(page, 'Goblet squat set 1')
  await expect(fieldOf(page, 'Weight', 'Goblet squat set 1')).toHaveValue('12')
  await finishWorkout(page, 'partial')
  await button(page, 'Done').click()

  await calendar.open(2, MONDAY)
  await expect(page.getByRole('heading', { name: 'Nearest free plan' })).toBeVisible()
  await expectPlanLocked(page)
  await button(page, 'Back').click()
  await openTab(page, 'Analysis')
  await expect(button(page, 'Upgrade')).toBeVisible()
  await openTab(page, 'Plans')
  await openFinder(page)
  await button(page, /^Living-Room Laps/).first().click()
  await button(page, 'Activate').click()
  await button(page, 'Switch plan').click()

  const phases = ['Learn the stations', 'Learn the stations', 'Longer stations', 'Longer stations', 'A third lap']
  for (const [index, phase] of phases.entries()) {
    for (const [session, day] of [MONDAY, THURSDAY].entries()) {
      await calendar.open(index + 2, day)
      await expect(planCard(page)).toContainText(`Week ${index + 1} of 6 · Session ${session + 1} of 2`)
      await expect(planCard(page)).toContainText(phase)
      await expect(planCard(page)).toContainText('Next session · today')
      await runWholeSession(page)
      await finishWorkout(page)
      const stations = button(page, /^Correct Knee push-up /)
      await expect(stations).toHaveCount(index < 4 ? 2 : 3)
      await expect(stations.first()).toContainText(index < 2 ? '30 s' : '35 s')
      await button(page, 'Done').click()
    }
  }
  await expectWorkoutsInHistory(page, 13)

  await subscribe(page)
  await openAnalysis(page, 'Training')
  await expect(card(page, 'Workouts per week')).toContainText('Last 3 months: 13 workouts')
  await expect(card(page, 'Volume')).toContainText('Last 3 months: 648 kg')
  await expect(card(page, 'Time trained')).toContainText(/\D[6-9]\d min this week/)
  await button(page, 'Body').click()
  await button(page, 'Add entry').click()
  await page.getByLabel('Weight (kg)').fill('88,5')
  await button(page, 'Save').click()
  await expect(card(page, 'Weight')).toContainText(/88\.5 kg.*3\.5 kg/)
})

async function remakePlan(page: Page) {
  await button(page, /^Twice Is Enough/).click()
  await button(page, 'Copy & edit').click()
  await expect(page.getByText('A copy repeats week 1')).toBeVisible()
  await page.getByLabel('Plan name').fill('Garage strength')
  await page.getByLabel('Session name').fill('Squat day')
  for (const name of ['Seated cable row', 'Romanian deadlift', 'Overhead press', 'Lat pulldown', 'Plank'])
    await fromMenu(page, `Options for ${name}`, 'Delete')
  await field(page, 'Back squat', 'Sets').last().fill('2')
  await field(page, 'Bench press', 'Sets').fill('2')
  await field(page, 'Bench press', 'Rest (s)').fill('180')
  await page.getByRole('tab', { name: /^Deadlift and press/ }).click()
  await fromMenu(page, 'Session options', 'Delete session')
  await button(page, 'Add session').click()
  await page.getByLabel('Session name').fill('Pull day')
  await addExercises(page, 'Pull-up')
  await field(page, 'Pull-up', 'Sets').fill('2')
  await savePlan(page)
  await fromMenu(page, 'Options for Garage strength', 'Activate')
}

/** The squat goes up every week; the bench press stalls, fails in week 3 and is taken down. */
async function squatDay(page: Page, week: number) {
  const squat = `${180 + week * 5}`
  await startNextSession(page)
  if (week === 1) {
    await expect(card(page, 'Bench press')).toContainText('start with the empty bar')
    await fieldOf(page, 'Weight', 'Back squat set 1').fill(squat)
    await fieldOf(page, 'Weight', 'Bench press set 1').fill('155')
  }
  else {
    await expect(card(page, 'Back squat')).toContainText(`All sets reached 10 last time: try ${squat} lb.`)
    await button(page, `Use ${squat} lb for Back squat`).click()
  }
  if (week === 2)
    await expect(card(page, 'Bench press')).toContainText('Last time 8, 8 reps. Stay at 155 lb')
  if (week === 4) {
    await expect(card(page, 'Bench press')).toContainText('best set of 6 is short of today’s 8–10: try 140 lb.')
    await button(page, 'Use 140 lb for Bench press').click()
  }
  for (const set of [1, 2])
    await logSet(page, `Back squat set ${set}`, { reps: '10' })
  for (const set of [1, 2])
    await logSet(page, `Bench press set ${set}`, week === 3 ? { reps: '6' } : {})
  await finishWorkout(page)
  if (week > 1)
    await expect(page.getByText(`New best: ${squat} lb, up from ${175 + week * 5} lb`)).toBeVisible()
  await button(page, 'Done').click()
}

/** Pull-ups gain a rep a week. In week 3 a swap to chin-ups and a third set go into the plan. */
async function pullDay(page: Page, week: number) {
  const name = week < 3 ? 'Pull-up' : 'Chin-up'
  await startNextSession(page)
  if (week === 3) {
    await changeExercise(page, 'Pull-up', 'Swap exercise')
    await button(page, /^Chin-up/).first().click()
    await button(page, 'Add set to Chin-up').click()
  }
  if (week > 3) {
    await expect(card(page, name)).toContainText(`All sets reached ${11 + week} last time: add a rep`)
    await expect(fieldOf(page, 'Reps', `${name} set 3`)).toHaveValue(`${11 + week}`)
  }
  for (const set of week < 3 ? [1, 2] : [1, 2, 3])
    await logSet(page, `${name} set ${set}`, { reps: `${12 + week}` })
  await finishWorkout(page)
  if (week === 3) {
    await button(page, 'Update plan').click()
    await expect(page.getByText('Garage strength is updated.')).toBeVisible()
  }
  await button(page, 'Done').click()
}

test('a lifter in pounds copies a plan, changes all of it and gets stronger', TAG, async ({ page, baseURL }) => {
  test.setTimeout(TIMEOUT_MS)
  const calendar = await join(page, baseURL!, { level: 'Intermediate', unit: 'lb', weight: '180' })
  await remakePlan(page)
  await expect(planCard(page)).toContainText('Then this plan needs Premium.')

  for (let week = 1; week <= 6; week++) {
    await calendar.open(week, MONDAY)
    if (week === 2) {
      await expectPlanLocked(page)
      await button(page, /^Subscribe for/).click()
      await expect(planCard(page)).not.toContainText('needs Premium')
    }
    if (week === 5) {
      await openEditor(page, 'Garage strength')
      await page.getByLabel('Session name').fill('Heavy day')
      await savePlan(page)
      await openTab(page, 'Plans')
    }
    await expect(planCard(page)).toContainText(`Week ${week} · Session 1 of 2`)
    await expect(page.getByRole('img', { name: /session suggested/ })).toHaveCount(2)
    await expect(page.getByTestId('next-session')).toHaveText(week < 5 ? 'Squat day' : 'Heavy day')
    await squatDay(page, week)
    await calendar.open(week, THURSDAY)
    await pullDay(page, week)
  }
  await expectWorkoutsInHistory(page, 12)

  await openAnalysis(page, 'Training')
  await expect(card(page, 'Volume')).toContainText('6,440 lb this week')
  await expect(button(page, 'Back squat, 210 lb')).toBeVisible()
  await expect(button(page, 'Bench press, 155 lb')).toBeVisible()
})

/** Notes the reps of the first round, in the rest after it. */
async function quickTabata(page: Page, reps: number) {
  await button(page, /^Tabata timer/).click()
  await button(page, 'Start Tabata').click()
  await expect(button(page, 'Pause')).toBeVisible()
  await page.clock.runFor(20_000)
  await button(page, 'Pause').click()
  await button(page, 'Type reps and weight').click()
  await page.getByLabel('Reps', { exact: true }).fill(`${reps}`)
  await button(page, 'Done').click()
  await button(page, 'Resume').click()
  await waitOutTimer(page, 4)
  await finishWorkout(page)
}

test('someone who does only intervals finishes a Tabata plan, with quick timers', TAG, async ({ page, baseURL }) => {
  test.setTimeout(TIMEOUT_MS)
  const calendar = await join(page, baseURL!, { goal: 'Get fitter', level: 'Intermediate' })
  await page.getByRole('searchbox').fill('garden tabata')
  await expect(planCards(page).first()).toContainText('Garden Tabata')
  await activateBestMatch(page)

  const phases = ['Learn the rhythm', 'One more block', 'Build on it']
  for (let week = 1; week <= 6; week++) {
    for (const [session, day] of [MONDAY, THURSDAY].entries()) {
      await calendar.open(week, day)
      if (week === 2 && day === MONDAY) {
        await expectPlanLocked(page)
        await button(page, 'Back').click()
        await quickTabata(page, 14)
        await button(page, 'Done').click()
        await subscribe(page)
        await openTab(page, 'Plans')
      }
      await expect(planCard(page)).toContainText(`Week ${week} of 6 · Session ${session + 1} of 2`)
      await expect(planCard(page)).toContainText(phases[Math.floor((week - 1) / 2)]!)
      await runWholeSession(page)
      await finishWorkout(page)
      if (day === MONDAY)
        await expect(button(page, /^Correct Push-up round/)).toHaveCount(week < 3 ? 2 : 4)
      await button(page, 'Done').click()
    }
  }
  await expect(page.getByTestId('finished-plan')).toContainText(/12\s*workouts/)
  await expect(planCards(page)).toContainText('No equipment')

  await calendar.open(6, SATURDAY)
  await quickTabata(page, 15)
  await button(page, 'Done').click()
  await calendar.open(6, SUNDAY)
  await quickTabata(page, 17)
  await expect(page.getByText('More reps: 17, up from 15 last time')).toBeVisible()
  await button(page, 'Done').click()
  await expectWorkoutsInHistory(page, 15)
  await openAnalysis(page, 'Training')
  await expect(card(page, 'Workouts per week')).toContainText('4 workouts this week')
  await expect(card(page, 'Time trained')).toContainText(/\D[6-8]\d min this week/)
  await expect(card(page, 'Volume')).toBeHidden()
})
