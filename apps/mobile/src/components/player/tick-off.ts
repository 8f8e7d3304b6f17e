import { formatWeight } from '@workout-plan/core/units/weight'
import { usualLoadIfFarOff, valuesOf } from '@workout-plan/core/workout/set-values'
import { Keyboard } from 'react-native'

import { askToConfirm } from '@/stores/dialog-store'
import { playerViewStore } from '@/stores/player-view-store'
import { dispatchWorkout, runningWorkout } from '@/stores/workout-store'

import type { Unit } from '@workout-plan/core/model/vocabulary'
import type { EffortRef } from '@workout-plan/core/timeline/steps'

/** True at once for an ordinary load, so that the usual tick waits for nothing. */
export function confirmLoad(ref: EffortRef, unit: Unit): true | Promise<boolean> {
  const workout = runningWorkout()
  const usualKg = workout && usualLoadIfFarOff(workout, ref)
  if (!workout || usualKg === undefined)
    return true
  const load = formatWeight(valuesOf(workout, ref).loadKg ?? 0, unit)
  return askToConfirm({
    title: `Is ${load} right?`,
    message: `It is far from the ${formatWeight(usualKg, unit)} that you have logged for this exercise.`,
    confirmLabel: 'Yes, log it',
    cancelLabel: 'Change it',
  })
}

/** Logs a set, or all the rounds of a timed one. */
export function tickOff(refs: readonly EffortRef[], unit: Unit): void {
  function tick(confirmed: boolean): void {
    if (confirmed && dispatchWorkout({ type: 'tick', refs }) && playerViewStore.getState().editingKey)
      playerViewStore.setState({ editingKey: undefined })
  }
  Keyboard.dismiss()
  const answer = refs[0] ? confirmLoad(refs[0], unit) : true
  if (answer === true)
    tick(true)
  else
    void answer.then(tick)
}
