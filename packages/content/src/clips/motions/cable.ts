import { ankleStrap, cable, handle, rope, straightBar, twinCables } from '../props/cables'
import { bench, mat, seat } from '../props/furniture'
import { footplate, thighRoller } from '../props/machines'
import { AT_CHEST, BEHIND, HUGGING, KNEELING, ON_HIPS, OVERHAND, SEATED, SIDE, SIDE_BEHIND, SQUAT_STANCE, STAGGERED, UNDERHAND } from './poses'

import type { Motions } from '../motion'

export const CABLE: Motions = {
  'lat-pulldown': {
    props: [seat, thighRoller, cable([8, 200, 0], [72, 200, 0], straightBar(54))],
    view: BEHIND,
    keys: [
      { ...SEATED, lean: -5, arms: { hang: [12, 59, 37], elbow: [0.2, -1, 0.6], thumb: OVERHAND } },
      { lean: -16, nod: -6, arms: { hang: [17, 3, 37], elbow: [-0.3, -1, 0.5] }, pause: 0.2 },
    ],
  },
  'seated-cable-row': {
    props: [bench([-28, 36, 0], [42, 36, 0]), footplate, cable([104, 62, 0], [120, 150, 0], straightBar(13))],
    view: [-24, 12],
    keys: [
      {
        at: [0, 45, 0],
        lean: 12,
        hunch: 3,
        legs: { foot: [82, 24, 13], slope: 60 },
        arms: { hang: [58, -24, 8], elbow: [-0.6, -1, 0.5] },
      },
      { lean: -5, hunch: -2, arms: { hang: [22, -27, 8], elbow: [-1, -0.3, 0.5] }, pause: 0.2 },
    ],
  },
  'straight-arm-pulldown': {
    props: [cable([104, 200, 0], [120, 200, 0], straightBar(28))],
    view: SIDE_BEHIND,
    poster: 0,
    keys: [
      { at: [-14, 89, 0], lean: 28, arms: { raise: 128, bend: 10, thumb: OVERHAND } },
      { arms: { raise: 19 }, seconds: 1.4 },
    ],
  },
  'face-pull': {
    props: [cable([108, 168, 0], [122, 195, 0], rope)],
    view: [-36, 10],
    keys: [
      { ...STAGGERED, at: [-6, 90, 0], arms: { hold: [60, 14, 7], elbow: [-0.3, -0.3, 1], thumb: [-0.4, 1, -0.4] } },
      { hunch: -2, arms: { hold: [8, 23, 28], elbow: [-0.4, -0.2, 1] }, pause: 0.3 },
    ],
  },
  'cable-fly': {
    props: twinCables([-28, 168, 100], [-34, 195, 112]),
    view: [72, 8],
    poster: 0,
    keys: [
      { ...STAGGERED, at: [-4, 89, 0], lean: 14, arms: { ...HUGGING, raise: 84, out: 92, bend: 30 } },
      { arms: { out: -2, bend: 24 }, pause: 0.2 },
    ],
  },
  'cable-lateral-raise': {
    props: [cable([16, 14, -56], [16, 190, -72], handle(1))],
    view: [76, 8],
    keys: [
      { leftArm: ON_HIPS, rightArm: { raise: 14, out: 10, spin: -70, bend: 14 } },
      { rightArm: { raise: 88, out: 76, spin: -80 }, pause: 0.2 },
    ],
  },
  'cable-curl': {
    props: [cable([66, 14, 0], [82, 190, 0], straightBar(27))],
    view: [20, 8],
    keys: [{ arms: { raise: 8, bend: 16, thumb: UNDERHAND } }, { arms: { raise: 14, bend: 128 } }],
  },
  'triceps-pushdown': {
    props: [cable([48, 198, 0], [70, 198, 0], straightBar(27))],
    view: SIDE_BEHIND,
    poster: 0,
    keys: [
      { at: [-6, 92, 0], lean: 12, arms: { raise: 14, bend: 108, thumb: OVERHAND } },
      { arms: { bend: 6 }, seconds: 1, pause: 0.3 },
    ],
  },
  'cable-kickback': {
    props: [cable([62, 14, 8], [78, 190, 0], ankleStrap)],
    view: SIDE_BEHIND,
    keys: [
      { at: [-4, 91, -3], lean: 30, arms: { hand: [75, 118, 20] }, rightLeg: { raise: 58, bend: 60 } },
      { lean: 32, rightLeg: { raise: 22, bend: 44 }, seconds: 0.55, flow: true },
      { lean: 34, rightLeg: { raise: -12, bend: 8 }, seconds: 0.6, pause: 0.3 },
    ],
  },
  'cable-crunch': {
    props: [mat, cable([62, 180, 0], [100, 180, 0], rope)],
    view: SIDE,
    keys: [
      { at: [-6, 48, 0], lean: 28, legs: KNEELING, arms: { hold: [13, 17, 11], elbow: [1, -0.6, 0.1] } },
      { lean: 48, curl: 62, nod: 10, pause: 0.3 },
    ],
  },
  'pallof-press': {
    props: [cable([30, 124, -84], [30, 190, -100], handle(0))],
    view: [42, 10],
    keys: [
      { at: [-5, 89, 0], lean: 6, legs: SQUAT_STANCE, arms: { ...AT_CHEST, hold: [21, -14, 3] } },
      { arms: { hold: [60, -8, 3] }, pause: 0.9 },
    ],
  },
}
