import { recordOfPlan, trainedDates } from '@/db/training-record'

import { useStored } from './use-stored'

import type { PlanRecord } from '@/db/training-record'
import type { ActivePlan } from '@workout-plan/core/plan/schema'

export function useTrainedDates(from: string, to: string): string[] | undefined {
  return useStored(['logs', 'trainedDates', from, to], on => trainedDates(on, from, to))
}

export function usePlanRecord(active: ActivePlan | null | undefined): PlanRecord | null | undefined {
  return useStored(
    ['logs', 'ofPlan', active?.snapshot.id, active?.startedAt],
    async on => active ? recordOfPlan(on, active) : null,
  )
}
