import { useNavigation } from '@react-navigation/native'
import { isLocked } from '@workout-plan/core/finder/ranking'
import { summarisePlan } from '@workout-plan/core/finder/summary'
import { isFinished, nextSession } from '@workout-plan/core/plan/active-plan'
import { progressOf } from '@workout-plan/core/plan/progress'
import { useState } from 'react'

import { CompareSheet } from '@/components/finder/compare-sheet'
import { LockedPlan } from '@/components/finder/locked-plan'
import { MissingFromCatalogue, PLAN_SKELETON } from '@/components/finder/missing-from-catalogue'
import { PlanEquipment, PlanOverview } from '@/components/finder/plan-overview'
import { PlanPhases, PlanWeeks } from '@/components/finder/plan-weeks'
import { Badge } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { useActivePlan } from '@/hooks/queries/use-active-plan'
import { useExpertPlan } from '@/hooks/queries/use-catalogue'
import { useFavourite } from '@/hooks/queries/use-favourites'
import { useLibrary } from '@/hooks/queries/use-library'
import { useAccess } from '@/hooks/use-access'
import { useActivatePlan } from '@/hooks/use-activate-plan'
import { useSeeker } from '@/hooks/use-seeker'
import { useStartSession } from '@/hooks/use-start-session'

import type { ScreenProps } from '@/navigation/routes'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { Seeker } from '@workout-plan/core/finder/filters'
import type { ActivePlan, ExpertPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

function FavouriteButton({ planId }: { planId: string }): ReactElement {
  const { isFavourite, toggle } = useFavourite(planId)
  return (
    <IconButton
      label={isFavourite ? 'Remove from favourites' : 'Favourite'}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'danger' : 'text'}
      variant="secondary"
      onPress={toggle}
    />
  )
}

function PlanActions({ plan, active }: { plan: ExpertPlan, active?: ActivePlan }): ReactElement {
  const navigation = useNavigation()
  const { allows, demand } = useAccess()
  const activate = useActivatePlan()
  const start = useStartSession()
  const next = active && nextSession(active)
  return (
    <Row gap="sm" align="stretch" wrap>
      <Button
        grow
        label="Copy & edit"
        variant="secondary"
        icon={allows({ to: 'copyPlan' }) ? undefined : 'lock-closed'}
        style={{ paddingHorizontal: 8 }}
        onPress={() => demand({ to: 'copyPlan' }) && navigation.navigate('PlanEditor', { copyOf: plan.id })}
      />
      {next && (
        <Button grow label="Start" aria-label={`Start ${next.name}`} icon="play" onPress={() => start(active, next)} />
      )}
      {!next && <Button grow label="Activate" onPress={() => activate(plan)} />}
    </Row>
  )
}

interface PlanDetailProps {
  plan: ExpertPlan
  library: ExerciseLibrary
  seeker: Seeker
}

function PlanDetail({ plan, library, seeker }: PlanDetailProps): ReactElement {
  const current = useActivePlan()
  const active = current?.snapshot.id === plan.id && !isFinished(current) ? current : undefined
  const [compares, setCompares] = useState(false)
  const summary = summarisePlan(plan, library)
  return (
    <Screen
      back
      title={plan.title}
      actions={(
        <>
          <IconButton
            label="Compare"
            icon="git-compare-outline"
            variant="secondary"
            onPress={() => setCompares(true)}
          />
          <FavouriteButton planId={plan.id} />
        </>
      )}
      footer={<PlanActions plan={plan} active={active} />}
    >
      {active && <Row><Badge tone="accent" icon="checkmark" label={`Your plan · ${progressOf(active).place}`} /></Row>}
      <PlanOverview plan={summary} seeker={seeker} />
      <PlanWeeks plan={plan} library={library} place={active} />
      <PlanPhases plan={plan} />
      <PlanEquipment plan={summary} seeker={seeker} />
      {compares && <CompareSheet plan={summary} seeker={seeker} onClose={() => setCompares(false)} />}
    </Screen>
  )
}

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const plan = useExpertPlan(route.params.planId)
  const library = useLibrary()
  const seeker = useSeeker()
  if (plan === null)
    return <Screen title="Plan" back><MissingFromCatalogue /></Screen>
  if (!plan || !library || !seeker)
    return <Screen back><Skeleton heights={PLAN_SKELETON} /></Screen>
  return isLocked(plan, seeker)
    ? <LockedPlan key={plan.id} plan={plan} />
    : <PlanDetail key={plan.id} plan={plan} library={library} seeker={seeker} />
}
