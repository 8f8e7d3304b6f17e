import { useTrainingSettings } from './queries/use-training-settings'
import { useUnit } from './use-profile'

import type { Gym } from '@workout-plan/core/load/weight-steps'

export function useGym(): Gym {
  const unit = useUnit()
  const barKg = useTrainingSettings()?.barKg
  return { unit, barKg }
}
