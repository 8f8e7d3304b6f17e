import { duplicateSession, moveSession, removeSession } from '@workout-plan/core/editor/sessions'

import { showMenu } from '@/stores/action-menu'

import { sessionName } from '../session-name'

import type { Workbench } from '@/hooks/use-editor'

export async function showSessionMenu({ editor, context }: Workbench): Promise<void> {
  const { history: { present: { sessions } }, sessionId } = editor.getState()
  const index = sessions.findIndex(candidate => candidate.id === sessionId)
  const session = sessions[index]
  if (!session)
    return
  const { id } = session
  const move = (by: number) => () => editor.edit(draft => moveSession(draft, id, index + by))
  const duplicate = (): void => editor.edit(draft => duplicateSession(draft, id, context.newId))
  const reorder = (): void => editor.setState({ arranging: { what: 'sessions' } })
  const remove = (): void => editor.edit(draft => removeSession(draft, id))

  await showMenu(sessionName(session), [
    session.items.length > 0
    && { label: 'Shorten', icon: 'hourglass-outline', run: () => editor.open({ kind: 'shorten' }) },
    { label: 'Name, day and kind', icon: 'calendar-outline', run: () => editor.open({ kind: 'session' }) },
    { label: 'Duplicate', icon: 'copy-outline', run: duplicate },
    index > 0 && { label: 'Move earlier', icon: 'arrow-back-outline', run: move(-1) },
    index < sessions.length - 1 && { label: 'Move later', icon: 'arrow-forward-outline', run: move(1) },
    sessions.length > 1 && { label: 'Reorder sessions', icon: 'swap-vertical', run: reorder },
    { label: 'Delete session', icon: 'trash-outline', danger: true, run: remove },
  ])
}
