import { shortHash } from './clip-files'
import { MOTIONS } from './motions/all-motions'
import { sceneFor } from './scene'

import type { ExerciseFacts } from '../exercises/define'

/** Changes with an exercise's motion, tint, figure or props, and not with the lighting or the encoder. */
export function fingerprintOf(exercise: ExerciseFacts): string {
  const scene = sceneFor(exercise)
  const shapes = scene.shapesAt(scene.turningPoint).map(({ points, surface }) => [
    points.reduce((sum, value) => sum + value, 0),
    surface.tint?.strength.reduce((sum, value) => sum + value, 0),
  ])
  // Rounding keeps it the same on every processor.
  const rounded = (_: string, value: unknown): unknown => typeof value === 'number' ? value.toFixed(2) : value
  return shortHash(JSON.stringify([MOTIONS[exercise.id], shapes], rounded))
}
