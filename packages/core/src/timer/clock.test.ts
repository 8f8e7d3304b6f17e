import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { markAfterAbsence, markAfterLaunch, markWhileOpen } from './clock'

const HOUR = 3_600_000
const start = markAfterLaunch(undefined, { wall: 10 * HOUR, steady: 500 })

describe('the workout clock', () => {
  it('ignores a change of the phone’s clock while the app is open', () => {
    expect(markWhileOpen(start, { wall: 11 * HOUR, steady: 2500 }).time - start.time).toBe(2000)
    expect(markWhileOpen(start, { wall: 9 * HOUR, steady: 2500 }).time - start.time).toBe(2000)
  })

  it('counts the time that the device slept', () => {
    expect(markAfterAbsence(start, { wall: 10 * HOUR + 60_000, steady: 1500 }).time - start.time).toBe(60_000)
  })

  it('does not pick up an ignored change after a kill', () => {
    const changed = markWhileOpen(start, { wall: 11 * HOUR, steady: 2500 })
    expect(markAfterLaunch(changed, { wall: 11 * HOUR + 5000, steady: 0 }).time - start.time).toBe(7000)
  })

  it('never runs backwards', () => {
    const moves = fc.array(fc.tuple(
      fc.constantFrom(markWhileOpen, markAfterAbsence, markAfterLaunch),
      fc.integer({ min: -HOUR, max: HOUR }),
      fc.nat(HOUR),
    ))
    fc.assert(fc.property(moves, (steps) => {
      steps.reduce((last, [move, wall, steady]) => {
        const next = move(last, { wall: last.wall + wall, steady: move === markAfterLaunch ? 0 : last.steady + steady })
        expect(next.time).toBeGreaterThanOrEqual(last.time)
        return next
      }, start)
    }))
  })
})
