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

const ONE_SIDED = 0.5
const ABOVE_LEVEL = 10
const WRONG_KIND = 20

function withinReach({ library }: EditContext, gear: readonly Gear[]): Exercise[] {
  return [...library.values()].filter(exercise => !exercise.retired && hasGearFor(exercise.needs, gear))
}

function suitsLevel(exercise: Exercise, { level }: EditContext): boolean {
  return LEVELS.indexOf(exercise.minLevel) <= LEVELS.indexOf(level) && !(level === 'beginner' && exercise.highImpact)
}

const isConditioning = ({ pattern }: Exercise): boolean => pattern === 'cardio' || pattern === 'jump'
const isStretch = ({ pattern, name }: Exercise): boolean => pattern === 'mobility' && /stretch|pose/i.test(name)

/** Whatever works more of the body comes first, so that a walk does not lead a Tabata. */
const vigour = (exercise: Exercise): number => exercise.secondaryMuscles.length + (exercise.highImpact ? 2 : 0)

const SUITS = {
  intervals: exercise => exercise.intervalSafe && isConditioning(exercise),
  warmup: exercise => !exercise.highImpact && exercise.timed
    && (exercise.equipment === 'cardio_machine' || (exercise.pattern === 'mobility' && !isStretch(exercise))),
  cooldown: isStretch,
} satisfies Record<string, (exercise: Exercise) => boolean>

/** What to offer first for a part of a session, for this user in this gym. */
export function suggestFor(part: keyof typeof SUITS, context: EditContext, gear: readonly Gear[]): Exercise[] {
  return withinReach(context, gear)
    .filter(exercise => SUITS[part](exercise) && suitsLevel(exercise, context))
    .sort((a, b) => vigour(b) - vigour(a))
}

/** Heavy, moderate and slow for one muscle, from what the user's gym has. Fewer where the library runs out. */
export function suggestHatfield(muscle: Muscle, context: EditContext, gear: readonly Gear[]): Exercise[] {
  const usable = withinReach(context, gear)
    .filter(exercise => exercise.muscleGroup === muscle && !exercise.timed && !exercise.highImpact)

  function cost(exercise: Exercise, { compound, equipment }: Slot): number {
    const place = equipment.indexOf(exercise.equipment)
    return (place < 0 ? equipment.length : place)
      + (exercise.perSide ? ONE_SIDED : 0)
      + (exercise.compound === compound ? 0 : WRONG_KIND)
      + (suitsLevel(exercise, context) ? 0 : ABOVE_LEVEL)
  }

  return SLOTS.reduce<Exercise[]>((picks, slot) => {
    const ranked = usable.filter(exercise => !picks.includes(exercise)).sort((a, b) => cost(a, slot) - cost(b, slot))
    return [...picks, ...ranked.slice(0, 1)]
  }, [])
}
