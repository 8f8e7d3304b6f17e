import { HATFIELD_TIERS } from '../model/vocabulary'
import { HATFIELD_RECIPES, HATFIELD_SETS } from '../plan/hatfield'
import { CIRCUIT, DEFAULT_HIIT, STRAIGHT_SETS, SUPERSET, TABATA, TABATA_BLOCK_REST_SEC } from './presets'

import type { HatfieldTier, Method } from '../model/vocabulary'
import type { PlanItem } from '../plan/schema'
import type { Interval } from './presets'

/** What a method decides about an item. */
export type Prescription = Omit<PlanItem, 'id' | 'exerciseId' | 'order' | 'role' | 'block' | 'note'>

export interface BlockRecipe {
  method: Method
  exerciseIds: readonly string[]
  /** Replaces the default of a Tabata or HIIT block. */
  interval?: Interval
}

/** A member's place among the block's exercises. */
export interface Seat {
  index: number
  count: number
}

export function tierPrescription(tier: HatfieldTier): Prescription {
  const { reps, restSec } = HATFIELD_RECIPES[tier]
  return { sets: HATFIELD_SETS, reps: reps.min, repsMax: reps.max, restSec: restSec.min, tier }
}

/** Where the rounds don't divide evenly, the first exercises get one more. */
function intervalPrescription({ workSec, restSec, rounds }: Interval, { index, count }: Seat): Prescription {
  return { sets: 1, workSec, restSec, rounds: Math.max(1, Math.ceil((rounds - index) / count)), effort: 'hard' }
}

function supersetPrescription({ index, count }: Seat): Prescription {
  const { restAfterSec, restInsideSec, ...target } = SUPERSET
  return { ...target, restSec: index === count - 1 ? restAfterSec : restInsideSec }
}

export function prescriptionFor(method: Method, seat: Seat, interval?: Interval): Prescription {
  switch (method) {
    case 'tabata':
      return { ...intervalPrescription(interval ?? TABATA, seat), setRestSec: TABATA_BLOCK_REST_SEC }
    case 'hiit':
      return intervalPrescription(interval ?? DEFAULT_HIIT, seat)
    case 'circuit':
      return { sets: CIRCUIT.laps, workSec: CIRCUIT.workSec, restSec: CIRCUIT.restSec, setRestSec: CIRCUIT.lapRestSec }
    case 'supersets':
      return supersetPrescription(seat)
    case 'hatfield':
      return tierPrescription(HATFIELD_TIERS[seat.index] ?? 'slow')
    case 'classic':
      return { ...STRAIGHT_SETS }
  }
}

/** A block's items with the method's defaults, ordered from 0. Classic exercises stand alone. */
export function buildBlock({ method, exerciseIds, interval }: BlockRecipe, newId: () => string): PlanItem[] {
  const block = method === 'classic' ? {} : { block: { id: newId(), method } }
  return exerciseIds.map((exerciseId, index) => ({
    id: newId(),
    exerciseId,
    order: index,
    role: 'main',
    ...block,
    ...prescriptionFor(method, { index, count: exerciseIds.length }, interval),
  }))
}
