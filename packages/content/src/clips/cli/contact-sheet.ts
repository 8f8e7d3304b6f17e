import { Buffer } from 'node:buffer'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import sharp from 'sharp'

import { sceneFor } from '../scene'
import { chooseExercises } from './choose-exercises'

import type { ExerciseFacts } from '../../exercises/define'
import type { Size } from '../render/camera'
import type { OverlayOptions } from 'sharp'

const FRAME = { width: 270, height: 200 }
const THUMBNAIL = { width: 130, height: 130 }
const STRIP_WIDTH = 3 * FRAME.width + THUMBNAIL.width + 10
const [COLUMNS, ROWS] = [2, 7]

function tile(pixels: Uint8ClampedArray, size: Size, left: number, top: number): OverlayOptions {
  return { input: Buffer.from(pixels.buffer), raw: { ...size, channels: 3 }, left, top }
}

/** The start, the way to the furthest point, that point, and the thumbnail. */
function strip(exercise: ExerciseFacts, index: number): OverlayOptions[] {
  const [left, top] = [index % COLUMNS * STRIP_WIDTH, Math.floor(index / COLUMNS) * (FRAME.height + 2)]
  const scene = sceneFor(exercise)
  const paint = scene.clipPainter(FRAME)
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="20">
    <text x="4" y="14" font-family="sans-serif" font-size="13" fill="#FDE68A">${exercise.id}</text>
  </svg>`
  return [
    ...[0, 0.5, 1].map((share, column) =>
      tile(paint(scene.shapesAt(share * scene.turningPoint)), FRAME, left + column * FRAME.width, top)),
    tile(scene.paintThumbnail(THUMBNAIL), THUMBNAIL, left + 3 * FRAME.width + 2, top + 35),
    { input: Buffer.from(label), left, top },
  ]
}

const { positionals, values } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } })
const exercises = chooseExercises(positionals)
const folder = values.out ?? await mkdtemp(join(tmpdir(), 'contact-sheets-'))

for (let page = 0; page * COLUMNS * ROWS < exercises.length; page++) {
  const shown = exercises.slice(page * COLUMNS * ROWS, (page + 1) * COLUMNS * ROWS)
  const size = { width: COLUMNS * STRIP_WIDTH, height: Math.ceil(shown.length / COLUMNS) * (FRAME.height + 2) }
  const file = join(folder, `sheet-${page + 1}.png`)
  await sharp({ create: { ...size, channels: 3, background: 'black' } }).composite(shown.flatMap(strip)).toFile(file)
  console.log(file)
}
