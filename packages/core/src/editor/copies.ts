import { splitGraphemes } from 'unicode-segmenter/grapheme'

import { LIMITS } from '../model/limits'
import { planName } from '../plan/active-plan'
import { blocksOf } from '../timeline/groups'

import type { ExpertPlan, UserPlan } from '../plan/schema'
import type { Draft, DraftItem, DraftSession, NewId } from './draft'

/** "Legs copy", then "Legs copy 2", cut so that it stays a valid name. */
export function nameForCopy(name: string, taken: readonly string[]): string {
  const stem = [...splitGraphemes(name.trim().replace(/ copy(?: \d+)?$/, ''))]
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`
    const candidate = `${stem.slice(0, LIMITS.name.max - suffix.length).join('')}${suffix}`.trim()
    if (!taken.includes(candidate))
      return candidate
  }
}

/** The same blocks under new ids, so that they merge with nothing where they arrive. */
export function renewBlockIds(items: readonly DraftItem[], newId: NewId): DraftItem[] {
  return blocksOf(items).flatMap(({ method, items: members }) => {
    const block = members[0]?.block && { id: newId(), method }
    return block ? members.map(item => ({ ...item, block })) : members
  })
}

export function copyItems(items: readonly DraftItem[], newId: NewId): DraftItem[] {
  return renewBlockIds(items, newId).map(item => ({ ...item, id: newId() }))
}

export function copySession(session: DraftSession, newId: NewId): DraftSession {
  return { ...session, id: newId(), items: copyItems(session.items, newId) }
}

/** Shares no id with its source, so the two keep separate progress. A catalogue plan is copied as in its first week. */
export function copyPlan(plan: ExpertPlan | UserPlan, newId: NewId): Draft {
  const sessions = plan.sessions.map(session => copySession(session, newId))
  return { name: planName(plan), method: plan.method, sessions }
}

/** A duplicate of a copy is a copy too, so duplicating is no way around the free tier's limit. */
export function duplicatePlan(plan: UserPlan, others: readonly UserPlan[], at: string, newId: NewId): UserPlan {
  const name = nameForCopy(plan.name, others.map(other => other.name))
  return { ...plan, ...copyPlan(plan, newId), id: newId(), name, createdAt: at, updatedAt: at }
}
