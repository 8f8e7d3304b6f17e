import { ExerciseGuide } from '@/components/exercise/exercise-guide'
import { Sheet } from '@/components/ui/sheet'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement, ReactNode } from 'react'

interface ExercisePreviewProps {
  exercise: Exercise
  onClose: () => void
  /** The sheet's actions. */
  children?: ReactNode
}

export function ExercisePreview({ exercise, onClose, children }: ExercisePreviewProps): ReactElement {
  return (
    <Sheet title={exercise.name} onClose={onClose} actions={children}>
      <ExerciseGuide exercise={exercise} />
    </Sheet>
  )
}
