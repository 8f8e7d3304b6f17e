import { copySession, nameForCopy, renewBlockIds } from './copies'
import { editItems, editSession, emptySession, moved, withSessions } from './draft'
import { insertItems, removeItems } from './items'
import { mendBlocks } from './mend-blocks'

import type { Draft, DraftSession, NewId } from './draft'

export type SessionDetails = Partial<Pick<DraftSession, 'name' | 'kind' | 'day'>>

function nextDayName(sessions: readonly DraftSession[]): string {
  const names = new Set(sessions.map(session => session.name))
  let number = sessions.length + 1
  while (names.has(`Day ${number}`))
    number++
  return `Day ${number}`
}

export function addSession(draft: Draft, newId: NewId): Draft {
  return withSessions(draft, [...draft.sessions, emptySession(nextDayName(draft.sessions), draft.method, newId)])
}

export function describeSession(draft: Draft, sessionId: string, details: SessionDetails): Draft {
  return editSession(draft, sessionId, session => ({ ...session, ...details }))
}

export function duplicateSession(draft: Draft, sessionId: string, newId: NewId): Draft {
  const names = draft.sessions.map(session => session.name)
  return withSessions(draft, draft.sessions.flatMap(session => session.id === sessionId
    ? [session, { ...copySession(session, newId), name: nameForCopy(session.name, names), day: undefined }]
    : [session]))
}

/** Suggested weekdays stay where they are, so that the week still runs in the plan's order. */
export function moveSession(draft: Draft, sessionId: string, toIndex: number): Draft {
  const from = draft.sessions.findIndex(session => session.id === sessionId)
  if (from < 0)
    return draft
  return withSessions(draft, moved(draft.sessions, from, toIndex).map((session, index) => {
    const day = draft.sessions[index]?.day
    return session.day === day ? session : { ...session, day }
  }))
}

export function removeSession(draft: Draft, sessionId: string): Draft {
  return withSessions(draft, draft.sessions.filter(session => session.id !== sessionId))
}

interface Transfer {
  from: string
  to: string
  itemIds: readonly string[]
}

export function moveToSession(draft: Draft, { from, to, itemIds }: Transfer, newId: NewId): Draft {
  const source = draft.sessions.find(session => session.id === from)
  if (!source || from === to || !draft.sessions.some(session => session.id === to))
    return draft
  const leaving = mendBlocks(source.items, source.items.filter(item => itemIds.includes(item.id)))
  const emptied = editItems(draft, from, items => removeItems(items, itemIds))
  return editItems(emptied, to, items => insertItems(items, renewBlockIds(leaving, newId)))
}

/** The session to show after an edit or its undoing: one that changed, the open one for choice, or its neighbour. */
export function sessionToShow(before: Draft, after: Draft, openId: string | undefined): string | undefined {
  const changed = after.sessions.filter(session => !before.sessions.includes(session))
  const candidates = changed.length > 0 ? changed : after.sessions
  const place = Math.max(0, before.sessions.findIndex(session => session.id === openId) - 1)
  return (candidates.find(session => session.id === openId) ?? changed[0] ?? after.sessions[place])?.id
}
