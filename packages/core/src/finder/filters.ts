import { hasGearFor } from '../exercise/library'
import { GEAR, GOALS, LEVELS, METHODS } from '../model/vocabulary'
import { FOCUS_AREAS } from './focus'

import type { Tier } from '../account/schema'
import type { Gear, Goal, Level, Method } from '../model/vocabulary'
import type { Focus } from './focus'
import type { PlanSummary } from './summary'

export const KITS = ['mine', 'dumbbells', 'none'] as const
export type Kit = typeof KITS[number]

/** Who is looking: their answers to the onboarding, their equipment if they have named it, and their tier. */
export interface Seeker {
  goal: Goal
  level: Level
  daysPerWeek: number
  gear?: readonly Gear[]
  tier: Tier
}

export interface FilterValues {
  goal: Goal
  level: Level
  days: number
  method: Method
  maxMinutes: number
  kit: Kit
  focus: Focus
  lowImpact: true
  freeOnly: true
}

export type FilterKey = keyof FilterValues
export type PlanFilters = Partial<FilterValues>

export const FILTER_OPTIONS: { [K in FilterKey]: readonly FilterValues[K][] } = {
  goal: GOALS,
  level: LEVELS,
  days: [1, 2, 3, 4, 5, 6, 7],
  method: METHODS,
  maxMinutes: [30, 45, 60],
  kit: KITS,
  focus: FOCUS_AREAS,
  lowImpact: [true],
  freeOnly: [true],
}

export const FILTER_KEYS = Object.keys(FILTER_OPTIONS) as FilterKey[]

export function gearOfKit(kit: Kit, seeker: Seeker): readonly Gear[] {
  if (kit === 'mine')
    return seeker.gear ?? GEAR
  return kit === 'dumbbells' ? ['dumbbell'] : []
}

const TESTS: { [K in FilterKey]: (plan: PlanSummary, value: FilterValues[K], seeker: Seeker) => boolean } = {
  goal: (plan, goal) => plan.goal === goal,
  level: (plan, level) => plan.level === level,
  days: (plan, days) => plan.daysPerWeek === days,
  method: (plan, method) => plan.method === method,
  maxMinutes: (plan, minutes) => plan.longestMinutes <= minutes,
  kit: (plan, kit, seeker) => hasGearFor(plan.gear, gearOfKit(kit, seeker)),
  focus: (plan, focus) => plan.focus.includes(focus),
  lowImpact: plan => plan.lowImpact,
  freeOnly: plan => plan.isFree,
}

function passes<K extends FilterKey>(plan: PlanSummary, key: K, value: PlanFilters[K], seeker: Seeker): boolean {
  return value === undefined || TESTS[key](plan, value as FilterValues[K], seeker)
}

export function openingFilters({ goal, level, daysPerWeek }: Seeker): PlanFilters {
  return { goal, level, days: daysPerWeek }
}

export function activeKeys(filters: PlanFilters): FilterKey[] {
  return FILTER_KEYS.filter(key => filters[key] !== undefined)
}

export function failedKeys(plan: PlanSummary, filters: PlanFilters, seeker: Seeker): FilterKey[] {
  return FILTER_KEYS.filter(key => !passes(plan, key, filters[key], seeker))
}

export function filterPlans(plans: readonly PlanSummary[], filters: PlanFilters, seeker: Seeker): PlanSummary[] {
  const keys = activeKeys(filters)
  return plans.filter(plan => keys.every(key => passes(plan, key, filters[key], seeker)))
}

export interface OptionCounts<K extends FilterKey> {
  /** With this filter off. */
  any: number
  options: { value: FilterValues[K], count: number }[]
}

/** How many plans each option of one filter would leave, with the other filters as they are. */
export function countOptions<K extends FilterKey>(
  plans: readonly PlanSummary[],
  key: K,
  filters: PlanFilters,
  seeker: Seeker,
): OptionCounts<K> {
  const others = filterPlans(plans, { ...filters, [key]: undefined }, seeker)
  const options = FILTER_OPTIONS[key].map(value => ({
    value,
    count: others.filter(plan => TESTS[key](plan, value, seeker)).length,
  }))
  return { any: others.length, options }
}
