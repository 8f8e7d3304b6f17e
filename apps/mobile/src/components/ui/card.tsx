import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { shared } from './shared-style'
import { Tappable } from './tappable'

import type { TappableProps } from './tappable'
import type { ColorName } from '@/config/tokens'
import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.xl, padding: SPACE.lg, gap: SPACE.md } })

export function Card({ fill = 'card', style, ...rest }: ViewProps & { fill?: ColorName }): ReactElement {
  const { colors } = useTheme()
  return <View style={[styles.card, shared({ backgroundColor: colors[fill] }), style]} {...rest} />
}

export function TappableCard({ style, ...rest }: TappableProps): ReactElement {
  const { colors } = useTheme()
  return <Tappable style={[styles.card, shared({ backgroundColor: colors.card }), style]} {...rest} />
}
