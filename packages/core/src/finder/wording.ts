import { LEVEL_CAPS } from '../coaching/thresholds'
import { listOf } from '../coaching/wording'
import { countOf, EQUIPMENT_LABELS, GOAL_LABELS, LEVEL_LABELS, METHOD_LABELS } from '../model/labels'

import type { Gear, Goal, Level } from '../model/vocabulary'
import type { FilterKey, FilterValues, Kit } from './filters'
import type { Focus } from './focus'

/** What training for each goal looks like, and what to expect of it. */
export const GOAL_GUIDES: Record<Goal, string> = {
  lose_weight: 'Intervals and lifting. Fitter in weeks; fat loss depends on your diet.',
  build_muscle: 'Heavy sets of 6–12 reps. Stronger in weeks, bigger in two or three months.',
  tone: 'Sets of 10–15 reps, more glutes and core. Firmer in two months or so.',
  fitness: 'Strength and cardio. Stairs and sport feel easier in a month or so.',
}

export const LEVEL_GUIDES: Record<Level, string> = {
  beginner: 'New to training, or back after a long break.',
  intermediate: 'Training regularly for six months or more, and at ease with the main lifts.',
  advanced: 'Training hard for two years or more, and used to heavy weights.',
}

export const FOCUS_LABELS: Record<Focus, string> = {
  balanced: 'Whole body',
  upper: 'Upper body',
  arms: 'Arms',
  legs: 'Legs',
  glutes: 'Glutes',
  core: 'Core',
}

const KIT_LABELS: Record<Kit, string> = { mine: 'My equipment', dumbbells: 'Dumbbells only', none: 'No equipment' }

export const FILTER_LABELS: Record<FilterKey, string> = {
  goal: 'Goal',
  level: 'Level',
  days: 'Days',
  method: 'Method',
  maxMinutes: 'Minutes',
  kit: 'Equipment',
  focus: 'Focus',
  lowImpact: 'Low impact',
  freeOnly: 'Free only',
}

const OPTION_LABELS: { [K in FilterKey]: (value: FilterValues[K]) => string } = {
  goal: goal => GOAL_LABELS[goal],
  level: level => LEVEL_LABELS[level],
  days: days => countOf(days, 'day'),
  method: method => METHOD_LABELS[method],
  maxMinutes: minutes => `Up to ${minutes} min`,
  kit: kit => KIT_LABELS[kit],
  focus: focus => FOCUS_LABELS[focus],
  lowImpact: () => FILTER_LABELS.lowImpact,
  freeOnly: () => FILTER_LABELS.freeOnly,
}

export function optionLabel<K extends FilterKey>(key: K, value: FilterValues[K]): string {
  return OPTION_LABELS[key](value)
}

export function gearInWords(gear: readonly Gear[]): string {
  return listOf(gear.map(piece => EQUIPMENT_LABELS[piece].toLowerCase()))
}

const GYM_ONLY: readonly Gear[] = ['machine', 'cable', 'rack', 'barbell', 'cardio_machine']

export function needsGym(gear: readonly Gear[]): boolean {
  return gear.some(piece => GYM_ONLY.includes(piece))
}

/** Short enough for a card. */
export function gearInBrief(gear: readonly Gear[]): string {
  if (gear.length === 0)
    return KIT_LABELS.none
  if (gear.length <= 2)
    return gear.map(piece => EQUIPMENT_LABELS[piece]).join(' + ')
  return needsGym(gear) ? 'Gym' : 'Home gym'
}

export function daysGuide(days: number, level: Level): string {
  if (days === 1)
    return 'One whole-body session. It is a start, though progress is slow.'
  if (days <= 3)
    return 'Enough for steady progress, with days to recover in between.'
  return days > LEVEL_CAPS[level].liftingDays
    ? 'Not every day will be hard: easy cardio and mobility let you recover.'
    : 'Room to split the work, so that each muscle gets more attention.'
}
