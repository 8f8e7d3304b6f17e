import { LEVELS } from '../model/vocabulary'
import { hasGearFor } from './library'

import type { Gear, Level } from '../model/vocabulary'
import type { ExerciseLibrary } from './library'
import type { Exercise } from './schema'

export interface SwapNeeds {
  /** What the gym has; everything when missing. */
  gear?: readonly Gear[]
  level?: Level
  /** Exercise ids that the session already uses. */
  exclude?: readonly string[]
  /** It will be done against the clock at full effort. */
  againstClock?: boolean
}

function trainsTheSame(original: Exercise, other: Exercise): boolean {
  if ((original.pattern === 'mobility') !== (other.pattern === 'mobility'))
    return false
  const sameMovement = other.pattern === original.pattern && original.pattern !== 'other'
  return other.muscleGroup === original.muscleGroup
    || (sameMovement && (original.pattern === 'cardio' || other.secondaryMuscles.includes(original.muscleGroup)))
}

function isUsable(other: Exercise, { gear, exclude = [], againstClock }: SwapNeeds): boolean {
  return !other.retired
    && !exclude.includes(other.id)
    && (!gear || hasGearFor(other.needs, gear))
    && (!againstClock || other.intervalSafe)
}

function likeness(original: Exercise, other: Exercise, level: Level = 'advanced'): number {
  const traits: [boolean, number][] = [
    [other.pattern === original.pattern, 40],
    [other.muscleGroup === original.muscleGroup, 30],
    [LEVELS.indexOf(other.minLevel) <= LEVELS.indexOf(level), 25],
    [other.timed === original.timed, 15],
    // The usual reason for a swap is that the equipment is taken. The floor never is.
    [(other.equipment === original.equipment) === (original.equipment === 'bodyweight'), 12],
    [other.compound === original.compound, 10],
    [!other.highImpact || original.highImpact, 8],
    [other.loadKind === original.loadKind, 5],
    [other.equipment !== 'band', 3],
    [other.perSide === original.perSide, 2],
  ]
  const sharedHelpers = other.secondaryMuscles.filter(muscle => original.secondaryMuscles.includes(muscle)).length
  return traits.reduce((score, [holds, points]) => holds ? score + points : score, sharedHelpers)
}

/** What can stand in for an exercise, best first: the same muscle and movement on other equipment. */
export function rankAlternatives(original: Exercise, library: ExerciseLibrary, needs: SwapNeeds = {}): Exercise[] {
  return [...library.values()]
    .filter(other => other.id !== original.id && trainsTheSame(original, other) && isUsable(other, needs))
    .map(other => ({ other, score: likeness(original, other, needs.level) }))
    .sort((a, b) => b.score - a.score || (a.other.name < b.other.name ? -1 : 1))
    .map(({ other }) => other)
}
