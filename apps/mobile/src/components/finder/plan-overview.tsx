import { useNavigation } from '@react-navigation/native'
import { compromisesOf, reasonsFor } from '@workout-plan/core/finder/reasons'
import { METHOD_GUIDES } from '@workout-plan/core/methods/guides'
import { EQUIPMENT_LABELS, GOAL_LABELS, METHOD_LABELS } from '@workout-plan/core/model/labels'

import { FigureRow } from '@/components/plan/figure-row'
import { AccessBadge, LevelBadge } from '@/components/plan/plan-badges'
import { Verdict } from '@/components/plan/verdict'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Divider, Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { RowCard } from '@/components/ui/row-card'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'

import type { Seeker } from '@workout-plan/core/finder/filters'
import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ReactElement } from 'react'

interface SummaryProps {
  plan: PlanSummary
  seeker: Seeker
}

export function PlanOverview({ plan, seeker }: SummaryProps): ReactElement {
  const navigation = useNavigation()
  return (
    <>
      <Row wrap>
        <LevelBadge level={plan.level} />
        <Badge label={GOAL_LABELS[plan.goal]} />
        <AccessBadge isFree={plan.isFree} tier={seeker.tier} />
      </Row>
      <Text color="secondary">{plan.description}</Text>
      <Card>
        <FigureRow
          figures={[
            { value: `${plan.weeks}`, label: plan.weeks === 1 ? 'week' : 'weeks' },
            { value: `${plan.daysPerWeek}`, label: plan.daysPerWeek === 1 ? 'day a week' : 'days a week' },
            { value: `${plan.minutes}`, label: 'min a session' },
          ]}
        />
        <Divider />
        <Verdict reasons={reasonsFor(plan, {}, seeker)} caveats={compromisesOf(plan, {}, seeker)} />
      </Card>
      <RowCard>
        <ListRow
          icon="book-outline"
          label={`Method: ${METHOD_LABELS[plan.method]}`}
          hint={METHOD_GUIDES[plan.method].tagline}
          onPress={() => navigation.navigate('MethodGuide', { method: plan.method })}
        />
      </RowCard>
    </>
  )
}

export function PlanEquipment({ plan, seeker }: SummaryProps): ReactElement {
  return (
    <>
      <SectionTitle title="Equipment" />
      <Card>
        {plan.gear.length === 0 && <Text>None. Some floor space is enough.</Text>}
        {plan.gear.length > 0 && (
          <Row wrap>
            {plan.gear.map(piece => seeker.gear && !seeker.gear.includes(piece)
              ? <Badge key={piece} label={`${EQUIPMENT_LABELS[piece]}: not in my equipment`} tone="warning" />
              : <Badge key={piece} label={EQUIPMENT_LABELS[piece]} />)}
          </Row>
        )}
      </Card>
    </>
  )
}
