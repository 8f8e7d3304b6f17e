import { across, add, clamp, direction, distance, scale } from './space'

import type { Vec } from './space'

export interface Bone {
  from: Vec
  to: Vec
  /** From the far end back to the near one. */
  up: Vec
  /** At right angles to the bone, on the side where the middle joint sticks out. */
  outside: Vec
}

/** Reaches for a target without stretching, with the middle joint bent towards `pole`. */
export function reachFor(root: Vec, target: Vec, pole: Vec, [upper, lower]: [number, number]): [Bone, Bone] {
  const axis = direction(root, target)
  const bulge = across(axis, pole)
  const span = clamp(distance(root, target), Math.abs(upper - lower) + 1, upper + lower)

  function bone(from: Vec, own: number, other: number, sign: number): Bone {
    const along = clamp((span ** 2 + own ** 2 - other ** 2) / (2 * span * own), -1, 1)
    const aside = sign * Math.sqrt(1 - along ** 2)
    const heading = add(scale(axis, along), bulge, aside)
    return {
      from,
      to: add(from, heading, own),
      up: scale(heading, -1),
      outside: add(scale(bulge, along), axis, -aside),
    }
  }

  const first = bone(root, upper, lower, 1)
  return [first, bone(first.to, lower, upper, -1)]
}
