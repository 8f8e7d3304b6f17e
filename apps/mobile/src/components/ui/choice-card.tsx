import { SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { TappableCard } from './card'
import { Icon } from './icon'
import { Row, Stack } from './layout'
import { Text } from './text'

import type { IconName } from './icon'
import type { ReactElement, ReactNode } from 'react'

interface ChoiceCardProps {
  label: string
  hint?: string
  icon?: IconName
  trailing?: ReactNode
  selected: boolean
  onPress: () => void
}

/** One of several; put them in a `<Stack role="radiogroup" aria-label>`. */
export function ChoiceCard({ label, hint, icon, trailing, selected, onPress }: ChoiceCardProps): ReactElement {
  const { colors } = useTheme()
  return (
    <TappableCard
      role="radio"
      aria-checked={selected}
      label={hint ? `${label}. ${hint}` : label}
      onPress={onPress}
      style={{
        padding: SPACE.lg - 2,
        borderWidth: 2,
        borderColor: selected ? colors.accentFill : colors.border,
        backgroundColor: selected ? colors.accentTint : colors.card,
      }}
    >
      <Row gap="md">
        {icon && <Icon name={icon} size={24} color={selected ? 'accent' : 'secondary'} />}
        <Stack gap="none" grow>
          <Text variant="large">{label}</Text>
          {hint && <Text variant="small" color="secondary">{hint}</Text>}
        </Stack>
        {trailing}
        {selected
          ? <Icon name="checkmark-circle" size={24} color="accent" />
          : <Icon name="ellipse-outline" size={24} color="muted" />}
      </Row>
    </TappableCard>
  )
}
