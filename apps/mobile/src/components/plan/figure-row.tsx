import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

import type { ReactElement } from 'react'

export function FigureRow({ figures }: { figures: readonly { value: string, label: string }[] }): ReactElement {
  return (
    <Row align="flex-start">
      {figures.map(({ value, label }) => (
        <Stack key={label} accessible gap="none" grow>
          <Text variant={value.length > 5 ? 'heading' : 'title'} maxScale={1.2} center tabular>{value}</Text>
          <Text variant="caption" color="secondary" maxScale={1.5} center>{label}</Text>
        </Stack>
      ))}
    </Row>
  )
}
