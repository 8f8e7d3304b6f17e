import { briefing, lift, tick, workoutOf } from '@workout-plan/core/testing/workouts'

import { accountStorage } from '@/lib/key-value'
import { showError } from '@/lib/toast'

import { signedInStore } from './signed-in-store'
import { closeWorkout, dispatchWorkout, openWorkout, runningWorkout } from './workout-store'

jest.mock('@/lib/toast')
// A tick asks for frames, which would otherwise come after the tests have ended.
jest.useFakeTimers()

const SWAP = { type: 'swap', itemId: 'bench', briefing: briefing('press') }

/** Signing in again reads the workout from storage, as a launch does. */
function relaunch() {
  signedInStore.save(null)
  signedInStore.save('ann')
}

function failWritesTo(failingKey) {
  const storage = accountStorage('ann')
  const write = storage.set
  jest.spyOn(storage, 'set').mockImplementation((key, value) => {
    if (key === failingKey)
      throw new Error(`Failed to set value for key "${key}"!`)
    write(key, value)
  })
}

beforeEach(() => {
  signedInStore.save('ann')
  openWorkout(workoutOf([lift('bench')]))
})

afterEach(() => {
  jest.restoreAllMocks()
  relaunch()
  closeWorkout('w1')
})

it('has every action in storage by the time it is shown', () => {
  for (const action of [tick('bench'), SWAP, tick('bench', 1)]) {
    dispatchWorkout(action)
    const shown = runningWorkout()
    relaunch()
    expect(runningWorkout()).toEqual(shown)
  }
})

it('writes only the small half for a tick', () => {
  const write = jest.spyOn(accountStorage('ann'), 'set')
  dispatchWorkout(tick('bench'))
  expect(write.mock.calls.map(([key]) => key)).toEqual(['workout'])
})

it.each(['workout', 'workout-basis'])('keeps the workout whole when the write of %s fails', (key) => {
  dispatchWorkout(tick('bench'))
  const before = runningWorkout()
  failWritesTo(key)
  expect(dispatchWorkout(SWAP)).toBe(false)
  expect(runningWorkout()).toBe(before)
  expect(showError).toHaveBeenCalledWith(expect.stringContaining('could not be stored'))
  relaunch()
  expect(runningWorkout()).toMatchObject(JSON.parse(JSON.stringify(before)))
})

it('runs one workout at a time, and shows it to no other account', () => {
  expect(openWorkout({ ...workoutOf([lift('row')]), id: 'w2' })).toBe(false)
  signedInStore.save('ben')
  expect(runningWorkout()).toBeUndefined()
  signedInStore.save('ann')
  expect(runningWorkout().id).toBe('w1')
})
