import { lastEffortAtMs, wasLeft } from '@workout-plan/core/workout/finish'

import { useWallClock } from '@/hooks/use-wall-clock'
import { runningWorkout } from '@/stores/workout-store'

function isLeftAt(wallMs: number): boolean {
  const workout = runningWorkout()
  return workout !== undefined && wasLeft(lastEffortAtMs(workout), wallMs)
}

/** Whether hours have passed since the last set or round. */
export function useWasLeft(): boolean {
  return useWallClock(isLeftAt)
}
