import { figureShapes, lowerBodyShapes, sculptFlesh, upperBodyShapes } from './figure/figure'
import { MOTIONS } from './motions/all-motions'
import { aimCamera, fitCircle, fitRectangle } from './render/camera'
import { createPainter } from './render/painter'
import { solveSkeleton } from './rig/skeleton'
import { buildTimeline } from './rig/timeline'

import type { ExerciseFacts } from '../exercises/define'
import type { Effort } from './figure/sculpt'
import type { Motion } from './motion'
import type { Size, View } from './render/camera'
import type { Painter } from './render/painter'
import type { Shape } from './render/surface'
import type { Skeleton } from './rig/skeleton'
import type { Muscle } from '@workout-plan/core/model/vocabulary'

/** One exercise's figure and props over one loop. `progress` runs from 0 to 1. */
export interface Scene {
  seconds: number
  /** Where in the loop the figure is furthest from its start, going by the keys. */
  turningPoint: number
  /** The same for two moments that look the same. */
  poseKeyAt: (progress: number) => string
  bodyAt: (progress: number) => Skeleton
  figureAt: (progress: number) => Shape[]
  shapesAt: (progress: number) => Shape[]
  clipPainter: (size: Size) => Painter
  paintThumbnail: (size: Size) => Uint8ClampedArray
}

const THREE_QUARTERS: View = [36, 9]
const HELPER_TINT = 0.42
const FLOOR_RADIUS = 150
const UPPER_BODY: readonly Muscle[] = ['chest', 'back', 'shoulders', 'biceps', 'triceps']
const WHOLE_BODY: readonly Muscle[] = ['quads', 'hamstrings', 'glutes', 'calves', 'core', 'shoulders']

function effortOf({ muscleGroup, secondaryMuscles, pattern }: ExerciseFacts): Effort {
  if (pattern === 'shrug')
    return { trapezius: 1 }
  const isWholeBody = muscleGroup === 'full_body'
  const [main, helping] = isWholeBody ? [secondaryMuscles, WHOLE_BODY] : [[muscleGroup], secondaryMuscles]
  const effort: Effort = Object.fromEntries([
    ...helping.map(muscle => [muscle, HELPER_TINT]),
    ...main.map(muscle => [muscle, 1]),
  ])
  return { ...effort, trapezius: effort.back }
}

/** A small circle has no room for the half of the body that only stands or lies there. */
function closeUpFor({ muscleGroup, pattern, needs }: ExerciseFacts): typeof figureShapes | undefined {
  if (pattern === 'calf_raise')
    return lowerBodyShapes
  return UPPER_BODY.includes(muscleGroup) && needs.length > 0 ? upperBodyShapes : undefined
}

function buildScene(exercise: ExerciseFacts, motion: Motion): Scene {
  const { pin = 'hips', props = [], view = THREE_QUARTERS, poster = motion.keys.length - 1 } = motion
  const { seconds, arrivals, blendAt } = buildTimeline(motion)
  const flesh = sculptFlesh(effortOf(exercise))
  const keyProgress = arrivals.map(second => second / seconds)
  const bodyAt = (progress: number): Skeleton => solveSkeleton(blendAt(progress * seconds), pin)
  const start = bodyAt(0)
  const camera = aimCamera(view, [start.pelvis.at[0], 70, 0])

  function shapesAt(progress: number): Shape[] {
    const body = bodyAt(progress)
    return [...figureShapes(flesh, body), ...props.flatMap(prop => prop({ body, start, progress }))]
  }

  function clipPainter(size: Size): Painter {
    const moments = [...keyProgress, ...Array.from({ length: 8 }, (_, step) => step / 8)]
    return createPainter(fitRectangle(camera, moments.flatMap(shapesAt), size), size, FLOOR_RADIUS)
  }

  function paintThumbnail(size: Size): Uint8ClampedArray {
    const progress = keyProgress[poster]!
    const closeUp = closeUpFor(exercise)
    const subject = (closeUp ?? figureShapes)(flesh, bodyAt(progress))
    const paint = createPainter(fitCircle(camera, subject, size, closeUp ? 0.85 : 0.96), size, FLOOR_RADIUS)
    return paint(shapesAt(progress))
  }

  const poseKeyAt = (progress: number): string =>
    JSON.stringify(bodyAt(progress), (_, value) => typeof value === 'number' ? Math.round(value * 100) : value)
  const figureAt = (progress: number): Shape[] => figureShapes(flesh, bodyAt(progress))
  const turningPoint = motion.cycle ? 0.5 : keyProgress[motion.keys.length - 1]!
  return { seconds, turningPoint, poseKeyAt, bodyAt, figureAt, shapesAt, clipPainter, paintThumbnail }
}

export function sceneFor(exercise: ExerciseFacts): Scene {
  const motion = MOTIONS[exercise.id]
  if (!motion)
    throw new Error(`${exercise.id} has no motion: add one under src/clips/motions`)
  return buildScene(exercise, motion)
}
