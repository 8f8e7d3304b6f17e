import { z } from 'zod'

export const CONTENT_KINDS = ['exercise', 'plan', 'article'] as const
export const PUBLISHED_MEDIA_PATH = '/media/published/'

export const contentIdField = z.string()
  .regex(/^[a-z\d][a-z\d_-]{0,69}$/, 'An id takes up to 70 letters (a–z), digits, hyphens and underscores')

const subjectSchema = z.object({ kind: z.enum(CONTENT_KINDS), id: contentIdField })
/** `file` is only for messages. */
const sourceSchema = subjectSchema.extend({ file: z.string().max(300) })

/** POST /editor/publications */
export const publicationSchema = z.object({
  /** Check it all and change nothing. */
  dryRun: z.boolean(),
  items: z.array(sourceSchema.extend({ fields: z.record(z.string(), z.unknown()) })).max(2000),
  withdrawals: z.array(sourceSchema).max(2000),
})

export const publicationReplySchema = z.object({
  changes: z.array(subjectSchema.extend({ outcome: z.enum(['new', 'changed', 'withdrawn', 'unchanged']) })),
  /** Findings of the coaching rules, which stop nothing. */
  advice: z.array(z.string()),
  /** Files to upload before it can be published. */
  missingMedia: z.array(z.string()),
})

export type ContentKind = typeof CONTENT_KINDS[number]
export type Fields = Record<string, unknown>
export type Publication = z.infer<typeof publicationSchema>
export type PublicationItem = Publication['items'][number]
export type PublicationReply = z.infer<typeof publicationReplySchema>

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}
