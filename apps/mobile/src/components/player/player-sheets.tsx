import { ADJUST_SEC } from '@workout-plan/core/timer/controls'
import { formatDuration } from '@workout-plan/core/units/duration'
import { fieldsOf } from '@workout-plan/core/workout/set-fields'
import { valuesOf } from '@workout-plan/core/workout/set-values'
import { exerciseOf, itemOf } from '@workout-plan/core/workout/workout'

import { ExerciseGuide } from '@/components/exercise/exercise-guide'
import { Button } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useGym } from '@/hooks/use-gym'
import { showPlayerSheet } from '@/stores/player-view-store'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import { AddChoice, SwapChoice } from './exercise-choice'
import { NoteSheet } from './note-sheet'
import { PlatesSheet } from './plates-sheet'
import { SetSheet } from './set-sheet'
import { Stepper } from './stepper'

import type { PlayerSheet } from '@/stores/player-view-store'
import type { WorkoutAction } from '@workout-plan/core/workout/reducer'
import type { WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

const close = (): void => showPlayerSheet(undefined)

function closeWith(action: WorkoutAction): void {
  if (dispatchWorkout(action))
    close()
}

function RestSheet({ item, name }: { item: WorkoutItem, name: string }): ReactElement {
  const rest = item.restSec > 0 ? formatDuration(item.restSec) : 'No rest'
  const stepSec = item.workSec === undefined ? ADJUST_SEC : 5
  const step = (direction: number): boolean =>
    dispatchWorkout({ type: 'changeRest', itemId: item.id, restSec: item.restSec + direction * stepSec })
  return (
    <Sheet title={`Rest for ${name}`} onClose={close} actions={<Button label="Done" grow onPress={close} />}>
      <Text role="status" variant="display" center tabular>{rest}</Text>
      <Row><Stepper name="rest" caption={`${stepSec} s`} onStep={step} /></Row>
      <Text variant="small" color="secondary" center>For today, from the next rest on.</Text>
    </Sheet>
  )
}

export function PlayerSheets({ sheet }: { sheet: PlayerSheet }): ReactElement | null {
  const workout = useWorkout(running => running)
  const gym = useGym()
  if (sheet.kind === 'add')
    return <AddChoice onClose={close} />
  const item = itemOf(workout, 'ref' in sheet ? sheet.ref.itemId : sheet.itemId)
  if (!item)
    return null
  const exercise = exerciseOf(workout, item)
  switch (sheet.kind) {
    case 'guide':
      return <Sheet title={exercise.name} onClose={close}><ExerciseGuide exercise={exercise} /></Sheet>
    case 'note':
      return <NoteSheet exercise={exercise} onClose={close} />
    case 'rest':
      return <RestSheet item={item} name={exercise.name} />
    case 'swap':
      return <SwapChoice item={item} onClose={close} />
    case 'plates':
      return <PlatesSheet loadKg={valuesOf(workout, sheet.ref).loadKg} onClose={close} />
    case 'round':
      return (
        <SetSheet
          title={`${exercise.name}, round ${sheet.ref.round + 1}`}
          fields={fieldsOf(exercise, true, gym)}
          values={valuesOf(workout, sheet.ref)}
          unit={gym.unit}
          onSave={values => closeWith({ type: 'enter', ref: sheet.ref, values })}
          onRemove={() => closeWith({ type: 'untick', refs: [sheet.ref] })}
          onClose={close}
        />
      )
  }
}
