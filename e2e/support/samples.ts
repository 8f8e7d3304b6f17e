import { randomUUID } from 'node:crypto'

import { EXERCISES } from '@workout-plan/content/exercises/library'
import { activatePlan } from '@workout-plan/core/plan/active-plan'

import type { PlanItem, UserPlan } from '@workout-plan/core/plan/schema'
import type { SetLog, WorkoutLog } from '@workout-plan/core/workout/log-schema'

const DAY_MS = 24 * 60 * 60 * 1000
const LIFTS = EXERCISES.filter(exercise => exercise.loadKind === 'external' && !exercise.timed)

export type ItemSketch = Partial<PlanItem> & { exerciseId: string }

/** An own plan from the items of each named session. Items default to 3 × 10 with 90 s of rest. */
export function samplePlan(sessions: Record<string, ItemSketch[]>, fields: Partial<UserPlan> = {}): UserPlan {
  const now = new Date().toISOString()
  const itemOf = (sketch: ItemSketch, order: number): PlanItem =>
    ({ id: randomUUID(), order, role: 'main', sets: 3, reps: sketch.workSec ? undefined : 10, restSec: 90, ...sketch })
  return {
    id: randomUUID(),
    name: 'My plan',
    method: 'classic',
    createdAt: now,
    updatedAt: now,
    sessions: Object.entries(sessions).map(([name, items], order) =>
      ({ id: randomUUID(), name, order, kind: 'strength', items: items.map(itemOf) })),
    ...fields,
  }
}

/** For `seed`: the plan, stored and active. */
export function withActive(plan: UserPlan) {
  return { plans: [plan], activePlan: activatePlan(plan, plan.updatedAt) }
}

export function sampleSets(exerciseId: string, count: number, values: Partial<SetLog>): SetLog[] {
  const exerciseName = EXERCISES.find(exercise => exercise.id === exerciseId)!.name
  const itemId = randomUUID()
  return Array.from({ length: count }, (_, setIndex) =>
    ({ exerciseId, exerciseName, itemId, setIndex, role: 'main', ...values }))
}

export function sampleLog(daysAgo: number, sets: SetLog[], fields: Partial<WorkoutLog> = {}): WorkoutLog {
  const start = Date.now() - daysAgo * DAY_MS - 3_600_000
  const endedAt = new Date(start + 3_000_000).toISOString()
  return {
    id: randomUUID(),
    planId: 'earlier-plan',
    planName: 'Earlier plan',
    sessionId: 'earlier-session',
    sessionName: 'Full body',
    startedAt: new Date(start).toISOString(),
    endedAt,
    updatedAt: endedAt,
    localDate: new Date(start).toLocaleDateString('en-CA', { timeZone: 'Europe/London' }),
    status: 'completed',
    sets,
    ...fields,
  }
}

/** Ten years of training: 2,000 logs of 25 sets, over every weighted exercise. */
export function longHistory(): WorkoutLog[] {
  return Array.from({ length: 2000 }, (_, index) => sampleLog(1 + index * 1.825, [0, 1, 2, 3, 4].flatMap((slot) => {
    const { id } = LIFTS[(index * 5 + slot) % LIFTS.length]!
    return sampleSets(id, 5, { weightKg: 20 + 2.5 * ((index + slot * 7) % 25), reps: 6 + (index + slot) % 7 })
  })))
}
