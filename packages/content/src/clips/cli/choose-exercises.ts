import { EXERCISE_FACTS } from '../../exercises/facts'

import type { ExerciseFacts } from '../../exercises/define'

/** The exercises with these ids, or all of them when none is named. */
export function chooseExercises(ids: string[]): ExerciseFacts[] {
  if (ids.length === 0)
    return EXERCISE_FACTS
  return ids.map((id) => {
    const exercise = EXERCISE_FACTS.find(facts => facts.id === id)
    if (!exercise)
      throw new Error(`No exercise has the id "${id}"`)
    return exercise
  })
}
