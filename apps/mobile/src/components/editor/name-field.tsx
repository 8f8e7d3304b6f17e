import { StyleSheet } from 'react-native'

import { FieldError, Input } from '@/components/ui/input'
import { Stack } from '@/components/ui/layout'
import { typeStyle } from '@/components/ui/text'

import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  bare: { backgroundColor: 'transparent', paddingHorizontal: 0, paddingVertical: 0, borderWidth: 0, borderRadius: 0 },
  underlined: { borderBottomWidth: 2 },
})

interface NameFieldProps {
  label: string
  variant: 'title' | 'heading'
  value: string
  error: string | undefined
  onChangeText: (text: string) => void
}

/** A heading that is typed in place. */
export function NameField({ variant, error, ...input }: NameFieldProps): ReactElement {
  return (
    <Stack gap="xs">
      <Input
        placeholder={input.label}
        invalid={error !== undefined}
        enterKeyHint="done"
        maxFontSizeMultiplier={1.4}
        style={[typeStyle(variant, 1.4), styles.bare, error !== undefined && styles.underlined]}
        {...input}
      />
      <FieldError message={error} />
    </Stack>
  )
}
