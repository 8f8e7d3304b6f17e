import { add, direction, distance, flipped, offset, WORLD } from '../rig/space'
import { betweenHands } from './free-weights'
import { ball, rod, slab, tubing } from './solids'

import type { Shape } from '../render/surface'
import type { Skeleton } from '../rig/skeleton'
import type { Vec } from '../rig/space'
import type { Prop } from './solids'

/** What joins a cable to the body, and the point where the cable ends. */
type Attachment = (body: Skeleton, pulley: Vec) => { end: Vec, shapes: Shape[] }

const PLATES = 10
const PLATES_LEFT = 4

/** A weight stack in its frame. `top` is the middle of the frame's top, and `lift` raises the chosen plates. */
export function tower(top: Vec, lift: number): Shape[] {
  const facesFigure = Math.abs(top[2]) > Math.abs(top[0])
  const along = facesFigure ? WORLD.forward : WORLD.side
  const at = (reach: number, height: number): Vec => add([top[0], height, top[2]], along, reach)
  const plates = Array.from({ length: PLATES }, (_, index) => {
    const height = 6 + index * 4.6 + (index < PLATES_LEFT ? 0 : lift)
    return slab(at(0, height), at(0, height + 4.2), facesFigure ? [28, 12] : [12, 28], 'pad')
  })
  return [
    ...tubing([at(-20, 2.8), at(-20, top[1]), at(20, top[1]), at(20, 2.8), at(-20, 2.8)], 2.8),
    ...[-8, 8].map(reach => rod(at(reach, 3), at(reach, top[1]), 0.7, 'steel')),
    ...plates,
  ]
}

export function straightBar(halfLength: number): Attachment {
  return (body) => {
    const end = betweenHands(body)
    return { end, shapes: [rod(add(end, WORLD.side, -halfLength), add(end, WORLD.side, halfLength), 1.5, 'steel')] }
  }
}

export const rope: Attachment = (body, pulley) => {
  const end = add(betweenHands(body), direction(betweenHands(body), pulley), 20)
  const strand = (grip: Vec): Shape[] =>
    [rod(end, grip, 1.4, 'steel'), ball(add(grip, direction(end, grip), 5), 2.4, 'pad')]
  return { end, shapes: body.arms.flatMap(({ grip }) => strand(grip)) }
}

export function handle(arm: 0 | 1): Attachment {
  return (body, pulley) => {
    const { grip, wrist } = body.arms[arm]
    const end = add(grip, direction(grip, pulley), 12)
    const ends = [-6, 6].map(reach => add(grip, wrist.frame.forward, reach))
    return { end, shapes: tubing([end, ...ends, end], 0.9, 'steel') }
  }
}

export const ankleStrap: Attachment = ({ legs: [, { knee }] }) => ({
  end: offset(knee, [0, -36, 0]),
  shapes: [rod(offset(knee, [0, -39, 0]), offset(knee, [0, -33, 0]), 4.4, 'pad')],
})

/** A cable from a pulley to the body. Its tower stands at `top`, and an arm joins the two. */
export function cable(pulley: Vec, top: Vec, attach: Attachment): Prop {
  return ({ body, start }) => {
    const { end, shapes } = attach(body, pulley)
    const drawn = distance(pulley, end) - distance(pulley, attach(start, pulley).end)
    const mount: Vec = [top[0], pulley[1], top[2]]
    return [
      ...shapes,
      ...tower(top, 4 + Math.max(-4, drawn * 0.6)),
      rod([top[0], 52, top[2]], top, 0.5, 'steel'),
      rod(mount, pulley, 2.4),
      ball(pulley, 4.5, 'iron'),
      rod(pulley, end, 0.55, 'steel'),
    ]
  }
}

export function twinCables(pulley: Vec, top: Vec): Prop[] {
  return [cable(pulley, top, handle(1)), cable(flipped(pulley), flipped(top), handle(0))]
}
