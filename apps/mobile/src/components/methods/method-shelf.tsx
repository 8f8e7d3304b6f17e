import { useNavigation } from '@react-navigation/native'
import { METHOD_LABELS } from '@workout-plan/core/model/labels'
import { METHODS } from '@workout-plan/core/model/vocabulary'

import { TappableCard } from '@/components/ui/card'
import { Chip, ChipStrip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement } from 'react'

const TIMERS = [
  { method: 'tabata', icon: 'timer-outline', hint: '20 s on, 10 s off' },
  { method: 'hiit', icon: 'pulse', hint: 'Your own intervals' },
] as const

/** The way to the quick timers and the guides. It is on the first screen, so it imports little. */
export function MethodShelf(): ReactElement {
  const navigation = useNavigation()
  const { largeText } = useTheme()
  return (
    <>
      <SectionTitle title="Timers and methods" />
      <Row gap="md" align="stretch" wrap={largeText}>
        {TIMERS.map(({ method, icon, hint }) => (
          <TappableCard
            key={method}
            label={`${METHOD_LABELS[method]} timer, ${hint}`}
            style={{ flexGrow: 1, flexBasis: largeText ? '60%' : 0 }}
            onPress={() => navigation.navigate('QuickTimer', { method })}
          >
            <Icon name={icon} size={26} color="accent" />
            <Stack gap="none">
              <Text weight="bold">{`${METHOD_LABELS[method]} timer`}</Text>
              <Text variant="small" color="secondary">{hint}</Text>
            </Stack>
          </TappableCard>
        ))}
      </Row>
      <ChipStrip>
        {METHODS.map(method => (
          <Chip
            key={method}
            role="button"
            icon="book-outline"
            label={METHOD_LABELS[method]}
            aria-label={`${METHOD_LABELS[method]} guide`}
            onPress={() => navigation.navigate('MethodGuide', { method })}
          />
        ))}
      </ChipStrip>
    </>
  )
}
