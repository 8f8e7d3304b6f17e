import type { PlanItem } from '../plan/schema'
import type { SetLog, WorkoutLog } from '../workout/log-schema'

/** An exercise's sets in one saved workout, without the warm-up sets. */
export interface Performance {
  localDate: string
  /** The change of load that the plan's phase asked for on that day. */
  loadPct?: number
  sets: SetLog[]
}

export interface ExerciseHistory {
  /** Newest first: the last workout for each way of doing it (plain, timed, each Hatfield tier). */
  recent: Performance[]
  /** The heaviest weight ever lifted; 0 when there is none. */
  bestKg: number
}

export const NO_HISTORY: ExerciseHistory = { recent: [], bestKg: 0 }

export function performanceIn({ localDate, loadPct, sets }: WorkoutLog, exerciseId: string): Performance {
  return { localDate, loadPct, sets: sets.filter(set => set.exerciseId === exerciseId && set.role !== 'warmup') }
}

/** Names how an exercise was done in a workout, so that the last time for each way can be looked up. */
export function waysOf(sets: readonly SetLog[]): string {
  const working = sets.filter(set => set.role !== 'warmup')
  return [...new Set(working.map(set => set.tier ?? (set.durationSec === undefined ? 'plain' : 'timed')))].sort().join()
}

/** What was on the bar, or the assistance. */
export function loadOf(set: Pick<SetLog, 'weightKg' | 'assistKg'>): number | undefined {
  return set.weightKg ?? set.assistKg
}

function latestWith(history: ExerciseHistory, item: PlanItem, fits: (set: SetLog) => boolean): Performance | undefined {
  const timed = item.workSec !== undefined
  for (const performance of history.recent) {
    const sets = performance.sets.filter(set => (set.durationSec !== undefined) === timed && fits(set))
    const first = sets.find(set => set.itemId === item.id) ?? sets[0]
    // An exercise can appear twice in a session, heavy and then light.
    if (first)
      return { ...performance, sets: sets.filter(set => set.itemId === first.itemId) }
  }
  return undefined
}

/** The last time that the exercise was done this way, in any plan. A Hatfield tier looks only at itself. */
export function lastPerformance(history: ExerciseHistory, item: PlanItem): Performance | undefined {
  if (item.role === 'warmup')
    return undefined
  return latestWith(history, item, set => set.tier === item.tier)
    ?? (item.tier ? undefined : latestWith(history, item, () => true))
}
