import fc from 'fast-check'

import { buildLibrary } from '../exercise/library'
import { METHODS } from '../model/vocabulary'
import { stepsOf } from '../timeline/steps'
import { placesOf } from '../timer/places'
import { startTimer, timedRunAt } from '../timer/timer'

import type { Method } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'
import type { EffortRef } from '../timeline/steps'
import type { Script } from '../timer/script'
import type { Timer } from '../timer/timer'

/** Its id doubles as its exercise's. */
export function timed(id: string, [workSec, restSec, rounds]: number[], rest: Partial<PlanItem> = {}): PlanItem {
  return { id, exerciseId: id, order: 0, role: 'main', sets: 1, workSec, restSec: restSec ?? 0, rounds, ...rest }
}

export function counted(id: string, sets: number, restSec: number, rest: Partial<PlanItem> = {}): PlanItem {
  return { id, exerciseId: id, order: 0, role: 'main', sets, reps: 10, restSec, ...rest }
}

export function inBlock(method: Method, ...items: PlanItem[]): PlanItem[] {
  return items.map(item => ({ ...item, block: { id: `block-${items[0]?.id}`, method } }))
}

export function timerOver(items: PlanItem[], getReadySec = 0): Timer {
  return startTimer(timedRunAt(stepsOf(items), 0), 0, getReadySec)
}

export const DEFAULT_TABATA = inBlock('tabata', timed('Squat', [20, 10, 8]))

/** Each is named as its id; only Lunge is done per side. */
export const NAMED_EXERCISES = new Map([...buildLibrary([], ['Squat', 'Burpee', 'Plank', 'Lunge'].map(name => ({
  id: name,
  name,
  muscleGroup: 'quads',
  equipment: 'bodyweight',
  loadKind: 'bodyweight',
  updatedAt: '2027-01-01T00:00:00Z',
})))].map(([id, exercise]) => [id, { ...exercise, perSide: id === 'Lunge' }]))

export function scriptOf(items: PlanItem[], afterRun?: EffortRef): Script {
  return { places: placesOf(items), library: NAMED_EXERCISES, afterRun }
}

const restArbitrary = fc.constantFrom(0, 1, 10, 45)
const sharedFields = { sets: fc.integer({ min: 1, max: 3 }), restSec: restArbitrary, setRestSec: restArbitrary }
const timedFields = fc.record({
  ...sharedFields,
  workSec: fc.integer({ min: 5, max: 70 }),
  rounds: fc.integer({ min: 1, max: 4 }),
})
const countedFields = fc.record({ ...sharedFields, reps: fc.integer({ min: 1, max: 20 }) })

function sessionsOf(fields: fc.Arbitrary<Pick<PlanItem, 'sets' | 'restSec'>>): fc.Arbitrary<PlanItem[]> {
  const block = fc.tuple(fc.constantFrom(...METHODS), fc.array(fields, { minLength: 1, maxLength: 3 }))
  return fc.array(block, { minLength: 1, maxLength: 3 }).map(blocks => blocks.flatMap(([method, members], at) =>
    inBlock(method, ...members.map((member, seat): PlanItem =>
      ({ id: `${at}.${seat}`, exerciseId: 'Squat', order: 0, role: 'main', ...member })))))
}

export const anyTimedSession = sessionsOf(timedFields)
export const anyMixedSession = sessionsOf(fc.oneof(timedFields, countedFields))
