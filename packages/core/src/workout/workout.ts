import { NO_HISTORY } from '../load/history'

import type { Exercise } from '../exercise/schema'
import type { ExerciseHistory } from '../load/history'
import type { PlanItem } from '../plan/schema'
import type { EffortRef } from '../timeline/steps'
import type { Timer } from '../timer/timer'

/** Timers run on a monotonic clock, which may differ from the wall clock that logs are dated by. */
export interface Moment {
  timerMs: number
  wallMs: number
}

export interface WorkoutItem extends PlanItem {
  /** Its open sets are left out today. */
  skipped?: boolean
  /** On warm-up sets that the user added: the id of the lift that they lead up to. */
  leadsUpTo?: string
}

export interface SetValues {
  /** The weight, or the assistance of an assisted exercise. */
  loadKg?: number
  reps?: number
  durationSec?: number
}

/** What the user typed over the filled-in values; `null` is a field that they emptied. */
export type TypedValues = { [Field in keyof SetValues]?: number | null }

export interface DoneSet extends SetValues {
  /** Kept on the set, because its item can be swapped afterwards. */
  exerciseId: string
  atMs: number
}

export interface TimedRound {
  ref: EffortRef
  seconds: number
  atMs: number
}

/** An exercise as it was when it joined the workout, with the user's past at it. */
export interface Briefing {
  exercise: Exercise
  history: ExerciseHistory
}

/** The large part of a workout. It only ever gains briefings, so it is stored apart and rarely. */
export interface Basis {
  planned: PlanItem[]
  briefings: Record<string, Briefing>
}

/** A running workout, as plain data that survives a kill. Sets are keyed by `effortKey`. */
export interface Workout {
  id: string
  planId: string
  planName: string
  sessionId: string
  sessionName: string
  /** The week of the active plan that it was started in. */
  week?: number
  loadPct?: number
  startedAtMs: number
  localDate: string
  basis: Basis
  /** Today's exercises in today's order. */
  items: WorkoutItem[]
  typed: Record<string, TypedValues>
  done: Record<string, DoneSet>
  /** The item that the user last worked on or chose to do next. */
  focusId?: string
  timer?: Timer
  /** Rounds that ended while the app was suspended or dead. */
  unconfirmed: TimedRound[]
}

export function itemOf(workout: Workout, itemId: string): WorkoutItem | undefined {
  return workout.items.find(item => item.id === itemId)
}

export function exerciseOf(workout: Workout, { exerciseId }: { exerciseId: string }): Exercise {
  const briefing = workout.basis.briefings[exerciseId]
  if (!briefing)
    throw new Error(`The workout has no exercise ${exerciseId}`)
  return briefing.exercise
}

export function historyOf(workout: Workout, { exerciseId }: { exerciseId: string }): ExerciseHistory {
  return workout.basis.briefings[exerciseId]?.history ?? NO_HISTORY
}

export function refOf({ itemId, setIndex, round }: EffortRef): EffortRef {
  return { itemId, setIndex, round }
}

export function changeItem(workout: Workout, itemId: string, change: Partial<WorkoutItem>): Workout {
  return { ...workout, items: workout.items.map(item => item.id === itemId ? { ...item, ...change } : item) }
}
