import { describe, expect, it, onTestFinished } from 'vitest'

import { folderWith } from './testing/backend'
import { spawnBackend } from './testing/backend-process'
import { Member } from './testing/member'
import { sampleBackup } from './testing/samples'
import { createScratchDatabase, runSql } from './testing/scratch-database'
import { killDuringUploads } from './testing/upload-storm'

const { DATABASE_URL } = process.env

async function start(env) {
  const backend = await spawnBackend({ RATE_LIMIT_FACTOR: '1000', ...env })
  onTestFinished(() => backend.stop())
  return backend
}

describe('backend processes', { timeout: 180_000 }, () => {
  it.skipIf(DATABASE_URL)('own an embedded folder alone, and lose no backup to kill -9', async () => {
    const env = { DATA_DIR: folderWith() }
    const first = await start(env)
    await expect(start(env)).rejects.toThrow('Another backend is using')
    const { acknowledged, lost, damaged, backend } = await killDuringUploads(first, () => start(env), 4)
    expect({ lost, damaged }).toEqual({ lost: 0, damaged: 0 })
    expect(acknowledged).toBeGreaterThan(0)
    expect(await backend.stop()).toBe(0)
  })

  it.runIf(DATABASE_URL)('start together on one PostgreSQL, share accounts and outlive faults', async () => {
    const database = await createScratchDatabase(DATABASE_URL)
    onTestFinished(database.drop)
    const env = { DATABASE_URL: database.url }
    const [one, two] = await Promise.all([start(env), start(env)])
    const member = new Member(one.url)
    const code = await member.code('signup')
    member.url = two.url
    await member.exchange(code)
    await member.call('PUT', '/backup?revision=0', sampleBackup(2))
    member.url = one.url
    expect((await member.call('GET', '/backup')).body.logs).toHaveLength(2)

    await runSql(database.url, `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`)
    await expect.poll(async () => (await member.call('GET', '/backup/meta')).status, { timeout: 10_000 }).toBe(200)
    expect(await killDuringUploads(one, async () => two, 4)).toMatchObject({ lost: 0, damaged: 0 })
  })
})
