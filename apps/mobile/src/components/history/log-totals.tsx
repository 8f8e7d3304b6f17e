import { formatWeight } from '@workout-plan/core/units/weight'
import { formatMinutes } from '@workout-plan/core/workout/summary'
import { volumeKg } from '@workout-plan/core/workout/totals'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useUnit } from '@/hooks/use-profile'

import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'
import type { ReactElement } from 'react'

export function LogTotals({ log }: { log: WorkoutLog }): ReactElement {
  const unit = useUnit()
  const volume = volumeKg(log.sets)
  const totals = [
    { label: 'Time', value: formatMinutes(log) },
    { label: 'Sets', value: String(log.sets.length) },
    ...volume > 0 ? [{ label: 'Volume', value: formatWeight(volume, unit) }] : [],
  ]
  return (
    <Card>
      <Row wrap gap="lg">
        {totals.map(({ label, value }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={{ flexGrow: 1 }}>
            <Text variant="small" color="secondary">{label}</Text>
            <Text variant="heading" tabular>{value}</Text>
          </View>
        ))}
      </Row>
    </Card>
  )
}
