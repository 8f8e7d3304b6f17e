import { deleteUserPlan, readUserPlans, saveUserPlan } from '@/db/user-plans'
import { nowInstant } from '@/lib/dates'
import { changeProfile } from '@/stores/profile-store'

import { useStored, useWrite } from './use-stored'

import type { UseMutationResult } from '@tanstack/react-query'
import type { UserPlan } from '@workout-plan/core/plan/schema'

export function useUserPlans(): UserPlan[] | undefined {
  return useStored(['userPlans'], readUserPlans)
}

export function useSaveUserPlan(): UseMutationResult<void, Error, UserPlan> {
  return useWrite(['userPlans', 'activePlan'], saveUserPlan)
}

export function useDeleteUserPlan(): UseMutationResult<void, Error, string> {
  return useWrite(['userPlans', 'activePlan'], async (id) => {
    const { wasActive } = await deleteUserPlan(id, nowInstant())
    if (wasActive)
      changeProfile({ activePlanId: null })
  })
}
