import type { Gear } from '@workout-plan/core/model/vocabulary'

const MACHINES = ['machine', 'cable', 'cardio_machine'] as const

/** What a plan may use. The floor is always there. */
export const KITS = {
  'gym': [...MACHINES, 'dumbbell', 'bench', 'barbell', 'rack', 'pullup_bar', 'dip_bars'],
  'gym-no-barbell': [...MACHINES, 'dumbbell', 'bench'],
  'machines': MACHINES,
  'barbell': ['barbell', 'rack', 'bench', 'pullup_bar'],
  'dumbbells-bench': ['dumbbell', 'bench'],
  'dumbbells': ['dumbbell'],
  'kettlebell': ['kettlebell'],
  'kettlebell-bar': ['kettlebell', 'pullup_bar'],
  'bands': ['band'],
  'bars': ['pullup_bar', 'dip_bars'],
  'rope': ['jump_rope'],
  'none': [],
} as const satisfies Record<string, readonly Gear[]>

export type KitName = keyof typeof KITS
