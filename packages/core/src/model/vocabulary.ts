// Kept apart from the schemas, so that a screen can list choices without loading zod.

export const GOALS = ['lose_weight', 'build_muscle', 'tone', 'fitness'] as const
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const
export const METHODS = ['classic', 'hiit', 'tabata', 'hatfield', 'circuit', 'supersets'] as const
export const UNITS = ['kg', 'lb'] as const
export const ROLES = ['warmup', 'main', 'cooldown'] as const
export const EFFORTS = ['easy', 'moderate', 'hard'] as const
export const HATFIELD_TIERS = ['heavy', 'moderate', 'slow'] as const
export const SESSION_KINDS = ['strength', 'intervals', 'easy'] as const
export const LOAD_KINDS = ['external', 'bodyweight', 'assisted'] as const

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'core',
  'full_body',
] as const

/** What a gym can have or lack. */
export const GEAR = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'machine',
  'cable',
  'band',
  'bench',
  'rack',
  'pullup_bar',
  'dip_bars',
  'cardio_machine',
  'jump_rope',
] as const

export const EQUIPMENT = ['bodyweight', ...GEAR] as const

export const PATTERNS = [
  'squat',
  'lunge',
  'hinge',
  'bridge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'fly',
  'rear_fly',
  'raise',
  'shrug',
  'arm_curl',
  'arm_extension',
  'leg_curl',
  'leg_extension',
  'abduction',
  'calf_raise',
  'brace',
  'crunch',
  'twist',
  'carry',
  'jump',
  'cardio',
  'mobility',
  'other',
] as const

export type Goal = typeof GOALS[number]
export type Level = typeof LEVELS[number]
export type Method = typeof METHODS[number]
export type Unit = typeof UNITS[number]
export type Role = typeof ROLES[number]
export type Effort = typeof EFFORTS[number]
export type HatfieldTier = typeof HATFIELD_TIERS[number]
export type SessionKind = typeof SESSION_KINDS[number]
export type LoadKind = typeof LOAD_KINDS[number]
export type Muscle = typeof MUSCLES[number]
export type Gear = typeof GEAR[number]
export type Equipment = typeof EQUIPMENT[number]
export type Pattern = typeof PATTERNS[number]

/** The plan and session id of a workout that belongs to no plan. */
export const NO_PLAN_ID = 'none'
