import { MUSCLE_LABELS } from '../model/labels'

import type { Range } from '../model/limits'
import type { Goal, Level, Muscle } from '../model/vocabulary'

export const LIFTERS: Record<Level, string> = {
  beginner: 'beginners',
  intermediate: 'intermediate lifters',
  advanced: 'advanced lifters',
}

export const AIMS: Record<Goal, string> = {
  lose_weight: 'losing weight',
  build_muscle: 'building muscle',
  tone: 'toning up',
  fitness: 'getting fitter',
}

export function listOf(words: readonly string[]): string {
  return words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
}

export function spanOf({ min, max }: Range): string {
  return min === max ? `${min}` : `${min}–${max}`
}

export function muscleWord(muscle: Muscle): string {
  return MUSCLE_LABELS[muscle].toLowerCase()
}
