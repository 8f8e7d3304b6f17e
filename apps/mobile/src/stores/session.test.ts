import { fetchSession } from '@/api/auth'
import { sendProfileChange } from '@/api/profile'
import { SESSION } from '@/testing/fake-server'

import { adoptProfile, changeProfile, profileStore, sendUnsentProfile } from './profile-store'
import { checkSession } from './session'
import { signedInStore } from './signed-in-store'

jest.mock('@/api/auth')
jest.mock('@/api/profile')

beforeEach(() => {
  signedInStore.save(expect.getState().currentTestName)
  adoptProfile(SESSION.profile)
  sendProfileChange.mockReset().mockResolvedValue()
})

it('takes over what another device changed', async () => {
  fetchSession.mockResolvedValue({ ...SESSION, profile: { ...SESSION.profile, unit: 'lb' } })
  await checkSession()
  expect(profileStore.getState().profile.unit).toBe('lb')
})

it('keeps a change that overtook a slow check', async () => {
  fetchSession.mockImplementation(async () => {
    changeProfile({ unit: 'lb' })
    await sendUnsentProfile()
    return SESSION
  })
  await checkSession()
  expect(profileStore.getState()).toMatchObject({ profile: { unit: 'lb' }, unsent: {} })
})

it('sends a change made offline at the next check', async () => {
  sendProfileChange.mockRejectedValueOnce(new Error('offline'))
  changeProfile({ goal: 'tone' })
  fetchSession.mockResolvedValue({ ...SESSION, profile: { ...SESSION.profile, goal: 'tone' } })
  await checkSession()
  expect(sendProfileChange.mock.calls).toEqual([[{ goal: 'tone' }], [{ goal: 'tone' }]])
  expect(profileStore.getState().unsent).toEqual({})
})
