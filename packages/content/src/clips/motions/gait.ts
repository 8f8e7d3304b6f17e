import { clamp, cos } from '../rig/space'
import { round } from './poses'

import type { Motion } from '../motion'
import type { ArmPose, LegPose } from '../rig/pose'
import type { Key } from '../rig/timeline'

/** Walking or running on the spot, as on a treadmill. A foot is furthest forward at angle 0. */
export interface Gait {
  seconds: number
  /** How far a foot travels each way from `middle`. */
  stride: number
  middle: number
  /** How high the foot swings, at which angle it is highest, and from 0 to 1 how early it leaves the ground. */
  lift: number
  peak: number
  flight: number
  heel: number
  hips: number
  bounce: number
  lean: number
  armSwing: number
  elbow: number
  ground?: { slope: number, heightAt: (x: number) => number }
}

export const WALK: Gait = {
  seconds: 1,
  stride: 31,
  middle: -5,
  lift: 5,
  peak: 262,
  flight: 0,
  heel: 48,
  hips: 91,
  bounce: -1.6,
  lean: 3,
  armSwing: 28,
  elbow: 50,
}

export const RUN: Gait = {
  seconds: 0.74,
  stride: 42,
  middle: -18,
  lift: 32,
  peak: 255,
  flight: 0.7,
  heel: 88,
  hips: 89,
  bounce: 2.6,
  lean: 9,
  armSwing: 36,
  elbow: 92,
}

function legAt({ stride, middle, lift, peak, flight, heel, ground }: Gait, angle: number): LegPose {
  const x = middle + stride * cos(angle)
  const height = lift * clamp((cos(angle - peak) + flight) / (1 + flight)) ** 1.4
  return {
    foot: [x, height + (ground?.heightAt(x) ?? 0), 8],
    heel: heel * clamp((cos(angle - 208) + 0.25) / 1.25) ** 1.5 - 14 * (1 - flight) * clamp(cos(angle)) ** 3,
    slope: ground?.slope,
  }
}

function armAt({ armSwing, elbow }: Gait, angle: number): ArmPose {
  return { raise: -4 - armSwing * cos(angle), bend: elbow - 12 * cos(angle) }
}

/** `instead` replaces the swinging arms, for a carry. */
export function gait(style: Gait, instead?: Pick<Key, 'arms'>): Motion {
  const { hips, bounce, lean, armSwing, ground } = style
  return {
    view: [22, 8],
    poster: 33,
    ...round(style.seconds, angle => ({
      at: [0, hips + bounce * cos(2 * angle + 30) + (ground?.heightAt(0) ?? 0), 0],
      lean,
      nod: -lean / 2,
      rightLeg: legAt(style, angle),
      leftLeg: legAt(style, angle + 180),
      ...instead ?? {
        twist: armSwing / 5 * cos(angle),
        rightArm: armAt(style, angle),
        leftArm: armAt(style, angle + 180),
      },
    })),
  }
}
