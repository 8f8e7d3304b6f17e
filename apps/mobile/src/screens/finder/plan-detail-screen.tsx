import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function PlanDetailScreen(): ReactElement {
  return <Screen title="Plan detail" back>{null}</Screen>
}
