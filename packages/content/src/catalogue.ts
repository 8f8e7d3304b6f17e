import { EXERCISES } from './exercises/library'
import { buildPlans } from './plans/build-plans'
import versions from './plans/versions.lock.json' with { type: 'json' }

import type { VersionLock } from './plans/versions'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ExpertPlan } from '@workout-plan/core/plan/schema'

export interface Catalogue {
  exercises: Exercise[]
  plans: ExpertPlan[]
}

/** The bundled content. The same sources always give the same catalogue. */
export function buildCatalogue(): Catalogue {
  const lock: VersionLock = versions
  return { exercises: EXERCISES, plans: buildPlans().map(plan => ({ ...plan, version: lock[plan.id]?.version ?? 1 })) }
}
