import type { Range } from '../model/limits'
import type { Goal, Level } from '../model/vocabulary'

export interface LevelCaps {
  liftingDays: number
  intervalDays: number
  minutes: number
}

export const LEVEL_CAPS: Record<Level, LevelCaps> = {
  beginner: { liftingDays: 4, intervalDays: 2, minutes: 60 },
  intermediate: { liftingDays: 5, intervalDays: 3, minutes: 75 },
  advanced: { liftingDays: 6, intervalDays: 3, minutes: 90 },
}

export const GOAL_REPS: Record<Goal, Range> = {
  build_muscle: { min: 6, max: 12 },
  tone: { min: 10, max: 15 },
  lose_weight: { min: 10, max: 20 },
  fitness: { min: 8, max: 15 },
}

/** The weight of a body cannot be chosen, so its reps range wider, whatever the goal. */
export const BODYWEIGHT_REPS: Range = { min: 6, max: 20 }
export const MAX_ISOLATION_REPS = 20
export const HEAVY_REPS = 6

export const MIN_REST_SEC = { heavy: 120, compound: 60, other: 30 } as const
export const BEGINNER = { maxSets: 3, minReps: 8 } as const
export const PLAN_WEEKS: Range = { min: 4, max: 12 }
export const DELOAD = { fromPlanWeeks: 8, everyWeeks: 6, cut: { min: 0.3, max: 0.5 } } as const
export const WARM_UP_MINUTES = { usual: 5, beforeAllOut: 10 } as const
export const MIN_SESSION_MINUTES = 15
export const MAX_DIRECT_SETS_A_SESSION = 10
export const SETS_THAT_NEED_A_REST_DAY = 3
export const MAX_HARD_INTERVAL_MINUTES = 40
export const PULL_TO_PUSH = { usual: 0.8, relaxed: 0.5 } as const

const MUSCLE_BUILDING_SETS: Record<Level, Range> = {
  beginner: { min: 6, max: 12 },
  intermediate: { min: 10, max: 18 },
  advanced: { min: 12, max: 22 },
}
const GENERAL_SETS: Range = { min: 4, max: 16 }
const MIN_HATFIELD_SETS = 6
const MIN_ONE_DAY_SETS = 2

export interface Dose {
  goal: Goal
  level: Level
  liftingDays: number
  isHatfield: boolean
}

/** Weekly sets for each major muscle. Indirect sets count towards the least, but not towards the most. */
export function weeklySetRange({ goal, level, liftingDays, isHatfield }: Dose): Range {
  if (liftingDays <= 1)
    return { ...GENERAL_SETS, min: MIN_ONE_DAY_SETS }
  if (goal !== 'build_muscle' || liftingDays < 3)
    return GENERAL_SETS
  return isHatfield ? { ...MUSCLE_BUILDING_SETS[level], min: MIN_HATFIELD_SETS } : MUSCLE_BUILDING_SETS[level]
}

export function isWithin({ min, max }: Range, value: number): boolean {
  return value >= min && value <= max
}
