import { buildLibrary } from '../../exercise/library'
import { buildBlock } from '../../methods/blocks'
import { exercise, lift } from '../../testing/workouts'

const FLOOR = { equipment: 'bodyweight', needs: [], loadKind: 'bodyweight', intervalSafe: true }
const DUMBBELL = { equipment: 'dumbbell', needs: ['dumbbell'] }

export const library = buildLibrary([
  exercise('squat', { muscleGroup: 'quads', secondaryMuscles: ['glutes'], pattern: 'squat', loadsSpine: true }),
  exercise('hinge', { muscleGroup: 'hamstrings', secondaryMuscles: ['glutes'], pattern: 'hinge', loadsSpine: true }),
  exercise('bench', { secondaryMuscles: ['triceps', 'shoulders'], needs: ['barbell', 'rack'] }),
  exercise('incline', DUMBBELL),
  exercise('snatch', { muscleGroup: 'shoulders', pattern: 'other', minLevel: 'advanced' }),
  exercise('row', { ...DUMBBELL, muscleGroup: 'back', pattern: 'horizontal_pull' }),
  exercise('pulldown', { muscleGroup: 'back', pattern: 'vertical_pull', equipment: 'cable', needs: ['cable'] }),
  exercise('fly', { ...DUMBBELL, pattern: 'fly', compound: false }),
  exercise('raise', { ...DUMBBELL, muscleGroup: 'shoulders', pattern: 'raise', compound: false }),
  exercise('push-up', FLOOR),
  exercise('plank', { ...FLOOR, muscleGroup: 'core', pattern: 'brace', compound: false, timed: true }),
  exercise('jump', { ...FLOOR, muscleGroup: 'full_body', pattern: 'jump', highImpact: true }),
  exercise('bike', { ...FLOOR, muscleGroup: 'full_body', pattern: 'cardio', compound: false, timed: true }),
])

export function easy(role, workSec = 300) {
  return { exerciseId: 'bike', role, sets: 1, workSec, restSec: 0, effort: 'easy' }
}

export function hold(changes = {}) {
  return lift('plank', { reps: undefined, repsMax: undefined, workSec: 30, restSec: 45, ...changes })
}

let blockCount = 0

/** A block with its method's defaults; `change` gets each item and its index. */
export function block(method, exerciseIds, change = (_item, _index) => ({})) {
  return buildBlock({ method, exerciseIds }, () => `block-${blockCount++}`)
    .map((item, index) => ({ ...item, ...change(item, index) }))
}

export function session(day, items, kind = 'strength') {
  const placed = items.map((item, order) => ({ ...item, id: `${day}-${order}`, order }))
  return { id: `day-${day}`, name: `Day ${day + 1}`, order: day, kind, day, items: placed }
}

/** A whole-body session. `changes` are by exercise id, with `null` to leave one out. */
export function wholeBody(day, changes = {}, extra = []) {
  const lifts = [...['squat', 'bench', 'row', 'hinge'].map(id => lift(id)), lift('raise', { sets: 2 }), hold()]
  const kept = lifts.flatMap(item => changes[item.id] === null ? [] : [{ ...item, ...changes[item.id] }])
  return session(day, [easy('warmup'), ...kept, ...extra])
}

export function intervals(day, items = block('hiit', ['bike'])) {
  return session(day, [easy('warmup'), ...items, easy('cooldown')], 'intervals')
}

/** Breaks no rule as it stands. */
export function plan(sessions = [wholeBody(0), wholeBody(3)], changes = {}) {
  return {
    id: 'plan',
    title: 'Sound',
    description: 'A plan.',
    goal: 'fitness',
    level: 'intermediate',
    method: 'classic',
    weeks: 6,
    daysPerWeek: sessions.length,
    isFree: true,
    sessions,
    phases: [{ fromWeek: 1, label: 'Base' }, { fromWeek: 4, label: 'Heavier', loadPct: 5 }],
    version: 1,
    ...changes,
  }
}
