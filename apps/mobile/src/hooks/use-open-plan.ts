import { useNavigation } from '@react-navigation/native'

import { useAccess } from './use-access'

/** Opens a catalogue plan, or the Paywall if it is locked. */
export function useOpenPlan(): (plan: { id: string, isFree: boolean }) => void {
  const navigation = useNavigation()
  const { demand } = useAccess()
  return (plan) => {
    if (demand({ to: 'useExpertPlan', plan }))
      navigation.navigate('PlanDetail', { planId: plan.id })
  }
}
