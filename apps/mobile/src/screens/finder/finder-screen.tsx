import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function FinderScreen(): ReactElement {
  return <Screen title="Finder" back>{null}</Screen>
}
