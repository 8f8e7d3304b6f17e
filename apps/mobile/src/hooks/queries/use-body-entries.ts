import { putBodyEntries } from '@/db/body-entries'
import { db } from '@/db/database'
import { allRecords, isLive } from '@/db/records'
import { bodyEntries } from '@/db/schema'
import { nowInstant } from '@/lib/dates'
import { newId } from '@/lib/ids'

import { useStored, useWrite } from './use-stored'

import type { UseMutationResult } from '@tanstack/react-query'
import type { BodyValues } from '@workout-plan/core/body/form'
import type { BodyEntry } from '@workout-plan/core/body/schema'

/** Newest first. */
export function useBodyEntries(): BodyEntry[] | undefined {
  return useStored(['body'], async on =>
    (await allRecords(on, bodyEntries)).filter(isLive).sort((a, b) => a.date < b.date ? 1 : -1))
}

export function useSaveBodyEntry(): UseMutationResult<void, Error, BodyValues> {
  return useWrite(['body'], values => putBodyEntries(db, [{ ...values, id: newId(), updatedAt: nowInstant() }]))
}

export function useDeleteBodyEntry(): UseMutationResult<void, Error, BodyEntry> {
  return useWrite(['body'], (entry) => {
    const at = nowInstant()
    return putBodyEntries(db, [{ ...entry, updatedAt: at, deletedAt: at }])
  })
}
