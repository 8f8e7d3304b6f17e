import { z } from 'zod'

import { calendarDateField, changeFields, idField, instantField, nameField, numberField, wholeNumberField } from '../model/fields'
import { LIMITS } from '../model/limits'
import { HATFIELD_TIERS, ROLES } from '../model/vocabulary'

/** One completed rep set or timed round. */
export const setLogSchema = z.object({
  exerciseId: idField,
  exerciseName: nameField,
  itemId: idField,
  setIndex: z.int().min(0),
  round: z.int().min(0).optional(),
  role: z.enum(ROLES),
  tier: z.enum(HATFIELD_TIERS).optional(),
  weightKg: numberField('Weight', LIMITS.loggedKg, ' kg').optional(),
  /** The help of an assisted exercise: neither volume nor a best. */
  assistKg: numberField('Assistance', LIMITS.loggedKg, ' kg').optional(),
  reps: wholeNumberField('Reps', LIMITS.loggedReps).optional(),
  durationSec: z.int().min(0).optional(),
})

/** Names are kept as they were, so that history outlives edits and deletions. */
export const workoutLogSchema = z.object({
  id: idField,
  planId: idField,
  planName: nameField,
  sessionId: idField,
  sessionName: nameField,
  startedAt: instantField,
  endedAt: instantField,
  /** The calendar date where the workout started; it decides the week. */
  localDate: calendarDateField,
  status: z.enum(['completed', 'partial']),
  /** The change of load that the plan's phase asked for, so that advice after a deload starts from full weight. */
  loadPct: z.int().min(-50).max(50).optional(),
  sets: z.array(setLogSchema).min(1),
  ...changeFields,
})

export type SetLog = z.infer<typeof setLogSchema>
export type WorkoutLog = z.infer<typeof workoutLogSchema>
