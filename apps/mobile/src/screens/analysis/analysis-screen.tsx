import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function AnalysisScreen(): ReactElement {
  return <Screen title="Analysis">{null}</Screen>
}
