import { addExercises } from '../editor/blocks'
import { editSession, emptyDraft } from '../editor/draft'
import { buildLibrary } from '../exercise/library'

import type { Draft, DraftItem, EditContext } from '../editor/draft'
import type { Exercise } from '../exercise/schema'
import type { Equipment, Goal, Method, Muscle, Pattern } from '../model/vocabulary'

const COMPOUND: Pattern[] = ['squat', 'hinge', 'horizontal_push', 'horizontal_pull', 'jump']

const ROWS: [id: string, Muscle, Equipment, Pattern][] = [
  ['squat', 'quads', 'barbell', 'squat'],
  ['goblet', 'quads', 'dumbbell', 'squat'],
  ['air-squat', 'quads', 'bodyweight', 'squat'],
  ['bench', 'chest', 'barbell', 'horizontal_push'],
  ['floor-press', 'chest', 'dumbbell', 'horizontal_push'],
  ['push-up', 'chest', 'bodyweight', 'horizontal_push'],
  ['fly', 'chest', 'cable', 'fly'],
  ['row', 'back', 'barbell', 'horizontal_pull'],
  ['curl', 'biceps', 'dumbbell', 'arm_curl'],
  ['plank', 'core', 'bodyweight', 'brace'],
  ['burpee', 'full_body', 'bodyweight', 'jump'],
  ['run', 'full_body', 'bodyweight', 'cardio'],
  ['stretch', 'hamstrings', 'bodyweight', 'mobility'],
]

export const EXERCISE_IDS = ROWS.map(([id]) => id)

const plain = buildLibrary([], ROWS.map(([id, muscleGroup, equipment]) => (
  { id, name: id, muscleGroup, equipment, loadKind: equipment === 'bodyweight' ? equipment : 'external', updatedAt: '' }
)))

export const library = buildLibrary(ROWS.map(([id, , , pattern]) => ({
  ...plain.get(id)!,
  pattern,
  compound: COMPOUND.includes(pattern),
  timed: ['brace', 'cardio', 'mobility'].includes(pattern),
})))

export function exercises(...ids: string[]): Exercise[] {
  return ids.map(id => library.get(id)!)
}

export function editContext(goal: Goal = 'build_muscle'): EditContext {
  let count = 0
  return { library, goal, level: 'intermediate', newId: () => `id${++count}` }
}

export function draftWith(method: Method, ids: string[], context: EditContext): Draft {
  const draft = { ...emptyDraft(context.newId), name: 'Plan', method }
  return editSession(draft, draft.sessions[0]!.id, session => addExercises(session, method, exercises(...ids), context))
}

export function firstItems(draft: Draft): DraftItem[] {
  return draft.sessions[0]!.items
}
