import { countOf, GOAL_LABELS, LEVEL_LABELS, METHOD_LABELS } from '../model/labels'
import { LEVELS } from '../model/vocabulary'
import { failedKeys, gearOfKit } from './filters'
import { FOCUS_LABELS, gearInWords } from './wording'

import type { Gear } from '../model/vocabulary'
import type { FilterKey, FilterValues, PlanFilters, Seeker } from './filters'
import type { PlanSummary } from './summary'

interface Gap<Value> {
  /** How much the gap matters. A plan that asks too much of someone costs more than one that asks too little. */
  cost: (plan: PlanSummary, wanted: Value, seeker: Seeker) => number
  words: (plan: PlanSummary, wanted: Value, seeker: Seeker) => string
}

function lopsided(excess: number, costOver: number, costUnder: number): number {
  return excess > 0 ? excess * costOver : -excess * costUnder
}

function missingGear(plan: PlanSummary, gear: readonly Gear[]): Gear[] {
  return plan.gear.filter(piece => !gear.includes(piece))
}

const GAPS: { [K in FilterKey]: Gap<FilterValues[K]> } = {
  goal: {
    cost: () => 30,
    words: (plan, goal) => `Its goal is “${GOAL_LABELS[plan.goal]}”, not “${GOAL_LABELS[goal]}”`,
  },
  level: {
    cost: (plan, level) => lopsided(LEVELS.indexOf(plan.level) - LEVELS.indexOf(level), 34, 16),
    words: (plan, level) => `${LEVEL_LABELS[plan.level]} level, not ${level}`,
  },
  days: {
    cost: (plan, days) => lopsided(plan.daysPerWeek - days, 7, 4),
    words: (plan, days) => `${countOf(plan.daysPerWeek, 'day')} a week, not ${days}`,
  },
  method: {
    cost: () => 10,
    words: (plan, method) => `${METHOD_LABELS[plan.method]}, not ${METHOD_LABELS[method]}`,
  },
  maxMinutes: {
    cost: (plan, minutes) => 3 + (plan.longestMinutes - minutes) / 2,
    words: (plan, minutes) => `Sessions take up to ${plan.longestMinutes} min, not ${minutes}`,
  },
  kit: {
    cost: (plan, kit, seeker) => 16 + 2 * missingGear(plan, gearOfKit(kit, seeker)).length,
    words: (plan, kit, seeker) => `Needs more equipment: ${gearInWords(missingGear(plan, gearOfKit(kit, seeker)))}`,
  },
  focus: {
    cost: () => 6,
    words: (plan, focus) => focus === 'balanced'
      ? `Leans towards ${FOCUS_LABELS[plan.focus[0] ?? focus].toLowerCase()}`
      : `No extra work for ${FOCUS_LABELS[focus].toLowerCase()}`,
  },
  lowImpact: { cost: () => 20, words: () => 'Includes high-impact moves' },
  freeOnly: { cost: () => 60, words: () => 'A premium plan' },
}

function gapOf<K extends FilterKey>(key: K): Gap<PlanFilters[K]> {
  return GAPS[key] as Gap<PlanFilters[K]>
}

/** 0 for a plan that passes every filter. */
export function distance(plan: PlanSummary, filters: PlanFilters, seeker: Seeker): number {
  return failedKeys(plan, filters, seeker).reduce((sum, key) => sum + gapOf(key).cost(plan, filters[key], seeker), 0)
}

/** One line for each filter that the plan fails. */
export function differences(plan: PlanSummary, filters: PlanFilters, seeker: Seeker): string[] {
  return failedKeys(plan, filters, seeker).map(key => gapOf(key).words(plan, filters[key], seeker))
}
