import { HATFIELD_RECIPES } from '../plan/hatfield'
import { stepsOf } from './steps'

import type { ExerciseLibrary } from '../exercise/library'
import type { PlanItem } from '../plan/schema'
import type { Step } from './steps'

const PLAIN_REP_SEC = 3
const CHANGE_OF_GROUP_SEC = 45

export interface EstimatedStep {
  step: Step
  seconds: number
  /** The part of `seconds` that goes on getting there. */
  setUpSec: number
}

function repSetSeconds(item: PlanItem, library: ExerciseLibrary): number {
  const recipe = item.tier && HATFIELD_RECIPES[item.tier]
  const fewest = item.reps ?? 0
  const reps = (fewest + (item.repsMax ?? fewest)) / 2
  const sides = library.get(item.exerciseId)?.perSide ? 2 : 1
  return reps * sides * (recipe ? recipe.downSec + recipe.upSec : PLAIN_REP_SEC)
}

/** The first rep set of a group includes the walk to it and setting it up. */
export function estimateSteps(items: readonly PlanItem[], library: ExerciseLibrary): EstimatedStep[] {
  const repSeconds = new Map(items.map(item => [item.id, repSetSeconds(item, library)]))
  return stepsOf(items).map((step, index, steps) => {
    if (step.kind !== 'reps')
      return { step, seconds: step.seconds, setUpSec: 0 }
    const changesGroup = index > 0 && steps[index - 1]?.groupIndex !== step.groupIndex
    const setUpSec = changesGroup ? CHANGE_OF_GROUP_SEC : 0
    return { step, seconds: (repSeconds.get(step.itemId) ?? 0) + setUpSec, setUpSec }
  })
}

export function estimateSeconds(items: readonly PlanItem[], library: ExerciseLibrary): number {
  return estimateSteps(items, library).reduce((total, { seconds }) => total + seconds, 0)
}

export function estimateMinutes(items: readonly PlanItem[], library: ExerciseLibrary): number {
  return Math.ceil(estimateSeconds(items, library) / 60)
}
