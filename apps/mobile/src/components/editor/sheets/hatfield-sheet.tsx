import { addItems } from '@workout-plan/core/editor/blocks'
import { newBlock } from '@workout-plan/core/editor/defaults'
import { suggestHatfield } from '@workout-plan/core/editor/suggestions'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { HATFIELD_TIER_LABELS, MUSCLE_LABELS } from '@workout-plan/core/model/labels'
import { formatTarget } from '@workout-plan/core/plan/item-target'
import { useState } from 'react'
import { View } from 'react-native'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { Button } from '@/components/ui/button'
import { ChipChoice } from '@/components/ui/chip-choice'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useWorkbench } from '@/hooks/use-editor'

import { growSession } from '../menus/add-menu'

import type { ReactElement } from 'react'

const { full_body: _fullBody, ...SINGLE_MUSCLES } = MUSCLE_LABELS

export function HatfieldSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { editor, context, gear } = useWorkbench()
  const [muscle, setMuscle] = useState<keyof typeof SINGLE_MUSCLES>('chest')
  const items = newBlock('hatfield', suggestHatfield(muscle, context, gear), context)

  function add(): void {
    onClose()
    growSession(editor, session => addItems(session, items))
  }

  const action = <Button grow label="Add to session" disabled={items.length === 0} onPress={add} />
  return (
    <Sheet title="Hatfield block" onClose={onClose} actions={action}>
      <ChipChoice label="Muscle" options={SINGLE_MUSCLES} value={muscle} onChange={setMuscle} />
      <View>
        {items.map(item => (
          <ListRow
            key={item.exerciseId}
            leading={<ExerciseThumb exercise={context.library.get(item.exerciseId)} />}
            label={exerciseName(context.library, item.exerciseId)}
            hint={`${HATFIELD_TIER_LABELS[item.tier ?? 'slow']} · ${formatTarget(item)}`}
          />
        ))}
      </View>
      <Text variant="small" color="secondary">
        {items.length > 0
          ? 'Chosen for your equipment. You can replace any of them afterwards.'
          : 'Your equipment allows no exercise for this muscle. Choose another.'}
      </Text>
    </Sheet>
  )
}
