import { z } from 'zod'

import { nameField } from '../model/fields'
import { MUSCLES } from '../model/vocabulary'
import { ownExerciseSchema } from './schema'

import type { Exercise, OwnExercise } from './schema'

export type OwnExerciseFields = Pick<OwnExercise, 'name' | 'muscleGroup' | 'equipment' | 'loadKind'>

function plain(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ')
}

/** Two exercises of one name would split that exercise's history. */
export function ownExerciseForm(others: readonly Exercise[]): z.ZodType<OwnExerciseFields, OwnExerciseFields> {
  const taken = new Set(others.filter(exercise => !exercise.retired).map(exercise => plain(exercise.name)))
  return ownExerciseSchema.pick({ equipment: true, loadKind: true }).extend({
    name: nameField.refine(name => !taken.has(plain(name)), 'There is an exercise of this name already'),
    muscleGroup: z.enum(MUSCLES, 'Choose the muscle that it trains most'),
  })
}
