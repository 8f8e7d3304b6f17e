import OAuth2Server from '@node-oauth/oauth2-server'
import { tokenReplySchema } from '@workout-plan/core/api/schema'
import { z } from 'zod'

import { perAddress } from '../../http/request-limits'
import { Refusal } from '../../refusal'
import { createOAuthServer } from './oauth-server'
import { ACCESS_TOKEN_SEC, endSignIn } from './sign-ins'

import type { Routes } from '../../context'

const FORM = 'application/x-www-form-urlencoded'

const tokenRequestSchema = z.object({
  grant_type: z.string().describe('`authorization_code` or `refresh_token`'),
  client_id: z.string(),
  code: z.string().optional(),
  code_verifier: z.string().optional(),
  redirect_uri: z.string().optional(),
  refresh_token: z.string().optional(),
})

function rethrowAsRefusal(error: OAuth2Server.OAuthError & { inner?: Error }): never {
  throw error.code < 500 ? new Refusal(error.code, error.name, error.message) : error.inner ?? error
}

export const tokenRoutes: Routes = async (app, context) => {
  const oauth = createOAuthServer(context)
  const config = { rateLimit: perAddress(3000, context.settings) }

  app.post('/auth/token', {
    config,
    schema: {
      summary: 'Exchange a code or a refresh token for new tokens',
      consumes: [FORM],
      body: tokenRequestSchema,
      response: { 200: tokenReplySchema },
    },
  }, async ({ body, headers, method }) => {
    const request = new OAuth2Server.Request({ body, headers: headers as Record<string, string>, method, query: {} })
    const tokens = await oauth.token(request, new OAuth2Server.Response()).catch(rethrowAsRefusal)
    return {
      access_token: tokens.accessToken,
      refresh_token: tokens.refreshToken as string,
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_SEC,
    }
  })

  app.post('/auth/sign-out', {
    config,
    schema: {
      summary: 'End one device’s sign-in',
      body: z.object({ refresh_token: z.string() }),
      response: { 204: z.undefined() },
    },
  }, async (request, reply) => {
    await endSignIn(context.db, request.body.refresh_token)
    return reply.code(204).send()
  })
}
