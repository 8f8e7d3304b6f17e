import { useQueryClient } from '@tanstack/react-query'
import { briefingOf } from '@workout-plan/core/workout/begin'

import { db } from '@/db/database'
import { readHistories } from '@/db/exercise-history'
import { readLibrary } from '@/db/library'

import type { Briefing } from '@workout-plan/core/workout/workout'

/** Looks up exercises with the user's past at them, in the order asked. */
export function useBriefings(): (exerciseIds: readonly string[]) => Promise<Briefing[]> {
  const client = useQueryClient()
  return async (exerciseIds) => {
    const [histories, library] = await Promise.all([
      readHistories(db, exerciseIds),
      client.fetchQuery({ queryKey: ['library'], queryFn: () => readLibrary(db) }),
    ])
    return exerciseIds.map(id => briefingOf(id, library, histories.get(id)))
  }
}
