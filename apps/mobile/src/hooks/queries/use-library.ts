import { readLibrary } from '@/db/library'

import { useStored } from './use-stored'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'

/** Catalogue and own exercises by id, retired ones included. */
export function useLibrary(): ExerciseLibrary | undefined {
  return useStored(['library'], readLibrary)
}
