import { countOf } from '@workout-plan/core/model/labels'
import { useState } from 'react'
import useLatestCallback from 'use-latest-callback'
import { useStore } from 'zustand'

import { Button, IconButton } from '@/components/ui/button'
import { deferred } from '@/components/ui/deferred'
import { SearchField } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Overlay } from '@/components/ui/overlay'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useOwnExercises } from '@/hooks/queries/use-own-exercises'

import { PickerResults } from './picker-results'
import { createSearchText } from './search-text'
import { useChoice } from './use-choice'

import type { SearchText } from './search-text'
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

function QueryField({ search }: { search: SearchText }): ReactElement {
  const value = useStore(search, typed => typed.value)
  const selection = useStore(search, typed => typed.selection)
  return <SearchField label="Search exercises" value={value} selection={selection} {...search.field} />
}

export function PickerPanel(props: PickerProps): ReactElement {
  const { title, suggested, multiple } = props
  const own = useOwnExercises()
  const choice = useChoice(props)
  const [search] = useState(createSearchText)
  const [previewed, setPreviewed] = useState<Exercise>()
  const [form, setForm] = useState<Partial<OwnExercise>>()

  // One function throughout, so that a tap renders the rows that it changes and no others.
  const toggle = useLatestCallback((exercise: Exercise): void => {
    setPreviewed(undefined)
    choice.toggle(exercise)
    search.readyForNext()
  })

  const open = useLatestCallback((exercise: Exercise): void => {
    const mine = own?.find(candidate => candidate.id === exercise.id)
    search.stopTyping()
    setForm(mine)
    setPreviewed(mine ? undefined : exercise)
  })

  function create(): void {
    search.stopTyping()
    setForm({ name: search.getState().value.trim() })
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
      <QueryField search={search} />
    </Stack>
  )
  const addButton = <Button label={`Add ${countOf(choice.ids.length, 'exercise')}`} onPress={choice.confirm} />
  return (
    <Overlay label={title} onClose={choice.leave}>
      <Screen scroll={false} bar={bar} footer={choice.ids.length > 0 && addButton}>
        <PickerResults
          search={search}
          suggested={suggested}
          chosenIds={multiple ? choice.ids : undefined}
          onToggle={toggle}
          onOpen={open}
          onCreate={create}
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
