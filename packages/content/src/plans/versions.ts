import { createHash } from 'node:crypto'

import type { UnversionedPlan } from './builder/build-plan'

/** By plan id: its version, and the hash of what it held in that version. */
export type VersionLock = Partial<Record<string, { version: number, hash: string }>>

function hashOf(plan: UnversionedPlan): string {
  return createHash('sha256').update(JSON.stringify(plan)).digest('hex').slice(0, 16)
}

/** A changed plan gets the next version. A withdrawn one keeps its entry, so that its version never goes back. */
export function updateLock(lock: VersionLock, plans: readonly UnversionedPlan[]): VersionLock {
  const entries = plans.map((plan) => {
    const hash = hashOf(plan)
    const known = lock[plan.id]
    return [plan.id, known?.hash === hash ? known : { version: (known?.version ?? 0) + 1, hash }] as const
  })
  return { ...lock, ...Object.fromEntries(entries) }
}
