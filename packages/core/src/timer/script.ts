import { exerciseName } from '../exercise/library'
import { effortKey } from '../timeline/steps'

import type { ExerciseLibrary } from '../exercise/library'
import type { EffortRef } from '../timeline/steps'
import type { Place, Places } from './places'
import type { Timer } from './timer'

/** What the view and the cues need to know about the session around a timer. */
export interface Script {
  places: Places
  library: ExerciseLibrary
  /** The effort that waits for the user when the run is over; none at the end of the workout. */
  afterRun?: EffortRef
}

export interface NamedPlace extends Place {
  name: string
  perSide: boolean
}

export function describeEffort({ places, library }: Script, effort: EffortRef | undefined): NamedPlace | undefined {
  const place = effort && places.get(effortKey(effort))
  if (!place)
    return undefined
  const { exerciseId } = place.item
  return { ...place, name: exerciseName(library, exerciseId), perSide: library.get(exerciseId)?.perSide ?? false }
}

/** The effort that follows the current phase, in this run or after it. */
export function comingEffort({ steps, index, gettingReady }: Timer, script: Script): EffortRef | undefined {
  const from = gettingReady ? index : index + 1
  return steps.find((step, at) => at >= from && step.kind === 'work') ?? script.afterRun
}
