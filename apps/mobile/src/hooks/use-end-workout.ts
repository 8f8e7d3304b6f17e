import { useQueryClient } from '@tanstack/react-query'
import { countOf } from '@workout-plan/core/model/labels'
import { logOf } from '@workout-plan/core/workout/finish'
import { tallyOf } from '@workout-plan/core/workout/progress'
import { reduceWorkout } from '@workout-plan/core/workout/reducer'
import { useRef } from 'react'

import { saveFinished } from '@/db/finish-workout'
import { reportError } from '@/lib/crash-reports'
import { showError } from '@/lib/toast'
import { choose } from '@/stores/dialog-store'
import { closeWorkout, currentMoment, dispatchWorkout, runningWorkout } from '@/stores/workout-store'

import { reloadTopics } from './queries/use-stored'

import type { DialogOption } from '@/stores/dialog-store'
import type { QueryClient } from '@tanstack/react-query'
import type { Workout } from '@workout-plan/core/workout/workout'

type Choice = 'save' | 'saveAndRepeat' | 'discard'

/** `finish` asks only where sets are open, `abandon` always asks, and `save` never does. */
export type Ending = 'finish' | 'abandon' | 'save'
export type Outcome = 'saved' | 'discarded' | 'kept'

const DISCARD = { value: 'discard', label: 'Discard workout', danger: true } as const

/** As it would be with its timer stopped, so that the round under way counts. */
function stoppedNow(workout: Workout): Workout {
  return reduceWorkout(workout, { type: 'stopTimer' }, currentMoment())
}

/** False where the user backs out. */
async function settleUnseenRounds({ unconfirmed }: Workout): Promise<boolean> {
  if (unconfirmed.length === 0)
    return true
  const done = await choose({
    title: `${countOf(unconfirmed.length, 'round')} passed while you were away`,
    options: [{ value: true, label: 'I did them' }, { value: false, label: 'Leave them out' }],
  })
  return done !== undefined && dispatchWorkout({ type: 'settleRounds', done })
}

function optionsFor(workout: Workout, isPartial: boolean): DialogOption<Choice>[] {
  if (!isPartial)
    return [{ value: 'save', label: 'Save workout' }, DISCARD]
  const repeat = { value: 'saveAndRepeat', label: 'Save and repeat it next time' } as const
  return [{ value: 'save', label: 'Save as partial' }, ...(workout.week === undefined ? [] : [repeat]), DISCARD]
}

function ask(workout: Workout, ending: Ending): Promise<Choice | undefined> | Choice {
  const cancelLabel = 'Keep going'
  const status = logOf(workout, Date.now())?.status
  if (!status)
    return choose({ title: 'Nothing logged yet', message: 'There is no set to save.', options: [DISCARD], cancelLabel })
  if (ending === 'save' || (ending === 'finish' && status === 'completed'))
    return 'save'
  const { done, total } = tallyOf(workout)
  return choose({
    title: ending === 'finish' && total > done ? `Finish with ${countOf(total - done, 'set')} open?` : 'End here?',
    message: `${workout.sessionName}: ${done} of ${countOf(total, 'set')} done.`,
    options: optionsFor(workout, status === 'partial'),
    cancelLabel,
  })
}

async function save(workout: Workout, movesPlanOn: boolean, client: QueryClient): Promise<Outcome> {
  const log = logOf(workout, Date.now())
  if (!log)
    return 'kept'
  try {
    await saveFinished(workout, log, movesPlanOn)
  }
  catch (error) {
    reportError(error)
    showError('The workout could not be saved, and is still here. Free some space on your device and try again.')
    return 'kept'
  }
  await reloadTopics(client, ['activePlan'])
  void reloadTopics(client, ['logs'])
  client.setQueryData(['logs', 'one', log.id], log)
  closeWorkout(workout.id)
  return 'saved'
}

async function end(ending: Ending, client: QueryClient): Promise<Outcome> {
  dispatchWorkout({ type: 'advance' })
  const asked = runningWorkout()
  if (!asked || !await settleUnseenRounds(asked))
    return 'kept'
  const choice = await ask(stoppedNow(runningWorkout() ?? asked), ending)
  const workout = runningWorkout()
  if (!choice || !workout)
    return 'kept'
  if (choice !== 'discard')
    return save(stoppedNow(workout), choice === 'save', client)
  closeWorkout(workout.id)
  return 'discarded'
}

/** The one way that a workout ends. It runs on until its log is stored, and a second tap meanwhile does nothing. */
export function useEndWorkout(): (ending: Ending) => Promise<Outcome> {
  const client = useQueryClient()
  const isEndingRef = useRef(false)
  return async (ending) => {
    if (isEndingRef.current)
      return 'kept'
    isEndingRef.current = true
    return end(ending, client).finally(() => isEndingRef.current = false)
  }
}
