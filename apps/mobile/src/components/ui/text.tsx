import { Text as NativeText, StyleSheet } from 'react-native'

import { FONTS, TYPE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { FONT_SIZE_FACTOR } from '@/lib/text-scale'

import { shared } from './shared-style'

import type { ColorName, TypeName } from '@/config/tokens'
import type { ReactElement } from 'react'
import type { TextProps as NativeTextProps, TextStyle } from 'react-native'

// Titles are large already; at the full scale a single word would not fit a small phone.
const MAX_SCALE: Record<TypeName, number> = {
  display: 1.25,
  title: 1.4,
  heading: 1.6,
  large: 2,
  body: 2,
  small: 2,
  caption: 2,
}

const styles = StyleSheet.create({ center: { textAlign: 'center' }, tabular: { fontVariant: ['tabular-nums'] } })

export function typeStyle(variant: TypeName, maxScale = MAX_SCALE[variant]): TextStyle {
  const { fontFamily, fontSize, lineHeight } = TYPE[variant]
  const factor = Math.min(FONT_SIZE_FACTOR, maxScale)
  return shared({ fontFamily, fontSize: fontSize * factor, lineHeight: lineHeight * factor })
}

export interface TextProps extends NativeTextProps {
  variant?: TypeName
  color?: ColorName
  weight?: keyof typeof FONTS
  center?: boolean
  /** Figures of equal width, for numbers that change. */
  tabular?: boolean
  /** Limits the growth with large text, where the space cannot grow. */
  maxScale?: number
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', weight, center, tabular, maxScale, style, ...rest } = props
  const { colors } = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? MAX_SCALE[variant]}
      style={[
        typeStyle(variant, maxScale),
        shared({ color: colors[color], flexShrink: 1 }),
        weight && shared({ fontFamily: FONTS[weight] }),
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  )
}
