import { useMutation, useQueryClient } from '@tanstack/react-query'
import { describeCounts, describeData, isEmpty } from '@workout-plan/core/backup/describe'

import { hasCode } from '@/api/errors'
import { dateAndTime } from '@/lib/date-wording'
import { showMessage } from '@/lib/toast'
import { backUpOver, bringBack, isUnseen, refreshBackupMeta, restoreFrom } from '@/stores/backup-store'
import { askToConfirm, choose } from '@/stores/dialog-store'

import { reloadTopics } from './queries/use-stored'

import type { Topic } from './queries/keys'
import type { QueryClient, UseMutationResult } from '@tanstack/react-query'
import type { BackupMeta } from '@workout-plan/core/api/schema'

const RESTORED: Topic[] = ['library', 'activePlan', 'userPlans', 'favourites', 'logs', 'body', 'trainingSettings']

async function restore(client: QueryClient, stored: BackupMeta): Promise<void> {
  const { changes, revivable } = await restoreFrom(stored)
  await reloadTopics(client, RESTORED)
  const deleted = describeData(revivable)
  const wantsThemBack = deleted !== '' && await askToConfirm({
    title: 'Bring back what you deleted?',
    message: `The backup also holds ${deleted} that you have since deleted.`,
    confirmLabel: 'Bring back',
    cancelLabel: 'Leave deleted',
  })
  if (wantsThemBack) {
    await bringBack(revivable)
    await reloadTopics(client, RESTORED)
    return showMessage(`Restored ${describeData(changes, revivable)}`)
  }
  showMessage(isEmpty(changes)
    ? 'Restored. This device was already up to date.'
    : `Restored ${describeData(changes) || 'your latest changes'}`)
}

function askAboutUnseen({ lastBackupAt, counts }: BackupMeta): Promise<'restore' | 'replace' | undefined> {
  const date = lastBackupAt ? ` from ${dateAndTime(lastBackupAt)}` : ''
  const contents = describeCounts(counts ?? {}) || 'no plans or workouts'
  return choose({
    title: 'Restore first?',
    message: `Your backup${date} holds ${contents}. This device has not restored it yet.`,
    options: [
      { value: 'restore', label: 'Restore, then back up' },
      { value: 'replace', label: 'Replace the backup', danger: true },
    ],
  })
}

async function backUp(client: QueryClient, stored: BackupMeta): Promise<void> {
  const answer = isUnseen(stored) ? await askAboutUnseen(stored) : 'replace'
  if (answer === undefined)
    return
  if (answer === 'restore')
    await restore(client, stored)
  try {
    await backUpOver(stored)
  }
  catch (error) {
    // Another device backed up meanwhile, so the question is asked again about that backup.
    const latest = hasCode(error, 'backup_conflict') ? await refreshBackupMeta() : stored
    if (latest.revision === stored.revision)
      throw error
    return backUp(client, latest)
  }
  showMessage(answer === 'restore' ? 'Restored and backed up' : 'Backed up')
}

export function useBackup(): UseMutationResult<void, Error, 'backUp' | 'restore'> {
  const client = useQueryClient()
  return useMutation({
    mutationFn: async task => (task === 'backUp' ? backUp : restore)(client, await refreshBackupMeta()),
  })
}
