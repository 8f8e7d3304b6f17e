import { changesBetween } from '@workout-plan/core/editor/changes'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { formatTarget } from '@workout-plan/core/plan/item-target'
import { formatDuration } from '@workout-plan/core/units/duration'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useWorkbench } from '@/hooks/use-editor'

import { sessionName } from '../session-name'

import type { ItemChange } from '@workout-plan/core/editor/changes'
import type { Draft } from '@workout-plan/core/editor/draft'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { ReactElement } from 'react'

const MOST_SHOWN = 40

function describe({ before, after }: ItemChange, library: ExerciseLibrary): string {
  if (!after)
    return 'Removed'
  if (before.exerciseId !== after.exerciseId)
    return `In place of ${exerciseName(library, before.exerciseId)}`
  const [was, is] = [formatTarget(before), formatTarget(after)]
  const rest = after.restSec > 0 ? `rest ${formatDuration(after.restSec)}` : 'no rest'
  return [was === is ? is : `${was} → ${is}`, ...before.restSec === after.restSec ? [] : [rest]].join(', ')
}

function ChangeRow({ change }: { change: ItemChange }): ReactElement {
  const { library } = useWorkbench().context
  const { exerciseId } = change.after ?? change.before
  return (
    <Row gap="md">
      <ExerciseThumb exercise={library.get(exerciseId)} size={36} />
      <Stack gap="none" grow>
        <Text weight="medium">{exerciseName(library, exerciseId)}</Text>
        <Text variant="small" color={change.after ? 'secondary' : 'danger'}>{describe(change, library)}</Text>
      </Stack>
    </Row>
  )
}

/** What a proposal would change, session by session. */
export function ChangeList({ draft, proposal }: { draft: Draft, proposal: Draft }): ReactElement {
  const sessions = changesBetween(draft, proposal)
  const hasSeveral = draft.sessions.length > 1
  const lines = sessions.flatMap(session => session.changes.map((change, place) => ({ session, change, place })))
  return (
    <Stack gap="sm">
      {lines.slice(0, MOST_SHOWN).map(({ session, change, place }) => (
        <Stack key={`${session.id}/${change.before.id}`} gap="sm">
          {place === 0 && hasSeveral && <Text variant="small" weight="bold">{sessionName(session)}</Text>}
          <ChangeRow change={change} />
        </Stack>
      ))}
      {lines.length > MOST_SHOWN && <Text color="secondary">{`And ${lines.length - MOST_SHOWN} more`}</Text>}
    </Stack>
  )
}
