import { formatCounter } from '@workout-plan/core/timer/places'
import { describeEffort } from '@workout-plan/core/timer/script'
import { loadField, repsField } from '@workout-plan/core/workout/set-fields'
import { valuesOf } from '@workout-plan/core/workout/set-values'
import { scriptOfWorkout } from '@workout-plan/core/workout/timer-script'
import { exerciseOf } from '@workout-plan/core/workout/workout'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { NumberField } from '@/components/ui/input'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useGym } from '@/hooks/use-gym'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { SetField } from '@workout-plan/core/workout/set-fields'
import type { ReactElement } from 'react'

/** Stores each valid value as it is typed, because the timer can end, and close the sheet, at any moment. */
function RoundField({ round, field, unit }: { round: EffortRef, field: SetField, unit?: string }): ReactElement {
  const value = useWorkout(workout => valuesOf(workout, round)[field.name])
  const [opened] = useState(value)
  const [text, setText] = useState(field.show(value))
  const typed = field.read(text)

  function type(next: string): void {
    const read = field.read(next)
    setText(next)
    dispatchWorkout({ type: 'enter', ref: round, values: { [field.name]: (read.ok ? read.value : opened) ?? null } })
  }

  return (
    <NumberField
      label={field.label}
      unit={unit}
      decimal={!field.whole}
      placeholder={field.placeholder}
      value={text}
      error={typed.ok ? undefined : typed.message}
      onChangeText={type}
    />
  )
}

export function RoundSheet({ round, onClose }: { round: EffortRef, onClose: () => void }): ReactElement | null {
  const gym = useGym()
  const workout = useWorkout(running => running)
  const place = describeEffort(scriptOfWorkout(workout), round)
  if (!place)
    return null
  const exercise = exerciseOf(workout, place.item)
  return (
    <Sheet title={place.name} onClose={onClose} actions={<Button grow label="Done" onPress={onClose} />}>
      <Text color="secondary" center>{`${formatCounter(place.inner)}. The timer keeps running.`}</Text>
      <RoundField round={round} field={repsField(exercise, true)} />
      <RoundField round={round} field={loadField(exercise, gym)} unit={gym.unit} />
    </Sheet>
  )
}
