import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { NumberField } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'

import type { SetField } from '@workout-plan/core/workout/set-fields'
import type { SetValues, TypedValues } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

interface SetSheetProps {
  title: string
  fields: readonly SetField[]
  values: SetValues
  unit: string
  /** Gets only the fields that were changed, so that a weight logged in the other unit stays exact. */
  onSave: (typed: TypedValues) => void
  onRemove: () => void
  onClose: () => void
}

/** Corrects a logged set or round. */
export function SetSheet({ title, fields, values, unit, onSave, onRemove, onClose }: SetSheetProps): ReactElement {
  const [texts, setTexts] = useState<Partial<Record<keyof SetValues, string>>>({})
  const [tried, setTried] = useState(false)
  const readings = fields.map((field) => {
    const shown = field.show(values[field.name])
    const text = texts[field.name] ?? shown
    return { field, text, typed: text === shown ? undefined : field.read(text) }
  })

  function save(): void {
    setTried(true)
    const changes = readings.flatMap(({ field, typed }) => typed?.ok ? [[field.name, typed.value ?? null]] : [])
    if (readings.every(({ typed }) => typed?.ok !== false))
      onSave(Object.fromEntries(changes))
  }

  const actions = (
    <>
      <Button label="Remove" variant="secondary" grow onPress={onRemove} />
      <Button label="Save" grow onPress={save} />
    </>
  )
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      {readings.map(({ field, text, typed }) => (
        <NumberField
          key={field.name}
          label={field.label}
          unit={field.whole ? undefined : unit}
          decimal={!field.whole}
          placeholder={field.placeholder}
          maxLength={12}
          value={text}
          error={tried && typed?.ok === false ? typed.message : undefined}
          onChangeText={next => setTexts({ ...texts, [field.name]: next })}
          onSubmitEditing={save}
        />
      ))}
    </Sheet>
  )
}
