import { bendAlong, place } from '../render/surface'
import { BONES } from '../rig/bones'
import { add, between, clamp, direction, frameOf, pitch, shifted, unit } from '../rig/space'
import { spineAt } from '../rig/trunk'
import { ANATOMY } from './anatomy'
import { sculpt } from './sculpt'

import type { Shape, Surface } from '../render/surface'
import type { Arm } from '../rig/arm'
import type { Leg } from '../rig/leg'
import type { Skeleton } from '../rig/skeleton'
import type { Joint } from '../rig/space'
import type { Effort } from './sculpt'

export type Flesh = Record<keyof typeof ANATOMY, Surface>

/** The length of sole over which a shoe bends. */
const SHOE_BEND = 9

export function sculptFlesh(effort: Effort): Flesh {
  return Object.fromEntries(Object.entries(ANATOMY).map(([name, part]) => [name, sculpt(part, effort)])) as Flesh
}

/** A shoe's rings run along the sole, which bends at the ball of the foot. */
function soleAt({ ankle, ball }: Leg, reach: number): Joint {
  const past = reach - BONES.ball
  const bent = clamp(0.5 + past / SHOE_BEND)
  const { forward, up, side } = frameOf(
    unit(between(ankle.frame.up, ball.frame.up, bent)),
    between(ankle.frame.forward, ball.frame.forward, bent),
  )
  return { at: add(ball.at, (past > 0 ? ball : ankle).frame.forward, past), frame: { forward: up, up: forward, side } }
}

function armShapes(flesh: Flesh, { shoulder, elbow, wrist, open }: Arm, neck: Joint): Shape[] {
  const thumb = shifted(wrist, [1.8, -2, -0.8])
  return [
    place(flesh.collar, { at: shoulder.at, frame: frameOf(direction(shoulder.at, neck.at), neck.frame.forward) }),
    place(flesh.upperArm, shoulder),
    place(flesh.forearm, elbow),
    place(open > 0.5 ? flesh.fingers : flesh.fist, wrist),
    place(flesh.thumb, { at: thumb.at, frame: pitch(thumb.frame, open > 0.5 ? -38 : -22) }),
  ]
}

function legShapes(flesh: Flesh, leg: Leg): Shape[] {
  return [place(flesh.thigh, leg.hip), place(flesh.shin, leg.knee), bendAlong(flesh.shoe, reach => soleAt(leg, reach))]
}

export function upperBodyShapes(flesh: Flesh, body: Skeleton): Shape[] {
  return [
    bendAlong(flesh.torso, height => spineAt(body, height)),
    ...[flesh.neck, flesh.head, flesh.hair, flesh.nose].map(surface => place(surface, body.neck)),
    ...body.arms.flatMap(arm => armShapes(flesh, arm, body.neck)),
  ]
}

export function lowerBodyShapes(flesh: Flesh, body: Skeleton): Shape[] {
  return body.legs.flatMap(leg => legShapes(flesh, leg))
}

export function figureShapes(flesh: Flesh, body: Skeleton): Shape[] {
  return [...upperBodyShapes(flesh, body), ...lowerBodyShapes(flesh, body)]
}
