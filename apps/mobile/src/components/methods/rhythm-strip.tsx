import { rhythmOf } from '@workout-plan/core/methods/rhythm'
import { formatClock } from '@workout-plan/core/units/duration'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useLibrary } from '@/hooks/queries/use-library'
import { useTheme } from '@/hooks/use-theme'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { RhythmBar } from '@workout-plan/core/methods/rhythm'
import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const NO_EXERCISES: ExerciseLibrary = new Map()
/** Keeps efforts without a rest between them apart. */
const SEAM = 0.004
const BASELINE = 2

interface RhythmStripProps {
  items: readonly PlanItem[]
  height?: number
}

/** A session along a time line: a bar for each effort, as tall as it is hard, and a gap for each rest. */
export function RhythmStrip({ items, height = 40 }: RhythmStripProps): ReactElement | null {
  const { colors } = useTheme()
  const { bars, totalSec, workSec } = rhythmOf(items, useLibrary() ?? NO_EXERCISES)
  if (totalSec === 0)
    return null
  const pathOf = (shade: RhythmBar['shade']): string => bars.filter(bar => bar.shade === shade).map((bar) => {
    const width = Math.max(bar.seconds / 2, bar.seconds - SEAM * totalSec)
    return `M${bar.startSec} 1v${-bar.height}h${width}V1z`
  }).join('')
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatClock(workSec)} of work and ${formatClock(totalSec - workSec)} of rest`}
      style={{ borderBottomWidth: BASELINE, borderColor: colors.border }}
    >
      <Svg aria-hidden width="100%" height={height - BASELINE} viewBox={`0 0 ${totalSec} 1`} preserveAspectRatio="none">
        <Path d={pathOf('gentle')} fill={colors.muted} fillOpacity={0.45} />
        <Path d={pathOf('first')} fill={colors.accentFill} />
        <Path d={pathOf('second')} fill={colors.accent} fillOpacity={0.55} />
      </Svg>
    </View>
  )
}
