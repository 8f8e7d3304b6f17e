import { useEffect } from 'react'
import { AccessibilityInfo, Platform, StyleSheet, TextInput } from 'react-native'

import { RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { IconButton } from './button'
import { Icon } from './icon'
import { Row, Stack } from './layout'
import { shared } from './shared-style'
import { Text, typeStyle } from './text'

import type { ReactElement, Ref } from 'react'
import type { TextInputProps } from 'react-native'

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_SIZE, minWidth: 0, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  box: { borderRadius: RADIUS.lg, borderWidth: 1 },
  number: { textAlign: 'center', paddingHorizontal: SPACE.xs, fontVariant: ['tabular-nums'] },
  search: { flex: 1, paddingHorizontal: 0, backgroundColor: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
})

// With a line height, iOS sets the text of a one-line field too low.
const ONE_LINE = Platform.select({ ios: { lineHeight: undefined } })

const NUMBER_PAD = Platform.select<TextInputProps>({
  // The number pads have no return key. This puts Done above them.
  ios: { enterKeyHint: 'done' },
  // A centred one-line field keeps a drag that starts on it from scrolling the list.
  android: { multiline: true, submitBehavior: 'blurAndSubmit', textAlignVertical: 'center' },
})

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string
  invalid?: boolean
  ref?: Ref<TextInput>
}

export function Input({ label, invalid, style, ...rest }: InputProps): ReactElement {
  const { colors, isDark } = useTheme()
  const borderColor = invalid ? colors.danger : 'transparent'
  const paint = shared({ color: colors.text, backgroundColor: colors.input, borderColor })
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[typeStyle('body'), styles.input, styles.box, paint, style, !rest.multiline && ONE_LINE]}
      {...rest}
    />
  )
}

export interface NumberInputProps extends InputProps {
  decimal?: boolean
}

/** Holds text, so that "62," survives typing; read it with core's `readNumber` or `readWeight`. */
export function NumberInput({ decimal, style, ...rest }: NumberInputProps): ReactElement {
  return (
    <Input
      inputMode={decimal ? 'decimal' : 'numeric'}
      selectTextOnFocus
      style={[styles.number, style]}
      {...NUMBER_PAD}
      {...rest}
    />
  )
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // On a phone the role alone announces nothing.
  useEffect(() => {
    if (message)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message])
  return message ? <Text role="alert" variant="small" color="danger">{message}</Text> : null
}

export function TextField({ error, ...input }: InputProps & { error?: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="small" weight="medium" color="secondary">{input.label}</Text>
      <Input invalid={error !== undefined} {...input} />
      <FieldError message={error} />
    </Stack>
  )
}

interface NumberFieldProps extends NumberInputProps {
  /** Shown after the label, such as "kg". */
  unit?: string
  error?: string
}

/** A form row: label left, value right, error beneath. */
export function NumberField({ unit, error, label, ...input }: NumberFieldProps): ReactElement {
  const { textScale } = useTheme()
  const name = unit ? `${label} (${unit})` : label
  return (
    <Stack gap="xs">
      <Row gap="md" justify="space-between">
        <Text>{name}</Text>
        <NumberInput label={name} invalid={error !== undefined} style={{ width: 72 * textScale + 24 }} {...input} />
      </Row>
      <FieldError message={error} />
    </Stack>
  )
}

interface SearchFieldProps extends InputProps {
  value: string
  onChangeText: (text: string) => void
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { colors } = useTheme()
  const { value, onChangeText } = props
  const clear = <IconButton label="Clear search" icon="close-circle" color="muted" onPress={() => onChangeText('')} />
  return (
    <Row style={{ backgroundColor: colors.input, borderRadius: RADIUS.pill, paddingLeft: SPACE.lg }}>
      <Icon name="search" size={18} color="muted" />
      <Input
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={60}
        style={styles.search}
        {...props}
      />
      {value !== '' && clear}
    </Row>
  )
}
