import { correctedSet, valuesOfLogged, withSet } from '@workout-plan/core/workout/corrections'
import { fieldsOf } from '@workout-plan/core/workout/set-fields'
import { formatSet, listSets } from '@workout-plan/core/workout/summary'
import { useState } from 'react'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { SetSheet } from '@/components/player/set-sheet'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useLibrary } from '@/hooks/queries/use-library'
import { useChangeLog } from '@/hooks/queries/use-logs'
import { useGym } from '@/hooks/use-gym'
import { nowInstant } from '@/lib/dates'
import { askToConfirm } from '@/stores/dialog-store'

import type { SetLog, WorkoutLog } from '@workout-plan/core/workout/log-schema'
import type { ListedSet } from '@workout-plan/core/workout/summary'
import type { ReactElement } from 'react'

const PLAIN = { loadKind: 'external', equipment: 'bodyweight', perSide: false } as const

interface CorrectionProps {
  log: WorkoutLog
  listed: ListedSet
  onClose: () => void
}

function Correction({ log, listed, onClose }: CorrectionProps): ReactElement {
  const gym = useGym()
  const { set, index, label } = listed
  const exercise = useLibrary()?.get(set.exerciseId) ?? PLAIN
  const { mutate: changeLog } = useChangeLog()
  const replaceWith = (next?: SetLog): void =>
    changeLog(withSet(log, index, next, nowInstant()), { onSuccess: onClose })

  async function remove(): Promise<void> {
    const message = log.sets.length === 1 ? 'It is the only one, so the workout is deleted too.' : undefined
    if (await askToConfirm({ title: 'Remove this set?', message, confirmLabel: 'Remove set', danger: true }))
      replaceWith(undefined)
  }

  return (
    <SetSheet
      title={`${set.exerciseName}, ${label.toLowerCase()}`}
      fields={fieldsOf(exercise, set.durationSec !== undefined, gym)}
      values={valuesOfLogged(set)}
      unit={gym.unit}
      onSave={typed => replaceWith(correctedSet(set, typed, exercise.loadKind))}
      onRemove={() => void remove()}
      onClose={onClose}
    />
  )
}

interface LoggedSetsProps {
  log: WorkoutLog
  /** Asked when a set is tapped. */
  mayCorrect: () => boolean
}

export function LoggedSets({ log, mayCorrect }: LoggedSetsProps): ReactElement {
  const library = useLibrary()
  const { unit } = useGym()
  const [correcting, setCorrecting] = useState<ListedSet>()
  return (
    <>
      {listSets(log).map(({ exerciseId, exerciseName, sets }) => (
        <Card key={exerciseId} role="group" aria-label={exerciseName} style={{ gap: 0, paddingBottom: SPACE.sm }}>
          <Row gap="md" style={{ marginBottom: SPACE.xs }}>
            <ExerciseThumb exercise={library?.get(exerciseId)} size={36} />
            <Text role="heading" aria-level={2} weight="bold">{exerciseName}</Text>
          </Row>
          {sets.map(listed => (
            <Tappable
              key={listed.index}
              label={`Correct ${exerciseName} ${listed.label.toLowerCase()}: ${formatSet(listed.set, unit)}`}
              style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE.md }}
              onPress={() => mayCorrect() && setCorrecting(listed)}
            >
              <Text variant="small" color="secondary">{listed.label}</Text>
              <Stack grow>
                <Text weight="medium" tabular style={{ textAlign: 'right' }}>{formatSet(listed.set, unit)}</Text>
              </Stack>
              <Icon name="pencil" size={16} color="muted" />
            </Tappable>
          ))}
        </Card>
      ))}
      {correcting && <Correction log={log} listed={correcting} onClose={() => setCorrecting(undefined)} />}
    </>
  )
}
