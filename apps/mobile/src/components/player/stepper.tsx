import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  pill: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill, borderWidth: 1 },
  caption: { flex: 1 },
})

interface StepperProps {
  /** What goes up and down, for a screen reader. */
  name: string
  caption: string
  onStep: (direction: 1 | -1) => void
}

export function Stepper({ name, caption, onStep }: StepperProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.pill, { borderColor: colors.border }]}>
      <IconButton label={`Decrease ${name}`} icon="remove" onPress={() => onStep(-1)} />
      <Text variant="small" color="secondary" center tabular maxScale={1.2} style={styles.caption}>{caption}</Text>
      <IconButton label={`Increase ${name}`} icon="add" onPress={() => onStep(1)} />
    </View>
  )
}
