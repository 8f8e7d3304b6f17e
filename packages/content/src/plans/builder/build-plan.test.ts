import { weeklyAreas } from '@workout-plan/core/coaching/weekly-sets'
import { buildLibrary } from '@workout-plan/core/exercise/library'
import { describe, expect, it } from 'vitest'

import { EXERCISES } from '../../exercises/library'
import { MOVEMENTS } from '../parts/movements'
import { gearOf, mainIds } from '../testing/plan-facts'
import { buildPlan } from './build-plan'

const library = buildLibrary(EXERCISES)
const blueprint = {
  id: 'trial',
  title: 'Trial',
  description: 'A plan.',
  goal: 'build_muscle',
  level: 'intermediate',
  kit: 'gym',
  weeks: 8,
  week: 'full-squat - full-hinge - full-press - -',
}
const build = (changes = {}, exercises = library) => buildPlan({ ...blueprint, ...changes }, exercises)

describe('building a plan', () => {
  it('reads the days and the method from the week', () => {
    const plan = build({ week: 'hiit-five - full+cardio - hiit-cardio walk -' })
    expect(plan).toMatchObject({ method: 'hiit', daysPerWeek: 4 })
    expect(plan.sessions.map(({ day, kind }) => [day, kind]))
      .toEqual([[0, 'intervals'], [2, 'strength'], [4, 'intervals'], [5, 'easy']])
  })

  it('stays within the kit, warm-ups included', () => {
    expect(gearOf(build({ kit: 'dumbbells' }), library)).toEqual(['dumbbell'])
    expect(gearOf(build({ kit: 'none' }), library)).toEqual([])
  })

  it('uses a favoured exercise in place of the usual one', () => {
    expect(mainIds(build().sessions)[0]).toBe('back-squat')
    expect(mainIds(build({ favour: ['goblet-squat'] }).sessions)[0]).toBe('goblet-squat')
  })

  it('passes over a retired exercise', () => {
    const retired = buildLibrary(EXERCISES.map(exercise => ({ ...exercise, retired: exercise.id === 'back-squat' })))
    expect(mainIds(build({}, retired).sessions)[0]).toBe('front-squat')
  })

  it('adds sets until a muscle has the week that its goal asks for', () => {
    expect(weeklyAreas(build({ goal: 'fitness' }).sessions, library).chest.sets).toBe(9)
    expect(weeklyAreas(build().sessions, library).chest.sets).toBe(10)
  })

  it('words each phase from what it changes in this plan', () => {
    expect(build({ week: 'hiit-engine - - - - - -', weeks: 6 }).phases.slice(1).map(phase => phase.note))
      .toEqual(['HIIT blocks gain 2 rounds.', 'HIIT blocks gain 1 round.'])
  })

  it.each([
    [{ week: 'full - -' }, 'its week lists 3 days, not 7'],
    [{ week: 'ful - - - - - -' }, 'there is no session called "ful"'],
    [{ week: 'full+swim - - - - - -' }, 'there is no finisher called "swim"'],
    [{ week: 'tiers-upper - - - - - -', kit: 'none' }, 'the kit has no heavy Hatfield exercise for chest'],
  ])('names the blueprint and its fault: %j', (changes, fault) => {
    expect(() => build(changes)).toThrow(`Blueprint "trial": ${fault}`)
  })

  it('draws only on exercises that the library has', () => {
    expect(Object.values(MOVEMENTS).flat().join(' ').split(' ').filter(id => !library.has(id))).toEqual([])
  })
})
