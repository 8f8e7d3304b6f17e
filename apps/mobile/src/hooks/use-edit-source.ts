import { copyPlan } from '@workout-plan/core/editor/copies'
import { emptyDraft } from '@workout-plan/core/editor/draft'

import { newId } from '@/lib/ids'
import { findDraft } from '@/stores/drafts-store'

import { useExpertPlan } from './queries/use-catalogue'
import { useUserPlans } from './queries/use-user-plans'

import type { DraftSubject } from '@/stores/drafts-store'
import type { Draft } from '@workout-plan/core/editor/draft'
import type { Wish } from '@workout-plan/core/entitlement/access'
import type { UserPlan } from '@workout-plan/core/plan/schema'

export interface EditSource {
  subject: DraftSubject
  /** What opening and saving both need to be allowed. */
  wish: Wish
  /** The plan as it is saved now, unless it is new. */
  saved?: UserPlan
  makeBase: () => Draft
}

/** Undefined while loading, and null for a plan that is not on this device. */
export function useEditSource({ planId, copyOf }: DraftSubject): EditSource | null | undefined {
  const plans = useUserPlans()
  const original = useExpertPlan(copyOf ?? '')
  if (!plans || (copyOf !== undefined && original === undefined))
    return undefined
  if (planId !== undefined) {
    const saved = plans.find(plan => plan.id === planId)
    const wish = { to: 'useOwnPlan', planId, plans } as const
    return saved ? { subject: { planId }, wish, saved, makeBase: () => saved } : null
  }
  if (copyOf === undefined)
    return { subject: {}, wish: { to: 'createPlan', plans }, makeBase: () => emptyDraft(newId) }
  // A draft outlives the catalogue plan that it was copied from.
  const makeBase = (): Draft => original ? copyPlan(original, newId) : emptyDraft(newId)
  return original || findDraft({ copyOf }) ? { subject: { copyOf }, wish: { to: 'copyPlan' }, makeBase } : null
}
