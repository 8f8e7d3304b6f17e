import type { Levers, Stage } from '../parts/progressions'
import type { Picker } from './picker'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Prescription } from '@workout-plan/core/methods/blocks'
import type { Gear, Goal, Level, Method } from '@workout-plan/core/model/vocabulary'

export interface DraftItem extends Prescription {
  exercise: Exercise
  note?: string
}

export interface DraftBlock {
  method: Method
  items: DraftItem[]
  /** The most sets that balancing the week may give it. Without this, its sets are fixed. */
  maxSets?: number
}

export interface DraftSession {
  name: string
  day: number
  /** None on an easy day. */
  method?: Method
  isBrief: boolean
  blocks: DraftBlock[]
}

/** What every part of one plan is built for. */
export interface PlanContext {
  goal: Goal
  level: Level
  gear: readonly Gear[]
  picker: Picker
  /** The stages that the plan reaches, each with the changes of those before it. */
  stages: readonly Stage[]
}

/** The furthest that any stage moves a number, down and up. */
export function swingOf({ stages }: PlanContext, lever: keyof Levers): { down: number, up: number } {
  const changes = stages.map(stage => stage[lever] ?? 0)
  return { down: -Math.min(0, ...changes), up: Math.max(0, ...changes) }
}
