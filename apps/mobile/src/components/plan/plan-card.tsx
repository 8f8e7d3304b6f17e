import { TappableCard } from '@/components/ui/card'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useTheme } from '@/hooks/use-theme'

import type { TappableProps } from '@/components/ui/tappable'
import type { ReactElement, ReactNode } from 'react'

export interface PlanCardProps extends Omit<TappableProps, 'label' | 'children'> {
  title: string
  description?: string
  /** Shown in one line, such as method, days and minutes. */
  facts: readonly string[]
  /** Comes before the facts. */
  pill?: ReactNode
  /** Beside the title. */
  mark?: ReactNode
  /** What the pill, the mark and the children say, for screen readers. */
  spoken?: readonly string[]
  children?: ReactNode
}

export function PlanCard(props: PlanCardProps): ReactElement {
  const { title, description, facts, pill, mark, spoken = [], children, ...tappable } = props
  const { largeText } = useTheme()
  // The line breaks between facts, never inside one.
  const line = facts.map(fact => fact.replace(/ /g, '\u00A0')).join('\u00A0· ')
  return (
    <TappableCard label={[title, ...facts, ...spoken].join(', ')} {...tappable}>
      <Stack gap="xs">
        <Row justify="space-between" align="flex-start">
          <Text testID="plan-title" variant="large" weight="bold">{title}</Text>
          {mark}
        </Row>
        {description && <Text variant="small" color="secondary" numberOfLines={2}>{description}</Text>}
      </Stack>
      <Row wrap={largeText}>
        {pill}
        <Text variant="caption" weight="medium" color="secondary">{line}</Text>
      </Row>
      {children}
    </TappableCard>
  )
}
