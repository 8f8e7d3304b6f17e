import type { SetLog } from '../workout/log-schema'

/** Past ten reps a set measures endurance, and Epley's formula overshoots. */
const MOST_REPS_TO_ESTIMATE_FROM = 10

function epleyFactor(reps: number): number {
  return reps === 1 ? 1 : 1 + reps / 30
}

export function oneRepMaxKg({ weightKg, reps }: Pick<SetLog, 'weightKg' | 'reps'>): number | undefined {
  return weightKg && reps && reps <= MOST_REPS_TO_ESTIMATE_FROM ? weightKg * epleyFactor(reps) : undefined
}

export function bestOneRepMaxKg(sets: readonly Pick<SetLog, 'weightKg' | 'reps'>[]): number | undefined {
  return Math.max(0, ...sets.map(set => oneRepMaxKg(set) ?? 0)) || undefined
}

export function loadForReps(maxKg: number, reps: number): number {
  return maxKg / epleyFactor(reps)
}
