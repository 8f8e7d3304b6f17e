import { clamp, mix } from '../rig/space'
import { floorPointAt, project } from './camera'
import { BACKDROP } from './palette'
import { scanTriangle } from './raster'
import { eachTriangle } from './surface'

import type { Camera, Size } from './camera'
import type { Shape } from './surface'

/** Shadows are soft, so they are worked out at this many pixels a cell. */
const CELL = 4
/** The height, in centimetres, at which a shadow has lost most of its strength. */
const SHADOW_FADE = 55

export function paintBackdrop(camera: Camera, { width, height }: Size, floorRadius: number): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(width * height * 3)
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [pixel % width, Math.floor(pixel / width)]
    const [forward, , side] = floorPointAt(camera, x, y)
    const fromMiddle = Math.hypot(forward - camera.focus[0], side - camera.focus[2])
    const pool = clamp(2.2 * (1 - fromMiddle / floorRadius))
    for (let channel = 0; channel < 3; channel++) {
      pixels[pixel * 3 + channel] = mix(BACKDROP.wall[channel]!, BACKDROP.floor[channel]!, pool ** 2 * (3 - 2 * pool))
    }
  }
  return pixels
}

function blur(cells: Float32Array, stride: number): Float32Array {
  const blurred = new Float32Array(cells.length)
  for (let cell = 2 * stride; cell < cells.length - 2 * stride; cell++) {
    const near = cells[cell - stride]! + cells[cell]! + cells[cell + stride]!
    blurred[cell] = (2 * near + cells[cell - 2 * stride]! + cells[cell + 2 * stride]!) / 8
  }
  return blurred
}

/** Gives how much of the light reaches the floor at a pixel. */
export function castShadows(shapes: Shape[], camera: Camera, size: Size): (x: number, y: number) => number {
  const grid = { width: Math.ceil(size.width / CELL) + 1, height: Math.ceil(size.height / CELL) + 4 }
  const coarse: Camera = {
    ...camera,
    zoom: camera.zoom / CELL,
    centre: [camera.centre[0] / CELL, camera.centre[1] / CELL],
  }
  const sharp = new Float32Array(grid.width * grid.height)
  for (const { surface, points } of shapes.filter(shape => shape.surface.rings[0]!.material !== 'mat')) {
    const flattened = project(coarse, points.map((value, index) => index % 3 === 1 ? 0 : value))
    let strength = 0
    const darken = (cell: number): void => {
      sharp[cell] = Math.max(sharp[cell]!, strength)
    }
    eachTriangle(surface, (a, b, c) => {
      strength = 0.2 + 0.45 * Math.exp(-Math.max(0, points[a * 3 + 1]!) / SHADOW_FADE)
      scanTriangle(grid, flattened, [a, b, c], darken)
    })
  }
  const cells = blur(blur(blur(sharp, 1), 1), grid.width)
  return (x, y) => {
    const cell = Math.floor(y / CELL) * grid.width + Math.floor(x / CELL)
    const along = x % CELL / CELL
    const upper = mix(cells[cell]!, cells[cell + 1]!, along)
    return 1 - mix(upper, mix(cells[cell + grid.width]!, cells[cell + grid.width + 1]!, along), y % CELL / CELL)
  }
}
