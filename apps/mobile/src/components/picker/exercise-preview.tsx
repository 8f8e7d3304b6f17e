import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'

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
      {exercise.cues.map(cue => <Text key={cue}>{cue}</Text>)}
    </Sheet>
  )
}
