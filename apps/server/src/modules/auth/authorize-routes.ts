import { APP_SCHEME, OAUTH_CLIENT_ID, REDIRECT_PATH } from '@workout-plan/core/api/oauth'
import { z } from 'zod'

import { publicOrigin } from '../../http/origin'
import { perAddress } from '../../http/request-limits'
import { Refusal } from '../../refusal'
import { checkPassword, emailField, newPasswordField, passwordField, register } from './credentials'
import { issueCode } from './oauth-server'
import { sendErrorPage, sendPage } from './pages/layout'
import { signInPage } from './pages/sign-in-page'

import type { Context, Routes } from '../../context'
import type { Settings } from '../../settings'
import type { FormErrors, SignInForm } from './pages/sign-in-page'
import type { FastifyRequest } from 'fastify'

const PKCE_MESSAGE = 'PKCE with S256 is required'

const querySchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  code_challenge: z.string(PKCE_MESSAGE).regex(/^[\w-]{43}$/, PKCE_MESSAGE),
  code_challenge_method: z.literal('S256', PKCE_MESSAGE),
  state: z.string().max(500).optional(),
  screen_hint: z.string().optional().describe('`signup` opens the registration form'),
})
const typedSchema = z.object({ email: z.string().default(''), password: z.string().default('') })
const registrationSchema = z.object({ email: emailField, password: newPasswordField })
const signInSchema = z.object({ email: emailField, password: passwordField.min(1, 'Enter your password') })

type Query = z.infer<typeof querySchema>
type Outcome = { accountId: string } | { statusCode: number, errors: FormErrors }

function checkRedirect(request: FastifyRequest<{ Querystring: Query }>, settings: Settings): void {
  const origins = [publicOrigin(request, settings), ...settings.extraOrigins]
  const allowed = [`${APP_SCHEME}://${REDIRECT_PATH}`, ...origins.map(origin => `${origin}/${REDIRECT_PATH}`)]
  if (!allowed.includes(request.query.redirect_uri))
    throw new Refusal(400, 'invalid_request', 'redirect_uri: This is not an address of the Workout Plan app.')
}

function formFor(query: Query): SignInForm {
  const registering = query.screen_hint === 'signup'
  const other = new URLSearchParams({ ...query, screen_hint: registering ? 'signin' : 'signup' })
  return { registering, switchHref: `?${other.toString()}` }
}

async function submit(context: Context, request: FastifyRequest, { registering }: SignInForm): Promise<Outcome> {
  const typed = (registering ? registrationSchema : signInSchema).safeParse(request.body)
  if (!typed.success) {
    const { email, password } = z.flattenError(typed.error).fieldErrors
    return { statusCode: 400, errors: { email: email?.[0], password: password?.[0] } }
  }
  try {
    const credentials = { ...typed.data, address: request.ip }
    return { accountId: await (registering ? register : checkPassword)(context, credentials) }
  }
  catch (error) {
    if (!(error instanceof Refusal))
      throw error
    const place = error.code === 'email_taken' ? 'email' : 'form'
    return { statusCode: error.statusCode, errors: { [place]: error.message } }
  }
}

export const authorizeRoutes: Routes = async (app, context) => {
  const config = { rateLimit: perAddress(1200, context.settings) }
  app.setErrorHandler(sendErrorPage)

  app.get('/auth/authorize', {
    config,
    schema: { summary: 'The sign-in and registration page', querystring: querySchema },
  }, async (request, reply) => {
    checkRedirect(request, context.settings)
    return sendPage(reply, signInPage(formFor(request.query)))
  })

  app.post('/auth/authorize', {
    config,
    schema: {
      summary: 'Sign in or register, and return to the app with a code',
      consumes: ['application/x-www-form-urlencoded'],
      querystring: querySchema,
      body: typedSchema,
    },
  }, async (request, reply) => {
    checkRedirect(request, context.settings)
    const form = formFor(request.query)
    const outcome = await submit(context, request, form)
    if ('errors' in outcome) {
      const page = signInPage({ ...form, email: request.body.email, errors: outcome.errors })
      return sendPage(reply.code(outcome.statusCode), page)
    }
    const { redirect_uri: redirectUri, code_challenge: codeChallenge, state } = request.query
    const code = await issueCode(context, { accountId: outcome.accountId, redirectUri, codeChallenge })
    const answer = new URLSearchParams(state === undefined ? { code } : { code, state })
    return reply.redirect(`${redirectUri}?${answer.toString()}`, 303)
  })
}
