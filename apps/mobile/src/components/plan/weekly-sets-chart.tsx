import { weeklySets } from '@workout-plan/core/coaching/weekly-sets'
import { countOf, MUSCLE_LABELS } from '@workout-plan/core/model/labels'
import { MUSCLES } from '@workout-plan/core/model/vocabulary'
import { workKindOf } from '@workout-plan/core/plan/work-kind'
import { StyleSheet, View } from 'react-native'

import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { MuscleWeek } from '@workout-plan/core/coaching/weekly-sets'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

export const CHARTED_MUSCLES = MUSCLES.filter(muscle => muscle !== 'full_body')
/** A few sets should look like a few, so the scale never ends below this. */
const SHORTEST_SCALE = 12

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  helping: { opacity: 0.4 },
  figure: { textAlign: 'right', flexShrink: 0 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
})

interface SetsBarProps {
  week: Pick<MuscleWeek, 'sets' | 'directSets'>
  scale: number
}

export function SetsBar({ week: { sets, directSets }, scale }: SetsBarProps): ReactElement {
  const { colors } = useTheme()
  const paint = { backgroundColor: colors.accentFill }
  return (
    <View style={[styles.track, { backgroundColor: colors.input }]}>
      <View style={[paint, { width: `${directSets / scale * 100}%` }]} />
      <View style={[paint, styles.helping, { width: `${(sets - directSets) / scale * 100}%` }]} />
    </View>
  )
}

export function SetsLegend({ sessions }: Pick<WeeklySetsChartProps, 'sessions'>): ReactElement {
  const { colors } = useTheme()
  const hasIntervals = sessions.some(({ items }) => items.some(item => workKindOf(item) === 'intervals'))
  const dot = [styles.dot, { backgroundColor: colors.accentFill }]
  return (
    <Row wrap gap="md" style={{ rowGap: 4 }}>
      <Row gap="xs">
        <View style={dot} />
        <Text variant="caption" color="secondary">Main muscle</Text>
      </Row>
      <Row gap="xs">
        <View style={[dot, styles.helping]} />
        <Text variant="caption" color="secondary">Helping, counted as half</Text>
      </Row>
      {hasIntervals && <Text variant="caption" color="secondary">Interval rounds come on top of these sets.</Text>}
    </Row>
  )
}

export function scaleOf(weeks: readonly MuscleWeek[]): number {
  return Math.max(SHORTEST_SCALE, ...weeks.map(week => week.sets))
}

interface WeeklySetsChartProps {
  sessions: readonly { items: readonly PlanItem[] }[]
  library: ExerciseLibrary
}

/** A bar for each muscle. Interval rounds are not sets, so a week of intervals alone shows days in their place. */
export function WeeklySetsChart({ sessions, library }: WeeklySetsChartProps): ReactElement {
  const { textScale } = useTheme()
  const week = weeklySets(sessions, library)
  const weeks = CHARTED_MUSCLES.map(muscle => week[muscle])
  const inDays = weeks.every(({ sets }) => sets === 0) && weeks.some(({ days }) => days > 0)
  const growth = Math.min(textScale, 1.4)
  const figure = [styles.figure, { width: 34 * growth }]
  return (
    <Stack gap="sm">
      {CHARTED_MUSCLES.map((muscle) => {
        const { sets, days } = week[muscle]
        const spoken = `${MUSCLE_LABELS[muscle]}: ${countOf(sets, 'set')} a week, on ${countOf(days, 'day')}`
        return (
          <Row key={muscle} accessible role="img" aria-label={spoken}>
            <Text variant="small" maxScale={1.4} style={{ width: 80 * growth }}>{MUSCLE_LABELS[muscle]}</Text>
            {inDays
              ? <SetsBar week={{ sets: days, directSets: days }} scale={sessions.length} />
              : <SetsBar week={week[muscle]} scale={scaleOf(weeks)} />}
            <Text variant="small" weight="medium" maxScale={1.4} tabular style={figure}>
              {inDays ? `${days}×` : sets}
            </Text>
          </Row>
        )
      })}
      {inDays
        ? <Text variant="caption" color="secondary">Intervals have no sets, so this shows days a week.</Text>
        : <SetsLegend sessions={sessions} />}
    </Stack>
  )
}
