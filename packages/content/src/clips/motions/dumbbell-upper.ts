import { cuppedDumbbell, downwards, dumbbells, rightDumbbell } from '../props/free-weights'
import { backrest, chestPad, flatBench, mat, seat } from '../props/furniture'
import { ABOVE, BENT_OVER, FRONT, HANGING, HIGH_PLANK, HUGGING, LEANING_ROW, ON_BACK, ON_BENCH, ON_INCLINE, ON_TOES, OVERHAND, OVERHEAD, THUMBS_UP, UNDERHAND } from './poses'

import type { Motions } from '../motion'
import type { ArmPose } from '../rig/pose'

const PRESSED_UP: ArmPose = { hang: [0, 62.5, 19], elbow: [-1, -0.6, 0.8], thumb: OVERHAND }

export const DUMBBELL_UPPER: Motions = {
  'dumbbell-bench-press': {
    props: [flatBench, dumbbells],
    view: [38, 24],
    poster: 0,
    keys: [{ ...ON_BENCH, arms: PRESSED_UP }, { arms: { hang: [11, 18, 39] } }],
  },
  'incline-dumbbell-press': {
    props: [seat, backrest, dumbbells],
    view: [38, 14],
    poster: 0,
    keys: [{ ...ON_INCLINE, arms: PRESSED_UP }, { arms: { hang: [13, 16, 39] } }],
  },
  'dumbbell-floor-press': {
    props: [mat, dumbbells],
    view: ABOVE,
    poster: 0,
    keys: [{ ...ON_BACK, arms: PRESSED_UP }, { arms: { hang: [16, 27, 41] } }],
  },
  'dumbbell-squeeze-press': {
    props: [mat, dumbbells],
    view: ABOVE,
    poster: 0,
    keys: [
      { ...ON_BACK, arms: { hang: [4, 62, 7.3], elbow: [-0.4, -1, 0.9], thumb: THUMBS_UP } },
      { arms: { hang: [14, 22, 7.3] } },
    ],
  },
  'dumbbell-fly': {
    props: [flatBench, dumbbells],
    view: [58, 28],
    keys: [{ ...ON_BENCH, arms: { ...HUGGING, out: 1 } }, { arms: { out: 90, bend: 32 }, seconds: 1.5 }],
  },
  'floor-fly': {
    props: [mat, dumbbells],
    view: [52, 32],
    keys: [{ ...ON_BACK, arms: { ...HUGGING, out: 1 } }, { arms: { out: 98, bend: 36 }, seconds: 1.5 }],
  },
  'dumbbell-shoulder-press': {
    props: [dumbbells],
    view: FRONT,
    poster: 0,
    keys: [{ arms: { hold: [8, 19, 43], elbow: [0.3, -1, 0.7], thumb: OVERHAND } }, { arms: OVERHEAD }],
  },
  'arnold-press': {
    props: [dumbbells],
    view: FRONT,
    poster: 0,
    keys: [
      { arms: { hold: [25, 8, 17], elbow: [0.3, -1, 0], thumb: UNDERHAND } },
      { arms: { hold: [19, 24, 38], elbow: [0.4, -1, 0.5], thumb: [-1, 0, -0.2] }, seconds: 0.7, flow: true },
      { arms: { ...OVERHEAD, elbow: [0.3, -1, 0.8], thumb: OVERHAND }, seconds: 0.75 },
    ],
  },
  'lateral-raise': {
    props: [dumbbells],
    view: FRONT,
    keys: [{ lean: 4, arms: { raise: 10, out: 80, spin: -80, bend: 14 } }, { arms: { raise: 88 }, pause: 0.2 }],
  },
  'front-raise': {
    props: [dumbbells],
    keys: [{ arms: { raise: 10, bend: 10, thumb: OVERHAND } }, { arms: { raise: 86 }, pause: 0.2 }],
  },
  'rear-delt-fly': {
    props: [dumbbells],
    view: [58, 20],
    keys: [
      { ...BENT_OVER, lean: 72, arms: { ...HUGGING, raise: 74, out: 3, bend: 16 } },
      { arms: { raise: 88, out: 90 } },
    ],
  },
  'dumbbell-row': {
    props: [dumbbells],
    view: [-22, 14],
    keys: [{ ...BENT_OVER, arms: { hang: [0, -63, 23] } }, { hunch: -2, arms: { hang: [-20, -26, 25] } }],
  },
  'one-arm-row': {
    props: [rightDumbbell],
    view: [-14, 14],
    keys: LEANING_ROW,
  },
  'chest-supported-row': {
    props: [chestPad, dumbbells],
    view: [-20, 14],
    keys: [
      { at: [0, 78, 0], lean: 52, legs: { foot: [-56, 0, 17], heel: 40 }, arms: { hang: [0, -63, 24] } },
      { hunch: -2, arms: { hang: [-17, -28, 26] } },
    ],
  },
  'renegade-row': {
    pin: 'ankles',
    props: [dumbbells],
    view: [24, 14],
    alternate: true,
    keys: [
      {
        ...HIGH_PLANK,
        lean: 66.6,
        legs: { ...ON_TOES, foot: [-18, 0, 20] },
        arms: { hand: [123, 7.2, 20], thumb: [0.4, 0.92, 0] },
      },
      { rightArm: { hand: [102, 44, 25] }, seconds: 0.8 },
    ],
  },
  'dumbbell-pullover': {
    props: [mat, cuppedDumbbell(downwards)],
    view: [16, 16],
    poster: 1,
    keys: [
      { ...ON_BACK, arms: { hold: [60, -2, 4], elbow: [0, -0.6, 1] } },
      { arms: { hold: [45, 40, 4], elbow: [0.4, -0.4, 1] }, seconds: 0.8, flow: true },
      { arms: { hold: [14, 58, 4], elbow: [0.6, 0, 1] }, seconds: 0.7 },
    ],
  },
  'dumbbell-shrug': {
    props: [dumbbells],
    view: [-58, 8],
    keys: [{ shrug: -1.5, arms: HANGING }, { shrug: 6.5, seconds: 0.8, pause: 0.4 }],
  },
  'dumbbell-curl': {
    props: [dumbbells],
    view: [44, 8],
    keys: [{ arms: { raise: 8, out: 45, spin: -35, bend: 12, thumb: UNDERHAND } }, { arms: { raise: 12, bend: 128 } }],
  },
  'hammer-curl': {
    props: [dumbbells],
    alternate: true,
    keys: [{ arms: { raise: 8, out: 75, spin: -75, bend: 8 } }, { rightArm: { bend: 128 }, seconds: 0.95 }],
  },
  'overhead-triceps-extension': {
    props: [cuppedDumbbell(downwards)],
    view: [14, 6],
    keys: [
      { nod: 8, arms: { hold: [-2, 61, 4], elbow: [0.6, 0.6, 0.3] } },
      { arms: { hold: [-23, 47, 4] }, seconds: 0.65, flow: true },
      { arms: { hold: [-25, 20, 4] }, seconds: 0.65 },
    ],
  },
  'triceps-kickback': {
    props: [dumbbells],
    view: [-14, 12],
    keys: [
      { ...BENT_OVER, lean: 66, arms: { raise: -16, out: -25, spin: 25, bend: 88 } },
      { arms: { bend: 3 }, seconds: 1, pause: 0.3 },
    ],
  },
}
