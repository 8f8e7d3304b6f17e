import { readBackup } from '@workout-plan/core/backup/read'

import { Refusal } from '../../refusal'

import type { BackupMeta } from '@workout-plan/core/api/schema'
import type { Buffer } from 'node:buffer'

// A backup nests 8 deep, and one at the size limit has about 300,000 objects and lists.
const MAX_DEPTH = 32
const MAX_CONTAINERS = 1_000_000
const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE] = [0x22, 0x5C, 0x7B, 0x7D]
/** The one bit in which `[` differs from `{`, and `]` from `}`. */
const BRACE_BIT = 0x20

function endOfString(file: Buffer, start: number): number {
  let index = start + 1
  while (index < file.length && file[index] !== QUOTE)
    index += file[index] === BACKSLASH ? 2 : 1
  return index
}

/** Parsing millions of brackets would hold up every other request for seconds, so they are counted first. */
function isTooIntricate(file: Buffer): boolean {
  let depth = 0
  let containers = 0
  for (let index = 0; index < file.length; index++) {
    const byte = file[index] as number
    if (byte === QUOTE)
      index = endOfString(file, index)
    else if ((byte | BRACE_BIT) === CLOSE_BRACE)
      depth--
    else if ((byte | BRACE_BIT) === OPEN_BRACE && (++depth > MAX_DEPTH || ++containers > MAX_CONTAINERS))
      return true
  }
  return false
}

function countLive(records: readonly { deletedAt?: string }[]): number {
  return records.filter(record => record.deletedAt === undefined).length
}

/** Refuses whatever the app could not restore, so that it never displaces a good backup. */
export function inspectBackup(file: Buffer): NonNullable<BackupMeta['counts']> {
  if (isTooIntricate(file))
    throw new Refusal(400, 'invalid_backup', 'The backup is damaged (it is nested too deeply or has too many parts)')
  const reading = readBackup(file.toString())
  if (!reading.ok)
    throw new Refusal(400, 'invalid_backup', reading.message)
  const { plans, logs, bodyEntries } = reading.backup
  return { plans: countLive(plans), logs: countLive(logs), bodyEntries: countLive(bodyEntries) }
}
