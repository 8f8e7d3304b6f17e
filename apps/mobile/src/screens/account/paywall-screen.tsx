import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function PaywallScreen(): ReactElement {
  return <Screen title="Paywall" back>{null}</Screen>
}
