import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function OnboardingScreen(): ReactElement {
  return <Screen title="Onboarding">{null}</Screen>
}
