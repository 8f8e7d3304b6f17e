import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function ProfileScreen(): ReactElement {
  return <Screen title="Profile">{null}</Screen>
}
