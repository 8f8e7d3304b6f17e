import { cos, handedness, shifted, sin } from '../rig/space'

import type { Joint } from '../rig/space'
import type { Material } from './palette'

/** A cross-section: its height, and its outline as forward and sideways pairs. */
export interface Ring {
  height: number
  outline: (readonly [number, number])[]
  material: Material
}

/** A closed tube of rings from bottom to top. Every shape in a clip is one. */
export interface Surface {
  rings: Ring[]
  /** For each point: positive inside a tinted muscle, and how strong that muscle's tint is. */
  tint?: { inside: Float32Array, strength: Float32Array }
}

/** A surface placed in the room. */
export interface Shape {
  surface: Surface
  points: Float32Array
  /** −1 for a mirror image, whose triangles wind the other way. */
  winding: number
}

export function circle(radius: number, corners: number): Ring['outline'] {
  return Array.from({ length: corners }, (_, index) => {
    const angle = 360 * index / corners
    return [radius * cos(angle), radius * sin(angle)]
  })
}

/** `jointAt` gives each ring's centre and axes, so that a surface can follow a curve. */
export function bendAlong(surface: Surface, jointAt: (height: number) => Joint): Shape {
  const points = new Float32Array(surface.rings.length * surface.rings[0]!.outline.length * 3)
  let next = 0
  for (const { height, outline } of surface.rings) {
    const { at, frame: { forward, side } } = jointAt(height)
    for (const point of outline) {
      for (let axis = 0; axis < 3; axis++)
        points[next++] = at[axis]! + forward[axis]! * point[0] + side[axis]! * point[1]
    }
  }
  return { surface, points, winding: handedness(jointAt(0).frame) }
}

export function place(surface: Surface, joint: Joint): Shape {
  return bendAlong(surface, height => shifted(joint, [0, height, 0]))
}

/** Calls back with the indices of each triangle's corners, and its ring. */
export function eachTriangle({ rings }: Surface, visit: (a: number, b: number, c: number, ring: Ring) => void): void {
  const corners = rings[0]!.outline.length
  for (let row = 0; row < rings.length - 1; row++) {
    for (let column = 0; column < corners; column++) {
      const here = row * corners + column
      const next = row * corners + (column + 1) % corners
      visit(here, here + corners, next, rings[row]!)
      visit(next, here + corners, next + corners, rings[row]!)
    }
  }
}
