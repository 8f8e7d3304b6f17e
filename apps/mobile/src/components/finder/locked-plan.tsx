import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useRef } from 'react'

import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'

import { FreeAlternative } from './free-alternative'

import type { ExpertPlan } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const PAYWALL = { reason: 'useExpertPlan' } as const

/** Where a link to a locked plan lands. It opens the Paywall once, and stays for those who close it. */
export function LockedPlan({ plan }: { plan: ExpertPlan }): ReactElement {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const hasOfferedRef = useRef(false)
  useEffect(() => {
    if (!isFocused || hasOfferedRef.current)
      return
    hasOfferedRef.current = true
    navigation.navigate('Paywall', PAYWALL)
  }, [isFocused, navigation])
  return (
    <Screen title={plan.title} back>
      <EmptyState
        icon="lock-closed-outline"
        title="This plan comes with Premium"
        hint={plan.description}
        action={{ label: 'See Premium', onPress: () => navigation.navigate('Paywall', PAYWALL) }}
      />
      <FreeAlternative to={plan} />
    </Screen>
  )
}
