import { z } from 'zod'

import { changeFields, idField, instantField, nameField, noteField, wholeNumberField } from '../model/fields'
import { LIMITS } from '../model/limits'
import { EFFORTS, GOALS, HATFIELD_TIERS, LEVELS, METHODS, ROLES, SESSION_KINDS } from '../model/vocabulary'

const orderField = z.int().min(0)
const weekField = z.int().min(1).max(52)

export const planItemSchema = z.object({
  id: idField,
  exerciseId: idField,
  order: orderField,
  role: z.enum(ROLES),
  /** Adjacent items with one block id form a block, played by the block's method. */
  block: z.object({ id: idField, method: z.enum(METHODS) }).optional(),
  sets: wholeNumberField('Sets', LIMITS.sets),
  reps: wholeNumberField('Reps', LIMITS.reps).optional(),
  repsMax: wholeNumberField('Reps', LIMITS.reps).optional(),
  workSec: wholeNumberField('Work', LIMITS.workSec, ' seconds').optional(),
  rounds: wholeNumberField('Rounds', LIMITS.rounds).optional(),
  restSec: wholeNumberField('Rest', LIMITS.restSec, ' seconds'),
  /** Added after each set of a group; only its last member's value counts. */
  setRestSec: wholeNumberField('Rest between sets', LIMITS.restSec, ' seconds').optional(),
  effort: z.enum(EFFORTS).optional(),
  tier: z.enum(HATFIELD_TIERS).optional(),
  note: noteField.optional(),
}).superRefine(({ reps, repsMax, workSec }, context) => {
  if ((reps === undefined) === (workSec === undefined))
    context.addIssue({ code: 'custom', path: ['reps'], message: 'Enter either reps or a work time' })
  if (repsMax !== undefined && repsMax < (reps ?? Infinity))
    context.addIssue({ code: 'custom', path: ['repsMax'], message: 'A rep range goes from low to high' })
})

export const planSessionSchema = z.object({
  id: idField,
  name: nameField,
  order: orderField,
  kind: z.enum(SESSION_KINDS),
  /** The suggested place in the week; 0 is Monday. */
  day: z.int().min(0).max(6).optional(),
  items: z.array(planItemSchema)
    .min(LIMITS.items.min, 'Add at least one exercise')
    .max(LIMITS.items.max, `A session takes at most ${LIMITS.items.max} exercises`),
})

const sessionsField = z.array(planSessionSchema)
  .min(LIMITS.sessions.min, 'Add at least one session')
  .max(LIMITS.sessions.max, `A plan takes at most ${LIMITS.sessions.max} sessions`)

/** Each number is added to the main items as written, not to the phase before. */
export const phaseSchema = z.object({
  fromWeek: weekField,
  label: nameField,
  /** What changes in this phase, in a sentence or two. */
  note: noteField.optional(),
  /** Halves the sets and rounds, rounding up, in place of every change below but the load. */
  deload: z.boolean().optional(),
  /** Sets of every lift, and laps of a circuit. */
  sets: z.int().optional(),
  /** Sets of a session's first two lifts, or of its heavy Hatfield lifts. */
  leadSets: z.int().optional(),
  /** Rounds of each HIIT block, shared among its exercises. */
  rounds: z.int().optional(),
  /** Repeats of a session's first Tabata block. */
  blocks: z.int().optional(),
  reps: z.int().optional(),
  /** Seconds of a hold or a circuit station. */
  workSec: z.int().optional(),
  /** The break after a set, a pair, a lap or a Tabata block. */
  restSec: z.int().optional(),
  loadPct: z.int().min(-50).max(50).optional(),
})

export const expertPlanSchema = z.object({
  id: idField,
  title: nameField,
  description: z.string().min(1).max(1000),
  goal: z.enum(GOALS),
  level: z.enum(LEVELS),
  method: z.enum(METHODS),
  weeks: weekField,
  daysPerWeek: wholeNumberField('Days per week', LIMITS.daysPerWeek),
  isFree: z.boolean(),
  sessions: sessionsField,
  phases: z.array(phaseSchema).max(52),
  version: z.int().min(1),
})

export const userPlanSchema = z.object({
  id: idField,
  name: nameField,
  method: z.enum(METHODS),
  sourcePlanId: idField.optional(),
  sessions: sessionsField,
  createdAt: instantField,
  ...changeFields,
})

const progressFields = {
  startedAt: instantField,
  /** One past the plan's last week once it is finished. */
  week: z.int().min(1),
  doneSessionIds: z.array(idField).max(LIMITS.sessions.max),
  ...changeFields,
}

export const activePlanSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('catalogue'), snapshot: expertPlanSchema, ...progressFields }),
  z.object({ source: z.literal('own'), snapshot: userPlanSchema, ...progressFields }),
])

export const favouriteSchema = z.object({ planId: idField, addedAt: instantField, ...changeFields })

export type PlanItem = z.infer<typeof planItemSchema>
export type PlanSession = z.infer<typeof planSessionSchema>
export type Phase = z.infer<typeof phaseSchema>
export type ExpertPlan = z.infer<typeof expertPlanSchema>
export type UserPlan = z.infer<typeof userPlanSchema>
export type ActivePlan = z.infer<typeof activePlanSchema>
export type Favourite = z.infer<typeof favouriteSchema>
