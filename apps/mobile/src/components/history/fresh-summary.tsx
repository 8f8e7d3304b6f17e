import { nextSession } from '@workout-plan/core/plan/active-plan'
import { gainsOf } from '@workout-plan/core/workout/summary'
import { historyOf } from '@workout-plan/core/workout/workout'

import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useActivePlan } from '@/hooks/queries/use-active-plan'
import { useUnit } from '@/hooks/use-profile'

import { PlanTakeOver } from './plan-take-over'

import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'
import type { Workout } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

function UpNext({ planId }: { planId: string }): ReactElement | null {
  const active = useActivePlan()
  if (active?.snapshot.id !== planId)
    return null
  const next = nextSession(active)
  return (
    <Card>
      <Stack gap="none">
        <Text variant="small" color="secondary">{next ? `Up next, week ${active.week}` : 'Your plan'}</Text>
        <Text variant="large">{next?.name ?? 'That was the last session. Well done!'}</Text>
      </Stack>
    </Card>
  )
}

/** What is shown only straight after a workout: its bests, the next session, and today's changes to the plan. */
export function FreshSummary({ workout, log }: { workout: Workout, log: WorkoutLog }): ReactElement {
  const gains = gainsOf(log, exerciseId => historyOf(workout, { exerciseId }), useUnit())
  return (
    <>
      {gains.length > 0 && (
        <Card fill="successTint">
          {gains.map(({ exerciseId, exerciseName, text }) => (
            <Row key={exerciseId} gap="md">
              <Icon name="trophy" size={24} color="success" />
              <Stack gap="none" grow>
                <Text weight="bold">{exerciseName}</Text>
                <Text variant="small">{text}</Text>
              </Stack>
            </Row>
          ))}
        </Card>
      )}
      <PlanTakeOver workout={workout} />
      <UpNext planId={workout.planId} />
    </>
  )
}
