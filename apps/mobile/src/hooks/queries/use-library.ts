import { db } from '@/db/database'
import { readLibrary } from '@/db/library'

import { useStored } from './use-stored'

import type { QueryClient } from '@tanstack/react-query'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'

/** Catalogue and own exercises by id, retired ones included. */
export function useLibrary(): ExerciseLibrary | undefined {
  return useStored(['library'], readLibrary)
}

export function fetchLibrary(client: QueryClient): Promise<ExerciseLibrary> {
  return client.fetchQuery({ queryKey: ['library'], queryFn: () => readLibrary(db) })
}
