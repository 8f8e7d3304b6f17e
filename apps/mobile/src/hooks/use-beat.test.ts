/* eslint-disable perfectionist/sort-imports -- The stand-ins have to be in place before the app is loaded. */
import { phone, silentLoop } from '@/testing/cue-stand-ins'

import { act, renderHook } from '@testing-library/react-native'
import { paceOf } from '@workout-plan/core/methods/tempo'

import { useBeat } from './use-beat'

async function pass(seconds) {
  for (let second = 0; second < seconds; second++)
    await act(() => jest.advanceTimersByTimeAsync(1000))
}

beforeEach(() => void phone.played.splice(0))

it('sounds each stroke, counts each rep aloud and stops by itself', async () => {
  const { result } = renderHook(() => useBeat(paceOf('moderate', 2), true))
  await pass(20)
  expect(phone.played.filter(cue => !cue.startsWith('buzz')).slice(3))
    .toEqual(['sound lower', 'sound lift', 'sound lower', 'say 1', 'sound lift', 'sound blockEnd', 'say 2'])
  expect(result.current).toMatchObject({ move: 'done', repsDone: 2 })
  expect(silentLoop()).toBeUndefined()
})

it('falls silent when it is stopped', async () => {
  const { rerender } = renderHook(running => useBeat(paceOf('slow', 25), running), { initialProps: true })
  await pass(6)
  expect(silentLoop()).toBeDefined()
  rerender(false)
  phone.played.splice(0)
  await pass(10)
  expect([phone.played, silentLoop()]).toEqual([[], undefined])
})
