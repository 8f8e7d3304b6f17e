import { describeLoading, loadBar } from '@workout-plan/core/load/plates'
import { effortKey } from '@workout-plan/core/timeline/steps'
import { fieldsOf } from '@workout-plan/core/workout/set-fields'
import { lastTimeOf, valuesOf } from '@workout-plan/core/workout/set-values'
import { formatSetShort } from '@workout-plan/core/workout/summary'
import { describeLastTime, nameOfSet } from '@workout-plan/core/workout/wording'
import { exerciseOf } from '@workout-plan/core/workout/workout'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Button } from '@/components/ui/button'
import { FieldError } from '@/components/ui/input'
import { useTheme } from '@/hooks/use-theme'
import { showPlayerSheet } from '@/stores/player-view-store'
import { dispatchWorkout, useIsTicked, useWorkout } from '@/stores/workout-store'

import { grid, SetInput, SetSteppers, SetTick } from './set-grid'
import { SetLead } from './set-lead'
import { tickOff } from './tick-off'
import { useAttention } from './use-attention'
import { useSetInputs } from './use-set-inputs'

import type { Gym } from '@workout-plan/core/load/weight-steps'
import type { WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

export interface SetRowProps {
  item: WorkoutItem
  setIndex: number
  gym: Gym
}

export function SetRow({ item, setIndex, gym }: SetRowProps): ReactElement {
  const { colors, largeText } = useTheme()
  const effort = { itemId: item.id, setIndex, round: 0 }
  const { done, exercise, last, loadKg, reps } = useWorkout(useShallow((workout) => {
    const logged = workout.done[effortKey(effort)]
    const facts = { exercise: exerciseOf(workout, logged ?? item), last: lastTimeOf(workout, effort) }
    return { ...facts, ...valuesOf(workout, effort), done: logged !== undefined }
  }))
  const ticked = useIsTicked(effortKey(effort))
  const inputs = useSetInputs(effort, { loadKg, reps }, gym.unit)
  const { isNext, isEdited, rowRef } = useAttention(effort, inputs.message)
  const fields = fieldsOf(exercise, false, gym)
  const setName = nameOfSet(item, exercise, setIndex)
  const swappedOut = exercise.id !== item.exerciseId

  function toggle(): void {
    if (ticked)
      dispatchWorkout({ type: 'untick', refs: [effort] })
    else if (inputs.check())
      tickOff([effort], gym.unit)
  }

  return (
    <View ref={rowRef} collapsable={false} style={[grid.set, ticked && { backgroundColor: colors.successTint }]}>
      <View style={[grid.line, largeText && grid.wrapped]}>
        <SetLead
          effort={effort}
          setName={setName}
          text={swappedOut ? exercise.name : last ? formatSetShort(last, gym.unit) : '–'}
          detail={describeLastTime(swappedOut ? undefined : last, gym.unit)}
        />
        {fields.map(field => <SetInput key={field.name} field={field} setName={setName} inputs={inputs} done={done} />)}
        <SetTick setName={setName} done={ticked} isNext={isNext} onPress={toggle} />
      </View>
      <FieldError message={inputs.message} />
      {(isNext || isEdited) && (
        <>
          <SetSteppers fields={fields} setName={setName} inputs={inputs} unit={gym.unit} />
          {exercise.equipment === 'barbell' && (
            <Button
              small
              variant="link"
              icon="barbell-outline"
              label={loadKg ? describeLoading(loadBar(loadKg, gym), gym.unit) : 'Plates and bar'}
              onPress={() => showPlayerSheet({ kind: 'plates', ref: effort })}
            />
          )}
        </>
      )}
    </View>
  )
}
