import type { Belly, Part } from './sculpt'

function pair(belly: Belly): Belly[] {
  return [belly, { ...belly, around: [-belly.around[0], belly.around[1]], slant: -(belly.slant ?? 0) }]
}

/** Heights run from each part's upper joint, and up from the hips for the torso and from the neck for the head. */
export const ANATOMY = {
  torso: {
    girths: [
      [-3, 7.5, 10, 15.5],
      [4, 9, 10.5, 15.6],
      [12, 9.2, 8.6, 14],
      [19, 9.4, 8, 13.3],
      [29, 10.6, 9.2, 14.8],
      [39, 11, 10.4, 16.6],
      [46, 9, 10, 17],
      [51, 6, 8.2, 15.5],
      [55, 3.6, 6.4, 8.5],
    ],
    caps: [7, 2.5],
    corners: 56,
    material: 'skin',
    shorts: [-20, 10],
    bellies: [
      ...pair({ muscle: 'chest', height: [45.5, 7.5], around: [43, 44], swell: 0.9, slant: 3 }),
      ...[14.5, 22, 29.5].flatMap(at => pair({ muscle: 'core', height: [at, 4.6], around: [15, 16], swell: 0.45 })),
      ...pair({ muscle: 'core', height: [21, 10.5], around: [66, 36], swell: 0.4 }),
      ...pair({ muscle: 'back', height: [30.5, 12.5], around: [127, 51], swell: 1, slant: -4.5 }),
      ...pair({ muscle: 'trapezius', height: [49.5, 8.5], around: [142, 42], swell: 0.8 }),
      ...pair({ muscle: 'glutes', height: [0.5, 9.5], around: [122, 57], swell: 1.7 }),
    ],
  },
  neck: {
    girths: [[-2, 5, 5.6, 5.8], [4, 5.2, 4.8, 5], [11, 6, 4.4, 5]],
    caps: [3, 3],
    corners: 16,
    material: 'skin',
  },
  head: {
    girths: [[6.5, 9.4, -2, 3], [9.5, 10, 2.5, 5.7], [14, 10.2, 6.6, 7.1], [19, 10.2, 8.4, 7.5]],
    caps: [1.6, 8.2],
    corners: 24,
    material: 'skin',
  },
  hair: {
    girths: [[12.5, -0.5, 6.4, 5], [17, 3, 8.7, 7.5], [21, 7, 9, 7.9], [24, 9.4, 7.6, 6.8]],
    caps: [2.5, 4.6],
    corners: 24,
    material: 'hair',
  },
  nose: { girths: [[13.6, 12, -8, 1.5], [17.5, 10.4, -8, 0.8]], caps: [1, 1], corners: 8, material: 'skin' },
  collar: { girths: [[0, 4.6, 4.6, 4.6], [14, 3.4, 4.4, 4]], caps: [3, 3], corners: 12, material: 'skin' },
  upperArm: {
    girths: [[-30, 3.9, 4, 4.1], [-24, 4.3, 4.3, 4.2], [-15, 5, 5.2, 4.7], [-6, 5.7, 5.7, 5.4], [-1, 5.8, 5.8, 5.7]],
    caps: [3.7, 5.6],
    corners: 28,
    material: 'skin',
    bellies: [
      { muscle: 'shoulders', height: [-2, 10], around: [90, 260], swell: 0.7 },
      { muscle: 'biceps', height: [-18.5, 9.5], around: [0, 76], swell: 1 },
      { muscle: 'triceps', height: [-17.5, 10.5], around: [170, 84], swell: 0.8 },
    ],
  },
  forearm: {
    girths: [[-26, 2.6, 2.6, 2.4], [-19, 3, 3, 2.8], [-7, 4.8, 4.6, 4.5], [0, 4, 4, 4.1]],
    caps: [2, 3.7],
    corners: 16,
    material: 'skin',
  },
  fist: {
    girths: [[-8, 4.3, 4.1, 3.4], [-5, 4.3, 3.9, 3.1], [0, 2.7, 2.7, 2.2]],
    caps: [2.8, 2],
    corners: 14,
    material: 'skin',
  },
  fingers: {
    girths: [[-14.5, 3.3, 3, 1.2], [-8, 4.5, 4.2, 1.9], [0, 2.7, 2.7, 2.2]],
    caps: [2.5, 2],
    corners: 14,
    material: 'skin',
  },
  thumb: { girths: [[-6.5, 1.1, 1.1, 1.1], [0, 1.8, 1.8, 1.7]], caps: [1.1, 1.6], corners: 8, material: 'skin' },
  thigh: {
    girths: [[-43, 5.2, 5, 5.2], [-36, 5.8, 5.4, 5.6], [-22, 7.6, 7.4, 7.2], [-9, 8.4, 8.6, 8.2], [0, 8, 8.8, 7.8]],
    caps: [5, 8],
    corners: 36,
    material: 'skin',
    shorts: [-19, 20],
    bellies: [
      { muscle: 'quads', height: [-22.5, 17], around: [52, 46], swell: 0.9 },
      { muscle: 'quads', height: [-24, 15.5], around: [-28, 38], swell: 0.9 },
      { muscle: 'hamstrings', height: [-24, 14.5], around: [165, 82], swell: 0.7 },
      { muscle: 'glutes', height: [0, 9], around: [128, 82], swell: 0.7 },
    ],
  },
  shin: {
    girths: [[-42, 3.2, 3.2, 2.9], [-33, 3.2, 3.4, 3.1], [-15, 4.4, 5.8, 5], [-6, 4.6, 5.2, 4.9], [0, 5.1, 4.8, 5]],
    caps: [3, 4.8],
    corners: 24,
    material: 'skin',
    bellies: [{ muscle: 'calves', height: [-15.5, 12], around: [180, 105], swell: 0.9 }],
  },
  // A shoe is built from heel to toe, so its "front" is its upper side and heights run along the sole.
  shoe: {
    girths: [[-3, 9.5, 0, 4.1], [2.5, 10.5, 0, 4.4], [8, 7.2, 0, 4.8], [13, 5, 0, 5], [17.5, 3.9, 0, 4.4]],
    caps: [2.6, 3.5],
    corners: 16,
    material: 'shoe',
  },
} satisfies Record<string, Part>
