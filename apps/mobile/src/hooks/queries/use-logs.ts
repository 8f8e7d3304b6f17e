import { keepPreviousData, useQuery } from '@tanstack/react-query'

import { db, inTransaction } from '@/db/database'
import { latestLogs, putLogs } from '@/db/logs'
import { findRecord, isLive } from '@/db/records'
import { workoutLogs } from '@/db/schema'

import { useStored, useWrite } from './use-stored'

import type { LogSummary } from '@/db/logs'
import type { UseMutationResult } from '@tanstack/react-query'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

/** The shorter list stays up while a longer one loads. */
export function useLatestLogs(limit: number): LogSummary[] | undefined {
  const queryFn = (): Promise<LogSummary[]> => latestLogs(db, limit)
  const queryKey = ['logs', 'latest', limit]
  return useQuery({ queryKey, queryFn, placeholderData: keepPreviousData, throwOnError: true }).data
}

/** Null where there is none, or it was deleted. */
export function useLog(id: string): WorkoutLog | null | undefined {
  return useStored(['logs', 'one', id], async (on) => {
    const log = await findRecord(on, workoutLogs, id)
    return log && isLive(log) ? log : null
  })
}

/** Stores a correction or a deletion. */
export function useChangeLog(): UseMutationResult<void, Error, WorkoutLog> {
  return useWrite(['logs'], log => inTransaction(tx => putLogs(tx, [log])))
}
