import { effortKey } from '@workout-plan/core/timeline/steps'
import { isIntervalRun } from '@workout-plan/core/timer/reading'
import { closingSceneOf, sceneOf } from '@workout-plan/core/timer/scene'
import { scriptOfWorkout } from '@workout-plan/core/workout/timer-script'
import { useStore } from 'zustand'

import { finishedRunStore } from '@/stores/finished-run-store'
import { useWorkout } from '@/stores/workout-store'

import { useTimerReading } from './use-timer-reading'

import type { Scene } from '@workout-plan/core/timer/scene'

/** Whether the interval view has something to show. */
export function useHasScene(): boolean {
  const hasFinished = useStore(finishedRunStore, run => run !== null)
  return useWorkout(({ timer }) => timer ? isIntervalRun(timer) : hasFinished)
}

export function useScene(): Scene | undefined {
  const workout = useWorkout(running => running)
  const timer = useStore(finishedRunStore, finished => workout.timer ?? finished)
  const reading = useTimerReading(workout.timer)
  const script = scriptOfWorkout(workout)
  if (!timer)
    return undefined
  return reading
    ? sceneOf(timer, reading, script)
    : closingSceneOf(timer, script, round => workout.done[effortKey(round)]?.durationSec ?? 0)
}
