export interface Range {
  readonly min: number
  readonly max: number
}

export const LIMITS = {
  name: { min: 1, max: 60 },
  note: { min: 0, max: 500 },
  sessions: { min: 1, max: 28 },
  items: { min: 1, max: 100 },
  sets: { min: 1, max: 20 },
  reps: { min: 1, max: 100 },
  workSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 600 },
  rounds: { min: 1, max: 50 },
  daysPerWeek: { min: 1, max: 7 },
  loggedKg: { min: 0, max: 1000 },
  barKg: { min: 0, max: 50 },
  loggedReps: { min: 0, max: 999 },
  bodyKg: { min: 25, max: 350 },
  bodyFatPct: { min: 2, max: 70 },
  girthCm: { min: 10, max: 250 },
} as const satisfies Record<string, Range>

export function clampTo(range: Range, value: number): number {
  return Math.min(range.max, Math.max(range.min, value))
}
