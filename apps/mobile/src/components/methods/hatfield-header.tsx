import { MUSCLE_LABELS } from '@workout-plan/core/model/labels'

import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useLibrary } from '@/hooks/queries/use-library'

import { MethodGuideButton } from './method-guide-button'
import { TierTable } from './tier-table'

import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

export function HatfieldHeader({ items }: { items: readonly PlanItem[] }): ReactElement {
  const muscle = useLibrary()?.get(items.at(-1)?.exerciseId ?? '')?.muscleGroup
  return (
    <Card style={{ paddingTop: SPACE.sm, gap: SPACE.xs }}>
      <Row justify="space-between" style={{ marginRight: -SPACE.sm }}>
        <Text role="heading" aria-level={2} variant="heading">
          {muscle ? `Hatfield: ${MUSCLE_LABELS[muscle].toLowerCase()}` : 'Hatfield'}
        </Text>
        <MethodGuideButton method="hatfield" />
      </Row>
      <TierTable items={items} />
    </Card>
  )
}
