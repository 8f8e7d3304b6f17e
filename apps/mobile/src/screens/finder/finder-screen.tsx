import { MissingFromCatalogue, PLAN_SKELETON } from '@/components/finder/missing-from-catalogue'
import { PlanFinder } from '@/components/finder/plan-finder'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { useCatalogue } from '@/hooks/queries/use-catalogue'
import { useSeeker } from '@/hooks/use-seeker'

import type { ReactElement } from 'react'

export function FinderScreen(): ReactElement {
  const catalogue = useCatalogue()
  const seeker = useSeeker()
  if (!catalogue || !seeker)
    return <Screen title="Find your plan" back><Skeleton heights={PLAN_SKELETON} /></Screen>
  if (catalogue.length === 0)
    return <Screen title="Find your plan" back><MissingFromCatalogue /></Screen>
  return <PlanFinder catalogue={catalogue} seeker={seeker} />
}
