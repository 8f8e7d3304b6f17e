import { mergeBackup } from '@workout-plan/core/backup/merge'
import { BACKUP_TOO_LARGE, readBackup } from '@workout-plan/core/backup/read'
import { BACKUP_FORMAT, MAX_BACKUP_BYTES } from '@workout-plan/core/backup/schema'

import { downloadBackup, fetchBackupMeta, uploadBackup } from '@/api/backup'
import { ApiError } from '@/api/errors'
import { inTransaction } from '@/db/database'
import { isLive } from '@/db/records'
import { readUserData, writeUserData } from '@/db/user-data'
import { discardBackupFile, writeBackupFile } from '@/lib/backup-file'
import { nowInstant } from '@/lib/dates'

import { createAccountStore } from './account-store'
import { changeProfile } from './profile-store'
import { forCurrentAccount } from './signed-in-store'

import type { BackupMeta } from '@workout-plan/core/api/schema'
import type { Merge, UserData } from '@workout-plan/core/backup/merge'

interface BackupState {
  /** The revision that this device last wrote or restored. A later one holds data that this device lacks. */
  seenRevision: number
  /** What the backend last said about the backup it holds. */
  stored?: BackupMeta
}

export const backupStore = createAccountStore<BackupState>('backup', { seenRevision: 0 })

export async function refreshBackupMeta(): Promise<BackupMeta> {
  const stored = await forCurrentAccount(fetchBackupMeta())
  backupStore.save({ ...backupStore.getState(), stored })
  return stored
}

export function isUnseen({ revision }: BackupMeta): boolean {
  return revision !== 0 && revision !== backupStore.getState().seenRevision
}

/** Uploads this device's data in place of the given backup. */
export async function backUpOver({ revision }: BackupMeta): Promise<void> {
  const data = await forCurrentAccount(inTransaction(readUserData))
  try {
    const file = writeBackupFile(JSON.stringify({ format: BACKUP_FORMAT, createdAt: nowInstant(), ...data }))
    if (file.sizeBytes > MAX_BACKUP_BYTES)
      throw new ApiError('too_large', `${BACKUP_TOO_LARGE}. The stored backup is unchanged.`)
    const stored = await forCurrentAccount(uploadBackup(file, revision))
    backupStore.save({ seenRevision: stored.revision, stored })
  }
  finally {
    discardBackupFile()
  }
}

function followActivePlan({ activePlan }: UserData): void {
  if (activePlan)
    changeProfile({ activePlanId: isLive(activePlan) ? activePlan.snapshot.id : null })
}

/** Checks the whole file, then merges it in one transaction. */
export async function restoreFrom(stored: BackupMeta): Promise<Merge> {
  if (stored.revision === 0)
    throw new ApiError('no_backup', 'There is no backup yet. Tap Back up now to make one.')
  const reading = readBackup(await forCurrentAccount(downloadBackup(stored)))
  if (!reading.ok)
    throw new ApiError('invalid_backup', `${reading.message}. Nothing was changed.`)
  const merge = await forCurrentAccount(inTransaction(async (tx) => {
    const result = mergeBackup(await readUserData(tx), reading.backup, Date.now())
    await writeUserData(tx, result.changes)
    return result
  }))
  backupStore.save({ seenRevision: stored.revision, stored })
  followActivePlan(merge.changes)
  return merge
}

export async function bringBack(revivable: UserData): Promise<void> {
  await forCurrentAccount(inTransaction(tx => writeUserData(tx, revivable)))
  followActivePlan(revivable)
}
