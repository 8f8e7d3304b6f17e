import { and, desc, eq, gt, max, sql } from 'drizzle-orm'

import { loggedExercises, logSummaries } from './schema'

import type { Db } from './database'
import type { Reading } from '@workout-plan/core/analysis/trend'
import type { TrainingDay } from '@workout-plan/core/analysis/weeks'

export interface ExerciseBest {
  exerciseId: string
  bestKg: number
}

const { exerciseId, bestKg } = loggedExercises
const heaviest = sql<number>`max(${bestKg})`

export async function trainingDays(on: Db): Promise<TrainingDay[]> {
  const { localDate, volumeKg, startedAt, endedAt } = logSummaries
  // Each workout counts as History shows it: in whole minutes, and at least one.
  const minutes = sql`max(1, round((unixepoch(${endedAt}) - unixepoch(${startedAt})) / 60.0))`
  // Years of days travel as one JSON value, which is far quicker to hand over and map than a row each.
  const [row] = await on.values<[string]>(sql`
    SELECT json_group_array(json_object('date', day, 'workouts', workouts, 'volumeKg', volume, 'minutes', minutes))
    FROM (
      SELECT ${localDate} day, count(*) workouts, total(${volumeKg}) volume, total(${minutes}) minutes
      FROM ${logSummaries} GROUP BY day
    )`)
  return JSON.parse(row?.[0] ?? '[]') as TrainingDay[]
}

/** The exercises done with a weight, the most recently trained first. */
export async function exerciseBests(on: Db): Promise<ExerciseBest[]> {
  return on
    .select({ exerciseId, bestKg: heaviest })
    .from(loggedExercises)
    .where(gt(bestKg, 0))
    .groupBy(exerciseId)
    .orderBy(desc(max(loggedExercises.startedAt)), desc(heaviest))
}

/** An exercise's best weight in kg on each day that it was done with one. */
export async function dailyBests(on: Db, id: string): Promise<Reading[]> {
  return on
    .select({ date: loggedExercises.localDate, value: heaviest })
    .from(loggedExercises)
    .where(and(eq(exerciseId, id), gt(bestKg, 0)))
    .groupBy(loggedExercises.localDate)
}
