import { add, between, distance, flipped, offset, shifted, WORLD } from '../rig/space'
import { tower } from './cables'
import { padBehind, post } from './furniture'
import { rod, slab, tubing } from './solids'

import type { Shape } from '../render/surface'
import type { Arm } from '../rig/arm'
import type { Skeleton } from '../rig/skeleton'
import type { Joint, Vec } from '../rig/space'
import type { Prop } from './solids'

/** The right-hand one and its mirror image. */
function bothSides(points: Vec[], radius = 2.4): Shape[] {
  return [...tubing(points, radius), ...tubing(points.map(flipped), radius)]
}

function middleOf({ at, frame }: Joint): Joint {
  return { at: [at[0], at[1], 0], frame }
}

function roller([x, y]: Vec, radius = 5.5): Shape {
  return rod([x, y, -22], [x, y, 22], radius, 'pad')
}

function handleIn({ grip, wrist }: Arm): Shape {
  return rod(add(grip, wrist.frame.forward, -8), add(grip, wrist.frame.forward, 8), 1.8, 'pad')
}

function loadedPeg([x, y]: Vec, reach: number): Shape[] {
  return [
    rod([x, y, -reach - 14], [x, y, reach + 14], 2.4, 'steel'),
    ...[-reach - 5, reach].map(z => rod([x, y, z], [x, y, z + 5], 17, 'iron')),
  ]
}

/** A weight stack that rises as a point of the body travels. */
export function stack(top: Vec, driver: (body: Skeleton) => Vec): Prop {
  return ({ body, start }) => tower(top, 2 + 0.5 * distance(driver(body), driver(start)))
}

export const rightHand = ({ arms }: Skeleton): Vec => arms[1].grip
export const rightAnkle = ({ legs }: Skeleton): Vec => legs[1].ankle.at
export const rightKnee = ({ legs }: Skeleton): Vec => legs[1].knee.at

/** Two arms from pivots to the hands, with their stack. `hanging` ones reach out level and then drop. */
export function levers(pivot: Vec, top: Vec, hanging = false): Prop[] {
  const arms: Prop = ({ body }) => {
    const { grip, wrist: { frame: { forward } } } = body.arms[1]
    const end = add(grip, forward, 8 * Math.sign(forward[1] + 2 * forward[2]))
    const corner: Vec[] = hanging ? [[end[0], pivot[1], end[2]]] : []
    return [
      ...body.arms.map(handleIn),
      ...bothSides([pivot, ...corner, end], 1.9),
      rod(flipped(pivot), pivot, 2.8),
      rod([pivot[0], pivot[1], 0], add(top, [0, 0.1, 0]), 2.8),
    ]
  }
  return [arms, stack(top, rightHand)]
}

export const sideHandles: Prop = ({ start }) => start.arms.flatMap(arm =>
  [handleIn(arm), rod(offset(arm.wrist, [7, -7, 0]), add(middleOf(arm.wrist).at, [4, -8, 0]), 1.5)])

/** A roller on the shins' front (1) or back (−1), which swings about the knees. */
export function shinRoller(face: 1 | -1): Prop {
  return ({ body }) => {
    const { knee } = body.legs[0]
    const [x, y] = offset(knee, [9 * face, -35, 0])
    const pivot: Vec = [knee.at[0], knee.at[1], -26]
    return [roller([x, y, 0]), ...tubing([pivot, [x, y, -26], [x, y, 24]], 2), ...post(pivot, [18, 0, 0])]
  }
}

export const thighRoller: Prop = ({ start }) => {
  const at = offset(start.legs[1].hip, [12, -32, 0])
  return [roller(at), ...post([at[0] + 4, at[1], 0])]
}

export const kneePads: Prop = ({ body }) => body.legs.flatMap(({ hip, ankle }) => [
  rod(offset(hip, [0, -36, 6]), offset(hip, [0, -36, 11]), 9, 'pad'),
  ...tubing([offset(hip, [-14, 0, 0]), offset(hip, [-14, -30, 12]), offset(hip, [0, -36, 12])], 1.8),
  ...tubing([offset(hip, [-14, -30, 12]), offset(ankle, [5, -10, 9]), offset(ankle, [5, -10, -6])], 1.8),
])

/** A plate under both soles, on a post. */
export const footplate: Prop = ({ start }) => {
  const sole = { at: middleOf(start.legs[1].ankle).at, frame: start.legs[1].ankle.frame }
  const [heel, toe] = [-12, 26].map(reach => middleOf(shifted(sole, [reach, -9.5, 0])).at)
  return [slab(heel!, toe!, [3, 52], 'frame'), ...post(add(between(heel!, toe!), [0, -2, 0]))]
}

export const legPressSled: Prop = ({ body }) => {
  const sole = middleOf(body.legs[1].ankle)
  const [heel, toe] = [-18, 32].map(reach => offset(sole, [reach, -9.5, 0]))
  const rail: Vec[] = [[10, 2.4, 24], [24, 44, 24], [122, 126, 24], [122, 2.4, 24], [-50, 2.4, 24]]
  const carriage = add(heel!, [22, 2, 0])
  return [
    slab(heel!, toe!, [3, 60], 'frame'),
    slab(add(heel!, [0, -12, 0]), add(heel!, [32, 15, 0]), [8, 44], 'frame'),
    rod(carriage, add(carriage, [0, 24, 0]), 2.6),
    ...loadedPeg(add(carriage, [4, 24, 0]), 32),
    ...bothSides(rail),
  ]
}

function shoulderPads({ chest }: Skeleton): Shape[] {
  return [-14, 14].map(z => rod(offset(chest, [-14, 10.5, z]), offset(chest, [12, 10.5, z]), 5, 'pad'))
}

export const hackSled: Prop = ({ body, start }) => {
  const [foot, head] = [-62, 84].map(height => offset(start.pelvis, [-21, height, 15]))
  return [
    padBehind(body.pelvis),
    ...shoulderPads(body),
    ...loadedPeg(offset(body.pelvis, [-32, 34, 0]), 30),
    ...bothSides([foot!, head!, [head![0], 2.4, 15], [60, 2.4, 15]]),
  ]
}

export const calfYoke: Prop = ({ body }) => [
  ...shoulderPads(body),
  ...bothSides([offset(body.chest, [10, 11, 14]), [78, 166, 14]]),
  ...body.arms.map(handleIn),
  slab([17, 0, 0], [17, 12, 0], [14, 52], 'frame'),
]

/** The counterweighted pad under the knees, and the handles, both from a tower ahead. */
export function assistance(top: Vec): Prop {
  return ({ body, start }) => {
    const knees = add(middleOf(body.legs[1].knee).at, [0, -8.5, 0])
    const [x, y, z] = start.arms[1].grip
    return [
      slab(add(knees, [-28, 0, 0]), add(knees, [10, 0, 0]), [7, 40]),
      ...bothSides([add(knees, [6, -2, 17]), [top[0], knees[1] - 2, 20]], 2),
      ...bothSides([[x, y, z - 9], [x, y, z + 8], [top[0], y, 20]], 1.9),
      ...tower(top, 40 - 0.6 * Math.abs(body.pelvis.at[1] - Math.min(start.pelvis.at[1], 95))),
    ]
  }
}

export const romanChair: Prop = ({ start }) => {
  const hip = middleOf(start.legs[1].hip)
  const ankles = offset(start.legs[1].knee, [-9, -34, 0])
  const spine = [offset(hip, [17, -16, 0]), offset(hip, [17, -96, 0])] as const
  return [
    slab(offset(hip, [11.5, -8, 0]), offset(hip, [11.5, -32, 0]), [7, 40]),
    roller(ankles, 5),
    rod([ankles[0], ankles[1], 0], between(...spine, 0.76), 2),
    rod(...spine, 2.8),
    ...post(add(spine[0], WORLD.up, -1)),
  ]
}
