import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function CompareScreen(): ReactElement {
  return <Screen title="Compare" back>{null}</Screen>
}
