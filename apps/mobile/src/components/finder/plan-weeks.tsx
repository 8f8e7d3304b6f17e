import { sessionsInWeek } from '@workout-plan/core/finder/summary'
import { WEEKDAYS } from '@workout-plan/core/plan/calendar'
import { phaseOfWeek } from '@workout-plan/core/plan/phases'
import { phaseSpans } from '@workout-plan/core/plan/progress'
import { Fragment, useState } from 'react'

import { DayCapsules } from '@/components/plan/day-capsules'
import { SESSION_ICONS } from '@/components/plan/session-kinds'
import { WeeklySetsChart } from '@/components/plan/weekly-sets-chart'
import { Card } from '@/components/ui/card'
import { Chip, ChipStrip } from '@/components/ui/chip'
import { Divider, Row, Stack } from '@/components/ui/layout'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'

import { SessionCard } from './session-card'

import type { DayCapsule } from '@/components/plan/day-capsules'
import type { ExerciseLibrary } from '@workout-plan/core/exercise/library'
import type { ActivePlan, ExpertPlan, PlanSession } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

function capsulesOf(sessions: readonly PlanSession[]): DayCapsule[] {
  return WEEKDAYS.map((_, day) => {
    const session = sessions.find(other => other.day === day)
    if (!session)
      return { paint: 'plain', spoken: 'rest' }
    const { kind, name } = session
    return { paint: kind === 'easy' ? 'tinted' : 'filled', icon: SESSION_ICONS[kind], spoken: name }
  })
}

export function PlanPhases({ plan }: { plan: ExpertPlan }): ReactElement | null {
  const spans = phaseSpans(plan)
  if (spans.length === 0)
    return null
  return (
    <>
      <SectionTitle title="How it progresses" />
      <Card>
        {spans.map(({ phase, weeks }, index) => (
          <Fragment key={phase.fromWeek}>
            {index > 0 && <Divider />}
            <Stack gap="none">
              <Row justify="space-between" wrap style={{ rowGap: 0 }}>
                <Text weight="bold">{phase.label}</Text>
                <Text variant="small" weight="medium" color="accent">{weeks}</Text>
              </Row>
              {phase.note && <Text variant="small" color="secondary">{phase.note}</Text>}
            </Stack>
          </Fragment>
        ))}
      </Card>
    </>
  )
}

interface PlanWeeksProps {
  plan: ExpertPlan
  library: ExerciseLibrary
  /** Where the user is, if this is their plan. */
  place?: Pick<ActivePlan, 'week' | 'doneSessionIds'>
}

/** One week at a time, with its phase applied. */
export function PlanWeeks({ plan, library, place }: PlanWeeksProps): ReactElement {
  const [chosen, setChosen] = useState<number>()
  const week = Math.min(chosen ?? place?.week ?? 1, plan.weeks)
  const sessions = sessionsInWeek(plan, week)
  const phase = phaseOfWeek(plan.phases, week)
  const isDone = ({ id }: PlanSession): boolean =>
    place !== undefined && (week < place.week || (week === place.week && place.doneSessionIds.includes(id)))
  return (
    <>
      <SectionTitle title={phase ? `Week ${week}: ${phase.label}` : `Week ${week}`} />
      <ChipStrip>
        {Array.from({ length: plan.weeks }, (_, index) => index + 1).map(number => (
          <Chip
            key={number}
            role="radio"
            label={`${number}`}
            aria-label={`Week ${number}`}
            selected={number === week}
            onPress={() => setChosen(number)}
          />
        ))}
      </ChipStrip>
      {sessions.every(session => session.day !== undefined) && (
        <DayCapsules label="The week at a glance" days={capsulesOf(sessions)} />
      )}
      {sessions.map(session => (
        <SessionCard key={session.id} session={session} library={library} done={isDone(session)} />
      ))}
      <SectionTitle title="Weekly sets by muscle" />
      <Card><WeeklySetsChart sessions={sessions} library={library} /></Card>
    </>
  )
}
