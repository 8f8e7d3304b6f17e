import { EFFORT_WORDS } from '@workout-plan/core/methods/presets'
import { countOf } from '@workout-plan/core/model/labels'
import { estimateSeconds } from '@workout-plan/core/timeline/estimate'
import { formatClock, formatDuration } from '@workout-plan/core/units/duration'

import { Card } from '@/components/ui/card'
import { Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'

import { RhythmStrip } from './rhythm-strip'

import type { QuickStart } from '@workout-plan/core/methods/quick-start'
import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

export function QuickSummary({ quick, items }: { quick: QuickStart, items: readonly PlanItem[] }): ReactElement {
  const { blocks, rounds, workSec, restSec } = quick
  const rest = restSec > 0 ? `${formatDuration(restSec)} rest` : 'no rest'
  return (
    <Card>
      <Stack gap="none">
        <Text variant="display" tabular>{formatClock(estimateSeconds(items, new Map()))}</Text>
        <Text color="secondary">
          {`${blocks > 1 ? `${blocks} × ` : ''}${countOf(rounds, 'round')} of ${formatDuration(workSec)} work, ${rest}`}
        </Text>
      </Stack>
      <RhythmStrip items={items} height={48} />
      <Text variant="small" color="secondary">{`Go hard. ${EFFORT_WORDS.hard}.`}</Text>
    </Card>
  )
}
