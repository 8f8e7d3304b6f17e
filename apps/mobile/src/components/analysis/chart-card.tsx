import { PERIODS } from '@workout-plan/core/analysis/periods'

import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'

import type { Period } from '@workout-plan/core/analysis/periods'
import type { ReactElement, ReactNode } from 'react'

export const CHART_CARD_HEIGHT = 386

const PERIOD_LABELS: Record<Period, string> = { quarter: '3M', half: '6M', year: '1Y', all: 'All' }

export const PERIOD_NAMES: Record<Period, string> = {
  quarter: 'Last 3 months',
  half: 'Last 6 months',
  year: 'Last 12 months',
  all: 'All time',
}

interface ChartCardProps {
  title: string
  figure: string
  /** What the figure is, such as "this week". */
  caption: string
  /** The chart in words. */
  summary: string
  children: ReactNode
}

export function ChartCard({ title, figure, caption, summary, children }: ChartCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} style={{ gap: SPACE.xs }}>
      <Stack gap="none">
        <Text role="heading" aria-level={2} weight="medium">{title}</Text>
        <Row gap="none" align="baseline" wrap>
          <Text variant="display" tabular>{`${figure} `}</Text>
          <Text variant="small" color="secondary">{caption}</Text>
        </Row>
        <Text variant="small" color="secondary">{summary}</Text>
      </Stack>
      {children}
    </Card>
  )
}

export function PeriodChoice({ value, onChange }: { value: Period, onChange: (period: Period) => void }): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Period" justify="center" wrap>
      {PERIODS.map(period => (
        <Chip
          key={period}
          role="radio"
          label={PERIOD_LABELS[period]}
          aria-label={`${PERIOD_LABELS[period]}, ${PERIOD_NAMES[period]}`}
          selected={period === value}
          onPress={() => onChange(period)}
        />
      ))}
    </Row>
  )
}
