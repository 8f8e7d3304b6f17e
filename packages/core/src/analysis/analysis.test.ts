import fc from 'fast-check'
import { afterEach, describe, expect, it, vi } from 'vitest'

import { formatWeight, toKg } from '../units/weight'
import { volumeKg } from '../workout/totals'
import { changeOver, highest, periodToOpenOn, readingsIn } from './trend'
import { isoWeekName, sumOf, weeklyTotals } from './weeks'

const day = (date, kg = 0) => ({ date, workouts: 1, volumeKg: kg, minutes: 30 })

afterEach(() => vi.unstubAllEnvs())

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'America/Santiago'])('weeks in %s', (zone) => {
  it('follow the ISO week-year across New Year', () => {
    vi.stubEnv('TZ', zone)
    const days = [day('2026-12-28'), day('2027-01-03'), day('2027-01-04')]
    const weeks = weeklyTotals(days, 'quarter', '2027-01-06')
    expect(weeks.slice(-3).map(week => [isoWeekName(week.date), week.workouts]))
      .toEqual([['2026-W52', 0], ['2026-W53', 2], ['2027-W01', 1]])
  })

  it('hold every log once, in its own week', () => {
    vi.stubEnv('TZ', zone)
    const date = fc.nat(800).map(back => new Date(Date.UTC(2027, 0, 6 - back)).toISOString().slice(0, 10))
    fc.assert(fc.property(fc.array(date), (dates) => {
      const weeks = weeklyTotals(dates.map(each => day(each, 10)), 'all', '2027-01-06')
      expect(sumOf(weeks, 'volumeKg')).toBe(dates.length * 10)
      expect(sumOf(weeks, 'minutes')).toBe(dates.length * 30)
      expect(weeks.flatMap(week => Array.from({ length: week.workouts }).fill(isoWeekName(week.date))))
        .toEqual(dates.map(isoWeekName).sort())
    }), { numRuns: 50 })
  })
})

it('gives each period its number of weeks, and leaves out what lies outside', () => {
  const days = [day('2020-01-01'), day('2027-01-10'), day('2031-01-01')]
  const totals = ['quarter', 'half', 'year'].map(period => weeklyTotals(days, period, '2027-01-06'))
  expect(totals.map(weeks => [weeks.length, sumOf(weeks, 'workouts')])).toEqual([[13, 1], [26, 1], [52, 1]])
  expect(weeklyTotals([], 'all', '2027-01-06')).toHaveLength(13)
})

it('shows 3 × 10 at 135 lb as 4,050 lb', () => {
  const sets = [1, 2, 3].map(() => ({ weightKg: toKg(135, 'lb'), reps: 10 }))
  const weeks = weeklyTotals([day('2027-01-05', volumeKg(sets))], 'quarter', '2027-01-06')
  expect(formatWeight(weeks.at(-1).volumeKg, 'lb')).toBe('4,050 lb')
})

it('gives the change over the readings of a period', () => {
  const readings = [['2027-01-05', 79.9], ['2025-01-01', 90], ['2026-12-01', 80.2]]
    .map(([date, value]) => ({ date, value }))
  expect(changeOver(readingsIn(readings, 'quarter', '2027-01-06'))).toBe(-0.3)
  expect(changeOver(readingsIn(readings, 'all', '2027-01-06'))).toBe(-10.1)
  expect(changeOver(readings.slice(0, 1))).toBeUndefined()
})

it('dates a best by the day it was first reached, and opens on a period that makes a line', () => {
  const readings = [['2027-01-05', 100], ['2025-01-01', 90], ['2026-12-01', 100]]
    .map(([date, value]) => ({ date, value }))
  expect(highest(readings).date).toBe('2026-12-01')
  expect([1, 2, 3].map(count => periodToOpenOn(readings.slice(0, count), '2027-01-06')))
    .toEqual(['quarter', 'all', 'quarter'])
})
