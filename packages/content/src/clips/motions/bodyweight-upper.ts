import { crossBench, dipBars, fixedBar, mat, wall } from '../props/furniture'
import { FACE_DOWN, HIGH_PLANK, HUGGING, KNEELING, ON_BACK, OVERHAND, SIDE, UNDERHAND } from './poses'

import type { Motions } from '../motion'
import type { ArmPose, LegPose } from '../rig/pose'
import type { Vec } from '../rig/space'

const ELBOWS_BACK: Vec = [-0.6, -1, 0.65]
const DANGLING: LegPose = { raise: 6, bend: 30, point: 30 }
const REACHING: ArmPose = { open: 1, elbow: [-0.3, -0.3, 1] }

export const BODYWEIGHT_UPPER: Motions = {
  'push-up': {
    pin: 'ankles',
    view: [30, 10],
    poster: 0,
    keys: [{ ...HIGH_PLANK, lean: 72.6, arms: { palm: [115, 3, 28], elbow: ELBOWS_BACK } }, { lean: 87, nod: -8 }],
  },
  'knee-push-up': {
    pin: 'knees',
    props: [mat],
    view: [28, 10],
    poster: 0,
    keys: [
      { at: [0, 5.5, 0], lean: 55.5, legs: KNEELING, arms: { palm: [72, 3, 28], elbow: ELBOWS_BACK } },
      { lean: 79, nod: -8 },
    ],
  },
  'wall-push-up': {
    pin: 'ankles',
    props: [wall(92)],
    view: [-16, 8],
    keys: [
      {
        at: [0, 8, 0],
        lean: 15,
        legs: { foot: [0, 0, 10] },
        arms: { palm: [89.5, 126, 27], fingers: [0, 1, 0], elbow: ELBOWS_BACK },
      },
      { lean: 27 },
    ],
  },
  'diamond-push-up': {
    pin: 'ankles',
    view: [48, 14],
    poster: 0,
    keys: [
      { ...HIGH_PLANK, lean: 72.6, arms: { palm: [117, 3, 10], fingers: [1, 0, -0.55], elbow: [-0.6, -1, 0.6] } },
      { lean: 85.5, nod: -8 },
    ],
  },
  'pike-push-up': {
    view: SIDE,
    keys: [
      {
        at: [44, 93, 0],
        lean: 144,
        legs: { foot: [0, 0, 10], heel: 45 },
        arms: { palm: [104, 3, 25], elbow: [0.6, -0.6, 0.5] },
      },
      { at: [69, 76, 0], lean: 141, nod: -10, legs: { heel: 60 } },
    ],
  },
  'kneeling-pike-push-up': {
    props: [mat],
    view: [22, 10],
    keys: [
      { at: [0, 48.5, 0], lean: 91, legs: KNEELING, arms: { palm: [78, 3, 25], elbow: [0, -0.7, 0.8] } },
      { at: [17, 45.5, 0], lean: 111, nod: -6 },
    ],
  },
  'dip': {
    pin: 'shoulders',
    props: [dipBars],
    view: [24, 8],
    keys: [
      {
        at: [4, 174, 0],
        lean: 12,
        legs: { raise: 16, bend: 70, point: 30 },
        arms: { hand: [0, 112, 27], elbow: [-1, 0, 0.15] },
      },
      { at: [18, 145, 0], lean: 30, nod: -12, legs: { raise: 34 } },
    ],
  },
  'bench-dip': {
    pin: 'shoulders',
    props: [crossBench(-29)],
    view: [18, 8],
    keys: [
      {
        at: [-3, 107, 0],
        lean: -5,
        legs: { foot: [64, 0, 12] },
        arms: { hand: [-16, 47, 23], elbow: [-1, 0, 0.1], thumb: OVERHAND },
      },
      { at: [6, 84, 0], lean: 6 },
    ],
  },
  'pull-up': {
    props: [fixedBar(30)],
    view: [-50, 6],
    keys: [
      { at: [5, 104.5, 0], legs: DANGLING, arms: { hand: [9, 218, 33], elbow: [0.4, -1, 0.7], thumb: OVERHAND } },
      { at: [5, 160, 0], lean: -12, nod: -6, seconds: 1.3, pause: 0.15 },
    ],
  },
  'chin-up': {
    props: [fixedBar(-30)],
    view: [30, 6],
    keys: [
      { at: [5, 102.5, 0], legs: DANGLING, arms: { hand: [9, 218, 19], elbow: [1, -0.8, 0.1], thumb: UNDERHAND } },
      { at: [3, 161, 0], lean: -14, nod: -6, seconds: 1.3, pause: 0.15 },
    ],
  },
  'inverted-row': {
    pin: 'ankles',
    props: [fixedBar(0)],
    view: [42, 14],
    keys: [
      {
        at: [0, 7.5, 0],
        lean: -76.4,
        legs: { raise: 0, point: 15 },
        arms: { hand: [-104, 95, 29], elbow: [-1, -0.6, 0.7], thumb: OVERHAND },
      },
      { lean: -59, pause: 0.2 },
    ],
  },
  'floor-pulldown': {
    props: [mat],
    view: [-24, 36],
    keys: [
      { ...FACE_DOWN, curl: -6, arms: { ...REACHING, hold: [1, 62, 28] } },
      { curl: -20, arms: { hold: [-2, 3, 42], elbow: [-0.3, -1, 0.3] }, pause: 0.3 },
    ],
  },
  'floor-row': {
    props: [mat],
    view: [16, 14],
    keys: [
      { ...ON_BACK, arms: { hand: [-27, 37.5, 34], elbow: [-1, -0.8, 0.5] } },
      { curl: 6, lean: -79, nod: 6, arms: { hand: [-24, 37.5, 34] }, seconds: 1, pause: 0.5 },
    ],
  },
  'prone-y-raise': {
    props: [mat],
    view: [34, 30],
    keys: [
      { ...FACE_DOWN, arms: { ...REACHING, hold: [6, 60, 56], thumb: [-1, 0, 0] } },
      { curl: -8, arms: { hold: [-18, 60, 56] }, seconds: 1, pause: 0.5 },
    ],
  },
  'prone-t-raise': {
    props: [mat],
    view: [52, 30],
    keys: [
      { ...FACE_DOWN, arms: { ...HUGGING, out: 86, bend: 3, open: 1 } },
      { curl: -6, hunch: -2, arms: { out: 112 }, seconds: 1, pause: 0.5 },
    ],
  },
  'superman': {
    props: [mat],
    view: [16, 16],
    keys: [
      { ...FACE_DOWN, arms: { ...REACHING, hold: [7, 70, 25] } },
      { curl: -20, legs: { raise: -13 }, arms: { hold: [0, 70, 25] }, seconds: 1.1, pause: 0.8 },
    ],
  },
}
