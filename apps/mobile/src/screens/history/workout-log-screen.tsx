import { NO_PLAN_ID } from '@workout-plan/core/model/vocabulary'

import { FreshSummary } from '@/components/history/fresh-summary'
import { LogTotals } from '@/components/history/log-totals'
import { LoggedSets } from '@/components/history/logged-sets'
import { Badge } from '@/components/ui/badge'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Skeleton } from '@/components/ui/skeleton'
import { Text } from '@/components/ui/text'
import { useChangeLog, useLog } from '@/hooks/queries/use-logs'
import { useAccess } from '@/hooks/use-access'
import { longDate } from '@/lib/date-wording'
import { nowInstant } from '@/lib/dates'
import { askToConfirm } from '@/stores/dialog-store'
import { useWorkoutStore } from '@/stores/workout-store'

import type { ScreenProps } from '@/navigation/routes'
import type { WorkoutLog } from '@workout-plan/core/workout/log-schema'
import type { ReactElement } from 'react'

function Caption({ log, withName }: { log: WorkoutLog, withName: boolean }): ReactElement {
  const parts = [withName && log.sessionName, log.planId !== NO_PLAN_ID && log.planName, longDate(log.localDate)]
  return (
    <Row wrap>
      <Text color="secondary">{parts.filter(Boolean).join(' · ')}</Text>
      {log.status === 'partial' && <Badge label="Partial" tone="warning" />}
    </Row>
  )
}

/** A saved workout. Straight after Finish it is the summary, where every tier can mend a slip. */
export function WorkoutLogScreen({ navigation, route }: ScreenProps<'WorkoutLog'>): ReactElement {
  const { logId, fresh } = route.params
  const log = useLog(logId)
  const finished = useWorkoutStore(({ ended }) => fresh && ended?.id === logId ? ended : undefined)
  const { demand } = useAccess()
  const { mutate: changeLog } = useChangeLog()

  async function remove(doomed: WorkoutLog): Promise<void> {
    const question = { title: 'Delete this workout?', message: 'Its sets leave your history and your charts.' }
    if (!demand({ to: 'changeLog' }) || !await askToConfirm({ ...question, confirmLabel: 'Delete', danger: true }))
      return
    const at = nowInstant()
    changeLog({ ...doomed, updatedAt: at, deletedAt: at }, { onSuccess: () => navigation.goBack() })
  }

  if (!log) {
    return (
      <Screen back>
        {log === undefined
          ? <Skeleton heights={[40, 80, 200]} />
          : <EmptyState icon="time-outline" title="This workout is not in your history" hint="It may be deleted." />}
      </Screen>
    )
  }
  const frame = finished
    ? { title: 'Workout saved', footer: <Button label="Done" onPress={() => navigation.popTo('Home')} /> }
    : {
        title: log.sessionName,
        back: true,
        actions: <IconButton label="Delete workout" icon="trash-outline" onPress={() => void remove(log)} />,
      }
  return (
    <Screen {...frame}>
      <Caption log={log} withName={finished !== undefined} />
      <LogTotals log={log} />
      {finished && <FreshSummary workout={finished} log={log} />}
      <LoggedSets log={log} mayCorrect={() => finished !== undefined || demand({ to: 'changeLog' })} />
    </Screen>
  )
}
