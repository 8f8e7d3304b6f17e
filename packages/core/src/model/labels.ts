import type { Effort, Equipment, Goal, HatfieldTier, Level, Method, Muscle, Role } from './vocabulary'

export const GOAL_LABELS: Record<Goal, string> = {
  lose_weight: 'Lose weight',
  build_muscle: 'Build muscle',
  tone: 'Tone up',
  fitness: 'Get fitter',
}

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
}

export const METHOD_LABELS: Record<Method, string> = {
  classic: 'Classic',
  hiit: 'HIIT',
  tabata: 'Tabata',
  hatfield: 'Hatfield',
  circuit: 'Circuit',
  supersets: 'Supersets',
}

export const ROLE_LABELS: Record<Role, string> = { warmup: 'Warm-up', main: 'Main', cooldown: 'Cool-down' }

export const EFFORT_LABELS: Record<Effort, string> = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' }

export const HATFIELD_TIER_LABELS: Record<HatfieldTier, string> = { heavy: 'Heavy', moderate: 'Moderate', slow: 'Slow' }

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  core: 'Core',
  full_body: 'Full body',
}

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  bodyweight: 'Bodyweight',
  barbell: 'Barbell',
  dumbbell: 'Dumbbells',
  kettlebell: 'Kettlebell',
  machine: 'Machines',
  cable: 'Cable',
  band: 'Band',
  bench: 'Bench',
  rack: 'Rack',
  pullup_bar: 'Pull-up bar',
  dip_bars: 'Dip bars',
  cardio_machine: 'Cardio machine',
  jump_rope: 'Jump rope',
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}
