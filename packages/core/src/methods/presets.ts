import type { Effort, Level, Method } from '../model/vocabulary'

export type IntervalMethod = Extract<Method, 'tabata' | 'hiit'>

export interface Interval {
  workSec: number
  restSec: number
  /** Of the whole block, shared between its exercises. */
  rounds: number
}

export interface HiitPreset extends Interval {
  id: string
  name: string
  level: Level
  warmUpSec: number
}

export const TABATA: Interval = { workSec: 20, restSec: 10, rounds: 8 }
export const TABATA_EXERCISE_COUNTS: readonly number[] = [1, 2, 4]
export const TABATA_BLOCK_REST_SEC = 60
export const WARM_UP_SEC = 300
export const COOL_DOWN_SEC = 180

function hiit(name: string, level: Level, timing: [number, number, number], warmUpSec = WARM_UP_SEC): HiitPreset {
  const [workSec, restSec, rounds] = timing
  return { id: `${workSec}-${restSec}`, name, level, workSec, restSec, rounds, warmUpSec }
}

export const DEFAULT_HIIT = hiit('30/30', 'intermediate', [30, 30, 10])

export const HIIT_PRESETS: readonly HiitPreset[] = [
  hiit('20/40', 'beginner', [20, 40, 8]),
  DEFAULT_HIIT,
  hiit('40/20', 'advanced', [40, 20, 12]),
  hiit('10 × 1 min', 'intermediate', [60, 60, 10]),
  hiit('4 × 4 min', 'advanced', [240, 180, 4], 2 * WARM_UP_SEC),
  hiit('Sprints', 'advanced', [30, 240, 4], 2 * WARM_UP_SEC),
]

export const CIRCUIT = { laps: 3, workSec: 40, restSec: 20, lapRestSec: 60 } as const
export const SUPERSET = { sets: 3, reps: 10, repsMax: 12, restInsideSec: 0, restAfterSec: 90 } as const
export const STRAIGHT_SETS = { sets: 3, reps: 8, repsMax: 12, restSec: 90 } as const

export const GET_READY_CHOICES = [0, 5, 10] as const

/** The talk test: how hard to go, for someone without a heart-rate strap. */
export const EFFORT_WORDS: Record<Effort, string> = {
  easy: 'You can chat freely',
  moderate: 'You can speak in short sentences',
  hard: 'You can speak only a few words',
}

export function isIntervalMethod(method: Method): method is IntervalMethod {
  return method === 'tabata' || method === 'hiit'
}

export function matchingPreset({ workSec, restSec }: Omit<Interval, 'rounds'>): HiitPreset | undefined {
  return HIIT_PRESETS.find(preset => preset.workSec === workSec && preset.restSec === restSec)
}
