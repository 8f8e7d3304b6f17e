import { goOffline, openTab, signIn } from './support/app'
import { endTrial, paywall, purchaseElsewhere, subscribe } from './support/billing'
import { PLANS } from './support/catalogue'
import { button } from './support/player'
import { sampleLog, samplePlan, sampleSets, withActive } from './support/samples'
import { restoreBackup, restoreButton, seed, uploadBackup } from './support/seed'
import { expect, test } from './support/test'

const backUpButton = page => page.getByRole('button', { name: /^Back up now/ })
const isDownload = url => url.pathname === '/backup'

function sampleData() {
  const updatedAt = new Date().toISOString()
  const own = { id: 'sled', name: 'Sled push', muscleGroup: 'quads', equipment: 'machine', loadKind: 'external' }
  const legs = samplePlan({ Legs: [{ exerciseId: 'back-squat' }, { exerciseId: 'sled' }] }, { name: 'Leg plan' })
  return {
    ...withActive(legs),
    plans: [legs, samplePlan({ Push: [{ exerciseId: 'push-up' }] }, { name: 'Push plan' })],
    ownExercises: [{ ...own, updatedAt }],
    favourites: [{ planId: PLANS[0].id, addedAt: updatedAt, updatedAt }],
    logs: [1, 2, 3, 4, 5].map(days => sampleLog(days, sampleSets('back-squat', 3, { weightKg: 50, reps: 10 }))),
    bodyEntries: [{ id: 'entry', date: '2024-06-12', weightKg: 80, updatedAt }],
    settings: { barKg: 15, exerciseNotes: { 'back-squat': 'Pin 4' }, updatedAt },
  }
}

async function backUp(page) {
  await openTab(page, 'Profile')
  await backUpButton(page).click()
  await expect(page.getByText('Backed up', { exact: true })).toBeVisible()
}

/** An empty browser profile, signed in and on Profile. */
async function reinstall(page, user) {
  const fresh = await (await page.context().browser().newContext()).newPage()
  await page.close()
  await signIn(fresh, user)
  await openTab(fresh, 'Profile')
  return fresh
}

async function expectSampleData(page, user, data) {
  await openTab(page, 'My Plans')
  await expect(page.getByText('Push plan', { exact: true })).toBeVisible()
  await openTab(page, 'Plans')
  await expect(page.getByTestId('active-plan-name')).toHaveText('Leg plan')
  await openTab(page, 'Analysis')
  await expect(page.getByText('Last 3 months: 5 workouts', { exact: true })).toBeVisible()
  await backUp(page)
  expect(await user.call('GET', '/backup')).toEqual({ format: 1, createdAt: expect.any(String), ...data })
  await page.context().close()
}

test('acceptance 9: back up, reinstall, sign in and restore, during the trial', async ({ page, user }) => {
  const data = sampleData()
  await seed(page, user, data)
  await backUp(page)

  const phone = await reinstall(page, user)
  await restoreBackup(phone)
  await expect(phone.getByText(/^Restored 2 plans, 5 workouts/)).toBeVisible()
  await expectSampleData(phone, user, data)
})

test('acceptance 9: after the trial, by way of Restore purchases', async ({ page, user }) => {
  const data = sampleData()
  await seed(page, user, data)
  await endTrial(page, user)
  await subscribe(page)
  await backUp(page)

  const phone = await reinstall(page, user)
  // An app store would remember the purchase; the local stand-in for one went with the old profile.
  await purchaseElsewhere(phone, user)
  await restoreButton(phone).click()
  await expect(paywall(phone)).toBeVisible()
  await button(phone, 'Restore purchases').click()
  await restoreBackup(phone)
  await expectSampleData(phone, user, data)
})

test('Back up now after a reinstall does not overwrite the stored backup unasked', async ({ page, user }) => {
  const data = sampleData()
  await uploadBackup(user, data)
  await openTab(page, 'Profile')
  await backUpButton(page).click()
  await expect(page.getByText(/^Your backup from \d.* holds 2 plans, 5 workouts and 1 body entry/)).toBeVisible()
  await button(page, 'Cancel').click()
  await expect(backUpButton(page)).toBeEnabled()
  expect(await user.call('GET', '/backup/meta')).toMatchObject({ revision: 1 })

  await backUpButton(page).click()
  await button(page, 'Restore, then back up').click()
  await expect(page.getByText('Restored and backed up')).toBeVisible()
  expect(await user.call('GET', '/backup/meta')).toMatchObject({ revision: 2, counts: { plans: 2, logs: 5 } })
})

test('a backup that another device makes while the question is open is not replaced', async ({ page, user }) => {
  await uploadBackup(user, {})
  await openTab(page, 'Profile')
  await backUpButton(page).click()
  await expect(button(page, 'Replace the backup')).toBeVisible()
  await uploadBackup(user, sampleData())
  await button(page, 'Replace the backup').click()
  await expect(page.getByText(/holds 2 plans/)).toBeVisible()
  expect(await user.call('GET', '/backup/meta')).toMatchObject({ revision: 2, counts: { plans: 2 } })

  await button(page, 'Replace the backup').click()
  await expect(page.getByText('Backed up', { exact: true })).toBeVisible()
  expect(await user.call('GET', '/backup/meta')).toMatchObject({ revision: 3, counts: { plans: 0 } })
})

test('a restore revives a deletion only when asked to, and a second one changes nothing', async ({ page, user }) => {
  await seed(page, user, sampleData())
  await openTab(page, 'Analysis')
  await button(page, 'Body').click()
  await button(page, 'Delete 12 June 2024').click()
  await button(page, 'Delete').click()

  for (const [answer, shown] of [['Leave deleted', 'No body values yet'], ['Bring back', 'Weight 80 kg']]) {
    await openTab(page, 'Profile')
    await restoreButton(page).click()
    await expect(page.getByText('The backup also holds 1 body entry that you have since deleted.')).toBeVisible()
    await button(page, answer).click()
    await openTab(page, 'Analysis')
    await expect(page.getByText(shown)).toBeVisible()
  }
  await openTab(page, 'Profile')
  await restoreBackup(page)
  await expect(page.getByText('This device was already up to date')).toBeVisible()
})

test('a damaged or newer backup is refused, and nothing of it is taken', async ({ page, user }) => {
  await uploadBackup(user, sampleData())
  const file = await user.call('GET', '/backup')
  const faults = [
    [JSON.stringify(file).slice(0, -200), 'The backup is damaged (it is not complete JSON). Nothing was changed.'],
    [JSON.stringify({ ...file, bodyEntries: [{ ...file.bodyEntries[0], weightKg: 400 }] }), 'bodyEntries[0].weightKg'],
    [JSON.stringify({ ...file, format: 2 }), 'Update the app'],
  ]
  await openTab(page, 'Profile')
  for (const [body, message] of faults) {
    await page.route(isDownload, route => route.fulfill({ body, contentType: 'application/json' }))
    await restoreButton(page).click()
    await expect(page.getByText(message)).toBeVisible()
  }
  await page.goto('/analysis')
  await expect(page.getByText('Log a workout to see charts')).toBeVisible()
})

test('no backup yet and no connection each have their own message', async ({ page, user: _ }) => {
  await openTab(page, 'Profile')
  await expect(backUpButton(page)).toContainText('No backup yet')
  await restoreButton(page).click()
  await expect(page.getByText('There is no backup yet')).toBeVisible()
  await backUp(page)
  await goOffline(page)
  for (const control of [backUpButton(page), restoreButton(page)]) {
    await page.reload()
    await control.click()
    await expect(page.getByText('You\'re offline, try again later')).toBeVisible()
  }
  await expect(backUpButton(page)).toContainText(/Last backup \d/)
})
