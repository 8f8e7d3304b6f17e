import { z } from 'zod'

import { readNumber, readWeight } from '../units/typed-number'
import { BODY_METRICS, BODY_RULES } from './metrics'

import type { Unit } from '../model/vocabulary'
import type { BodyMetric } from './metrics'

/** The form as typed. */
export type BodyForm = Record<BodyMetric | 'date', string>
export type BodyValues = { date: string } & Partial<Record<BodyMetric, number>>

const EARLIEST_DATE = '1950-01-01'

function typedMetric(metric: BodyMetric, unit: Unit): z.ZodType<number | undefined, string> {
  const { label, range, symbol } = BODY_RULES[metric]
  return z.string().transform((text, context) => {
    const typed = metric === 'weightKg'
      ? readWeight(text, unit, range)
      : readNumber(text, { label, range, suffix: ` ${symbol}` })
    if (typed.ok)
      return typed.value
    context.addIssue(typed.message)
    return z.NEVER
  })
}

/** Turns the typed form into values to store: weight in the user's unit, `today` as the user's calendar has it. */
export function bodyFormSchema(unit: Unit, today: string): z.ZodType<BodyValues, BodyForm> {
  return z.object({
    date: z.iso.date({ error: 'Choose a date', abort: true })
      .refine(date => date <= today, 'The date may not be in the future')
      .refine(date => date >= EARLIEST_DATE, 'The date is too long ago: check the year'),
    weightKg: typedMetric('weightKg', unit),
    bodyFatPct: typedMetric('bodyFatPct', unit),
    waistCm: typedMetric('waistCm', unit),
    chestCm: typedMetric('chestCm', unit),
    armCm: typedMetric('armCm', unit),
  }).refine(
    values => BODY_METRICS.some(metric => values[metric] !== undefined),
    { error: 'Enter at least one value', path: ['weightKg'] },
  )
}
