import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { lift, workoutOf } from '@workout-plan/core/testing/workouts'
import { impactAsync } from 'expo-haptics'
import { Keyboard } from 'react-native'

import { signedInStore } from '@/stores/signed-in-store'
import { closeWorkout, openWorkout, runningWorkout } from '@/stores/workout-store'

import { PlayerDock } from './player-dock'
import { useSetInputs } from './use-set-inputs'
import { WorkoutList } from './workout-list'

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: {} }))
jest.mock('@/components/ui/icon', () => ({ Icon: () => null }))
// The real clock never runs backwards, and each test's fake time starts afresh.
jest.mock('@/lib/workout-clock', () => ({ workoutNow: () => Date.now() }))
jest.mock('./use-set-inputs', () => ({ useSetInputs: jest.fn(jest.requireActual('./use-set-inputs').useSetInputs) }))

const press = name => fireEvent.press(screen.getByRole('checkbox', { name }))
// Every row calls this hook once in each render.
const renderedRows = () => [...new Set(useSetInputs.mock.calls.map(([ref]) => `${ref.itemId} ${ref.setIndex + 1}`))]

beforeEach(async () => {
  jest.useFakeTimers()
  signedInStore.save('ann')
  openWorkout(workoutOf([lift('Bench'), lift('Row'), lift('Squat')]))
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } })
  client.setQueryData(['trainingSettings'], { exerciseNotes: {} })
  render(
    <QueryClientProvider client={client}>
      <WorkoutList onAbandon={() => {}} />
      <PlayerDock onEnd={() => {}} />
    </QueryClientProvider>,
  )
  await screen.findByText('Abandon workout')
  useSetInputs.mockClear()
})

afterEach(() => closeWorkout('w1'))

it('logs what is typed with one press, which buzzes and puts the keyboard away', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  const weight = screen.getByLabelText('Weight, Bench set 1')
  expect([weight.props.inputMode, screen.getByLabelText('Reps, Bench set 1').props.inputMode])
    .toEqual(['decimal', 'numeric'])
  fireEvent.changeText(weight, '62,5')
  press('Bench set 1')
  expect(Object.values(runningWorkout().done)).toMatchObject([{ loadKg: 62.5, reps: 8 }])
  expect(screen.getByRole('checkbox', { name: 'Bench set 1' })).toBeChecked()
  expect([impactAsync.mock.calls.length, dismiss.mock.calls.length]).toEqual([1, 1])
})

it('renders one row for a tick, the next a frame later, and none while the rest counts down', async () => {
  press('Bench set 1')
  expect(renderedRows()).toEqual(['Bench 1'])
  await act(() => jest.advanceTimersByTimeAsync(50))
  expect(renderedRows()).toEqual(['Bench 1', 'Bench 2'])
  useSetInputs.mockClear()
  await act(() => jest.advanceTimersByTimeAsync(10_000))
  expect(screen.getByText('1:20')).toBeOnTheScreen()
  expect(renderedRows()).toEqual([])
})
