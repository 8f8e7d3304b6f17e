import { useNavigation } from '@react-navigation/native'
import { filtersLike } from '@workout-plan/core/finder/find'
import { isLocked, rankPlans } from '@workout-plan/core/finder/ranking'
import { View } from 'react-native'

import { factsOf } from '@/components/plan/catalogue-card'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { useActivePlan } from '@/hooks/queries/use-active-plan'
import { useCatalogue } from '@/hooks/queries/use-catalogue'
import { useFavouriteIds } from '@/hooks/queries/use-favourites'

import type { Seeker } from '@workout-plan/core/finder/filters'
import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ReactElement } from 'react'

const SIMILAR_SHOWN = 6

interface CompareSheetProps {
  plan: PlanSummary
  seeker: Seeker
  onClose: () => void
}

/** The plans that one is likely to be weighed against: the active one, favourites and the most similar. */
export function CompareSheet({ plan, seeker, onClose }: CompareSheetProps): ReactElement {
  const navigation = useNavigation()
  const activeId = useActivePlan()?.snapshot.id
  const favouriteIds = useFavouriteIds() ?? []
  const open = (useCatalogue() ?? []).filter(other => other.id !== plan.id && !isLocked(other, seeker))
  const rivals = new Set([
    ...open.filter(other => other.id === activeId),
    ...open.filter(other => favouriteIds.includes(other.id)),
    ...rankPlans(open, { ...filtersLike(plan), method: undefined }, seeker).slice(0, SIMILAR_SHOWN),
  ])
  return (
    <Sheet title="Compare with" onClose={onClose}>
      <View>
        {[...rivals].map(other => (
          <ListRow
            key={other.id}
            label={other.title}
            hint={factsOf(other).join(' · ')}
            value={other.id === activeId ? 'Active' : favouriteIds.includes(other.id) ? 'Favourite' : undefined}
            onPress={() => {
              onClose()
              navigation.navigate('Compare', { firstId: plan.id, secondId: other.id })
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
