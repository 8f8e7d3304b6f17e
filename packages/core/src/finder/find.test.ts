import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { GEAR, GOALS, LEVELS, METHODS } from '../model/vocabulary'
import { comparePlans } from './compare'
import { differences } from './differences'
import { countOptions, FILTER_KEYS, FILTER_OPTIONS, filterPlans, openingFilters } from './filters'
import { findPlans } from './find'
import { FOCUS_AREAS } from './focus'
import { suggestNextPlan } from './next-plan'
import { compromisesOf, reasonsFor } from './reasons'
import { summarisePlan } from './summary'
import { SAMPLE_LIBRARY, samplePlan, sampleSummary, SEEKER } from './testing/samples'

import type { PlanFilters, Seeker } from './filters'
import type { PlanSummary } from './summary'

const FREE: Seeker = { ...SEEKER, tier: 'free' }
const OPENING = openingFilters(SEEKER)
const ids = (plans: readonly PlanSummary[]) => plans.map(plan => plan.id)

const anyCatalogue = fc.array(fc.record({
  goal: fc.constantFrom(...GOALS),
  level: fc.constantFrom(...LEVELS),
  method: fc.constantFrom(...METHODS),
  daysPerWeek: fc.integer({ min: 1, max: 7 }),
  longestMinutes: fc.integer({ min: 15, max: 90 }),
  gear: fc.subarray([...GEAR], { maxLength: 2 }),
  focus: fc.subarray([...FOCUS_AREAS], { minLength: 1 }),
  lowImpact: fc.boolean(),
  isFree: fc.boolean(),
}), { minLength: 1, maxLength: 60, size: 'max' }).map(all => all.map((traits, at) => sampleSummary(`p${at}`, traits)))

const anyFilters = fc.record(Object.fromEntries(FILTER_KEYS.map(key =>
  [key, fc.option(fc.constantFrom<unknown>(...FILTER_OPTIONS[key]), { nil: undefined, freq: 2 })],
)), { requiredKeys: [] }) as fc.Arbitrary<PlanFilters>

describe('a summary', () => {
  it('is worked out from the sessions, and its longest session from the hardest phase', () => {
    // 300 s warm-up, 2 × 45 s to set up, 6 sets of 30 s and 5 rests of 120 s; a fourth set adds 300 s.
    expect(summarisePlan(samplePlan(), SAMPLE_LIBRARY)).toMatchObject({
      minutes: 20,
      longestMinutes: 25,
      weeklyMinutes: 60,
      days: { strength: 3, intervals: 0, easy: 0 },
      timesEachMuscle: 3,
      gear: ['barbell', 'dumbbell', 'rack'],
      lowImpact: false,
      focus: ['legs'],
      exerciseIds: ['squat', 'press'],
    })
  })

  it('holds no sessions', () => {
    expect(summarisePlan(samplePlan(), SAMPLE_LIBRARY)).not.toHaveProperty('sessions')
  })
})

describe('filters', () => {
  it.each<[PlanFilters, Partial<PlanSummary>, Partial<PlanSummary>, string]>([
    [{ goal: 'tone' }, { goal: 'tone' }, {}, 'Its goal is “Build muscle”, not “Tone up”'],
    [{ level: 'advanced' }, { level: 'advanced' }, {}, 'Beginner level, not advanced'],
    [{ days: 3 }, {}, { daysPerWeek: 1 }, '1 day a week, not 3'],
    [{ method: 'hiit' }, { method: 'hiit' }, { method: 'tabata' }, 'Tabata, not HIIT'],
    [{ maxMinutes: 30 }, { longestMinutes: 30 }, { longestMinutes: 31 }, 'Sessions take up to 31 min, not 30'],
    [{ kit: 'none' }, { gear: [] }, {}, 'Needs more equipment: barbell and rack'],
    [{ kit: 'dumbbells' }, { gear: ['dumbbell'] }, { gear: ['dumbbell', 'bench'] }, 'Needs more equipment: bench'],
    [{ kit: 'mine' }, { gear: ['barbell'] }, {}, 'Needs more equipment: rack'],
    [{ focus: 'glutes' }, { focus: ['legs', 'glutes'] }, {}, 'No extra work for glutes'],
    [{ lowImpact: true }, {}, { lowImpact: false }, 'Includes high-impact moves'],
    [{ freeOnly: true }, {}, { isFree: false }, 'A premium plan'],
  ])('%j is exact, and says what differs', (filters, passing, failing, difference) => {
    const seeker: Seeker = { ...SEEKER, gear: ['barbell'] }
    const plans = [sampleSummary('in', passing), sampleSummary('out', failing)]
    expect(ids(filterPlans(plans, filters, seeker))).toEqual(['in'])
    expect(plans.map(plan => differences(plan, filters, seeker))).toEqual([[], [difference]])
  })

  it('each option counts the plans that choosing it leaves', () => {
    fc.assert(fc.property(anyCatalogue, anyFilters, fc.constantFrom(...FILTER_KEYS), (catalogue, filters, key) => {
      const { any, options } = countOptions(catalogue, key, filters, SEEKER)
      for (const { value, count } of [...options, { value: undefined, count: any }]) {
        expect(findPlans({ catalogue, seeker: SEEKER, filters: { ...filters, [key]: value } }).matches)
          .toHaveLength(count)
      }
    }))
  })
})

describe('ranking', () => {
  const best = (catalogue: PlanSummary[], seeker: Seeker, filters?: PlanFilters) =>
    findPlans({ catalogue, seeker, filters }).matches[0]?.id

  it('prefers the method that serves the goal', () => {
    expect(best([sampleSummary('a', { method: 'circuit' }), sampleSummary('b')], SEEKER)).toBe('b')
  })

  it('prefers a plan that the user has the equipment for', () => {
    const catalogue = [sampleSummary('a'), sampleSummary('b', { method: 'circuit', gear: ['dumbbell'] })]
    expect(best(catalogue, { ...SEEKER, gear: ['dumbbell'] })).toBe('b')
  })

  it('puts plans that the user can open first', () => {
    const catalogue = [sampleSummary('a', { isFree: false }), sampleSummary('b', { method: 'circuit' })]
    expect([best(catalogue, SEEKER), best(catalogue, FREE)]).toEqual(['a', 'b'])
  })

  it('prefers, during the trial, an equal plan that will not lock halfway through', () => {
    const catalogue = [sampleSummary('a', { isFree: false }), sampleSummary('b')]
    expect(best(catalogue, { ...SEEKER, tier: 'trial' })).toBe('b')
  })

  it('still follows the user\'s answers with every filter off', () => {
    const catalogue = [sampleSummary('a', { goal: 'tone' }), sampleSummary('b', { daysPerWeek: 4 }), sampleSummary('c')]
    expect(ids(findPlans({ catalogue, seeker: SEEKER, filters: { goal: undefined } }).matches)).toEqual(['c', 'b', 'a'])
  })

  it('does not depend on the order of the catalogue', () => {
    fc.assert(fc.property(anyCatalogue, anyFilters, (catalogue, filters) => {
      expect(findPlans({ catalogue: [...catalogue].reverse(), seeker: FREE, filters }))
        .toEqual(findPlans({ catalogue, seeker: FREE, filters }))
    }))
  })
})

describe('reasons and compromises', () => {
  it('says why a plan fits', () => {
    expect(reasonsFor(sampleSummary('a'), OPENING, SEEKER)).toEqual([
      '3 days, about 45 min, every major muscle twice a week',
      'About 10 sets a week for each major muscle',
      'Low impact: no jumping',
    ])
    const mixed = sampleSummary('a', { goal: 'fitness', gear: [], days: { strength: 2, intervals: 1, easy: 0 } })
    expect(reasonsFor(mixed, OPENING, SEEKER)).toEqual(expect.arrayContaining([
      '135 active minutes a week, from 2 strength days and 1 interval day',
      'Needs no equipment',
    ]))
  })

  it('states no compromise where there is none', () => {
    expect(compromisesOf(sampleSummary('a'), OPENING, SEEKER)).toEqual([])
  })

  it('states a level above the user\'s, missing equipment and a much longer session', () => {
    const plan = sampleSummary('a', { level: 'advanced', longestMinutes: 70 })
    expect(compromisesOf(plan, { level: 'advanced' }, { ...SEEKER, gear: ['barbell'] })).toEqual([
      'Advanced level, not beginner',
      'Needs more equipment: rack',
      'Its longest session takes 70 min',
    ])
  })
})

describe('with no match', () => {
  it('offers fewer days before more, and either before a harder level', () => {
    const catalogue = [
      sampleSummary('harder', { level: 'intermediate' }),
      sampleSummary('more', { daysPerWeek: 4 }),
      sampleSummary('fewer', { daysPerWeek: 2 }),
    ]
    const { matches, nearest } = findPlans({ catalogue, seeker: SEEKER })
    expect(matches).toEqual([])
    expect(nearest.map(near => [near.plan.id, ...near.differences])).toEqual([
      ['fewer', '2 days a week, not 3'],
      ['more', '4 days a week, not 3'],
      ['harder', 'Intermediate level, not beginner'],
    ])
  })

  it('keeps to what the search found', () => {
    const catalogue = [sampleSummary('a'), sampleSummary('b', { daysPerWeek: 5 })]
    const { nearest } = findPlans({ catalogue, seeker: SEEKER, hits: new Map([['b', 1]]) })
    expect(nearest.map(near => near.plan.id)).toEqual(['b'])
  })

  it('always offers something, says what differs, and gives a free user a free plan', () => {
    fc.assert(fc.property(anyCatalogue, anyFilters, (others, filters) => {
      const catalogue = [...others, sampleSummary('free')]
      const { matches, nearest, freeOffer } = findPlans({ catalogue, seeker: FREE, filters })
      expect((freeOffer?.plan ?? matches[0])?.isFree).toBe(true)
      expect(nearest.length > 0).toBe(matches.length === 0)
      expect([...nearest, ...freeOffer ? [freeOffer] : []].every(near => near.differences.length > 0)).toBe(true)
    }))
  })
})

describe('the next plan', () => {
  const catalogue = [
    sampleSummary('done'),
    sampleSummary('sibling', { method: 'supersets' }),
    sampleSummary('harder', { level: 'intermediate', isFree: false }),
  ]

  it('is a level up after a long plan, and another of its level after a short one', () => {
    expect(suggestNextPlan(catalogue, sampleSummary('done', { weeks: 8 }), SEEKER))
      .toMatchObject({ plan: { id: 'harder' }, reason: 'A step up to intermediate, after 8 weeks at beginner level' })
    expect(suggestNextPlan(catalogue, sampleSummary('done'), SEEKER)?.plan.id).toBe('sibling')
  })

  it('stays at home after a home plan, unless the user has listed their equipment', () => {
    const plans = [sampleSummary('done', { gear: [] }), sampleSummary('gym'), sampleSummary('home', { gear: [] })]
    expect(suggestNextPlan(plans, plans[0], { ...SEEKER, gear: undefined })?.plan.id).toBe('home')
    expect(suggestNextPlan(plans, plans[0], { ...SEEKER, gear: plans[1].gear })?.plan.id).toBe('gym')
  })

  it('is never locked, and never the finished plan', () => {
    expect(suggestNextPlan(catalogue, sampleSummary('done', { weeks: 8 }), FREE)?.plan.id).toBe('sibling')
    expect(suggestNextPlan([sampleSummary('done')], sampleSummary('done'), FREE)).toBeUndefined()
  })
})

describe('a comparison', () => {
  it('marks the rows that differ', () => {
    const rows = comparePlans(sampleSummary('a'), sampleSummary('b', { weeks: 8, gear: [] }))
    expect(rows.filter(row => row.differs).map(row => [row.label, ...row.values])).toEqual([
      ['Length', '4 weeks', '8 weeks'],
      ['Equipment', 'Barbell, Rack', 'None'],
    ])
  })
})
