import { profileSchema } from '@workout-plan/core/account/schema'
import { profileChangeSchema, sessionReplySchema } from '@workout-plan/core/api/schema'
import { standingAt, TRIAL_MS } from '@workout-plan/core/entitlement/tier'
import { eq, sql } from 'drizzle-orm'
import { z } from 'zod'

import { accounts, deletionReceipts } from '../../db/schema'
import { perAccount, perAddress } from '../../http/request-limits'
import { AS_MEMBER, bearerToken, notSignedIn, requireAccount } from '../auth/guards'
import { sha256 } from '../auth/secrets'
import { accountIdOf, SIGN_IN_MS } from '../auth/sign-ins'

import type { Context, Routes } from '../../context'
import type { Profile } from '@workout-plan/core/account/schema'
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core'

type Account = typeof accounts.$inferSelect

// PostgreSQL cannot store this character in text.
const changeSchema = profileChangeSchema
  .refine(change => !change.activePlanId?.includes('\0'), { path: ['activePlanId'], error: 'This is not a plan’s id' })

function profileOf(account: Account): Profile {
  return {
    userId: account.id,
    email: account.email,
    goal: account.goal ?? undefined,
    level: account.level ?? undefined,
    daysPerWeek: account.daysPerWeek ?? undefined,
    unit: account.unit,
    activePlanId: account.activePlanId ?? undefined,
    createdAt: account.createdAt.toISOString(),
  }
}

async function update({ db }: Context, id: string, change: PgUpdateSetSource<typeof accounts>): Promise<Account> {
  const [account] = await db.update(accounts).set(change).where(eq(accounts.id, id)).returning()
  if (!account)
    throw notSignedIn()
  return account
}

/** Tokens and backups go with the account. The receipt answers a retry whose token is thereby gone. */
async function deleteAccount(context: Context, accessToken: string): Promise<void> {
  const accessHash = sha256(accessToken)
  const accountId = await accountIdOf(context, accessToken)
  if (accountId === undefined) {
    if (await context.db.$count(deletionReceipts, eq(deletionReceipts.accessHash, accessHash)) === 0)
      throw notSignedIn()
    return
  }
  await context.db.transaction(async (tx) => {
    await tx.delete(accounts).where(eq(accounts.id, accountId))
    await tx.insert(deletionReceipts)
      .values({ accessHash, expiresAt: new Date(context.now() + SIGN_IN_MS) })
      .onConflictDoNothing()
  })
}

export const accountRoutes: Routes = async (app, context) => {
  const member = { onRequest: requireAccount(context), config: { rateLimit: perAccount(120, context.settings) } }

  app.post('/auth/session', {
    ...member,
    schema: {
      summary: 'Resume the account; the first call starts its trial',
      security: AS_MEMBER,
      response: { 200: sessionReplySchema },
    },
  }, async (request) => {
    const nowMs = context.now()
    const account = await update(context, request.accountId, {
      trialEndsAt: sql`coalesce(${accounts.trialEndsAt}, ${new Date(nowMs + TRIAL_MS).toISOString()})`,
    })
    const grants = { trialEndsAt: account.trialEndsAt?.toISOString(), lastCheckedAt: new Date(nowMs).toISOString() }
    return { profile: profileOf(account), entitlement: { ...grants, tier: standingAt(grants, nowMs).tier } }
  })

  app.patch('/profile', {
    ...member,
    schema: {
      summary: 'Change the profile',
      security: AS_MEMBER,
      body: changeSchema,
      response: { 200: profileSchema },
    },
  }, async ({ accountId, body }) => profileOf(await update(context, accountId, { unit: accounts.unit, ...body })))

  app.delete('/account', {
    config: { rateLimit: perAddress(600, context.settings) },
    schema: {
      summary: 'Delete the account with its backups and tokens; a repeat with the same token succeeds too',
      security: AS_MEMBER,
      response: { 204: z.undefined() },
    },
  }, async (request, reply) => {
    await deleteAccount(context, bearerToken(request))
    return reply.code(204).send()
  })
}
