import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

import { LIMITS } from './limits'

import type { Range } from './limits'

// The longest emoji takes 15 UTF-16 units; the cap refuses a huge paste before it is segmented.
const MAX_NAME_UNITS = LIMITS.name.max * 16
const NAME_TOO_LONG = `Use at most ${LIMITS.name.max} characters`

export const idField = z.string().min(1).max(100)
export const instantField = z.iso.datetime()
export const calendarDateField = z.iso.date()
export const noteField = z.string().max(LIMITS.note.max, `Use at most ${LIMITS.note.max} characters`)

/** Counts characters as people do: an emoji is one, however it is encoded. */
export const nameField = z.string()
  .trim()
  .min(LIMITS.name.min, 'Enter a name')
  .max(MAX_NAME_UNITS, { error: NAME_TOO_LONG, abort: true })
  .refine(name => name.length <= LIMITS.name.max || [...splitGraphemes(name)].length <= LIMITS.name.max, NAME_TOO_LONG)

/** What lets a restore tell the later of two changes, a deletion included. */
export const changeFields = { updatedAt: instantField, deletedAt: instantField.optional() }

export function numberField(label: string, { min, max }: Range, suffix = ''): z.ZodNumber {
  const message = `${label} must be ${min}–${max}${suffix}`
  return z.number(message).min(min, message).max(max, message)
}

export function wholeNumberField(label: string, range: Range, suffix = ''): z.ZodNumber {
  return numberField(label, range, suffix).int(`${label} must be a whole number`)
}
