import { barWeightKg, nearestWeight } from './weight-steps'

import type { Exercise } from '../exercise/schema'
import type { Gym } from './weight-steps'

export interface WarmUpSet {
  loadKg: number
  reps: number
}

const RAMP = [{ share: 0.5, reps: 8 }, { share: 0.7, reps: 5 }, { share: 0.85, reps: 2 }]
const EMPTY_BAR_REPS = 10
const HEAVY_FROM_KG = { barbell: 40, dumbbell: 20, other: 40 }

/** Lighter sets that lead up to a heavy compound lift; none for any other. */
export function warmUpSets(workingKg: number, exercise: Exercise, gym: Gym): WarmUpSet[] {
  const { equipment, compound, loadKind } = exercise
  const heavyFrom = HEAVY_FROM_KG[equipment === 'barbell' || equipment === 'dumbbell' ? equipment : 'other']
  if (!compound || loadKind !== 'external' || workingKg < heavyFrom)
    return []
  const bar = equipment === 'barbell' ? [{ loadKg: barWeightKg(gym), reps: EMPTY_BAR_REPS }] : []
  const ramp = RAMP.map(({ share, reps }) => ({ loadKg: nearestWeight(workingKg * share, equipment, gym), reps }))
  return [...bar, ...ramp].filter((set, index, sets) =>
    set.loadKg < workingKg && set.loadKg > (sets[index - 1]?.loadKg ?? 0) + 0.001)
}
