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

import type { Motions } from '../motion'

export const MOTIONS: Motions = {
  ...BAND,
  ...BARBELL,
  ...BODYWEIGHT_LOWER,
  ...BODYWEIGHT_UPPER,
  ...CABLE,
  ...CARDIO,
  ...CONDITIONING,
  ...DUMBBELL_LOWER,
  ...DUMBBELL_UPPER,
  ...KETTLEBELL,
  ...MACHINE,
  ...MOBILITY,
  ...TRUNK,
}
