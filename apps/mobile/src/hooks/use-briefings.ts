import { useQuery, useQueryClient } from '@tanstack/react-query'
import { briefingOf } from '@workout-plan/core/workout/begin'

import { db } from '@/db/database'
import { readHistories } from '@/db/exercise-history'

import { fetchLibrary } from './queries/use-library'
import { useTrainingSettings } from './queries/use-training-settings'
import { useUserPlans } from './queries/use-user-plans'

import type { ExerciseHistory } from '@workout-plan/core/load/history'
import type { Briefing } from '@workout-plan/core/workout/workout'

interface HistoriesQuery {
  queryKey: string[]
  queryFn: () => Promise<Map<string, ExerciseHistory>>
}

function historiesOf(exerciseIds: readonly string[]): HistoriesQuery {
  return { queryKey: ['logs', 'histories', ...exerciseIds], queryFn: () => readHistories(db, exerciseIds) }
}

/** Looks up exercises with the user's past at them, in the order asked. */
export function useBriefings(): (exerciseIds: readonly string[]) => Promise<Briefing[]> {
  const client = useQueryClient()
  return async (exerciseIds) => {
    const [histories, library] = await Promise.all([
      client.fetchQuery(historiesOf(exerciseIds)),
      fetchLibrary(client),
    ])
    return exerciseIds.map(id => briefingOf(id, library, histories.get(id)))
  }
}

/** Keeps loaded what starting a session reads, for a view whose Start is likely to be tapped. */
export function useReadyToStart(items: readonly { exerciseId: string }[] = []): void {
  useQuery({ ...historiesOf(items.map(item => item.exerciseId)), notifyOnChangeProps: [] })
  useTrainingSettings()
  useUserPlans()
}
