import { beginWorkout } from '../workout/begin'
import { reduceWorkout } from '../workout/reducer'

export const KG = { unit: 'kg' as const }
export const LB = { unit: 'lb' as const }
export const STARTED_MS = Date.parse('2027-01-06T18:00:00Z')

export function exercise(id: string, changes = {}) {
  return {
    id,
    name: id,
    aliases: [],
    muscleGroup: 'chest',
    secondaryMuscles: [],
    equipment: 'barbell',
    needs: ['barbell'],
    pattern: 'horizontal_push',
    compound: true,
    minLevel: 'beginner',
    highImpact: false,
    intervalSafe: false,
    perSide: false,
    timed: false,
    loadsSpine: false,
    loadKind: 'external',
    videoUrl: '',
    thumbUrl: '',
    cues: [],
    ...changes,
  }
}

/** An item whose exercise has the same id. */
export function lift(id: string, changes = {}) {
  return { id, exerciseId: id, order: 0, role: 'main', sets: 3, reps: 8, repsMax: 12, restSec: 90, ...changes }
}

export function timed(id: string, changes = {}) {
  return { id, exerciseId: id, order: 0, role: 'main', sets: 1, workSec: 20, restSec: 10, rounds: 8, ...changes }
}

/** One past workout, from `[weightKg, reps]` pairs. */
export function performance(pairs, setChanges = {}, changes = {}) {
  const named = { exerciseId: 'bench', exerciseName: 'bench', itemId: 'old', role: 'main' }
  const sets = pairs.map(([weightKg, reps], setIndex) => ({ ...named, setIndex, weightKg, reps, ...setChanges }))
  return { localDate: '2027-01-03', sets, ...changes }
}

export function history(...recent) {
  return { recent, bestKg: Math.max(0, ...recent.flatMap(({ sets }) => sets.map(set => set.weightKg ?? 0))) }
}

export function briefing(id: string, changes = {}, past = history()) {
  return { exercise: exercise(id, changes), history: past }
}

export function workoutOf(items, briefings = []) {
  return beginWorkout({
    id: 'w1',
    plan: { id: 'p1', name: 'Plan' },
    session: { id: 's1', name: 'Day 1', items },
    briefings: [...items.map(item => briefing(item.exerciseId)), ...briefings],
    gym: KG,
    startedAtMs: STARTED_MS,
    localDate: '2027-01-06',
  })
}

/** So many seconds into the workout. */
export function at(seconds: number) {
  return { timerMs: seconds * 1000, wallMs: STARTED_MS + seconds * 1000 }
}

export function ref(itemId: string, setIndex = 0, round = 0) {
  return { itemId, setIndex, round }
}

export function tick(itemId: string, setIndex = 0) {
  return { type: 'tick', refs: [ref(itemId, setIndex)] }
}

export function enter(itemId: string, setIndex: number, values) {
  return { type: 'enter', ref: ref(itemId, setIndex), values }
}

/** A number among the actions sets the clock, in seconds. */
export function play(workout, ...actions) {
  let now = at(0)
  return actions.reduce((state, action) => {
    now = typeof action === 'number' ? at(action) : now
    return reduceWorkout(state, typeof action === 'number' ? { type: 'advance' } : action, now)
  }, workout)
}
