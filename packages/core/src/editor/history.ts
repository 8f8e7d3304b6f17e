import type { Draft } from './draft'

export interface History {
  past: Draft[]
  present: Draft
  future: Draft[]
  /** The field being typed in. Its keystrokes undo as one step. */
  openField?: string
}

export function startHistory(draft: Draft): History {
  return { past: [], present: draft, future: [] }
}

export function record(history: History, draft: Draft, field?: string): History {
  if (draft === history.present)
    return history
  const continues = field !== undefined && field === history.openField
  const past = continues ? history.past : [...history.past, history.present]
  return { past, present: draft, future: [], openField: field }
}

export function undo(history: History): History {
  const { past, present, future } = history
  const previous = past.at(-1)
  return previous ? { past: past.slice(0, -1), present: previous, future: [present, ...future] } : history
}

export function redo(history: History): History {
  const [next, ...future] = history.future
  return next ? { past: [...history.past, history.present], present: next, future } : history
}
