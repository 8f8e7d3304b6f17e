import { and, between, count, eq, gte, max, sql } from 'drizzle-orm'

import { logSummaries } from './schema'

import type { Db } from './database'
import type { ActivePlan } from '@workout-plan/core/plan/schema'

export interface PlanRecord {
  workouts: number
  seconds: number
  volumeKg: number
  lastDate: string | null
}

/** The dates between two others, both included, on which a workout was logged. */
export async function trainedDates(on: Db, from: string, to: string): Promise<string[]> {
  const { localDate } = logSummaries
  const rows = await on.selectDistinct({ localDate }).from(logSummaries).where(between(localDate, from, to))
  return rows.map(row => row.localDate)
}

/** What was logged for a plan since it was activated. */
export async function recordOfPlan(on: Db, active: ActivePlan): Promise<PlanRecord> {
  const { planId, startedAt, endedAt, volumeKg, localDate } = logSummaries
  const [record] = await on
    .select({
      workouts: count(),
      seconds: sql<number>`total(unixepoch(${endedAt}) - unixepoch(${startedAt}))`,
      volumeKg: sql<number>`total(${volumeKg})`,
      lastDate: max(localDate),
    })
    .from(logSummaries)
    .where(and(gte(startedAt, active.startedAt), eq(planId, active.snapshot.id)))
  return record ?? { workouts: 0, seconds: 0, volumeKg: 0, lastDate: null }
}
