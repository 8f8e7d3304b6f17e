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

export function durationSecOf({ startedAt, endedAt }: Pick<WorkoutLog, 'startedAt' | 'endedAt'>): number {
  return Math.max(0, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 1000))
}

/** A set in a few characters, as beside an input: "50 × 10", "−30 × 8", "12 reps", "16 × 45 s". */
export function formatSetShort({ weightKg, assistKg, reps, durationSec }: SetLog, unit: Unit): string {
  const load = assistKg ? `−${shownWeight(assistKg, unit)}` : weightKg && shownWeight(weightKg, unit)
  if (reps === undefined)
    return `${load ? `${load} × ` : ''}${formatDuration(durationSec ?? 0)}`
  return load ? `${load} × ${reps}` : `${reps} ${reps === 1 ? 'rep' : 'reps'}`
}

/** A set in full: "50 kg × 10", "8 reps, 30 kg assistance", "20 s, 12 reps". */
export function formatSet(set: Pick<SetLog, 'weightKg' | 'assistKg' | 'reps' | 'durationSec'>, unit: Unit): string {
  const { weightKg, assistKg, reps, durationSec } = set
  const weight = weightKg ? formatWeight(weightKg, unit) : undefined
  const count = reps === undefined ? undefined : `${reps} ${reps === 1 ? 'rep' : 'reps'}`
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

function describeGain(sets: readonly SetLog[], { bestKg, recent }: ExerciseHistory, unit: Unit): string | undefined {
  const before = recent[0]?.sets ?? []
  const todayKg = bestWeightKg(sets)
  if (bestKg > 0 && shownWeight(todayKg, unit) > shownWeight(bestKg, unit))
    return `New best: ${formatWeight(todayKg, unit)}, up from ${formatWeight(bestKg, unit)}`
  const [assistKg, assistedBy] = [leastAssistKg(sets), leastAssistKg(before)]
  if (assistKg < assistedBy && Number.isFinite(assistedBy))
    return `Less assistance: ${formatWeight(assistKg, unit)}, down from ${formatWeight(assistedBy, unit)}`
  const isUnloaded = [...sets, ...before].every(set => !set.weightKg && !set.assistKg)
  return isUnloaded && mostReps(before) > 0 && mostReps(sets) > mostReps(before)
    ? `More reps: ${mostReps(sets)}, up from ${mostReps(before)} last time`
    : undefined
}

/** Where the workout beat the user's past. A first attempt beats nothing. */
export function gainsOf(log: WorkoutLog, historyOf: (exerciseId: string) => ExerciseHistory, unit: Unit): Gain[] {
  return [...setsByExercise(log.sets.filter(set => set.role === 'main'))].flatMap(([exerciseId, sets]) => {
    const text = describeGain(sets, historyOf(exerciseId), unit)
    return text ? [{ exerciseId, exerciseName: sets[0]?.exerciseName ?? '', text }] : []
  })
}
