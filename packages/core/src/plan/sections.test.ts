import { describe, expect, it } from 'vitest'

import { SAMPLE_LIBRARY, samplePlan } from '../finder/testing/samples'
import { dayInWords } from './calendar'
import { sessionOutline } from './outline'
import { describeItem, sectionsOf } from './sections'

import type { Method } from '../model/vocabulary'
import type { PlanItem } from './schema'

const session = samplePlan().sessions[0]!
const lift = session.items[1]!

function pair(id: string, method: Method, fields: Partial<PlanItem> = {}) {
  return [0, 1].map(place => ({ ...lift, id: `${id}${place}`, block: { id, method }, ...fields }))
}

describe('a session as it is read', () => {
  it('runs straight sets together and keeps blocks apart', () => {
    const items = [
      ...session.items,
      ...pair('a', 'supersets'),
      ...pair('b', 'supersets'),
      ...pair('c', 'circuit', { setRestSec: 60, effort: 'moderate' }),
    ]
    expect(sectionsOf(items).map(section => [section.title, section.items.length])).toEqual([
      ['Warm-up', 1],
      ['Main', 2],
      ['Superset · in turn', 2],
      ['Superset · in turn', 2],
      ['Circuit · 3 laps · moderate effort · 60 s rest after each', 2],
    ])
  })

  it('words an item with its tier, sides, rest and effort', () => {
    const oneSided = new Map([['squat', { ...SAMPLE_LIBRARY.get('squat')!, perSide: true }]])
    const tabata: PlanItem = { ...lift, sets: 1, reps: undefined, workSec: 20, rounds: 8, restSec: 10, effort: 'hard' }
    expect(describeItem({ ...lift, tier: 'heavy' }, oneSided)).toBe('Heavy · 3 × 10 each side · 2 min rest')
    expect(describeItem(tabata, oneSided)).toBe('8 × 20 s · 10 s rest · hard effort')
  })

  it('counts main exercises, and the minutes of everything', () => {
    expect(sessionOutline(session, SAMPLE_LIBRARY)).toBe('2 exercises · 20 min')
  })

  it('names the day that it is due', () => {
    expect(['06', '07', '11', '13'].map(day => dayInWords(`2027-01-${day}`, '2027-01-06')))
      .toEqual(['today', 'tomorrow', 'Monday', 'next Wednesday'])
  })
})
