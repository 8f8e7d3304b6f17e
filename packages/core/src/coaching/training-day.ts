import { isIntervalMethod } from '../methods/presets'
import { workKindOf } from '../plan/work-kind'
import { estimateSteps } from '../timeline/estimate'
import { isLifting } from './weekly-sets'

import type { ExerciseLibrary } from '../exercise/library'
import type { Exercise } from '../exercise/schema'
import type { Goal, Level, Method, Muscle, Role } from '../model/vocabulary'
import type { PlanItem, PlanSession } from '../plan/schema'

export interface Trainee {
  goal: Goal
  level: Level
}

export interface Move {
  item: PlanItem
  exercise: Exercise
}

/** A session with everything worked out that more than one rule asks about. */
export interface TrainingDay {
  session: PlanSession
  /** The main items whose exercise is known, in order. */
  moves: Move[]
  /** The moves that count as sets. */
  lifts: Move[]
  /** The method that most of the main work's time goes to; none on a day of steady cardio or stretching. */
  method?: Method
  type: 'lifting' | 'hard-intervals' | 'easy'
  seconds: Record<Role, number>
  directSets: Map<Muscle, number>
}

/** Intervals are hard unless they say otherwise. */
export function isHardInterval(item: PlanItem): boolean {
  return workKindOf(item) === 'intervals' && (item.effort ?? 'hard') === 'hard'
}

function methodOf({ item, exercise }: Move): Method | undefined {
  if (workKindOf(item) === 'intervals')
    return item.block?.method === 'tabata' ? 'tabata' : 'hiit'
  return isLifting(item, exercise) || item.block?.method === 'circuit' ? item.block?.method ?? 'classic' : undefined
}

function sumBy<Key>(entries: readonly (readonly [Key | undefined, number])[]): Map<Key, number> {
  const sums = new Map<Key, number>()
  for (const [key, amount] of entries) {
    if (key !== undefined)
      sums.set(key, (sums.get(key) ?? 0) + amount)
  }
  return sums
}

function typeOf(method: Method | undefined, moves: readonly Move[]): TrainingDay['type'] {
  if (method && isIntervalMethod(method))
    return moves.some(({ item }) => isHardInterval(item)) ? 'hard-intervals' : 'easy'
  return method ? 'lifting' : 'easy'
}

export function readDay(session: PlanSession, library: ExerciseLibrary): TrainingDay {
  const itemSeconds = sumBy(estimateSteps(session.items, library).map(({ step, seconds }) => [step.itemId, seconds]))
  const secondsOf = (item: PlanItem): number => itemSeconds.get(item.id) ?? 0
  const moves = session.items.flatMap((item) => {
    const exercise = library.get(item.exerciseId)
    return exercise && item.role === 'main' ? [{ item, exercise }] : []
  })
  const lifts = moves.filter(({ item, exercise }) => isLifting(item, exercise))
  const byMethod = sumBy(moves.map(move => [methodOf(move), secondsOf(move.item)]))
  const method = [...byMethod].sort((a, b) => b[1] - a[1])[0]?.[0]
  const byRole = sumBy(session.items.map(item => [item.role, secondsOf(item)]))
  const inRole = (role: Role): number => byRole.get(role) ?? 0
  return {
    session,
    moves,
    lifts,
    method,
    type: typeOf(method, moves),
    seconds: { warmup: inRole('warmup'), main: inRole('main'), cooldown: inRole('cooldown') },
    directSets: sumBy(lifts.map(({ item, exercise }) => [exercise.muscleGroup, item.sets])),
  }
}

export function minutesOf({ seconds }: TrainingDay): number {
  return Math.ceil((seconds.warmup + seconds.main + seconds.cooldown) / 60)
}

/** The method of most days; of two that tie, the one that comes first. */
export function commonestMethod(days: readonly { method?: Method }[]): Method {
  const methods = days.flatMap(day => day.method ?? [])
  const count = (method: Method): number => methods.filter(other => other === method).length
  return methods.reduce((best, method) => count(method) > count(best) ? method : best, methods[0] ?? 'classic')
}
