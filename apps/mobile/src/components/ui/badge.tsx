import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Icon } from './icon'
import { shared } from './shared-style'
import { Text } from './text'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger'

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
})

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme()
  const ink = tone === 'neutral' ? 'secondary' : tone
  const fill = tone === 'neutral' ? 'input' : `${tone}Tint` as const
  return (
    <View style={[styles.badge, shared({ backgroundColor: colors[fill] })]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="caption" weight="medium" color={ink}>{label}</Text>
    </View>
  )
}
