import { eq, sql } from 'drizzle-orm'

import { attempts } from '../../db/schema'
import { scaledLimit, tooManyRequests } from '../../http/request-limits'
import { sha256 } from './secrets'

import type { Context } from '../../context'

export const ATTEMPT_WINDOW_MS = 15 * 60_000

export interface Allowance {
  key: string
  max: number
}

/** Narrowest first: someone who is refused early uses up nothing of what others share. */
export function passwordAllowances(email: string, address: string): Allowance[] {
  return [
    { key: `password ${email} ${address}`, max: 10 },
    { key: `password ${email}`, max: 50 },
    { key: `password from ${address}`, max: 500 },
  ]
}

export function registrationAllowances(address: string): Allowance[] {
  return [{ key: `registration from ${address}`, max: 300 }]
}

/** Counted before the password is checked, and in the database, so that neither haste nor more processes help. */
export async function spendAttempt({ db, now, settings }: Context, allowances: Allowance[]): Promise<void> {
  const lapsed = sql`${attempts.expiresAt} <= ${new Date(now()).toISOString()}`
  for (const { key, max } of allowances) {
    const [spent] = await db.insert(attempts)
      .values({ keyHash: sha256(key), count: 1, expiresAt: new Date(now() + ATTEMPT_WINDOW_MS) })
      .onConflictDoUpdate({
        target: attempts.keyHash,
        set: {
          count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
        },
      })
      .returning()
    if (spent && spent.count > scaledLimit(max, settings))
      throw tooManyRequests(spent.expiresAt.getTime() - now())
  }
}

export async function refundAttempt({ db }: Context, allowances: Allowance[]): Promise<void> {
  for (const { key } of allowances)
    await db.update(attempts).set({ count: sql`${attempts.count} - 1` }).where(eq(attempts.keyHash, sha256(key)))
}
