import { useMutation } from '@tanstack/react-query'
import { rankAlternatives } from '@workout-plan/core/exercise/alternatives'
import { LIMITS } from '@workout-plan/core/model/limits'
import { exerciseOf } from '@workout-plan/core/workout/workout'

import { ExercisePicker } from '@/components/picker/exercise-picker'
import { useLibrary } from '@/hooks/queries/use-library'
import { useTrainingSettings } from '@/hooks/queries/use-training-settings'
import { useBriefings } from '@/hooks/use-briefings'
import { useAnswers } from '@/hooks/use-profile'
import { newId } from '@/lib/ids'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { WorkoutAction } from '@workout-plan/core/workout/reducer'
import type { Briefing, WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

const SUGGESTIONS = 6

/** Picked exercises join the workout with the user's past at them. */
function usePick(actionOf: (briefings: Briefing[]) => WorkoutAction, onDone: () => void): (picked: Exercise[]) => void {
  const brief = useBriefings()
  const { mutate, isPending } = useMutation({
    mutationFn: async (picked: Exercise[]) => dispatchWorkout(actionOf(await brief(picked.map(({ id }) => id)))),
    onSuccess: onDone,
  })
  return picked => isPending || picked.length === 0 ? undefined : mutate(picked)
}

export function SwapChoice({ item, onClose }: { item: WorkoutItem, onClose: () => void }): ReactElement {
  const exercise = useWorkout(workout => exerciseOf(workout, item))
  const items = useWorkout(workout => workout.items)
  const library = useLibrary()
  const { level } = useAnswers()
  const gear = useTrainingSettings()?.gear
  const pick = usePick(briefings => ({ type: 'swap', itemId: item.id, briefing: briefings[0]! }), onClose)
  const needs = { gear, level, exclude: items.map(other => other.exerciseId), againstClock: item.effort === 'hard' }
  const suggested = library ? rankAlternatives(exercise, library, needs).slice(0, SUGGESTIONS) : []
  return <ExercisePicker title="Swap for today" suggested={suggested} onPick={pick} onClose={onClose} />
}

export function AddChoice({ onClose }: { onClose: () => void }): ReactElement {
  const room = useWorkout(workout => LIMITS.items.max - workout.items.length)
  const pick = usePick(
    briefings => ({ type: 'addExercises', added: briefings.map(briefing => ({ ...briefing, itemId: newId() })) }),
    onClose,
  )
  return <ExercisePicker title="Add for today" multiple max={room} onPick={pick} onClose={onClose} />
}
