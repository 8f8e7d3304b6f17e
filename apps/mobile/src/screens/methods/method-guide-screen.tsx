import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function MethodGuideScreen(): ReactElement {
  return <Screen title="Method guide" back>{null}</Screen>
}
