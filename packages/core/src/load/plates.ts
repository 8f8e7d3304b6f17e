import { fromKg } from '../units/weight'
import { barWeightKg } from './weight-steps'

import type { Unit } from '../model/vocabulary'
import type { Gym } from './weight-steps'

export const PLATES: Record<Unit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
}

/** In the user's unit. */
export interface Loading {
  /** Heaviest first, as they go on the sleeve. */
  perSide: number[]
  /** What the plates cannot make up, over both sides; negative when the bar alone is too heavy. */
  short: number
}

export function loadBar(totalKg: number, gym: Gym): Loading {
  // Whole hundredths keep the sums exact.
  let left = Math.round(fromKg(totalKg - barWeightKg(gym), gym.unit) * 100)
  const perSide: number[] = []
  for (const plate of PLATES[gym.unit]) {
    for (; left >= plate * 200; left -= plate * 200)
      perSide.push(plate)
  }
  return { perSide, short: left / 100 }
}

export function describeLoading({ perSide, short }: Loading, unit: Unit): string {
  if (short < 0)
    return 'Lighter than the bar'
  const plates = perSide.length > 0 ? `${perSide.join(' + ')} each side` : 'Empty bar'
  return short > 0 ? `${plates}, ${short} ${unit} short` : plates
}
