import { suggestHatfield } from '@workout-plan/core/editor/suggestions'
import { buildLibrary } from '@workout-plan/core/exercise/library'
import { createExerciseSearch } from '@workout-plan/core/exercise/search'
import { GEAR } from '@workout-plan/core/model/vocabulary'
import { expect, it } from 'vitest'

import { EXERCISES } from './library'

const search = createExerciseSearch([...EXERCISES].reverse())
const best = (text: string) => search({ text })[0]?.id

it.each([
  ['benchpress', 'bench-press'],
  ['  BENCH   Préss ', 'bench-press'],
  ['bnech press', 'bench-press'],
  ['press bench', 'bench-press'],
  ['rdl', 'romanian-deadlift'],
  ['sqaut', 'back-squat'],
  ['dead lift', 'deadlift'],
  ['deadlfit', 'deadlift'],
  ['dumbell curls', 'dumbbell-curl'],
  ['curl', 'barbell-curl'],
  ['db row', 'dumbbell-row'],
  ['pullups', 'pull-up'],
  ['farmer\'s', 'farmers-carry'],
])('puts the right exercise first for "%s"', (text, id) => {
  expect(best(text)).toBe(id)
})

it('finds every exercise first by its name, and among the results by its other names', () => {
  for (const { id, name, aliases } of EXERCISES) {
    expect(best(name)).toBe(id)
    for (const text of aliases)
      expect(search({ text }).slice(0, 3).map(exercise => exercise.id), text).toContain(id)
  }
})

it('knows body parts, and puts stretches after exercises', () => {
  expect(search({ text: 'abs' })[0]!.muscleGroup).toBe('core')
  expect(search({ text: 'chest' }).at(-1)!.pattern).toBe('mobility')
})

it('filters by muscle and equipment, in the order of the alphabet while nothing is typed', () => {
  const found = search({ text: '', muscle: 'chest', equipment: 'barbell' })
  expect(found.map(exercise => exercise.name)).toEqual(['Bench press', 'Incline bench press'])
})

it('finds nothing for nonsense, however long, and no retired exercise', () => {
  expect([best('zzzz'), best('(['), best('q'.repeat(100_000))]).toEqual([undefined, undefined, undefined])
  expect(createExerciseSearch([{ ...EXERCISES[0]!, retired: true }])({ text: '' })).toEqual([])
})

it.each(['chest', 'back', 'shoulders', 'triceps', 'quads', 'hamstrings', 'glutes'] as const)(
  'suggests two compound exercises and an isolation for a Hatfield block on %s',
  (muscle) => {
    const library = buildLibrary(EXERCISES)
    const context = { library, goal: 'build_muscle', level: 'intermediate', newId: String } as const
    expect(suggestHatfield(muscle, context, GEAR).map(exercise => exercise.compound)).toEqual([true, true, false])
  },
)
