import { writeActivePlan } from './active-plan'
import { putBodyEntries } from './body-entries'
import { readDocument, writeDocument } from './documents'
import { putLogs } from './logs'
import { allRecords, putRecords, putRows } from './records'
import { bodyEntries, favourites, ownExercises, userPlans, workoutLogs } from './schema'

import type { Db } from './database'
import type { UserData } from '@workout-plan/core/backup/merge'

/** All that the user has entered, deleted records included. */
export async function readUserData(tx: Db): Promise<UserData> {
  return {
    plans: await allRecords(tx, userPlans),
    ownExercises: await allRecords(tx, ownExercises),
    favourites: await allRecords(tx, favourites),
    logs: await allRecords(tx, workoutLogs),
    bodyEntries: await allRecords(tx, bodyEntries),
    settings: await readDocument(tx, 'trainingSettings'),
    activePlan: await readDocument(tx, 'activePlan'),
  }
}

/** Adds or replaces the given records and leaves the rest. */
export async function writeUserData(tx: Db, data: UserData): Promise<void> {
  await putRecords(tx, userPlans, data.plans)
  await putRecords(tx, ownExercises, data.ownExercises)
  await putRows(tx, favourites, data.favourites.map(favourite => ({ id: favourite.planId, data: favourite })))
  await putLogs(tx, data.logs)
  await putBodyEntries(tx, data.bodyEntries)
  if (data.settings)
    await writeDocument(tx, 'trainingSettings', data.settings)
  if (data.activePlan)
    await writeActivePlan(tx, data.activePlan)
}
