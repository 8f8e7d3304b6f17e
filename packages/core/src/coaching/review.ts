import { reviewLevel, reviewPrescription } from './exercise-rules'
import { reviewMethods } from './method-rules'
import { reviewSession } from './session-rules'
import { commonestMethod, readDay } from './training-day'
import { reviewWeek } from './week-rules'

import type { ExerciseLibrary } from '../exercise/library'
import type { PlanSession } from '../plan/schema'
import type { Finding } from './finding'
import type { Trainee, TrainingDay } from './training-day'
import type { Week } from './week-rules'

export function reviewEachDay(days: readonly TrainingDay[], review: (day: TrainingDay) => Finding[]): Finding[] {
  return days.flatMap(day => review(day).map(finding => ({ ...finding, sessionId: day.session.id })))
}

/** The rules that hold for any week of training, in any phase but a deload. */
export function reviewTraining(week: Week, library: ExerciseLibrary): Finding[] {
  return [
    ...reviewWeek(week, library),
    ...reviewEachDay(week.days, day => [
      ...reviewSession(day, week.level),
      ...day.moves.flatMap(move => [...reviewLevel(move, week.level), ...reviewPrescription(move, week)]),
    ]),
  ]
}

/**
 * Advice on an own plan or a draft of one, for the goal and level in the profile. The sessions count as one week.
 * A session without main work is passed over, and so are the suggested days that a copy inherits.
 */
export function adviseOnPlan(sessions: readonly PlanSession[], trainee: Trainee, library: ExerciseLibrary): Finding[] {
  const days = sessions
    .map(session => readDay({ ...session, day: undefined }, library))
    .filter(day => day.moves.length > 0)
  if (days.length === 0)
    return []
  // An own plan's method is only a default, so the plan is judged by what its sessions hold.
  const week = { goal: trainee.goal, level: trainee.level, days, method: commonestMethod(days) }
  return [...reviewTraining(week, library), ...reviewEachDay(days, reviewMethods)]
}
