import { and, eq, gt } from 'drizzle-orm'
import { z } from 'zod'

import { accounts, authorizationCodes, passwordResets, signIns } from '../../db/schema'
import { publicOrigin } from '../../http/origin'
import { perAddress } from '../../http/request-limits'
import { Refusal } from '../../refusal'
import { emailField, hashPassword, newPasswordField } from './credentials'
import { requireCredential } from './guards'
import { fieldMarkup, sendErrorPage, sendPage } from './pages/layout'
import { NEW_PASSWORD } from './pages/sign-in-page'
import { resetLinkSchema } from './reset-link'
import { newSecret, sha256 } from './secrets'

import type { Context, Routes } from '../../context'
import type { Page } from './pages/layout'
import type { SQL } from 'drizzle-orm'

const LINK_MS = 24 * 60 * 60_000
const linkSchema = z.object({ token: z.string().default('') })

function deadLink(): Refusal {
  return new Refusal(410, 'link_expired', 'This link has expired or has been used. Ask for a new one.')
}

function isLive({ now }: Context, token: string): SQL | undefined {
  return and(eq(passwordResets.tokenHash, sha256(token)), gt(passwordResets.expiresAt, new Date(now())))
}

async function emailOf(context: Context, token: string): Promise<string> {
  const [account] = await context.db.select({ email: accounts.email })
    .from(passwordResets)
    .innerJoin(accounts, eq(accounts.id, passwordResets.accountId))
    .where(isLive(context, token))
  if (!account)
    throw deadLink()
  return account.email
}

/** Whoever knew the old password is signed out everywhere. */
async function changePassword(context: Context, token: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password)
  await context.db.transaction(async (tx) => {
    const [reset] = await tx.delete(passwordResets).where(isLive(context, token)).returning()
    if (!reset)
      throw deadLink()
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, reset.accountId))
    await tx.delete(authorizationCodes).where(eq(authorizationCodes.accountId, reset.accountId))
    await tx.delete(signIns).where(eq(signIns.accountId, reset.accountId))
  })
}

function resetPage(email: string, error?: string): Page {
  return {
    title: 'Choose a new password',
    lead: `For ${email}. You will be signed out on all devices.`,
    body: `<form method="post" novalidate>
${fieldMarkup({ name: 'password', label: 'New password', ...NEW_PASSWORD, error })}
<button class="submit">Save password</button></form>`,
  }
}

export const resetRoutes: Routes = async (app, context) => {
  const { db, now, settings } = context
  const config = { rateLimit: perAddress(60, settings) }

  app.post('/operator/password-resets', {
    config,
    onRequest: requireCredential('OPERATOR_TOKEN', settings.operatorToken),
    schema: {
      summary: 'Issue a one-time link to choose a new password',
      security: [{ operator: [] }],
      body: z.object({ email: emailField }),
      response: { 200: resetLinkSchema },
    },
  }, async (request) => {
    const [account] = await db.select().from(accounts).where(eq(accounts.email, request.body.email))
    if (!account)
      throw new Refusal(404, 'no_account', `No account has the email ${request.body.email}.`)
    const token = newSecret()
    const link = { tokenHash: sha256(token), expiresAt: new Date(now() + LINK_MS) }
    await db.insert(passwordResets)
      .values({ accountId: account.id, ...link })
      .onConflictDoUpdate({ target: passwordResets.accountId, set: link })
    const url = `${publicOrigin(request, settings)}/auth/reset?token=${token}`
    return { url, expiresAt: link.expiresAt.toISOString() }
  })

  app.get('/auth/reset', {
    config,
    errorHandler: sendErrorPage,
    schema: { summary: 'The page that a reset link opens', querystring: linkSchema },
  }, async (request, reply) => sendPage(reply, resetPage(await emailOf(context, request.query.token))))

  app.post('/auth/reset', {
    config,
    errorHandler: sendErrorPage,
    schema: {
      summary: 'Save a new password',
      consumes: ['application/x-www-form-urlencoded'],
      querystring: linkSchema,
      body: z.object({ password: z.string().default('') }),
    },
  }, async ({ query, body }, reply) => {
    const email = await emailOf(context, query.token)
    const password = newPasswordField.safeParse(body.password)
    if (!password.success)
      return sendPage(reply.code(400), resetPage(email, password.error.issues[0]?.message))
    await changePassword(context, query.token, password.data)
    return sendPage(reply, { title: 'Password changed', lead: 'Open the app and sign in with your new password.' })
  })
}
