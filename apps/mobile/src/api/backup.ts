import { send, TIMEOUT_MS } from './client'

import type { BackupFile } from '@/lib/backup-file'
import type { BackupMeta } from '@workout-plan/core/api/schema'

const SLOWEST_BYTES_PER_MS = 100

/** The time-out covers the whole transfer, and years of logs take longer than other calls on a weak signal. */
function transferTimeout(sizeBytes: number): number {
  return TIMEOUT_MS + Math.round(sizeBytes / SLOWEST_BYTES_PER_MS)
}

export async function fetchBackupMeta(): Promise<BackupMeta> {
  return (await send<BackupMeta>({ url: '/backup/meta' })).data
}

/** The backend refuses with `backup_conflict` unless `revision` is that of the backup it holds. */
export async function uploadBackup(file: BackupFile, revision: number): Promise<BackupMeta> {
  const reply = await send<BackupMeta>({
    method: 'PUT',
    url: '/backup',
    params: { revision },
    headers: { 'Content-Type': 'application/json' },
    data: file.body,
    // axios would otherwise send the reference to the file as JSON.
    transformRequest: body => body,
    timeout: transferTimeout(file.sizeBytes),
  })
  return reply.data
}

export async function downloadBackup({ revision, sizeBytes = 0 }: BackupMeta): Promise<string> {
  const timeout = transferTimeout(sizeBytes)
  return (await send<string>({ url: '/backup', params: { revision }, responseType: 'text', timeout })).data
}
