import { countOf, METHOD_LABELS } from '@workout-plan/core/model/labels'
import { estimateMinutes } from '@workout-plan/core/timeline/estimate'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { UserPlan } from '@workout-plan/core/plan/schema'

export function planFacts({ method, sessions }: UserPlan, library: ExerciseLibrary): string[] {
  const minutes = sessions.map(session => estimateMinutes(session.items, library))
  const span = [...new Set([Math.min(...minutes), Math.max(...minutes)])].join('–')
  return [METHOD_LABELS[method], countOf(sessions.length, 'session'), `${span} min`]
}
