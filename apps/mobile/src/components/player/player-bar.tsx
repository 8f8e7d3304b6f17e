import { tallyOf } from '@workout-plan/core/workout/progress'
import { useShallow } from 'zustand/react/shallow'

import { Button, IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useWorkout } from '@/stores/workout-store'

import { Elapsed } from './elapsed'

import type { ReactElement } from 'react'

const DETAIL = { variant: 'small', color: 'secondary', maxScale: 1.15, numberOfLines: 1 } as const

export function PlayerBar({ onMinimise, onFinish }: { onMinimise: () => void, onFinish: () => void }): ReactElement {
  const name = useWorkout(workout => workout.sessionName)
  const { done, total } = useWorkout(useShallow(tallyOf))
  return (
    <Stack gap="sm">
      <Row gap="md">
        <IconButton label="Minimise" icon="chevron-down" variant="secondary" onPress={onMinimise} />
        <Stack gap="none" grow>
          <Text role="heading" aria-level={1} variant="large" weight="bold" maxScale={1.15} numberOfLines={1}>
            {name}
          </Text>
          <Row gap="xs">
            <Elapsed {...DETAIL} style={{ flexShrink: 0 }} />
            <Text {...DETAIL} tabular>{`· ${done} of ${total}`}</Text>
          </Row>
        </Stack>
        <Button small label="Finish" onPress={onFinish} />
      </Row>
      <ProgressBar label="Sets done" value={done} max={total} />
    </Stack>
  )
}
