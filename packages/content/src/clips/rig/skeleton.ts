import { solveArm } from './arm'
import { BONES } from './bones'
import { solveLeg } from './leg'
import { mixFields } from './pose'
import { add, offset, pitch, subtract, WORLD } from './space'
import { placeTrunk } from './trunk'

import type { Arm } from './arm'
import type { Leg } from './leg'
import type { Pose, TrunkPose } from './pose'
import type { Joint, Vec } from './space'
import type { Trunk } from './trunk'

/**
 * What a pose's `at` places. `knees` and `ankles` are where they would be on a straight body, which then
 * pivots there like a plank. `soles` places the hips, except that its height is that of the lower foot.
 */
export type Pin = 'hips' | 'shoulders' | 'knees' | 'ankles' | 'soles'

export interface Skeleton extends Trunk {
  /** The base of the neck, with the head's frame. */
  neck: Joint
  /** Left, then right. */
  arms: [Arm, Arm]
  legs: [Leg, Leg]
}

/** A moment between two poses. */
export interface Blend {
  from: Pose
  to: Pose
  share: number
}

const LEG_LENGTH = BONES.thigh + BONES.shin - 0.05

function pinnedHips(pose: TrunkPose, pin: Pin): Vec {
  const { pelvis, chest } = placeTrunk(pose, [0, 0, 0])
  if (pin === 'shoulders')
    return subtract(pose.at, chest.at)
  const below = { hips: 0, soles: 0, knees: BONES.thigh, ankles: LEG_LENGTH }[pin]
  return add(pose.at, pelvis.frame.up, below)
}

function solveLegs({ pelvis }: Trunk, { from, to, share }: Blend): [Leg, Leg] {
  return [
    solveLeg(pelvis, -1, [from.leftLeg, to.leftLeg], share),
    solveLeg(pelvis, 1, [from.rightLeg, to.rightLeg], share),
  ]
}

export function soleHeight({ ankle, ball }: Leg): number {
  return Math.min(offset(ankle, [-BONES.heel, -BONES.ankle, 0])[1], ball.at[1], offset(ball, [BONES.toes, 0, 0])[1])
}

/** How far the hips must sink for a standing foot to reach its place. */
function shortfall({ hip, planted, contact }: Leg): number {
  const [x, y, z] = subtract(hip.at, contact.wanted)
  const aside = Math.hypot(x, z)
  return planted && y > aside * 0.7 ? Math.max(0, y - Math.sqrt(LEG_LENGTH ** 2 - aside ** 2)) : 0
}

export function solveSkeleton(blend: Blend, pin: Pin): Skeleton {
  const { from, to, share } = blend
  const pose = mixFields(from.trunk, to.trunk, share)
  const hips = pinnedHips(pose, pin)
  const trial = solveLegs(placeTrunk(pose, hips), blend)
  const sink = pin === 'soles' ? Math.min(...trial.map(soleHeight)) - pose.at[1] : Math.max(...trial.map(shortfall))
  const trunk = placeTrunk(pose, add(hips, WORLD.up, -sink))
  return {
    ...trunk,
    neck: { at: offset(trunk.chest, [-0.5, 6, 0]), frame: pitch(trunk.chest.frame, pose.nod ?? 0) },
    arms: [
      solveArm(trunk, -1, [from.leftArm, to.leftArm], share),
      solveArm(trunk, 1, [from.rightArm, to.rightArm], share),
    ],
    legs: solveLegs(trunk, blend),
  }
}
