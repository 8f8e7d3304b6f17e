import { createHash } from 'node:crypto'

import { getItemAsync } from 'expo-secure-store'

import { browser, control, launchApp, press, quitApp, see, server, type, until } from '@/testing/whole-app'

// One launch: each test goes on from where the one before it stopped.
beforeAll(launchApp)
afterAll(quitApp)

it('stays on Welcome when the sign-in page is closed', async () => {
  browser.signsIn = false
  await see('Walk into the gym knowing what to do.')
  await press('Sign in')
  await until(() => expect(browser.opened).toHaveLength(1))
  await control('Sign in')
  expect(server.requests).toEqual([])
})

it('signs in with PKCE and keeps the tokens in the secure store', async () => {
  browser.signsIn = true
  await press('Create account')
  await see('No plan yet')

  const asked = Object.fromEntries(browser.opened.at(-1).searchParams)
  const exchanged = Object.fromEntries(new URLSearchParams(server.requests[0].body))
  const redirect = { redirect_uri: expect.stringMatching(/^workoutplan:\/\/\w/) }
  expect(asked).toMatchObject({ ...redirect, code_challenge_method: 'S256', screen_hint: 'signup' })
  expect(exchanged).toMatchObject({ code: 'a-code', redirect_uri: asked.redirect_uri })
  expect(createHash('sha256').update(exchanged.code_verifier).digest('base64url')).toBe(asked.code_challenge)
  expect(JSON.parse(await getItemAsync('tokens'))).toEqual({ access_token: 'access-1', refresh_token: 'refresh-1' })
})

it('finds a plan and activates it', async () => {
  await press('Find your plan')
  await see('Best match')
  await press(/^First steps,/, 'Activate')
  await see(/^Next session/)
})

it('logs a set, rests and saves the workout', async () => {
  await press('Start Legs')
  await type('Reps, Squat set 1', '12')
  await press('Squat set 1')
  await control('Rest timer')
  await press('Finish', 'Save as partial')
  await see('Workout saved')
  await control(/^Correct Squat set 1: 12/)
  await press('Done')
  await control(/^Legs, .*1 set, partial$/)
})

it('signs out, and leaves no token behind', async () => {
  await press('Profile', 'Sign out')
  await see('Sign out?')
  await press('Sign out')
  await see('Walk into the gym knowing what to do.')
  expect(await getItemAsync('tokens')).toBeNull()
})
