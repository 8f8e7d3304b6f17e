/** Centimetres: forward, up, and to the figure's right. */
export type Vec = readonly [number, number, number]

/** A left limb's frame is the mirror image of a right limb's, so `side` always points outwards. */
export interface Frame {
  forward: Vec
  up: Vec
  side: Vec
}

export interface Joint {
  at: Vec
  frame: Frame
}

export const WORLD: Frame = { forward: [1, 0, 0], up: [0, 1, 0], side: [0, 0, 1] }

export const radians = (degrees: number): number => degrees * Math.PI / 180
export const sin = (degrees: number): number => Math.sin(radians(degrees))
export const cos = (degrees: number): number => Math.cos(radians(degrees))
export const clamp = (value: number, min = 0, max = 1): number => Math.min(max, Math.max(min, value))
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share

export const add = (a: Vec, b: Vec, times = 1): Vec => [a[0] + b[0] * times, a[1] + b[1] * times, a[2] + b[2] * times]
export const subtract = (a: Vec, b: Vec): Vec => add(a, b, -1)
export const scale = (a: Vec, times: number): Vec => [a[0] * times, a[1] * times, a[2] * times]
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2]
export const length = (a: Vec): number => Math.sqrt(dot(a, a))
export const distance = (a: Vec, b: Vec): number => length(subtract(a, b))
export const unit = (a: Vec): Vec => scale(a, 1 / length(a))
export const direction = (from: Vec, to: Vec): Vec => unit(subtract(to, from))
export const between = (a: Vec, b: Vec, share = 0.5): Vec => add(a, subtract(b, a), share)
export const flipped = ([x, y, z]: Vec): Vec => [x, y, -z]

export function cross(a: Vec, b: Vec): Vec {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]]
}

/** The unit vector at right angles to `axis` that is nearest to `hint`. */
export function across(axis: Vec, hint: Vec): Vec {
  return unit(add(hint, axis, -dot(hint, axis)))
}

export function handedness({ forward, up, side }: Frame): number {
  return Math.sign(dot(cross(forward, up), side))
}

export function mirrored(frame: Frame, sign: number): Frame {
  return { ...frame, side: scale(frame.side, sign) }
}

export function frameOf(up: Vec, forwardHint: Vec, sign = 1): Frame {
  const forward = across(up, forwardHint)
  return { forward, up, side: scale(cross(forward, up), sign) }
}

export function inFrame({ forward, up, side }: Frame, [x, y, z]: Vec): Vec {
  return add(add(scale(forward, x), up, y), side, z)
}

export function offset({ at, frame }: Joint, by: Vec): Vec {
  return add(at, inFrame(frame, by))
}

export function shifted(joint: Joint, by: Vec): Joint {
  return { at: offset(joint, by), frame: joint.frame }
}

function turned(frame: Frame, from: keyof Frame, towards: keyof Frame, degrees: number): Frame {
  return {
    ...frame,
    [from]: add(scale(frame[from], cos(degrees)), frame[towards], sin(degrees)),
    [towards]: add(scale(frame[towards], cos(degrees)), frame[from], -sin(degrees)),
  }
}

export const pitch = (frame: Frame, degrees: number): Frame => turned(frame, 'up', 'forward', degrees)
export const yaw = (frame: Frame, degrees: number): Frame => turned(frame, 'forward', 'side', degrees)
export const roll = (frame: Frame, degrees: number): Frame => turned(frame, 'up', 'side', degrees)
