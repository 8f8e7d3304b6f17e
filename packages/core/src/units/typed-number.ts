import { fromKg, toKg } from './weight'

import type { Range } from '../model/limits'
import type { Unit } from '../model/vocabulary'

/** A blank field is valid and has no value; the caller decides whether it may stay blank. */
export type Typed = { ok: true, value: number | undefined } | { ok: false, message: string }

export interface NumberRule {
  label: string
  range: Range
  suffix?: string
  whole?: boolean
}

const DECIMAL = /^(?:\d+(?:[.,]\d{0,2})?|[.,]\d{1,2})$/
const WHOLE = /^\d+$/

/** Both "." and "," are decimal marks. Three digits after one could be thousands, so they are refused. */
export function readNumber(text: string, { label, range, suffix = '', whole = false }: NumberRule): Typed {
  const typed = text.normalize('NFKC').trim()
  if (typed === '')
    return { ok: true, value: undefined }
  if (whole && !WHOLE.test(typed))
    return { ok: false, message: `${label}: type a whole number, such as 12` }
  if (!DECIMAL.test(typed))
    return { ok: false, message: `${label}: type a number with at most two decimals, such as 62.5` }
  const value = Number(typed.replace(',', '.'))
  return value < range.min || value > range.max
    ? { ok: false, message: `${label} must be ${range.min}–${range.max}${suffix}` }
    : { ok: true, value }
}

/** Reads a weight in the user's unit and gives kilograms, unrounded. */
export function readWeight(text: string, unit: Unit, rangeKg: Range, label = 'Weight'): Typed {
  const range = {
    min: Math.ceil(fromKg(rangeKg.min, unit) * 10) / 10,
    max: Math.floor(fromKg(rangeKg.max, unit) * 10) / 10,
  }
  const typed = readNumber(text, { label, range, suffix: ` ${unit}` })
  return typed.ok && typed.value !== undefined ? { ok: true, value: toKg(typed.value, unit) } : typed
}
