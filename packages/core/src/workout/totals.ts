import type { SetLog } from './log-schema'

export function volumeKg(sets: readonly SetLog[]): number {
  return sets.reduce((total, set) => total + (set.weightKg ?? 0) * (set.reps ?? 0), 0)
}

/** A set of 0 reps was a failed attempt, so it is no best. 0 means that no weight was lifted. */
export function bestWeightKg(sets: readonly SetLog[]): number {
  return sets.reduce((best, set) => set.reps === 0 ? best : Math.max(best, set.weightKg ?? 0), 0)
}

export function setsByExercise(sets: readonly SetLog[]): Map<string, SetLog[]> {
  const grouped = new Map<string, SetLog[]>()
  for (const set of sets) {
    const group = grouped.get(set.exerciseId) ?? []
    group.push(set)
    grouped.set(set.exerciseId, group)
  }
  return grouped
}
