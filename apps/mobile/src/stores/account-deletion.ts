import { requestAccountDeletion } from '@/api/account'
import { hasCode } from '@/api/errors'
import { deleteDatabase } from '@/db/database'
import { discardBackupFile } from '@/lib/backup-file'
import { forgetLocalBilling } from '@/lib/billing/local-billing'
import { accountStorage } from '@/lib/key-value'
import { showError, showMessage } from '@/lib/toast'

import { pendingDeletionStore } from './pending-deletion-store'
import { signOut } from './session'

async function clearDevice(userId: string): Promise<void> {
  await signOut()
  await deleteDatabase(userId)
  accountStorage(userId).clearAll()
  forgetLocalBilling(userId)
  discardBackupFile()
}

async function carryOut(): Promise<void> {
  const pending = pendingDeletionStore.getState()
  if (!pending)
    return
  if (!pending.goneFromServer)
    await requestAccountDeletion()
  pendingDeletionStore.save({ ...pending, goneFromServer: true })
  await clearDevice(pending.userId)
  pendingDeletionStore.save(null)
  showMessage('Your account and its data are deleted')
}

/** A refused sign-in means that the account still exists, and only a new sign-in can delete it. */
async function giveUpIfSignedOut(error: unknown): Promise<void> {
  if (!hasCode(error, 'signed_out'))
    throw error
  await signOut()
  pendingDeletionStore.save(null)
  showError('Your account was not deleted, because your sign-in had ended. Sign in again to delete it.')
}

let running: Promise<void> | undefined

/** The server first, then the device. After a failure or a kill it carries on where it stopped. */
export function finishDeletion(): Promise<void> {
  running ??= carryOut().catch(giveUpIfSignedOut).finally(() => {
    running = undefined
  })
  return running
}
