import { useNavigation } from '@react-navigation/native'

import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function PlanMissing(): ReactElement {
  const navigation = useNavigation()
  const onPress = (): void => navigation.navigate('Home', { screen: 'MyPlans' }, { pop: true })
  return (
    <Screen back>
      <EmptyState
        icon="help-circle-outline"
        title="This plan is not on this device"
        hint="It may have been deleted."
        action={{ label: 'Go to My Plans', onPress }}
      />
    </Screen>
  )
}
