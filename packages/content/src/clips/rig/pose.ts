import { distance, flipped, mix, sin } from './space'

import type { Vec } from './space'

// Lengths are centimetres and angles degrees. In a limb, a vector's third number points outwards.

/** Placed by one of `hand`, `palm`, `hang` and `hold`, or else by its angles. */
export interface ArmPose {
  /** The grip's place in the room. */
  hand?: Vec
  /** The wrist's place in the room, with the hand flat on a surface. */
  palm?: Vec
  /** The grip's place from between the shoulders, along the room's axes. Too far gives a straight arm. */
  hang?: Vec
  /** The same along the chest's axes. */
  hold?: Vec
  /** From hanging (0) to overhead (180). */
  raise?: number
  /** Where it is raised: in front (0) or to the side (90). */
  out?: number
  /** The upper arm's outward rotation. */
  spin?: number
  bend?: number
  /** Where the elbow and the thumb point, along the chest's axes. */
  elbow?: Vec
  thumb?: Vec
  /** Where a flat hand's fingers point, in the room. */
  fingers?: Vec
  /** From a fist (0) to straight fingers (1). */
  open?: number
  /** How high a flat hand is lifted on its way to a new place. */
  step?: number
}

/** Placed by `foot` or `ankle`, or else by its angles. */
export interface LegPose {
  /** The sole's place in the room, under the ankle while the foot is flat. */
  foot?: Vec
  /** Lifts a placed foot's heel, or its toes when negative. */
  heel?: number
  toeOut?: number
  /** The tilt of what the foot stands on. */
  slope?: number
  /** How high the foot is lifted on its way to a new place. */
  step?: number
  /** The ankle's place in the room, for a foot that stands on nothing. */
  ankle?: Vec
  /** The hip's forward bend and its opening to the side. */
  raise?: number
  out?: number
  bend?: number
  /** Points a free foot's toes. */
  point?: number
  /** Where the knee points, along the pelvis's axes. */
  knee?: Vec
}

export interface TrunkPose {
  /** The place of the motion's pinned point. */
  at: Vec
  /** The pelvis: forward (90 is face down, −90 face up), to the right about its own axis, and tipped to the right. */
  lean?: number
  turn?: number
  tip?: number
  /** The spine: rounded, twisted to the right, and bent to the right. */
  curl?: number
  twist?: number
  sway?: number
  nod?: number
  /** How far the shoulders are lifted and pushed forward. */
  shrug?: number
  hunch?: number
}

export interface Pose {
  trunk: TrunkPose
  leftArm: ArmPose
  rightArm: ArmPose
  leftLeg: LegPose
  rightLeg: LegPose
}

const PLACEMENTS = ['hand', 'palm', 'hang', 'hold', 'foot', 'ankle', 'raise'] as const

export function placementOf(limb: ArmPose | LegPose): string | undefined {
  return PLACEMENTS.find(name => name in limb)
}

type Channel = number | Vec | undefined

function mixChannel(from: Channel, to: Channel, share: number): Channel {
  if (typeof from === 'number' || typeof to === 'number')
    return mix(Number(from ?? 0), Number(to ?? 0), share)
  return from && to ? [mix(from[0], to[0], share), mix(from[1], to[1], share), mix(from[2], to[2], share)] : from ?? to
}

/** Mixes field by field. A missing number counts as 0; a missing vector takes the other's value. */
export function mixFields<T extends Partial<Record<keyof T, Channel>>>(from: T, to: T, share: number): T {
  const names = Object.keys({ ...from, ...to }) as (keyof T)[]
  return Object.fromEntries(names.map(name => [name, mixChannel(from[name], to[name], share)])) as T
}

/** The share of a step's height that a hand or foot has at this point between two places. */
export function stepArc(from: Vec | undefined, to: Vec | undefined, share: number): number {
  return from && to && distance(from, to) > 0 ? sin(180 * share) : 0
}

export function otherSide({ trunk, leftArm, rightArm, leftLeg, rightLeg }: Pose): Pose {
  const { at, turn = 0, tip = 0, twist = 0, sway = 0 } = trunk
  return {
    trunk: { ...trunk, at: flipped(at), turn: -turn, tip: -tip, twist: -twist, sway: -sway },
    leftArm: rightArm,
    rightArm: leftArm,
    leftLeg: rightLeg,
    rightLeg: leftLeg,
  }
}
