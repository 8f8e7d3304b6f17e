import { useNavigation } from '@react-navigation/native'
import { activatePlan, isExpertPlan, isFinished, planName } from '@workout-plan/core/plan/active-plan'
import { progressOf } from '@workout-plan/core/plan/progress'

import { readActivePlan, writeActivePlan } from '@/db/active-plan'
import { db } from '@/db/database'
import { allRecords } from '@/db/records'
import { userPlans } from '@/db/schema'
import { nowInstant } from '@/lib/dates'
import { askToConfirm } from '@/stores/dialog-store'
import { changeProfile } from '@/stores/profile-store'

import { useWrite } from './queries/use-stored'
import { useAccess } from './use-access'

import type { Wish } from '@workout-plan/core/entitlement/access'
import type { ActivePlan, ExpertPlan, UserPlan } from '@workout-plan/core/plan/schema'

type Plan = ExpertPlan | UserPlan

async function wishFor(plan: Plan): Promise<Wish> {
  return isExpertPlan(plan)
    ? { to: 'useExpertPlan', plan }
    : { to: 'useOwnPlan', planId: plan.id, plans: await allRecords(db, userPlans) }
}

function confirmLeaving(active: ActivePlan, plan: Plan): Promise<boolean> {
  const place = `You are on ${planName(active.snapshot)}, ${progressOf(active).place.toLowerCase().replace(' ·', ',')}.`
  const again = active.snapshot.id === plan.id
  return askToConfirm({
    title: again ? 'Start again from week 1?' : 'Switch to this plan?',
    message: `${place} You lose your place in it, and keep the workouts that you logged.`,
    confirmLabel: again ? 'Start again' : 'Switch plan',
  })
}

/** Checks access, asks before leaving a plan that is under way, then shows the new one on the Plans tab. */
export function useActivatePlan(): (plan: Plan) => void {
  const navigation = useNavigation()
  const { demand } = useAccess()
  const { mutate, isPending } = useWrite(['activePlan'], async (plan: Plan) => {
    if (!demand(await wishFor(plan)))
      return false
    const active = await readActivePlan(db)
    if (active && !isFinished(active) && !await confirmLeaving(active, plan))
      return false
    await writeActivePlan(db, activatePlan(plan, nowInstant()))
    changeProfile({ activePlanId: plan.id })
    return true
  })
  const showPlan = (activated: boolean): void => {
    if (activated)
      navigation.navigate('Home', { screen: 'Plans' }, { pop: true })
  }
  return (plan) => {
    if (!isPending)
      mutate(plan, { onSuccess: showPlan })
  }
}
