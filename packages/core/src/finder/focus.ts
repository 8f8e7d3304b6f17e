import type { ExerciseLibrary } from '../exercise/library'
import type { Muscle } from '../model/vocabulary'
import type { PlanSession } from '../plan/schema'

export const FOCUS_AREAS = ['balanced', 'upper', 'arms', 'legs', 'glutes', 'core'] as const
export type Focus = typeof FOCUS_AREAS[number]

/** An area is a focus once it takes this share of the work, well above what a whole-body plan gives it. */
const EMPHASES: { focus: Focus, muscles: Muscle[], share: number }[] = [
  { focus: 'upper', muscles: ['chest', 'back', 'shoulders', 'biceps', 'triceps'], share: 0.63 },
  { focus: 'arms', muscles: ['biceps', 'triceps'], share: 0.19 },
  { focus: 'legs', muscles: ['quads', 'hamstrings', 'glutes', 'calves'], share: 0.44 },
  { focus: 'glutes', muscles: ['glutes'], share: 0.18 },
  { focus: 'core', muscles: ['core'], share: 0.25 },
]

export function focusOf(sessions: readonly PlanSession[], library: ExerciseLibrary): Focus[] {
  const work = sessions
    .filter(session => session.kind !== 'easy')
    .flatMap(session => session.items.filter(item => item.role === 'main'))
    .map(item => ({ muscle: library.get(item.exerciseId)?.muscleGroup ?? 'full_body', sets: item.sets }))
    .filter(({ muscle }) => muscle !== 'full_body')
  const total = work.reduce((sum, { sets }) => sum + sets, 0)
  const areas = EMPHASES.filter(({ muscles, share }) =>
    work.reduce((sum, { muscle, sets }) => sum + (muscles.includes(muscle) ? sets : 0), 0) / total >= share)
  return areas.length > 0 ? areas.map(area => area.focus) : ['balanced']
}
