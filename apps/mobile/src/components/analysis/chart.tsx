import { formatNumber } from '@workout-plan/core/units/weight'
import { useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { BarChart, LineChart } from 'react-native-chart-kit/v2'
import Svg, { Circle, Defs, G, Line, Path, Rect, Text } from 'react-native-svg'

import { COLUMN, FONTS, SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { axisDate } from '@/lib/date-wording'

import type { Reading } from '@workout-plan/core/analysis/trend'
import type { ReactElement } from 'react'
import type { LineProps } from 'react-native-svg'

const CHART_HEIGHT = 220
const MOST_BARS = 53
const MOST_DOTS = 30
const YEAR_MS = 365 * 24 * 60 * 60 * 1000

// The library draws only its grid with Line, and has no option to dash it.
const DashedLine = (props: LineProps): ReactElement => <Line strokeDasharray="4 4" {...props} />
const RENDERER = { Surface: Svg, Group: G, Line: DashedLine, Circle, Defs, Path, Rect, Text }

function axisNumber(value: number): string {
  return value >= 1000 ? `${formatNumber(value / 1000)}k` : formatNumber(value)
}

interface ChartProps {
  /** Totals start from zero and are bars where they fit; levels are a line that fills the height. */
  kind: 'totals' | 'levels'
  /** Oldest first. */
  readings: readonly Reading[]
  label: string
}

/** Takes the width of a card. */
export function Chart({ kind, readings, label }: ChartProps): ReactElement {
  const { colors } = useTheme()
  const window = useWindowDimensions()
  // An estimate spares the chart a second drawing once it is measured.
  const [width, setWidth] = useState(Math.min(window.width, COLUMN.maxWidth) - 4 * SPACE.lg)
  const data = readings.map(({ date, value }) => ({ date, ms: Date.parse(date), value }))
  const spansYears = (data.at(-1)?.ms ?? 0) - (data[0]?.ms ?? 0) > YEAR_MS
  const values = readings.map(({ value }) => value)
  const [least, most] = [Math.min(...values), Math.max(...values)]
  const shared = {
    data,
    width,
    height: CHART_HEIGHT,
    yKey: 'value' as const,
    renderer: RENDERER,
    showHorizontalGridLines: true,
    legend: false,
    accessibilityLabel: label,
    formatXLabel: (_: unknown, index: number) => axisDate(data[index]?.date ?? '', spansYears),
    formatYLabel: axisNumber,
    // A least span of four keeps the ticks at whole numbers.
    yDomain: kind === 'totals'
      ? { min: 0, max: Math.max(4, most), nice: true }
      : { min: Math.max(0, Math.floor(least) - 2), max: Math.ceil(most) + 2, nice: true },
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: `${colors.muted}66`,
      text: colors.secondary,
      mutedText: colors.secondary,
      series: [colors.accentFill],
      typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
    },
  }
  return (
    <View onLayout={({ nativeEvent }) => setWidth(current => nativeEvent.layout.width || current)}>
      {kind === 'totals' && data.length <= MOST_BARS
        ? <BarChart {...shared} xKey="date" barRadius={3} yTickCount={4} />
        : <LineChart {...shared} xKey="ms" labelStrategy="skip" labelMinGap={24} showDots={data.length <= MOST_DOTS} />}
    </View>
  )
}
