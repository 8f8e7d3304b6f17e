import { dailyBests, exerciseBests, trainingDays } from '@/db/analysis'

import { useStored } from './use-stored'

import type { ExerciseBest } from '@/db/analysis'
import type { Reading } from '@workout-plan/core/analysis/trend'
import type { TrainingDay } from '@workout-plan/core/analysis/weeks'

export function useTrainingDays(): TrainingDay[] | undefined {
  return useStored(['logs', 'trainingDays'], trainingDays)
}

export function useExerciseBests(): ExerciseBest[] | undefined {
  return useStored(['logs', 'exerciseBests'], exerciseBests)
}

export function useDailyBests(exerciseId: string): Reading[] | undefined {
  return useStored(['logs', 'dailyBests', exerciseId], on => dailyBests(on, exerciseId))
}
