import cors from '@fastify/cors'
import formBody from '@fastify/formbody'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { sql } from 'drizzle-orm'
import Fastify from 'fastify'
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'

import { sendError } from './http/errors'
import { accountRoutes } from './modules/account/routes'
import { authorizeRoutes } from './modules/auth/authorize-routes'
import { fontRoutes } from './modules/auth/pages/font-routes'
import { resetRoutes } from './modules/auth/reset-routes'
import { tokenRoutes } from './modules/auth/token-routes'
import { backupRoutes } from './modules/backup/routes'
import { contentRoutes } from './modules/content/routes'
import { mediaRoutes } from './modules/media/routes'
import { publishingRoutes } from './modules/publishing/routes'
import { webRoutes } from './modules/web/routes'

import type { Context } from './context'
import type { FastifyInstance } from 'fastify'

const BEARER = { type: 'http', scheme: 'bearer' } as const
const MODULES = [
  authorizeRoutes,
  fontRoutes,
  tokenRoutes,
  resetRoutes,
  accountRoutes,
  contentRoutes,
  backupRoutes,
  publishingRoutes,
  mediaRoutes,
  webRoutes,
]

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { db, settings } = context
  const app = Fastify({
    bodyLimit: 16 * 1024,
    requestTimeout: 5 * 60_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendError,
    logger: {
      level: settings.logLevel,
      // The query is left out because a reset link's holds its token.
      serializers: { req: ({ method, url }) => ({ method, url: url.split('?')[0] }) },
    },
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendError)
  app.decorateRequest('accountId', '')
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' })
  })

  await app.register(formBody)
  await app.register(rateLimit, { global: false })
  await app.register(cors, {
    origin: settings.extraOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
  })
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Workout Plan', version: '1', description: 'Every refusal is `{ error, message }`.' },
      components: { securitySchemes: { member: BEARER, editor: BEARER, operator: BEARER } },
    },
  })

  app.get('/health', { schema: { summary: 'Answers 200 while the database does' } }, async () => {
    await db.execute(sql`select 1`)
    return { status: 'ok' }
  })
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())
  for (const routes of MODULES)
    await app.register(routes, context)
  return app
}
