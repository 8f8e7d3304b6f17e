import { buildLibrary } from '../../exercise/library'

import type { Exercise } from '../../exercise/schema'
import type { ExpertPlan, PlanItem, PlanSession, UserPlan } from '../../plan/schema'
import type { Seeker } from '../filters'
import type { PlanSummary } from '../summary'

const AT = '2027-01-01T00:00:00.000Z'

function exercise(id: string, name: string, traits: Partial<Exercise>): Exercise {
  const plain = { muscleGroup: 'quads', equipment: 'bodyweight', loadKind: 'bodyweight', updatedAt: AT } as const
  return { ...buildLibrary([], [{ ...plain, id, name }]).get(id)!, ...traits }
}

export const SAMPLE_LIBRARY = buildLibrary([
  exercise('jack', 'Jumping jack', { muscleGroup: 'full_body', highImpact: true }),
  exercise('squat', 'Back squat', { needs: ['rack', 'barbell'], secondaryMuscles: ['glutes'] }),
  exercise('press', 'Overhead press', {
    aliases: ['OHP'],
    needs: ['dumbbell'],
    muscleGroup: 'shoulders',
    secondaryMuscles: ['chest', 'back', 'core'],
  }),
])

function sampleSession(id: string, order: number): PlanSession {
  const lift = { role: 'main', sets: 3, reps: 10, restSec: 120 } as const
  const items: PlanItem[] = [
    { id: `${id}0`, order: 0, exerciseId: 'jack', role: 'warmup', sets: 1, workSec: 300, restSec: 0 },
    { id: `${id}1`, order: 1, exerciseId: 'squat', ...lift },
    { id: `${id}2`, order: 2, exerciseId: 'press', ...lift },
  ]
  return { id, name: `Day ${id}`, order, kind: 'strength', day: order * 2, items }
}

const HEADER = {
  id: 'full-body',
  title: 'Full Body',
  description: 'Three sessions.',
  goal: 'build_muscle',
  level: 'beginner',
  method: 'classic',
  weeks: 4,
  daysPerWeek: 3,
  isFree: true,
  version: 1,
} as const

export function samplePlan(): ExpertPlan {
  return {
    ...HEADER,
    sessions: ['a', 'b', 'c'].map(sampleSession),
    phases: [
      { fromWeek: 1, label: 'Base' },
      { fromWeek: 3, label: 'Build', sets: 1 },
      { fromWeek: 4, label: 'Deload', loadPct: -10, deload: true },
    ],
  }
}

export function sampleOwnPlan(): UserPlan {
  return { id: 'mine', name: 'Mine', method: 'classic', sessions: samplePlan().sessions, createdAt: AT, updatedAt: AT }
}

export function sampleSummary(id: string, traits: Partial<PlanSummary> = {}): PlanSummary {
  return {
    ...HEADER,
    id,
    minutes: 45,
    longestMinutes: 50,
    weeklyMinutes: 135,
    days: { strength: 3, intervals: 0, easy: 0 },
    timesEachMuscle: 2,
    setsPerMuscle: 10,
    gear: ['barbell', 'rack'],
    lowImpact: true,
    focus: ['balanced'],
    exerciseIds: [],
    ...traits,
  }
}

export const SEEKER: Seeker = { goal: 'build_muscle', level: 'beginner', daysPerWeek: 3, tier: 'premium' }
