import { SPACE } from '@/config/tokens'

import { Row } from './layout'
import { Text } from './text'

import type { ReactElement, ReactNode } from 'react'

export function SectionTitle({ title, action }: { title: string, action?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" style={{ marginTop: SPACE.sm }}>
      <Text role="heading" aria-level={2} variant="heading">{title}</Text>
      {action}
    </Row>
  )
}
