import { countOf, EQUIPMENT_LABELS, GOAL_LABELS, LEVEL_LABELS, METHOD_LABELS } from '../model/labels'
import { mixOfDays, timesInWords } from './reasons'
import { FOCUS_LABELS } from './wording'

import type { PlanSummary } from './summary'

export interface ComparisonRow {
  label: string
  values: [string, string]
  differs: boolean
}

const FACTS: Record<string, (plan: PlanSummary) => string> = {
  'Goal': plan => GOAL_LABELS[plan.goal],
  'Level': plan => LEVEL_LABELS[plan.level],
  'Method': plan => METHOD_LABELS[plan.method],
  'Length': plan => countOf(plan.weeks, 'week'),
  'The week': mixOfDays,
  'A typical session': plan => `About ${plan.minutes} min`,
  'The longest session': plan => `${plan.longestMinutes} min`,
  'Time a week': plan => `${plan.weeklyMinutes} min`,
  'Every major muscle': plan => plan.timesEachMuscle > 0 ? `Trained ${timesInWords(plan.timesEachMuscle)} a week` : '–',
  'Focus': plan => plan.focus.map(focus => FOCUS_LABELS[focus]).join(', '),
  'Impact': plan => plan.lowImpact ? 'Low impact' : 'Includes high impact',
  'Equipment': plan => plan.gear.map(piece => EQUIPMENT_LABELS[piece]).join(', ') || 'None',
}

export function comparePlans(left: PlanSummary, right: PlanSummary): ComparisonRow[] {
  return Object.entries(FACTS).map(([label, describe]) => {
    const values: [string, string] = [describe(left), describe(right)]
    return { label, values, differs: values[0] !== values[1] }
  })
}
