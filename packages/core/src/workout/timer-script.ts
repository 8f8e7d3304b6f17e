import { effortKey } from '../timeline/steps'
import { placesOf } from '../timer/places'
import { nextEffort, stepsToday } from './progress'

import type { EffortRef } from '../timeline/steps'
import type { Places } from '../timer/places'
import type { Script } from '../timer/script'
import type { Workout, WorkoutItem } from './workout'

const placesByItems = new WeakMap<readonly WorkoutItem[], Places>()
const scriptByWorkout = new WeakMap<Workout, Script>()

/** What the player will ask for once the timer has played all its rounds. */
function effortAfterRun(workout: Workout): EffortRef | undefined {
  const rounds = workout.timer?.steps.filter(step => step.kind === 'work') ?? []
  const played = Object.fromEntries(rounds.map(step => [effortKey(step), { exerciseId: '', atMs: 0 }]))
  const focusId = rounds.at(-1)?.itemId ?? workout.focusId
  return nextEffort({ ...workout, done: { ...played, ...workout.done }, focusId })
}

export function scriptOfWorkout(workout: Workout): Script {
  const places = placesByItems.get(workout.items) ?? placesOf(workout.items, stepsToday(workout))
  const script = scriptByWorkout.get(workout) ?? {
    places,
    library: new Map(Object.entries(workout.basis.briefings).map(([id, { exercise }]) => [id, exercise])),
    afterRun: effortAfterRun(workout),
  }
  placesByItems.set(workout.items, places)
  scriptByWorkout.set(workout, script)
  return script
}
