import { isIntervalMethod } from '../methods/presets'

import type { ExerciseLibrary } from '../exercise/library'
import type { Goal, Level, Method, SessionKind } from '../model/vocabulary'
import type { PlanItem, PlanSession } from '../plan/schema'

export const ITEM_NUMBERS = ['sets', 'reps', 'repsMax', 'workSec', 'rounds', 'restSec', 'setRestSec'] as const

export type ItemNumber = typeof ITEM_NUMBERS[number]

export interface DraftItem extends PlanItem {
  /** Text that is not, or not yet, a valid number. The item keeps its last good one, so a draft always plays. */
  typed?: Partial<Record<ItemNumber, string>>
}

export interface DraftSession extends PlanSession {
  items: DraftItem[]
}

/** Position alone orders a draft: `order` is written on saving, so that an edit leaves other rows untouched. */
export interface Draft {
  name: string
  method: Method
  sessions: DraftSession[]
}

export type NewId = () => string

/** Who is building the plan, and from what. */
export interface EditContext {
  library: ExerciseLibrary
  goal: Goal
  level: Level
  newId: NewId
}

export function kindForMethod(method: Method): SessionKind {
  return isIntervalMethod(method) ? 'intervals' : 'strength'
}

export function emptySession(name: string, method: Method, newId: NewId): DraftSession {
  return { id: newId(), name, order: 0, kind: kindForMethod(method), items: [] }
}

export function emptyDraft(newId: NewId): Draft {
  return { name: '', method: 'classic', sessions: [emptySession('Day 1', 'classic', newId)] }
}

export function sameElements<T>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((element, index) => element === b[index])
}

export function moved<T>(list: readonly T[], from: number, to: number): T[] {
  const next = [...list]
  next.splice(Math.max(0, to), 0, ...next.splice(from, 1))
  return next
}

/** An edit that changes nothing gives the same draft back, and so leaves nothing to undo. */
export function withSessions(draft: Draft, sessions: DraftSession[]): Draft {
  return sameElements(draft.sessions, sessions) ? draft : { ...draft, sessions }
}

export function withItems(session: DraftSession, items: DraftItem[]): DraftSession {
  return sameElements(session.items, items) ? session : { ...session, items }
}

export function editSession(draft: Draft, sessionId: string, edit: (session: DraftSession) => DraftSession): Draft {
  return withSessions(draft, draft.sessions.map(session => session.id === sessionId ? edit(session) : session))
}

export function editItems(draft: Draft, sessionId: string, edit: (items: DraftItem[]) => DraftItem[]): Draft {
  return editSession(draft, sessionId, session => withItems(session, edit(session.items)))
}
