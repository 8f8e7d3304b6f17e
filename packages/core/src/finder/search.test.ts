import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { findPlans } from './find'
import { createPlanSearch } from './search'
import { SAMPLE_LIBRARY, sampleSummary, SEEKER } from './testing/samples'

const catalogue = [
  sampleSummary('tabata', { title: 'Four-Minute Fire', method: 'tabata', goal: 'lose_weight', gear: [] }),
  sampleSummary('hatfield', { title: 'Three Tiers', method: 'hatfield', daysPerWeek: 4, exerciseIds: ['squat'] }),
  sampleSummary('dumbbells', { title: 'Café Strength', gear: ['dumbbell'], exerciseIds: ['press'] }),
  sampleSummary('mention', { title: 'Basics', description: 'Steady strength work.', focus: ['core'], minutes: 25 }),
]
const search = createPlanSearch(catalogue, SAMPLE_LIBRARY)

describe('plan search', () => {
  it.each([
    ['tabata', 'tabata'],
    ['tabta', 'tabata'],
    ['tabbata', 'tabata'],
    ['  HATFEILD ', 'hatfield'],
    ['hatf', 'hatfield'],
    ['sqaut', 'hatfield'],
    ['squats', 'hatfield'],
    ['4-day plan', 'hatfield'],
    ['dumbell', 'dumbbells'],
    ['ohp', 'dumbbells'],
    ['cafe', 'dumbbells'],
    ['fat loss at home', 'tabata'],
    ['abs in 25 minutes', 'mention'],
    ['no equipment', 'tabata'],
  ])('%j finds %s', (query, id) => {
    expect([...search(query)?.keys() ?? []]).toEqual([id])
  })

  it('needs every word, and finds nothing for nonsense', () => {
    expect(['tabata hatfield', 'qzxqzx', '🏋️', '泳ぐ'].map(query => search(query)?.size)).toEqual([0, 0, 0, 0])
  })

  it('leaves the list alone until there is a word', () => {
    expect(['', '  ', '(?'].map(search)).toEqual([undefined, undefined, undefined])
  })

  it('puts a title before a mention', () => {
    const { matches } = findPlans({ catalogue, seeker: SEEKER, hits: search('strength') })
    expect(matches.map(plan => plan.id)).toEqual(['dumbbells', 'mention'])
  })

  it('takes any text', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (query) => {
      expect(search(query)?.size ?? 0).toBeLessThanOrEqual(catalogue.length)
    }))
  })
})
