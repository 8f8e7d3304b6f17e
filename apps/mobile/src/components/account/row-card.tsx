import { Card } from '@/components/ui/card'
import { SectionTitle } from '@/components/ui/section-title'
import { SPACE } from '@/config/tokens'

import type { ReactElement, ReactNode } from 'react'

/** A titled card for list rows, which bring their own spacing. */
export function RowCard({ title, children }: { title: string, children: ReactNode }): ReactElement {
  return (
    <>
      <SectionTitle title={title} />
      <Card style={{ gap: 0, paddingVertical: SPACE.xs }}>{children}</Card>
    </>
  )
}
