import { TIMER_SIGNALS } from '@workout-plan/core/timer/cues'
import { useEffect, useState } from 'react'
import { AppState, Linking } from 'react-native'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Divider, Row, Stack } from '@/components/ui/layout'
import { SwitchRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { reportError } from '@/lib/crash-reports'
import { playCue } from '@/lib/cues/play-cue'
import { notificationAccess } from '@/lib/cues/timer-notifications'
import { changeCueSettings, useCueSettings } from '@/stores/cue-settings-store'

import type { NotificationAccess } from '@/lib/cues/timer-notifications'
import type { ReactElement } from 'react'

const SIGNAL_LABELS: Record<typeof TIMER_SIGNALS[number], string> = {
  countdown: '3-2-1',
  work: 'Work',
  rest: 'Rest',
  halfway: 'Halfway',
  blockEnd: 'End of block',
  finish: 'Finish',
}

/** Asked again on return, because the user may come back from the phone's settings. */
function useNotificationAccess(): NotificationAccess | undefined {
  const [access, setAccess] = useState<NotificationAccess>()
  useEffect(() => {
    const check = (): void => void notificationAccess().then(setAccess, reportError)
    check()
    const appState = AppState.addEventListener('change', check)
    return () => appState.remove()
  }, [])
  return access
}

export function CueSettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const settings = useCueSettings(all => all)
  const access = useNotificationAccess()
  return (
    <Sheet title="Timer cues" onClose={onClose}>
      <Stack gap="none">
        <SwitchRow
          icon="volume-high-outline"
          label="Sounds"
          hint="Over your music, and with the ringer muted"
          value={settings.sounds}
          onChange={sounds => changeCueSettings({ sounds })}
        />
        <SwitchRow
          icon="chatbubble-outline"
          label="Voice"
          hint="Says what is next, and counts paced reps"
          value={settings.voice}
          onChange={voice => changeCueSettings({ voice })}
        />
        <SwitchRow
          icon="phone-portrait-outline"
          label="Vibration"
          value={settings.vibration}
          onChange={vibration => changeCueSettings({ vibration })}
        />
        {access && access !== 'unavailable' && (
          <SwitchRow
            icon="notifications-outline"
            label="Notifications"
            hint={access === 'refused' ? 'Blocked in your phone’s settings' : 'While the phone is locked'}
            value={settings.notifications}
            onChange={notifications => changeCueSettings({ notifications })}
          />
        )}
        {access === 'refused' && settings.notifications && (
          <Button small variant="link" label="Open phone settings" onPress={() => void Linking.openSettings()} />
        )}
      </Stack>
      <Divider />
      <Text variant="small" color="secondary">Learn the sounds, and you won’t need to look.</Text>
      <Row wrap style={{ rowGap: 0 }}>
        {TIMER_SIGNALS.map(signal => (
          <Chip
            key={signal}
            role="button"
            icon="play"
            label={SIGNAL_LABELS[signal]}
            aria-label={`Play the sound for ${SIGNAL_LABELS[signal]}`}
            onPress={() => playCue({ signal }, { ...settings, sounds: true })}
          />
        ))}
      </Row>
    </Sheet>
  )
}
