import { zodResolver } from '@hookform/resolvers/zod'
import { ownExerciseForm } from '@workout-plan/core/exercise/own-form'
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@workout-plan/core/model/labels'
import { useController, useForm } from 'react-hook-form'

import { Button } from '@/components/ui/button'
import { ChipChoice } from '@/components/ui/chip-choice'
import { TextField } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { useLibrary } from '@/hooks/queries/use-library'
import { useSaveOwnExercise } from '@/hooks/queries/use-own-exercises'
import { nowInstant } from '@/lib/dates'
import { newId } from '@/lib/ids'
import { askToConfirm } from '@/stores/dialog-store'

import type { OwnExerciseFields } from '@workout-plan/core/exercise/own-form'
import type { OwnExercise } from '@workout-plan/core/exercise/schema'
import type { LoadKind } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'

const LOAD_LABELS: Record<LoadKind, string> = {
  external: 'Weight lifted',
  bodyweight: 'Body weight',
  assisted: 'Assistance',
}

interface OwnExerciseSheetProps {
  /** With an id, the exercise to change; otherwise what is known of a new one. */
  initial: Partial<OwnExercise>
  onSaved: (exercise: OwnExercise, isNew: boolean) => void
  onClose: () => void
}

export function OwnExerciseSheet({ initial, onSaved, onClose }: OwnExerciseSheetProps): ReactElement {
  const library = useLibrary()
  const saving = useSaveOwnExercise()
  const isNew = initial.id === undefined
  const others = [...library?.values() ?? []].filter(exercise => exercise.id !== initial.id)
  const { control, handleSubmit } = useForm<OwnExerciseFields>({
    resolver: zodResolver(ownExerciseForm(others)),
    defaultValues: { equipment: 'machine', loadKind: 'external', ...initial },
    mode: 'onChange',
  })

  function store(fields: OwnExerciseFields, deletedAt?: string): void {
    const exercise = { ...fields, id: initial.id ?? newId(), updatedAt: nowInstant(), deletedAt }
    saving.mutate(exercise, {
      onSuccess() {
        onClose()
        onSaved(exercise, isNew)
      },
    })
  }

  async function remove(): Promise<void> {
    const message = 'It leaves the list. Plans and workouts that use it keep it.'
    if (await askToConfirm({ title: `Delete ${initial.name}?`, message, confirmLabel: 'Delete', danger: true }))
      store(initial as OwnExercise, nowInstant())
  }

  const submit = handleSubmit(fields => store(fields))
  const actions = (
    <>
      <Button grow variant="secondary" label={isNew ? 'Cancel' : 'Delete'} onPress={isNew ? onClose : remove} />
      <Button grow label={isNew ? 'Create' : 'Save'} busy={saving.isPending} onPress={submit} />
    </>
  )
  return (
    <Sheet title={isNew ? 'New exercise' : 'Your exercise'} onClose={onClose} actions={actions}>
      <Fields control={control} />
    </Sheet>
  )
}

function Fields({ control }: { control: Control<OwnExerciseFields> }): ReactElement {
  const { field: { ref: nameRef, ...name }, fieldState: nameState } = useController({ control, name: 'name' })
  const muscle = useController({ control, name: 'muscleGroup' })
  const equipment = useController({ control, name: 'equipment' }).field
  const load = useController({ control, name: 'loadKind' }).field
  return (
    <>
      <TextField
        label="Exercise name"
        value={name.value}
        error={nameState.error?.message}
        ref={nameRef}
        onChangeText={name.onChange}
      />
      <ChipChoice
        label="Main muscle"
        options={MUSCLE_LABELS}
        value={muscle.field.value}
        error={muscle.fieldState.error?.message}
        onChange={muscle.field.onChange}
      />
      <ChipChoice
        label="Equipment"
        options={EQUIPMENT_LABELS}
        value={equipment.value}
        onChange={(piece) => {
          equipment.onChange(piece)
          if (piece === 'bodyweight')
            load.onChange('bodyweight')
        }}
      />
      <ChipChoice label="Load" options={LOAD_LABELS} value={load.value} onChange={load.onChange} />
    </>
  )
}
