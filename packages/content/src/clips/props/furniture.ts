import { add, between, flipped, offset } from '../rig/space'
import { betweenHands } from './free-weights'
import { rod, slab, tubing } from './solids'

import type { Shape } from '../render/surface'
import type { Joint, Vec } from '../rig/space'
import type { Prop } from './solids'

const BENCH_TOP = 44

/** An upright from the floor to a point, on a foot that lies across the room or along it. */
export function post([x, y, z]: Vec, spread: Vec = [0, 0, 22]): Shape[] {
  const base: Vec = [x, 2, z]
  return [slab(base, [x, y, z], [5, 5], 'frame'), slab(add(base, spread, -1), add(base, spread), [4, 4], 'frame')]
}

/** A level pad on two legs, from one end of its top to the other. */
export function bench(from: Vec, to: Vec): Prop {
  const [near, far] = [add(from, [0, -3.5, 0]), add(to, [0, -3.5, 0])]
  const isCrosswise = from[0] === to[0]
  return () => [
    slab(near, far, isCrosswise ? [30, 7] : [7, 28]),
    ...[0.12, 0.88].flatMap(share => post(between(near, far, share), isCrosswise ? [17, 0, 0] : undefined)),
  ]
}

export const flatBench = bench([-88, BENCH_TOP, 0], [18, BENCH_TOP, 0])

export function crossBench(x: number): Prop {
  return bench([x, BENCH_TOP, -52], [x, BENCH_TOP, 52])
}

export const seat: Prop = ({ start }) => {
  const top = add(start.pelvis.at, [0, -12.5, 0])
  return [slab(add(top, [-12, 0, 0]), add(top, [28, 0, 0]), [7, 34]), ...post(add(top, [6, 0, 0]))]
}

export function padBehind(pelvis: Joint): Shape {
  return slab(offset(pelvis, [-14, -4, 0]), offset(pelvis, [-14, 80, 0]), [7, 28])
}

export const backrest: Prop = ({ start }) => [padBehind(start.pelvis), ...post(offset(start.pelvis, [-19, 40, 0]))]

export const chestPad: Prop = ({ start: { pelvis } }) => [
  slab(offset(pelvis, [15, 10, 0]), offset(pelvis, [15, 48, 0]), [7, 24]),
  ...post(offset(pelvis, [20, 28, 0])),
]

/** Two uprights with hooks, behind a bench. */
export function uprights(x: number, height: number): Prop {
  return () => [-54, 54].flatMap(z => [
    ...post([x, height + 10, z], [22, 0, 0]),
    ...tubing([[x, height - 4, z], [x + 9, height - 4, z], [x + 10, height + 1, z]], 1.3),
  ])
}

/** A bar on two uprights, where the hands first are. `setBack` moves the uprights out of the way. */
export function fixedBar(setBack: number): Prop {
  return ({ start }) => {
    const end = add(betweenHands(start), [0, 0, 56])
    const top = add(end, [setBack, 4, 0])
    return [
      rod(flipped(end), end, 1.7, 'steel'),
      ...[[end, top], [flipped(end), flipped(top)]].flatMap(([tip, head]) =>
        [rod(tip!, head!, 2.4), ...post(head!, [26, 0, 0])]),
    ]
  }
}

export const dipBars: Prop = ({ start }) => start.arms.flatMap(({ grip: [x, y, z] }) => [
  ...tubing([[x - 30, y, z], [x + 42, y, z], [x + 50, y - 8, z], [x + 50, 2, z], [x - 40, 2, z]], 2.2),
])

export function wall(x: number): Prop {
  return () => [slab([x + 3 * Math.sign(x), 0, 0], [x + 3 * Math.sign(x), 185, 0], [6, 100], 'wall')]
}

export const sideWall: Prop = () => [slab([0, 0, -68], [0, 185, -68], [110, 6], 'wall')]

/** Lies under the figure, along its body. */
export const mat: Prop = ({ start: { pelvis, neck, arms, legs } }) => {
  const points = [offset(neck, [0, 28, 0]), ...arms.map(arm => arm.grip), ...legs.map(leg => leg.ball.at)]
  const isCrosswise = Math.abs(pelvis.frame.up[2]) > 0.7
  const reaches = points.map(point => point[isCrosswise ? 2 : 0])
  const [least, most] = [Math.min(...reaches), Math.max(...reaches)]
  const half = Math.max(85, (most - least) / 2 + 12)
  const [from, to] = [(least + most) / 2 - half, (least + most) / 2 + half]
  return isCrosswise
    ? [slab([8, -0.6, from], [8, -0.6, to], [72, 1.2], 'mat')]
    : [slab([from, -0.6, 0], [to, -0.6, 0], [1.2, 76], 'mat')]
}

export const towel: Prop = ({ body }) => {
  const [x] = body.legs[0].ankle.at
  return [slab([x - 10, 0, 0], [x + 14, 0, 0], [1.4, 44], 'band')]
}
