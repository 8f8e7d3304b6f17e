import { expect, it } from 'vitest'

import { exercise } from '../testing/workouts'
import { rankAlternatives } from './alternatives'
import { buildLibrary } from './library'

const bench = exercise('bench')
const library = buildLibrary([
  bench,
  exercise('incline-bench'),
  exercise('dumbbell-press', { equipment: 'dumbbell', needs: ['dumbbell', 'bench'] }),
  exercise('push-up', { equipment: 'bodyweight', needs: [], loadKind: 'bodyweight', intervalSafe: true }),
  exercise('ring-dip', { equipment: 'dip_bars', needs: ['dip_bars'], minLevel: 'advanced' }),
  exercise('fly', { equipment: 'cable', needs: ['cable'], pattern: 'fly', compound: false }),
  exercise('chest-stretch', { equipment: 'bodyweight', needs: [], pattern: 'mobility' }),
  exercise('old-press', { retired: true }),
  exercise('squat', { muscleGroup: 'quads', pattern: 'squat' }),
])
const ranked = needs => rankAlternatives(bench, library, needs).map(other => other.id)

it('puts the same movement on other equipment first, and leaves out stretches, other muscles and the retired', () => {
  expect(ranked({ level: 'beginner' })).toEqual(['dumbbell-press', 'push-up', 'incline-bench', 'ring-dip', 'fly'])
})

it('keeps to the gym, the session and the clock', () => {
  expect(ranked({ gear: ['dumbbell'] })).toEqual(['push-up'])
  expect(ranked({ exclude: ['dumbbell-press'] })).not.toContain('dumbbell-press')
  expect(ranked({ againstClock: true })).toEqual(['push-up'])
})
