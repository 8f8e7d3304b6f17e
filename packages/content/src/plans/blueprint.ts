import type { KitName } from './parts/kits'
import type { ProgressionName } from './parts/progressions'
import type { Goal, Level } from '@workout-plan/core/model/vocabulary'

/** What an editor writes to add a plan. docs/plans.md explains each field. */
export interface Blueprint {
  /** Never changes once it is published: favourites and logs refer to it. */
  id: string
  title: string
  kit: KitName
  weeks: 4 | 6 | 8 | 10 | 12
  /** Monday to Sunday: a session from parts/, with `+finisher` where it has one, or `-` for a day off. */
  week: string
  /** Exercises to use wherever their movement comes up. */
  favour?: readonly string[]
  /** Where the usual one for the plan's method, goal and level is not wanted. */
  progression?: ProgressionName
  /** Leaves out jumps and running, as every beginner plan does. */
  lowImpact?: true
  free?: true
  description: string
}

export interface PlacedBlueprint extends Blueprint {
  goal: Goal
  level: Level
}
