import { BAND } from './band'
import { BARBELL } from './barbell'
import { BODYWEIGHT_LOWER } from './bodyweight-lower'
import { BODYWEIGHT_UPPER } from './bodyweight-upper'
import { CABLE } from './cable'
import { CARDIO } from './cardio'
import { CONDITIONING } from './conditioning'
import { DUMBBELL_LOWER } from './dumbbell-lower'
import { DUMBBELL_UPPER } from './dumbbell-upper'
import { KETTLEBELL } from './kettlebell'
import { MACHINE } from './machine'
import { MOBILITY } from './mobility'
import { TRUNK } from './trunk'

import type { ExerciseFacts } from './define'

export const EXERCISE_FACTS: ExerciseFacts[] = [
  ...BARBELL,
  ...DUMBBELL_LOWER,
  ...DUMBBELL_UPPER,
  ...MACHINE,
  ...CABLE,
  ...KETTLEBELL,
  ...BAND,
  ...BODYWEIGHT_LOWER,
  ...BODYWEIGHT_UPPER,
  ...TRUNK,
  ...CONDITIONING,
  ...CARDIO,
  ...MOBILITY,
]
