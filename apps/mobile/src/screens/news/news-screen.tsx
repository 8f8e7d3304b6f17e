import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function NewsScreen(): ReactElement {
  return <Screen title="News">{null}</Screen>
}
