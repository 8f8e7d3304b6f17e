import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { EQUIPMENT } from '../model/vocabulary'
import { exercise, KG, LB } from '../testing/workouts'
import { shownWeight, toKg } from '../units/weight'
import { farOffFrom } from './far-off'
import { bestOneRepMaxKg, oneRepMaxKg } from './one-rep-max'
import { describeLoading, loadBar } from './plates'
import { warmUpSets } from './warm-up-sets'
import { barWeightKg, nearestWeight, stepWeight } from './weight-steps'

const anyGym = fc.record({ unit: fc.constantFrom('kg', 'lb'), barKg: fc.constantFrom(undefined, 15, 7, 15.88) })
const anyKg = fc.double({ min: 0.1, max: 900, noNaN: true })

describe('one-rep maximum', () => {
  it('follows Epley up to ten reps, and takes a single as it is', () => {
    expect(oneRepMaxKg({ weightKg: 90, reps: 10 })).toBe(120)
    expect(oneRepMaxKg({ weightKg: 100, reps: 1 })).toBe(100)
  })

  it('estimates nothing from long, failed or unloaded sets', () => {
    expect(bestOneRepMaxKg([{ weightKg: 60, reps: 11 }, { weightKg: 200, reps: 0 }, { reps: 5 }])).toBeUndefined()
  })
})

describe('weight steps', () => {
  it.each([
    ['barbell', KG, 0, 1, 20],
    ['barbell', KG, 50, 1, 52.5],
    ['barbell', KG, 51, -1, 50],
    ['barbell', { unit: 'kg', barKg: 7 }, 7, 1, 9.5],
    ['barbell', LB, 0, 1, 45],
    ['barbell', LB, 135, 1, 140],
    ['dumbbell', KG, 10, 1, 12],
    ['dumbbell', KG, 10, -1, 9],
    ['dumbbell', LB, 25, -1, 22.5],
    ['kettlebell', KG, 16, 1, 20],
    ['machine', LB, 100, 1, 110],
    ['cable', KG, 0, -1, 0],
  ])('%s in %o: from %d by %d to %d', (equipment, gym, ...[from, direction, to]) => {
    expect(shownWeight(stepWeight(toKg(from, gym.unit), direction, equipment, gym), gym.unit)).toBe(to)
  })

  it('moves the way it is told, and back again', () => {
    fc.assert(fc.property(anyKg, fc.constantFrom(...EQUIPMENT), anyGym, (kg, equipment, gym) => {
      const up = stepWeight(kg, 1, equipment, gym)
      expect(up).toBeGreaterThan(kg)
      expect(stepWeight(kg, -1, equipment, gym)).toBeLessThan(kg)
      expect(stepWeight(stepWeight(up, 1, equipment, gym), -1, equipment, gym)).toBeCloseTo(up)
    }))
  })
})

describe('plates', () => {
  it.each([
    [102.5, KG, '25 + 15 + 1.25 each side'],
    [toKg(225, 'lb'), LB, '45 + 45 each side'],
    [20, KG, 'Empty bar'],
    [45, { unit: 'kg', barKg: 15 }, '15 each side'],
    [61, KG, '20 each side, 1 kg short'],
    [10, KG, 'Lighter than the bar'],
  ])('loads %d kg in %o', (kg, gym, text) => {
    expect(describeLoading(loadBar(kg, gym), gym.unit)).toBe(text)
  })

  it('can load every weight that is offered for a barbell', () => {
    fc.assert(fc.property(anyKg, anyGym, (kg, gym) => {
      const offered = nearestWeight(kg, 'barbell', gym)
      const { perSide, short } = loadBar(offered, gym)
      expect(Math.abs(short)).toBe(0)
      expect(barWeightKg(gym) + toKg(2 * perSide.reduce((sum, plate) => sum + plate, 0), gym.unit)).toBeCloseTo(offered)
    }))
  })
})

describe('warm-up sets', () => {
  it('climbs from the bar towards the working weight', () => {
    expect(warmUpSets(100, exercise('squat'), KG).map(set => [set.loadKg, set.reps]))
      .toEqual([[20, 10], [50, 8], [70, 5], [85, 2]])
  })

  it('offers none for light or isolation work', () => {
    expect(warmUpSets(30, exercise('press'), KG)).toEqual([])
    expect(warmUpSets(60, exercise('curl', { compound: false }), KG)).toEqual([])
  })

  it('never repeats a weight or reaches the working one', () => {
    fc.assert(fc.property(anyKg, anyGym, (kg, gym) => {
      const loads = [...warmUpSets(kg, exercise('squat'), gym).map(set => set.loadKg), kg]
      expect(loads.every((load, index) => load > (loads[index - 1] ?? 0))).toBe(true)
    }))
  })
})

it.each([[525, 50], [5, 50], [60, undefined], [0, undefined]])('compares %d kg with a usual 50 kg', (kg, usual) => {
  expect(farOffFrom(kg, [0, 50])).toBe(usual)
})

it('queries neither a first attempt nor a light weight doubled', () => {
  expect([farOffFrom(200, []), farOffFrom(8, [4])]).toEqual([undefined, undefined])
})
