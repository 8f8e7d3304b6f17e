import { SPACE } from '@/config/tokens'

import { Chip } from './chip'
import { FieldError } from './input'
import { Row, Stack } from './layout'
import { Text } from './text'

import type { ReactElement } from 'react'

interface ChipChoiceProps<Value extends string> {
  label: string
  /** The options in their order, each with its label. */
  options: Record<Value, string>
  value: Value | undefined
  error?: string
  onChange: (value: Value) => void
}

/** A form field that takes one of a few values. */
export function ChipChoice<Value extends string>(props: ChipChoiceProps<Value>): ReactElement {
  const { label, options, value, error, onChange } = props
  return (
    <Stack gap="none">
      <Text variant="small" weight="medium" color="secondary">{label}</Text>
      <Row role="radiogroup" aria-label={label} gap="none" wrap style={{ columnGap: SPACE.sm }}>
        {(Object.keys(options) as Value[]).map(option => (
          <Chip
            key={option}
            role="radio"
            label={options[option]}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
      <FieldError message={error} />
    </Stack>
  )
}
