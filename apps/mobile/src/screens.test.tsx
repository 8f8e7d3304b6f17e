import { EXERCISES } from '@workout-plan/content/exercises/library'
import { BLUEPRINTS } from '@workout-plan/content/plans/blueprints/all'
import { buildPlan } from '@workout-plan/content/plans/builder/build-plan'
import { buildLibrary } from '@workout-plan/core/exercise/library'
import { Appearance, Keyboard, Platform } from 'react-native'

import { CATALOGUE, SESSION } from '@/testing/fake-server'
import { control, dismissLayer, launchApp, openLink, press, quitApp, see, slide, type, until } from '@/testing/whole-app'

const PLAN_IDS = ['first-muscle', 'heavy-moderate-slow', 'no-kit-tabata']

/** Opens a sheet, sees it, and leaves it the way the phone offers. */
async function peek(labels, text) {
  await press(...labels)
  await see(text)
  dismissLayer()
}

// One launch: each test goes on from where the one before it stopped.
beforeAll(async () => {
  const library = buildLibrary(EXERCISES)
  const plans = BLUEPRINTS.filter(({ id }) => PLAN_IDS.includes(id)).map(blueprint => buildPlan(blueprint, library))
  Object.assign(CATALOGUE, { exercises: EXERCISES, plans: plans.map(plan => ({ ...plan, version: 1 })) })
  Object.assign(SESSION.profile, { goal: undefined, level: undefined, daysPerWeek: undefined })
  await launchApp()
})
afterAll(quitApp)

it('onboards, with a number field that suits the platform', async () => {
  await press('Create account', /^Build muscle/, 'Next', /^Beginner/, 'Next', '3 days', 'Next')
  await see('Kilograms or pounds?')
  expect((await control('Body weight (kg)')).props)
    .toMatchObject(Platform.OS === 'ios' ? { enterKeyHint: 'done' } : { multiline: true })
  await type('Body weight (kg)', '80,5')
  await press('Show my plans')
  await see('Best match')
})

it('shows the filters, a plan, an exercise and a comparison', async () => {
  const hideKeyboard = jest.spyOn(Keyboard, 'dismiss')
  await peek([/^All filters/], 'Filters')
  expect(hideKeyboard).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0)
  await press(/^First Muscle,/)
  await see('Weekly sets by muscle')
  await peek(['Compare'], 'Compare with')
  openLink(`exercises/${EXERCISES[0].id}`)
  await see('Animated demonstration')
  openLink('compare/first-muscle/no-kit-tabata')
  await see('Where they differ')
})

it('builds a plan in the editor, through its picker and sheets', async () => {
  openLink('my-plans')
  await press('New plan')
  await type('Plan name', 'Push')
  await press('Add exercises')
  await peek(['Create an exercise'], 'Main muscle')
  for (const name of ['Bench press', 'Burpee']) {
    await type('Search exercises', name)
    await peek([`About ${name}`], 'Animated demonstration')
    await press(name)
  }
  await press('Add 2 exercises')
  await peek(['Edit Bench press'], 'Part of the session')
  await peek(['Reorder or select exercises'], '0 selected')
  await peek(['Session options', 'Shorten'], 'Minutes at most')
  await peek(['Add block', /^Hatfield,/], 'Hatfield block')
  await peek(['Cancel'], 'Leave without saving?')
  await press('Save', /^Push,/)
  await see('Weekly sets by muscle')
})

it('plays that plan, through the player’s sheets, into the history', async () => {
  await press('Activate', /^Start /)
  await type('Weight, Bench press set 1', '60')
  await peek([/^How to do Bench press/], 'Animated demonstration')
  await peek([/^Rest for Bench press/], /from the next rest on/)
  await peek(['Change Bench press', 'Note for next time'], 'Save note')
  await peek(['Change Bench press', 'Swap exercise'], 'Swap for today')
  await press('Bench press set 1', 'Finish', 'Save as partial')
  await peek([/^Correct Bench press set 1/], 'Remove')
  await press('Done', 'History')
  await see(/ · 1 set · /)
})

it('paces a Hatfield set', async () => {
  openLink('plans/heavy-moderate-slow')
  await press('Activate', 'Switch plan', /^Start /)
  await peek([/^Pace a set/], /^Lower for|^Lift for/)
  await press('Abandon workout', 'Discard workout')
})

it('runs a quick timer, and opens its guide', async () => {
  await press(/^Tabata timer/, 'Start Tabata')
  await control('Pause')
  await peek(['Timer cues'], 'Vibration')
  await press('Pause', 'Tabata guide')
  await see('Who it suits')
  await press('Back', 'Stop the timer', 'Abandon workout', 'Discard workout')
})

it('shows the analysis, the news and the paywall', async () => {
  await press('Analysis')
  await see('Best weight')
  await slide('View: Training', 1)
  await peek(['Add entry'], 'Date')
  await press('News', /^Rest between sets/)
  await see('settled')
  openLink('premium')
  await see('Go Premium')
})

it('shows the profile, and hands the chosen theme to the system', async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme')
  openLink('me')
  await peek(['My equipment'], /^Choose what you can train with/)
  await slide('Theme: System', 2)
  await until(() => expect(setScheme).toHaveBeenLastCalledWith('dark'))
  await peek(['Delete account'], 'Delete your account?')
})
