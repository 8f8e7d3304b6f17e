import { sessionReplySchema } from '@workout-plan/core/api/schema'
import { describe, expect, it } from 'vitest'

import { accounts, backups, signIns, tokenPairs } from '../../db/schema'
import { DAY, startBackend } from '../../testing/backend'
import { Member } from '../../testing/member'
import { sampleBackup } from '../../testing/samples'

describe('the trial', () => {
  it('starts with the first session, once, and ends 7 days later', async () => {
    const { join, wait, url } = await startBackend()
    const member = await join()
    const first = sessionReplySchema.parse((await member.call('POST', '/auth/session')).body)
    const trialEndsAt = '2027-03-08T10:00:00.000Z'
    expect(first.entitlement).toEqual({ tier: 'trial', trialEndsAt, lastCheckedAt: '2027-03-01T10:00:00.000Z' })

    for (const [ms, tier] of [[7 * DAY - 1, 'trial'], [1, 'free']]) {
      wait(ms)
      const reinstalled = await new Member(url, member.email).signIn('signup')
      expect((await reinstalled.call('POST', '/auth/session')).body.entitlement).toMatchObject({ tier, trialEndsAt })
    }
  })
})

describe('the profile', () => {
  it('changes only in the fields given', async () => {
    const member = await (await startBackend()).join()
    const answers = { goal: 'tone', level: 'advanced', daysPerWeek: 4, unit: 'lb' }
    await member.call('PATCH', '/profile', { ...answers, activePlanId: 'first' })
    expect((await member.call('PATCH', '/profile', {})).body).toMatchObject({ ...answers, activePlanId: 'first' })
    await member.call('PATCH', '/profile', { activePlanId: null })
    const { profile } = (await member.call('POST', '/auth/session')).body
    expect(profile).toMatchObject(answers)
    expect(profile).not.toHaveProperty('activePlanId')
  })

  it.each([
    [{ daysPerWeek: 8 }, 'Days per week must be 1–7'],
    [{ goal: 'fly' }, 'goal'],
    [{ trialEndsAt: '2099-01-01T00:00:00Z' }, 'trialEndsAt'],
    [{ activePlanId: 'a\0b' }, 'activePlanId'],
  ])('refuses %j and changes nothing', async (change, cause) => {
    const member = await (await startBackend()).join()
    const reply = await member.call('PATCH', '/profile', { unit: 'lb', ...change })
    expect([reply.status, reply.body.message]).toEqual([400, expect.stringContaining(cause)])
    expect((await member.call('POST', '/auth/session')).body.profile.unit).toBe('kg')
  })
})

describe('deleting the account', () => {
  it('removes its backups and tokens, and nobody else’s', async () => {
    const { join, db } = await startBackend()
    const [leaver, stayer] = [await join(), await join()]
    for (const member of [leaver, stayer])
      await member.call('PUT', '/backup?revision=0', sampleBackup(1))
    expect((await leaver.call('DELETE', '/account')).status).toBe(204)
    for (const table of [accounts, backups, signIns, tokenPairs])
      expect(await db.$count(table)).toBe(1)
    expect((await leaver.call('GET', '/backup')).status).toBe(401)
    expect((await stayer.call('GET', '/backup')).status).toBe(200)
  })

  it('answers a retry days later, and leaves a new account of that address alone', async () => {
    const { join, wait, url } = await startBackend()
    const member = await join()
    await member.call('DELETE', '/account')
    wait(30 * DAY)
    const reborn = await new Member(url, member.email).signIn()
    expect((await member.call('DELETE', '/account')).status).toBe(204)
    expect((await reborn.call('POST', '/auth/session')).status).toBe(200)
  })

  it('does not claim success for a token that merely expired', async () => {
    const { join, wait, db } = await startBackend()
    const member = await join()
    wait(DAY)
    expect((await member.call('DELETE', '/account')).status).toBe(401)
    expect(await db.$count(accounts)).toBe(1)
  })
})
