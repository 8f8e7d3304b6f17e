import { countOf } from '../model/labels'
import { estimateMinutes } from '../timeline/estimate'

import type { ExerciseLibrary } from '../exercise/library'
import type { PlanSession } from './schema'

/** Each once, in order. A session of stretches alone has no main work, and then they count. */
export function mainExerciseIds({ items }: PlanSession): string[] {
  const main = items.filter(item => item.role === 'main')
  return [...new Set((main.length > 0 ? main : items).map(item => item.exerciseId))]
}

/** "6 exercises · 45 min" */
export function sessionOutline(session: PlanSession, library: ExerciseLibrary): string {
  return `${countOf(mainExerciseIds(session).length, 'exercise')} · ${estimateMinutes(session.items, library)} min`
}
