import { BONES } from './bones'
import { mixFields, placementOf, stepArc } from './pose'
import { add, between, cross, direction, frameOf, inFrame, mirrored, offset, pitch, roll, scale, unit, WORLD, yaw } from './space'
import { reachFor } from './two-bones'

import type { LegPose } from './pose'
import type { Joint, Vec } from './space'

export interface Leg {
  hip: Joint
  knee: Joint
  /** Its frame is the foot's. */
  ankle: Joint
  /** The ball of the foot, with the toes' frame. */
  ball: Joint
  planted: boolean
  /** Where the ankle was told to be, and where it got to. */
  contact: { wanted: Vec, reached: Vec }
}

interface Goal {
  target: Vec
  pole: Vec
  /** 1 while the foot stands on something, which then decides where its sole faces. */
  planted: number
  sole?: Vec
  toes?: Vec
}

function plantedGoal(foot: Vec, { heel = 0, toeOut = 0, slope = 0 }: LegPose, hip: Joint, sign: number): Goal {
  const room = mirrored(WORLD, sign)
  const ground = { at: inFrame(room, foot), frame: yaw(pitch(room, -slope), toeOut) }
  const pivot = heel >= 0 ? BONES.ball : -BONES.heel
  const frame = pitch(ground.frame, heel)
  const target = offset({ at: offset(ground, [pivot, 0, 0]), frame }, [-pivot, BONES.ankle, 0])
  const pole = scale(cross(frame.side, direction(hip.at, target)), sign)
  return { target, pole, planted: 1, sole: frame.up, toes: frame.forward }
}

function angledGoal({ raise = 0, out = 0, bend = 0 }: LegPose, hip: Joint): Goal {
  const thigh = roll(pitch(hip.frame, -raise), -out)
  const target = add(add(hip.at, thigh.up, -BONES.thigh), pitch(thigh, bend).up, -BONES.shin)
  return { target, pole: pitch(thigh, bend / 2).forward, planted: 0 }
}

function goalOf(pose: LegPose, hip: Joint, sign: number): Goal {
  if (pose.foot)
    return plantedGoal(pose.foot, pose, hip, sign)
  if (!pose.ankle)
    return angledGoal(pose, hip)
  const target = inFrame(mirrored(WORLD, sign), pose.ankle)
  return { target, pole: scale(cross(hip.frame.side, direction(hip.at, target)), sign), planted: 0 }
}

export function solveLeg(pelvis: Joint, sign: number, [from, to]: [LegPose, LegPose], share: number): Leg {
  const frame = mirrored(pelvis.frame, sign)
  const hip = { at: add(pelvis.at, frame.side, BONES.hipWidth), frame }
  const pose = mixFields(from, to, share)
  pose.foot &&= add(pose.foot, WORLD.up, (pose.step ?? 0) * stepArc(from.foot, to.foot, share))
  const goal = placementOf(from) === placementOf(to)
    ? goalOf(pose, hip, sign)
    : mixFields(goalOf(from, hip, sign), goalOf(to, hip, sign), share)

  const pole = pose.knee ? inFrame(frame, pose.knee) : goal.pole
  const [thigh, shin] = reachFor(hip.at, goal.target, pole, [BONES.thigh, BONES.shin])
  const knee = { at: shin.from, frame: frameOf(shin.up, shin.outside, sign) }
  const free = pitch(knee.frame, pose.point ?? 0)
  const sole = unit(between(free.up, goal.sole ?? free.up, goal.planted))
  const ankle = {
    at: shin.to,
    frame: frameOf(sole, between(free.forward, goal.toes ?? free.forward, goal.planted), sign),
  }
  return {
    hip: { at: hip.at, frame: frameOf(thigh.up, thigh.outside, sign) },
    knee,
    ankle,
    ball: { at: offset(ankle, [BONES.ball, -BONES.ankle, 0]), frame: pitch(ankle.frame, -Math.max(0, pose.heel ?? 0)) },
    planted: goal.planted === 1,
    contact: { wanted: goal.target, reached: shin.to },
  }
}
