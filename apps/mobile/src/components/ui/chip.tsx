import { ScrollView, StyleSheet, View } from 'react-native'

import { RADIUS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Icon } from './icon'
import { shared } from './shared-style'
import { Tappable } from './tappable'
import { Text } from './text'

import type { IconName } from './icon'
import type { TappableProps } from './tappable'
import type { ReactElement, ReactNode } from 'react'

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingVertical: SPACE.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  // Runs to the screen's edges, through its padding.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
})

interface ChipProps extends Omit<TappableProps, 'children' | 'role'> {
  role?: 'checkbox' | 'radio' | 'button'
  selected?: boolean
  icon?: IconName
  trailingIcon?: IconName
  /** Follows the label, such as how many results the choice leaves. */
  count?: number
}

export function Chip(props: ChipProps): ReactElement {
  const { label, role = 'checkbox', selected = false, icon, trailingIcon, count, ...rest } = props
  const { colors } = useTheme()
  const ink = selected ? 'onFill' : 'text'
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      label={count === undefined ? label : `${label}, ${count}`}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.chip, shared({ backgroundColor: selected ? colors.accentFill : colors.input })]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="small" weight="medium" color={ink}>{label}</Text>
        {count !== undefined && <Text variant="small" color={selected ? ink : 'secondary'} tabular>{count}</Text>}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Tappable>
  )
}

/** Chips in one line that scrolls sideways. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  )
}
