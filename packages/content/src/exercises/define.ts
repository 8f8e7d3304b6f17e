import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Equipment, Gear, Muscle, Pattern } from '@workout-plan/core/model/vocabulary'

export type ExerciseFacts = Omit<Exercise, 'videoUrl' | 'thumbUrl'>

type Traits = Partial<Omit<ExerciseFacts, 'id' | 'name' | 'cues' | 'muscleGroup' | 'secondaryMuscles' | 'needs'>>

interface Entry extends Traits {
  name: string
  pattern: Pattern
  /** The main muscle, then those that help. */
  muscles: [Muscle, ...Muscle[]]
  /** What it takes besides its main piece of equipment. */
  alsoNeeds?: Gear[]
  cues: string[]
}

const COMPOUND_PATTERNS: readonly Pattern[] = [
  'squat',
  'lunge',
  'hinge',
  'bridge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'carry',
  'jump',
]
const TIMED_PATTERNS: readonly Pattern[] = ['carry', 'cardio', 'mobility']
const LOADED: readonly Equipment[] = ['barbell', 'dumbbell', 'kettlebell', 'machine', 'cable']

/** Fills in each entry: its own traits win over the file's, and those over what its pattern and equipment imply. */
export function defineExercises(shared: Traits, entries: Record<string, Entry>): ExerciseFacts[] {
  return Object.entries(entries).map(([id, { muscles, alsoNeeds = [], ...entry }]) => {
    const [muscleGroup, ...secondaryMuscles] = muscles
    const equipment = entry.equipment ?? shared.equipment ?? 'bodyweight'
    return {
      id,
      aliases: [],
      muscleGroup,
      secondaryMuscles,
      equipment,
      needs: equipment === 'bodyweight' ? alsoNeeds : [equipment, ...alsoNeeds],
      compound: COMPOUND_PATTERNS.includes(entry.pattern),
      minLevel: 'beginner',
      highImpact: entry.pattern === 'jump',
      intervalSafe: false,
      perSide: false,
      timed: TIMED_PATTERNS.includes(entry.pattern),
      loadsSpine: false,
      loadKind: LOADED.includes(equipment) ? 'external' : 'bodyweight',
      ...shared,
      ...entry,
    }
  })
}
