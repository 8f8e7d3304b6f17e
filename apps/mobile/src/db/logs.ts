import { waysOf } from '@workout-plan/core/load/history'
import { bestWeightKg, setsByExercise, volumeKg } from '@workout-plan/core/workout/totals'
import { desc, sql } from 'drizzle-orm'

import { isLive, putRecords, putRows } from './records'
import { loggedExercises, logSummaries, workoutLogs } from './schema'

import type { Db } from './database'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

export type LogSummary = typeof logSummaries.$inferSelect

function summaryOf(log: WorkoutLog): LogSummary {
  const { id, planId, planName, sessionName, startedAt, endedAt, localDate, status, sets } = log
  const totals = { setCount: sets.length, volumeKg: volumeKg(sets) }
  return { id, planId, planName, sessionName, startedAt, endedAt, localDate, status, ...totals }
}

function exercisesOf({ id, startedAt, localDate, sets }: WorkoutLog): (typeof loggedExercises.$inferSelect)[] {
  return [...setsByExercise(sets)].map(([exerciseId, own]) =>
    ({ exerciseId, startedAt, logId: id, localDate, bestKg: bestWeightKg(own), ways: waysOf(own) }))
}

/** The one way to save, correct or delete logs, since it keeps the derived tables in step. Needs a transaction. */
export async function putLogs(tx: Db, logs: readonly WorkoutLog[]): Promise<void> {
  const ids = sql`(SELECT value FROM json_each(${JSON.stringify(logs.map(log => log.id))}))`
  await tx.delete(logSummaries).where(sql`${logSummaries.id} IN ${ids}`)
  await tx.delete(loggedExercises).where(sql`${loggedExercises.logId} IN ${ids}`)
  const live = logs.filter(isLive)
  await putRecords(tx, workoutLogs, logs)
  await putRows(tx, logSummaries, live.map(summaryOf))
  await putRows(tx, loggedExercises, live.flatMap(exercisesOf))
}

export async function latestLogs(on: Db, limit: number): Promise<LogSummary[]> {
  return on.select().from(logSummaries).orderBy(desc(logSummaries.startedAt)).limit(limit)
}
