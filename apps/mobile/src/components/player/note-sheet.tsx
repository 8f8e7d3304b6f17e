import { LIMITS } from '@workout-plan/core/model/limits'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { TextField } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { useChangeTrainingSettings, useTrainingSettings } from '@/hooks/queries/use-training-settings'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement } from 'react'

/** However the sheet is closed, what was typed is kept. */
export function NoteSheet({ exercise, onClose }: { exercise: Exercise, onClose: () => void }): ReactElement {
  const stored = useTrainingSettings()?.exerciseNotes[exercise.id] ?? ''
  const { mutate: changeSettings, isPending, isError } = useChangeTrainingSettings()
  const [text, setText] = useState<string>()

  function save(): void {
    if (text === undefined)
      onClose()
    else
      changeSettings({ exerciseNotes: { [exercise.id]: text.trim() } }, { onSuccess: onClose })
  }

  return (
    <Sheet
      title={exercise.name}
      onClose={isError ? onClose : save}
      actions={<Button label="Save note" grow busy={isPending} onPress={save} />}
    >
      <TextField
        label="Note for next time"
        placeholder="Seat on 4, grip just outside the rings"
        multiline
        maxLength={LIMITS.note.max}
        value={text ?? stored}
        onChangeText={setText}
        style={{ minHeight: 96, textAlignVertical: 'top' }}
      />
    </Sheet>
  )
}
