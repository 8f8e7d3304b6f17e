import { useNavigation } from '@react-navigation/native'
import { duplicatePlan } from '@workout-plan/core/editor/copies'

import { nowInstant } from '@/lib/dates'
import { newId } from '@/lib/ids'
import { showMessage } from '@/lib/toast'
import { showMenu } from '@/stores/action-menu'
import { askToConfirm } from '@/stores/dialog-store'
import { dropDraft } from '@/stores/drafts-store'

import { useActivePlan } from './queries/use-active-plan'
import { useDeleteUserPlan, useSaveUserPlan, useUserPlans } from './queries/use-user-plans'
import { useAccess } from './use-access'
import { useActivatePlan } from './use-activate-plan'
import { useStartWorkout } from './use-start-workout'

import type { MenuAction } from '@/stores/action-menu'
import type { UserPlan } from '@workout-plan/core/plan/schema'

interface OwnPlanActions {
  isActive: boolean
  /** After a downgrade: it can be viewed and deleted, and the rest leads to the Paywall. */
  isLocked: boolean
  edit: () => void
  activate: () => void
  remove: () => Promise<void>
  showOptions: () => Promise<void>
}

export function useOwnPlanActions(plan: UserPlan, onDeleting?: () => void): OwnPlanActions {
  const navigation = useNavigation()
  const plans = useUserPlans() ?? []
  const isActive = useActivePlan()?.snapshot.id === plan.id
  const { allows, demand } = useAccess()
  const activatePlan = useActivatePlan()
  const start = useStartWorkout()
  const saving = useSaveUserPlan()
  const deleting = useDeleteUserPlan()
  const toUse = { to: 'useOwnPlan', planId: plan.id, plans } as const
  const activate = (): void => activatePlan(plan)

  function edit(): void {
    if (demand(toUse))
      navigation.navigate('PlanEditor', { planId: plan.id })
  }

  function duplicate(): void {
    if (!demand(plan.sourcePlanId === undefined ? { to: 'createPlan', plans } : { to: 'copyPlan' }))
      return
    const copy = duplicatePlan(plan, plans, nowInstant(), newId)
    saving.mutate(copy, { onSuccess: () => showMessage(`Saved as ${copy.name}`) })
  }

  async function remove(): Promise<void> {
    const message = `${isActive ? 'It is your active plan. ' : ''}The workouts that you logged with it stay.`
    if (!await askToConfirm({ title: `Delete ${plan.name}?`, message, confirmLabel: 'Delete', danger: true }))
      return
    onDeleting?.()
    // The caller is gone once the plan is, so a callback to `mutate` would never run. A failure is shown by the hook.
    await deleting.mutateAsync(plan.id).then(() => dropDraft({ planId: plan.id }), () => {})
  }

  function chooseSession(): Promise<void> {
    return showMenu('Start a session', plan.sessions.map((session, index): MenuAction => (
      { label: `${index + 1}. ${session.name}`, icon: 'play-outline', run: () => start({ session, plan }) }
    )))
  }

  const showOptions = (): Promise<void> => showMenu(plan.name, [
    !isActive && { label: 'Activate', icon: 'checkmark-circle-outline', run: activate },
    { label: 'Start a session', icon: 'play-outline', run: () => demand(toUse) && chooseSession() },
    { label: 'Edit', icon: 'create-outline', run: edit },
    { label: 'Duplicate', icon: 'copy-outline', run: duplicate },
    { label: 'Delete', icon: 'trash-outline', danger: true, run: remove },
  ])

  return { isActive, isLocked: !allows(toUse), edit, activate, remove, showOptions }
}
