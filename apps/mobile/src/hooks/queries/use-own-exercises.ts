import { db } from '@/db/database'
import { allRecords, isLive, putRecords } from '@/db/records'
import { ownExercises } from '@/db/schema'

import { useStored, useWrite } from './use-stored'

import type { UseMutationResult } from '@tanstack/react-query'
import type { OwnExercise } from '@workout-plan/core/exercise/schema'

export function useOwnExercises(): OwnExercise[] | undefined {
  return useStored(['library', 'own'], async on => (await allRecords(on, ownExercises)).filter(isLive))
}

/** Creates, changes or, with `deletedAt`, deletes one. */
export function useSaveOwnExercise(): UseMutationResult<void, Error, OwnExercise> {
  return useWrite(['library'], exercise => putRecords(db, ownExercises, [exercise]))
}
