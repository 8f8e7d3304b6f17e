import type { View } from '../render/camera'
import type { ArmPose, LegPose } from '../rig/pose'
import type { Vec } from '../rig/space'
import type { Key } from '../rig/timeline'

// The figure faces along x with its hips 93 cm up. An arm reaches 63 cm to the grip and a leg 85 cm to the ankle.

export const SIDE: View = [16, 8]
export const FRONT: View = [66, 8]
export const BEHIND: View = [-40, 10]
export const SIDE_BEHIND: View = [-20, 10]
export const ABOVE: View = [28, 22]

/** Where the thumbs point. */
export const OVERHAND: Vec = [0, 0, -1]
export const UNDERHAND: Vec = [0, 0, 1]
export const THUMBS_UP: Vec = [0, 1, 0]

export const HANGING: ArmPose = { hang: [1, -70, 27] }
export const ON_HIPS: ArmPose = { hold: [3, -39, 17], elbow: [-0.4, 0, 1] }
export const BEHIND_HEAD: ArmPose = { hold: [-6, 19, 8], elbow: [0.25, 0.2, 1] }
export const AT_CHEST: ArmPose = { hold: [22, -7, 5], elbow: [0, -1, 0.4] }
export const BAR_ON_BACK: ArmPose = { hold: [-9, 4, 38], elbow: [-0.4, -1, 0.3], thumb: OVERHAND }
export const AT_SHOULDERS: ArmPose = { hold: [15, 6, 23], elbow: [0.5, -1, 0.1] }
export const OVERHEAD: ArmPose = { hold: [2, 63, 23] }
export const HUGGING: ArmPose = { raise: 90, spin: -90, bend: 22, thumb: THUMBS_UP }

export const SQUAT_STANCE: LegPose = { foot: [0, 0, 18], toeOut: 20 }
export const WIDE_STANCE: LegPose = { foot: [0, 0, 36], toeOut: 38 }
export const KNEES_BENT: LegPose = { foot: [42, 0, 13] }
export const KNEELING: LegPose = { ankle: [-42, 6.5, 10], point: 66 }
export const ON_TOES: LegPose = { foot: [-18, 0, 9], heel: 75 }

export const SQUAT: Key = { at: [-22, 48, 0], lean: 38, nod: -18 }
export const UPRIGHT_SQUAT: Key = { at: [-17, 46, 0], lean: 24, nod: -12 }
export const HINGE: Key = { at: [-22, 88, 0], lean: 74, nod: -14 }
export const BENT_OVER: Key = { at: [-22, 85, 0], lean: 62, nod: -12 }
export const SEATED: Key = { at: [0, 55, 0], legs: { foot: [46, 0, 17], toeOut: 10 } }
export const ON_BENCH: Key = { at: [0, 55, 0], lean: -90, legs: { foot: [44, 0, 25], toeOut: 15 } }
export const ON_INCLINE: Key = { ...SEATED, lean: -58 }
export const ON_BACK: Key = { at: [0, 11, 0], lean: -90, legs: KNEES_BENT }
export const FACE_DOWN: Key = { at: [0, 11.5, 0], lean: 90, nod: -8, legs: { raise: 3, out: 2, point: 62 } }
export const ALL_FOURS: Key = { at: [0, 48.5, 0], lean: 79.5, legs: KNEELING, arms: { palm: [50, 3, 19] } }
export const STAGGERED: Key = { leftLeg: { foot: [22, 0, 13] }, rightLeg: { foot: [-34, 0, 13], heel: 22 } }

/** For a motion pinned at the ankles. */
export const HIGH_PLANK: Key = { at: [0, 15.6, 0], lean: 72, legs: ON_TOES, arms: { palm: [126, 3, 20] } }
/** For a motion pinned at the shoulders. */
export const BRIDGE_DOWN: Key = {
  at: [-50, 11, 0],
  lean: -90,
  legs: { foot: [38, 0, 12] },
  arms: { palm: [4.5, 3, 27], elbow: [-0.3, 0, 1] },
}
export const BRIDGE_UP: Key = { lean: -116, nod: 34, pause: 0.4 }

export const LUNGE: Key = { at: [-36, 52, 0], lean: 8, leftLeg: { foot: [-102, 0, 11], heel: 65 } }

export function reverseLunge(arms: ArmPose): Key[] {
  return [
    { arms, legs: { foot: [0, 0, 11], step: 9 } },
    { at: [-33, 77, 0], lean: 10, leftLeg: { foot: [-102, 0, 11], heel: 50 }, seconds: 0.65, flow: true },
    { ...LUNGE, seconds: 0.6 },
  ]
}

export function romanianDeadlift(width: number): Key[] {
  return [
    { arms: { hang: [15, -70, width], thumb: OVERHAND } },
    { at: [-15, 90, 0], lean: 38, arms: { hang: [-4, -70, width] }, seconds: 0.7, flow: true },
    { ...HINGE, arms: { hang: [-16, -70, width] }, seconds: 0.7 },
  ]
}

export function singleLegHinge(arms: ArmPose): Key[] {
  return [
    { at: [0, 92.5, 4], arms, rightLeg: { foot: [0, 0, 8] }, leftLeg: { raise: -10, bend: 34 } },
    { at: [-12, 90, 4], lean: 78, nod: -10, leftLeg: { raise: 0, bend: 6 }, seconds: 1.5 },
  ]
}

export const SWING: Key[] = [
  {
    at: [-25, 83, 0],
    lean: 68,
    nod: -18,
    legs: { foot: [0, 0, 23], toeOut: 14 },
    arms: { hang: [-42, -60, 4], thumb: OVERHAND },
  },
  { at: [-8, 91, 0], lean: 18, nod: -4, arms: { hang: [24, -66, 4] }, seconds: 0.34, flow: true },
  { at: [0, 93, 0], lean: -2, nod: 0, arms: { hang: [72, -8, 4] }, seconds: 0.44 },
]

export const LEANING_ROW: Key[] = [
  {
    at: [-16, 82, 0],
    lean: 58,
    nod: -10,
    leftLeg: { foot: [22, 0, 14] },
    rightLeg: { foot: [-50, 0, 16], toeOut: 20 },
    leftArm: { hand: [17, 65, 14], elbow: [-1, -0.3, 0.6] },
    rightArm: { hang: [2, -63, 22] },
  },
  { rightArm: { hang: [-22, -27, 24] } },
]

export function calfRaise(arms: ArmPose): Key[] {
  return [{ arms, legs: { foot: [0, 0, 11] } }, { at: [8, 101, 0], legs: { heel: 40 }, seconds: 0.9, pause: 0.4 }]
}

/** Keys for one turn of something that goes round, from its angle in degrees. */
export function round(seconds: number, keyAt: (angle: number) => Key): { keys: Key[], cycle: true, pace: number } {
  const keys = Array.from({ length: 36 }, (_, step) => ({ ...keyAt(step * 10), flow: true }))
  return { keys, cycle: true, pace: seconds / keys.length }
}
