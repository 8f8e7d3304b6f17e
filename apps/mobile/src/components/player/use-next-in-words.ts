import { nextEffort } from '@workout-plan/core/workout/progress'
import { effortInWords } from '@workout-plan/core/workout/wording'
import { useDeferredValue } from 'react'

import { useUnit } from '@/hooks/use-profile'
import { useWorkout } from '@/stores/workout-store'

export function useNextInWords(): string | undefined {
  const unit = useUnit()
  return useDeferredValue(useWorkout((workout) => {
    const next = nextEffort(workout)
    return next && effortInWords(workout, next, unit)
  }))
}
