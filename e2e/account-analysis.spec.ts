import { toKg } from '@workout-plan/core/units/weight'

import { expectAccessible } from './support/accessibility'
import { openTab } from './support/app'
import { button } from './support/player'
import { sampleLog, sampleSets } from './support/samples'
import { seed } from './support/seed'
import { expect, test } from './support/test'

const card = (page, name) => page.getByRole('group', { name, exact: true })
const today = () => new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' })
const logToday = (sets, fields = {}) => sampleLog(0, sets, { localDate: today(), ...fields })

async function openBodyForm(page) {
  await openTab(page, 'Analysis')
  await button(page, 'Body').click()
  await button(page, 'Add entry').click()
}

async function saveEntry(page, values) {
  for (const [label, value] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(value)
  await button(page, 'Save').click()
}

test('figures follow the unit: 3 × 10 at 135 lb is 4,050 lb', async ({ page, user }) => {
  await openTab(page, 'Analysis')
  await expect(page.getByText('Log a workout to see charts')).toBeVisible()
  await seed(page, user, { logs: [logToday(sampleSets('back-squat', 3, { weightKg: toKg(135, 'lb'), reps: 10 }))] })
  await openTab(page, 'Analysis')
  await expect(card(page, 'Volume')).toContainText('1,837 kg this week')
  await expectAccessible(page)

  await openTab(page, 'Profile')
  await button(page, 'lb').click()
  await openTab(page, 'Analysis')
  await expect(card(page, 'Volume')).toContainText('4,050 lb this week')
  await expect(card(page, 'Back squat')).toContainText('135 lb on')
})

test('partial logs and warm-ups count; assistance and deleted logs do not', async ({ page, user }) => {
  const logs = [
    logToday(sampleSets('back-squat', 1, { weightKg: 20, reps: 10, role: 'warmup' })),
    logToday(sampleSets('deadlift', 1, { weightKg: 100, reps: 5 }), { status: 'partial' }),
    logToday(sampleSets('push-up', 1, { assistKg: 30, reps: 8 })),
    logToday(sampleSets('deadlift', 1, { weightKg: 900, reps: 5 }), { deletedAt: new Date().toISOString() }),
  ]
  await seed(page, user, { logs })
  await openTab(page, 'Analysis')
  await expect(card(page, 'Workouts per week')).toContainText('3 workouts this week')
  await expect(card(page, 'Volume')).toContainText('700 kg this week')
  await expect(page.getByRole('button', { name: / kg$/ })).toHaveCount(2)
  await button(page, 'Back squat, 20 kg').click()
  await expect(card(page, 'Back squat')).toContainText('20 kg on')
  await button(page, 'Deadlift, 100 kg').click()
  await expect(card(page, 'Deadlift')).toContainText('100 kg on')
})

test('a week runs from Monday to Sunday across New Year', async ({ page, user }) => {
  const sets = sampleSets('back-squat', 1, { weightKg: 50, reps: 10 })
  const logs = ['2026-12-28', '2027-01-03', '2027-01-04'].map(localDate => sampleLog(0, sets, { localDate }))
  await seed(page, user, { logs })
  for (const [now, figure] of [['2027-01-03T23:30Z', '2 workouts'], ['2027-01-04T00:30Z', '1 workout']]) {
    await page.clock.setFixedTime(now)
    await page.goto('/analysis')
    await expect(card(page, 'Workouts per week')).toContainText(`${figure} this week`)
  }
})

test('acceptance 8: a body weight of 400 kg gets a range error and is not saved', async ({ page, user: _ }) => {
  await openBodyForm(page)
  await saveEntry(page, { 'Weight (kg)': '400' })
  await expect(page.getByText('Weight must be 25–350 kg')).toBeVisible()
  await expectAccessible(page)
  await page.reload()
  await button(page, 'Body').click()
  await expect(page.getByText('No body values yet')).toBeVisible()
})

test('a body entry needs a value and a past date, and survives closing its sheet', async ({ page, user: _ }) => {
  await openBodyForm(page)
  await saveEntry(page, {})
  await expect(page.getByText('Enter at least one value')).toBeVisible()
  await page.getByLabel('Waist (cm)').fill('84,5')
  await expect(page.getByText('Enter at least one value')).toBeHidden()
  await saveEntry(page, { Date: '2999-01-01' })
  await expect(page.getByText('The date may not be in the future')).toBeVisible()

  await button(page, 'Close').click()
  await button(page, 'Add entry').click()
  await saveEntry(page, { Date: today() })
  await expect(card(page, 'Waist')).toContainText('84.5 cm')
})

test('a second entry on a date replaces the first after a prompt, and can be deleted', async ({ page, user: _ }) => {
  await openBodyForm(page)
  await saveEntry(page, { 'Weight (kg)': '80', 'Body fat (%)': '20' })
  await expect(card(page, 'Body fat')).toContainText('20 %')
  await button(page, 'Add entry').click()
  await saveEntry(page, { 'Weight (kg)': '79' })
  await expect(page.getByText(/already has an entry: Weight 80 kg · Body fat 20 %/)).toBeVisible()
  await button(page, 'Cancel').click()
  await expect(page.getByLabel('Weight (kg)')).toHaveValue('79')
  await saveEntry(page, {})
  await button(page, 'Replace').click()
  await expect(card(page, 'Weight')).toContainText('79 kg')
  await expect(card(page, 'Body fat')).toBeHidden()

  await page.getByRole('button', { name: /^Delete \d/ }).click()
  await button(page, 'Delete').click()
  await expect(page.getByText('No body values yet')).toBeVisible()
})

test.describe(() => {
  test.use({ timezoneId: '' })

  test('a body entry for 12 June, made in Los Angeles, is 12 June everywhere', async ({ page, user: _ }) => {
    const device = await page.context().newCDPSession(page)
    await device.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' })
    await openBodyForm(page)
    await saveEntry(page, { 'Date': '2024-06-12', 'Weight (kg)': '80' })
    await expect(card(page, 'Weight')).toContainText('on 12 June 2024')
    for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
      await device.send('Emulation.setTimezoneOverride', { timezoneId })
      await page.reload()
      await button(page, 'Body').click()
      await expect(card(page, 'Weight')).toContainText('on 12 June 2024')
      await expect(card(page, 'Weight').getByText('12 Jun', { exact: true })).toBeVisible()
    }
  })
})
