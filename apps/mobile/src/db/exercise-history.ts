import { performanceIn } from '@workout-plan/core/load/history'
import { sql } from 'drizzle-orm'

import type { Db } from './database'
import type { ExerciseHistory } from '@workout-plan/core/load/history'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

/** Parses only the last log for each way of doing each exercise, however long the history is. */
export async function readHistories(on: Db, exerciseIds: readonly string[]): Promise<Map<string, ExerciseHistory>> {
  // With max(), SQLite takes the bare column log_id from the row that holds the maximum.
  const rows = await on.values<[exerciseId: string, log: string, bestKg: number]>(sql`
    SELECT latest.exercise_id, workout_logs.data,
      (SELECT max(best_kg) FROM logged_exercises WHERE exercise_id = latest.exercise_id)
    FROM (
      SELECT exercise_id, log_id, max(started_at) AS started_at
      FROM logged_exercises
      WHERE exercise_id IN (SELECT value FROM json_each(${JSON.stringify(exerciseIds)})) AND ways != ''
      GROUP BY exercise_id, ways
    ) AS latest
    JOIN workout_logs ON workout_logs.id = latest.log_id
    ORDER BY latest.started_at DESC`)
  const histories = new Map<string, ExerciseHistory>()
  for (const [exerciseId, log, bestKg] of rows) {
    const recent = histories.get(exerciseId)?.recent ?? []
    histories.set(exerciseId, { bestKg, recent: [...recent, performanceIn(JSON.parse(log) as WorkoutLog, exerciseId)] })
  }
  return histories
}
