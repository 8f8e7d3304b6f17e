import { weeklySets } from '@workout-plan/core/coaching/weekly-sets'
import { comparePlans } from '@workout-plan/core/finder/compare'
import { sessionsInWeek, summarisePlan } from '@workout-plan/core/finder/summary'
import { countOf, MUSCLE_LABELS } from '@workout-plan/core/model/labels'
import { Fragment } from 'react'

import { CHARTED_MUSCLES, scaleOf, SetsBar, SetsLegend } from '@/components/plan/weekly-sets-chart'
import { Card } from '@/components/ui/card'
import { Divider, Row, Stack } from '@/components/ui/layout'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { ComparisonRow } from '@workout-plan/core/finder/compare'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

interface ComparisonProps {
  plans: readonly [ExpertPlan, ExpertPlan]
  library: ExerciseLibrary
}

function Difference({ row, plans }: { row: ComparisonRow } & Pick<ComparisonProps, 'plans'>): ReactElement {
  const spoken = plans.map((plan, side) => `${plan.title}: ${row.values[side]}`).join('. ')
  return (
    <Stack accessible role="group" aria-label={`${row.label}. ${spoken}`} gap="xs">
      <Text variant="caption" color="secondary">{row.label}</Text>
      <Row gap="lg" align="flex-start">
        <Stack grow><Text variant="small" weight="medium" maxScale={1.5}>{row.values[0]}</Text></Stack>
        <Stack grow><Text variant="small" weight="medium" maxScale={1.5}>{row.values[1]}</Text></Stack>
      </Row>
    </Stack>
  )
}

function SetsSideBySide({ plans, library }: ComparisonProps): ReactElement {
  const sides = plans.map((plan, side) => ({ side, plan, week: weeklySets(sessionsInWeek(plan, 1), library) }))
  const scale = scaleOf(sides.flatMap(({ week }) => CHARTED_MUSCLES.map(muscle => week[muscle])))
  return (
    <Card>
      {CHARTED_MUSCLES.map(muscle => (
        <Stack key={muscle} gap="none">
          <Text variant="caption" color="secondary">{MUSCLE_LABELS[muscle]}</Text>
          <Row gap="lg">
            {sides.map(({ side, plan, week }) => (
              <Row
                key={side}
                grow
                accessible
                role="img"
                aria-label={`${plan.title}: ${countOf(week[muscle].sets, 'set')}`}
              >
                <SetsBar week={week[muscle]} scale={scale} />
                <Text variant="small" weight="medium" maxScale={1.1} tabular style={{ width: 36 }}>
                  {week[muscle].sets}
                </Text>
              </Row>
            ))}
          </Row>
        </Stack>
      ))}
      <SetsLegend sessions={plans.flatMap(plan => plan.sessions)} />
    </Card>
  )
}

export function Comparison({ plans, library }: ComparisonProps): ReactElement {
  const rows = comparePlans(summarisePlan(plans[0], library), summarisePlan(plans[1], library))
  const different = rows.filter(row => row.differs)
  const shared = rows.filter(row => !row.differs)
  return (
    <>
      {different.length > 0 && <SectionTitle title="Where they differ" />}
      {different.length > 0 && (
        <Card>
          {different.map((row, index) => (
            <Fragment key={row.label}>
              {index > 0 && <Divider />}
              <Difference row={row} plans={plans} />
            </Fragment>
          ))}
        </Card>
      )}
      <SectionTitle title="Weekly sets by muscle" />
      <SetsSideBySide plans={plans} library={library} />
      {shared.length > 0 && <SectionTitle title="The same in both" />}
      {shared.length > 0 && (
        <Card>
          {shared.map(({ label, values }) => (
            <Row key={label} justify="space-between" align="flex-start" gap="lg">
              <Text variant="small" color="secondary">{label}</Text>
              <Text variant="small" weight="medium" style={{ textAlign: 'right', flex: 1, minWidth: '45%' }}>
                {values[0]}
              </Text>
            </Row>
          ))}
        </Card>
      )}
    </>
  )
}
