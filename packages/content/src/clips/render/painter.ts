import { clamp, dot, mix, unit } from '../rig/space'
import { castShadows, paintBackdrop } from './floor'
import { MATERIALS, MUSCLE_TINT } from './palette'
import { createSamples, rasterise } from './raster'

import type { Vec } from '../rig/space'
import type { Camera, Size } from './camera'
import type { Samples } from './raster'
import type { Shape } from './surface'

/** Paints shapes as rows of red, green and blue bytes. */
export type Painter = (shapes: Shape[]) => Uint8ClampedArray

const SURFACES = Object.values(MATERIALS)
const MAT = Object.keys(MATERIALS).indexOf('mat')
const KEY_LIGHT = unit([0.45, 0.7, 0.6])
const GLINT = unit([KEY_LIGHT[0], KEY_LIGHT[1], KEY_LIGHT[2] + 1])
const FILL_LIGHT = unit([-0.85, 0.1, 0.5])
const RIM_LIGHT = unit([-0.8, 0.45, -0.35])
const LIGHT_STEPS = 256
const NEIGHBOURS = [[1, 0], [-1, 0], [0, -1], [0.7, -0.7], [-0.7, -0.7], [0, 1]] as const

/** Diffuse light and shine for every normal that faces the viewer. */
const LIGHTING = Float32Array.from({ length: (LIGHT_STEPS + 1) ** 2 * 2 }, (_, index) => {
  const x = Math.floor(index / 2) % (LIGHT_STEPS + 1) / LIGHT_STEPS * 2 - 1
  const y = Math.floor(index / 2 / (LIGHT_STEPS + 1)) / LIGHT_STEPS * 2 - 1
  const normal: Vec = [x, y, Math.sqrt(Math.max(0, 1 - x * x - y * y))]
  return index % 2 === 0
    ? 0.4 + 0.62 * clamp((dot(normal, KEY_LIGHT) + 0.3) / 1.3) ** 1.25 + 0.22 * clamp(dot(normal, FILL_LIGHT))
    : clamp(dot(normal, GLINT)) ** 24 + 1.1 * clamp(dot(normal, RIM_LIGHT)) ** 2
})

/** Darkens what lies just behind something else, which parts an arm from the chest behind it. */
function openness({ nearness }: Samples, sample: number, steps: number[]): number {
  let hidden = 0
  for (const step of steps)
    hidden += clamp(((nearness[sample + step] ?? 0) - nearness[sample]! - 2.5) / 7)
  return 1 - 0.6 * hidden / steps.length
}

function addSample(sum: Float32Array, samples: Samples, sample: number, light: number): void {
  const { colour, gloss } = SURFACES[samples.material[sample]!]!
  const column = Math.round((samples.normalX[sample]! + 1) * LIGHT_STEPS / 2)
  const row = Math.round((samples.normalY[sample]! + 1) * LIGHT_STEPS / 2)
  const tint = samples.tint[sample]!
  const entry = (row * (LIGHT_STEPS + 1) + column) * 2
  for (let channel = 0; channel < 3; channel++) {
    // A muscle shows through the shorts in the same colour as on skin.
    const bare = mix(colour[channel]!, MATERIALS.skin.colour[channel]!, clamp(tint * 2.5))
    const base = mix(bare, MUSCLE_TINT[channel]!, tint)
    sum[channel]! += (base * LIGHTING[entry]! + 200 * gloss * LIGHTING[entry + 1]!) * light
  }
}

/** Each pixel is the mean of two by two samples. */
export function createPainter(camera: Camera, size: Size, floorRadius: number): Painter {
  const backdrop = paintBackdrop(camera, size, floorRadius)
  const samples = createSamples({ width: size.width * 2, height: size.height * 2 })
  const fine: Camera = { ...camera, zoom: camera.zoom * 2, centre: [camera.centre[0] * 2, camera.centre[1] * 2] }
  const quad = [0, 1, samples.width, samples.width + 1]
  const steps = [0.6, 1.6].flatMap(reach => NEIGHBOURS.map(([x, y]) =>
    Math.round(x * reach * fine.zoom) + Math.round(y * reach * fine.zoom) * samples.width))
  const sum = new Float32Array(3)

  function paintPixel(pixels: Uint8ClampedArray, x: number, y: number, floorLight: number): void {
    let covered = 0
    let light = 0
    sum[0] = sum[1] = sum[2] = 0
    for (let corner = 0; corner < 4; corner++) {
      const sample = 2 * (y * samples.width + x) + quad[corner]!
      if (samples.nearness[sample] === 0)
        continue
      light ||= openness(samples, sample, steps)
      addSample(sum, samples, sample, samples.material[sample] === MAT ? floorLight : light)
      covered++
    }
    if (covered === 0 && floorLight === 1)
      return
    for (let channel = 0; channel < 3; channel++) {
      const index = (y * size.width + x) * 3 + channel
      pixels[index] = (sum[channel]! + backdrop[index]! * floorLight * (4 - covered)) / 4
    }
  }

  return (shapes) => {
    const { left, right, top } = rasterise(samples, shapes, fine)
    const floorLightAt = castShadows(shapes, camera, size)
    const pixels = backdrop.slice()
    const [from, to] = [Math.max(0, Math.floor(left / 2) - 32), Math.min(size.width, right / 2 + 32)]
    for (let y = Math.max(0, Math.floor(top / 2)); y < size.height; y++) {
      for (let x = from; x < to; x++)
        paintPixel(pixels, x, y, floorLightAt(x, y))
    }
    return pixels
  }
}
