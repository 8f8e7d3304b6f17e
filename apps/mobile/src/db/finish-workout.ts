import { planAfter } from '@workout-plan/core/workout/finish'

import { changeActivePlan } from './active-plan'
import { inTransaction } from './database'
import { putLogs } from './logs'
import { findRecord } from './records'
import { workoutLogs } from './schema'

import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'
import type { Workout } from '@workout-plan/core/workout/workout'

/** Saves the log and moves the active plan on, both or neither. A second try for the same workout adds nothing. */
export function saveFinished(workout: Workout, log: WorkoutLog, movesPlanOn: boolean): Promise<void> {
  return inTransaction(async (tx) => {
    const isFirstTry = await findRecord(tx, workoutLogs, log.id) === undefined
    await putLogs(tx, [log])
    if (isFirstTry && movesPlanOn)
      await changeActivePlan(tx, active => planAfter(active, workout, log.updatedAt))
  })
}
