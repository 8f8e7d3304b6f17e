import { z } from 'zod'

import { BACKUP_FORMAT, backupSchema, MAX_BACKUP_BYTES } from './schema'

import type { Backup } from './schema'

export type BackupReading = { ok: true, backup: Backup } | { ok: false, message: string }

export const BACKUP_TOO_LARGE = `The backup is larger than the limit of ${MAX_BACKUP_BYTES / 1024 / 1024} MB`

const newerFormatSchema = z.object({ format: z.int().gt(BACKUP_FORMAT) })

// Listing every fault of a large file of nonsense would exhaust the memory.
const FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true }

function damaged(cause: string): BackupReading {
  return { ok: false, message: `The backup is damaged (${cause})` }
}

/** Checks the whole file, so that a restore takes all of it or nothing. */
export function readBackup(text: string): BackupReading {
  if (text.length > MAX_BACKUP_BYTES)
    return { ok: false, message: BACKUP_TOO_LARGE }
  let json: unknown
  try {
    json = JSON.parse(text.replace(/^\uFEFF/, ''))
  }
  catch {
    return damaged('it is not complete JSON')
  }
  if (newerFormatSchema.safeParse(json).success)
    return { ok: false, message: 'The backup was made by a newer version. Update the app to restore it' }
  const { data, error } = backupSchema.safeParse(json, FIRST_FAULT)
  if (data)
    return { ok: true, backup: data }
  const [issue] = error.issues
  return damaged(issue?.path.length ? `${z.core.toDotPath(issue.path)}: ${issue.message}` : 'it holds no backup')
}
