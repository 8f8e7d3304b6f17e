import { Platform, Pressable, StyleSheet } from 'react-native'

import { TOUCH_SIZE } from '@/config/tokens'
import { pressHaptic } from '@/lib/haptics'
import { promptPress } from '@/lib/prompt-press'

import type { ReactElement } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
})

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. */
  label: string
  onPress: () => void
  /** For a press whose moment matters, such as a tick. It leaves a browser's focus where it is. */
  prompt?: boolean
  style?: StyleProp<ViewStyle>
}

/** The base of every control: named, large enough for a thumb, and it shows that it was pressed. */
export function Tappable(props: TappableProps): ReactElement {
  const { label, onPress, prompt, role = 'button', disabled, style, ...rest } = props
  function press(): void {
    pressHaptic()
    onPress()
  }
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      {...prompt && !disabled ? promptPress(press) : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  )
}
