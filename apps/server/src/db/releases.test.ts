import { Buffer } from 'node:buffer'
import { readFileSync } from 'node:fs'

import { catalogueReplySchema } from '@workout-plan/core/api/schema'
import { readBackup } from '@workout-plan/core/backup/read'
import { sql } from 'drizzle-orm'
import { describe, expect, inject, it } from 'vitest'

import { installBundle } from '../modules/content/bundled'
import { restoreDump, startBackend } from '../testing/backend'
import { Member } from '../testing/member'
import { sampleBundle, SQUAT } from '../testing/samples'

const fixture = name => readFileSync(new URL(`../../fixtures/${name}`, import.meta.url))

describe('a database of release 1.0', () => {
  it('migrates with its accounts, sign-ins, backups and published content', async () => {
    const { url, context } = await startBackend()
    const dump = fixture('release-1.0.sql').toString()
    await restoreDump(dump)
    await installBundle(context, sampleBundle())

    const member = await new Member(url, 'member@example.com').signIn('signin')
    expect((await member.refresh(/refresh token (\S+)/.exec(dump)[1])).status).toBe(200)
    expect((await member.call('POST', '/auth/session')).body).toMatchObject({
      profile: { goal: 'tone', level: 'advanced', daysPerWeek: 4, unit: 'lb', activePlanId: 'first' },
      entitlement: { tier: 'trial', trialEndsAt: '2027-03-06T10:00:00.000Z' },
    })
    for (const revision of [1, 2]) {
      const { text } = await member.call('GET', `/backup?revision=${revision}`)
      expect(readBackup(text).backup.logs).toHaveLength(revision)
    }

    const { plans, exercises } = catalogueReplySchema.parse((await member.call('GET', '/catalogue')).body)
    expect(plans).toMatchObject([{ id: 'first', title: 'Edited', version: 2 }])
    const thumb = await fetch(url + exercises.find(({ id }) => id === SQUAT.id).thumbUrl)
    expect(Buffer.from(await thumb.arrayBuffer())).toEqual(fixture('picture.png'))
  })

  // PostgreSQL opens only folders of its own major version: a PGlite that moves on needs a conversion first.
  it.skipIf(inject('databaseUrl'))('has an embedded folder that this PGlite can open', async () => {
    const { rows } = await (await startBackend()).db.execute(sql`show server_version`)
    expect(rows[0].server_version).toMatch(/^19\./)
  })
})
