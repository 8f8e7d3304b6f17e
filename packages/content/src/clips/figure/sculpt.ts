import { clamp, cos, sin } from '../rig/space'

import type { Material } from '../render/palette'
import type { Ring, Surface } from '../render/surface'
import type { Muscle } from '@workout-plan/core/model/vocabulary'

/** A height, and how far the flesh reaches there: forward, back and to each side. */
export type Girth = readonly [height: number, front: number, back: number, width: number]

/** The library counts the trapezius as back, but a shrug works it alone. */
type Region = Muscle | 'trapezius'

/** An oval on a part's surface, as centre and radius: in height, and in degrees from the front towards the outside. */
export interface Belly {
  muscle: Region
  height: [number, number]
  around: [number, number]
  swell: number
  /** How much higher it sits at its outer edge than in its middle. */
  slant?: number
}

export interface Part {
  /** From bottom to top. Both ends are rounded off beyond these. */
  girths: Girth[]
  caps: [number, number]
  corners: number
  material: Material
  /** The heights between which shorts cover it. */
  shorts?: [number, number]
  bellies?: Belly[]
}

/** From 0 to 1 for each muscle that works. */
export type Effort = Partial<Record<Region, number>>

const RING_GAP = 1.5
/** Between an ellipse (2) and a rectangle. */
const SQUARENESS = 3.4
const CAP_ANGLES = [18, 36, 54, 72, 90]

function girthAt(girths: Girth[], height: number): Girth {
  const index = clamp(girths.findLastIndex(girth => girth[0] <= height), 0, girths.length - 2)
  const at = (step: number): Girth => girths[clamp(index + step, 0, girths.length - 1)]!
  const span = at(1)[0] - at(0)[0]
  const time = (height - at(0)[0]) / span
  const curve = (column: 1 | 2 | 3): number => {
    const slope = (step: number): number =>
      span * (at(step + 1)[column] - at(step - 1)[column]) / (at(step + 1)[0] - at(step - 1)[0])
    const rise = at(1)[column] - at(0)[column]
    return at(0)[column] + rise * time ** 2 * (3 - 2 * time)
      + slope(0) * time * (1 - time) ** 2 - slope(1) * time ** 2 * (1 - time)
  }
  return [height, curve(1), curve(2), curve(3)]
}

function cap([height, front, back, width]: Girth, depth: number): Girth[] {
  const [middle, half] = [(front - back) / 2, (front + back) / 2]
  return CAP_ANGLES.map(angle =>
    [height + depth * sin(angle), half * cos(angle) + middle, half * cos(angle) - middle, width * cos(angle)])
}

function slices({ girths, caps }: Part): Girth[] {
  const [bottom, top] = [girths[0]!, girths.at(-1)!]
  const count = Math.ceil((top[0] - bottom[0]) / RING_GAP)
  const body = Array.from({ length: count + 1 }, (_, index) =>
    girthAt(girths, bottom[0] + (top[0] - bottom[0]) * index / count))
  return [...cap(bottom, -caps[0]).reverse(), ...body, ...cap(top, caps[1])]
}

/** 1 in the belly's middle, 0 at its edge, negative outside. */
function depthIn({ height, around, slant = 0 }: Belly, at: number, angle: number): number {
  const sideways = ((angle - around[0] + 540) % 360 - 180) / around[1]
  const upwards = (at - height[0] - slant * sideways) / height[1]
  return 1 - (Math.abs(upwards) ** SQUARENESS + Math.abs(sideways) ** SQUARENESS) ** (1 / SQUARENESS)
}

export function sculpt(part: Part, effort: Effort = {}): Surface {
  const { corners, bellies = [], shorts = [0, 0] } = part
  const inside: number[] = []
  const strength: number[] = []

  const rings = slices(part).map(([height, front, back, width]): Ring => ({
    height,
    material: height >= shorts[0] && height < shorts[1] ? 'shorts' : part.material,
    outline: Array.from({ length: corners }, (_, index) => {
      const angle = 360 * index / corners
      const depths = bellies.map(belly => ({ belly, depth: depthIn(belly, height, angle) }))
      const working = depths.filter(({ belly }) => effort[belly.muscle]).sort((a, b) => b.depth - a.depth)[0]
      inside.push(working ? working.depth * working.belly.height[1] : -1)
      strength.push(working ? effort[working.belly.muscle]! : 0)
      const swell = Math.min(1, width / 3)
        * Math.max(0, ...depths.map(({ belly, depth }) => belly.swell * sin(90 * clamp(depth * 1.5))))
      return [(front - back) / 2 + ((front + back) / 2 + swell) * cos(angle), (width + swell) * sin(angle)]
    }),
  }))
  return { rings, tint: { inside: Float32Array.from(inside), strength: Float32Array.from(strength) } }
}
