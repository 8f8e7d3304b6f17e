import { z } from 'zod'

import { idField, instantField } from '../model/fields'

export const newsArticleSchema = z.object({
  id: idField,
  title: z.string().trim().min(1).max(120),
  /** Absolute, or a path on the backend. */
  imageUrl: z.string().min(1).max(2000),
  publishedAt: instantField,
  /** Markdown. */
  body: z.string().min(1).max(50_000),
})

export type NewsArticle = z.infer<typeof newsArticleSchema>
