import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { buildBlock } from '../methods/blocks'
import { anyMixedSession, anyTimedSession, counted, DEFAULT_TABATA, inBlock, NAMED_EXERCISES, timed, timerOver } from '../testing/timed-sessions'
import { readTimer } from '../timer/reading'
import { estimateMinutes, estimateSeconds } from './estimate'

describe('a session’s length', () => {
  it.each([
    ['a default Tabata', DEFAULT_TABATA, 240],
    ['two Tabata blocks', inBlock('tabata', timed('A', [20, 10, 8], { sets: 2, setRestSec: 60 })), 540],
    ['a Tabata of two exercises', inBlock('tabata', timed('A', [20, 10, 4]), timed('B', [20, 10, 4])), 240],
    ['ten rounds of 40/20', inBlock('hiit', timed('A', [40, 20, 10])), 600],
    [
      'three laps of three stations',
      inBlock('circuit', ...['A', 'B', 'C'].map(id => timed(id, [40, 20], { sets: 3, setRestSec: 60 }))),
      660,
    ],
    ['three rounds without rest', [timed('A', [5, 0, 3])], 15],
    ['three sets of ten, at 3 s a rep', [counted('Squat', 3, 60)], 3 * 30 + 2 * 60],
    ['a rep range, by its middle', [counted('Squat', 1, 60, { reps: 8, repsMax: 12 })], 30],
    ['reps per side, twice', [counted('Lunge', 1, 60)], 60],
    ['timed work per side, once', [timed('Lunge', [40, 0])], 40],
    ['slow reps, by their tempo', [counted('Squat', 1, 60, { reps: 20, tier: 'slow' })], 100],
    ['a change of exercise', [counted('Squat', 1, 0), counted('Burpee', 1, 0)], 30 + 45 + 30],
    ['a superset, without a change', inBlock('supersets', counted('Squat', 1, 0), counted('Burpee', 1, 0)), 60],
  ])('counts %s', (_, items, seconds) => {
    expect(estimateSeconds(items, NAMED_EXERCISES)).toBe(seconds)
  })

  it('gives a Hatfield block about a quarter of an hour', () => {
    let serial = 0
    const items = buildBlock({ method: 'hatfield', exerciseIds: ['Squat', 'Burpee', 'Plank'] }, () => `${serial++}`)
    expect(estimateMinutes(items, NAMED_EXERCISES)).toBe(17)
  })

  it('is exactly what the timer runs for, where all work is timed', () => {
    fc.assert(fc.property(anyTimedSession, (items) => {
      expect(readTimer(timerOver(items), 0)?.totalLeftMs).toBe(estimateSeconds(items, NAMED_EXERCISES) * 1000)
    }))
  })

  it('grows when every exercise gets another set', () => {
    fc.assert(fc.property(anyMixedSession, (items) => {
      const longer = items.map(item => ({ ...item, sets: item.sets + 1 }))
      expect(estimateSeconds(longer, NAMED_EXERCISES)).toBeGreaterThan(estimateSeconds(items, NAMED_EXERCISES))
    }))
  })
})
