import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function HistoryScreen(): ReactElement {
  return <Screen title="History" back>{null}</Screen>
}
