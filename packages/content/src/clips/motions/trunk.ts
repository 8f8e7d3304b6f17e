import { fixedBar, mat } from '../props/furniture'
import { ALL_FOURS, AT_CHEST, BEHIND_HEAD, BRIDGE_DOWN, HIGH_PLANK, ON_BACK, ON_HIPS, ON_TOES, OVERHAND } from './poses'

import type { Motions } from '../motion'
import type { ArmPose, LegPose } from '../rig/pose'

const ON_FLOOR: ArmPose = { palm: [4.5, 3, 27], elbow: [-0.3, 0, 1] }
const TABLETOP: LegPose = { raise: 90, bend: 90, point: 15 }
const LONG: LegPose = { raise: 14, bend: 3, point: 25 }
const HOLD_SECONDS = 2.6

export const TRUNK: Motions = {
  'plank': {
    props: [mat],
    view: [24, 10],
    keys: [
      { at: [82, 20, 0], lean: 73, legs: ON_TOES, arms: { hand: [166, 4.5, 11], elbow: [1, -0.4, 0.1] } },
      { at: [84.2, 27.4, 0], lean: 82, seconds: 0.8, pause: HOLD_SECONDS },
    ],
  },
  'side-plank': {
    props: [mat],
    view: [84, 10],
    keys: [
      {
        at: [0, 18, 13],
        tip: 68,
        leftLeg: { ankle: [0, 15, 71], knee: [1, 0, 0] },
        rightLeg: { ankle: [0, 5.5, -68], knee: [1, 0, 0] },
        sway: -26,
        leftArm: ON_HIPS,
        rightArm: { hand: [32, 4.5, 62], elbow: [-0.4, 0, 1] },
      },
      { at: [0, 36.5, 11], tip: 72, sway: 0, seconds: 0.9, pause: HOLD_SECONDS },
    ],
  },
  'hollow-hold': {
    props: [mat],
    view: [14, 12],
    keys: [
      { ...ON_BACK, legs: { ...LONG, raise: -2 }, arms: { raise: 176, bend: 4, open: 1 } },
      { curl: 24, nod: 10, legs: { raise: 20 }, arms: { raise: 172 }, seconds: 0.9, pause: HOLD_SECONDS },
    ],
  },
  'shoulder-tap': {
    pin: 'ankles',
    view: [50, 10],
    alternate: true,
    keys: [
      { ...HIGH_PLANK, legs: { ...ON_TOES, foot: [-18, 0, 17] } },
      { rightArm: { hold: [11, -2, -11], elbow: [1, -0.7, 0.3], open: 1 }, seconds: 0.55, pause: 0.1 },
    ],
  },
  'dead-bug': {
    props: [mat],
    view: [20, 16],
    alternate: true,
    keys: [
      { ...ON_BACK, legs: TABLETOP, arms: { raise: 90, bend: 4, open: 1 } },
      { rightLeg: LONG, leftArm: { raise: 170 }, seconds: 1.1 },
    ],
  },
  'bird-dog': {
    props: [mat],
    view: [18, 12],
    alternate: true,
    keys: [
      { ...ALL_FOURS, legs: { raise: 79.5, bend: 91, point: 66 } },
      {
        leftLeg: { raise: 40, bend: 62, point: 40 },
        rightArm: { raise: 122, bend: 25, open: 1 },
        seconds: 0.5,
        flow: true,
      },
      { leftLeg: { raise: -8, bend: 3, point: 10 }, rightArm: { raise: 168, bend: 3 }, seconds: 0.55, pause: 0.5 },
    ],
  },
  'crunch': {
    props: [mat],
    view: [18, 18],
    keys: [
      { ...ON_BACK, nod: 8, arms: { ...BEHIND_HEAD, hold: [-2, 19, 10], elbow: [0.5, 0.2, 1] } },
      { curl: 42, seconds: 0.95, pause: 0.3 },
    ],
  },
  'reverse-crunch': {
    pin: 'shoulders',
    props: [mat],
    view: [16, 14],
    keys: [
      { ...BRIDGE_DOWN, legs: TABLETOP },
      { lean: -138, curl: 48, legs: { raise: 100, bend: 100 }, seconds: 1.1, pause: 0.2 },
    ],
  },
  'lying-leg-raise': {
    props: [mat],
    view: [16, 14],
    keys: [{ ...ON_BACK, arms: ON_FLOOR, legs: { ...LONG, raise: 8 } }, { legs: { raise: 86 }, seconds: 1.5 }],
  },
  'hanging-knee-raise': {
    pin: 'shoulders',
    props: [fixedBar(-30)],
    view: [32, 6],
    keys: [
      {
        at: [0, 158.5, 0],
        legs: { raise: 2, bend: 8, point: 25 },
        arms: { hand: [2, 224, 27], elbow: [0.4, 0, 1], thumb: OVERHAND },
      },
      { at: [-3, 158.7, 0], lean: -24, curl: 22, legs: { raise: 92, bend: 105 }, pause: 0.2 },
    ],
  },
  'bicycle-crunch': {
    props: [mat],
    view: [22, 24],
    cycle: true,
    alternate: true,
    pace: 0.9,
    keys: [{
      ...ON_BACK,
      curl: 42,
      twist: 36,
      arms: BEHIND_HEAD,
      rightLeg: { ...TABLETOP, raise: 112, bend: 108 },
      leftLeg: { ...LONG, raise: 24 },
    }],
  },
  'russian-twist': {
    props: [mat],
    view: [44, 16],
    cycle: true,
    alternate: true,
    pace: 1,
    keys: [{
      at: [0, 11.5, 0],
      lean: -36,
      curl: 8,
      twist: 52,
      legs: { foot: [62, 0, 11], heel: -30 },
      arms: { ...AT_CHEST, hold: [34, -22, 4] },
    }],
  },
}
