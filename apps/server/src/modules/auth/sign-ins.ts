import { and, eq, gt, ne, sql } from 'drizzle-orm'

import { signIns, tokenPairs } from '../../db/schema'
import { newSecret, sha256 } from './secrets'

import type { Context } from '../../context'
import type { Database } from '../../db/open'

export const ACCESS_TOKEN_SEC = 15 * 60
/** A sign-in ends after this long without a refresh. */
export const SIGN_IN_MS = 180 * 24 * 60 * 60_000

export interface SignIn {
  id: string
  accountId: string
  /** The refresh token being exchanged; missing on a first sign-in. */
  refreshHash?: string
}

export interface Tokens {
  accessToken: string
  refreshToken: string
}

/** It names its sign-in, so that a superseded token can be told from one that never existed. */
export function newRefreshToken(signInId: string): string {
  return `${signInId}.${newSecret()}`
}

export async function endSignIn(db: Database, refreshToken: string): Promise<void> {
  const signInId = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\./.exec(refreshToken)?.[1]
  if (signInId !== undefined)
    await db.delete(signIns).where(eq(signIns.id, signInId))
}

/** A superseded token means that two parties hold this sign-in's tokens, so it ends for both. */
export async function findSignIn({ db, now }: Context, refreshToken: string): Promise<SignIn | undefined> {
  const [signIn] = await db
    .select({ id: signIns.id, accountId: signIns.accountId, refreshHash: tokenPairs.refreshHash })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .where(and(eq(tokenPairs.refreshHash, sha256(refreshToken)), gt(signIns.expiresAt, new Date(now()))))
  if (!signIn)
    await endSignIn(db, refreshToken)
  return signIn
}

/**
 * A refresh token stays good until one issued for it is used. A device that lost a reply can so retry, and
 * whichever reply reaches it holds tokens that work. Returns false when the sign-in has ended meanwhile.
 */
export async function storeTokens({ db, now }: Context, signIn: SignIn, tokens: Tokens): Promise<boolean> {
  const { id, accountId, refreshHash } = signIn
  const expiresAt = new Date(now() + SIGN_IN_MS)
  return db.transaction(async (tx) => {
    if (refreshHash === undefined) {
      await tx.insert(signIns).values({ id, accountId, expiresAt })
    }
    else {
      const extended = await tx.update(signIns).set({ expiresAt }).where(eq(signIns.id, id)).returning()
      if (extended.length === 0)
        return false
      await tx.delete(tokenPairs).where(and(
        eq(tokenPairs.signInId, id),
        ne(tokenPairs.refreshHash, refreshHash),
        sql`${tokenPairs.parentHash} is distinct from ${refreshHash}`,
      ))
    }
    await tx.insert(tokenPairs).values({
      accessHash: sha256(tokens.accessToken),
      refreshHash: sha256(tokens.refreshToken),
      parentHash: refreshHash,
      signInId: id,
      accessExpiresAt: new Date(now() + ACCESS_TOKEN_SEC * 1000),
    })
    return true
  })
}

export async function accountIdOf({ db, now }: Context, accessToken: string): Promise<string | undefined> {
  const [signIn] = await db.select({ accountId: signIns.accountId })
    .from(tokenPairs)
    .innerJoin(signIns, eq(signIns.id, tokenPairs.signInId))
    .where(and(eq(tokenPairs.accessHash, sha256(accessToken)), gt(tokenPairs.accessExpiresAt, new Date(now()))))
  return signIn?.accountId
}
