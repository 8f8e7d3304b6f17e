import { changeOver, periodToOpenOn, readingsIn } from '@workout-plan/core/analysis/trend'
import { formatNumber } from '@workout-plan/core/units/weight'
import { useState } from 'react'

import { useWallClock } from '@/hooks/use-wall-clock'
import { longDate } from '@/lib/date-wording'
import { localDate } from '@/lib/dates'

import { Chart } from './chart'
import { ChartCard, PERIOD_NAMES, PeriodChoice } from './chart-card'

import type { Period } from '@workout-plan/core/analysis/periods'
import type { Reading } from '@workout-plan/core/analysis/trend'
import type { ReactElement } from 'react'

interface TrendCardProps {
  title: string
  /** In the unit that `symbol` names. */
  readings: readonly Reading[]
  headline: Reading
  symbol: string
}

function changeInWords(readings: readonly Reading[], symbol: string): string {
  const change = changeOver(readings)
  if (change === undefined)
    return readings.length === 0 ? 'nothing logged' : 'one day logged'
  return change === 0 ? 'no change' : `${change > 0 ? 'up' : 'down'} ${formatNumber(Math.abs(change))} ${symbol}`
}

export function TrendCard({ title, readings, headline, symbol }: TrendCardProps): ReactElement {
  const today = useWallClock(localDate)
  const [chosen, setChosen] = useState<Period>()
  const period = chosen ?? periodToOpenOn(readings, today)
  const shown = readingsIn(readings, period, today)
  const summary = `${PERIOD_NAMES[period]}: ${changeInWords(shown, symbol)}`
  const figure = `${formatNumber(headline.value)} ${symbol}`
  return (
    <ChartCard title={title} figure={figure} caption={`on ${longDate(headline.date)}`} summary={summary}>
      {shown.length > 0 && <Chart kind="levels" readings={shown} label={`Chart of ${title}. ${summary}`} />}
      <PeriodChoice value={period} onChange={setChosen} />
    </ChartCard>
  )
}
