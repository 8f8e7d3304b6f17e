import { emptyDraft } from '@workout-plan/core/editor/draft'
import { addSession } from '@workout-plan/core/editor/sessions'

import { newId } from '@/lib/ids'
import { accountStorage } from '@/lib/key-value'
import { showError } from '@/lib/toast'

import { findDraft } from './drafts-store'
import { createEditor } from './editor-store'
import { signedInStore } from './signed-in-store'

jest.mock('@/lib/toast')

const rename = (name: string) => draft => ({ ...draft, name })

beforeEach(() => {
  jest.restoreAllMocks()
  signedInStore.save(newId())
})

it('keeps one draft for each plan and account, until it is undone', () => {
  const first = signedInStore.getState()
  createEditor({ planId: 'a' }, emptyDraft(newId)).edit(rename('A'))
  createEditor({}, emptyDraft(newId)).edit(rename('New'))
  signedInStore.save('someone-else')
  expect(findDraft({})).toBeUndefined()

  signedInStore.save(first)
  const resumed = createEditor({ planId: 'a' }, emptyDraft(newId))
  expect(resumed.getState().history.present.name).toBe('A')
  resumed.undo()
  expect([findDraft({ planId: 'a' }), findDraft({})?.name]).toEqual([undefined, 'New'])
})

it('goes on editing, and says so, when the draft cannot be stored', () => {
  const editor = createEditor({}, emptyDraft(newId))
  jest.spyOn(accountStorage(signedInStore.getState()), 'set').mockImplementation(() => {
    throw new Error('No space left')
  })
  editor.edit(rename('Legs'))
  expect(editor.getState().history.present.name).toBe('Legs')
  expect(showError).toHaveBeenLastCalledWith(expect.stringContaining('Free some space'))
})

it('refuses a 29th session', () => {
  const editor = createEditor({}, emptyDraft(newId))
  for (let added = 0; added < 28; added++)
    editor.edit(draft => addSession(draft, newId))
  expect(editor.getState().history.present.sessions).toHaveLength(28)
  expect(showError).toHaveBeenLastCalledWith('A plan takes at most 28 sessions')
})
