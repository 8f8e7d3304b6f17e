import { ExerciseGuide } from '@/components/exercise/exercise-guide'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { useLibrary } from '@/hooks/queries/use-library'

import type { ScreenProps } from '@/navigation/routes'
import type { ReactElement } from 'react'

export function ExerciseDetailScreen({ route }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const library = useLibrary()
  const exercise = library?.get(route.params.exerciseId)
  return (
    <Screen back>
      {!library && <Skeleton heights={[230, 40, 120]} />}
      {exercise && <ExerciseGuide exercise={exercise} named />}
      {library && !exercise && (
        <EmptyState
          icon="barbell-outline"
          title="Exercise not found"
          hint="It is not in the library on this device. The library updates whenever you are online."
        />
      )}
    </Screen>
  )
}
