import { beyondHands, crosswiseDumbbell, cuppedDumbbell, downwards, dumbbellAt, dumbbells } from '../props/free-weights'
import { crossBench, mat } from '../props/furniture'
import { between, offset } from '../rig/space'
import { gait, WALK } from './gait'
import { AT_CHEST, AT_SHOULDERS, BRIDGE_DOWN, BRIDGE_UP, calfRaise, FACE_DOWN, HANGING, OVERHEAD, reverseLunge, romanianDeadlift, SIDE_BEHIND, singleLegHinge, SQUAT_STANCE, SWING, UPRIGHT_SQUAT, WIDE_STANCE } from './poses'

import type { Motions } from '../motion'
import type { Prop } from '../props/solids'

const dumbbellBetweenFeet: Prop = ({ body: { legs } }) =>
  dumbbellAt(between(offset(legs[0].ankle, [6, -3, 0]), offset(legs[1].ankle, [6, -3, 0])), legs[1].ankle.frame.up)

export const DUMBBELL_LOWER: Motions = {
  'goblet-squat': { props: [cuppedDumbbell(downwards)], keys: [{ legs: SQUAT_STANCE, arms: AT_CHEST }, UPRIGHT_SQUAT] },
  'dumbbell-front-squat': { props: [dumbbells], keys: [{ legs: SQUAT_STANCE, arms: AT_SHOULDERS }, UPRIGHT_SQUAT] },
  'dumbbell-sumo-squat': {
    props: [cuppedDumbbell(downwards)],
    view: [58, 8],
    keys: [
      { at: [0, 89, 0], lean: 4, legs: WIDE_STANCE, arms: { hang: [18, -70, 4] } },
      { at: [-15, 52, 0], lean: 26, nod: -14, arms: { hang: [5, -70, 4] } },
    ],
  },
  'dumbbell-lunge': { props: [dumbbells], view: [26, 8], alternate: true, keys: reverseLunge(HANGING) },
  'bulgarian-split-squat': {
    props: [dumbbells, crossBench(-103)],
    view: [24, 8],
    keys: [
      { at: [-22, 87, 0], lean: 12, arms: HANGING, leftLeg: { ankle: [-88, 51, 10], point: 62 } },
      { at: [-35, 54, 0], lean: 20, leftLeg: { point: 36 } },
    ],
  },
  'dumbbell-step-up': {
    props: [dumbbells, crossBench(42)],
    view: [-18, 8],
    poster: 0,
    keys: [
      { at: [2, 91, 0], lean: 14, arms: HANGING, rightLeg: { foot: [34, 44, 11] }, leftLeg: { foot: [-8, 0, 11] } },
      { at: [22, 116, 0], lean: 22, leftLeg: { foot: [-6, 26, 11], heel: 30 }, seconds: 0.6, flow: true },
      { at: [31, 134, 0], lean: 8, leftLeg: { foot: [6, 51, 11], heel: 15 }, seconds: 0.4, flow: true },
      { at: [34, 137, 0], lean: 0, leftLeg: { foot: [34, 44, 11], heel: 0 }, seconds: 0.4, pause: 0.2 },
    ],
  },
  'dumbbell-deadlift': {
    props: [dumbbells],
    view: SIDE_BEHIND,
    keys: [{ arms: HANGING }, { at: [-30, 64, 0], lean: 58, nod: -16, arms: { hang: [-5, -70, 28] } }],
  },
  'dumbbell-romanian-deadlift': { props: [dumbbells], view: SIDE_BEHIND, keys: romanianDeadlift(19) },
  'single-leg-romanian-deadlift': { props: [dumbbells], view: SIDE_BEHIND, keys: singleLegHinge(HANGING) },
  'dumbbell-glute-bridge': {
    pin: 'shoulders',
    props: [mat, crosswiseDumbbell],
    view: [18, 14],
    keys: [{ ...BRIDGE_DOWN, arms: { hold: [16, -47, 16], elbow: [-0.5, 0, 1] } }, BRIDGE_UP],
  },
  'dumbbell-leg-curl': {
    props: [mat, dumbbellBetweenFeet],
    view: [20, 18],
    keys: [
      {
        ...FACE_DOWN,
        curl: -18,
        legs: { raise: 7, out: -2, bend: 24, point: 10 },
        arms: { hand: [76, 4.5, 8], elbow: [0.15, -0.3, 1] },
      },
      { legs: { bend: 92 } },
    ],
  },
  'dumbbell-calf-raise': { props: [dumbbells], view: SIDE_BEHIND, keys: calfRaise(HANGING) },
  'dumbbell-thruster': {
    props: [dumbbells],
    keys: [
      { ...UPRIGHT_SQUAT, legs: SQUAT_STANCE, arms: AT_SHOULDERS },
      { at: [-2, 90, 0], lean: 3, nod: 0, arms: { hold: [15, 12, 23] }, seconds: 0.7, flow: true },
      { at: [0, 93, 0], lean: 0, arms: OVERHEAD, seconds: 0.55 },
    ],
  },
  'dumbbell-swing': { props: [cuppedDumbbell(beyondHands)], view: [24, 8], keys: SWING },
  'farmers-carry': { props: [dumbbells], ...gait({ ...WALK, seconds: 1.2, stride: 24 }, { arms: HANGING }) },
}
