import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Button } from './button'
import { Icon } from './icon'
import { Stack } from './layout'
import { Text } from './text'

import type { IconName } from './icon'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  box: { alignItems: 'center', padding: SPACE.xxl, borderRadius: RADIUS.xl, borderWidth: 1, borderStyle: 'dashed' },
  circle: { padding: SPACE.lg, borderRadius: RADIUS.pill },
})

interface EmptyStateProps {
  icon: IconName
  title: string
  hint?: string
  action?: { label: string, onPress: () => void }
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Stack gap="lg" style={[styles.box, { borderColor: `${colors.muted}80` }]}>
      <View style={[styles.circle, { backgroundColor: colors.input }]}>
        <Icon name={icon} size={28} color="secondary" />
      </View>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="large" center>{title}</Text>
        {hint && <Text variant="small" color="secondary" center>{hint}</Text>}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  )
}
