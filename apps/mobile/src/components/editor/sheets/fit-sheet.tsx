import { listOf } from '@workout-plan/core/coaching/wording'
import { fitToGear, outOfReach } from '@workout-plan/core/editor/fit-gear'
import { EQUIPMENT_LABELS } from '@workout-plan/core/model/labels'
import { useState } from 'react'

import { GearSheet } from '@/components/plan/gear-sheet'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useTrainingSettings } from '@/hooks/queries/use-training-settings'
import { useEditor, useWorkbench } from '@/hooks/use-editor'

import { ChangeList } from './change-list'

import type { ReactElement } from 'react'

export function FitSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { editor, context, gear } = useWorkbench()
  const draft = useEditor(state => state.history.present)
  const isGearKnown = useTrainingSettings()?.gear !== undefined
  const [choosesGear, setChoosesGear] = useState(!isGearKnown)
  if (choosesGear)
    return <GearSheet onClose={() => setChoosesGear(false)} />

  const proposal = fitToGear(draft, context, gear)
  const left = outOfReach(proposal, context, gear).map(exercise => exercise.name)

  function apply(): void {
    editor.edit(() => proposal)
    onClose()
  }

  const actions = proposal === draft
    ? <Button grow label="Done" onPress={onClose} />
    : (
        <>
          <Button grow variant="secondary" label="Cancel" onPress={onClose} />
          <Button grow label="Apply" onPress={apply} />
        </>
      )
  return (
    <Sheet title="Fit my equipment" onClose={onClose} actions={actions}>
      <ListRow
        icon="barbell-outline"
        label="My equipment"
        hint={gear.map(piece => EQUIPMENT_LABELS[piece]).join(', ') || 'None'}
        onPress={() => setChoosesGear(true)}
      />
      {proposal === draft && left.length === 0 && <Text center>You have all that this plan needs.</Text>}
      <ChangeList draft={draft} proposal={proposal} />
      {left.length > 0 && (
        <Text variant="small" color="warning">{`Nothing that you have can replace ${listOf(left)}.`}</Text>
      )}
    </Sheet>
  )
}
