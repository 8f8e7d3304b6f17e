import { listOf } from '../coaching/wording'
import { hasGearFor } from '../exercise/library'
import { countOf } from '../model/labels'
import { differences } from './differences'
import { wishesOf } from './ranking'
import { FOCUS_LABELS } from './wording'

import type { PlanFilters, Seeker } from './filters'
import type { PlanSummary } from './summary'

export function timesInWords(times: number): string {
  return ['', 'once', 'twice'][times] ?? `${times} times`
}

function shapeOfWeek(plan: PlanSummary): string {
  const shape = `${countOf(plan.daysPerWeek, 'day')}, about ${plan.minutes} min`
  return plan.timesEachMuscle > 0 ? `${shape}, every major muscle ${timesInWords(plan.timesEachMuscle)} a week` : shape
}

export function mixOfDays({ days }: PlanSummary): string {
  const kinds = [[days.strength, 'strength day'], [days.intervals, 'interval day'], [days.easy, 'easy day']] as const
  return listOf(kinds.filter(([count]) => count > 0).map(([count, name]) => countOf(count, name)))
}

/** The figure that matters most for the plan's goal. */
function servesGoal(plan: PlanSummary): string {
  const wantsSets = plan.goal === 'build_muscle' || plan.goal === 'tone'
  return wantsSets && plan.setsPerMuscle > 0
    ? `About ${countOf(plan.setsPerMuscle, 'set')} a week for each major muscle`
    : `${plan.weeklyMinutes} active minutes a week, from ${mixOfDays(plan)}`
}

function suitsGear(plan: PlanSummary, seeker: Seeker): string | undefined {
  if (plan.gear.length === 0)
    return 'Needs no equipment'
  return seeker.gear && hasGearFor(plan.gear, seeker.gear) ? 'Uses only equipment that you have' : undefined
}

/** Why a plan fits, in plain words. Every figure comes from the plan's sessions. */
export function reasonsFor(plan: PlanSummary, filters: PlanFilters, seeker: Seeker): string[] {
  const emphases = plan.focus.filter(focus => focus !== 'balanced').map(focus => FOCUS_LABELS[focus].toLowerCase())
  const caresForImpact = filters.lowImpact || seeker.level === 'beginner'
  return [
    shapeOfWeek(plan),
    servesGoal(plan),
    suitsGear(plan, seeker),
    emphases.length > 0 ? `Extra work for ${listOf(emphases)}` : undefined,
    plan.lowImpact && caresForImpact ? 'Low impact: no jumping' : undefined,
    plan.isFree && seeker.tier === 'trial' ? 'Stays free after your trial' : undefined,
  ].filter(reason => reason !== undefined)
}

const NOTICEABLE_GROWTH_MIN = 15

/** What the user gives up with this plan. Its level is always held against their own, whatever the filter says. */
export function compromisesOf(plan: PlanSummary, filters: PlanFilters, seeker: Seeker): string[] {
  const gaps = differences(plan, { ...wishesOf(filters, seeker), level: seeker.level }, seeker)
  const grows = filters.maxMinutes === undefined && plan.longestMinutes >= plan.minutes + NOTICEABLE_GROWTH_MIN
  return [
    ...gaps,
    ...grows ? [`Its longest session takes ${plan.longestMinutes} min`] : [],
    ...plan.daysPerWeek === 1 ? ['One day a week brings slow progress; two bring much more'] : [],
  ]
}
