import { createHash, randomUUID } from 'node:crypto'

import { OAUTH_CLIENT_ID } from '@workout-plan/core/api/oauth'

import type { ProfileChange } from '@workout-plan/core/api/schema'

export interface Credentials {
  email: string
  password: string
}

export interface Account extends Credentials {
  userId: string
  /** Calls the backend as this user, as another device would. */
  call: (method: string, path: string, body?: unknown) => ReturnType<Response['json']>
  /** Moves the trial's end into the past; the app notices at its next check, such as a reload. */
  age: (days: number) => Promise<void>
}

export function newCredentials(): Credentials {
  return { email: `${randomUUID()}@example.com`, password: 'a long enough password' }
}

async function register(origin: string, credentials: Credentials): Promise<string> {
  const verifier = randomUUID() + randomUUID()
  const client = { client_id: OAUTH_CLIENT_ID, redirect_uri: `${origin}/signed-in` }
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    state: 'test',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    screen_hint: 'signup',
  })
  const body = new URLSearchParams({ ...credentials })
  const page = await fetch(`${origin}/auth/authorize?${query}`, { method: 'POST', body, redirect: 'manual' })
  const code = new URL(page.headers.get('location')!).searchParams.get('code')!
  const grant = new URLSearchParams({ ...client, grant_type: 'authorization_code', code, code_verifier: verifier })
  return (await (await fetch(`${origin}/auth/token`, { method: 'POST', body: grant })).json()).access_token
}

/** Moves the trial's end back by so many days. */
export async function ageAccount(origin: string, email: string, days: number) {
  const headers = { 'content-type': 'application/json' }
  const body = JSON.stringify({ email, days })
  const reply = await fetch(`${origin}/test/age-account`, { method: 'POST', headers, body })
  if (!reply.ok)
    throw new Error(`Ageing the account: ${reply.status} ${await reply.text()}`)
}

/** An account in its trial that has answered the onboarding. */
export async function createAccount(origin: string, profile: ProfileChange = {}): Promise<Account> {
  const credentials = newCredentials()
  const token = await register(origin, credentials)
  const call: Account['call'] = async (method, path, body) => {
    const headers = { authorization: `Bearer ${token}`, ...body ? { 'content-type': 'application/json' } : {} }
    const reply = await fetch(origin + path, { method, headers, body: JSON.stringify(body) })
    if (!reply.ok)
      throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`)
    return reply.status === 204 ? undefined : reply.json()
  }
  const { userId } = (await call('POST', '/auth/session', {})).profile
  await call('PATCH', '/profile', { goal: 'build_muscle', level: 'beginner', daysPerWeek: 3, ...profile })
  const age = (days: number) => ageAccount(origin, credentials.email, days)
  return { ...credentials, userId, call, age }
}
