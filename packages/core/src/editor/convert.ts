import { newItems } from './defaults'
import { kindForMethod } from './draft'
import { insertItems, removeItems } from './items'

import type { Exercise } from '../exercise/schema'
import type { Method } from '../model/vocabulary'
import type { Draft, DraftItem, DraftSession, EditContext } from './draft'

interface Known {
  item: DraftItem
  exercise: Exercise
}

/** Hatfield takes one muscle at a time, its compound exercises first. */
function byMuscle(work: readonly Known[]): Known[] {
  const muscles = work.map(({ exercise }) => exercise.muscleGroup)
  return [...work].sort((a, b) => muscles.indexOf(a.exercise.muscleGroup) - muscles.indexOf(b.exercise.muscleGroup)
    || Number(b.exercise.compound) - Number(a.exercise.compound))
}

function convertSession(session: DraftSession, method: Method, context: EditContext): DraftSession {
  const work = session.items.flatMap((item) => {
    const exercise = context.library.get(item.exerciseId)
    return exercise && item.role === 'main' ? [{ item, exercise }] : []
  })
  if (session.kind === 'easy' || work.length === 0)
    return session
  const ordered = method === 'hatfield' ? byMuscle(work) : work
  const converted = newItems(method, ordered.map(({ exercise }) => exercise), context).map((fresh, index) => {
    const { id, note } = ordered[index]?.item ?? fresh
    return { ...fresh, id, note }
  })
  const kept = removeItems(session.items, work.map(({ item }) => item.id))
  return { ...session, kind: kindForMethod(method), items: insertItems(kept, converted) }
}

export function hasWorkToConvert(draft: Draft): boolean {
  return draft.sessions.some(session => session.kind !== 'easy' && session.items.some(item => item.role === 'main'))
}

/** Gives the main work the method's blocks and numbers. Exercises, notes, warm-ups and easy days stay. */
export function convertDraft(draft: Draft, method: Method, context: EditContext): Draft {
  return { ...draft, method, sessions: draft.sessions.map(session => convertSession(session, method, context)) }
}
