import { useNavigation } from '@react-navigation/native'

import { EmptyState } from '@/components/ui/empty-state'
import { Skeleton } from '@/components/ui/skeleton'
import { useCatalogue } from '@/hooks/queries/use-catalogue'
import { useCatalogueRefresh } from '@/hooks/queries/use-catalogue-refresh'

import type { ReactElement } from 'react'

export const PLAN_SKELETON = [40, 120, 44, 200, 120]

/** Stands in for plans that are not on the device: they are still coming, could not be fetched, or are gone. */
export function MissingFromCatalogue(): ReactElement {
  const navigation = useNavigation()
  const catalogue = useCatalogue()
  const refresh = useCatalogueRefresh()
  if (!catalogue || refresh.isFetching)
    return <Skeleton heights={PLAN_SKELETON} />
  if (refresh.isError || catalogue.length === 0) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The catalogue needs a connection"
        hint="Plans are downloaded once. After that they work offline."
        action={{ label: 'Try again', onPress: () => void refresh.refetch() }}
      />
    )
  }
  return (
    <EmptyState
      icon="help-circle-outline"
      title="This plan is not in the catalogue"
      hint="It may have been withdrawn, or the link may be incomplete."
      action={{ label: 'Find your plan', onPress: () => navigation.navigate('Finder', undefined, { pop: true }) }}
    />
  )
}
