import { formatClock } from '@workout-plan/core/units/duration'
import { endOf } from '@workout-plan/core/workout/finish'

import { Text } from '@/components/ui/text'
import { useWallClock } from '@/hooks/use-wall-clock'
import { runningWorkout } from '@/stores/workout-store'

import type { TextProps } from '@/components/ui/text'
import type { ReactElement } from 'react'

function elapsedAt(wallMs: number): string {
  const workout = runningWorkout()
  return formatClock(workout ? (endOf(workout, wallMs) - workout.startedAtMs) / 1000 : 0)
}

export function Elapsed(props: TextProps): ReactElement {
  return <Text tabular {...props}>{useWallClock(elapsedAt)}</Text>
}
