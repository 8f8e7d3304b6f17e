import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function PlanEditorScreen(): ReactElement {
  return <Screen title="Plan editor" back>{null}</Screen>
}
