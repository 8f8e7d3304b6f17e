import { add, dot, inFrame, roll, WORLD, yaw } from '../rig/space'

import type { Frame, Vec } from '../rig/space'
import type { Shape } from './surface'

/** Degrees: round from the figure's right side (0) to its front (90), and above the level. */
export type View = readonly [around: number, above: number]

export interface Camera {
  /** `forward` is the picture's right, `up` its top, and `side` points at the viewer. */
  axes: Frame
  focus: Vec
  /** Pixels for each centimetre, and the pixel where the focus lands. */
  zoom: number
  centre: readonly [number, number]
}

export interface Size {
  width: number
  height: number
}

export interface Bounds {
  left: number
  right: number
  top: number
  bottom: number
}

const DISTANCE = 750

export function aimCamera([around, above]: View, focus: Vec): Camera {
  return { axes: roll(yaw(WORLD, -around), -above), focus, zoom: 1, centre: [0, 0] }
}

/** Each point becomes x and y in pixels, and a nearness in about centimetres that is linear across the picture. */
export function project({ axes, focus, zoom, centre }: Camera, points: Float32Array): Float32Array {
  const projected = new Float32Array(points.length)
  for (let index = 0; index < points.length; index += 3) {
    const point: Vec = [points[index]! - focus[0], points[index + 1]! - focus[1], points[index + 2]! - focus[2]]
    const perspective = DISTANCE / (DISTANCE - dot(point, axes.side))
    projected[index] = centre[0] + dot(point, axes.forward) * perspective * zoom
    projected[index + 1] = centre[1] - dot(point, axes.up) * perspective * zoom
    projected[index + 2] = DISTANCE * perspective
  }
  return projected
}

/** The point of the floor that a pixel shows; far away above the horizon. */
export function floorPointAt({ axes, focus, zoom, centre }: Camera, x: number, y: number): Vec {
  const eye = add(focus, axes.side, DISTANCE)
  const ray = inFrame(axes, [(x - centre[0]) / zoom, (centre[1] - y) / zoom, -DISTANCE])
  return add(eye, ray, eye[1] / Math.max(1e-3, -ray[1]))
}

export function emptyBounds(): Bounds {
  return { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity }
}

export function widen(bounds: Bounds, projected: Float32Array): Bounds {
  for (let index = 0; index < projected.length; index += 3) {
    bounds.left = Math.min(bounds.left, projected[index]!)
    bounds.right = Math.max(bounds.right, projected[index]!)
    bounds.top = Math.min(bounds.top, projected[index + 1]!)
    bounds.bottom = Math.max(bounds.bottom, projected[index + 1]!)
  }
  return bounds
}

function boundsOf(camera: Camera, shapes: Shape[]): Bounds {
  return shapes.reduce((bounds, { points }) => widen(bounds, project(camera, points)), emptyBounds())
}

function centred(camera: Camera, { left, right, top, bottom }: Bounds, size: Size, zoom: number): Camera {
  return {
    ...camera,
    zoom,
    centre: [(size.width - zoom * (left + right)) / 2, (size.height - zoom * (top + bottom)) / 2],
  }
}

export function fitRectangle(camera: Camera, shapes: Shape[], size: Size): Camera {
  const bounds = boundsOf(camera, shapes)
  const zoom = Math.min(
    0.86 * size.width / (bounds.right - bounds.left),
    0.89 * size.height / (bounds.bottom - bounds.top),
    // A kneeling figure is not blown up to twice the size of a standing one.
    size.height / 135,
  )
  return centred(camera, bounds, size, zoom)
}

/** `fill` is the share of the circle's width that the shapes take. */
export function fitCircle(camera: Camera, shapes: Shape[], size: Size, fill: number): Camera {
  const bounds = boundsOf(camera, shapes)
  const [x, y] = [(bounds.left + bounds.right) / 2, (bounds.top + bounds.bottom) / 2]
  let radius = 0
  for (const projected of shapes.map(({ points }) => project(camera, points))) {
    for (let index = 0; index < projected.length; index += 3)
      radius = Math.max(radius, Math.hypot(projected[index]! - x, projected[index + 1]! - y))
  }
  return centred(camera, bounds, size, fill * size.width / 2 / radius)
}
