import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

import type { ReactElement } from 'react'

interface VerdictProps {
  reasons: readonly string[]
  caveats: readonly string[]
}

/** What speaks for a plan, and what against. */
export function Verdict({ reasons, caveats }: VerdictProps): ReactElement {
  return (
    <Stack gap="sm">
      {reasons.map(reason => (
        <Row key={reason} align="flex-start">
          <Icon name="checkmark-circle" size={18} color="success" />
          <Text variant="small">{reason}</Text>
        </Row>
      ))}
      {caveats.map(caveat => (
        <Row key={caveat} align="flex-start">
          <Icon name="alert-circle-outline" size={18} color="warning" />
          <Text variant="small">{caveat}</Text>
        </Row>
      ))}
    </Stack>
  )
}
