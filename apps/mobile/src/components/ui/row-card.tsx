import { SPACE } from '@/config/tokens'

import { Card } from './card'

import type { ReactElement, ReactNode } from 'react'

/** A card for list rows, which bring their own spacing. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={{ gap: 0, paddingVertical: SPACE.xs }}>{children}</Card>
}
