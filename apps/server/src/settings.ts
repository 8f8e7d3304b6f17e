import { resolve } from 'node:path'

import { describeIssue } from '@workout-plan/content/publishing/problems'
import { z } from 'zod'

import { BUNDLED_WEB_DIR } from './paths'

const PORT_MESSAGE = 'Use a number from 0 to 65535'

const originField = z.url({ protocol: /^https?$/, error: 'Use an address such as https://gym.example.com' })
  .transform(address => new URL(address).origin)
const credentialField = z.string().regex(/^[\w+/=.~-]{24,}$/, 'Use 24 or more random letters and digits').optional()
const listField = z.string().transform(list => list.split(',').map(entry => entry.trim()).filter(Boolean))

const settingsSchema = z.object({
  PORT: z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0, PORT_MESSAGE).max(65_535, PORT_MESSAGE).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.string().regex(/^postgres(?:ql)?:\/\//, 'Use an address that starts with postgres://').optional(),
  PUBLIC_URL: originField.optional(),
  WEB_DIR: z.string().default(BUNDLED_WEB_DIR),
  EXTRA_ORIGINS: listField.pipe(z.array(originField)).default([]),
  TRUSTED_PROXIES: listField.default([]),
  RATE_LIMIT_FACTOR: z.coerce.number('Use a number').positive('Use a number above 0').default(1),
  EDITOR_TOKEN: credentialField,
  OPERATOR_TOKEN: credentialField,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
}).transform(env => ({
  port: env.PORT,
  host: env.HOST,
  dataDir: resolve(env.DATA_DIR),
  databaseUrl: env.DATABASE_URL,
  publicUrl: env.PUBLIC_URL,
  webDir: resolve(env.WEB_DIR),
  extraOrigins: env.EXTRA_ORIGINS,
  trustedProxies: env.TRUSTED_PROXIES,
  rateLimitFactor: env.RATE_LIMIT_FACTOR,
  editorToken: env.EDITOR_TOKEN,
  operatorToken: env.OPERATOR_TOKEN,
  logLevel: env.LOG_LEVEL,
}))

export type Settings = z.infer<typeof settingsSchema>

/** An empty variable counts as unset. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])
  const result = settingsSchema.safeParse(Object.fromEntries(given))
  if (!result.success)
    throw new Error(result.error.issues.map(describeIssue).join('\n'))
  return result.data
}
