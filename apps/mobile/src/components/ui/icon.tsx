import Ionicons from '@expo/vector-icons/Ionicons'
import { Text } from 'react-native'

import { useTheme } from '@/hooks/use-theme'

import { shared } from './shared-style'

import type { ColorName } from '@/config/tokens'
import type { ReactElement } from 'react'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme()
  // The font is loaded at launch, which spares each icon the library's two wrapping components.
  const fontFamily = Ionicons.getFontFamily()
  const glyph = shared({ fontFamily, fontSize: size, color: colors[color], userSelect: 'none' })
  return (
    <Text aria-hidden allowFontScaling={false} style={glyph}>{String.fromCodePoint(+Ionicons.glyphMap[name])}</Text>
  )
}
