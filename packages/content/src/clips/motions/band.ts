import { band, bandBetweenHands, bandRoundThighs, bandUnderFeet } from '../props/free-weights'
import { mat } from '../props/furniture'
import { offset } from '../rig/space'
import { AT_CHEST, AT_SHOULDERS, FRONT, HUGGING, OVERHAND, romanianDeadlift, SIDE_BEHIND, SQUAT_STANCE, STAGGERED, UNDERHAND, UPRIGHT_SQUAT } from './poses'

import type { Motions } from '../motion'
import type { Vec } from '../rig/space'

const bandBehindBack = band(({ arms, chest }) => {
  const flank = (sign: number): Vec[] => [offset(chest, [-7, -9, 19 * sign]), offset(chest, [-12, -9, 9 * sign])]
  return [arms[0].grip, ...flank(-1), ...flank(1).reverse(), arms[1].grip]
})

export const BAND: Motions = {
  'band-pull-apart': {
    props: [bandBetweenHands],
    view: [62, 16],
    keys: [{ arms: { ...HUGGING, raise: 86, out: 4, bend: 8 } }, { arms: { out: 80 }, pause: 0.3 }],
  },
  'band-row': {
    props: [mat, bandUnderFeet],
    view: [-20, 14],
    keys: [
      { at: [0, 10.5, 0], lean: 2, legs: { foot: [84, 0, 9], heel: -70 }, arms: { hang: [56, -26, 17] } },
      { lean: -4, hunch: -2, arms: { hang: [14, -27, 21] }, pause: 0.2 },
    ],
  },
  'band-overhead-press': {
    props: [bandUnderFeet],
    view: [54, 8],
    keys: [
      { legs: SQUAT_STANCE, arms: { hold: [13, 9, 32], elbow: [0.3, -1, 0.4], thumb: OVERHAND } },
      { arms: { hold: [6, 62, 27] } },
    ],
  },
  'band-chest-press': {
    props: [bandBehindBack],
    keys: [
      {
        ...STAGGERED,
        at: [-5, 90, 0],
        lean: 4,
        arms: { hold: [19, -10, 29], elbow: [-1, -0.7, 0.7], thumb: OVERHAND },
      },
      { arms: { hold: [62, -3, 20] } },
    ],
  },
  'band-pulldown': {
    props: [bandBetweenHands],
    view: [-58, 8],
    poster: 0,
    keys: [
      { arms: { hold: [14, 61, 27], elbow: [0, -1, 0.8], thumb: OVERHAND } },
      { arms: { hold: [14, 5, 50] }, pause: 0.3 },
    ],
  },
  'band-squat': { props: [bandUnderFeet], keys: [{ legs: SQUAT_STANCE, arms: AT_SHOULDERS }, UPRIGHT_SQUAT] },
  'band-romanian-deadlift': { props: [bandUnderFeet], view: SIDE_BEHIND, keys: romanianDeadlift(21) },
  'band-curl': {
    props: [bandUnderFeet],
    keys: [{ arms: { raise: 8, out: 40, spin: -35, bend: 16, thumb: UNDERHAND } }, { arms: { bend: 130 } }],
  },
  'band-side-step': {
    props: [bandRoundThighs],
    view: FRONT,
    pace: 0.6,
    poster: 1,
    keys: [
      {
        at: [-16, 78, -16],
        lean: 30,
        nod: -16,
        arms: AT_CHEST,
        leftLeg: { foot: [0, 0, 30], step: 6 },
        rightLeg: { foot: [0, 0, -2], step: 6 },
      },
      { at: [-16, 76, 0], rightLeg: { foot: [0, 0, 30] } },
      { at: [-16, 78, 16], leftLeg: { foot: [0, 0, -2] } },
    ],
  },
}
