import { reachesLevel } from '@workout-plan/core/coaching/exercise-rules'
import { hasGearFor } from '@workout-plan/core/exercise/library'

import { KITS } from '../parts/kits'
import { GENTLE_DRILLS, MOVEMENTS, OUTGROWN_AFTER, VARIED } from '../parts/movements'

import type { PlacedBlueprint } from '../blueprint'
import type { Movement } from '../parts/movements'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { Exercise } from '@workout-plan/core/exercise/schema'

export interface Picker {
  /** The best exercise that fits, preferring those that the week has used least. */
  pick: (movement: Movement, fits?: (exercise: Exercise) => boolean) => Exercise | undefined
  exercise: (id: string) => Exercise
}

/** Beginners need practice more than variety. */
const CHOICES = { beginner: 2, intermediate: 3, advanced: 3 }

export function createPicker(blueprint: PlacedBlueprint, library: ExerciseLibrary): Picker {
  const { id, level, kit, favour = [] } = blueprint
  const isLowImpact = blueprint.lowImpact ?? level === 'beginner'
  const seed = [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0)
  const uses = new Map<Exercise, number>()

  function exercise(exerciseId: string): Exercise {
    const found = library.get(exerciseId)
    if (!found)
      throw new Error(`the library has no exercise "${exerciseId}"`)
    return found
  }

  function isAllowed({ needs, minLevel, highImpact, retired }: Exercise): boolean {
    return !retired && hasGearFor(needs, KITS[kit]) && reachesLevel(level, minLevel) && !(highImpact && isLowImpact)
  }

  function isWorthwhile(one: Exercise): boolean {
    return reachesLevel(OUTGROWN_AFTER[one.id] ?? level, level) && (isLowImpact || !GENTLE_DRILLS.includes(one.id))
  }

  function candidates(movement: Movement, fits: (exercise: Exercise) => boolean): Exercise[] {
    const rows = MOVEMENTS[movement].map(row => row.split(' ').map(exercise).filter(one => isAllowed(one) && fits(one)))
    const favoured = rows.flat().filter(one => favour.includes(one.id))
    if (favoured.length > 0)
      return favoured.sort((a, b) => favour.indexOf(a.id) - favour.indexOf(b.id))
    const worthwhile = rows.map(row => row.filter(isWorthwhile))
    const best = [...worthwhile, ...rows].find(row => row.length > 0) ?? []
    if (!VARIED.includes(movement))
      return best.slice(0, CHOICES[level])
    const start = seed % best.length
    return [...best.slice(start), ...best.slice(0, start)]
  }

  function pick(movement: Movement, fits: (exercise: Exercise) => boolean = () => true): Exercise | undefined {
    const [chosen] = candidates(movement, fits).sort((a, b) => (uses.get(a) ?? 0) - (uses.get(b) ?? 0))
    if (chosen)
      uses.set(chosen, (uses.get(chosen) ?? 0) + 1)
    return chosen
  }

  return { pick, exercise }
}
