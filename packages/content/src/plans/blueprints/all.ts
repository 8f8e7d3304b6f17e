import { GOALS, LEVELS } from '@workout-plan/core/model/vocabulary'

import { byLevel } from '../parts/timed-sessions'
import { BUILD_MUSCLE_ADVANCED } from './build-muscle-advanced'
import { BUILD_MUSCLE_BEGINNER } from './build-muscle-beginner'
import { BUILD_MUSCLE_INTERMEDIATE } from './build-muscle-intermediate'
import { FITNESS_ADVANCED } from './fitness-advanced'
import { FITNESS_BEGINNER } from './fitness-beginner'
import { FITNESS_INTERMEDIATE } from './fitness-intermediate'
import { LOSE_WEIGHT_ADVANCED } from './lose-weight-advanced'
import { LOSE_WEIGHT_BEGINNER } from './lose-weight-beginner'
import { LOSE_WEIGHT_INTERMEDIATE } from './lose-weight-intermediate'
import { TONE_ADVANCED } from './tone-advanced'
import { TONE_BEGINNER } from './tone-beginner'
import { TONE_INTERMEDIATE } from './tone-intermediate'

import type { PlacedBlueprint } from '../blueprint'

const SHELVES = {
  lose_weight: byLevel(LOSE_WEIGHT_BEGINNER, LOSE_WEIGHT_INTERMEDIATE, LOSE_WEIGHT_ADVANCED),
  build_muscle: byLevel(BUILD_MUSCLE_BEGINNER, BUILD_MUSCLE_INTERMEDIATE, BUILD_MUSCLE_ADVANCED),
  tone: byLevel(TONE_BEGINNER, TONE_INTERMEDIATE, TONE_ADVANCED),
  fitness: byLevel(FITNESS_BEGINNER, FITNESS_INTERMEDIATE, FITNESS_ADVANCED),
}

export const BLUEPRINTS: PlacedBlueprint[] = GOALS.flatMap(goal =>
  LEVELS.flatMap(level => SHELVES[goal][level].map(blueprint => ({ ...blueprint, goal, level }))))
