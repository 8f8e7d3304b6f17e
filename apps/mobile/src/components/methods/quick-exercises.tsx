import { exerciseName } from '@workout-plan/core/exercise/library'
import { MAX_QUICK_EXERCISES, unevenTurns } from '@workout-plan/core/methods/quick-start'
import { useState } from 'react'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { ExercisePicker } from '@/components/picker/exercise-picker'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useLibrary } from '@/hooks/queries/use-library'

import type { QuickStart } from '@workout-plan/core/methods/quick-start'
import type { ReactElement } from 'react'

interface QuickExercisesProps {
  quick: QuickStart
  onChange: (values: Partial<QuickStart>) => void
}

export function QuickExercises({ quick, onChange }: QuickExercisesProps): ReactElement {
  const library = useLibrary()
  const [picking, setPicking] = useState(false)
  const uneven = unevenTurns(quick)
  const conditioning = [...library?.values() ?? []]
    .filter(({ intervalSafe, pattern, retired }) => intervalSafe && !retired && ['cardio', 'jump'].includes(pattern))
  const change = (
    <Button small variant="secondary" label="Change" aria-label="Change exercises" onPress={() => setPicking(true)} />
  )
  return (
    <>
      <SectionTitle title={quick.exerciseIds.length > 1 ? 'Exercises, in turn' : 'Exercise'} action={change} />
      <Card style={{ gap: 0, paddingVertical: SPACE.xs }}>
        {quick.exerciseIds.map(id => (
          <ListRow
            key={id}
            leading={<ExerciseThumb exercise={library?.get(id)} />}
            label={library ? exerciseName(library, id) : 'Loading…'}
            hint={library?.get(id)?.intervalSafe === false ? 'Risky at speed: go light and keep your form' : undefined}
          />
        ))}
      </Card>
      {uneven && <Text variant="small" color="warning">{uneven}</Text>}
      {picking && (
        <ExercisePicker
          multiple
          title="Choose exercises"
          max={MAX_QUICK_EXERCISES}
          suggested={conditioning}
          onPick={(exercises) => {
            onChange({ exerciseIds: exercises.map(exercise => exercise.id) })
            setPicking(false)
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  )
}
