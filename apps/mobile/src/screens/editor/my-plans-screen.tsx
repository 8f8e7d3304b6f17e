import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function MyPlansScreen(): ReactElement {
  return <Screen title="My plans">{null}</Screen>
}
