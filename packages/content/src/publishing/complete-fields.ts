import { isFields } from './publication'

import type { Fields } from './publication'

/** Anything that is not a list of fields passes through, for the schema to name. */
function eachOf(list: unknown, complete: (fields: Fields, index: number) => Fields): unknown {
  return Array.isArray(list) ? list.map((value, index) => isFields(value) ? complete(value, index) : value) : list
}

/** Fills in what an editor need not write: ids, order and the usual choices. */
export function completePlan(plan: Fields): Fields {
  const kind = /hiit|tabata/i.test(String(plan.method)) ? 'intervals' : 'strength'
  const sessions = eachOf(plan.sessions, (session, order) => {
    const sessionId = `${String(plan.id)}-s${order + 1}`
    const items = eachOf(session.items, (item, index) =>
      ({ id: `${sessionId}-i${index + 1}`, role: 'main', ...item, order: index }))
    return { id: sessionId, kind, ...session, order, items }
  })
  const daysPerWeek = Array.isArray(sessions) ? sessions.length : undefined
  return { isFree: false, phases: [], daysPerWeek, ...plan, sessions, version: 1 }
}

/** The safety flags have no default: an editor has to say. */
export function completeExercise(exercise: Fields): Fields {
  return { aliases: [], secondaryMuscles: [], perSide: false, timed: false, ...exercise }
}
