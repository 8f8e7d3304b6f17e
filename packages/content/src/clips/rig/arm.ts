import { BONES } from './bones'
import { mixFields, placementOf, stepArc } from './pose'
import { add, between, clamp, cross, direction, dot, frameOf, inFrame, mirrored, offset, pitch, scale, subtract, unit, WORLD, yaw } from './space'
import { reachFor } from './two-bones'

import type { ArmPose } from './pose'
import type { Frame, Joint, Vec } from './space'
import type { Trunk } from './trunk'

export interface Arm {
  shoulder: Joint
  elbow: Joint
  /** Its frame is the hand's: forward is the thumb's side, and `side` the back of the hand. */
  wrist: Joint
  grip: Vec
  open: number
  /** Where the hand was told to be, and where it got to. */
  contact: { wanted: Vec, reached: Vec }
}

interface Goal {
  target: Vec
  pole: Vec
  /** 1 while the hand lies flat on a surface. */
  flat: number
}

interface Socket {
  shoulder: Joint
  room: Frame
  sign: number
}

const REACH = BONES.upperArm + BONES.forearm + BONES.grip
/** A shoulder rises with its arm. */
const OVERHEAD_LIFT = 3.5

/** Pulls a target into reach but keeps its width, so that hands never slide along a bar. */
function withinReach(frame: Frame, shoulder: Vec, [x, y, z]: Vec): Vec {
  const aside = z - BONES.shoulderWidth
  const shrink = Math.min(1, Math.sqrt(Math.max(0, (REACH - 0.1) ** 2 - aside ** 2)) / Math.hypot(x, y, 1e-6))
  return add(shoulder, inFrame(frame, [x * shrink, y * shrink, aside]))
}

function placedTarget({ hand, palm, hang, hold }: ArmPose, { shoulder, room }: Socket): Vec | undefined {
  const fixed = hand ?? palm
  if (fixed)
    return inFrame(room, fixed)
  if (hang)
    return withinReach(room, shoulder.at, hang)
  return hold && withinReach(shoulder.frame, shoulder.at, hold)
}

function angledGoal({ raise = 0, out = 0, spin = 0, bend = 0 }: ArmPose, { at, frame }: Joint): Goal {
  const upper = yaw(pitch(yaw(frame, out), -raise), spin)
  const elbow = add(at, upper.up, -BONES.upperArm)
  const target = add(elbow, pitch(upper, -bend).up, -BONES.forearm - BONES.grip)
  return { target, pole: scale(pitch(upper, -bend / 2).forward, -1), flat: 0 }
}

function goalOf(pose: ArmPose, socket: Socket): Goal {
  const target = placedTarget(pose, socket)
  if (!target)
    return angledGoal(pose, socket.shoulder)
  const { at, frame } = socket.shoulder
  const hinged = scale(cross(direction(at, target), frame.side), socket.sign)
  return { target, pole: pose.elbow ? unit(inFrame(frame, pose.elbow)) : hinged, flat: pose.palm ? 1 : 0 }
}

function handFrame(forearm: Frame, pose: ArmPose, flat: number, { shoulder, room, sign }: Socket): Frame {
  const free = frameOf(forearm.up, pose.thumb ? inFrame(shoulder.frame, pose.thumb) : forearm.forward, sign)
  const up = unit(between(free.up, scale(inFrame(room, pose.fingers ?? WORLD.forward), -1), flat))
  return frameOf(up, between(free.forward, scale(room.side, -1), flat), sign)
}

function socketOf({ chest, pose }: Trunk, sign: number, lift: number): Socket {
  const frame = mirrored(chest.frame, sign)
  const at = offset({ at: chest.at, frame }, [pose.hunch ?? 0, (pose.shrug ?? 0) + lift, BONES.shoulderWidth])
  return { shoulder: { at, frame }, room: mirrored(WORLD, sign), sign }
}

export function solveArm(trunk: Trunk, sign: number, [from, to]: [ArmPose, ArmPose], share: number): Arm {
  const pose = mixFields(from, to, share)
  pose.palm &&= add(pose.palm, WORLD.up, (pose.step ?? 0) * stepArc(from.palm, to.palm, share))
  const placedAlike = placementOf(from) === placementOf(to)
  const aim = (socket: Socket): Goal => placedAlike
    ? goalOf(pose, socket)
    : mixFields(goalOf(from, socket), goalOf(to, socket), share)

  const overhead = dot(subtract(aim(socketOf(trunk, sign, 0)).target, trunk.chest.at), trunk.chest.frame.up) / REACH
  const socket = socketOf(trunk, sign, OVERHEAD_LIFT * clamp(overhead))
  const root = socket.shoulder.at
  const { target, pole, flat } = aim(socket)
  const [upper, lower] = reachFor(root, target, pole, [BONES.upperArm, BONES.forearm + BONES.grip * (1 - flat)])
  const forearm = frameOf(lower.up, scale(lower.outside, -1), sign)
  const wrist = { at: add(lower.from, lower.up, -BONES.forearm), frame: handFrame(forearm, pose, flat, socket) }
  return {
    shoulder: { at: root, frame: frameOf(upper.up, scale(upper.outside, -1), sign) },
    elbow: { at: lower.from, frame: forearm },
    wrist,
    grip: offset(wrist, [0, -BONES.grip, 0]),
    open: Math.max(flat, pose.open ?? 0),
    contact: { wanted: placedAlike ? target : lower.to, reached: lower.to },
  }
}
