import { buildLibrary } from '@workout-plan/core/exercise/library'

import { allRecords } from './records'
import { exercises, ownExercises } from './schema'

import type { Db } from './database'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'

export async function readLibrary(on: Db): Promise<ExerciseLibrary> {
  return buildLibrary(await allRecords(on, exercises), await allRecords(on, ownExercises))
}
