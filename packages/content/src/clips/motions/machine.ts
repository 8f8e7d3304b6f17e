import { backrest, bench, chestPad, seat } from '../props/furniture'
import { assistance, calfYoke, footplate, hackSled, kneePads, legPressSled, levers, rightAnkle, rightKnee, romanChair, shinRoller, sideHandles, stack, thighRoller } from '../props/machines'
import { AT_SHOULDERS, BEHIND, HUGGING, OVERHAND, SEATED, THUMBS_UP } from './poses'

import type { Motions } from '../motion'
import type { ArmPose } from '../rig/pose'
import type { Key } from '../rig/timeline'

const BESIDE_SEAT: ArmPose = { hang: [12, -56, 27] }
const HIGH_SEAT: Key = { at: [0, 62, 0], lean: -12, arms: BESIDE_SEAT }
const CHAIR = [seat, backrest]

export const MACHINE: Motions = {
  'leg-press': {
    props: [...CHAIR, sideHandles, legPressSled],
    view: [-14, 10],
    keys: [
      { at: [0, 46, 0], lean: -60, nod: 16, legs: { foot: [65, 108, 15], slope: 120 }, arms: { hang: [52, -26, 28] } },
      { legs: { foot: [47, 93, 15] } },
    ],
  },
  'hack-squat': {
    props: [hackSled, footplate],
    view: [26, 8],
    keys: [
      { at: [-14, 80, 0], lean: -35, nod: 8, legs: { foot: [52, 18, 16], slope: 20 }, arms: AT_SHOULDERS },
      { at: [9, 47, 0] },
    ],
  },
  'leg-extension': {
    props: [...CHAIR, sideHandles, shinRoller(1), stack([5, 140, -52], rightAnkle)],
    view: [26, 10],
    keys: [{ ...HIGH_SEAT, legs: { raise: 78, bend: 96 } }, { legs: { bend: 5 }, pause: 0.3 }],
  },
  'lying-leg-curl': {
    props: [bench([-38, 61, 0], [56, 61, 0]), sideHandles, shinRoller(-1), stack([20, 130, -52], rightAnkle)],
    view: [-14, 16],
    keys: [
      { at: [0, 72, 0], lean: 89, nod: -10, legs: { raise: 5, bend: 8 }, arms: { hand: [70, 46, 24] } },
      { legs: { bend: 112 } },
    ],
  },
  'seated-leg-curl': {
    props: [...CHAIR, sideHandles, thighRoller, shinRoller(-1), stack([5, 140, -52], rightAnkle)],
    view: [14, 6],
    poster: 0,
    keys: [{ ...HIGH_SEAT, legs: { raise: 80, bend: 8 } }, { legs: { bend: 104 }, pause: 0.2 }],
  },
  'hip-abduction': {
    props: [...CHAIR, sideHandles, kneePads, stack([-50, 140, 0], rightKnee)],
    view: [50, 20],
    keys: [{ ...HIGH_SEAT, legs: { raise: 80, out: 2, bend: 85 } }, { legs: { out: 36 }, pause: 0.3 }],
  },
  'standing-calf-raise': {
    props: [calfYoke, stack([78, 172, 0], ({ chest }) => chest.at)],
    view: [-24, 8],
    keys: [
      { at: [0, 105, 0], legs: { foot: [0, 12, 11] }, arms: { hold: [28, 8, 17] } },
      { at: [8, 113, 0], legs: { heel: 40 }, pause: 0.4 },
    ],
  },
  'back-extension': {
    props: [romanChair, footplate],
    view: [-14, 10],
    poster: 0,
    keys: [
      {
        at: [0, 88, 0],
        lean: 45,
        legs: { foot: [-65.6, 22.4, 11], slope: -45 },
        arms: { hold: [16, -8, -3], elbow: [0.4, -1, 0.6] },
      },
      { lean: 122, seconds: 1.4 },
    ],
  },
  'machine-chest-press': {
    props: [...CHAIR, ...levers([32, 178, 36], [-48, 178, 0])],
    keys: [
      { ...SEATED, lean: -6, arms: { hang: [18, -9, 33], elbow: [-1, -0.6, 0.8], thumb: THUMBS_UP } },
      { arms: { hang: [61, -7, 27] } },
    ],
  },
  'pec-deck': {
    props: [...CHAIR, ...levers([-3, 152, 18], [-44, 152, 0], true)],
    view: [60, 10],
    poster: 0,
    keys: [{ ...SEATED, lean: -3, arms: { ...HUGGING, raise: 82, out: 92 } }, { arms: { out: -3 }, pause: 0.2 }],
  },
  'machine-shoulder-press': {
    props: [...CHAIR, ...levers([-58, 142, 46], [-58, 150, 0])],
    view: [46, 8],
    keys: [
      { ...SEATED, lean: -8, arms: { hang: [12, 12, 38], elbow: [0.4, -1, 0.6], thumb: OVERHAND } },
      { arms: { hang: [11, 60, 33] } },
    ],
  },
  'reverse-pec-deck': {
    props: [seat, chestPad, ...levers([4, 152, 18], [76, 152, 0], true)],
    view: [-56, 14],
    keys: [{ ...SEATED, lean: 4, arms: { ...HUGGING, out: 2, bend: 12 } }, { arms: { out: 92 }, pause: 0.2 }],
  },
  'machine-row': {
    props: [seat, chestPad, ...levers([46, 170, 28], [92, 170, 0])],
    view: [-30, 10],
    keys: [
      { ...SEATED, lean: 8, hunch: 2, arms: { hang: [60, -12, 25], thumb: THUMBS_UP } },
      { hunch: -2, arms: { hang: [17, -21, 26] }, pause: 0.2 },
    ],
  },
  'assisted-pull-up': {
    props: [assistance([55, 214, 0])],
    view: BEHIND,
    keys: [
      {
        at: [2, 94.5, 0],
        legs: { raise: 0, bend: 90, point: 40 },
        arms: { hand: [10, 208, 33], elbow: [0.4, -1, 0.7], thumb: OVERHAND },
      },
      { at: [4, 148, 0], lean: -10, legs: { raise: -10 }, seconds: 1.4 },
    ],
  },
  'assisted-dip': {
    pin: 'shoulders',
    props: [assistance([62, 200, 0])],
    view: [-20, 8],
    keys: [
      {
        at: [3, 182, 0],
        lean: 8,
        legs: { raise: 8, bend: 90, point: 40 },
        arms: { hand: [0, 120, 27], elbow: [-1, 0, 0.15] },
      },
      { at: [15, 153, 0], lean: 22, legs: { raise: 22 } },
    ],
  },
}
