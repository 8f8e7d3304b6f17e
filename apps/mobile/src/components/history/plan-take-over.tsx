import { NO_PLAN_ID } from '@workout-plan/core/model/vocabulary'
import { planChangesOf, takeOver } from '@workout-plan/core/workout/plan-changes'
import { useState } from 'react'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Stack } from '@/components/ui/layout'
import { SwitchRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useSaveUserPlan, useUserPlans } from '@/hooks/queries/use-user-plans'
import { useAccess } from '@/hooks/use-access'
import { nowInstant } from '@/lib/dates'

import type { Workout } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

function Notice({ text }: { text: string }): ReactElement {
  return <Card><Text role="status" variant="small" color="secondary">{text}</Text></Card>
}

/** Today's changes reach the plan only from here, one by one. */
export function PlanTakeOver({ workout }: { workout: Workout }): ReactElement | null {
  const plans = useUserPlans()
  const { allows } = useAccess()
  const { mutate: savePlan, isPending, isSuccess } = useSaveUserPlan()
  const changes = planChangesOf(workout)
  // Skipping an exercise once is rarely a wish to lose it.
  const [declined, setDeclined] = useState(() => changes.filter(change => change.removes).map(change => change.id))
  if (changes.length === 0 || !plans || workout.planId === NO_PLAN_ID)
    return null
  const plan = plans.find(({ id }) => id === workout.planId)
  const mayEdit = allows({ to: 'useOwnPlan', planId: workout.planId, plans })
  if (!mayEdit || !plan?.sessions.some(({ id }) => id === workout.sessionId))
    return <Notice text="Your changes were for today only. The plan is as it was." />
  if (isSuccess)
    return <Notice text={`${plan.name} is updated.`} />
  const chosen = changes.filter(({ id }) => !declined.includes(id))
  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" aria-level={2} variant="large">Keep today’s changes?</Text>
        <Text variant="small" color="secondary">{`${plan.name} stays as it was unless you update it.`}</Text>
        {changes.map(({ id, label }) => (
          <SwitchRow
            key={id}
            label={label}
            value={!declined.includes(id)}
            onChange={keeps => setDeclined(keeps ? declined.filter(other => other !== id) : [...declined, id])}
          />
        ))}
      </Stack>
      <Button
        label="Update plan"
        variant="secondary"
        busy={isPending}
        disabled={chosen.length === 0}
        onPress={() => savePlan(takeOver(plan, workout.sessionId, chosen, nowInstant()))}
      />
    </Card>
  )
}
