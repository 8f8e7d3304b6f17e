import { once } from 'node:events'
import { request } from 'node:http'

import { MAX_BACKUP_BYTES } from '@workout-plan/core/backup/schema'
import { describe, expect, it } from 'vitest'

import { startBackend } from '../../testing/backend'
import { sampleBackup } from '../../testing/samples'

const withLogs = logs => JSON.stringify(sampleBackup(0)).replace('"logs":[]', `"logs":[${logs}]`)

describe('a backup', () => {
  it('comes back byte for byte, with its revision', async () => {
    const member = await (await startBackend()).join()
    expect((await member.call('GET', '/backup/meta')).body).toEqual({ revision: 0 })
    expect(await member.call('GET', '/backup')).toMatchObject({ status: 404, body: { error: 'no_backup' } })

    const backup = sampleBackup(3, `💪 \0 \\" ${'['.repeat(40)}`)
    backup.logs[0].deletedAt = backup.createdAt
    const file = JSON.stringify({ ...backup, fromALaterApp: true }, null, 1)
    const { body: meta } = await member.call('PUT', '/backup?revision=0', file)
    expect(meta).toMatchObject({ revision: 1, lastBackupAt: '2027-03-01T10:00:00.000Z', counts: { logs: 2 } })
    expect((await member.call('GET', '/backup/meta')).body).toEqual(meta)
    for (const encoding of ['gzip', 'identity']) {
      const reply = await member.call('GET', '/backup', undefined, { 'accept-encoding': encoding })
      expect([reply.text, reply.headers.get('etag')]).toEqual([file, '"1"'])
    }
  })

  it('is out of every other account’s reach', async () => {
    const { join } = await startBackend()
    const [owner, other] = [await join(), await join()]
    await owner.call('PUT', '/backup?revision=0', sampleBackup(2))
    expect((await other.call('GET', '/backup?revision=1')).status).toBe(404)
    await other.call('PUT', '/backup?revision=1', sampleBackup(1))
    expect((await owner.call('GET', '/backup')).body.logs).toHaveLength(2)
  })

  it('is not overwritten by a device that has not seen it', async () => {
    const member = await (await startBackend()).join()
    const uploads = [1, 2, 3, 4].map(logs => member.call('PUT', '/backup?revision=0', sampleBackup(logs)))
    const replies = await Promise.all(uploads)
    expect(replies.filter(reply => reply.body.error === 'backup_conflict')).toHaveLength(3)
    const winner = replies.find(reply => reply.status === 200)
    expect((await member.call('GET', '/backup')).body.logs).toHaveLength(winner.body.counts.logs)
  })

  it('can be sent again after a lost reply', async () => {
    const member = await (await startBackend()).join()
    const first = await member.call('PUT', '/backup?revision=0', sampleBackup(1))
    expect((await member.call('PUT', '/backup?revision=0', sampleBackup(1))).body).toEqual(first.body)
  })

  it('keeps the generation before it, and no more', async () => {
    const member = await (await startBackend()).join()
    for (const revision of [0, 1, 2])
      await member.call('PUT', `/backup?revision=${revision}`, sampleBackup(revision + 1))
    expect((await member.call('GET', '/backup')).body.logs).toHaveLength(3)
    expect((await member.call('GET', '/backup?revision=2')).body.logs).toHaveLength(2)
    expect((await member.call('GET', '/backup?revision=1')).status).toBe(404)
  })

  it.each([
    ['cut short', () => JSON.stringify(sampleBackup(2)).slice(0, -40), 'not complete JSON'],
    ['missing', () => undefined, 'no backup'],
    ['newer', () => ({ ...sampleBackup(1), format: 2 }), 'newer version'],
    ['out of range', () => JSON.stringify(sampleBackup(1)).replace('"reps":5', '"reps":-5'), 'logs[0].sets[0].reps'],
    ['deeply nested', () => '['.repeat(2_000_000), 'nested too deeply'],
    ['made of empty records', () => withLogs(`${'{},'.repeat(2_000_000)}{}`), 'too many parts'],
    ['millions of faults', () => withLogs(`${'0,'.repeat(5_000_000)}0`), 'logs[0]'],
  ])('stays as it was when the next is %s', async (_name, file, cause) => {
    const member = await (await startBackend()).join()
    const stored = await member.call('PUT', '/backup?revision=0', sampleBackup(1))
    const reply = await member.call('PUT', '/backup?revision=1', file())
    expect([reply.status, reply.body.message]).toEqual([400, expect.stringContaining(cause)])
    expect((await member.call('GET', '/backup/meta')).body).toEqual(stored.body)
  })

  it('needs a revision', async () => {
    const member = await (await startBackend()).join()
    for (const query of ['', '?revision=', '?revision=-1', '?revision=99999999999'])
      expect((await member.call('PUT', `/backup${query}`, sampleBackup(1))).body.message).toMatch(/^revision: /)
  })

  it('is refused for its size before it is sent', async () => {
    const member = await (await startBackend()).join()
    const upload = request(`${member.url}/backup?revision=0`, {
      method: 'PUT',
      headers: {
        'authorization': `Bearer ${member.tokens.access_token}`,
        'content-type': 'application/json',
        'content-length': MAX_BACKUP_BYTES + 1,
      },
    })
    upload.flushHeaders()
    const [reply] = await once(upload, 'response')
    expect([reply.statusCode, (await reply.toArray()).join('')]).toEqual([413, expect.stringContaining('50 MB')])
    upload.destroy()
  })

  it('is limited in frequency for the account, not for its address', async () => {
    const { join } = await startBackend()
    const [eager, neighbour] = [await join(), await join()]
    for (let count = 0; count < 12; count++)
      await eager.call('PUT', '/backup?revision=0', sampleBackup(1))
    const refused = await eager.call('PUT', '/backup?revision=0', sampleBackup(1))
    expect(refused).toMatchObject({ status: 429, body: { error: 'rate_limited' } })
    expect(refused.headers.has('retry-after')).toBe(true)
    expect((await neighbour.call('PUT', '/backup?revision=0', sampleBackup(1))).status).toBe(200)
  })
})
