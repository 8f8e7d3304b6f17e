import { BONES } from './bones'
import { add, clamp, pitch, roll, WORLD, yaw } from './space'

import type { TrunkPose } from './pose'
import type { Frame, Joint, Vec } from './space'

const VERTEBRAE = 8
const SUPPLE = { from: 6, span: 34 }

export interface Trunk {
  pose: TrunkPose
  pelvis: Joint
  /** Between the shoulders. */
  chest: Joint
}

function frameAt(pelvis: Frame, { curl = 0, twist = 0, sway = 0 }: TrunkPose, height: number): Frame {
  const share = clamp((height - SUPPLE.from) / SUPPLE.span)
  return yaw(roll(pitch(pelvis, curl * share), sway * share), twist * share)
}

/** The point that lies `height` along the spine from the hips. */
export function spineAt({ pelvis, pose }: Omit<Trunk, 'chest'>, height: number): Joint {
  const step = height / VERTEBRAE
  let { at } = pelvis
  for (let index = 0; index < VERTEBRAE; index++)
    at = add(at, frameAt(pelvis.frame, pose, (index + 0.5) * step).up, step)
  return { at, frame: frameAt(pelvis.frame, pose, height) }
}

export function placeTrunk(pose: TrunkPose, hips: Vec): Trunk {
  const pelvis = { at: hips, frame: yaw(roll(pitch(WORLD, pose.lean ?? 0), pose.tip ?? 0), pose.turn ?? 0) }
  return { pose, pelvis, chest: spineAt({ pose, pelvis }, BONES.spine) }
}
