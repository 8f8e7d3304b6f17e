import { suggestNextPlan } from '@workout-plan/core/finder/next-plan'
import { countOf } from '@workout-plan/core/model/labels'
import { formatNumber, fromKg } from '@workout-plan/core/units/weight'

import { CatalogueCard } from '@/components/plan/catalogue-card'
import { FigureRow } from '@/components/plan/figure-row'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row, Stack } from '@/components/ui/layout'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { useCatalogue } from '@/hooks/queries/use-catalogue'
import { usePlanRecord } from '@/hooks/queries/use-training-record'
import { useRestartPlan } from '@/hooks/use-plan-menu'
import { useUnit } from '@/hooks/use-profile'
import { useSeeker } from '@/hooks/use-seeker'

import type { PlanRecord } from '@/db/training-record'
import type { ActivePlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

function Totals({ record: { workouts, seconds, volumeKg } }: { record: PlanRecord }): ReactElement {
  const unit = useUnit()
  const figures = [
    { value: `${workouts}`, label: workouts === 1 ? 'workout' : 'workouts' },
    { value: `${Math.round(seconds / 360) / 10}`, label: 'hours' },
    ...volumeKg > 0 ? [{ value: formatNumber(Math.round(fromKg(volumeKg, unit))), label: `${unit} lifted` }] : [],
  ]
  return <FigureRow figures={figures} />
}

export function FinishedPlan({ active }: { active: Extract<ActivePlan, { source: 'catalogue' }> }): ReactElement {
  const { snapshot } = active
  const record = usePlanRecord(active)
  const catalogue = useCatalogue()
  const seeker = useSeeker()
  const restart = useRestartPlan()
  const next = catalogue && seeker && suggestNextPlan(catalogue, snapshot, seeker)
  return (
    <>
      <Card testID="finished-plan">
        <Row><Badge tone="success" icon="trophy" label="Plan finished" /></Row>
        <Stack gap="none">
          <Text role="heading" aria-level={2} variant="heading">{snapshot.title}</Text>
          <Text variant="small" color="secondary">{`You saw it through: ${countOf(snapshot.weeks, 'week')}.`}</Text>
        </Stack>
        {record && <Totals record={record} />}
        <Button label="Do it again" variant="secondary" icon="refresh" onPress={() => void restart(active)} />
      </Card>
      {next && <SectionTitle title="Suggested next" />}
      {next && <CatalogueCard plan={next.plan} reasons={[next.reason]} highlighted />}
    </>
  )
}
