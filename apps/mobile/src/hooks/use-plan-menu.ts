import { markSessionDone, planName } from '@workout-plan/core/plan/active-plan'

import { changeActivePlan } from '@/db/active-plan'
import { db, inTransaction } from '@/db/database'
import { findRecord } from '@/db/records'
import { cataloguePlans } from '@/db/schema'
import { nowInstant } from '@/lib/dates'
import { askToConfirm, choose } from '@/stores/dialog-store'
import { changeProfile } from '@/stores/profile-store'

import { useWrite } from './queries/use-stored'
import { useActivatePlan } from './use-activate-plan'

import type { ActivePlan, PlanSession } from '@workout-plan/core/plan/schema'

async function skip(session: PlanSession): Promise<void> {
  const message = 'The plan moves on without it, and no workout is logged.'
  if (await askToConfirm({ title: `Skip ${session.name} this week?`, message, confirmLabel: 'Skip' }))
    await inTransaction(tx => changeActivePlan(tx, active => markSessionDone(active, session.id, nowInstant())))
}

async function stop(active: ActivePlan): Promise<void> {
  const message = `You lose your place in ${planName(active.snapshot)}, and keep the workouts that you logged.`
  if (!await askToConfirm({ title: 'Stop this plan?', message, confirmLabel: 'Stop plan', danger: true }))
    return
  const at = nowInstant()
  await inTransaction(tx => changeActivePlan(tx, stored => ({ ...stored, updatedAt: at, deletedAt: at })))
  changeProfile({ activePlanId: null })
}

/** Starting again takes the catalogue's present version, since there is no progress left to protect. */
export function useRestartPlan(): (active: ActivePlan) => Promise<void> {
  const activate = useActivatePlan()
  return async ({ snapshot }) => activate(await findRecord(db, cataloguePlans, snapshot.id) ?? snapshot)
}

/** Opens the menu of the active plan, whose card shows the given session. */
export function usePlanMenu(active: ActivePlan): (session: PlanSession) => void {
  const restart = useRestartPlan()
  return useWrite(['activePlan'], async (session: PlanSession) => {
    const action = await choose<() => unknown>({
      title: planName(active.snapshot),
      options: [
        { label: `Skip ${session.name}`, icon: 'play-skip-forward-outline', value: () => skip(session) },
        { label: 'Start again from week 1', icon: 'refresh-outline', value: () => restart(active) },
        { label: 'Stop following', icon: 'close-circle-outline', danger: true, value: () => stop(active) },
      ],
    })
    await action?.()
  }).mutate
}
