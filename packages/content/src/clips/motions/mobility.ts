import { mat, sideWall, wall } from '../props/furniture'
import { cos, sin } from '../rig/space'
import { ALL_FOURS, FACE_DOWN, FRONT, KNEELING, ON_HIPS, round, SIDE, SQUAT_STANCE } from './poses'

import type { Motions } from '../motion'

const STRETCH_SECONDS = 2

export const MOBILITY: Motions = {
  'arm-circles': {
    view: [58, 8],
    ...round(
      1.3,
      angle => ({ arms: { raise: 90 + 20 * sin(angle), out: 82 + 20 * cos(angle), spin: -85, bend: 4, open: 1 } }),
    ),
  },
  'leg-swings': {
    props: [sideWall],
    view: [22, 8],
    pace: 0.36,
    keys: [
      {
        at: [0, 93, -3],
        lean: 8,
        leftArm: { palm: [8, 132, 62], fingers: [0.3, 1, 0] },
        rightArm: ON_HIPS,
        rightLeg: { raise: -22, out: 3, bend: 24, point: 15 },
      },
      { lean: 0, rightLeg: { raise: 18, bend: 42, point: -8 }, flow: true },
      { lean: -6, rightLeg: { raise: 66, bend: 6 } },
    ],
  },
  'hip-circles': {
    view: [56, 10],
    poster: 9,
    ...round(2.4, angle => ({
      at: [11 * cos(angle), 90, 13 * sin(angle)],
      lean: -11 * cos(angle),
      tip: -12 * sin(angle),
      legs: SQUAT_STANCE,
      arms: ON_HIPS,
    })),
  },
  'torso-twist': {
    view: FRONT,
    cycle: true,
    alternate: true,
    pace: 1.1,
    keys: [{
      at: [-2, 91, 0],
      turn: 16,
      twist: 44,
      legs: SQUAT_STANCE,
      arms: { hold: [26, -4, 9], elbow: [0, -0.2, 1] },
    }],
  },
  'inchworm': {
    view: SIDE,
    pace: 0.45,
    poster: 3,
    keys: [
      { legs: { foot: [0, 0, 10] }, arms: { hang: [4, -70, 23], open: 1 } },
      { at: [-16, 89, 0], lean: 66, curl: 14, arms: { hang: [8, -70, 21] }, seconds: 0.55, flow: true },
      { at: [-8, 86, 0], lean: 116, curl: 34, arms: { palm: [42, 3, 20], step: 7 }, seconds: 0.55 },
      { at: [18, 90, 0], lean: 127, curl: 15, legs: { heel: 15 }, rightArm: { palm: [72, 3, 20] } },
      { at: [48, 84, 0], lean: 125, curl: 5, legs: { heel: 35 }, leftArm: { palm: [108, 3, 20] } },
      { at: [79, 64, 0], lean: 102, curl: 0, legs: { heel: 60 }, rightArm: { palm: [140, 3, 20] } },
      { at: [98.6, 41.8, 0], lean: 72, legs: { heel: 75 }, leftArm: { palm: [140, 3, 20] }, pause: 0.4 },
    ],
  },
  'cat-cow': {
    props: [mat],
    view: [12, 10],
    pace: 1.7,
    keys: [{ ...ALL_FOURS, lean: 102, curl: -46, nod: -22, pause: 0.3 }, { lean: 44, curl: 62, nod: 26, pause: 0.3 }],
  },
  'childs-pose': {
    props: [mat],
    view: [16, 14],
    keys: [
      { ...ALL_FOURS, lean: 83, arms: { palm: [66, 3, 20], elbow: [0.3, -0.4, 1] } },
      { at: [-21.5, 42.7, 0], lean: 82, curl: 16, seconds: 0.7, flow: true },
      { at: [-36, 28, 0], lean: 76, curl: 34, nod: -8, seconds: 0.7, pause: STRETCH_SECONDS },
    ],
  },
  'downward-dog': {
    props: [mat],
    view: [12, 10],
    keys: [
      { at: [59, 48.5, 0], lean: 85, legs: { foot: [0, 0, 10], heel: 75 }, arms: { palm: [133, 3, 21] } },
      { at: [55, 66, 0], lean: 109, legs: { heel: 48 }, seconds: 0.7, flow: true },
      { at: [54, 77.5, 0], lean: 133, legs: { heel: 15 }, seconds: 0.7, pause: STRETCH_SECONDS },
    ],
  },
  'cobra-stretch': {
    props: [mat],
    view: [24, 10],
    keys: [
      { ...FACE_DOWN, curl: -6, arms: { palm: [46, 3, 26], elbow: [-1, -1, 0.2] } },
      { lean: 72, curl: -44, legs: { raise: -14 }, seconds: 1.3, pause: STRETCH_SECONDS },
    ],
  },
  'hip-flexor-stretch': {
    props: [mat],
    view: [20, 8],
    keys: [
      { at: [0, 48.5, 0], rightLeg: KNEELING, leftLeg: { foot: [52, 0, 12] }, arms: ON_HIPS },
      { at: [15, 45.8, 0], lean: -4, pause: STRETCH_SECONDS },
    ],
  },
  'hamstring-stretch': {
    view: [-14, 8],
    keys: [
      { at: [-2, 89, 0], rightLeg: { foot: [36, 0, 11], heel: -32 }, arms: ON_HIPS },
      { at: [-17, 77.5, 0], lean: 52, nod: -10, pause: STRETCH_SECONDS },
    ],
  },
  'quad-stretch': {
    view: [16, 8],
    keys: [
      {
        at: [0, 93, -4],
        lean: 6,
        leftLeg: { foot: [0, 0, 8] },
        leftArm: { raise: 70, out: 30, bend: 12, open: 1 },
        rightLeg: { raise: 14, bend: 140, point: 35 },
        rightArm: { hand: [-22, 87, 11] },
      },
      { lean: 2, rightLeg: { raise: -6, bend: 146 }, rightArm: { hand: [-24, 88, 11] }, pause: STRETCH_SECONDS },
    ],
  },
  'calf-stretch': {
    props: [wall(68)],
    view: [-16, 8],
    keys: [
      {
        at: [-2, 87, 0],
        lean: 14,
        leftLeg: { foot: [32, 0, 11] },
        rightLeg: { foot: [-34, 0, 11] },
        arms: { palm: [65.5, 130, 22], fingers: [0, 1, 0] },
      },
      { at: [10, 81, 0], lean: 28, nod: -10, pause: STRETCH_SECONDS },
    ],
  },
  'chest-stretch': {
    view: [24, 8],
    keys: [
      { arms: { hold: [-19, -55, 3], elbow: [-1, 0.2, 0.7] } },
      { curl: -10, hunch: -3, nod: -6, arms: { hold: [-36, -52, 3] }, pause: STRETCH_SECONDS },
    ],
  },
}
