import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

import type { ReactElement } from 'react'

export function FigureRow({ figures }: { figures: readonly { value: string, label: string }[] }): ReactElement {
  const variant = figures.some(({ value }) => value.length > 5) ? 'large' : 'title'
  return (
    <Row align="flex-start">
      {figures.map(({ value, label }) => (
        <Stack key={label} accessible gap="none" grow>
          <Text variant={variant} weight="bold" maxScale={1.2} center tabular>{value}</Text>
          <Text variant="caption" color="secondary" maxScale={1.5} center>{label}</Text>
        </Stack>
      ))}
    </Row>
  )
}
