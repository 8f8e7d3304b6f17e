import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function ExerciseDetailScreen(): ReactElement {
  return <Screen title="Exercise detail" back>{null}</Screen>
}
