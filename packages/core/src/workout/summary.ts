import { countOf } from '../model/labels'
import { formatDuration } from '../units/duration'
import { formatWeight, shownWeight } from '../units/weight'
import { bestWeightKg, setsByExercise } from './totals'

import type { ExerciseHistory } from '../load/history'
import type { Unit } from '../model/vocabulary'
import type { SetLog, WorkoutLog } from './log-schema'

export interface Gain {
  exerciseId: string
  exerciseName: string
  text: string
}

export interface ListedSet {
  set: SetLog
  /** Its place in the log. */
  index: number
  label: string
}

export interface ListedExercise {
  exerciseId: string
  exerciseName: string
  sets: ListedSet[]
}

/** A workout's length: "48 min", "1 h 5 min". */
export function formatMinutes({ startedAt, endedAt }: Pick<WorkoutLog, 'startedAt' | 'endedAt'>): string {
  const minutes = Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000))
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`
}

const BOOKEND_WORDS = { warmup: 'Warm-up', cooldown: 'Cool-down' } as const

/** A log's sets by exercise, numbered as they were done. Exercises that only warm up or cool down come last. */
export function listSets(log: WorkoutLog): ListedExercise[] {
  const rankOf = (sets: readonly SetLog[]): number => sets.some(set => set.role === 'main') ? 0 : 1
  return [...setsByExercise(log.sets)].sort(([, a], [, b]) => rankOf(a) - rankOf(b)).map(([exerciseId, sets]) => {
    const counts = { 'Warm-up': 0, 'Cool-down': 0, 'Set': 0, 'Round': 0 }
    const timedWord = sets.some(set => set.round) ? 'Round' : 'Set'
    const listed = sets.map((set) => {
      const word = set.role !== 'main' ? BOOKEND_WORDS[set.role] : set.durationSec === undefined ? 'Set' : timedWord
      return { set, index: log.sets.indexOf(set), label: `${word} ${++counts[word]}` }
    })
    return { exerciseId, exerciseName: sets[0]?.exerciseName ?? '', sets: listed }
  })
}

/** A set in a few characters, as beside an input: "50 × 10", "−30 × 8", "12 reps", "16 × 45 s". */
export function formatSetShort({ weightKg, assistKg, reps, durationSec }: SetLog, unit: Unit): string {
  const load = assistKg ? `−${shownWeight(assistKg, unit)}` : weightKg && shownWeight(weightKg, unit)
  if (reps === undefined)
    return `${load ? `${load} × ` : ''}${formatDuration(durationSec ?? 0)}`
  return load ? `${load} × ${reps}` : countOf(reps, 'rep')
}

/** A set in full: "50 kg × 10", "8 reps, 30 kg assistance", "20 s, 12 reps". */
export function formatSet(set: Pick<SetLog, 'weightKg' | 'assistKg' | 'reps' | 'durationSec'>, unit: Unit): string {
  const { weightKg, assistKg, reps, durationSec } = set
  const weight = weightKg ? formatWeight(weightKg, unit) : undefined
  const count = reps === undefined ? undefined : countOf(reps, 'rep')
  return [
    durationSec !== undefined && formatDuration(durationSec),
    weight && count ? `${weight} × ${reps}` : weight ?? count,
    assistKg && `${formatWeight(assistKg, unit)} assistance`,
  ].filter(Boolean).join(', ')
}

function leastAssistKg(sets: readonly SetLog[]): number {
  return Math.min(...sets.filter(set => set.reps).map(set => set.assistKg ?? 0))
}

function mostReps(sets: readonly SetLog[]): number {
  return Math.max(0, ...sets.map(set => set.reps ?? 0))
}

/** Like is compared with like: a set with a set, and a round with a round of the same length. */
function describeMoreReps(sets: readonly SetLog[], recent: ExerciseHistory['recent']): string | undefined {
  const reps = mostReps(sets)
  const seconds = sets.find(set => set.reps === reps)?.durationSec
  const before = recent.map(past => past.sets.filter(set => set.durationSec === seconds)).find(mostReps) ?? []
  const isUnloaded = [...sets, ...before].every(set => !set.weightKg && !set.assistKg)
  return isUnloaded && before.length > 0 && reps > mostReps(before)
    ? `More reps: ${reps}, up from ${mostReps(before)} last time`
    : undefined
}

function describeGain(sets: readonly SetLog[], { bestKg, recent }: ExerciseHistory, unit: Unit): string | undefined {
  const before = recent[0]?.sets ?? []
  const todayKg = bestWeightKg(sets)
  if (bestKg > 0 && shownWeight(todayKg, unit) > shownWeight(bestKg, unit))
    return `New best: ${formatWeight(todayKg, unit)}, up from ${formatWeight(bestKg, unit)}`
  const [assistKg, assistedBy] = [leastAssistKg(sets), leastAssistKg(before)]
  if (assistKg < assistedBy && Number.isFinite(assistedBy))
    return `Less assistance: ${formatWeight(assistKg, unit)}, down from ${formatWeight(assistedBy, unit)}`
  return describeMoreReps(sets, recent)
}

/** Where the workout beat the user's past. A first attempt beats nothing. */
export function gainsOf(log: WorkoutLog, historyOf: (exerciseId: string) => ExerciseHistory, unit: Unit): Gain[] {
  return [...setsByExercise(log.sets.filter(set => set.role === 'main'))].flatMap(([exerciseId, sets]) => {
    const text = describeGain(sets, historyOf(exerciseId), unit)
    return text ? [{ exerciseId, exerciseName: sets[0]?.exerciseName ?? '', text }] : []
  })
}
