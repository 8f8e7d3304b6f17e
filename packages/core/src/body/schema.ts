import { z } from 'zod'

import { calendarDateField, changeFields, idField, numberField } from '../model/fields'
import { LIMITS } from '../model/limits'

export const bodyEntrySchema = z.object({
  id: idField,
  date: calendarDateField,
  weightKg: numberField('Weight', LIMITS.bodyKg, ' kg').optional(),
  bodyFatPct: numberField('Body fat', LIMITS.bodyFatPct, ' %').optional(),
  waistCm: numberField('Waist', LIMITS.girthCm, ' cm').optional(),
  chestCm: numberField('Chest', LIMITS.girthCm, ' cm').optional(),
  armCm: numberField('Arm', LIMITS.girthCm, ' cm').optional(),
  ...changeFields,
}).refine(
  entry => [entry.weightKg, entry.bodyFatPct, entry.waistCm, entry.chestCm, entry.armCm].some(Boolean),
  'Enter at least one value',
)

export type BodyEntry = z.infer<typeof bodyEntrySchema>
