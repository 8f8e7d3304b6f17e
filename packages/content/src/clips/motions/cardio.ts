import { bike, CRANK, rower, treadmill, TREADMILL, treadmillHeight } from '../props/cardio-machines'
import { skippingRope } from '../props/free-weights'
import { footplate } from '../props/machines'
import { clamp, cos, sin } from '../rig/space'
import { gait, RUN, WALK } from './gait'
import { OVERHAND, round } from './poses'

import type { Motions } from '../motion'
import type { LegPose } from '../rig/pose'

function onPedal(angle: number): LegPose {
  return { foot: [CRANK[0] - 14 + 17 * sin(angle), CRANK[1] + 1.5 + 17 * cos(angle), 12], heel: 16 - 10 * sin(angle) }
}

export const CARDIO: Motions = {
  'brisk-walk': gait(WALK),
  'march-on-the-spot': {
    alternate: true,
    pace: 0.34,
    keys: [
      { legs: { foot: [0, 0, 10] }, arms: { raise: 0, bend: 80 }, flow: true },
      { at: [0, 93, -2], rightLeg: { foot: [26, 38, 10], heel: 18 }, leftArm: { raise: 38 }, rightArm: { raise: -34 } },
    ],
  },
  'run': gait(RUN),
  'sprint': gait({
    ...RUN,
    seconds: 0.6,
    stride: 52,
    middle: -14,
    lift: 44,
    peak: 272,
    flight: 0.75,
    heel: 100,
    lean: 16,
    armSwing: 58,
  }),
  'incline-walk': {
    ...gait({
      ...WALK,
      seconds: 1.1,
      stride: 27,
      lean: 8,
      ground: { slope: TREADMILL.slope, heightAt: treadmillHeight },
    }),
    props: [treadmill],
    view: [-16, 10],
  },
  'exercise-bike': {
    props: [bike],
    view: [20, 8],
    ...round(0.9, angle => ({
      at: [-5, 99, 0],
      lean: 24,
      curl: 16,
      nod: -22,
      arms: { hand: [68, 110, 21], thumb: OVERHAND },
      rightLeg: onPedal(angle + 90),
      leftLeg: onPedal(angle + 270),
    })),
  },
  'rowing-machine': {
    props: [rower, footplate],
    view: [14, 10],
    cycle: true,
    poster: 2,
    keys: [
      {
        at: [12, 40, 0],
        lean: 16,
        curl: 12,
        nod: -16,
        legs: { foot: [62, 20, 11], slope: 45 },
        arms: { hang: [64, -16, 22], thumb: OVERHAND },
        seconds: 0.9,
      },
      { at: [-22, 40, 0], lean: 2, curl: 6, nod: -4, arms: { hang: [62, -22, 22] }, seconds: 0.55, flow: true },
      { at: [-27, 40, 0], lean: -24, curl: 4, nod: 12, arms: { hang: [22, -15, 22] }, seconds: 0.45 },
      { at: [-25, 40, 0], lean: 14, curl: 12, nod: -12, arms: { hang: [62, -20, 22] }, seconds: 0.65, flow: true },
    ],
  },
  'jump-rope': {
    props: [skippingRope],
    view: [50, 8],
    poster: 13,
    ...round(0.6, angle => ({
      at: [3, 99 - 8 * cos(angle), 0],
      legs: { foot: [0, 9 * clamp(-cos(angle)), 8], heel: 22 - 10 * cos(angle) },
      arms: { hang: [20 + 3 * sin(angle), -45 + 8 * cos(angle), 40], elbow: [-1, -0.4, 0] },
    })),
  },
}
