import { isFinished } from '@workout-plan/core/plan/active-plan'

import { allRecords, findRecord } from '@/db/records'
import { cataloguePlans, planSummaries } from '@/db/schema'

import { useActivePlan } from './use-active-plan'
import { useStored } from './use-stored'

import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'

/** Empty until the first refresh has succeeded. */
export function useCatalogue(): PlanSummary[] | undefined {
  return useStored(['catalogue'], on => allRecords(on, planSummaries))
}

/** The snapshot while the plan is under way. Null for a plan that is not on this device. */
export function useExpertPlan(id: string): ExpertPlan | null | undefined {
  const active = useActivePlan()
  const listed = useStored(['catalogue', id], async on => await findRecord(on, cataloguePlans, id) ?? null)
  if (active === undefined)
    return undefined
  if (active?.source !== 'catalogue' || active.snapshot.id !== id)
    return listed
  return isFinished(active) && listed !== null ? listed : active.snapshot
}
