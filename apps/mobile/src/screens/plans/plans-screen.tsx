import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function PlansScreen(): ReactElement {
  return <Screen title="Plans">{null}</Screen>
}
