import { isFields } from './publication'

import type { Fields } from './publication'

const CHOICE_FIELDS = new Set([
  ...['goal', 'level', 'method', 'kind', 'role', 'effort', 'tier'],
  ...['muscleGroup', 'secondaryMuscles', 'equipment', 'needs', 'pattern', 'minLevel', 'loadKind'],
])

/** Lets an editor write `Build muscle` for `build_muscle`. */
export function tidyChoices(value: unknown, field = ''): unknown {
  if (Array.isArray(value))
    return value.map(element => tidyChoices(element, field))
  if (isFields(value))
    return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, tidyChoices(inner, name)]))
  if (typeof value !== 'string')
    return value
  return CHOICE_FIELDS.has(field) ? value.trim().toLowerCase().replace(/[\s-]+/g, '_') : value.trim()
}

/** Anything that is not a list of fields passes through, for the schema to name. */
function eachOf(list: unknown, complete: (fields: Fields, index: number) => Fields): unknown {
  return Array.isArray(list) ? list.map((value, index) => isFields(value) ? complete(value, index) : value) : list
}

/** Fills in what an editor need not write: ids, order and the usual choices. */
export function completePlan(plan: Fields): Fields {
  const sessions = eachOf(plan.sessions, (session, order) => {
    const sessionId = `${String(plan.id)}-s${order + 1}`
    const items = eachOf(session.items, (item, index) =>
      ({ id: `${sessionId}-i${index + 1}`, role: 'main', ...item, order: index }))
    return { id: sessionId, kind: 'strength', ...session, order, items }
  })
  const daysPerWeek = Array.isArray(sessions) ? sessions.length : undefined
  return { isFree: false, phases: [], daysPerWeek, ...plan, sessions, version: 1 }
}

/** The safety flags have no default: an editor has to say. */
export function completeExercise(exercise: Fields): Fields {
  return { aliases: [], secondaryMuscles: [], perSide: false, timed: false, ...exercise }
}
