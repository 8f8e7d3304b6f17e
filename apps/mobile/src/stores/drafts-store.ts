import { createAccountStore } from './account-store'

import type { Draft } from '@workout-plan/core/editor/draft'

/** An own plan to change, a catalogue plan to copy, or neither for a new plan. */
export interface DraftSubject {
  planId?: string
  copyOf?: string
}

export interface StoredDraft {
  subject: DraftSubject
  draft: Draft
}

/** Unsaved work, one draft a subject, so that opening another plan loses none. */
export const draftsStore = createAccountStore<StoredDraft[]>('plan-drafts', [])

export function draftKey({ planId, copyOf }: DraftSubject): string {
  return planId === undefined ? `new/${copyOf ?? ''}` : `plan/${planId}`
}

export function findDraft(subject: DraftSubject): Draft | undefined {
  return draftsStore.getState().find(stored => draftKey(stored.subject) === draftKey(subject))?.draft
}

function otherDrafts(subject: DraftSubject): StoredDraft[] {
  return draftsStore.getState().filter(stored => draftKey(stored.subject) !== draftKey(subject))
}

export function keepDraft(subject: DraftSubject, draft: Draft): void {
  draftsStore.save([{ subject, draft }, ...otherDrafts(subject)])
}

export function dropDraft(subject: DraftSubject): void {
  draftsStore.save(otherDrafts(subject))
}
