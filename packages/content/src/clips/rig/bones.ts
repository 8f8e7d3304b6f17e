/** A person of about 180 cm. */
export const BONES = {
  spine: 50,
  shoulderWidth: 18.5,
  hipWidth: 9,
  upperArm: 30,
  forearm: 26,
  /** From the wrist to the middle of the fist. */
  grip: 7,
  thigh: 43,
  shin: 42,
  /** The ankle's height, and how far the ball of the foot, its tip and the heel are from under it. */
  ankle: 8,
  ball: 14,
  toes: 6,
  heel: 5,
} as const
