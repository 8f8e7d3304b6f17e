import { ownPlan, userData, workoutLog } from '@workout-plan/core/testing/user-data'

import { downloadBackup, uploadBackup } from '@/api/backup'
import { db, switchDatabase } from '@/db/database'
import { readUserData } from '@/db/user-data'
import * as backupFile from '@/lib/backup-file'

import { backUpOver, backupStore, restoreFrom } from './backup-store'
import { signedInStore } from './signed-in-store'

jest.mock('@/api/backup')

const STORED = { revision: 1 }
const DATA = userData({ plans: [ownPlan('p1')], logs: [workoutLog('l1')] })
const FILE = JSON.stringify({ format: 1, createdAt: '2027-01-06T10:00:00Z', ...DATA })

function signInAs(userId) {
  switchDatabase(userId)
  signedInStore.save(userId)
}

beforeEach(() => signInAs(expect.getState().currentTestName))

it('takes nothing of a backup when the last write fails', async () => {
  downloadBackup.mockResolvedValue(FILE)
  await db.run('CREATE TRIGGER full BEFORE INSERT ON logged_exercises BEGIN SELECT RAISE(FAIL, \'disk full\'); END')
  await expect(restoreFrom(STORED)).rejects.toThrow()
  expect(await readUserData(db)).toEqual(userData())
  expect(backupStore.getState().seenRevision).toBe(0)
})

it('does not restore into an account that signed in during the download', async () => {
  downloadBackup.mockImplementation(async () => {
    await Promise.resolve()
    signInAs('next')
    return FILE
  })
  await expect(restoreFrom(STORED)).rejects.toMatchObject({ code: 'signed_out' })
  expect(await readUserData(db)).toEqual(userData())
})

it('refuses an oversized file before it uploads anything', async () => {
  jest.spyOn(backupFile, 'writeBackupFile').mockReturnValue({ sizeBytes: 50 * 1024 * 1024 + 1 })
  await expect(backUpOver(STORED)).rejects.toThrow('larger than the limit of 50 MB')
  expect(uploadBackup).not.toHaveBeenCalled()
})
