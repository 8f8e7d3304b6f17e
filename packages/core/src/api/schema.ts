import { z } from 'zod'

import { entitlementSchema, profileSchema } from '../account/schema'
import { exerciseSchema } from '../exercise/schema'
import { idField, instantField } from '../model/fields'
import { newsArticleSchema } from '../news/schema'
import { expertPlanSchema } from '../plan/schema'

/** Every refusal: `error` is a stable code, `message` names the cause for people. */
export const errorReplySchema = z.object({ error: z.string(), message: z.string() })

/** POST /auth/token */
export const tokenReplySchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  token_type: z.string(),
  expires_in: z.number(),
})

/** POST /auth/session. `entitlement.lastCheckedAt` is the server's time, which the app trusts over its own. */
export const sessionReplySchema = z.object({ profile: profileSchema, entitlement: entitlementSchema })

/** PATCH /profile, which answers with the profile. */
export const profileChangeSchema = profileSchema
  .pick({ goal: true, level: true, daysPerWeek: true, unit: true })
  .extend({ activePlanId: idField.nullable() })
  .partial()
  .strict()

/** GET /catalogue?since=revision */
export const catalogueReplySchema = z.object({
  revision: z.int().min(0),
  /** The reply is the whole catalogue: cached plans that it lacks are gone. */
  complete: z.boolean(),
  exercises: z.array(exerciseSchema),
  plans: z.array(expertPlanSchema),
  withdrawnPlanIds: z.array(idField),
})

/** GET /news, newest first. */
export const newsReplySchema = z.object({ articles: z.array(newsArticleSchema) })

/** GET /backup/meta, and the reply to PUT /backup?revision=N. Revision 0 means no backup yet. */
export const backupMetaSchema = z.object({
  revision: z.int().min(0),
  lastBackupAt: instantField.optional(),
  objectKey: z.string().optional(),
  sizeBytes: z.int().optional(),
  counts: z.object({ plans: z.int(), logs: z.int(), bodyEntries: z.int() }).optional(),
})

export type ErrorReply = z.infer<typeof errorReplySchema>
export type TokenReply = z.infer<typeof tokenReplySchema>
export type SessionReply = z.infer<typeof sessionReplySchema>
export type ProfileChange = z.infer<typeof profileChangeSchema>
export type CatalogueReply = z.infer<typeof catalogueReplySchema>
export type NewsReply = z.infer<typeof newsReplySchema>
export type BackupMeta = z.infer<typeof backupMetaSchema>
