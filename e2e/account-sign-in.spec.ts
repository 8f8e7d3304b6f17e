import { createAccount } from './support/account'
import { authorise, goOffline, openTab } from './support/app'
import { endTrial, subscribe } from './support/billing'
import { button } from './support/player'
import { sampleLog, samplePlan, sampleSets, withActive } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'
import { spoilTokens } from './support/tokens'

const PLAN_NAME = 'Plan of the first account'

function seedTraining(page, user) {
  const plan = samplePlan({ Legs: [{ exerciseId: 'back-squat' }] }, { name: PLAN_NAME })
  const logs = [sampleLog(1, sampleSets('back-squat', 3, { weightKg: 50, reps: 10 }))]
  return seed(page, user, { ...withActive(plan), logs })
}

/** The backend gets the request and acts on it; the app gets no answer. */
function loseReply(page, pattern) {
  return page.route(pattern, async (route) => {
    await route.fetch()
    await route.abort()
  }, { times: 1 })
}

async function confirm(page, action, confirmation) {
  await openTab(page, 'Profile')
  await button(page, action).click()
  await page.getByRole('dialog').getByRole('button', { name: confirmation, exact: true }).click()
}

/** The key-value entries and the database files that mention any of the words. */
function tracesOf(page, words) {
  return page.evaluate(async (sought) => {
    const texts = Object.entries(localStorage).map(entry => entry.join(' '))
    async function read(folder) {
      for await (const entry of folder.values())
        entry.kind === 'file' ? texts.push(await (await entry.getFile()).text()) : await read(entry)
    }
    await read(await navigator.storage.getDirectory())
    return texts.filter(text => sought.some(word => text.includes(word))).map(text => text.slice(0, 80))
  }, words)
}

test('the reply to a refresh is lost; the retry with the old token keeps the user in', async ({ page, user: _ }) => {
  await page.waitForLoadState('networkidle')
  await spoilTokens(page, 'access_token')
  await loseReply(page, '**/auth/token')
  await Promise.all([page.waitForEvent('requestfailed', request => request.url().endsWith('/token')), page.goto('/me')])
  await page.getByRole('button', { name: /^Back up now/ }).click()
  await expect(page.getByText('Backed up')).toBeVisible()
})

test('another account on the same phone sees nothing of the first', async ({ page, user, baseURL }) => {
  await seedTraining(page, user)
  await subscribe(page)
  await confirm(page, 'Sign out', 'Sign out')
  await authorise(page, 'Sign in', await createAccount(baseURL))
  await openTab(page, 'Profile')
  await expect(page.getByText('Premium trial')).toBeVisible()
  await expect(page.getByText('No backup yet')).toBeVisible()
  await openTab(page, 'Analysis')
  await expect(page.getByText('Log a workout to see charts')).toBeVisible()
  await openTab(page, 'My Plans')
  await expect(page.getByText('Create your first plan')).toBeVisible()

  await confirm(page, 'Sign out', 'Sign out')
  await authorise(page, 'Sign in', user)
  await openTab(page, 'Plans')
  await expect(page.getByTestId('active-plan-name')).toHaveText(PLAN_NAME)
})

test('deleting the account on the free tier clears the server and the device', async ({ page, user }) => {
  await seedTraining(page, user)
  await endTrial(page, user)
  expect(await tracesOf(page, [PLAN_NAME])).not.toEqual([])
  await button(page, 'Delete account').click()
  await expect(page.getByText(/cancel that in the App Store or Google Play/)).toBeVisible()
  await button(page, 'Delete').click()
  await expect(page.getByText('Your account and its data are deleted')).toBeVisible()
  await expect(button(page, 'Sign in')).toBeVisible()
  await expect(user.call('GET', '/backup')).rejects.toThrow('401')
  expect(await tracesOf(page, [PLAN_NAME, user.userId, user.email, 'access_token'])).toEqual([])
})

test('a deletion whose reply was lost finishes after a kill', async ({ page, user }) => {
  await seedTraining(page, user)
  await subscribe(page)
  await loseReply(page, '**/account')
  await confirm(page, 'Delete account', 'Delete')
  await expect(page.getByText('Not finished yet')).toBeVisible()
  await page.reload()
  await expect(button(page, 'Sign in')).toBeVisible()
  expect(await tracesOf(page, [PLAN_NAME, user.userId, user.email, 'access_token'])).toEqual([])
})

test('a deletion that cannot reach the account deletes nothing', async ({ page, user }) => {
  await seedTraining(page, user)
  await goOffline(page)
  await confirm(page, 'Delete account', 'Delete')
  await expect(page.getByText('You\'re offline, try again later')).toBeVisible()
  await Promise.all([page.waitForResponse('**/auth/session'), page.context().setOffline(false)])

  await button(page, 'Delete account').click()
  await page.waitForLoadState('networkidle')
  await spoilTokens(page, 'access_token', 'refresh_token')
  await button(page, 'Delete').click()
  await expect(page.getByText(/^Your account was not deleted/)).toBeVisible()
  await authorise(page, 'Sign in', user)
  await openTab(page, 'Plans')
  await expect(page.getByTestId('active-plan-name')).toHaveText(PLAN_NAME)
})
