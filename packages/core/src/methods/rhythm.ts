import { estimateSteps } from '../timeline/estimate'
import { isEffort } from '../timeline/steps'

import type { ExerciseLibrary } from '../exercise/library'
import type { Effort, HatfieldTier } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'

const EFFORT_HEIGHTS: Record<Effort, number> = { easy: 0.4, moderate: 0.7, hard: 1 }
const TIER_HEIGHTS: Record<HatfieldTier, number> = { heavy: 1, moderate: 0.75, slow: 0.5 }
const PLAIN_HEIGHT = 0.8

/** One effort in the picture of a session. The gaps between the bars are the rests. */
export interface RhythmBar {
  startSec: number
  seconds: number
  /** How hard it is, up to 1. */
  height: number
  /** Neighbouring exercises get different shades. Warm-ups and cool-downs are `gentle`. */
  shade: 'first' | 'second' | 'gentle'
}

export interface Rhythm {
  bars: RhythmBar[]
  totalSec: number
  workSec: number
}

function heightOf({ role, tier, effort }: PlanItem): number {
  if (role !== 'main')
    return EFFORT_HEIGHTS.easy
  if (tier)
    return TIER_HEIGHTS[tier]
  return effort ? EFFORT_HEIGHTS[effort] : PLAIN_HEIGHT
}

export function rhythmOf(items: readonly PlanItem[], library: ExerciseLibrary): Rhythm {
  const looks = new Map(items.map((item, index) => {
    const shade = index % 2 === 0 ? 'first' : 'second'
    return [item.id, { height: heightOf(item), shade: item.role === 'main' ? shade : 'gentle' } as const]
  }))
  const rhythm: Rhythm = { bars: [], totalSec: 0, workSec: 0 }
  for (const { step, seconds, setUpSec } of estimateSteps(items, library)) {
    const look = looks.get(step.itemId)
    if (look && isEffort(step)) {
      rhythm.bars.push({ startSec: rhythm.totalSec + setUpSec, seconds: seconds - setUpSec, ...look })
      rhythm.workSec += seconds - setUpSec
    }
    rhythm.totalSec += seconds
  }
  return rhythm
}
