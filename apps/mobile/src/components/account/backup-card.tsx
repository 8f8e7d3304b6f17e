import { ActivityIndicator } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/ui/icon'
import { Divider } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { RowCard } from '@/components/ui/row-card'
import { useRefresh } from '@/hooks/queries/use-refresh'
import { useAccess } from '@/hooks/use-access'
import { useBackup } from '@/hooks/use-backup'
import { dateAndTime } from '@/lib/date-wording'
import { backupStore, refreshBackupMeta } from '@/stores/backup-store'

import type { ComponentProps, ReactElement } from 'react'

export function BackupCard(): ReactElement {
  const { allows, demand } = useAccess()
  const backup = useBackup()
  const stored = useStore(backupStore, state => state.stored)
  useRefresh('backup', refreshBackupMeta)
  const lock = allows({ to: 'backUp' }) ? null : <Icon name="lock-closed" size={18} color="muted" />
  const row = (task: 'backUp' | 'restore'): Partial<ComponentProps<typeof ListRow>> => ({
    disabled: backup.isPending,
    trailing: backup.isPending && backup.variables === task ? <ActivityIndicator aria-hidden /> : lock,
    onPress: () => demand({ to: 'backUp' }) && backup.mutate(task),
  })
  const last = stored?.lastBackupAt ? `Last backup ${dateAndTime(stored.lastBackupAt)}` : stored && 'No backup yet'
  return (
    <RowCard>
      <ListRow icon="cloud-upload-outline" label="Back up now" hint={last} {...row('backUp')} />
      <Divider />
      <ListRow icon="cloud-download-outline" label="Restore" hint="Merges it with this device" {...row('restore')} />
    </RowCard>
  )
}
