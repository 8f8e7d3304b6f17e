import { beyondHands, downwards, hangingKettlebell, kettlebell, rackedKettlebell } from '../props/free-weights'
import { mat } from '../props/furniture'
import { ABOVE, AT_CHEST, LEANING_ROW, ON_BACK, ON_HIPS, OVERHAND, OVERHEAD, SQUAT_STANCE, SWING, UPRIGHT_SQUAT } from './poses'

import type { Motions } from '../motion'

export const KETTLEBELL: Motions = {
  'kettlebell-swing': { props: [kettlebell(beyondHands)], view: [24, 8], keys: SWING },
  'kettlebell-deadlift': {
    props: [kettlebell(downwards)],
    view: [30, 8],
    poster: 0,
    keys: [
      {
        at: [-32, 69, 0],
        lean: 67,
        nod: -16,
        legs: { foot: [0, 0, 22], toeOut: 16 },
        arms: { hang: [-6, -70, 4], thumb: OVERHAND },
        pause: 0.2,
      },
      { at: [0, 92, 0], lean: 0, nod: 0, arms: { hang: [19, -70, 4] }, pause: 0.2 },
    ],
  },
  'kettlebell-goblet-squat': {
    props: [kettlebell(downwards, 4)],
    keys: [{ legs: SQUAT_STANCE, arms: { ...AT_CHEST, hold: [24, -5, 9] } }, UPRIGHT_SQUAT],
  },
  'kettlebell-press': {
    props: [rackedKettlebell],
    view: [54, 8],
    keys: [
      { leftArm: ON_HIPS, rightArm: { hold: [17, 2, 13], elbow: [0.3, -1, 0.3] } },
      { rightArm: { hold: [13, 30, 27], elbow: [0.6, -1, 0.5] }, seconds: 0.6, flow: true },
      { rightArm: OVERHEAD, seconds: 0.65, pause: 0.2 },
    ],
  },
  'kettlebell-row': {
    props: [hangingKettlebell],
    view: [-14, 14],
    keys: LEANING_ROW,
  },
  'kettlebell-floor-press': {
    props: [mat, rackedKettlebell],
    view: ABOVE,
    keys: [
      {
        ...ON_BACK,
        leftArm: { palm: [-4, 3, 46], elbow: [-0.2, 0.4, 1] },
        rightArm: { hang: [20, 27, 36], elbow: [-1, -0.8, 0.6] },
      },
      { rightArm: { hang: [0, 63, 20] } },
    ],
  },
}
