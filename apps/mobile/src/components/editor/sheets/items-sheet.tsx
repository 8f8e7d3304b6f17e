import { measureOf, setMeasure, setTier } from '@workout-plan/core/editor/defaults'
import { changeItems } from '@workout-plan/core/editor/items'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { countOf, EFFORT_LABELS, HATFIELD_TIER_LABELS, ROLE_LABELS } from '@workout-plan/core/model/labels'
import { LIMITS } from '@workout-plan/core/model/limits'

import { Button } from '@/components/ui/button'
import { ChipChoice } from '@/components/ui/chip-choice'
import { TextField } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { useWorkbench } from '@/hooks/use-editor'

import { ItemNumbers, sharedValue } from '../item-numbers'

import type { DraftItem } from '@workout-plan/core/editor/draft'
import type { ReactElement } from 'react'

const MEASURES = { reps: 'Reps', time: 'Time' }
const EFFORTS = { none: 'Not set', ...EFFORT_LABELS }

/** Everything about one item, or about several at once. Changes apply as they are made, and Undo takes them back. */
export function ItemsSheet({ items, onClose }: { items: DraftItem[], onClose: () => void }): ReactElement {
  const { editor, context } = useWorkbench()
  const ids = items.map(item => item.id)
  const change = (edit: (item: DraftItem) => DraftItem, field?: string): void =>
    editor.editItems(all => changeItems(all, ids, edit), field)
  const [first, second] = items
  const title = first && !second ? exerciseName(context.library, first.exerciseId) : countOf(items.length, 'exercise')
  const note = sharedValue(items, item => item.note ?? '')
  return (
    <Sheet title={title} onClose={onClose} actions={<Button grow label="Done" onPress={onClose} />}>
      <ChipChoice
        label="Measured in"
        options={MEASURES}
        value={sharedValue(items, measureOf)}
        onChange={measure => change(item => setMeasure(item, measure))}
      />
      <ItemNumbers items={items} withSetRest />
      {items.every(item => item.block?.method === 'hatfield') && (
        <ChipChoice
          label="Hatfield tier"
          options={HATFIELD_TIER_LABELS}
          value={sharedValue(items, item => item.tier)}
          onChange={tier => change(item => setTier(item, tier))}
        />
      )}
      <ChipChoice
        label="Part of the session"
        options={ROLE_LABELS}
        value={sharedValue(items, item => item.role)}
        onChange={role => change(item => ({ ...item, role }))}
      />
      <ChipChoice
        label="Effort"
        options={EFFORTS}
        value={sharedValue(items, item => item.effort ?? 'none')}
        onChange={effort => change(item => ({ ...item, effort: effort === 'none' ? undefined : effort }))}
      />
      <TextField
        label="Note"
        multiline
        value={note ?? ''}
        placeholder={note === undefined ? 'Mixed' : 'Seat height, grip, tempo…'}
        error={(note?.length ?? 0) > LIMITS.note.max ? `Use at most ${LIMITS.note.max} characters` : undefined}
        onChangeText={text => change(item => ({ ...item, note: text }), `${ids.join()}/note`)}
      />
    </Sheet>
  )
}
