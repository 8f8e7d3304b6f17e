import { countOf } from '@workout-plan/core/model/labels'
import { useState } from 'react'
import useLatestCallback from 'use-latest-callback'

import { Button, IconButton } from '@/components/ui/button'
import { deferred } from '@/components/ui/deferred'
import { SearchField } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Overlay } from '@/components/ui/overlay'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useOwnExercises } from '@/hooks/queries/use-own-exercises'

import { PickerResults } from './picker-results'
import { useChoice } from './use-choice'
import { useSearchText } from './use-search-text'

import type { ChoiceRules } from './use-choice'
import type { Exercise, OwnExercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement } from 'react'

const ExercisePreview = deferred(async () => (await import('./exercise-preview')).ExercisePreview)
const OwnExerciseSheet = deferred(async () => (await import('./own-exercise-sheet')).OwnExerciseSheet)

export interface PickerProps extends ChoiceRules {
  title: string
  /** Listed first while nothing is typed. */
  suggested?: readonly Exercise[]
}

export function PickerPanel(props: PickerProps): ReactElement {
  const { title, suggested, multiple } = props
  const own = useOwnExercises()
  const choice = useChoice(props)
  const { field, readyForNext, stopTyping } = useSearchText()
  const [previewed, setPreviewed] = useState<Exercise>()
  const [form, setForm] = useState<Partial<OwnExercise>>()

  // One function throughout, so that a tap renders the rows that it changes and no others.
  const toggle = useLatestCallback((exercise: Exercise): void => {
    setPreviewed(undefined)
    choice.toggle(exercise)
    readyForNext()
  })

  const open = useLatestCallback((exercise: Exercise): void => {
    const mine = own?.find(candidate => candidate.id === exercise.id)
    stopTyping()
    setForm(mine)
    setPreviewed(mine ? undefined : exercise)
  })

  function create(): void {
    stopTyping()
    setForm({ name: field.value.trim() })
  }

  const bar = (
    <Stack gap="sm">
      <Row gap="md">
        <IconButton label="Close exercise list" icon="close" variant="secondary" onPress={choice.leave} />
        <Stack grow>
          <Text role="heading" aria-level={1} variant="heading" numberOfLines={2} maxScale={1.2}>{title}</Text>
        </Stack>
        <IconButton label="Create an exercise" icon="add" variant="secondary" onPress={create} />
      </Row>
      <SearchField label="Search exercises" {...field} />
    </Stack>
  )
  const addButton = <Button label={`Add ${countOf(choice.ids.length, 'exercise')}`} onPress={choice.confirm} />
  return (
    <Overlay label={title} onClose={choice.leave}>
      <Screen scroll={false} bar={bar} footer={choice.ids.length > 0 && addButton}>
        <PickerResults
          text={field.value}
          suggested={suggested}
          chosenIds={multiple ? choice.ids : undefined}
          onToggle={toggle}
          onOpen={open}
          onCreate={create}
          onScroll={stopTyping}
        />
      </Screen>
      {previewed && (
        <ExercisePreview exercise={previewed} onClose={() => setPreviewed(undefined)}>
          <Button
            grow
            label={choice.ids.includes(previewed.id) ? 'Unselect' : 'Select'}
            onPress={() => toggle(previewed)}
          />
        </ExercisePreview>
      )}
      {form && <OwnExerciseSheet initial={form} onSaved={choice.takeSaved} onClose={() => setForm(undefined)} />}
    </Overlay>
  )
}
