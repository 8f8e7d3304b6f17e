import { AT_CHEST, BEHIND_HEAD, HIGH_PLANK, SQUAT, SQUAT_STANCE, STAGGERED } from './poses'

import type { Motions } from '../motion'
import type { ArmPose, LegPose } from '../rig/pose'
import type { Key } from '../rig/timeline'

const ARMS_UP: ArmPose = { raise: 168, out: 15, bend: 6, open: 1 }
const JACK_DOWN: ArmPose = { raise: 10, out: 88, bend: 6, open: 1 }
const JACK_UP: ArmPose = { raise: 162, bend: 18 }
const GUARD: ArmPose = { hold: [21, 8, 11], elbow: [0, -1, 0.2] }
const PUNCH: ArmPose = { hang: [62, 6, 6], elbow: [0, -1, 0.6] }
const FEET_IN: LegPose = { foot: [0, 0, 14], heel: 30 }
const FEET_BACK: LegPose = { foot: [-98, 0, 11], heel: 75 }
const CROUCH: Key = { at: [-12, 48, 0], lean: 58, curl: 45, nod: -20, legs: FEET_IN, arms: { palm: [42, 3, 24] } }
const PLANK: Key = { at: [0.6, 41.8, 0], lean: 72, curl: 0, nod: 0, legs: FEET_BACK }
const STANDING_UP: Key = { at: [-8, 82, 0], lean: 20, arms: { raise: 70, bend: 30 }, flow: true }

export const CONDITIONING: Motions = {
  'burpee': {
    view: [22, 8],
    poster: 3,
    keys: [
      { at: [2, 118, 0], legs: { foot: [-6, 18, 13], heel: 40 }, arms: ARMS_UP },
      { ...STANDING_UP, legs: { foot: [0, 0, 14], heel: 8 }, seconds: 0.3 },
      { ...CROUCH, seconds: 0.42 },
      { at: [-8, 66, 0], lean: 98, curl: 12, legs: { foot: [-50, 16, 12], heel: 60 }, seconds: 0.22, flow: true },
      { ...PLANK, seconds: 0.22, pause: 0.3 },
    ],
  },
  'step-back-burpee': {
    view: [22, 8],
    poster: 4,
    keys: [
      { legs: { ...FEET_IN, heel: 0 }, arms: ARMS_UP },
      { ...STANDING_UP, seconds: 0.45 },
      { ...CROUCH, at: [-12, 64, 0], lean: 82, curl: 36, seconds: 0.55 },
      { at: [-12, 64, 0], lean: 82, curl: 32, rightLeg: { foot: [-56, 10, 12], heel: 66 }, seconds: 0.3, flow: true },
      { at: [-9, 56, 0], lean: 70, curl: 36, rightLeg: FEET_BACK, seconds: 0.3 },
      { at: [-5, 57, 0], lean: 84, curl: 14, leftLeg: { foot: [-56, 7, 12], heel: 70 }, seconds: 0.3, flow: true },
      { ...PLANK, seconds: 0.3, pause: 0.3 },
    ],
  },
  'jumping-jack': {
    view: [74, 8],
    pace: 0.23,
    keys: [
      { at: [0, 91, 0], legs: { foot: [0, 0, 9], heel: 10 }, arms: JACK_DOWN },
      { at: [2, 103, 0], legs: { foot: [0, 7, 23], heel: 28 }, arms: { raise: 88 }, flow: true },
      { at: [0, 85, 0], legs: { foot: [0, 0, 38], heel: 10, toeOut: 18 }, arms: JACK_UP },
    ],
  },
  'step-jack': {
    view: [74, 8],
    alternate: true,
    pace: 0.55,
    keys: [
      { at: [0, 92, 0], legs: { foot: [0, 0, 10], step: 6 }, arms: JACK_DOWN },
      { at: [-2, 87, -3], rightLeg: { foot: [0, 0, 52], heel: 30, toeOut: 14 }, arms: JACK_UP },
    ],
  },
  'plank-jack': {
    pin: 'ankles',
    view: [-44, 22],
    pace: 0.22,
    keys: [
      HIGH_PLANK,
      { at: [0, 24, 0], lean: 75.6, legs: { foot: [-17, 7, 23] }, flow: true },
      { at: [0, 15.6, 0], lean: 72, legs: { foot: [-13, 0, 38] } },
    ],
  },
  'high-knees': {
    view: [28, 8],
    cycle: true,
    alternate: true,
    pace: 0.18,
    poster: 0,
    keys: [
      {
        at: [4, 95, 0],
        leftLeg: { foot: [0, 0, 9], heel: 20 },
        rightLeg: { foot: [30, 50, 10], heel: 25 },
        leftArm: { raise: 42, bend: 95 },
        rightArm: { raise: -38, bend: 90 },
      },
      { at: [4, 101, 0], legs: { foot: [6, 16, 9], heel: 26 }, arms: { raise: 2, bend: 92 }, flow: true },
    ],
  },
  'butt-kicks': {
    view: [-16, 8],
    cycle: true,
    alternate: true,
    pace: 0.19,
    poster: 0,
    keys: [
      {
        at: [4, 94, 0],
        lean: 6,
        leftLeg: { foot: [0, 0, 9], heel: 18 },
        rightLeg: { raise: 8, bend: 138, point: 30 },
        leftArm: { raise: 32, bend: 95 },
        rightArm: { raise: -28, bend: 90 },
      },
      { at: [4, 99, 0], legs: { raise: 16, bend: 52, point: 15 }, arms: { raise: 2, bend: 92 }, flow: true },
    ],
  },
  'mountain-climber': {
    view: [18, 10],
    cycle: true,
    alternate: true,
    pace: 0.21,
    poster: 0,
    keys: [
      { ...PLANK, at: [-2, 49, 0], lean: 81, arms: { palm: [46, 3, 22] }, rightLeg: { foot: [-30, 5, 10], heel: 70 } },
      { at: [-2, 56, 0], lean: 89, legs: { foot: [-66, 8, 10], heel: 72 }, flow: true },
    ],
  },
  'jump-squat': {
    view: [32, 8],
    keys: [
      { ...SQUAT, at: [-22, 54, 0], legs: SQUAT_STANCE, arms: { raise: -28, bend: 12, open: 1 } },
      { at: [2, 97, 0], lean: 6, nod: 0, legs: { heel: 28 }, arms: { raise: 90 }, seconds: 0.48, flow: true },
      { at: [3, 124, 0], lean: 0, legs: { foot: [-4, 24, 16], heel: 42 }, arms: { raise: 160 }, seconds: 0.25 },
    ],
  },
  'jump-lunge': {
    view: [22, 8],
    cycle: true,
    alternate: true,
    poster: 1,
    keys: [
      {
        at: [0, 84, 0],
        lean: 6,
        rightLeg: { foot: [36, 0, 11] },
        leftLeg: { foot: [-64, 0, 11], heel: 50 },
        arms: AT_CHEST,
        seconds: 0.2,
        flow: true,
      },
      { at: [0, 54, 0], leftLeg: { heel: 65 }, seconds: 0.3 },
      { at: [0, 84, 0], leftLeg: { heel: 50 }, seconds: 0.26, flow: true },
      { at: [0, 110, 0], legs: { foot: [-10, 20, 11], heel: 30 }, seconds: 0.2, flow: true },
    ],
  },
  'skater-hop': {
    view: [72, 8],
    cycle: true,
    alternate: true,
    poster: 0,
    keys: [
      {
        at: [-16, 72, 46],
        lean: 42,
        nod: -24,
        twist: 18,
        rightLeg: { foot: [0, 0, 52] },
        leftLeg: { foot: [-62, 10, -62], heel: 50 },
        leftArm: { raise: 52, out: -30, bend: 45 },
        rightArm: { raise: -36, out: -40, bend: 20 },
        seconds: 0.34,
        pause: 0.1,
      },
      { at: [-8, 84, 22], lean: 28, twist: 6, leftLeg: { foot: [-14, 18, 6], heel: 25 }, seconds: 0.26, flow: true },
      {
        at: [-6, 98, -4],
        lean: 22,
        twist: 0,
        legs: { foot: [-6, 16, 26], heel: 25 },
        arms: { raise: 10, out: 0, bend: 32 },
        seconds: 0.14,
        flow: true,
      },
      {
        at: [-10, 85, -28],
        lean: 30,
        twist: -8,
        leftLeg: { foot: [0, 0, 52], heel: 0 },
        rightLeg: { foot: [-24, 18, -10] },
        seconds: 0.14,
        flow: true,
      },
    ],
  },
  'shadow-boxing': {
    view: [30, 8],
    cycle: true,
    pace: 0.26,
    poster: 3,
    keys: [
      { ...STAGGERED, at: [-4, 88, 0], lean: 6, turn: 18, arms: GUARD, pause: 0.3 },
      { twist: 16, leftArm: PUNCH },
      { twist: 0, leftArm: GUARD },
      { at: [0, 88, 0], turn: -6, twist: -24, rightArm: PUNCH, rightLeg: { heel: 42 } },
    ],
  },
  'standing-knee-to-elbow': {
    view: [38, 8],
    alternate: true,
    pace: 0.6,
    keys: [
      { arms: BEHIND_HEAD },
      {
        at: [-3, 92, -5],
        curl: 50,
        twist: 58,
        arms: { elbow: [1, 0, 0.7] },
        rightLeg: { foot: [26, 64, 4], heel: 25 },
      },
    ],
  },
  'squat-to-reach': {
    poster: 0,
    keys: [
      { ...SQUAT, lean: 44, legs: SQUAT_STANCE, arms: { raise: 48, bend: 6, open: 1 } },
      { at: [-4, 88, 0], lean: 8, nod: 0, arms: { raise: 110 }, seconds: 0.6, flow: true },
      { at: [7, 100, 0], lean: 0, legs: { heel: 34 }, arms: { raise: 170 }, seconds: 0.35, pause: 0.1 },
    ],
  },
}
