import { add, flipped, offset } from '../rig/space'
import { straightBar } from './cables'
import { post } from './furniture'
import { rod, slab, tubing } from './solids'

import type { Shape } from '../render/surface'
import type { Vec } from '../rig/space'
import type { Prop } from './solids'

export const CRANK: Vec = [22, 30, 0]
export const TREADMILL = { height: 20, slope: 8 }

function flywheel(at: Vec, radius: number, half: number): Shape[] {
  return [
    rod(add(at, [0, 0, -half]), add(at, [0, 0, half]), radius, 'iron'),
    rod(add(at, [0, 0, -half - 1]), add(at, [0, 0, half + 1]), radius * 0.6, 'pad'),
  ]
}

export const bike: Prop = ({ body, start }) => {
  const saddle = add(start.pelvis.at, [-1, -11, 0])
  const [x, y] = start.arms[1].grip
  const cranks = body.legs.flatMap(({ ball }) => {
    const pedal = offset(ball, [0, -1.5, 0])
    const z = Math.sign(pedal[2]) * 6
    return tubing([add(CRANK, [0, 0, z]), [pedal[0], pedal[1], z], add(pedal, [0, 0, z])], 1.5, 'steel')
  })
  return [
    slab(add(saddle, [-12, 0, 0]), add(saddle, [14, 0, 0]), [5, 15]),
    ...tubing([saddle, CRANK, [58, 72, 0], [x - 4, y - 8, 0], [x, y, 0]], 3.2),
    ...tubing([[-22, 3, 0], CRANK], 3.2),
    ...tubing([[58, 72, 0], [84, 3, 0]], 3.2),
    ...[-22, 84].map(at => rod([at, 3, -26], [at, 3, 26], 3)),
    rod([x, y, -28], [x, y, 28], 1.8, 'pad'),
    ...flywheel([72, 32, 0], 24, 3.5),
    ...flywheel(CRANK, 10, 4),
    ...cranks,
  ]
}

export const rower: Prop = ({ body }) => {
  const wheel: Vec = [108, 44, 0]
  const { end, shapes } = straightBar(26)(body, wheel)
  const seat = add(body.pelvis.at, [2, -12, 0])
  return [
    slab([-58, 22, 0], [72, 22, 0], [6, 9], 'steel'),
    slab(add(seat, [-14, 0, 0]), add(seat, [14, 0, 0]), [6, 30]),
    ...tubing([[72, 22, 0], wheel, [88, 92, 0]], 2.6),
    slab([87, 88, 0], [89, 104, 0], [3, 18]),
    ...post([-52, 20, 0]),
    ...post(wheel),
    ...flywheel(wheel, 24, 9),
    rod(add(wheel, [-8, 20, 0]), end, 0.6, 'steel'),
    ...shapes,
  ]
}

export function treadmillHeight(x: number): number {
  return TREADMILL.height + x * Math.tan(TREADMILL.slope * Math.PI / 180)
}

export const treadmill: Prop = () => {
  const deck = (x: number, depth: number): Vec => [x, treadmillHeight(x) - depth, 0]
  const rail: Vec[] = [[74, 3, 34], [62, 128, 34], [22, 120, 34]]
  return [
    slab(deck(-76, 1.5), deck(72, 1.5), [3, 52]),
    slab(deck(-80, 5), deck(80, 5), [7, 68], 'frame'),
    ...tubing(rail, 2.6),
    ...tubing(rail.map(flipped), 2.6),
    slab([58, 124, 0], [72, 146, 0], [5, 68]),
  ]
}
