import { Screen } from '@/components/ui/screen'

import type { ReactElement } from 'react'

export function ArticleScreen(): ReactElement {
  return <Screen title="Article" back>{null}</Screen>
}
