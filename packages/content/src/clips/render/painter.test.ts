import { expect, it } from 'vitest'

import { ball, rod } from '../props/solids'
import { aimCamera, fitRectangle } from './camera'
import { createPainter } from './painter'
import { BACKDROP } from './palette'

const SIZE = { width: 90, height: 60 }

const colourAt = (pixels, x, y) => [...pixels.subarray((y * SIZE.width + x) * 3, (y * SIZE.width + x + 1) * 3)]
const isOrange = ([red, , blue]) => red > blue + 80

it('shows what is nearest at each pixel, in whichever order it is drawn', () => {
  // The rod starts in front of the ball and ends behind it.
  const shapes = [ball([0, 100, 0], 50, 'steel'), rod([-40, 100, 90], [40, 100, -90], 8, 'band')]
  const paint = createPainter(fitRectangle(aimCamera([0, 0], [0, 100, 0]), shapes, SIZE), SIZE, 100)
  const pixels = paint(shapes)

  expect(isOrange(colourAt(pixels, 33, 30))).toBe(true)
  expect(isOrange(colourAt(pixels, 56, 30))).toBe(false)
  expect(colourAt(pixels, 2, 2)).toEqual(BACKDROP.wall)
  expect(paint([...shapes].reverse())).toEqual(pixels)
})
