/** Each kind of finding, with the number of the rule that it belongs to in docs/plans.md. */
export const FINDING_RULES = {
  'invalid-plan': 1,
  'session-days': 1,
  'plan-length': 1,
  'muscle-untrained': 2,
  'muscle-once': 2,
  'muscle-back-to-back': 3,
  'intervals-back-to-back': 3,
  'too-many-lifting-days': 4,
  'too-many-interval-days': 4,
  'no-easy-day': 4,
  'too-few-sets': 5,
  'too-many-sets': 5,
  'too-little-pulling': 6,
  'no-squat': 6,
  'no-hinge': 6,
  'too-much-interval-work': 7,
  'no-conditioning': 7,
  'no-progression': 8,
  'no-deload': 8,
  'deload-size': 8,
  'no-warm-up': 9,
  'no-cool-down': 9,
  'session-too-short': 10,
  'session-too-long': 10,
  'muscle-overworked': 10,
  'isolation-first': 11,
  'conditioning-first': 11,
  'above-level': 12,
  'beginner-sets': 12,
  'beginner-reps': 12,
  'beginner-impact': 12,
  'beginner-hatfield': 12,
  'reps-off-goal': 13,
  'rest-too-short': 13,
  'needs-timing': 13,
  'unsafe-interval': 13,
  'tabata-shape': 14,
  'hiit-shape': 14,
  'hatfield-shape': 14,
  'hatfield-muscles': 14,
  'circuit-shape': 14,
  'circuit-neighbours': 14,
  'superset-shape': 14,
  'superset-pairing': 14,
  'level-format': 14,
  'method-mismatch': 14,
} as const

export type FindingCode = keyof typeof FINDING_RULES

export interface Finding {
  code: FindingCode
  /** What is wrong and what to do about it, in a lifter's words. */
  message: string
  sessionId?: string
  itemId?: string
}

/** A finding where the condition holds, so that a rule reads as a list of what can go wrong. */
export function flag(broken: boolean, code: FindingCode, message: string, itemId?: string): Finding[] {
  if (!broken)
    return []
  return [itemId === undefined ? { code, message } : { code, message, itemId }]
}
