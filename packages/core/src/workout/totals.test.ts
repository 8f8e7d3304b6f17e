import fc from 'fast-check'
import { expect, it } from 'vitest'

import { formatWeight, toKg } from '../units/weight'
import { bestWeightKg, setsByExercise, volumeKg } from './totals'

const threeOf = set => [set, set, set]
const anySets = fc.array(fc.record({
  exerciseId: fc.constantFrom('a', 'b', 'c'),
  weightKg: fc.option(fc.integer({ min: 0, max: 1000 }), { nil: undefined }),
  reps: fc.option(fc.integer({ min: 0, max: 999 }), { nil: undefined }),
}))

it('sums weight times reps', () => {
  expect(volumeKg(threeOf({ weightKg: 50, reps: 10 }))).toBe(1500)
  expect(formatWeight(volumeKg(threeOf({ weightKg: toKg(135, 'lb'), reps: 10 })), 'lb')).toBe('4,050 lb')
})

it('counts neither assistance nor bodyweight as volume or a best', () => {
  const sets = [{ assistKg: 30, reps: 8 }, { assistKg: 20, reps: 8 }, { reps: 10 }]
  expect([volumeKg(sets), bestWeightKg(sets)]).toEqual([0, 0])
})

it('takes a failed attempt for no best', () => {
  expect(bestWeightKg([{ weightKg: 100, reps: 0 }, { weightKg: 90, reps: 1 }])).toBe(90)
})

it('gives the same totals exercise by exercise', () => {
  fc.assert(fc.property(anySets, (sets) => {
    const groups = [...setsByExercise(sets).values()]
    expect(groups.reduce((total, group) => total + volumeKg(group), 0)).toBe(volumeKg(sets))
    expect(Math.max(0, ...groups.map(bestWeightKg))).toBe(bestWeightKg(sets))
  }))
})
