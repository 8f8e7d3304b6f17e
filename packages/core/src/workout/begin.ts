import { buildLibrary, exerciseName } from '../exercise/library'
import { adviseLoad } from '../load/advice'
import { NO_HISTORY } from '../load/history'
import { nearestWeight } from '../load/weight-steps'
import { NO_PLAN_ID } from '../model/vocabulary'
import { effortKey } from '../timeline/steps'
import { effortsOfItem } from './progress'
import { valuesOf } from './set-values'
import { exerciseOf, historyOf } from './workout'

import type { ExerciseLibrary } from '../exercise/library'
import type { Advice } from '../load/advice'
import type { ExerciseHistory } from '../load/history'
import type { Gym } from '../load/weight-steps'
import type { PlanItem, PlanSession } from '../plan/schema'
import type { Briefing, Workout } from './workout'

export interface Beginning extends Pick<Workout, 'id' | 'week' | 'loadPct' | 'startedAtMs' | 'localDate'> {
  plan?: { id: string, name: string }
  session: Pick<PlanSession, 'id' | 'name' | 'items'>
  briefings: Briefing[]
  gym: Gym
}

/** An exercise that the library has lost still plays, as a plain weighted one. */
export function briefingOf(id: string, library: ExerciseLibrary, history: ExerciseHistory = NO_HISTORY): Briefing {
  const standIn = { id, name: exerciseName(library, id), muscleGroup: 'full_body', equipment: 'bodyweight' } as const
  const source = library.has(id) ? library : buildLibrary([], [{ ...standIn, loadKind: 'external', updatedAt: '' }])
  return { exercise: source.get(id)!, history }
}

export function indexBriefings(briefings: readonly Briefing[]): Record<string, Briefing> {
  return Object.fromEntries(briefings.map(briefing => [briefing.exercise.id, briefing]))
}

function adviceFor(workout: Workout, item: PlanItem, gym: Gym): Advice | undefined {
  const { localDate, loadPct } = workout
  const exercise = exerciseOf(workout, item)
  return adviseLoad({ item, exercise, history: historyOf(workout, item), gym, localDate, loadPct })
}

/** A Hatfield tier never borrows another tier's weight, so its first time is filled in from the estimate. */
function withTierEstimates(workout: Workout, gym: Gym): Workout {
  const typed = workout.items.filter(item => item.tier).flatMap((item) => {
    const advice = adviceFor(workout, item, gym)
    const key = effortKey({ itemId: item.id, setIndex: 0, round: 0 })
    return advice?.reason === 'estimate' ? [[key, { loadKg: advice.loadKg }] as const] : []
  })
  return { ...workout, typed: Object.fromEntries(typed) }
}

/** A plan's own warm-up sets take half of the lift's weight, and then three quarters. */
function withRampLoads(workout: Workout, gym: Gym): Workout {
  const typed = workout.items.filter(item => item.role === 'warmup' && item.reps !== undefined).flatMap((item) => {
    const { loadKind, equipment } = exerciseOf(workout, item)
    const lift = workout.items.find(other => other.role === 'main' && other.exerciseId === item.exerciseId)
    const workingKg = lift && valuesOf(workout, { itemId: lift.id, setIndex: 0, round: 0 }).loadKg
    if (!workingKg || loadKind !== 'external')
      return []
    return effortsOfItem(item).map((ref) => {
      const loadKg = nearestWeight(workingKg * (ref.setIndex === 0 ? 0.5 : 0.75), equipment, gym)
      return [effortKey(ref), { loadKg: Math.min(loadKg, workingKg) }] as const
    })
  })
  return { ...workout, typed: { ...workout.typed, ...Object.fromEntries(typed) } }
}

export function beginWorkout({ plan, session, briefings, gym, ...facts }: Beginning): Workout {
  const workout: Workout = {
    ...facts,
    planId: plan?.id ?? NO_PLAN_ID,
    planName: plan?.name ?? 'No plan',
    sessionId: plan ? session.id : NO_PLAN_ID,
    sessionName: session.name,
    basis: { planned: session.items, briefings: indexBriefings(briefings) },
    items: session.items,
    typed: {},
    done: {},
    unconfirmed: [],
  }
  return withRampLoads(withTierEstimates(workout, gym), gym)
}
