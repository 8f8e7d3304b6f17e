import { roundsOf } from '../timeline/steps'
import { formatDuration } from '../units/duration'

import type { PlanItem } from './schema'

export function formatReps({ reps, repsMax }: Pick<PlanItem, 'reps' | 'repsMax'>): string {
  return repsMax !== undefined && repsMax !== reps ? `${reps}–${repsMax}` : `${reps}`
}

/** An item's target in a few characters: "3 × 8–12", "8 × 20 s", "2 × 8 × 20 s" or "5 min". */
export function formatTarget(item: PlanItem): string {
  if (item.workSec === undefined)
    return `${item.sets} × ${formatReps(item)}`
  return [...[item.sets, roundsOf(item)].filter(count => count > 1), formatDuration(item.workSec)].join(' × ')
}
