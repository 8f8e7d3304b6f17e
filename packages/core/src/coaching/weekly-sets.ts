import { MUSCLE_LABELS } from '../model/labels'
import { MUSCLES } from '../model/vocabulary'
import { workKindOf } from '../plan/work-kind'
import { roundsOf } from '../timeline/steps'

import type { ExerciseLibrary } from '../exercise/library'
import type { Exercise } from '../exercise/schema'
import type { Muscle } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'

export const MAJOR_AREAS = ['chest', 'back', 'shoulders', 'quads', 'hips'] as const
export const AREAS = [...MAJOR_AREAS, 'core'] as const

/** What a week is judged by. Hamstrings and glutes share most of their lifts, so they count as one. */
export type Area = typeof AREAS[number]

export const AREA_LABELS: Record<Area, string> = {
  chest: MUSCLE_LABELS.chest,
  back: MUSCLE_LABELS.back,
  shoulders: MUSCLE_LABELS.shoulders,
  quads: MUSCLE_LABELS.quads,
  hips: 'Hamstrings and glutes',
  core: MUSCLE_LABELS.core,
}

export interface MuscleWeek {
  /** A set in which the muscle only helps counts half. */
  sets: number
  directSets: number
  /** Sessions that train it, with sets or with interval rounds. */
  days: number
}

type Sessions = readonly { items: readonly PlanItem[] }[]

const INDIRECT_SHARE = 0.5

export function areaOf(muscle: Muscle): Area | Muscle {
  return muscle === 'hamstrings' || muscle === 'glutes' ? 'hips' : muscle
}

/** Cardio and stretches are never sets, however they are written down. */
export function isLifting(item: PlanItem, exercise: Exercise): boolean {
  return workKindOf(item) === 'sets' && exercise.pattern !== 'cardio' && exercise.pattern !== 'mobility'
}

/** How much one set counts for each muscle that it works. */
export function sharesOf(exercise: Exercise, keyOf: (muscle: Muscle) => string): Map<string, number> {
  const shares = new Map(exercise.secondaryMuscles.map(muscle => [keyOf(muscle), INDIRECT_SHARE]))
  return shares.set(keyOf(exercise.muscleGroup), 1)
}

function tally<Key extends string>(
  keys: readonly Key[],
  keyOf: (muscle: Muscle) => string,
  sessions: Sessions,
  library: ExerciseLibrary,
): Record<Key, MuscleWeek> {
  const week = new Map<string, MuscleWeek>(keys.map(key => [key, { sets: 0, directSets: 0, days: 0 }]))
  for (const { items } of sessions) {
    const efforts = new Map<MuscleWeek, number>()
    for (const item of items) {
      const exercise = library.get(item.exerciseId)
      if (exercise && item.role === 'main')
        addItem({ item, exercise }, sharesOf(exercise, keyOf), week, efforts)
    }
    efforts.forEach((count, total) => total.days += count >= 1 ? 1 : 0)
  }
  return Object.fromEntries(week) as Record<Key, MuscleWeek>
}

function addItem(
  { item, exercise }: { item: PlanItem, exercise: Exercise },
  shares: Map<string, number>,
  week: Map<string, MuscleWeek>,
  efforts: Map<MuscleWeek, number>,
): void {
  const sets = isLifting(item, exercise) ? item.sets : 0
  const count = workKindOf(item) === 'intervals' ? item.sets * roundsOf(item) : sets
  shares.forEach((share, key) => {
    const total = week.get(key)
    if (!total)
      return
    total.sets += sets * share
    total.directSets += share === 1 ? sets : 0
    efforts.set(total, (efforts.get(total) ?? 0) + count * share)
  })
}

/** Counts the main work of the sessions as one week. Exercises that the library lacks are left out. */
export function weeklySets(sessions: Sessions, library: ExerciseLibrary): Record<Muscle, MuscleWeek> {
  return tally(MUSCLES, muscle => muscle, sessions, library)
}

export function weeklyAreas(sessions: Sessions, library: ExerciseLibrary): Record<Area, MuscleWeek> {
  return tally(AREAS, areaOf, sessions, library)
}
