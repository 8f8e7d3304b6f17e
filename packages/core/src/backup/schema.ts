import { z } from 'zod'

import { trainingSettingsSchema } from '../account/schema'
import { bodyEntrySchema } from '../body/schema'
import { ownExerciseSchema } from '../exercise/schema'
import { instantField } from '../model/fields'
import { activePlanSchema, favouriteSchema, userPlanSchema } from '../plan/schema'
import { workoutLogSchema } from '../workout/log-schema'

export const BACKUP_FORMAT = 1

/** Ten years of four workouts a week take about 10 MB. */
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024

/** Deleted records are included, so that a restore does not revive them. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  createdAt: instantField,
  plans: z.array(userPlanSchema),
  ownExercises: z.array(ownExerciseSchema),
  favourites: z.array(favouriteSchema),
  logs: z.array(workoutLogSchema),
  bodyEntries: z.array(bodyEntrySchema),
  settings: trainingSettingsSchema.optional(),
  activePlan: activePlanSchema.optional(),
})

export type Backup = z.infer<typeof backupSchema>
