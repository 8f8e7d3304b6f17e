import { describe, expect, it } from 'vitest'

import { lift } from '../testing/workouts'
import { block, easy, library, session } from './testing/sound-plan'
import { weeklyAreas, weeklySets } from './weekly-sets'

const week = (...days) => days.map((items, day) => session(day, items))

describe('weekly sets', () => {
  it('count in full for the main muscle and half for those that help', () => {
    const sets = weeklySets(week([lift('bench'), lift('raise')], [lift('bench', { sets: 4 })]), library)
    expect(sets.chest).toEqual({ sets: 7, directSets: 7, days: 2 })
    expect(sets.shoulders).toEqual({ sets: 6.5, directSets: 3, days: 2 })
    expect(sets.back).toEqual({ sets: 0, directSets: 0, days: 0 })
  })

  it('do not call one indirect set a day of training', () => {
    const { triceps } = weeklySets(week([lift('bench', { sets: 1 })]), library)
    expect(triceps).toEqual({ sets: 0.5, directSets: 0, days: 0 })
  })

  it('leave out warm-ups, steady cardio and unknown exercises', () => {
    const sets = weeklySets(week([lift('bench', { role: 'warmup' }), easy('main'), lift('gone')]), library)
    expect(Object.values(sets).filter(muscle => muscle.sets > 0 || muscle.days > 0)).toEqual([])
  })

  it('take a lap for a set, and interval rounds for a day without sets', () => {
    expect(weeklySets(week(block('circuit', ['push-up'])), library).chest).toMatchObject({ sets: 3, days: 1 })
    expect(weeklySets(week(block('tabata', ['push-up'])), library).chest).toMatchObject({ sets: 0, days: 1 })
  })

  it('count a lift once for hamstrings and glutes together', () => {
    const { hips } = weeklyAreas(week([lift('hinge'), lift('squat')]), library)
    expect(hips).toEqual({ sets: 4.5, directSets: 3, days: 1 })
  })
})
