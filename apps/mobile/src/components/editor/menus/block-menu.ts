import { addToBlock, retime, ungroup } from '@workout-plan/core/editor/blocks'
import { withItems } from '@workout-plan/core/editor/draft'
import { moveBlock } from '@workout-plan/core/editor/items'

import { showMenu } from '@/stores/action-menu'
import { openSession } from '@/stores/editor-store'

import { growSession, showHiitMenu } from './add-menu'
import { commonActions } from './item-menu'

import type { Workbench } from '@/hooks/use-editor'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Block } from '@workout-plan/core/timeline/groups'

export function showBlockMenu(workbench: Workbench, block: Block, name: string): Promise<void> {
  const { editor, context } = workbench
  const ids = block.items.map(item => item.id)
  const all = openSession(editor.getState())?.items.map(item => item.id) ?? []
  const onPick = (exercises: Exercise[]): void =>
    growSession(editor, session => withItems(session, addToBlock(session.items, block.id, exercises, context)))

  function move(by: number): void {
    editor.editItems(items => moveBlock(items, block.id, by))
    editor.setState({ revealId: ids[0] })
  }

  return showMenu(name, [
    {
      label: 'Add exercises to it',
      icon: 'add-circle-outline',
      run: () => editor.open({ kind: 'picker', request: { title: `Add to ${name}`, multiple: true, onPick } }),
    },
    { label: 'Change all', icon: 'create-outline', run: () => editor.open({ kind: 'items', ids }) },
    block.method === 'hiit' && {
      label: 'Use a preset',
      icon: 'pulse-outline',
      run: () => showHiitMenu(interval => editor.editItems(items => retime(items, block.id, interval))),
    },
    all[0] !== ids[0] && { label: 'Move up', icon: 'arrow-up-outline', run: () => move(-1) },
    all.at(-1) !== ids.at(-1) && { label: 'Move down', icon: 'arrow-down-outline', run: () => move(1) },
    { label: 'Ungroup', icon: 'unlink-outline', run: () => editor.editItems(items => ungroup(items, block.id)) },
    ...commonActions(workbench, ids),
  ])
}
