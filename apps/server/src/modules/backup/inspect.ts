import { backupSchema } from '@workout-plan/core/backup/schema'

import { describeIssue, Refusal } from '../../refusal'

import type { Buffer } from 'node:buffer'
import type { BackupMeta } from '@workout-plan/core/api/schema'

export type BackupCounts = NonNullable<BackupMeta['counts']>

export function inspectBackup(file: Buffer): BackupCounts {
  let json: unknown
  try {
    json = JSON.parse(file.toString())
  }
  catch {
    throw new Refusal(400, 'invalid_backup', 'The backup is not JSON.')
  }
  const backup = backupSchema.safeParse(json)
  if (!backup.success)
    throw new Refusal(400, 'invalid_backup', backup.error.issues.slice(0, 3).map(describeIssue).join('; '))
  const live = (records: { deletedAt?: string }[]): number => records.filter(record => !record.deletedAt).length
  return { plans: live(backup.data.plans), logs: live(backup.data.logs), bodyEntries: live(backup.data.bodyEntries) }
}
