import { useIsFocused, useNavigation } from '@react-navigation/native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { DraftCard } from '@/components/own-plans/draft-card'
import { OwnPlanCard } from '@/components/own-plans/own-plan-card'
import { FavouritePlans } from '@/components/plan/favourite-plans'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { SectionTitle } from '@/components/ui/section-title'
import { Skeleton } from '@/components/ui/skeleton'
import { useLibrary } from '@/hooks/queries/use-library'
import { useUserPlans } from '@/hooks/queries/use-user-plans'
import { useAccess } from '@/hooks/use-access'
import { useTheme } from '@/hooks/use-theme'
import { draftKey, draftsStore } from '@/stores/drafts-store'

import type { ReactElement } from 'react'

/** Hidden behind the editor, so that its keystrokes render nothing here. */
function Drafts(): ReactElement[] | undefined {
  const isFocused = useIsFocused()
  const drafts = useStore(draftsStore, stored => isFocused ? stored : undefined)
  return drafts?.map(stored => <DraftCard key={draftKey(stored.subject)} {...stored} />)
}

export function MyPlansScreen(): ReactElement {
  const navigation = useNavigation()
  const { largeText } = useTheme()
  const { demand } = useAccess()
  const plans = useUserPlans()
  const library = useLibrary()
  if (!plans || !library)
    return <Screen title="My Plans"><Skeleton heights={[156, 156]} /></Screen>

  const own = plans.filter(plan => plan.sourcePlanId === undefined)
  const copies = plans.filter(plan => plan.sourcePlanId !== undefined)
  const create = {
    label: 'New plan',
    onPress: () => demand({ to: 'createPlan', plans }) && navigation.navigate('PlanEditor'),
  }
  const createButton = largeText
    ? <IconButton icon="add" variant="primary" {...create} />
    : <Button small icon="add" {...create} />
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Screen title="My Plans" actions={plans.length > 0 && createButton}>
        <Drafts />
        {plans.length === 0 && (
          <EmptyState
            icon="create-outline"
            title="Create your first plan"
            hint="Pick the exercises that you like. Sets, reps and rests fill themselves in."
            action={create}
          />
        )}
        {own.map(plan => <OwnPlanCard key={plan.id} plan={plan} library={library} />)}
        {copies.length > 0 && <SectionTitle title="Copies" />}
        {copies.map(plan => <OwnPlanCard key={plan.id} plan={plan} library={library} />)}
        <FavouritePlans />
      </Screen>
    </GestureHandlerRootView>
  )
}
