import { LIMITS } from '../model/limits'
import { userPlanSchema } from '../plan/schema'
import { asTyped } from './numbers'

import type { UserPlan } from '../plan/schema'
import type { Draft } from './draft'

/** A fault at one field of the plan, of a session, or of an item in a session. */
export interface DraftError {
  message: string
  field: string
  sessionId?: string
  itemId?: string
}

export type PlanIdentity = Pick<UserPlan, 'id' | 'sourcePlanId' | 'createdAt' | 'updatedAt'>

export type Checked = { ok: true, plan: UserPlan } | { ok: false, errors: DraftError[] }

const UNSAVED: PlanIdentity = { id: 'draft', createdAt: '2000-01-01T00:00:00Z', updatedAt: '2000-01-01T00:00:00Z' }

function locate(draft: Draft, path: readonly PropertyKey[], message: string): DraftError {
  const session = draft.sessions[Number(path[1])]
  const item = session?.items[Number(path[3])]
  return { message, field: String(path.at(-1)), sessionId: session?.id, itemId: item?.id }
}

/** The plan to save, or every error in the order of the screen, one a field. */
export function checkDraft(draft: Draft, identity: PlanIdentity = UNSAVED): Checked {
  const sessions = draft.sessions.map((session, order) => ({
    ...session,
    order,
    items: session.items.map((item, at) => ({ ...asTyped(item), order: at, note: item.note?.trim() || undefined })),
  }))
  const result = userPlanSchema.safeParse({ ...identity, name: draft.name, method: draft.method, sessions })
  if (result.success)
    return { ok: true, plan: result.data }
  const { issues } = result.error
  const firsts = issues.filter((issue, index) => issue.path.join() !== issues[index - 1]?.path.join())
  return { ok: false, errors: firsts.map(issue => locate(draft, issue.path, issue.message)) }
}

/** Why an edit that takes the plan past its size is refused at once, instead of at Save. */
export function oversizeMessage(draft: Draft): string | undefined {
  const crowded = draft.sessions.find(session => session.items.length > LIMITS.items.max)
  if (!crowded && draft.sessions.length <= LIMITS.sessions.max)
    return undefined
  const checked = checkDraft(draft)
  const field = crowded ? 'items' : 'sessions'
  return checked.ok ? undefined : checked.errors.find(e => e.field === field && e.sessionId === crowded?.id)?.message
}
