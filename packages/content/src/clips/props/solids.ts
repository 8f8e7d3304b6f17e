import { bendAlong, circle, place } from '../render/surface'
import { cos, direction, distance, frameOf, sin } from '../rig/space'

import type { Material } from '../render/palette'
import type { Ring, Shape } from '../render/surface'
import type { Skeleton } from '../rig/skeleton'
import type { Frame, Joint, Vec } from '../rig/space'

export interface Moment {
  body: Skeleton
  /** The body at the motion's first key, which places whatever stays still. */
  start: Skeleton
  /** How far through the loop, from 0 to 1. */
  progress: number
}

export type Prop = (moment: Moment) => Shape[]

/** Its `side` stays as near to the room's as it can. */
function pointing(up: Vec): Frame {
  return frameOf(up, Math.abs(up[2]) > 0.95 ? [1, 0, 0] : [up[1], -up[0], 0])
}

/** Turns a profile of heights and radii on a lathe. */
export function turnedShape(joint: Joint, profile: (readonly [number, number])[], material: Material): Shape {
  const corners = profile.some(([, radius]) => radius > 7) ? 36 : 14
  const rings = profile.map(([height, radius]) => ({ height, outline: circle(radius, corners), material }))
  return place({ rings }, joint)
}

export function rod(from: Vec, to: Vec, radius: number, material: Material = 'frame'): Shape {
  const span = distance(from, to)
  const edge = Math.min(radius, span) / 5
  return turnedShape({ at: from, frame: pointing(direction(from, to)) }, [
    [0, 0],
    [0, radius - edge],
    [edge, radius],
    [span - edge, radius],
    [span, radius - edge],
    [span, 0],
  ], material)
}

export function ball(at: Vec, radius: number, material: Material): Shape {
  const profile = Array.from({ length: 13 }, (_, step) => [-radius * cos(step * 15), radius * sin(step * 15)] as const)
  return turnedShape({ at, frame: pointing([0, 1, 0]) }, profile, material)
}

/** Straight rods with rounded corners. */
export function tubing(points: Vec[], radius: number, material: Material = 'frame'): Shape[] {
  return [
    ...points.slice(1).map((point, index) => rod(points[index]!, point, radius, material)),
    ...points.slice(1, -1).map(point => ball(point, radius, material)),
  ]
}

/** A box from one end's middle to the other's, with bevelled edges. */
export function slab(from: Vec, to: Vec, [thickness, width]: [number, number], material: Material = 'pad'): Shape {
  const span = distance(from, to)
  const edge = Math.min(1.2, thickness / 4, span / 4)
  const ring = (height: number, inset: number, size = 1): Ring => {
    const [x, z] = [size * (thickness / 2 - inset), size * (width / 2 - inset)]
    const [inX, inZ] = [x - edge * size, z - edge * size]
    const half = [[x, -inZ], [x, 0], [x, inZ], [inX, z], [0, z], [-inX, z]] as const
    return { height, material, outline: [...half, ...half.map(([forward, side]) => [-forward, -side] as const)] }
  }
  const ends = [
    ring(0, edge, 0),
    ring(0, edge),
    ring(edge, 0),
    ring(span - edge, 0),
    ring(span, edge),
    ring(span, edge, 0),
  ]
  return place({ rings: ends }, { at: from, frame: pointing(direction(from, to)) })
}

/** A smooth tube along a curve from 0 to 1 that never heads along `normal`. */
export function cord(curve: (share: number) => Vec, normal: Vec, radius: number, material: Material): Shape {
  const rings = Array.from({ length: 41 }, (_, step) => ({ height: step / 40, outline: circle(radius, 8), material }))
  return bendAlong({ rings }, share => ({
    at: curve(share),
    frame: frameOf(direction(curve(share - 0.005), curve(share + 0.005)), normal),
  }))
}
