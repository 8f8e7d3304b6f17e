import { add, between, cos, direction, frameOf, offset, scale, sin, WORLD } from '../rig/space'
import { ball, cord, rod, tubing } from './solids'

import type { Shape } from '../render/surface'
import type { Skeleton } from '../rig/skeleton'
import type { Vec } from '../rig/space'
import type { Prop } from './solids'

export function betweenHands({ arms }: Skeleton): Vec {
  return between(arms[0].grip, arms[1].grip)
}

/** `plate` is the plates' radius: 22.5 stands a bar at its height on the floor. */
export function barbell(plate = 17, middleOf: (body: Skeleton) => Vec = betweenHands): Prop {
  return ({ body }) => {
    const along = (reach: number): Vec => add(middleOf(body), WORLD.side, reach)
    const end = (sign: number): Shape[] => [
      rod(along(sign * 62), along(sign * 88), 2.4, 'steel'),
      rod(along(sign * 66), along(sign * 71), plate, 'iron'),
      rod(along(sign * 71), along(sign * 74.5), plate * 0.68, 'iron'),
      rod(along(sign * 74.5), along(sign * 77.5), 4, 'steel'),
    ]
    return [rod(along(-64), along(64), 1.5, 'steel'), ...end(-1), ...end(1)]
  }
}

export function dumbbellAt(middle: Vec, axis: Vec): Shape[] {
  const along = (reach: number): Vec => add(middle, axis, reach)
  return [
    rod(along(-15.6), along(15.6), 1.6, 'steel'),
    ...[-1, 1].flatMap(sign => [
      rod(along(sign * 7), along(sign * 11.5), 7.2, 'iron'),
      rod(along(sign * 11.5), along(sign * 15), 5.8, 'iron'),
    ]),
  ]
}

export const dumbbells: Prop = ({ body }) =>
  body.arms.flatMap(({ grip, wrist }) => dumbbellAt(grip, wrist.frame.forward))

export const rightDumbbell: Prop = ({ body }) => dumbbellAt(body.arms[1].grip, body.arms[1].wrist.frame.forward)

export const crosswiseDumbbell: Prop = ({ body }) => dumbbellAt(betweenHands(body), WORLD.side)

/** Which way a weight hangs from both hands. */
type Hang = (body: Skeleton) => Vec

export const downwards: Hang = () => [0, -1, 0]
export const beyondHands: Hang = body =>
  direction(between(body.arms[0].elbow.at, body.arms[1].elbow.at), betweenHands(body))

/** One dumbbell held by its end in both hands. */
export function cuppedDumbbell(hang: Hang): Prop {
  return ({ body }) => dumbbellAt(add(betweenHands(body), hang(body), 4), hang(body))
}

function kettlebellAt(handle: Vec, down: Vec, along: Vec): Shape[] {
  const joint = { at: handle, frame: frameOf(down, along) }
  const horns: Vec[] = [[-6, 12, 0], [-8.5, 3, 0], [-6, 0, 0], [6, 0, 0], [8.5, 3, 0], [6, 12, 0]]
  return [
    ball(offset(joint, [0, 17, 0]), 10.5, 'iron'),
    ...tubing(horns.map(point => offset(joint, point)), 1.7, 'iron'),
  ]
}

/** `rise` lifts the handle above the hands, for a bell held by its horns. */
export function kettlebell(hang: Hang, rise = 0): Prop {
  return ({ body }) => kettlebellAt(add(betweenHands(body), hang(body), -rise), hang(body), WORLD.side)
}

export const hangingKettlebell: Prop = ({ body }) => kettlebellAt(body.arms[1].grip, [0, -1, 0], WORLD.forward)

/** Resting on the back of the right forearm. */
export const rackedKettlebell: Prop = ({ body }) => {
  const { grip, wrist } = body.arms[1]
  return kettlebellAt(grip, direction(grip, offset(wrist, [0, 4, 13])), wrist.frame.forward)
}

export function band(path: (body: Skeleton) => Vec[]): Prop {
  return ({ body }) => tubing(path(body), 1, 'band')
}

export const bandBetweenHands = band(({ arms }) => [arms[0].grip, arms[1].grip])

export const bandUnderFeet = band(({ arms, legs }) => {
  const [left, right] = legs.map(({ ankle }) => offset(ankle, [7, -7.5, 5.5]))
  return [arms[0].grip, left!, right!, arms[1].grip]
})

export const bandRoundThighs: Prop = ({ body }) => {
  const loop = body.legs.map(({ hip }) =>
    [-90, -45, 0, 45, 90].map(angle => offset(hip, [7 * sin(angle), -34, 7 * cos(angle)])))
  const path = [...loop[0]!, ...loop[1]!.reverse()]
  return tubing([...path, path[0]!], 1.3, 'band')
}

/** Turns once a loop, and passes under the feet half way. */
export const skippingRope: Prop = ({ body, progress }) => {
  const [left, right] = body.arms.map(({ grip }) => grip)
  const swing: Vec = [85 * sin(360 * progress), 96 * cos(360 * progress), 0]
  const curve = (share: number): Vec => add(
    between(left!, right!, (1 - cos(180 * share)) / 2),
    scale(swing, sin(180 * share)),
  )
  return [cord(curve, [cos(360 * progress), -sin(360 * progress), 0], 0.7, 'band')]
}
