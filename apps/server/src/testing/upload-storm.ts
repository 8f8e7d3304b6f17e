import { Member } from './member'
import { sampleBackup } from './samples'

const UPLOADS_EACH = 3

const fileFor = (revision: number) => JSON.stringify(sampleBackup(60, `Revision ${revision}`))

/** Kills a backend while its members upload, then asks its successor what became of each backup. */
export async function killDuringUploads(victim, successor, memberCount: number) {
  const members = await Promise.all(Array.from({ length: memberCount }, () => new Member(victim.url).signIn()))
  let acknowledged = 0
  let killing
  const lastAcknowledged = await Promise.all(members.map(async (member) => {
    for (let revision = 0; ; revision++) {
      const reply = await member.call('PUT', `/backup?revision=${revision}`, fileFor(revision + 1)).catch(() => {})
      if (!reply)
        return revision
      if (reply.status !== 200)
        throw new Error(`An upload got ${reply.status}`)
      if (++acknowledged === memberCount * UPLOADS_EACH)
        killing = victim.stop('SIGKILL')
    }
  }))
  await killing

  const backend = await successor()
  const outcome = { acknowledged, lost: 0, damaged: 0, backend }
  for (const [index, member] of members.entries()) {
    member.url = backend.url
    const { revision } = (await member.call('GET', '/backup/meta')).body
    outcome.lost += Number(!(revision >= lastAcknowledged[index]))
    outcome.damaged += Number(revision > 0 && (await member.call('GET', '/backup')).text !== fileFor(revision))
  }
  return outcome
}
