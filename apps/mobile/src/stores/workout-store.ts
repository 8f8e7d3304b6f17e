import { reduceWorkout } from '@workout-plan/core/workout/reducer'
import { create } from 'zustand'

import { afterPaint } from '@/lib/after-paint'
import { reportError } from '@/lib/crash-reports'
import { accountStorage, readJson } from '@/lib/key-value'
import { showError } from '@/lib/toast'
import { workoutNow } from '@/lib/workout-clock'

import { currentUserId, signedInStore } from './signed-in-store'

import type { WorkoutAction } from '@workout-plan/core/workout/reducer'
import type { Basis, Moment, Workout } from '@workout-plan/core/workout/workout'

interface WorkoutState {
  workout?: Workout
  /** The workout that ended last, for its summary. */
  ended?: Workout
}

// A tick writes only the small half.
const PROGRESS_KEY = 'workout'
const BASIS_KEY = 'workout-basis'

function load(userId: string | null): WorkoutState {
  const storage = userId === null ? undefined : accountStorage(userId)
  const progress = storage && readJson<Omit<Workout, 'basis'> | null>(storage, PROGRESS_KEY, null)
  const basis = storage && readJson<Basis | null>(storage, BASIS_KEY, null)
  return { workout: progress && basis ? { ...progress, basis } : undefined }
}

export const useWorkoutStore = create<WorkoutState>(() => load(signedInStore.getState()))

/** What the views show. It keeps a workout that has ended, for the views that are on their way out. */
const useShown = create(() => ({ workout: runningWorkout() }))

function show(): void {
  useShown.setState(shown => ({ workout: runningWorkout() ?? shown.workout }))
}

/** Tells of each change once it is shown, so that no listener holds up a tick. */
export const onWorkoutShown = useShown.subscribe

signedInStore.subscribe((userId) => {
  useWorkoutStore.setState(load(userId), true)
  show()
})

/** For views that are mounted only while a workout runs. After a tick they follow one frame behind. */
export function useWorkout<Slice>(select: (workout: Workout) => Slice): Slice {
  return useShown(({ workout }) => select(workout!))
}

/** Answers in the tick's own frame, which has nothing else to render. */
export function useIsTicked(key: string): boolean {
  return useWorkoutStore(({ workout, ended }) => (workout ?? ended)?.done[key] !== undefined)
}

export function runningWorkout(): Workout | undefined {
  return useWorkoutStore.getState().workout
}

export function currentMoment(): Moment {
  return { timerMs: workoutNow(), wallMs: Date.now() }
}

/** The basis goes first and only ever grows, so a kill between the two writes leaves a whole workout. */
function store({ basis, ...progress }: Workout): boolean {
  try {
    const storage = accountStorage(currentUserId())
    if (basis !== runningWorkout()?.basis)
      storage.set(BASIS_KEY, JSON.stringify(basis))
    storage.set(PROGRESS_KEY, JSON.stringify(progress))
    return true
  }
  catch (error) {
    reportError(error)
    showError('That could not be stored. Your workout so far is safe. Free some space on your device and try again.')
    return false
  }
}

/** Stores first and shows second. False where storage failed, which the user is told. */
export function dispatchWorkout(action: WorkoutAction): boolean {
  const before = runningWorkout()
  if (!before)
    return false
  const workout = reduceWorkout(before, action, currentMoment())
  const stored = workout === before || store(workout)
  // Time passes whether or not it can be written down; the stored timer still leads to the same phase.
  if (workout === before || (!stored && action.type !== 'advance'))
    return stored
  useWorkoutStore.setState({ workout })
  if (action.type === 'tick')
    afterPaint(show)
  else
    show()
  return stored
}

/** Does nothing where one is running already. */
export function openWorkout(workout: Workout): boolean {
  if (runningWorkout() || !store(workout))
    return false
  useWorkoutStore.setState({ workout })
  show()
  return true
}

export function closeWorkout(id: string): void {
  const ended = runningWorkout()
  if (ended?.id !== id)
    return
  const storage = accountStorage(currentUserId())
  storage.remove(PROGRESS_KEY)
  storage.remove(BASIS_KEY)
  useWorkoutStore.setState({ workout: undefined, ended })
}
