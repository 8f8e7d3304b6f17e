import { z } from 'zod'

import { changeFields, idField, nameField } from '../model/fields'
import { EQUIPMENT, GEAR, LEVELS, LOAD_KINDS, MUSCLES, PATTERNS } from '../model/vocabulary'

export const exerciseSchema = z.object({
  id: idField,
  name: nameField,
  /** Other names that people search by. */
  aliases: z.array(nameField).max(20),
  muscleGroup: z.enum(MUSCLES),
  secondaryMuscles: z.array(z.enum(MUSCLES)).max(MUSCLES.length),
  /** The main piece, which decides weight steps. */
  equipment: z.enum(EQUIPMENT),
  /** Everything that it takes, a bench too. Empty when the floor is enough. */
  needs: z.array(z.enum(GEAR)).max(GEAR.length),
  pattern: z.enum(PATTERNS),
  compound: z.boolean(),
  minLevel: z.enum(LEVELS),
  highImpact: z.boolean(),
  /** Safe against the clock at full effort. */
  intervalSafe: z.boolean(),
  perSide: z.boolean(),
  /** A hold, a stretch or cardio: measured in seconds, never in reps. */
  timed: z.boolean(),
  loadsSpine: z.boolean(),
  loadKind: z.enum(LOAD_KINDS),
  /** Absolute, or a path on the backend. Empty for the user's own exercises. */
  videoUrl: z.string().max(2000),
  thumbUrl: z.string().max(2000),
  cues: z.array(z.string().min(1).max(300)).max(10),
  retired: z.boolean().optional(),
})

export const ownExerciseSchema = exerciseSchema
  .pick({ id: true, name: true, muscleGroup: true, equipment: true, loadKind: true })
  .extend(changeFields)

export type Exercise = z.infer<typeof exerciseSchema>
export type OwnExercise = z.infer<typeof ownExerciseSchema>
