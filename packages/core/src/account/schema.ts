import { z } from 'zod'

import { idField, instantField, noteField, numberField, wholeNumberField } from '../model/fields'
import { LIMITS } from '../model/limits'
import { GEAR, GOALS, LEVELS, UNITS } from '../model/vocabulary'

/** Goal, level and days are missing until the onboarding is answered. */
export const profileSchema = z.object({
  userId: idField,
  email: z.string(),
  goal: z.enum(GOALS).optional(),
  level: z.enum(LEVELS).optional(),
  daysPerWeek: wholeNumberField('Days per week', LIMITS.daysPerWeek).optional(),
  unit: z.enum(UNITS),
  activePlanId: idField.optional(),
  createdAt: instantField,
})

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'trial', 'premium']),
  trialEndsAt: instantField.optional(),
  expiresAt: instantField.optional(),
  productId: idField.optional(),
  lastCheckedAt: instantField,
})

export const trainingSettingsSchema = z.object({
  /** Missing until the user says what their gym has; everything is assumed until then. */
  gear: z.array(z.enum(GEAR)).max(GEAR.length).optional(),
  /** Missing means the usual bar of the user's unit. */
  barKg: numberField('Bar weight', LIMITS.barKg, ' kg').optional(),
  exerciseNotes: z.record(idField, noteField),
  updatedAt: instantField,
})

export type Profile = z.infer<typeof profileSchema>
export type Entitlement = z.infer<typeof entitlementSchema>
export type Tier = Entitlement['tier']
export type TrainingSettings = z.infer<typeof trainingSettingsSchema>
