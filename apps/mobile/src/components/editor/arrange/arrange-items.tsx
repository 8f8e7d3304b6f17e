import { groupItems, ungroup } from '@workout-plan/core/editor/blocks'
import { moveItem } from '@workout-plan/core/editor/items'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { countOf } from '@workout-plan/core/model/labels'
import { formatTarget } from '@workout-plan/core/plan/item-target'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Badge } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useEditor, useWorkbench } from '@/hooks/use-editor'
import { showMenu } from '@/stores/action-menu'
import { openSession } from '@/stores/editor-store'

import { blockNames } from '../block-names'
import { commonActions } from '../menus/item-menu'
import { sessionName } from '../session-name'
import { DragRow, DragScreen } from './drag-screen'

import type { GroupMethod } from '@workout-plan/core/editor/blocks'
import type { DraftItem } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingLeft: SPACE.md,
  },
})

interface EntryProps {
  item: DraftItem
  blockName: string | undefined
  selected: boolean
  onToggle: (id: string) => void
  onStep: (id: string, by: number) => void
}

function Entry({ item, blockName, selected, onToggle, onStep }: EntryProps): ReactElement {
  const name = exerciseName(useWorkbench().context.library, item.exerciseId)
  return (
    <DragRow name={name} selected={selected} onStep={by => onStep(item.id, by)}>
      <Tappable
        role="checkbox"
        aria-checked={selected}
        label={name}
        onPress={() => onToggle(item.id)}
        style={styles.entry}
      >
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'accent' : 'muted'}
        />
        <Stack gap="none" grow>
          <Text weight="medium">{name}</Text>
          <Row wrap style={{ rowGap: 0 }}>
            <Text variant="small" color="secondary">{formatTarget(item)}</Text>
            {blockName && <Badge label={blockName} tone="accent" />}
          </Row>
        </Stack>
      </Tappable>
    </DragRow>
  )
}

interface SelectionBarProps {
  selected: DraftItem[]
  total: number
  onSelectAll: () => void
  onClear: () => void
}

function SelectionBar({ selected, total, onSelectAll, onClear }: SelectionBarProps): ReactElement {
  const workbench = useWorkbench()
  const { editor, context } = workbench
  const ids = selected.map(item => item.id)
  const isEmpty = ids.length === 0
  const blockIds = selected.flatMap(item => item.block?.id ?? [])

  function group(method: GroupMethod): void {
    editor.editItems(items => groupItems(items, ids, method, context.newId))
    onClear()
  }

  function showMore(): void {
    const run = (): void => editor.editItems(items => blockIds.reduce((rest, id) => ungroup(rest, id), items))
    showMenu(countOf(ids.length, 'exercise'), [
      blockIds.length > 0 && { label: 'Ungroup', icon: 'unlink-outline', run },
      ...commonActions(workbench, ids),
    ])
  }

  const pill = { small: true, variant: 'secondary', style: { flexGrow: 1, paddingHorizontal: SPACE.sm } } as const
  return (
    <>
      <Row justify="space-between">
        <Text variant="small" weight="medium">{`${ids.length} selected`}</Text>
        {ids.length < total
          ? <Button small variant="link" label="Select all" onPress={onSelectAll} />
          : <Button small variant="link" label="Select none" onPress={onClear} />}
      </Row>
      <Row wrap gap="xs">
        <Button {...pill} label="Superset" disabled={ids.length < 2} onPress={() => group('supersets')} />
        <Button {...pill} label="Circuit" disabled={ids.length < 2} onPress={() => group('circuit')} />
        <Button {...pill} label="Change" disabled={isEmpty} onPress={() => editor.open({ kind: 'items', ids })} />
        <IconButton label="More" icon="ellipsis-horizontal" variant="secondary" disabled={isEmpty} onPress={showMore} />
      </Row>
    </>
  )
}

export function ArrangeItems({ selectedId }: { selectedId?: string }): ReactElement | undefined {
  const { editor } = useWorkbench()
  const session = useEditor(openSession)
  const [selectedIds, setSelectedIds] = useState(selectedId ? [selectedId] : [])
  const toggle = (id: string): void =>
    setSelectedIds(ids => ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])
  const step = (id: string, by: number): void =>
    editor.editItems(all => moveItem(all, id, all.findIndex(item => item.id === id) + by))
  if (!session)
    return undefined
  const { items } = session
  const names = blockNames(items)
  return (
    <DragScreen
      title={sessionName(session)}
      hint="Drag by the handle, or select exercises to group or change them together."
      entries={items}
      onMove={(id, to) => editor.editItems(all => moveItem(all, id, to))}
      renderEntry={item => (
        <Entry
          item={item}
          blockName={item.block && names.get(item.block.id)}
          selected={selectedIds.includes(item.id)}
          onToggle={toggle}
          onStep={step}
        />
      )}
      footer={(
        <SelectionBar
          selected={items.filter(item => selectedIds.includes(item.id))}
          total={items.length}
          onSelectAll={() => setSelectedIds(items.map(item => item.id))}
          onClear={() => setSelectedIds([])}
        />
      )}
    />
  )
}
