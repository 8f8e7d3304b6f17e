import { StyleSheet, View } from 'react-native'

import { SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { shared } from './shared-style'

import type { ReactElement } from 'react'
import type { ViewProps, ViewStyle } from 'react-native'

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none'
  /** Takes the space that its siblings leave. */
  grow?: boolean
}

interface RowProps extends StackProps {
  wrap?: boolean
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
})

export function Stack({ gap = 'md', grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[gap !== 'none' && shared({ gap: SPACE[gap] }), grow && styles.grow, style]} {...rest} />
}

export function Row({ gap = 'sm', wrap, align = 'center', justify, style, ...rest }: RowProps): ReactElement {
  const alignment = shared({ alignItems: align, justifyContent: justify })
  return <Stack gap={gap} style={[styles.row, alignment, wrap && styles.wrap, style]} {...rest} />
}

export function Divider(): ReactElement {
  const { colors } = useTheme()
  return <View style={{ height: 1, backgroundColor: colors.border }} />
}
