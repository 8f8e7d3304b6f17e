import { describe, expect, it } from 'vitest'

import * as tables from '../../db/schema'
import { DAY, listen, MINUTE, STAFF, startBackend } from '../../testing/backend'
import { APP_REDIRECT, Member, PASSWORD, postForm } from '../../testing/member'

const WRONG = { password: 'not the password' }

describe('the sign-in page', () => {
  it('returns a code and the state to the app', async () => {
    const member = new Member((await startBackend()).url)
    const page = member.pageUrl({ screen_hint: 'signup', state: 'a b&c' })
    expect(await (await fetch(page)).text()).toContain('Create account')
    const location = (await postForm(page, { email: member.email, password: PASSWORD })).headers.get('location')
    expect(location).toMatch(`${APP_REDIRECT}?code=`)
    expect(new URL(location).searchParams.get('state')).toBe('a b&c')
  })

  it('takes the same person however the address and password are typed', async () => {
    const { url } = await startBackend()
    const first = await new Member(url, 'Zoë@Example.com').signIn('signup', { password: 'café au lait' })
    const again = await new Member(url, '  zoe\u0308@example.COM ').signIn('signin', { password: 'cafe\u0301 au lait' })
    const sessions = await Promise.all([first, again].map(member => member.call('POST', '/auth/session')))
    expect(sessions[1].body.profile).toEqual(sessions[0].body.profile)
    expect(sessions[0].body.profile.email).toBe('zoë@example.com')
  })

  it.each([
    [{ email: 'sam' }, 'Enter an email address'],
    [{ email: 'sam@example,com' }, 'Enter an email address'],
    [{ email: 'sam\0@example.com' }, 'Enter an email address'],
    [{ email: `${'a'.repeat(300)}@example.com` }, 'at most 254'],
    [{ password: 'short' }, 'at least 8'],
    [{ password: 'a'.repeat(201) }, 'at most 200'],
  ])('names what is wrong and creates nothing (%#)', async (typed, message) => {
    const { url, db } = await startBackend()
    const reply = await new Member(url).submit('signup', typed)
    expect([reply.status, await reply.text()]).toEqual([400, expect.stringContaining(message)])
    expect(await db.$count(tables.accounts)).toBe(0)
  })

  it('keeps the typed address as text, and never the password', async () => {
    const member = new Member((await startBackend()).url, '"><b>sam@example.com')
    const page = await (await member.submit('signin')).text()
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;sam@example.com"')
    expect(page).not.toContain(PASSWORD)
  })

  it('refuses a wrong password and an unknown address in the same words', async () => {
    const { url, join } = await startBackend()
    for (const member of [await join(), new Member(url)]) {
      const reply = await member.submit('signin', WRONG)
      expect([reply.status, await reply.text()]).toEqual([400, expect.stringContaining('don’t match an account')])
    }
  })

  it('makes one account of a form sent twice, and refuses the address to anyone else', async () => {
    const { url, db } = await startBackend()
    const member = new Member(url)
    const replies = await Promise.all([member.submit('signup'), member.submit('signup')])
    expect(replies.map(reply => reply.status)).toEqual([303, 303])
    expect((await member.submit('signup', WRONG)).status).toBe(409)
    expect(await db.$count(tables.accounts)).toBe(1)
  })

  it.each([
    [{ code_challenge: undefined }, 'PKCE'],
    [{ code_challenge_method: 'plain' }, 'PKCE'],
    [{ client_id: 'other' }, 'client_id'],
    [{ redirect_uri: 'https://other.example/signed-in' }, 'redirect_uri'],
    [{ redirect_uri: `${APP_REDIRECT}/more` }, 'redirect_uri'],
  ])('refuses %o without redirecting', async (change, cause) => {
    const member = await (await startBackend()).join()
    const page = member.pageUrl(change)
    for (const reply of [await fetch(page), await postForm(page, { email: member.email, password: PASSWORD })])
      expect([reply.status, await reply.text()]).toEqual([400, expect.stringContaining(cause)])
  })

  it('returns to its own origin, or to the configured ones', async () => {
    const { url } = await startBackend()
    const named = await startBackend({ PUBLIC_URL: 'https://gym.example/', EXTRA_ORIGINS: 'http://localhost:8081' })
    const statusFor = async (backend, origin) =>
      (await fetch(new Member(backend).pageUrl({ redirect_uri: `${origin}/signed-in` }))).status
    expect(await statusFor(url, url)).toBe(200)
    expect(await statusFor(url, 'http://localhost:8081')).toBe(400)
    expect(await statusFor(named.url, 'https://gym.example')).toBe(200)
    expect(await statusFor(named.url, 'http://localhost:8081')).toBe(200)
    expect(await statusFor(named.url, named.url)).toBe(400)
  })
})

describe('password attempts', () => {
  it('are limited across processes, for that account alone, and for a quarter of an hour', async () => {
    const { join, context, wait } = await startBackend()
    const [member, neighbour] = [await join(), await join()]
    const elsewhere = new Member(await listen(context), member.email)
    const guesses = Array.from({ length: 14 }, (_, index) => (index % 2 ? member : elsewhere).submit('signin', WRONG))
    expect((await Promise.all(guesses)).filter(reply => reply.status === 400)).toHaveLength(10)

    const refused = await member.submit('signin')
    expect([refused.status, await refused.text()]).toEqual([429, expect.stringContaining('in 15 minutes')])
    expect((await neighbour.submit('signin')).status).toBe(303)
    wait(15 * MINUTE)
    expect((await member.submit('signin')).status).toBe(303)
  })

  it('do not count when they are right', async () => {
    const member = await (await startBackend({ RATE_LIMIT_FACTOR: '0.2' })).join()
    for (let count = 0; count < 4; count++)
      expect((await member.submit('signin')).status).toBe(303)
  })

  it.each([['127.0.0.1', 303], ['', 429]])('heed only a trusted proxy (%s)', async (proxy, status) => {
    const member = await (await startBackend({ RATE_LIMIT_FACTOR: '0.1', TRUSTED_PROXIES: proxy })).join()
    await member.submit('signin', WRONG, { 'x-forwarded-for': '192.0.2.1' })
    expect((await member.submit('signin', {}, { 'x-forwarded-for': '192.0.2.2' })).status).toBe(status)
  })
})

describe('a code', () => {
  it('works once', async () => {
    const member = new Member((await startBackend()).url)
    const code = await member.code('signup')
    const replies = await Promise.all([member.exchange(code), member.exchange(code)])
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 400])
  })

  it.each([
    { code_verifier: 'x'.repeat(43) },
    { code_verifier: '' },
    { redirect_uri: 'workoutplan://other' },
    { client_id: 'other' },
    { grant_type: 'password' },
  ])('is refused with %o', async (change) => {
    const member = new Member((await startBackend()).url)
    expect((await member.exchange(await member.code('signup'), change)).status).toBe(400)
  })

  it('expires', async () => {
    const { url, wait } = await startBackend()
    const member = new Member(url)
    const code = await member.code('signup')
    wait(6 * MINUTE)
    expect((await member.exchange(code)).body.error).toBe('invalid_grant')
  })
})

describe('tokens', () => {
  const isSignedIn = async member => (await member.call('GET', '/backup/meta')).status === 200

  it('give access for 15 minutes, and again after a refresh', async () => {
    const { join, wait } = await startBackend()
    const member = await join()
    wait(15 * MINUTE)
    expect(await isSignedIn(member)).toBe(false)
    await member.refresh()
    expect(await isSignedIn(member)).toBe(true)
  })

  it.each([0, 1])('survive a repeated refresh, whichever reply arrives (%i)', async (arrived) => {
    const { join, wait } = await startBackend()
    const member = await join()
    const { refresh_token: old } = member.tokens
    const lost = await member.refresh(old)
    wait(3 * DAY)
    const replies = [lost, await member.refresh(old)]
    expect((await member.refresh(replies[arrived].body.refresh_token)).status).toBe(200)
    expect(await isSignedIn(member)).toBe(true)
  })

  it('end that device’s sign-in when a superseded one comes back', async () => {
    const { join, url } = await startBackend()
    const member = await join()
    const tablet = await new Member(url, member.email).signIn('signin')
    const { refresh_token: old } = member.tokens
    await member.refresh()
    await member.refresh()
    expect(await member.refresh(old)).toMatchObject({ status: 400, body: { error: 'invalid_grant' } })
    expect([await isSignedIn(member), await isSignedIn(tablet)]).toEqual([false, true])
  })

  it('last while they are used, and end after 180 idle days', async () => {
    const { join, wait } = await startBackend()
    const member = await join()
    for (const [days, status] of [[179, 200], [179, 200], [180, 400]]) {
      wait(days * DAY)
      expect((await member.refresh()).status).toBe(status)
    }
  })

  it('end with a sign-out, which can be repeated', async () => {
    const member = await (await startBackend()).join()
    for (const token of [member.tokens.refresh_token, member.tokens.refresh_token, 'unknown'])
      expect((await member.call('POST', '/auth/sign-out', { refresh_token: token })).status).toBe(204)
    expect([await isSignedIn(member), (await member.refresh()).status]).toEqual([false, 400])
  })

  it('are stored only as hashes, like codes and passwords', async () => {
    const { join, db } = await startBackend()
    const member = await join()
    const code = await member.code('signin')
    const stored = JSON.stringify(await Promise.all(Object.values(tables).map(table => db.select().from(table))))
    expect(stored).toContain('$argon2id$')
    for (const secret of [PASSWORD, code, member.tokens.access_token, member.tokens.refresh_token.split('.')[1]])
      expect(stored).not.toContain(secret)
  })
})

describe('a password reset', () => {
  const ask = (member, email = member.email, token = STAFF.OPERATOR_TOKEN) =>
    member.call('POST', '/operator/password-resets', { email }, { authorization: `Bearer ${token}` })

  it('changes the password once, and signs out every device', async () => {
    const member = await (await startBackend()).join()
    const { url } = (await ask(member, member.email.toUpperCase())).body
    expect(await (await fetch(url)).text()).toContain(member.email)
    expect((await postForm(url, { password: 'short' })).status).toBe(400)
    expect((await postForm(url, { password: 'a new password' })).status).toBe(200)
    expect((await postForm(url, { password: 'yet another one' })).status).toBe(410)
    expect((await member.refresh()).status).toBe(400)
    expect((await member.submit('signin')).status).toBe(400)
    expect((await member.submit('signin', { password: 'a new password' })).status).toBe(303)
  })

  it('has a link that a newer one replaces, and that lasts a day', async () => {
    const { join, wait } = await startBackend()
    const member = await join()
    const [older, newer] = [(await ask(member)).body.url, (await ask(member)).body.url]
    expect([(await fetch(older)).status, (await fetch(newer)).status]).toEqual([410, 200])
    wait(DAY)
    expect((await fetch(newer)).status).toBe(410)
  })

  it('is the operator’s alone, and off without a credential', async () => {
    const member = await (await startBackend()).join()
    expect((await ask(member, member.email, member.tokens.access_token)).status).toBe(401)
    expect((await ask(member, member.email, STAFF.EDITOR_TOKEN)).status).toBe(401)
    expect((await ask(member, 'nobody@example.com')).body.error).toBe('no_account')
    const unset = await (await startBackend({ OPERATOR_TOKEN: '' })).join()
    expect((await ask(unset, unset.email, '')).body.error).toBe('switched_off')
  })
})
