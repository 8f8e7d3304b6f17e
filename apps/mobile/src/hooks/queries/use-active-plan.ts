import { readActivePlan } from '@/db/active-plan'

import { useStored } from './use-stored'

import type { ActivePlan } from '@workout-plan/core/plan/schema'

/** Null when no plan is active. */
export function useActivePlan(): ActivePlan | null | undefined {
  return useStored(['activePlan'], async on => await readActivePlan(on) ?? null)
}
