import { db } from '@/db/database'
import { favouritePlanIds, putFavourites } from '@/db/favourites'
import { useAccess } from '@/hooks/use-access'
import { nowInstant } from '@/lib/dates'

import { useStored, useWrite } from './use-stored'

/** The latest first. */
export function useFavouriteIds(): string[] | undefined {
  return useStored(['favourites'], favouritePlanIds)
}

export function useFavourite(planId: string): { isFavourite: boolean, toggle: () => void } {
  const isFavourite = useFavouriteIds()?.includes(planId) ?? false
  const { demand } = useAccess()
  const { mutate } = useWrite(['favourites'], (wanted: boolean) => {
    const at = nowInstant()
    return putFavourites(db, [{ planId, addedAt: at, updatedAt: at, deletedAt: wanted ? undefined : at }])
  })
  return {
    isFavourite,
    toggle() {
      if (demand({ to: 'favourite' }))
        mutate(!isFavourite)
    },
  }
}
