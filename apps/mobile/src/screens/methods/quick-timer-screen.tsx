import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function QuickTimerScreen(): ReactElement {
  return <Screen title="Quick timer" back>{null}</Screen>
}
