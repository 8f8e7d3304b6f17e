import { LIMITS } from '../model/limits'
import { shownWeight } from '../units/weight'

import type { Reading } from '../analysis/trend'
import type { Range } from '../model/limits'
import type { Unit } from '../model/vocabulary'
import type { BodyEntry } from './schema'

export const BODY_METRICS = ['weightKg', 'bodyFatPct', 'waistCm', 'chestCm', 'armCm'] as const
export type BodyMetric = typeof BODY_METRICS[number]

export const BODY_RULES: Record<BodyMetric, { label: string, range: Range, symbol: string }> = {
  weightKg: { label: 'Weight', range: LIMITS.bodyKg, symbol: 'kg' },
  bodyFatPct: { label: 'Body fat', range: LIMITS.bodyFatPct, symbol: '%' },
  waistCm: { label: 'Waist', range: LIMITS.girthCm, symbol: 'cm' },
  chestCm: { label: 'Chest', range: LIMITS.girthCm, symbol: 'cm' },
  armCm: { label: 'Arm', range: LIMITS.girthCm, symbol: 'cm' },
}

export function metricSymbol(metric: BodyMetric, unit: Unit): string {
  return metric === 'weightKg' ? unit : BODY_RULES[metric].symbol
}

/** One metric of the entries that have it, in the user's unit. */
export function readingsOf(entries: readonly BodyEntry[], metric: BodyMetric, unit: Unit): Reading[] {
  return entries.flatMap(({ date, [metric]: value }) => (
    value === undefined ? [] : [{ date, value: metric === 'weightKg' ? shownWeight(value, unit) : value }]
  ))
}

/** Such as "Weight 80 kg · Waist 84 cm". */
export function describeEntry(entry: BodyEntry, unit: Unit): string {
  return BODY_METRICS
    .flatMap(metric => readingsOf([entry], metric, unit)
      .map(({ value }) => `${BODY_RULES[metric].label} ${value} ${metricSymbol(metric, unit)}`))
    .join(' · ')
}
