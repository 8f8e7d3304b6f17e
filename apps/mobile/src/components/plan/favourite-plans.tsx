import { SectionTitle } from '@/components/ui/section-title'
import { useCatalogue } from '@/hooks/queries/use-catalogue'
import { useFavouriteIds } from '@/hooks/queries/use-favourites'

import { CatalogueCard } from './catalogue-card'

import type { ReactElement } from 'react'

/** A titled section; nothing while there are no favourites. */
export function FavouritePlans(): ReactElement | null {
  const catalogue = useCatalogue()
  const plans = useFavouriteIds()?.flatMap(id => catalogue?.find(plan => plan.id === id) ?? []) ?? []
  if (plans.length === 0)
    return null
  return (
    <>
      <SectionTitle title="Favourites" />
      {plans.map(plan => <CatalogueCard key={plan.id} plan={plan} />)}
    </>
  )
}
