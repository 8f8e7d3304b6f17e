import { editItems, editSession } from '@workout-plan/core/editor/draft'
import { record, redo, startHistory, undo } from '@workout-plan/core/editor/history'
import { sessionToShow } from '@workout-plan/core/editor/sessions'
import { checkDraft, oversizeMessage } from '@workout-plan/core/editor/validate'
import { createStore } from 'zustand/vanilla'

import { showError } from '@/lib/toast'

import { dropDraft, findDraft, keepDraft } from './drafts-store'

import type { DraftSubject } from './drafts-store'
import type { Draft, DraftItem, DraftSession } from '@workout-plan/core/editor/draft'
import type { History } from '@workout-plan/core/editor/history'
import type { DraftError } from '@workout-plan/core/editor/validate'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Method } from '@workout-plan/core/model/vocabulary'
import type { StoreApi } from 'zustand/vanilla'

export interface PickRequest {
  title: string
  multiple?: boolean
  suggested?: readonly Exercise[]
  onPick: (exercises: Exercise[]) => void
}

/** What is open over the editor. */
export type Panel
  = | { kind: 'picker', request: PickRequest }
    | { kind: 'items', ids: readonly string[] }
    | { kind: 'convert', method: Method }
    | { kind: 'session' | 'hatfield' | 'shorten' | 'fit' }

export interface EditorState {
  history: History
  /** The session on screen. */
  sessionId: string | undefined
  /** From the last refused Save, kept up to date until all are mended. */
  errors: DraftError[]
  /** The draft came from an earlier visit, and the user has not touched it yet. */
  isResumed: boolean
  /** The id of the item or session to scroll to, or the name of a field of the plan. */
  revealId?: string
  panel?: Panel
  arranging?: { what: 'items' | 'sessions', selectedId?: string }
}

export interface Editor extends StoreApi<EditorState> {
  /** Edits that name the same `field` one after another undo as one. */
  edit: (change: (draft: Draft) => Draft, field?: string) => void
  editSession: (change: (session: DraftSession) => DraftSession, field?: string) => void
  editItems: (change: (items: DraftItem[]) => DraftItem[], field?: string) => void
  undo: () => void
  redo: () => void
  open: (panel: Panel | undefined) => void
}

export function openSession({ history, sessionId }: EditorState): DraftSession | undefined {
  return history.present.sessions.find(session => session.id === sessionId)
}

function errorsOf(draft: Draft): DraftError[] {
  const checked = checkDraft(draft)
  return checked.ok ? [] : checked.errors
}

function storeDraft(subject: DraftSubject, draft: Draft | undefined): void {
  try {
    return draft ? keepDraft(subject, draft) : dropDraft(subject)
  }
  catch {
    showError('Your changes last only while the app is open. Free some space on your device, then save.')
  }
}

/** One for each visit to the editor. A draft from an earlier visit is the first edit, so Undo leads back to `base`. */
export function createEditor(subject: DraftSubject, base: Draft): Editor {
  const resumed = findDraft(subject)
  const first = record(startHistory(base), resumed ?? base)
  const store = createStore<EditorState>(() => (
    { history: first, sessionId: first.present.sessions[0]?.id, errors: [], isResumed: resumed !== undefined }
  ))

  function travel(to: (history: History) => History): void {
    const state = store.getState()
    const history = to(state.history)
    if (history === state.history)
      return
    const refusal = oversizeMessage(history.present)
    if (refusal)
      return showError(refusal)
    storeDraft(subject, history.present === base ? undefined : history.present)
    store.setState({
      history,
      sessionId: sessionToShow(state.history.present, history.present, state.sessionId),
      errors: state.errors.length > 0 ? errorsOf(history.present) : state.errors,
      isResumed: false,
    })
  }

  const edit: Editor['edit'] = (change, field) => travel(history => record(history, change(history.present), field))
  const openId = (): string => store.getState().sessionId ?? ''
  return {
    ...store,
    edit,
    editSession: (change, field) => edit(draft => editSession(draft, openId(), change), field),
    editItems: (change, field) => edit(draft => editItems(draft, openId(), change), field),
    undo: () => travel(undo),
    redo: () => travel(redo),
    open: panel => store.setState({ panel }),
  }
}
