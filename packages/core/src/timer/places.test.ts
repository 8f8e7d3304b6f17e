import { describe, expect, it } from 'vitest'

import { counted, inBlock, timed } from '../testing/timed-sessions'
import { formatCounter, placesOf } from './places'

import type { PlanItem } from '../plan/schema'

function counters(items: PlanItem[]) {
  return [...placesOf(items).values()].map(({ inner, outer, endsBlock }) =>
    [formatCounter(inner), outer && formatCounter(outer), endsBlock && 'end'].filter(Boolean).join(', '))
}

describe('an effort’s place', () => {
  it('counts rounds across a block’s exercises, and blocks across the session', () => {
    expect(counters([
      ...inBlock('tabata', timed('A', [20, 10, 1]), timed('B', [20, 10, 1])),
      ...inBlock('hiit', timed('C', [30, 30, 1], { sets: 2 })),
    ])).toEqual([
      'Round 1 of 2, Block 1 of 3',
      'Round 2 of 2, Block 1 of 3, end',
      'Round 1 of 1, Block 2 of 3, end',
      'Round 1 of 1, Block 3 of 3, end',
    ])
  })

  it('counts a circuit in stations and laps', () => {
    expect(counters(inBlock('circuit', timed('A', [40, 20], { sets: 2 }), counted('B', 2, 0))).slice(1, 3))
      .toEqual(['Station 2 of 2, Lap 1 of 2, end', 'Station 1 of 2, Lap 2 of 2'])
  })

  it('counts plain timed sets as sets, and a warm-up’s drills as one row', () => {
    const drills = ['A', 'B'].map(id => timed(id, [60, 0], { role: 'warmup' }))
    expect(counters([...drills, timed('C', [45, 60], { sets: 2 })]))
      .toEqual(['Exercise 1 of 2', 'Exercise 2 of 2', 'Set 1 of 2', 'Set 2 of 2'])
  })
})
