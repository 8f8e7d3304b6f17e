import { isLocked } from '@workout-plan/core/finder/ranking'
import { compromisesOf, reasonsFor } from '@workout-plan/core/finder/reasons'

import type { Finder } from '@/hooks/use-finder'
import type { PlanSummary } from '@workout-plan/core/finder/summary'

export interface ResultRow {
  plan: PlanSummary
  /** Starts a section. */
  heading?: string
  /** The recommendation, which gives its reasons. */
  leads?: boolean
  reasons?: string[]
  caveats?: string[]
}

type Outcome = Pick<Finder, 'findings' | 'filters' | 'seeker' | 'hitCount'>

export function resultRows({ findings, filters, seeker, hitCount }: Outcome): ResultRow[] {
  const { matches, nearest, freeOffer } = findings
  const lead = (plan: PlanSummary, heading: string, caveats: string[]): ResultRow =>
    ({ plan, heading, leads: true, reasons: reasonsFor(plan, filters, seeker), caveats })
  const offered = freeOffer ? [lead(freeOffer.plan, 'Nearest free plan', freeOffer.differences)] : []
  const listed = matches.map((plan, index): ResultRow => {
    if (index === 0 && !freeOffer && hitCount === undefined) {
      const heading = matches.some(other => isLocked(other, seeker)) ? 'Best free match' : 'Best match'
      return lead(plan, heading, compromisesOf(plan, filters, seeker))
    }
    if (freeOffer)
      return { plan, heading: index === 0 ? 'Matches with Premium' : undefined }
    return { plan, heading: index === 1 && hitCount === undefined ? 'Other matches' : undefined }
  })
  const near = nearest.map(({ plan, differences }, index) =>
    ({ plan, heading: index === 0 ? 'Nearest plans' : undefined, caveats: differences }))
  return [...offered, ...listed, ...near]
}
