import { firstOpenOf, nextEffort } from '@workout-plan/core/workout/progress'
import { warmUpFor } from '@workout-plan/core/workout/rearrange'
import { exerciseOf } from '@workout-plan/core/workout/workout'

import { choose } from '@/stores/dialog-store'
import { showPlayerSheet } from '@/stores/player-view-store'
import { dispatchWorkout, runningWorkout } from '@/stores/workout-store'

import type { DialogOption } from '@/stores/dialog-store'
import type { ExerciseSheet } from '@/stores/player-view-store'
import type { Gym } from '@workout-plan/core/load/weight-steps'
import type { WorkoutAction } from '@workout-plan/core/workout/reducer'
import type { Workout, WorkoutItem } from '@workout-plan/core/workout/workout'

type Option = DialogOption<WorkoutAction | ExerciseSheet>

function whileOpen(workout: Workout, { id: itemId, leadsUpTo }: WorkoutItem): (Option | false)[] {
  const isNext = nextEffort(workout)?.itemId === itemId
  return [
    !isNext && { label: 'Do it next', icon: 'arrow-up', value: { type: 'doNext', itemId } },
    { label: 'Do it later', icon: 'arrow-down', value: { type: 'putOff', itemId } },
    !leadsUpTo && { label: 'Swap exercise', icon: 'swap-horizontal', value: 'swap' },
    { label: 'Skip it today', icon: 'play-skip-forward-outline', value: { type: 'skip', itemId, skipped: true } },
  ]
}

export async function openExerciseMenu(item: WorkoutItem, gym: Gym): Promise<void> {
  const workout = runningWorkout()
  if (!workout)
    return
  const sets = warmUpFor(workout, item, gym)
  const options: (Option | false)[] = [
    ...firstOpenOf(workout, item) ? whileOpen(workout, item) : [],
    sets.length > 0
    && { label: 'Add warm-up sets', icon: 'flame-outline', value: { type: 'addWarmUp', itemId: item.id, sets } },
    { label: 'Note for next time', icon: 'create-outline', value: 'note' },
    { label: 'How to do it', icon: 'play-circle-outline', value: 'guide' },
  ]
  const chosen = await choose({
    title: exerciseOf(workout, item).name,
    message: 'Changes here are for today only.',
    options: options.filter(option => option !== false),
  })
  if (typeof chosen === 'string')
    showPlayerSheet({ kind: chosen, itemId: item.id })
  else if (chosen)
    dispatchWorkout(chosen)
}
