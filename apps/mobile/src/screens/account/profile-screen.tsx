import { UNITS } from '@workout-plan/core/model/vocabulary'
import { useStore } from 'zustand'

import { OFFLINE_MESSAGE } from '@/api/errors'
import { BackupCard } from '@/components/account/backup-card'
import { SubscriptionCard } from '@/components/account/subscription-card'
import { TrainingCard } from '@/components/account/training-card'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Stack } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { SectionTitle } from '@/components/ui/section-title'
import { Segmented } from '@/components/ui/segmented'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useUnit } from '@/hooks/use-profile'
import { connection } from '@/lib/connection'
import { showError } from '@/lib/toast'
import { askToConfirm } from '@/stores/dialog-store'
import { pendingDeletionStore } from '@/stores/pending-deletion-store'
import { changeProfile } from '@/stores/profile-store'
import { signOut } from '@/stores/session'
import { currentUserId } from '@/stores/signed-in-store'
import { themeStore } from '@/stores/theme-store'

import type { ReactElement } from 'react'

const UNIT_OPTIONS = UNITS.map(value => ({ value, label: value }))
const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

async function confirmSignOut(): Promise<void> {
  const message = 'Your plans and logs stay on this device, and are there when you sign in again.'
  if (await askToConfirm({ title: 'Sign out?', message, confirmLabel: 'Sign out', danger: true }))
    await signOut()
}

async function confirmDeletion(): Promise<void> {
  const confirmed = await askToConfirm({
    title: 'Delete your account?',
    message: 'This removes your account, your backups and all your data on this device, for good.\n\n'
      + 'It does not end a subscription: cancel that in the App Store or Google Play.',
    confirmLabel: 'Delete',
    danger: true,
  })
  if (!confirmed)
    return
  if (connection.getState().connected)
    pendingDeletionStore.save({ userId: currentUserId(), goneFromServer: false })
  else
    showError(OFFLINE_MESSAGE)
}

export function ProfileScreen(): ReactElement {
  const unit = useUnit()
  const theme = useStore(themeStore)
  return (
    <Screen title="Profile">
      <SubscriptionCard />
      <SectionTitle title="Training" />
      <TrainingCard />
      <SectionTitle title="Backup" />
      <BackupCard />
      <SectionTitle title="Display" />
      <Card>
        <Text>Weight unit</Text>
        <Segmented label="Unit" options={UNIT_OPTIONS} value={unit} onChange={next => changeProfile({ unit: next })} />
        <Text>Theme</Text>
        <Segmented label="Theme" options={THEME_OPTIONS} value={theme} onChange={themeStore.save} />
      </Card>
      <Stack gap="xs" style={{ marginTop: SPACE.md }}>
        <Button label="Sign out" variant="danger" onPress={confirmSignOut} />
        <Button label="Delete account" variant="ghost" onPress={confirmDeletion} />
      </Stack>
    </Screen>
  )
}
