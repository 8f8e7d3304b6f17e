import { z } from 'zod'

/** POST /operator/password-resets */
export const resetLinkSchema = z.object({ url: z.string(), expiresAt: z.iso.datetime() })
