import { periodStart } from './periods'

import type { Period } from './periods'

export interface Reading {
  date: string
  value: number
}

/** The readings of a period, oldest first. */
export function readingsIn(readings: readonly Reading[], period: Period, today: string): Reading[] {
  const start = period === 'all' ? '' : periodStart(period, today)
  return readings.filter(({ date }) => date >= start).sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
}

/** From the first reading to the last, to two decimals. One reading is no trend. */
export function changeOver(readings: readonly Reading[]): number | undefined {
  const [first, last] = [readings[0], readings.at(-1)]
  return first && last && first !== last ? Math.round((last.value - first.value) * 100) / 100 : undefined
}

/** The last quarter, unless it takes older readings to make a line. */
export function periodToOpenOn(readings: readonly Reading[], today: string): Period {
  return readingsIn(readings, 'quarter', today).length < Math.min(2, readings.length) ? 'all' : 'quarter'
}

/** The highest reading, on the day it was first reached. */
export function highest(readings: readonly Reading[]): Reading | undefined {
  return [...readings].sort((a, b) => b.value - a.value || Date.parse(a.date) - Date.parse(b.date))[0]
}
