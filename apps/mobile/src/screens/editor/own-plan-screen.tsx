import { useNavigation } from '@react-navigation/native'
import { nextSession } from '@workout-plan/core/plan/active-plan'
import { progressOf } from '@workout-plan/core/plan/progress'

import { SessionCard } from '@/components/finder/session-card'
import { planFacts } from '@/components/own-plans/plan-facts'
import { PlanMissing } from '@/components/own-plans/plan-missing'
import { WeeklySetsChart } from '@/components/plan/weekly-sets-chart'
import { Badge } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { SectionTitle } from '@/components/ui/section-title'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useActivePlan } from '@/hooks/queries/use-active-plan'
import { useLibrary } from '@/hooks/queries/use-library'
import { useUserPlans } from '@/hooks/queries/use-user-plans'
import { useOwnPlanActions } from '@/hooks/use-own-plan-actions'
import { useStartSession } from '@/hooks/use-start-session'

import type { ScreenProps } from '@/navigation/routes'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { UserPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

function OwnPlan({ plan, library }: { plan: UserPlan, library: ExerciseLibrary }): ReactElement {
  const navigation = useNavigation()
  const { isActive, isLocked, edit, activate, showOptions } = useOwnPlanActions(plan, navigation.goBack)
  const current = useActivePlan()
  const start = useStartSession()
  const active = isActive && current ? current : undefined
  const next = active && nextSession(active)
  const lock = isLocked ? 'lock-closed' : undefined
  const footer = (
    <Row align="stretch" wrap>
      <Button grow label="Edit" variant="secondary" icon={lock} onPress={edit} />
      {next && (
        <Button
          grow
          label="Start"
          aria-label={`Start ${next.name}`}
          icon={lock ?? 'play'}
          onPress={() => start(active, next)}
        />
      )}
      {!next && <Button grow label="Activate" icon={lock} onPress={activate} />}
    </Row>
  )
  const menu = <IconButton label="Plan options" icon="ellipsis-horizontal" variant="secondary" onPress={showOptions} />
  return (
    <Screen back title={plan.name} actions={menu} footer={footer}>
      <Text color="secondary">{planFacts(plan, library).join(' · ')}</Text>
      {active && <Row><Badge tone="accent" icon="checkmark" label={`Your plan · ${progressOf(active).place}`} /></Row>}
      {isLocked && (
        <Card fill="warningTint">
          <Text variant="small">
            This plan is kept for you, read-only. Without Premium you can run and edit the own plan that you saved last.
          </Text>
        </Card>
      )}
      {plan.sessions.map(session => (
        <SessionCard
          key={session.id}
          session={session}
          library={library}
          done={!!active?.doneSessionIds.includes(session.id)}
        />
      ))}
      <SectionTitle title="Weekly sets by muscle" />
      <Card><WeeklySetsChart sessions={plan.sessions} library={library} /></Card>
    </Screen>
  )
}

export function OwnPlanScreen({ route }: ScreenProps<'OwnPlan'>): ReactElement {
  const plans = useUserPlans()
  const library = useLibrary()
  const plan = plans?.find(({ id }) => id === route.params.planId)
  if (!plans || !library)
    return <Screen back><Skeleton heights={[40, 76, 76, 76]} /></Screen>
  return plan ? <OwnPlan plan={plan} library={library} /> : <PlanMissing />
}
