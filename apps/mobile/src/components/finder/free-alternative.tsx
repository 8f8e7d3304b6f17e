import { filtersLike, nearestFreePlan } from '@workout-plan/core/finder/find'

import { CatalogueCard } from '@/components/plan/catalogue-card'
import { SectionTitle } from '@/components/ui/section-title'
import { useCatalogue } from '@/hooks/queries/use-catalogue'
import { useSeeker } from '@/hooks/use-seeker'

import type { ExpertPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

/** Offered beside a plan that is locked. */
export function FreeAlternative({ to }: { to: ExpertPlan }): ReactElement | null {
  const catalogue = useCatalogue()
  const seeker = useSeeker()
  const offer = catalogue && seeker && nearestFreePlan(catalogue, filtersLike(to), seeker)
  if (!offer)
    return null
  return (
    <>
      <SectionTitle title="Nearest free plan" />
      <CatalogueCard plan={offer.plan} caveats={offer.differences} />
    </>
  )
}
