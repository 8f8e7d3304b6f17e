import { arcPath, backdrop, box, centredBox, disc, HEIGHT, linePath, onCircle, repeat, stroke, WIDTH } from './shapes'

import type { Point } from './shapes'

// Each subject sits in the middle, so that a square crop in a list still shows it.
const CENTRE: Point = [WIDTH / 2, HEIGHT / 2]
const [WHITE, INK, AMBER, BLUE] = ['#FFFFFF', '#0B1220', '#F59E0B', '#2563EB']

function loadedBar(): string {
  const plates = [[410, 430, INK], [500, 430, INK], [590, 320, WHITE]] as const
  return [
    backdrop('#3B82F6', '#1E3A8A'),
    disc(CENTRE, 420, '#FFFFFF12'),
    box([-20, 320], [340, 36], '#CBD5E1'),
    repeat(16, index => stroke(linePath([index * 16, 352], [index * 16 + 14, 324]), '#94A3B8', 3)),
    box([320, 308], [500, 60], '#E2E8F0'),
    box([320, 310], [494, 14], WHITE, 7),
    centredBox([340, 338], [46, 112], '#94A3B8'),
    ...plates.map(([x, height, fill]) => centredBox([x, 338], [80, height], fill, 26)
      + centredBox([x - 18, 338], [8, height - 80], '#64748B66', 4)),
    centredBox([745, 338], [52, 200], AMBER, 18),
    centredBox([734, 338], [7, 144], '#FDE68A', 4),
    stroke('M712 170h66M745 137v66', AMBER, 18),
    repeat(3, index => stroke(`M${896 + index * 52} 308l-28 30l28 30`, `#FFFFFF${['CC', '77', '33'][index]}`, 12)),
  ].join('')
}

function stopwatch(): string {
  const dial: Point = [600, 368]
  return [
    backdrop('#0F766E', '#042F2E'),
    repeat(4, index => disc(dial, 320 + index * 95, '#FFFFFF08')),
    centredBox([600, 126], [44, 60], '#5EEAD4', 4),
    centredBox([600, 92], [116, 42], WHITE, 16),
    stroke(linePath(onCircle(dial, 230, 0.125), onCircle(dial, 268, 0.125)), '#5EEAD4', 44, 'butt'),
    disc(dial, 232, WHITE),
    disc(dial, 204, '#F0FDFA'),
    stroke(arcPath(dial, 76, 0, 0.36), '#5EEAD4', 152, 'butt'),
    repeat(60, (tick) => {
      const path = linePath(onCircle(dial, tick % 5 ? 182 : 168, tick / 60), onCircle(dial, 192, tick / 60))
      return stroke(path, '#134E4A', tick % 5 ? 3 : 8)
    }),
    stroke(linePath(onCircle(dial, -34, 0.36), onCircle(dial, 152, 0.36)), INK, 14),
    disc(dial, 22, INK),
    disc(dial, 8, AMBER),
  ].join('')
}

function eightRounds(): string {
  return [
    backdrop('#27272A', '#09090B'),
    stroke('M0 338H120l22 -34l26 70l30 -150l34 210l26 -96H330', '#EF444466', 8),
    stroke('M870 338h62l22 -50l26 100l30 -200l34 280l26 -130H1200', '#EF444466', 8),
    repeat(8, round => stroke(arcPath(CENTRE, 222, round / 8, (round + 0.62) / 8), '#EF4444', 64, 'butt')
      + stroke(arcPath(CENTRE, 222, (round + 0.67) / 8, (round + 0.95) / 8), '#52525B', 30, 'butt')),
    `<path d="M628 218L522 358h66l-18 100l108 -142h-68z" fill="${AMBER}" stroke="${AMBER}" stroke-width="14"
      stroke-linejoin="round"/>`,
  ].join('')
}

function dumbbell([x, y]: Point, size: number, fill: string): string {
  const end = (side: number): string => centredBox([x + side * (62 + size * 0.2), y], [size * 0.4, size], fill, 16)
    + centredBox([x + side * (67 + size * 0.53), y], [size * 0.26, size * 0.68], fill, 12)
  return centredBox([x, y], [170 + size * 1.32, 26], '#FFFBEB', 8) + end(-1) + end(1)
}

function threeDumbbells(): string {
  return [
    backdrop('#FBBF24', '#EA580C'),
    repeat(3, index => disc([600, 760], 420 + index * 150, '#FFFFFF17')),
    dumbbell([600, 134], 92, WHITE),
    dumbbell([600, 286], 146, '#9A3412'),
    dumbbell([600, 490], 204, INK),
  ].join('')
}

function weightTrend(): string {
  const swings = [10, -52, 34, -22, 66, -8, -62, 28, 54, -40, 12, -56, 44, -14, 30]
  const trend = (x: number): number => 180 + x * 0.26
  const days = swings.map((swing, day): Point => [40 + day * 80, trend(40 + day * 80) + swing * 1.5])
  return [
    backdrop('#EDE9FE', '#C4B5FD'),
    repeat(5, row => stroke(`M0 ${98 + row * 120}H${WIDTH}`, '#7C3AED1F', 3)),
    stroke(linePath(...days), '#8B5CF6', 5),
    ...days.map(day => disc(day, 13, '#8B5CF6') + disc(day, 6, WHITE)),
    stroke(linePath([0, trend(0)], [WIDTH, trend(WIDTH)]), '#4C1D95', 14),
    centredBox([600, 356], [400, 400], '#4C1D9533', 76),
    centredBox(CENTRE, [400, 400], WHITE, 76),
    stroke(arcPath([600, 330], 116, -0.13, 0.13), '#4C1D95', 84),
    repeat(7, (tick) => {
      const turns = (tick - 3) * 0.042
      return stroke(linePath(onCircle([600, 330], 122, turns), onCircle([600, 330], 140, turns)), '#DDD6FE', 5)
    }),
    stroke(linePath(onCircle([600, 330], 84, -0.02), onCircle([600, 330], 132, -0.02)), AMBER, 10),
    repeat(2, side => centredBox([520 + side * 160, 416], [96, 164], '#EDE9FE', 48)),
  ].join('')
}

function calendarWithGap(): string {
  const tick = ([x, y]: Point): string => stroke(`M${x - 11} ${y}l8 8l14 -16`, WHITE, 6)
  const day = (index: number): string => {
    const at: Point = [384 + (index % 7) * 72, 266 + Math.floor(index / 7) * 82]
    if (index === 25)
      return disc(at, 44, '#2563EB33') + disc(at, 32, BLUE) + tick(at)
    return [0, 2, 4, 7].includes(index) ? disc(at, 27, '#15803D') + tick(at) : disc(at, 9, '#D4D4D8')
  }
  return [
    backdrop('#86EFAC', '#16A34A'),
    disc([130, 620], 300, '#FFFFFF1F'),
    disc([1090, 60], 260, '#FFFFFF1F'),
    box([320, 126], [560, 470], '#14532D40', 44),
    box([320, 108], [560, 470], WHITE, 44),
    `<path d="M320 204v-52a44 44 0 0 1 44 -44h472a44 44 0 0 1 44 44v52z" fill="#14532D"/>`,
    repeat(2, side => centredBox([450 + side * 300, 112], [26, 76], WHITE, 13)),
    repeat(28, day),
  ].join('')
}

/** SVG elements, by the id of their article. */
export const PICTURES: Record<string, () => string> = {
  'when-to-add-weight': loadedBar,
  'rest-between-sets': stopwatch,
  'tabata-in-four-minutes': eightRounds,
  'hatfield-explained': threeDumbbells,
  'reading-the-scales': weightTrend,
  'back-after-a-break': calendarWithGap,
}
