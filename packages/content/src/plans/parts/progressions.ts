import type { Phase } from '@workout-plan/core/plan/schema'

export type Levers = Omit<Phase, 'fromWeek' | 'label' | 'note' | 'deload'>
export type Stage = Levers & { label: string }

/** A stage keeps the changes of those before it. A short plan ends before the last stages. */
export const PROGRESSIONS = {
  'add-sets': [
    { label: 'Learn the moves' },
    { label: 'A third set', sets: 1 },
    { label: 'More reps', reps: 2, workSec: 10, rounds: 2 },
    { label: 'Shorter rests', restSec: -15 },
  ],
  'add-weight': [
    { label: 'Learn the lifts' },
    { label: 'More reps', reps: 2, workSec: 10 },
    { label: 'More weight', loadPct: 5, rounds: 2 },
    { label: 'Heavier again', loadPct: 10 },
  ],
  'volume': [
    { label: 'Foundation' },
    { label: 'More sets', leadSets: 1 },
    { label: 'More reps', reps: 2, workSec: 10, rounds: 2 },
    { label: 'Final push', loadPct: 5, workSec: 15 },
  ],
  'heavier': [
    { label: 'Foundation' },
    { label: 'More sets', leadSets: 1 },
    { label: 'Heavier, fewer reps', reps: -2, loadPct: 5, workSec: 10, rounds: 2 },
    { label: 'Peak', loadPct: 8 },
  ],
  'density': [
    { label: 'Find your pace' },
    { label: 'More reps', reps: 2, workSec: 5 },
    { label: 'Shorter rests', restSec: -15, rounds: 2 },
    { label: 'More sets', leadSets: 1 },
  ],
  'tiers': [
    { label: 'Find your three weights' },
    { label: 'Add weight', loadPct: 3, workSec: 10 },
    { label: 'Heavier again', loadPct: 6, rounds: 2 },
    { label: 'Peak', loadPct: 9 },
  ],
  'add-laps': [
    { label: 'Learn the stations' },
    { label: 'Longer stations', workSec: 5, reps: 2 },
    { label: 'A third lap', sets: 1, rounds: 2 },
    { label: 'Shorter breaks', restSec: -15 },
  ],
  'faster-laps': [
    { label: 'Learn the lap' },
    { label: 'Shorter breaks', restSec: -15 },
    { label: 'Longer stations', workSec: 5, reps: 2, rounds: 2 },
    { label: 'Final push', restSec: -30, loadPct: 5 },
  ],
  'first-rounds': [
    { label: 'Find your pace' },
    { label: 'One more round', rounds: 1, reps: 2 },
    { label: 'Keep building', rounds: 2, sets: 1 },
    { label: 'Final push', rounds: 3 },
  ],
  'add-rounds': [
    { label: 'Find your pace' },
    { label: 'More rounds', rounds: 2 },
    { label: 'Keep building', rounds: 3, reps: 2, workSec: 5 },
    { label: 'Final push', rounds: 4, leadSets: 1 },
  ],
  'first-blocks': [
    { label: 'Learn the rhythm' },
    { label: 'Shorter breaks', restSec: -15, reps: 2 },
    { label: 'One more block', blocks: 1, sets: 1 },
    { label: 'Final push', restSec: -30 },
  ],
  'add-blocks': [
    { label: 'Learn the rhythm' },
    { label: 'One more block', blocks: 1 },
    { label: 'Build on it', restSec: -15, reps: 2, workSec: 5 },
    { label: 'Final push', restSec: -30, leadSets: 1 },
  ],
  // Advanced Tabata starts at the shortest break that the method allows.
  'double-blocks': [
    { label: 'Settle in' },
    { label: 'One more block', blocks: 1 },
    { label: 'Build on it', reps: 2, workSec: 5, loadPct: 5 },
    { label: 'Final push', leadSets: 1 },
  ],
} as const satisfies Record<string, readonly Stage[]>

export type ProgressionName = keyof typeof PROGRESSIONS

export interface Calendar {
  /** The week in which each stage starts. */
  stages: readonly number[]
  deloads: readonly number[]
}

export const CALENDARS = {
  4: { stages: [1, 3], deloads: [] },
  6: { stages: [1, 3, 5], deloads: [] },
  8: { stages: [1, 3, 6], deloads: [5] },
  10: { stages: [1, 3, 7, 9], deloads: [6] },
  12: { stages: [1, 4, 7, 10], deloads: [6, 12] },
} as const satisfies Record<number, Calendar>
