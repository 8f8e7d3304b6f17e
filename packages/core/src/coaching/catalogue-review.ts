import { METHOD_LABELS } from '../model/labels'
import { applyPhase } from '../plan/phases'
import { expertPlanSchema } from '../plan/schema'
import { reviewLevel } from './exercise-rules'
import { flag } from './finding'
import { reviewLevelFormats } from './level-formats'
import { reviewMethods } from './method-rules'
import { reviewPhases } from './phase-rules'
import { reviewEachDay, reviewTraining } from './review'
import { isWithin, MIN_SESSION_MINUTES, PLAN_WEEKS } from './thresholds'
import { minutesOf, readDay } from './training-day'
import { spanOf } from './wording'

import type { ExerciseLibrary } from '../exercise/library'
import type { ExpertPlan, Phase } from '../plan/schema'
import type { Finding } from './finding'
import type { TrainingDay } from './training-day'

function validity(plan: ExpertPlan, library: ExerciseLibrary): Finding[] {
  const issues = expertPlanSchema.safeParse(plan).error?.issues ?? []
  const unknown = plan.sessions.flatMap(session => session.items).filter(item => !library.has(item.exerciseId))
  return [
    ...issues.flatMap(issue => flag(true, 'invalid-plan', `${issue.path.join('.')}: ${issue.message}`)),
    ...unknown.flatMap(item => flag(true, 'invalid-plan', `Unknown exercise “${item.exerciseId}”.`, item.id)),
  ]
}

function outline({ sessions, daysPerWeek, weeks, phases }: ExpertPlan): Finding[] {
  const days = new Set(sessions.flatMap(session => session.day ?? []))
  const hasOneEachDay = sessions.length === daysPerWeek && days.size === daysPerWeek
  const phasesInOrder = phases.every(({ fromWeek }, index) =>
    fromWeek <= weeks && (index === 0 ? fromWeek === 1 : fromWeek > (phases[index - 1]?.fromWeek ?? 0)))
  return [
    ...flag(!hasOneEachDay, 'session-days', `The plan needs one session on each of ${daysPerWeek} different days.`),
    ...flag(!isWithin(PLAN_WEEKS, weeks), 'plan-length', `A plan lasts ${spanOf(PLAN_WEEKS)} weeks.`),
    ...flag(!phasesInOrder, 'plan-length', 'Phases start in week 1 and follow in order within the plan’s weeks.'),
  ]
}

function namesItsMethod({ method }: ExpertPlan, days: readonly TrainingDay[]): Finding[] {
  const hard = days.filter(day => day.type !== 'easy')
  const matching = hard.filter(day => day.method === method).length
  const message = `Fewer than half of the hard days use the plan’s method, ${METHOD_LABELS[method]}.`
  return flag(matching === 0 || matching * 2 < hard.length, 'method-mismatch', message)
}

function firstPhaseDay(day: TrainingDay, { level }: ExpertPlan, library: ExerciseLibrary): Finding[] {
  const aside = day.session.items.flatMap((item) => {
    const exercise = library.get(item.exerciseId)
    return exercise && item.role !== 'main' ? [{ item, exercise }] : []
  })
  const tooShort = `A session takes at least ${MIN_SESSION_MINUTES} minutes.`
  return [
    ...flag(minutesOf(day) < MIN_SESSION_MINUTES, 'session-too-short', tooShort),
    ...aside.flatMap(move => reviewLevel(move, level)),
    ...reviewMethods(day),
    ...reviewLevelFormats(day, level),
  ]
}

/** Every rule. A finding that holds in several phases is reported once, as it reads in the first of them. */
export function reviewCataloguePlan(plan: ExpertPlan, library: ExerciseLibrary): Finding[] {
  const invalid = validity(plan, library)
  if (invalid.length > 0)
    return invalid
  const daysIn = (phase?: Phase): TrainingDay[] =>
    plan.sessions.map(session => readDay(applyPhase(session, phase), library))
  const first = daysIn(plan.phases[0])
  const later = plan.phases.slice(1).filter(phase => !phase.deload).map(daysIn)
  const training = [first, ...later].flatMap(days => reviewTraining({ ...plan, days }, library))
  const isSame = (a: Finding, b: Finding): boolean =>
    a.code === b.code && a.sessionId === b.sessionId && a.itemId === b.itemId
  return [
    ...outline(plan),
    ...training.filter(finding => training.find(other => isSame(other, finding)) === finding),
    ...reviewPhases(plan, library),
    ...reviewEachDay(first, day => firstPhaseDay(day, plan, library)),
    ...namesItsMethod(plan, first),
  ]
}
