import { EQUIPMENT_LABELS } from '@workout-plan/core/model/labels'
import { GEAR } from '@workout-plan/core/model/vocabulary'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useChangeTrainingSettings, useTrainingSettings } from '@/hooks/queries/use-training-settings'

import type { Gear } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

interface GearSheetProps {
  onClose: () => void
  onSaved?: (gear: Gear[]) => void
}

export function GearSheet({ onClose, onSaved }: GearSheetProps): ReactElement {
  const stored = useTrainingSettings()?.gear
  const save = useChangeTrainingSettings()
  const [edited, setEdited] = useState<Gear[]>()
  const gear = edited ?? stored ?? [...GEAR]
  const hasAll = gear.length === GEAR.length
  const toggle = (piece: Gear): void =>
    setEdited(GEAR.filter(other => other === piece ? !gear.includes(piece) : gear.includes(other)))
  const onSuccess = (): void => {
    onSaved?.(gear)
    onClose()
  }
  return (
    <Sheet
      title="My equipment"
      onClose={onClose}
      actions={(
        <>
          <Button
            label={hasAll ? 'Clear all' : 'Select all'}
            variant="secondary"
            grow
            onPress={() => setEdited(hasAll ? [] : [...GEAR])}
          />
          <Button label="Save" grow busy={save.isPending} onPress={() => save.mutate({ gear }, { onSuccess })} />
        </>
      )}
    >
      <Text variant="small" color="secondary" center>
        Choose what you can train with. Plans and exercise swaps that fit it come first.
      </Text>
      <Row wrap justify="center" style={{ rowGap: 0 }}>
        {GEAR.map(piece => (
          <Chip
            key={piece}
            label={EQUIPMENT_LABELS[piece]}
            selected={gear.includes(piece)}
            onPress={() => toggle(piece)}
          />
        ))}
      </Row>
    </Sheet>
  )
}
