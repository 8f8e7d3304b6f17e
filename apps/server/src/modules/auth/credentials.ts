import { hash, verify } from '@node-rs/argon2'
import { eq } from 'drizzle-orm'
import { z } from 'zod'

import { accounts } from '../../db/schema'
import { Refusal } from '../../refusal'
import { passwordAllowances, refundAttempt, registrationAllowances, spendAttempt } from './attempts'

import type { Context } from '../../context'

export const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 200
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com'

export const emailField = z.string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .normalize()
  .max(254, { error: 'Use an email address of at most 254 characters', abort: true })
  .regex(/^[^\s@\p{C}]+@[^\s@.,\p{C}]+(?:\.[^\s@.,\p{C}]+)+$/u, EMAIL_MESSAGE)

/** Normalised, because keyboards encode the same accented letter in different ways. */
export const passwordField = z.string('Enter your password')
  .normalize('NFKC')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)

export const newPasswordField = passwordField.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)

export interface Credentials {
  email: string
  password: string
  /** The caller's network address. */
  address: string
}

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export async function hashPassword(password: string): Promise<string> {
  return hash(password)
}

/** Returns the account's id. */
export async function checkPassword(context: Context, { email, password, address }: Credentials): Promise<string> {
  const allowances = passwordAllowances(email, address)
  await spendAttempt(context, allowances)
  const [account] = await context.db.select().from(accounts).where(eq(accounts.email, email))
  // An unknown address costs a hash too, so that both refusals take as long.
  const isRight = account ? await verify(account.passwordHash, password) : !await hashPassword(password)
  if (!account || !isRight)
    throw new Refusal(400, 'wrong_credentials', 'That email and password don’t match an account.')
  await refundAttempt(context, allowances)
  return account.id
}

/** Returns the account's id. Sending the form twice, as after a lost reply, signs in to the account it made. */
export async function register(context: Context, credentials: Credentials): Promise<string> {
  const { email, password, address } = credentials
  await spendAttempt(context, registrationAllowances(address))
  const [created] = await context.db.insert(accounts)
    .values({ email, passwordHash: await hashPassword(password), createdAt: new Date(context.now()) })
    .onConflictDoNothing()
    .returning({ id: accounts.id })
  return created?.id ?? checkPassword(context, credentials).catch((error: unknown) => {
    throw error instanceof Refusal && error.code === 'wrong_credentials'
      ? new Refusal(409, 'email_taken', 'This email already has an account. Sign in instead.')
      : error
  })
}
