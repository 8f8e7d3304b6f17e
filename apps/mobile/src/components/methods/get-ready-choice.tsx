import { GET_READY_CHOICES } from '@workout-plan/core/methods/presets'

import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { changeCueSettings, useCueSettings } from '@/stores/cue-settings-store'

import type { ReactElement } from 'react'

/** The countdown before a timer's first round. It is remembered. */
export function GetReadyChoice(): ReactElement {
  const chosen = useCueSettings(settings => settings.getReadySec)
  return (
    <Row justify="space-between" gap="none" wrap>
      <Text color="secondary">Get ready</Text>
      <Row role="radiogroup" aria-label="Get-ready countdown">
        {GET_READY_CHOICES.map(seconds => (
          <Chip
            key={seconds}
            role="radio"
            label={seconds === 0 ? 'Off' : `${seconds} s`}
            selected={seconds === chosen}
            onPress={() => changeCueSettings({ getReadySec: seconds })}
          />
        ))}
      </Row>
    </Row>
  )
}
