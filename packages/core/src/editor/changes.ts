import type { Draft, DraftItem } from './draft'

/** An item that a proposal changes, or removes where `after` is missing. */
export interface ItemChange {
  before: DraftItem
  after?: DraftItem
}

export interface SessionChanges {
  id: string
  name: string
  changes: ItemChange[]
}

const SHOWN = ['exerciseId', 'sets', 'reps', 'repsMax', 'workSec', 'rounds', 'restSec'] as const

/** What a proposal would do to each session, to be shown before it applies. */
export function changesBetween(draft: Draft, proposal: Draft): SessionChanges[] {
  const proposed = new Map(proposal.sessions.flatMap(session => session.items.map(item => [item.id, item])))
  return draft.sessions
    .map(({ id, name, items }) => ({
      id,
      name,
      changes: items
        .map(before => ({ before, after: proposed.get(before.id) }))
        .filter(({ before, after }) => !after || SHOWN.some(field => before[field] !== after[field])),
    }))
    .filter(session => session.changes.length > 0)
}
