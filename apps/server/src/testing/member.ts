import { createHash, randomBytes, randomUUID } from 'node:crypto'

import { OAUTH_CLIENT_ID } from '@workout-plan/core/api/oauth'

export const PASSWORD = 'correct horse battery'
export const APP_REDIRECT = 'workoutplan://signed-in'

export function postForm(url: string, fields: Record<string, string>, headers = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual', headers })
}

/** A person with the app on one device, as the backend sees them. */
export class Member {
  tokens = { access_token: '', refresh_token: '' }
  readonly verifier = randomBytes(32).toString('base64url')

  constructor(public url: string, readonly email = `${randomUUID()}@example.com`) {}

  pageUrl(changes: Record<string, string | undefined> = {}) {
    const query = Object.entries({
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: APP_REDIRECT,
      code_challenge: createHash('sha256').update(this.verifier).digest('base64url'),
      code_challenge_method: 'S256',
      ...changes,
    }).filter(([, value]) => value !== undefined)
    return `${this.url}/auth/authorize?${new URLSearchParams(query)}`
  }

  submit(screen: 'signup' | 'signin', typed = {}, headers = {}) {
    return postForm(this.pageUrl({ screen_hint: screen }), { email: this.email, password: PASSWORD, ...typed }, headers)
  }

  async code(screen: 'signup' | 'signin', typed = {}) {
    const reply = await this.submit(screen, typed)
    if (reply.status !== 303)
      throw new Error(`The sign-in page answered ${reply.status}`)
    return new URL(reply.headers.get('location')!).searchParams.get('code')!
  }

  exchange(code: string, changes = {}) {
    const proof = { code, code_verifier: this.verifier, redirect_uri: APP_REDIRECT }
    return this.requestTokens({ grant_type: 'authorization_code', ...proof, ...changes })
  }

  refresh(refreshToken = this.tokens.refresh_token) {
    return this.requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken })
  }

  async signIn(screen: 'signup' | 'signin' = 'signup', typed = {}) {
    const { status } = await this.exchange(await this.code(screen, typed))
    if (status !== 200)
      throw new Error(`The code exchange answered ${status}`)
    return this
  }

  async call(method: string, path: string, body?: unknown, headers = {}) {
    const reply = await fetch(this.url + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        authorization: `Bearer ${this.tokens.access_token}`,
        ...body === undefined ? {} : { 'content-type': 'application/json' },
        ...headers,
      },
    })
    const text = await reply.text()
    return {
      status: reply.status,
      headers: reply.headers,
      text,
      get body() {
        return JSON.parse(text)
      },
    }
  }

  private async requestTokens(fields: Record<string, string>) {
    const reply = await postForm(`${this.url}/auth/token`, { client_id: OAUTH_CLIENT_ID, ...fields })
    const body = await reply.json() as Member['tokens']
    if (reply.ok)
      this.tokens = body
    return { status: reply.status, body }
  }
}
