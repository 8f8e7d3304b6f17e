import { clampTo, LIMITS } from '../model/limits'
import { fromKg, toKg } from '../units/weight'

import type { Equipment, Unit } from '../model/vocabulary'

/** What decides which weights exist. */
export interface Gym {
  unit: Unit
  /** Missing means the usual bar of the unit. */
  barKg?: number
}

const USUAL_BAR: Record<Unit, number> = { kg: 20, lb: 45 }
const SMALL_PLATE_PAIR: Record<Unit, number> = { kg: 2.5, lb: 5 }

/** Racks are spaced more finely at the light end: `fine` steps up to `until`, `coarse` ones above. */
const SPACINGS: Partial<Record<Equipment, Record<Unit, { fine: number, until: number, coarse: number }>>> = {
  dumbbell: { kg: { fine: 1, until: 10, coarse: 2 }, lb: { fine: 2.5, until: 25, coarse: 5 } },
  kettlebell: { kg: { fine: 2, until: 16, coarse: 4 }, lb: { fine: 5, until: 50, coarse: 10 } },
  machine: { kg: { fine: 2.5, until: 50, coarse: 5 }, lb: { fine: 5, until: 100, coarse: 10 } },
}

// Absorbs the error of a trip through kilograms.
const SLACK = 1e-6

export function barWeightKg({ unit, barKg }: Gym): number {
  return barKg ?? toKg(USUAL_BAR[unit], unit)
}

/** The evenly spaced weights around a value, in the user's unit. */
function gridAt(value: number, equipment: Equipment, gym: Gym): { origin: number, step: number } {
  const spacing = SPACINGS[equipment]?.[gym.unit]
  if (spacing)
    return { origin: 0, step: value < spacing.until ? spacing.fine : spacing.coarse }
  const origin = equipment === 'barbell' ? fromKg(barWeightKg(gym), gym.unit) : 0
  return { origin, step: SMALL_PLATE_PAIR[gym.unit] }
}

/** The next weight that the equipment offers. A barbell goes from nothing straight to the empty bar. */
export function stepWeight(kg: number, direction: 1 | -1, equipment: Equipment, gym: Gym): number {
  if (equipment === 'barbell' && direction === 1 && kg === 0 && barWeightKg(gym) > 0)
    return barWeightKg(gym)
  const value = fromKg(kg, gym.unit) + direction * SLACK
  const { origin, step } = gridAt(value, equipment, gym)
  const count = (direction === 1 ? Math.ceil : Math.floor)((value - origin) / step)
  return clampTo(LIMITS.loggedKg, toKg(origin + count * step, gym.unit))
}

/** The closest weight that can really be loaded: never less than the bar or the lightest piece. */
export function nearestWeight(kg: number, equipment: Equipment, gym: Gym): number {
  const value = fromKg(kg, gym.unit)
  const { origin, step } = gridAt(value, equipment, gym)
  const nearest = toKg(origin + Math.round((value - origin) / step) * step, gym.unit)
  return clampTo({ min: stepWeight(0, 1, equipment, gym), max: LIMITS.loggedKg.max }, nearest)
}
