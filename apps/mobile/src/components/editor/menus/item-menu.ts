import { standInsFor } from '@workout-plan/core/editor/fit-gear'
import { changeItems, duplicateItems, moveItem, removeItems, replaceExercise } from '@workout-plan/core/editor/items'
import { moveToSession } from '@workout-plan/core/editor/sessions'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { countOf } from '@workout-plan/core/model/labels'

import { showMessage } from '@/lib/toast'
import { showMenu } from '@/stores/action-menu'
import { openSession } from '@/stores/editor-store'

import { sessionName } from '../session-name'

import type { Workbench } from '@/hooks/use-editor'
import type { MenuAction } from '@/stores/action-menu'
import type { DraftItem } from '@workout-plan/core/editor/draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'

/** What can be done alike to one item, a block or a selection. */
export function commonActions({ editor, context }: Workbench, ids: readonly string[]): (MenuAction | false)[] {
  const { history, sessionId: from = '' } = editor.getState()
  const destinations = history.present.sessions.filter(session => session.id !== from).map((session): MenuAction => ({
    label: sessionName(session),
    hint: countOf(session.items.length, 'exercise'),
    icon: 'calendar-outline',
    run() {
      editor.edit(draft => moveToSession(draft, { from, to: session.id, itemIds: ids }, context.newId))
      if (editor.getState().history !== history)
        showMessage(`Moved to ${sessionName(session)}`)
    },
  }))
  return [
    destinations.length > 0 && {
      label: 'Move to another session',
      icon: 'arrow-forward-outline',
      run: () => showMenu('Move to', destinations),
    },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      run: () => editor.editItems(items => duplicateItems(items, ids, context.newId)),
    },
    { label: 'Delete', icon: 'trash-outline', danger: true, run: () => editor.editItems(all => removeItems(all, ids)) },
  ]
}

function replace({ editor, context, gear }: Workbench, item: DraftItem): void {
  const previous = context.library.get(item.exerciseId)
  const onPick = ([exercise]: Exercise[]): void => exercise
    && editor.editItems(items => changeItems(items, [item.id], old => replaceExercise(old, exercise, previous)))
  const title = `Replace ${exerciseName(context.library, item.exerciseId)}`
  editor.open({ kind: 'picker', request: { title, suggested: standInsFor(item, context, gear), onPick } })
}

export async function showItemMenu(workbench: Workbench, id: string): Promise<void> {
  const { editor, context } = workbench
  const items = openSession(editor.getState())?.items ?? []
  const index = items.findIndex(candidate => candidate.id === id)
  const [item, last] = [items[index], items.length - 1]
  if (!item)
    return

  function move(label: string, icon: MenuAction['icon'], to: number): MenuAction {
    return {
      label,
      icon,
      run() {
        editor.editItems(all => moveItem(all, id, to))
        editor.setState({ revealId: id })
      },
    }
  }

  await showMenu(exerciseName(context.library, item.exerciseId), [
    { label: 'Edit', icon: 'create-outline', run: () => editor.open({ kind: 'items', ids: [id] }) },
    { label: 'Replace', icon: 'swap-horizontal-outline', run: () => replace(workbench, item) },
    index > 1 && move('Move to top', 'push-outline', 0),
    index > 0 && move('Move up', 'arrow-up-outline', index - 1),
    index < last && move('Move down', 'arrow-down-outline', index + 1),
    last > 0 && {
      label: 'Reorder or group',
      icon: 'swap-vertical',
      run: () => editor.setState({ arranging: { what: 'items', selectedId: id } }),
    },
    ...commonActions(workbench, [id]),
  ])
}
