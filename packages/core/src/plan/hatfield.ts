import type { Range } from '../model/limits'
import type { HatfieldTier } from '../model/vocabulary'

export interface TierRecipe {
  reps: Range
  restSec: Range
  /** The share of the one-rep maximum. */
  load: number
  downSec: number
  upSec: number
  compound: boolean
}

export const HATFIELD_SETS = 2

export const HATFIELD_RECIPES: Record<HatfieldTier, TierRecipe> = {
  heavy: {
    reps: { min: 4, max: 6 },
    restSec: { min: 180, max: 300 },
    load: 0.85,
    downSec: 2,
    upSec: 1,
    compound: true,
  },
  moderate: {
    reps: { min: 12, max: 15 },
    restSec: { min: 60, max: 120 },
    load: 0.7,
    downSec: 2,
    upSec: 1,
    compound: true,
  },
  slow: {
    reps: { min: 20, max: 25 },
    restSec: { min: 60, max: 90 },
    load: 0.5,
    downSec: 3,
    upSec: 2,
    compound: false,
  },
}
