import { exerciseName } from '@workout-plan/core/exercise/library'
import { mainExerciseIds, sessionOutline } from '@workout-plan/core/plan/outline'

import { Button } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useLibrary } from '@/hooks/queries/use-library'

import type { PlanSession } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

interface NextSessionProps {
  session: PlanSession
  caption: string
  /** Missing where the plan has one session. */
  onChange?: () => void
}

export function NextSession({ session, caption, onChange }: NextSessionProps): ReactElement {
  const library = useLibrary()
  const names = library && mainExerciseIds(session).map(id => exerciseName(library, id)).join(', ')
  return (
    <Stack gap="xs">
      <Row justify="space-between" wrap>
        <Stack gap="none" grow style={{ minWidth: '55%' }}>
          <Text variant="caption" weight="medium" color="accent">{caption}</Text>
          <Text testID="next-session" variant="heading">{session.name}</Text>
        </Stack>
        {onChange && <Button small variant="secondary" label="Change" aria-label="Change session" onPress={onChange} />}
      </Row>
      <Text variant="small" weight="medium">{library ? sessionOutline(session, library) : ' '}</Text>
      <Text variant="small" color="secondary" numberOfLines={2} style={{ minHeight: 40 }}>{names}</Text>
    </Stack>
  )
}
