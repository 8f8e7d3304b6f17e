import { MAJOR_AREAS, weeklyAreas } from '../coaching/weekly-sets'
import { GEAR } from '../model/vocabulary'
import { applyPhase, phaseOfWeek } from '../plan/phases'
import { estimateMinutes } from '../timeline/estimate'
import { focusOf } from './focus'

import type { ExerciseLibrary } from '../exercise/library'
import type { Exercise } from '../exercise/schema'
import type { Gear, SessionKind } from '../model/vocabulary'
import type { ExpertPlan, PlanSession } from '../plan/schema'
import type { Focus } from './focus'

/** All that the finder knows of a plan. It is worked out once, when the plan is stored. Figures are for week 1. */
export interface PlanSummary extends Omit<ExpertPlan, 'sessions' | 'phases'> {
  /** A typical session, to the nearest five minutes. Easy days count only where there are no others. */
  minutes: number
  /** The longest session of any week. */
  longestMinutes: number
  weeklyMinutes: number
  days: Record<SessionKind, number>
  /** The days a week on which the least trained major muscle works. */
  timesEachMuscle: number
  /** The weekly sets of the average major muscle. */
  setsPerMuscle: number
  gear: Gear[]
  lowImpact: boolean
  focus: Focus[]
  /** Of the main work, for search. */
  exerciseIds: string[]
}

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0)
}

function toNearestFive(minutes: number): number {
  return Math.max(5, Math.round(minutes / 5) * 5)
}

function exercisesOf(sessions: readonly PlanSession[], library: ExerciseLibrary): Exercise[] {
  return sessions.flatMap(session => session.items.flatMap(item => library.get(item.exerciseId) ?? []))
}

function gearOf(sessions: readonly PlanSession[], library: ExerciseLibrary): Gear[] {
  const needed = new Set(exercisesOf(sessions, library).flatMap(exercise => exercise.needs))
  return GEAR.filter(piece => needed.has(piece))
}

export function sessionsInWeek(plan: Pick<ExpertPlan, 'sessions' | 'phases'>, week: number): PlanSession[] {
  const phase = phaseOfWeek(plan.phases, week)
  return plan.sessions.map(session => applyPhase(session, phase))
}

export function summarisePlan(plan: ExpertPlan, library: ExerciseLibrary): PlanSummary {
  const { sessions: _sessions, phases, ...header } = plan
  const minutesOf = (sessions: PlanSession[]): number[] => sessions.map(({ items }) => estimateMinutes(items, library))
  const opening = sessionsInWeek(plan, 1)
  const minutes = minutesOf(opening)
  const later = phases.filter(phase => phase.fromWeek > 1 && !phase.deload)
    .flatMap(phase => sessionsInWeek(plan, phase.fromWeek))
  const working = minutes.filter((_, index) => opening[index]?.kind !== 'easy')
  const typical = working.length > 0 ? working : minutes
  const daysOf = (kind: SessionKind): number => opening.filter(session => session.kind === kind).length
  const areas = weeklyAreas(opening, library)
  const majors = MAJOR_AREAS.map(area => areas[area])
  const main = opening.flatMap(session => session.items.filter(item => item.role === 'main'))
  return {
    ...header,
    minutes: toNearestFive(sum(typical) / typical.length),
    longestMinutes: Math.max(...minutes, ...minutesOf(later)),
    weeklyMinutes: toNearestFive(sum(minutes)),
    days: { strength: daysOf('strength'), intervals: daysOf('intervals'), easy: daysOf('easy') },
    timesEachMuscle: Math.min(...majors.map(area => area.days)),
    setsPerMuscle: Math.round(sum(majors.map(area => area.sets)) / majors.length),
    gear: gearOf(opening, library),
    lowImpact: !exercisesOf(opening, library).some(exercise => exercise.highImpact),
    focus: focusOf(opening, library),
    exerciseIds: [...new Set(main.map(item => item.exerciseId))],
  }
}
