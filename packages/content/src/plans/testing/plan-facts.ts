import { applyPhase } from '@workout-plan/core/plan/phases'
import { estimateMinutes } from '@workout-plan/core/timeline/estimate'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { ExpertPlan, PlanSession } from '@workout-plan/core/plan/schema'

export function mainIds(sessions: readonly PlanSession[]) {
  return sessions.flatMap(session => session.items.filter(item => item.role === 'main').map(item => item.exerciseId))
}

export function gearOf({ sessions }: ExpertPlan, library: ExerciseLibrary) {
  const items = sessions.flatMap(session => session.items)
  return [...new Set(items.flatMap(item => library.get(item.exerciseId)?.needs ?? []))].sort()
}

export function longestMinutes({ sessions, phases }: ExpertPlan, library: ExerciseLibrary) {
  return Math.max(...phases.flatMap(phase =>
    sessions.map(session => estimateMinutes(applyPhase(session, phase).items, library))))
}
