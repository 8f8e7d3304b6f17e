import { changeTrainingSettings, readTrainingSettings } from '@/db/training-settings'
import { nowInstant } from '@/lib/dates'

import { useStored, useWrite } from './use-stored'

import type { SettingsChange } from '@/db/training-settings'
import type { UseMutationResult } from '@tanstack/react-query'
import type { TrainingSettings } from '@workout-plan/core/account/schema'

export function useTrainingSettings(): TrainingSettings | undefined {
  return useStored(['trainingSettings'], readTrainingSettings)
}

export function useChangeTrainingSettings(): UseMutationResult<void, Error, SettingsChange> {
  return useWrite(['trainingSettings'], change => changeTrainingSettings(change, nowInstant()))
}
