import { buildLibrary } from '@workout-plan/core/exercise/library'

import { EXERCISES } from '../exercises/library'
import { BLUEPRINTS } from './blueprints/all'
import { buildPlan } from './builder/build-plan'

import type { UnversionedPlan } from './builder/build-plan'

export function buildPlans(): UnversionedPlan[] {
  const library = buildLibrary(EXERCISES)
  return BLUEPRINTS.map(blueprint => buildPlan(blueprint, library))
}
