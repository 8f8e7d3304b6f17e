import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function PlayerScreen(): ReactElement {
  return <Screen title="Player" back>{null}</Screen>
}
