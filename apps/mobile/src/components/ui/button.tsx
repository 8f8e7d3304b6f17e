import { ActivityIndicator, StyleSheet } from 'react-native'

import { RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Icon } from './icon'
import { shared } from './shared-style'
import { Tappable } from './tappable'
import { Text } from './text'

import type { IconName } from './icon'
import type { TappableProps } from './tappable'
import type { ColorName } from '@/config/tokens'
import type { ReactElement } from 'react'

const VARIANTS = {
  primary: { fill: 'text', ink: 'card' },
  secondary: { fill: 'input', ink: 'text' },
  accent: { fill: 'accentFill', ink: 'onFill' },
  success: { fill: 'successFill', ink: 'onFill' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  ghost: { fill: undefined, ink: 'text' },
  link: { fill: undefined, ink: 'accent' },
} satisfies Record<string, { fill: ColorName | undefined, ink: ColorName }>

export type ButtonVariant = keyof typeof VARIANTS

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: 52, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xl },
  small: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.lg, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  // In a row that wraps, large text gets the full width.
  ownLine: { flexBasis: '60%' },
})

interface ButtonProps extends Omit<TappableProps, 'children'> {
  variant?: ButtonVariant
  icon?: IconName
  small?: boolean
  /** Shares a row equally with its siblings. */
  grow?: boolean
  busy?: boolean
}

/** Shows its label. Pass `aria-label` as well where the label alone would be ambiguous. */
export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, small, grow, busy, disabled, style, ...rest } = props
  const { colors, largeText } = useTheme()
  const { fill, ink } = VARIANTS[variant]
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.pill,
        small ? styles.small : styles.regular,
        grow && [styles.grow, largeText && styles.ownLine],
        fill && shared({ backgroundColor: colors[fill] }),
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon name={icon} color={ink} size={18} />}
      <Text variant={small ? 'small' : 'body'} weight="medium" color={ink} center>{label}</Text>
    </Tappable>
  )
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName
  variant?: ButtonVariant
  size?: number
  color?: ColorName
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, variant = 'ghost', size = TOUCH_SIZE, color, style, ...rest } = props
  const { colors } = useTheme()
  const { fill, ink } = VARIANTS[variant]
  return (
    <Tappable
      style={[styles.pill, shared({ width: size, height: size, backgroundColor: fill && colors[fill] }), style]}
      {...rest}
    >
      <Icon name={icon} color={color ?? ink} size={size / 2} />
    </Tappable>
  )
}
