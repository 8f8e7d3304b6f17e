import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { BodyEntry } from '@workout-plan/core/body/schema'
import type { Exercise, OwnExercise } from '@workout-plan/core/exercise/schema'
import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ExpertPlan, Favourite, UserPlan } from '@workout-plan/core/plan/schema'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'

/** Records are stored whole, in the format of core's schemas. */
// eslint-disable-next-line ts/explicit-function-return-type -- Drizzle infers the table's type.
function recordTable<Data>(name: string) {
  return sqliteTable(name, { id: text().primaryKey(), data: text({ mode: 'json' }).$type<Data>().notNull() })
}

export type RecordTable<Data> = ReturnType<typeof recordTable<Data>>

/** Values of which an account has one. */
export const documents = sqliteTable('documents', { name: text().primaryKey(), data: text({ mode: 'json' }).notNull() })

export const exercises = recordTable<Exercise>('exercises')

export const cataloguePlans = recordTable<ExpertPlan>('catalogue_plans')

/** Derived from the catalogue, so that the finder parses no sessions. */
export const planSummaries = recordTable<PlanSummary>('plan_summaries')

export const ownExercises = recordTable<OwnExercise>('own_exercises')

export const userPlans = recordTable<UserPlan>('user_plans')

/** Keyed by plan id. */
export const favourites = recordTable<Favourite>('favourites')

/** Keyed by date. */
export const bodyEntries = recordTable<BodyEntry>('body_entries')

export const workoutLogs = recordTable<WorkoutLog>('workout_logs')

/** Derived from the logs that are not deleted, so that lists and charts parse no sets. */
export const logSummaries = sqliteTable('log_summaries', {
  id: text().primaryKey(),
  planId: text('plan_id').notNull(),
  planName: text('plan_name').notNull(),
  sessionName: text('session_name').notNull(),
  startedAt: text('started_at').notNull(),
  endedAt: text('ended_at').notNull(),
  localDate: text('local_date').notNull(),
  status: text().$type<WorkoutLog['status']>().notNull(),
  setCount: integer('set_count').notNull(),
  volumeKg: real('volume_kg').notNull(),
})

/** Derived likewise: finds an exercise's last time and its bests. */
export const loggedExercises = sqliteTable('logged_exercises', {
  exerciseId: text('exercise_id').notNull(),
  startedAt: text('started_at').notNull(),
  logId: text('log_id').notNull(),
  localDate: text('local_date').notNull(),
  bestKg: real('best_kg').notNull(),
  /** How it was done: plain, timed, in a Hatfield tier. Empty where it was only a warm-up. */
  ways: text().notNull(),
})
