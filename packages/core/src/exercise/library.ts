import type { Gear } from '../model/vocabulary'
import type { Exercise, OwnExercise } from './schema'

/** Where the bundled animations are served. A video anywhere else is an editor's. */
export const ANIMATED_CLIPS_PATH = '/media/exercises/'

export type ExerciseLibrary = ReadonlyMap<string, Exercise>

/** A deleted own exercise counts as retired, so that plans which use it still play. */
function asExercise({ id, name, muscleGroup, equipment, loadKind, deletedAt }: OwnExercise): Exercise {
  return {
    id,
    name,
    muscleGroup,
    equipment,
    loadKind,
    aliases: [],
    secondaryMuscles: [],
    needs: equipment === 'bodyweight' ? [] : [equipment],
    pattern: 'other',
    compound: false,
    minLevel: 'beginner',
    highImpact: false,
    intervalSafe: true,
    perSide: false,
    timed: false,
    loadsSpine: false,
    videoUrl: '',
    thumbUrl: '',
    cues: [],
    retired: deletedAt !== undefined,
  }
}

export function buildLibrary(exercises: readonly Exercise[], own: readonly OwnExercise[] = []): ExerciseLibrary {
  return new Map([...exercises, ...own.map(asExercise)].map(exercise => [exercise.id, exercise]))
}

export function exerciseName(library: ExerciseLibrary, id: string): string {
  return library.get(id)?.name ?? 'Unknown exercise'
}

export function hasGearFor(needs: readonly Gear[], gear: readonly Gear[]): boolean {
  return needs.every(piece => gear.includes(piece))
}
