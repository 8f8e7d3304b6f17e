import { mat, towel, wall } from '../props/furniture'
import { ALL_FOURS, AT_CHEST, BEHIND_HEAD, BRIDGE_DOWN, BRIDGE_UP, calfRaise, FRONT, HINGE, KNEELING, LUNGE, ON_HIPS, reverseLunge, SIDE_BEHIND, singleLegHinge, SQUAT, SQUAT_STANCE } from './poses'

import type { Motions } from '../motion'

export const BODYWEIGHT_LOWER: Motions = {
  'bodyweight-squat': {
    keys: [
      { legs: SQUAT_STANCE, arms: { raise: 8, out: 20, bend: 8, open: 1 } },
      { ...SQUAT, arms: { raise: 122, out: 0 } },
    ],
  },
  'split-squat': {
    view: [22, 8],
    keys: [{ at: [-37, 80, 0], lean: 8, arms: ON_HIPS, leftLeg: { foot: [-102, 0, 11], heel: 50 } }, LUNGE],
  },
  'reverse-lunge': { view: [24, 8], alternate: true, keys: reverseLunge(AT_CHEST) },
  'side-lunge': {
    view: FRONT,
    alternate: true,
    keys: [
      { at: [0, 85, 0], arms: AT_CHEST, legs: { foot: [0, 0, 46], toeOut: 12 } },
      { at: [-24, 56, 27], lean: 40, nod: -22, seconds: 1.1 },
    ],
  },
  'wall-sit': {
    props: [wall(-12)],
    view: [26, 8],
    keys: [
      { at: [0, 74, 0], legs: { foot: [43, 0, 13] }, arms: { hold: [16, -8, -3], elbow: [0.4, -1, 0.6] } },
      { at: [0, 51, 0], pause: 2.4 },
    ],
  },
  'reverse-nordic': {
    pin: 'knees',
    props: [mat],
    view: [24, 10],
    keys: [
      { at: [0, 5.5, 0], legs: KNEELING, arms: { raise: 84, bend: 5, open: 1 } },
      { lean: -38, nod: 14, arms: { raise: 52 }, seconds: 1.6 },
    ],
  },
  'bodyweight-good-morning': { view: SIDE_BEHIND, keys: [{ arms: BEHIND_HEAD }, HINGE] },
  'single-leg-hinge': { view: SIDE_BEHIND, keys: singleLegHinge({ hang: [6, -70, 24], open: 1 }) },
  'glute-bridge': { pin: 'shoulders', props: [mat], view: [16, 12], keys: [BRIDGE_DOWN, BRIDGE_UP] },
  'single-leg-glute-bridge': {
    pin: 'shoulders',
    props: [mat],
    view: [16, 12],
    keys: [{ ...BRIDGE_DOWN, leftLeg: { raise: 52, bend: 4 } }, { ...BRIDGE_UP, leftLeg: { raise: 2 } }],
  },
  'sliding-leg-curl': {
    pin: 'shoulders',
    props: [towel],
    view: [16, 12],
    keys: [
      { ...BRIDGE_DOWN, lean: -97, nod: 10, legs: { foot: [87, 0.7, 10], heel: -62 } },
      { ...BRIDGE_UP, legs: { foot: [44, 0.7, 10], heel: -22 }, seconds: 1.4 },
    ],
  },
  'donkey-kick': {
    props: [mat],
    view: [-14, 12],
    keys: [
      { ...ALL_FOURS, rightLeg: { raise: 74, bend: 96, point: 20 } },
      { rightLeg: { raise: -8, bend: 90, point: 0 }, seconds: 1, pause: 0.2 },
    ],
  },
  'side-lying-leg-raise': {
    props: [mat],
    view: [100, 16],
    keys: [
      {
        at: [0, 16.5, 0],
        tip: 90,
        sway: -14,
        rightLeg: { raise: 22, out: 3, bend: 50 },
        leftLeg: { raise: 0, out: -5 },
        rightArm: { hang: [6, 0, 80], elbow: [1, 0, 0] },
        leftArm: ON_HIPS,
      },
      { leftLeg: { out: 38 }, pause: 0.2 },
    ],
  },
  'calf-raise': { view: SIDE_BEHIND, keys: calfRaise(ON_HIPS) },
}
