import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function WorkoutLogScreen(): ReactElement {
  return <Screen title="Workout log" back>{null}</Screen>
}
