import { hasGearFor } from '../exercise/library'
import { LEVELS } from '../model/vocabulary'

import type { Exercise } from '../exercise/schema'
import type { Equipment, Gear, Muscle } from '../model/vocabulary'
import type { EditContext } from './draft'

interface Slot {
  compound: boolean
  /** Best first: a bar takes the most load, and a cable keeps tension through a slow rep. */
  equipment: readonly Equipment[]
}

const SLOTS: readonly Slot[] = [
  { compound: true, equipment: ['barbell', 'machine', 'dumbbell', 'cable', 'kettlebell'] },
  { compound: true, equipment: ['dumbbell', 'machine', 'cable', 'barbell', 'kettlebell'] },
  { compound: false, equipment: ['cable', 'machine', 'dumbbell', 'band', 'barbell'] },
]

const ABOVE_LEVEL = 10
const WRONG_KIND = 20

/** Heavy, moderate and slow for one muscle, from what the user's gym has. Fewer where the library runs out. */
export function suggestHatfield(muscle: Muscle, { library, level }: EditContext, gear: readonly Gear[]): Exercise[] {
  const usable = [...library.values()].filter(exercise => exercise.muscleGroup === muscle
    && !exercise.retired && !exercise.timed && !exercise.highImpact && hasGearFor(exercise.needs, gear))

  function cost(exercise: Exercise, { compound, equipment }: Slot): number {
    const place = equipment.indexOf(exercise.equipment)
    return (place < 0 ? equipment.length : place)
      + (exercise.compound === compound ? 0 : WRONG_KIND)
      + (LEVELS.indexOf(exercise.minLevel) > LEVELS.indexOf(level) ? ABOVE_LEVEL : 0)
  }

  return SLOTS.reduce<Exercise[]>((picks, slot) => {
    const ranked = usable.filter(exercise => !picks.includes(exercise)).sort((a, b) => cost(a, slot) - cost(b, slot))
    return [...picks, ...ranked.slice(0, 1)]
  }, [])
}
