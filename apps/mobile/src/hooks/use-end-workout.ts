import { useQueryClient } from '@tanstack/react-query'
import { countOf } from '@workout-plan/core/model/labels'
import { logOf } from '@workout-plan/core/workout/finish'
import { tallyOf } from '@workout-plan/core/workout/progress'
import { reduceWorkout } from '@workout-plan/core/workout/reducer'

import { saveFinished } from '@/db/finish-workout'
import { reportError } from '@/lib/crash-reports'
import { showError } from '@/lib/toast'
import { choose } from '@/stores/dialog-store'
import { closeWorkout, currentMoment, dispatchWorkout, runningWorkout } from '@/stores/workout-store'

import { reloadTopics } from './queries/use-stored'

import type { DialogOption } from '@/stores/dialog-store'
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

function ask(workout: Workout, ending: Ending): Promise<Choice | undefined> | Choice {
  const cancelLabel = 'Keep going'
  const status = logOf(workout, Date.now())?.status
  if (!status)
    return choose({ title: 'Nothing logged yet', message: 'There is no set to save.', options: [DISCARD], cancelLabel })
  if (ending === 'save' || (ending === 'finish' && status === 'completed'))
    return 'save'
  const { done, total } = tallyOf(workout)
  const isPartial = status === 'partial'
  const repeat = { value: 'saveAndRepeat', label: 'Save and repeat it next time' } as const
  const options: DialogOption<Choice>[] = [
    { value: 'save', label: isPartial ? 'Save as partial' : 'Save workout' },
    ...(isPartial && workout.week !== undefined ? [repeat] : []),
    DISCARD,
  ]
  const title = ending === 'finish' && total > done ? `Finish with ${countOf(total - done, 'set')} open?` : 'End here?'
  return choose({ title, message: `${workout.sessionName}: ${done} of ${total} sets done.`, options, cancelLabel })
}

let saving: Promise<Outcome> | undefined

/** The one way that a workout ends. It stays running until its log is safely stored. */
export function useEndWorkout(): (ending: Ending) => Promise<Outcome> {
  const client = useQueryClient()

  async function save(workout: Workout, movesPlanOn: boolean): Promise<Outcome> {
    const log = logOf(workout, Date.now())
    if (!log)
      return 'kept'
    await saveFinished(workout, log, movesPlanOn)
    client.setQueryData(['logs', 'one', log.id], log)
    closeWorkout(workout.id)
    void reloadTopics(client, ['logs', 'activePlan'])
    return 'saved'
  }

  function keepAfterFailure(error: unknown): Outcome {
    reportError(error)
    showError('The workout could not be saved, and is still here. Free some space on your device and try again.')
    return 'kept'
  }

  return async (ending) => {
    dispatchWorkout({ type: 'advance' })
    const asked = runningWorkout()
    if (!asked || saving || !await settleUnseenRounds(asked))
      return 'kept'
    const choice = await ask(stoppedNow(runningWorkout() ?? asked), ending)
    const workout = runningWorkout()
    if (!choice || !workout || saving)
      return 'kept'
    if (choice === 'discard') {
      closeWorkout(workout.id)
      return 'discarded'
    }
    saving = save(stoppedNow(workout), choice === 'save').catch(keepAfterFailure)
    return saving.finally(() => saving = undefined)
  }
}
