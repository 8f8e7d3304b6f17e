import { barbell } from '../props/free-weights'
import { backrest, crossBench, flatBench, seat, uprights } from '../props/furniture'
import { BAR_ON_BACK, BENT_OVER, FRONT, HINGE, ON_BENCH, ON_INCLINE, OVERHAND, reverseLunge, romanianDeadlift, SQUAT, SQUAT_STANCE, UNDERHAND, UPRIGHT_SQUAT, WIDE_STANCE } from './poses'

import type { Motions } from '../motion'
import type { ArmPose } from '../rig/pose'

const PRESSING: ArmPose = { elbow: [-1, -0.6, 0.7], thumb: OVERHAND }
const AT_COLLARBONES: ArmPose = { hold: [16, 3, 26], thumb: OVERHAND }
const BENCH_STATION = [flatBench, uprights(-76, 106), barbell()]

export const BARBELL: Motions = {
  'back-squat': {
    props: [barbell()],
    view: [42, 8],
    keys: [{ lean: 6, legs: SQUAT_STANCE, arms: BAR_ON_BACK }, SQUAT],
  },
  'front-squat': {
    props: [barbell()],
    view: [44, 8],
    keys: [{ legs: SQUAT_STANCE, arms: { hold: [9, 7, -10], elbow: [1, 0.05, 0.4] } }, UPRIGHT_SQUAT],
  },
  'barbell-lunge': { props: [barbell()], alternate: true, keys: reverseLunge(BAR_ON_BACK) },
  'deadlift': {
    props: [barbell(22.5)],
    view: [42, 10],
    poster: 0,
    keys: [
      { at: [-34, 66.3, 0], lean: 68, nod: -16, arms: { hang: [-4, -70, 25], thumb: OVERHAND }, pause: 0.3 },
      { at: [-26, 84, 0], lean: 55, arms: { hang: [-6, -70, 25] }, seconds: 0.6, flow: true },
      { at: [0, 93, 0], lean: 0, nod: 0, arms: { hang: [13, -70, 25] }, seconds: 0.75, pause: 0.3 },
    ],
  },
  'sumo-deadlift': {
    props: [barbell(22.5)],
    view: FRONT,
    poster: 0,
    keys: [
      {
        at: [-28, 58, 0],
        lean: 58,
        nod: -22,
        legs: WIDE_STANCE,
        arms: { hang: [-4, -70, 15], thumb: OVERHAND },
        pause: 0.3,
      },
      { at: [0, 89, 0], lean: 0, nod: 0, arms: { hang: [13, -70, 15] }, pause: 0.3 },
    ],
  },
  'romanian-deadlift': { props: [barbell()], view: [-30, 9], keys: romanianDeadlift(25) },
  'good-morning': {
    props: [barbell(13)],
    view: [-30, 9],
    keys: [{ lean: 5, arms: BAR_ON_BACK }, { ...HINGE, lean: 70 }],
  },
  'hip-thrust': {
    pin: 'shoulders',
    props: [crossBench(-69), barbell(19)],
    view: [36, 20],
    keys: [
      {
        at: [-50, 54, 0],
        lean: -50,
        nod: 8,
        legs: { foot: [44, 0, 17], toeOut: 10 },
        arms: { hold: [12, -45, 31], thumb: OVERHAND },
      },
      { lean: -90, nod: 30, pause: 0.4 },
    ],
  },
  'bench-press': {
    props: BENCH_STATION,
    view: [42, 24],
    poster: 0,
    keys: [{ ...ON_BENCH, arms: { ...PRESSING, hang: [0, 61, 35] } }, { arms: { hang: [13, 15, 35] } }],
  },
  'incline-bench-press': {
    props: [seat, backrest, uprights(-70, 132), barbell()],
    view: [44, 16],
    poster: 0,
    keys: [{ ...ON_INCLINE, arms: { ...PRESSING, hang: [2, 61, 35] } }, { arms: { hang: [13, 11, 35] } }],
  },
  'close-grip-bench-press': {
    props: BENCH_STATION,
    view: [42, 24],
    poster: 0,
    keys: [
      { ...ON_BENCH, arms: { hang: [0, 63, 19], elbow: [-1, -1, 0.35], thumb: OVERHAND } },
      { arms: { hang: [20, 15, 19] } },
    ],
  },
  'overhead-press': {
    props: [barbell(15)],
    view: [48, 6],
    keys: [
      { lean: -3, nod: -8, arms: AT_COLLARBONES },
      { arms: { hold: [15, 30, 26] }, seconds: 0.55, flow: true },
      { lean: 1, nod: 0, arms: { hold: [0, 63, 26] }, seconds: 0.65, pause: 0.2 },
    ],
  },
  'push-press': {
    props: [barbell()],
    view: [42, 6],
    cycle: true,
    poster: 3,
    keys: [
      { nod: -8, legs: { foot: [0, 0, 15], toeOut: 12 }, arms: AT_COLLARBONES, seconds: 0.5, pause: 0.4 },
      { at: [-5, 79, 0], seconds: 0.45 },
      { at: [0, 93, 0], arms: { hold: [15, 26, 26] }, seconds: 0.28, flow: true },
      { nod: 0, arms: { hold: [0, 63, 26] }, seconds: 0.35, pause: 0.5 },
      { nod: -8, arms: { hold: [15, 30, 26] }, seconds: 0.55, flow: true },
    ],
  },
  'barbell-row': {
    props: [barbell(15)],
    view: [-42, 14],
    keys: [
      { ...BENT_OVER, arms: { hang: [-4, -62, 27], elbow: [-1, -0.5, 0.4], thumb: OVERHAND } },
      { hunch: -2, arms: { hang: [-15, -24, 27] } },
    ],
  },
  'barbell-shrug': {
    props: [barbell()],
    view: [-58, 8],
    keys: [{ shrug: -1.5, arms: { hang: [14, -70, 26], thumb: OVERHAND } }, { shrug: 6.5, seconds: 0.8, pause: 0.4 }],
  },
  'barbell-curl': {
    props: [barbell(12)],
    view: [48, 8],
    keys: [{ arms: { raise: 6, bend: 12, thumb: UNDERHAND } }, { arms: { raise: 14, bend: 128 } }],
  },
  'skull-crusher': {
    props: [flatBench, barbell(11)],
    view: [30, 18],
    keys: [{ ...ON_BENCH, arms: { raise: 100, bend: 4, thumb: OVERHAND } }, { arms: { raise: 110, bend: 96 } }],
  },
}
