import { useNavigation } from '@react-navigation/native'
import { countOf } from '@workout-plan/core/model/labels'
import { formatWeight } from '@workout-plan/core/units/weight'
import { formatMinutes } from '@workout-plan/core/workout/summary'

import { TappableCard } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useUnit } from '@/hooks/use-profile'
import { longDate } from '@/lib/date-wording'

import type { LogSummary } from '@/db/logs'
import type { ReactElement } from 'react'

export function LogRow({ log }: { log: LogSummary }): ReactElement {
  const navigation = useNavigation()
  const unit = useUnit()
  const day = longDate(log.localDate)
  const facts = [formatMinutes(log), countOf(log.setCount, 'set'), log.volumeKg > 0 && formatWeight(log.volumeKg, unit)]
    .filter(Boolean)
  const isPartial = log.status === 'partial'
  return (
    <TappableCard
      label={[log.sessionName, day, ...facts, ...isPartial ? ['partial'] : []].join(', ')}
      onPress={() => navigation.navigate('WorkoutLog', { logId: log.id })}
    >
      <Row>
        <Stack gap="none" grow>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="small" color="secondary">{day}</Text>
            {isPartial && <Text variant="small" weight="medium" color="warning">Partial</Text>}
          </Row>
          <Text weight="bold">{log.sessionName}</Text>
          <Text variant="small" color="secondary">{facts.join(' · ')}</Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </TappableCard>
  )
}
