import { applyPhase, phaseOfWeek } from '../plan/phases'
import { workKindOf } from '../plan/work-kind'
import { roundsOf } from '../timeline/steps'
import { flag } from './finding'
import { DELOAD, isWithin } from './thresholds'

import type { ExerciseLibrary } from '../exercise/library'
import type { ExpertPlan, Phase, PlanItem } from '../plan/schema'
import type { Finding } from './finding'

function workOf({ sessions }: ExpertPlan, phase?: Phase): PlanItem[] {
  return sessions
    .flatMap(session => session.kind === 'easy' ? [] : applyPhase(session, phase).items)
    .filter(item => item.role === 'main' && workKindOf(item) !== 'steady')
}

function total(items: readonly PlanItem[], amountOf: (item: PlanItem) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0)
}

function effortsOf(item: PlanItem): number {
  return item.sets * roundsOf(item)
}

/** Each measure rises as the work gets harder. */
function demands(plan: ExpertPlan, phase: Phase, library: ExerciseLibrary): number[] {
  const work = workOf(plan, phase)
  const isLoaded = work.some(item => library.get(item.exerciseId)?.loadKind === 'external')
  return [
    total(work, effortsOf),
    total(work, item => item.reps ?? item.workSec ?? 0),
    -total(work, item => item.restSec + (item.setRestSec ?? 0)),
    isLoaded ? phase.loadPct ?? 0 : 0,
  ]
}

function progression(plan: ExpertPlan, library: ExerciseLibrary): Finding[] {
  const working = plan.phases.filter(phase => !phase.deload)
  const measured = working.map(phase => demands(plan, phase, library))
  return [
    ...flag(working.length < 2, 'no-progression', 'The plan never gets harder.'),
    ...working.flatMap((phase, index) => {
      const isHarder = measured[index]?.some((demand, at) => demand > (measured[index - 1]?.[at] ?? -Infinity))
      return flag(!isHarder, 'no-progression', `“${phase.label}” is no harder than the phase before it.`)
    }),
  ]
}

function longestRunWithoutDeload({ weeks, phases }: ExpertPlan): number {
  let longest = 0
  for (let week = 1, run = 0; week <= weeks; week++) {
    run = phaseOfWeek(phases, week)?.deload ? 0 : run + 1
    longest = Math.max(longest, run)
  }
  return longest
}

function deloads(plan: ExpertPlan): Finding[] {
  const isDue = plan.level !== 'beginner' && plan.weeks >= DELOAD.fromPlanWeeks
  const overdue = isDue && longestRunWithoutDeload(plan) >= DELOAD.everyWeeks
  return [
    ...flag(overdue, 'no-deload', `The plan needs a lighter week at least every ${DELOAD.everyWeeks} weeks.`),
    ...plan.phases.filter(phase => phase.deload).flatMap((phase) => {
      const cut = 1 - total(workOf(plan, phase), effortsOf) / total(workOf(plan), effortsOf)
      const message = `“${phase.label}” drops ${Math.round(cut * 100)} % of the sets, not a third to a half.`
      return flag(!isWithin(DELOAD.cut, cut), 'deload-size', message)
    }),
  ]
}

/** Rule 8. */
export function reviewPhases(plan: ExpertPlan, library: ExerciseLibrary): Finding[] {
  return [...progression(plan, library), ...deloads(plan)]
}
