import { clamp, dot } from '../rig/space'
import { emptyBounds, project, widen } from './camera'
import { MATERIALS } from './palette'
import { eachTriangle } from './surface'

import type { Vec } from '../rig/space'
import type { Bounds, Camera, Size } from './camera'
import type { Shape } from './surface'

/** What is nearest to the viewer at each sample. A nearness of 0 means nothing. */
export interface Samples extends Size {
  nearness: Float32Array
  /** The surface's normal along the picture's right and top. */
  normalX: Float32Array
  normalY: Float32Array
  tint: Float32Array
  material: Uint8Array
}

const MATERIAL_NUMBERS = Object.fromEntries(Object.keys(MATERIALS).map((name, index) => [name, index]))
const SOFT = Object.values(MATERIALS).map(({ soft }) => soft)
/** Soft surfaces this close, in centimetres, share their shading. */
const MELT = 1.8

export function createSamples({ width, height }: Size): Samples {
  const plane = (): Float32Array => new Float32Array(width * height)
  const material = new Uint8Array(width * height)
  return { width, height, nearness: plane(), normalX: plane(), normalY: plane(), tint: plane(), material }
}

/** Calls back for each pixel inside a triangle, with the weights of its second and third corners. */
export function scanTriangle(
  size: Size,
  points: Float32Array,
  [a, b, c]: Vec,
  visit: (pixel: number, second: number, third: number) => void,
): void {
  const ax = points[a * 3]!
  const ay = points[a * 3 + 1]!
  const bx = points[b * 3]! - ax
  const by = points[b * 3 + 1]! - ay
  const cx = points[c * 3]! - ax
  const cy = points[c * 3 + 1]! - ay
  const perArea = 1 / (bx * cy - by * cx)
  const right = Math.min(size.width - 1, ax + Math.max(0, bx, cx))
  const bottom = Math.min(size.height - 1, ay + Math.max(0, by, cy))
  const left = Math.max(0, Math.ceil(ax + Math.min(0, bx, cx)))
  for (let y = Math.max(0, Math.ceil(ay + Math.min(0, by, cy))); y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const second = ((x - ax) * cy - (y - ay) * cx) * perArea
      const third = ((y - ay) * bx - (x - ax) * by) * perArea
      if (second >= 0 && third >= 0 && second + third <= 1)
        visit(y * size.width + x, second, third)
    }
  }
}

/** Each point's normal along the picture's right and top: the mean of its triangles', weighted by their areas. */
function normalsOf({ surface, points, winding }: Shape, { axes }: Camera): [Float32Array, Float32Array] {
  const sums = new Float32Array(points.length)
  eachTriangle(surface, (a, b, c) => {
    for (let axis = 0; axis < 3; axis++) {
      const u = (axis + 1) % 3
      const v = (axis + 2) % 3
      const area = (points[b * 3 + u]! - points[a * 3 + u]!) * (points[c * 3 + v]! - points[a * 3 + v]!)
        - (points[b * 3 + v]! - points[a * 3 + v]!) * (points[c * 3 + u]! - points[a * 3 + u]!)
      sums[a * 3 + axis]! += area
      sums[b * 3 + axis]! += area
      sums[c * 3 + axis]! += area
    }
  })
  const [rightwards, upwards] = [new Float32Array(points.length / 3), new Float32Array(points.length / 3)]
  for (let point = 0; point < rightwards.length; point++) {
    const normal: Vec = [sums[point * 3]!, sums[point * 3 + 1]!, sums[point * 3 + 2]!]
    const perLength = winding / (Math.sqrt(dot(normal, normal)) + 1e-9)
    rightwards[point] = dot(normal, axes.forward) * perLength
    upwards[point] = dot(normal, axes.up) * perLength
  }
  return [rightwards, upwards]
}

function facesViewer(points: Float32Array, a: number, b: number, c: number): number {
  return (points[b * 3 + 1]! - points[a * 3 + 1]!) * (points[c * 3]! - points[a * 3]!)
    - (points[b * 3]! - points[a * 3]!) * (points[c * 3 + 1]! - points[a * 3 + 1]!)
}

function drawShape(samples: Samples, shape: Shape, points: Float32Array, camera: Camera): void {
  const { nearness, normalX, normalY, tint, material } = samples
  const [rightwards, upwards] = normalsOf(shape, camera)
  const untinted = new Float32Array(rightwards.length)
  const { inside, strength } = shape.surface.tint ?? { inside: untinted, strength: untinted }
  let [a, b, c, own] = [0, 0, 0, 0]

  function drawSample(sample: number, second: number, third: number): void {
    const first = 1 - second - third
    const near = points[a * 3 + 2]! * first + points[b * 3 + 2]! * second + points[c * 3 + 2]! * third
    const lead = near - nearness[sample]!
    const share = SOFT[own] && SOFT[material[sample]!] ? clamp(0.5 + lead / (2 * MELT)) : Number(lead > 0)
    if (share === 0)
      return
    const x = rightwards[a]! * first + rightwards[b]! * second + rightwards[c]! * third
    const y = upwards[a]! * first + upwards[b]! * second + upwards[c]! * third
    normalX[sample]! += (x - normalX[sample]!) * share
    normalY[sample]! += (y - normalY[sample]!) * share
    const colour = strength[a]! * clamp(2 * (inside[a]! * first + inside[b]! * second + inside[c]! * third))
    tint[sample]! += (colour - tint[sample]!) * share
    if (lead > 0) {
      nearness[sample] = near
      material[sample] = own
    }
  }

  eachTriangle(shape.surface, (first, second, third, ring) => {
    if (facesViewer(points, first, second, third) * shape.winding <= 0)
      return
    a = first
    b = second
    c = third
    own = MATERIAL_NUMBERS[ring.material]!
    scanTriangle(samples, points, [a, b, c], drawSample)
  })
}

/** Replaces the samples with these shapes, and tells where they lie. */
export function rasterise(samples: Samples, shapes: Shape[], camera: Camera): Bounds {
  const bounds = emptyBounds()
  samples.nearness.fill(0)
  for (const shape of shapes) {
    const points = project(camera, shape.points)
    widen(bounds, points)
    drawShape(samples, shape, points, camera)
  }
  return bounds
}
