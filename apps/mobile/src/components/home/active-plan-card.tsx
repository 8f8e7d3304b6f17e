import { useNavigation } from '@react-navigation/native'
import { currentPhase, planName, sessionsThisWeek } from '@workout-plan/core/plan/active-plan'
import { progressOf } from '@workout-plan/core/plan/progress'
import { useState } from 'react'

import { SESSION_ICONS } from '@/components/plan/session-kinds'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { deferred } from '@/components/ui/deferred'
import { Divider, Row } from '@/components/ui/layout'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { useReadyToStart } from '@/hooks/use-briefings'
import { usePlanLock } from '@/hooks/use-plan-lock'
import { usePlanMenu } from '@/hooks/use-plan-menu'
import { useStartSession } from '@/hooks/use-start-session'
import { choose } from '@/stores/dialog-store'
import { useWorkoutStore } from '@/stores/workout-store'

import { NextSession } from './next-session'

import type { ActivePlan, PlanSession } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const FreeAlternative = deferred(async () => (await import('@/components/finder/free-alternative')).FreeAlternative)

function chooseSession(active: ActivePlan): Promise<string | undefined> {
  return choose({
    title: `Sessions of week ${active.week}`,
    options: active.snapshot.sessions.map(({ id, name, kind }) => active.doneSessionIds.includes(id)
      ? { value: id, label: name, icon: 'checkmark-circle', hint: 'Done this week' }
      : { value: id, label: name, icon: SESSION_ICONS[kind] }),
  })
}

interface ActivePlanCardProps {
  active: ActivePlan
  next: PlanSession
  /** When the next session is suggested, in words. */
  due?: string
}

/** Give it a key that changes with the plan's progress, so that a choice of session lasts for one workout. */
export function ActivePlanCard({ active, next, due }: ActivePlanCardProps): ReactElement {
  const navigation = useNavigation()
  const { locked, trialLeft } = usePlanLock(active)
  const start = useStartSession()
  const openMenu = usePlanMenu(active)
  const [chosenId, setChosenId] = useState<string>()
  const sessions = sessionsThisWeek(active)
  const session = sessions.find(({ id }) => id === chosenId) ?? next
  useReadyToStart(session.items)
  const verb = useWorkoutStore(({ workout }) =>
    workout?.planId === active.snapshot.id && workout.sessionId === session.id ? 'Resume' : 'Start')
  const { done, total, place } = progressOf(active)
  const phase = currentPhase(active)
  const openPlan = (): void =>
    navigation.navigate(active.source === 'own' ? 'OwnPlan' : 'PlanDetail', { planId: active.snapshot.id })
  return (
    <>
      <Card testID="active-plan">
        <Row align="flex-start">
          <Tappable label={`${planName(active.snapshot)}, ${place}`} onPress={openPlan} style={{ flex: 1 }}>
            <Text testID="active-plan-name" variant="large" weight="bold">{planName(active.snapshot)}</Text>
            <Text variant="small" color="secondary" tabular>{place}</Text>
          </Tappable>
          <IconButton
            label="Plan options"
            icon="ellipsis-horizontal"
            onPress={() => openMenu(session)}
            style={{ marginRight: -8 }}
          />
        </Row>
        <ProgressBar label="Sessions done" value={done} max={total} />
        <Divider />
        <NextSession
          session={session}
          caption={session.id === next.id ? ['Next session', due].filter(Boolean).join(' · ') : 'Your choice'}
          onChange={sessions.length > 1
            ? () => void chooseSession(active).then(id => setChosenId(id ?? chosenId))
            : undefined}
        />
        {locked && <Text variant="small" color="warning">This plan needs Premium. Your progress is kept.</Text>}
        <Button
          label={verb}
          aria-label={`${verb} ${session.name}`}
          icon={locked ? 'lock-closed' : 'play'}
          onPress={() => start(active, session)}
        />
        {trialLeft && <Text variant="small" color="warning">{`${trialLeft}. Then this plan needs Premium.`}</Text>}
        {phase && (
          <Text variant="small" color="secondary">
            <Text variant="small" weight="medium">{phase.note ? `${phase.label}. ` : phase.label}</Text>
            {phase.note}
          </Text>
        )}
      </Card>
      {locked && active.source === 'catalogue' && <FreeAlternative to={active.snapshot} />}
    </>
  )
}
