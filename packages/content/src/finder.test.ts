import { buildLibrary } from '@workout-plan/core/exercise/library'
import { countOptions, FILTER_KEYS, openingFilters } from '@workout-plan/core/finder/filters'
import { findPlans } from '@workout-plan/core/finder/find'
import { suggestNextPlan } from '@workout-plan/core/finder/next-plan'
import { reasonsFor } from '@workout-plan/core/finder/reasons'
import { createPlanSearch } from '@workout-plan/core/finder/search'
import { summarisePlan } from '@workout-plan/core/finder/summary'
import { GOALS, LEVELS } from '@workout-plan/core/model/vocabulary'
import { describe, expect, it } from 'vitest'

import { buildCatalogue } from './catalogue'

import type { Seeker } from '@workout-plan/core/finder/filters'

const { exercises, plans } = buildCatalogue()
const library = buildLibrary(exercises)
const catalogue = plans.map(plan => summarisePlan(plan, library))
const ANSWERS = GOALS.flatMap(goal => LEVELS.flatMap(level =>
  [1, 2, 3, 4, 5, 6, 7].map(daysPerWeek => ({ goal, level, daysPerWeek }))))
const ANYONE: Seeker = { goal: 'fitness', level: 'beginner', daysPerWeek: 3, tier: 'premium' }

describe.each(ANSWERS)('$goal, $level, $daysPerWeek days', (answers) => {
  it('gives a premium user a choice of exact matches, with reasons', () => {
    const seeker: Seeker = { ...answers, tier: 'premium' }
    const { matches, freeOffer } = findPlans({ catalogue, seeker })
    expect(matches.length).toBeGreaterThanOrEqual(2)
    expect(freeOffer).toBeUndefined()
    for (const plan of matches) {
      expect(plan).toMatchObject(answers)
      expect(reasonsFor(plan, openingFilters(seeker), seeker)[0])
        .toMatch(new RegExp(`^${answers.daysPerWeek} days?, about \\d+ min, every major muscle .+ a week$`))
    }
  })

  it('leads a free user with a free plan of their goal and level, and says if its days differ', () => {
    const { matches, freeOffer } = findPlans({ catalogue, seeker: { ...answers, tier: 'free' } })
    const first = freeOffer?.plan ?? matches[0]
    expect(first).toMatchObject({ isFree: true, goal: answers.goal, level: answers.level })
    expect(first?.daysPerWeek).toBeLessThanOrEqual(Math.max(2, answers.daysPerWeek))
    expect(freeOffer?.differences ?? []).toHaveLength(first?.daysPerWeek === answers.daysPerWeek ? 0 : 1)
  })
})

describe('the finder over the whole catalogue', () => {
  it.each(FILTER_KEYS)('has plans for every option of the %s filter', (key) => {
    expect(countOptions(catalogue, key, {}, ANYONE).options.filter(option => option.count < 5)).toEqual([])
  })

  it('finds every plan by its title, with two letters swapped too', () => {
    const search = createPlanSearch(catalogue, library)
    const missed = catalogue.filter(({ id, title }) =>
      !search(title)?.has(id) || !search(title.replace(/([a-z]{3})([a-z])([a-z])(?=[a-z])/, '$1$3$2'))?.has(id))
    expect(missed.map(plan => plan.title)).toEqual([])
  })

  it('follows every free plan with another free plan of the same goal', () => {
    for (const plan of catalogue.filter(({ isFree }) => isFree)) {
      const next = suggestNextPlan(catalogue, plan, { ...plan, gear: undefined, tier: 'free' })?.plan
      expect(next).toMatchObject({ isFree: true, goal: plan.goal })
      expect(next?.id).not.toBe(plan.id)
    }
  })
})
