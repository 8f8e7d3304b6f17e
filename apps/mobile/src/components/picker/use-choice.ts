import { buildLibrary } from '@workout-plan/core/exercise/library'
import { countOf } from '@workout-plan/core/model/labels'
import { useState } from 'react'

import { showError } from '@/lib/toast'
import { askToConfirm } from '@/stores/dialog-store'
import { rememberPicked } from '@/stores/picked-exercises-store'

import type { Exercise, OwnExercise } from '@workout-plan/core/exercise/schema'

export interface ChoiceRules {
  /** Collects several, in the order tapped. Otherwise the first tap answers. */
  multiple?: boolean
  max?: number
  /** Closing is the caller's part. */
  onPick: (exercises: Exercise[]) => void
  onClose: () => void
}

interface Choice {
  ids: string[]
  toggle: (exercise: Exercise) => void
  /** An exercise that the user has just created is chosen, and one just deleted no longer is. */
  takeSaved: (saved: OwnExercise, isNew: boolean) => void
  confirm: () => void
  leave: () => Promise<void>
}

export function useChoice({ multiple, max = Infinity, onPick, onClose }: ChoiceRules): Choice {
  const [chosen, setChosen] = useState<Exercise[]>([])
  const ids = chosen.map(exercise => exercise.id)
  const drop = (id: string): void => setChosen(chosen.filter(exercise => exercise.id !== id))

  function answer(exercises: Exercise[]): void {
    onPick(exercises)
    rememberPicked(exercises.map(exercise => exercise.id))
  }

  function toggle(exercise: Exercise): void {
    if (!multiple)
      answer([exercise])
    else if (ids.includes(exercise.id))
      drop(exercise.id)
    else if (chosen.length >= max)
      showError(`Choose at most ${countOf(max, 'exercise')}`)
    else
      setChosen([...chosen, exercise])
  }

  function takeSaved(saved: OwnExercise, isNew: boolean): void {
    if (isNew)
      buildLibrary([], [saved]).forEach(exercise => toggle(exercise))
    else if (saved.deletedAt)
      drop(saved.id)
  }

  async function leave(): Promise<void> {
    const title = `Leave without adding ${countOf(chosen.length, 'exercise')}?`
    if (chosen.length < 2 || await askToConfirm({ title, confirmLabel: 'Leave', cancelLabel: 'Stay' }))
      onClose()
  }

  return { ids, toggle, takeSaved, confirm: () => answer(chosen), leave }
}
