import { sumOf, weeklyTotals } from '@workout-plan/core/analysis/weeks'
import { countOf } from '@workout-plan/core/model/labels'
import { formatNumber, formatWeight, fromKg } from '@workout-plan/core/units/weight'
import { useState } from 'react'

import { useUnit } from '@/hooks/use-profile'
import { useWallClock } from '@/hooks/use-wall-clock'
import { localDate } from '@/lib/dates'

import { Chart } from './chart'
import { ChartCard, PERIOD_NAMES, PeriodChoice } from './chart-card'

import type { Period } from '@workout-plan/core/analysis/periods'
import type { TrainingDay, WeeklyFigure } from '@workout-plan/core/analysis/weeks'
import type { Unit } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

const FIGURES: Record<WeeklyFigure, { title: string, format: (amount: number, unit: Unit) => string }> = {
  workouts: { title: 'Workouts per week', format: amount => countOf(amount, 'workout') },
  volumeKg: { title: 'Volume', format: formatWeight },
  minutes: { title: 'Time trained', format: amount => `${formatNumber(amount)} min` },
}

interface WeeklyCardProps {
  days: readonly TrainingDay[]
  figure: WeeklyFigure
  /** Without controls. */
  still?: boolean
}

export function WeeklyCard({ days, figure, still }: WeeklyCardProps): ReactElement {
  const unit = useUnit()
  const today = useWallClock(localDate)
  const [period, setPeriod] = useState<Period>('quarter')
  const weeks = weeklyTotals(days, period, today)
  const isVolume = figure === 'volumeKg'
  const { title, format } = FIGURES[figure]
  const inWords = (amount: number): string => format(amount, unit)
  const summary = `${PERIOD_NAMES[period]}: ${inWords(sumOf(weeks, figure))}`
  const readings = weeks.map(week => ({ date: week.date, value: isVolume ? fromKg(week[figure], unit) : week[figure] }))
  return (
    <ChartCard title={title} figure={inWords(weeks.at(-1)?.[figure] ?? 0)} caption="this week" summary={summary}>
      <Chart kind="totals" readings={readings} label={`Chart by week. ${summary}`} />
      {!still && <PeriodChoice value={period} onChange={setPeriod} />}
    </ChartCard>
  )
}
