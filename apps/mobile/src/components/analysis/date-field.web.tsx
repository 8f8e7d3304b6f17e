import { Row } from '@/components/ui/layout'
import { Text, typeStyle } from '@/components/ui/text'
import { RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { DateFieldProps } from './date-field'
import type { ReactElement } from 'react'

export function DateField({ value, latest, onChange }: DateFieldProps): ReactElement {
  const { colors, isDark } = useTheme()
  const { fontFamily, fontSize } = typeStyle('body')
  const box = { minHeight: TOUCH_SIZE, paddingInline: SPACE.md, border: 0, borderRadius: RADIUS.lg }
  const paint = { color: colors.text, backgroundColor: colors.input, colorScheme: isDark ? 'dark' : 'light' }
  return (
    <Row justify="space-between" wrap>
      <Text>Date</Text>
      <input
        type="date"
        aria-label="Date"
        value={value}
        max={latest}
        style={{ fontFamily, fontSize, ...box, ...paint }}
        onChange={event => onChange(event.target.value)}
      />
    </Row>
  )
}
