import { useNavigation } from '@react-navigation/native'
import { exerciseName } from '@workout-plan/core/exercise/library'
import { WEEKDAYS } from '@workout-plan/core/plan/calendar'
import { sessionOutline } from '@workout-plan/core/plan/outline'
import { describeItem, sectionsOf } from '@workout-plan/core/plan/sections'
import { useState } from 'react'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { RhythmStrip } from '@/components/methods/rhythm-strip'
import { SESSION_ICONS } from '@/components/plan/session-kinds'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Divider, Row, Stack } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'

import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { PlanSession } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

interface SessionProps {
  session: PlanSession
  library: ExerciseLibrary
}

function SessionExercises({ session, library }: SessionProps): ReactElement[] {
  const navigation = useNavigation()
  return sectionsOf(session.items).map(({ title, items }) => (
    <Stack key={items[0]?.id} gap="none">
      <Text variant="caption" weight="medium" color="accent">{title}</Text>
      {items[0]?.role === 'main' && items[0].block && items[0].workSec !== undefined && (
        <Stack style={{ marginVertical: 8 }}><RhythmStrip items={items} height={20} /></Stack>
      )}
      {items.map(item => (
        <ListRow
          key={item.id}
          label={exerciseName(library, item.exerciseId)}
          hint={describeItem(item, library)}
          leading={<ExerciseThumb exercise={library.get(item.exerciseId)} size={40} />}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: item.exerciseId })}
        />
      ))}
    </Stack>
  ))
}

/** A day's row, which opens into its exercises. */
export function SessionCard({ session, library, done }: SessionProps & { done: boolean }): ReactElement {
  const [open, setOpen] = useState(false)
  const weekday = session.day === undefined ? undefined : WEEKDAYS[session.day]?.slice(0, 3)
  const outline = [done ? 'Done' : weekday, sessionOutline(session, library)].filter(Boolean).join(' · ')
  return (
    <Card>
      <Tappable label={`${session.name}, ${outline}`} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row gap="md">
          {done
            ? <Icon name="checkmark-circle" size={22} color="success" />
            : <Icon name={SESSION_ICONS[session.kind]} size={22} color="secondary" />}
          <Stack gap="none" grow>
            <Text weight="bold">{session.name}</Text>
            <Text variant="small" color="secondary">{outline}</Text>
          </Stack>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
      </Tappable>
      {open && <Divider />}
      {open && <SessionExercises session={session} library={library} />}
    </Card>
  )
}
