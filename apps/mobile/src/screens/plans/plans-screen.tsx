import { useNavigation } from '@react-navigation/native'
import { NO_PLAN_ID } from '@workout-plan/core/model/vocabulary'
import { nextSession } from '@workout-plan/core/plan/active-plan'
import { dayInWords, suggestedDates } from '@workout-plan/core/plan/calendar'

import { ActivePlanCard } from '@/components/home/active-plan-card'
import { FindPlanCard } from '@/components/home/find-plan-card'
import { RecentWorkouts } from '@/components/home/recent-workouts'
import { WeekStrip } from '@/components/home/week-strip'
import { MethodShelf } from '@/components/methods/method-shelf'
import { deferred } from '@/components/ui/deferred'
import { Divider } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { RowCard } from '@/components/ui/row-card'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { useActivePlan } from '@/hooks/queries/use-active-plan'
import { usePlanRecord } from '@/hooks/queries/use-training-record'
import { useStartWorkout } from '@/hooks/use-start-workout'
import { useWallClock } from '@/hooks/use-wall-clock'
import { localDate } from '@/lib/dates'

import type { ActivePlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const FinishedPlan = deferred(async () => (await import('@/components/home/finished-plan')).FinishedPlan)

const EMPTY_SESSION = { id: NO_PLAN_ID, name: 'Workout', items: [] }

function CurrentPlan({ active, due }: { active: ActivePlan, due?: string }): ReactElement | null {
  const next = nextSession(active)
  if (next)
    return <ActivePlanCard key={active.updatedAt} active={active} next={next} due={due} />
  return active.source === 'catalogue' ? <FinishedPlan active={active} /> : null
}

function OtherWays({ withFinder }: { withFinder: boolean }): ReactElement {
  const navigation = useNavigation()
  const start = useStartWorkout()
  return (
    <RowCard>
      {withFinder && <ListRow icon="search" label="Find another plan" onPress={() => navigation.navigate('Finder')} />}
      {withFinder && <Divider />}
      <ListRow icon="add" label="Empty workout" onPress={() => start({ session: EMPTY_SESSION })} />
    </RowCard>
  )
}

export function PlansScreen(): ReactElement {
  const today = useWallClock(localDate)
  const active = useActivePlan()
  const record = usePlanRecord(active)
  const suggested = active && record ? suggestedDates(active, today, record.lastDate ?? undefined) : []
  return (
    <Screen title="Plans">
      <WeekStrip today={today} suggested={suggested} />
      {active === undefined && <Skeleton heights={[280, 110, 110]} />}
      {active === null && <FindPlanCard />}
      {active && <CurrentPlan active={active} due={suggested[0] && dayInWords(suggested[0], today)} />}
      {active !== undefined && (
        <>
          <OtherWays withFinder={active !== null} />
          <MethodShelf />
          <RecentWorkouts />
        </>
      )}
    </Screen>
  )
}
