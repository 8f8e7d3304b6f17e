import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { anyMixedSession, counted, DEFAULT_TABATA, inBlock, timed } from '../testing/timed-sessions'
import { effortKey, isEffort, roundsOf, stepsOf } from './steps'

import type { PlanItem } from '../plan/schema'

/** Efforts by their item, rests by their seconds, set rests in brackets. */
function played(items: PlanItem[]) {
  return stepsOf(items)
    .map(step => isEffort(step) ? step.itemId : step.kind === 'rest' ? step.seconds : `(${step.seconds})`)
    .join(' ')
}

function times(count: number, text: string, between = ' ') {
  return Array.from({ length: count }).fill(text).join(between)
}

describe('how a session plays', () => {
  it('plays a default Tabata as eight rounds, the last rest included', () => {
    expect(played(DEFAULT_TABATA)).toBe(times(8, 'Squat 10'))
  })

  it('puts the set rest between Tabata blocks, and not after the last', () => {
    const items = inBlock('tabata', timed('A', [20, 10, 8], { sets: 2, setRestSec: 60 }))
    expect(played(items)).toBe(`${times(8, 'A 10')} (60) ${times(8, 'A 10')}`)
  })

  it('lets the exercises of a Tabata block take turns', () => {
    expect(played(inBlock('tabata', timed('A', [20, 10, 4]), timed('B', [20, 10, 4])))).toBe(times(4, 'A 10 B 10'))
  })

  it('plays a circuit lap by lap', () => {
    const stations = ['A', 'B', 'C'].map(id => timed(id, [40, 20], { sets: 3, setRestSec: 60 }))
    expect(played(inBlock('circuit', ...stations))).toBe(times(3, 'A 20 B 20 C 20', ' (60) '))
  })

  it('has no rest phase where the rest is 0', () => {
    expect(played([timed('A', [5, 0, 3])])).toBe('A A A')
  })

  it('alternates a superset until a member runs out of sets', () => {
    expect(played(inBlock('supersets', counted('A', 3, 0), counted('B', 2, 90)))).toBe('A B 90 A B 90 A')
  })

  it('plays a Hatfield block tier by tier, each with its own rest', () => {
    const items = inBlock('hatfield', counted('H', 2, 180), counted('M', 2, 90), counted('S', 2, 60))
    expect(played(items)).toBe('H 180 H 180 M 90 M 90 S 60 S')
  })

  it('keeps neighbouring blocks of one method apart', () => {
    const items = [...inBlock('hiit', timed('A', [30, 0, 2])), ...inBlock('hiit', timed('B', [30, 0, 2]))]
    expect(played(items)).toBe('A A B B')
  })

  it('plays nothing for an empty session', () => {
    expect(stepsOf([])).toEqual([])
  })
})

describe('any mix of methods', () => {
  it('holds every set and round of every item exactly once, in order', () => {
    fc.assert(fc.property(anyMixedSession, (items) => {
      const efforts = stepsOf(items).filter(isEffort)
      for (const item of items) {
        const expected = Array.from({ length: item.sets * roundsOf(item) }, (_, at) =>
          `${item.id}/${Math.floor(at / roundsOf(item))}/${at % roundsOf(item)}`)
        expect(efforts.filter(step => step.itemId === item.id).map(effortKey)).toEqual(expected)
      }
    }))
  })

  it('starts with an effort, and gives each rest a length and the place of the effort before it', () => {
    fc.assert(fc.property(anyMixedSession, (items) => {
      let place
      for (const step of stepsOf(items)) {
        if (isEffort(step))
          place = effortKey(step)
        else
          expect([effortKey(step), step.seconds > 0]).toEqual([place, true])
      }
    }))
  })

  it('never ends on a set rest or on the rest of a rep set', () => {
    fc.assert(fc.property(anyMixedSession, (items) => {
      expect(stepsOf(items).slice(-2).map(step => step.kind).join()).toMatch(/(?:reps|work|work,rest)$/)
    }))
  })
})
