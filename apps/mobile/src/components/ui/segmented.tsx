import SegmentedControl from '@react-native-segmented-control/segmented-control'
import { View } from 'react-native'

import { FONTS, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { typeStyle } from './text'

import type { ReactElement } from 'react'

interface SegmentedProps<Value> {
  label: string
  options: readonly { value: Value, label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const { colors, isDark, textScale } = useTheme()
  const font = { fontFamily: FONTS.medium, fontSize: typeStyle('small', 1.4).fontSize, fontWeight: 'normal' } as const
  const selectedIndex = options.findIndex(option => option.value === value)
  return (
    // Outside iOS the control does not say which segment is chosen, so the group's name does.
    <View role="group" aria-label={`${label}: ${options[selectedIndex]?.label}`}>
      <SegmentedControl
        values={options.map(option => option.label)}
        selectedIndex={selectedIndex}
        onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex]?.value ?? value)}
        appearance={isDark ? 'dark' : 'light'}
        backgroundColor={colors.input}
        tintColor={isDark ? colors.background : colors.card}
        fontStyle={{ ...font, color: colors.secondary }}
        activeFontStyle={{ ...font, color: colors.text }}
        style={{ height: Math.max(TOUCH_SIZE, 32 * textScale) }}
      />
    </View>
  )
}
