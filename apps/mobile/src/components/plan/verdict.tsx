import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

import type { ReactElement } from 'react'

const MARKS = {
  reason: { name: 'checkmark-circle', color: 'success' },
  caveat: { name: 'alert-circle-outline', color: 'warning' },
} as const

function Point({ kind, text }: { kind: keyof typeof MARKS, text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon size={18} {...MARKS[kind]} />
      <Text variant="small">{text}</Text>
    </Row>
  )
}

interface VerdictProps {
  reasons: readonly string[]
  caveats: readonly string[]
}

/** What speaks for a plan, and what against. Lines are keyed by place, so that the next plan reuses them. */
export function Verdict({ reasons, caveats }: VerdictProps): ReactElement {
  const points = [...reasons, ...caveats].map((text, place) => ({ text, place }))
  return (
    <Stack gap="sm">
      {points.map(({ text, place }) => (
        <Point key={place} kind={place < reasons.length ? 'reason' : 'caveat'} text={text} />
      ))}
    </Stack>
  )
}
