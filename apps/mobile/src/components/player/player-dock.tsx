import { lastEffortAtMs, wasLeft } from '@workout-plan/core/workout/finish'
import { nextEffort, tallyOf } from '@workout-plan/core/workout/progress'
import { format } from 'date-fns/format'
import { useDeferredValue } from 'react'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useWallClock } from '@/hooks/use-wall-clock'
import { useWorkout } from '@/stores/workout-store'

import { RestBar } from './rest-bar'
import { UnseenRounds } from './unseen-rounds'

import type { Ending } from '@/hooks/use-end-workout'
import type { ReactElement } from 'react'

interface PlayerDockProps {
  onEnd: (ending: Ending) => void
}

function LeftWorkout({ onEnd }: PlayerDockProps): ReactElement | null {
  const lastMs = useWorkout(lastEffortAtMs)
  const hasSets = useWorkout(workout => Object.keys(workout.done).length + workout.unconfirmed.length > 0)
  if (!useWallClock(wallMs => wasLeft(lastMs, wallMs)))
    return null
  return (
    <Card role="status" fill="warningTint" style={{ padding: SPACE.md, gap: SPACE.sm }}>
      <Text variant="small" weight="medium" maxScale={1.3}>
        {`You left this workout on ${format(lastMs, 'EEEE d MMMM')}. End it there, or carry on with the next set.`}
      </Text>
      <Row>
        <Button
          small
          grow
          label={hasSets ? `Save as of ${format(lastMs, 'HH:mm')}` : 'End it'}
          onPress={() => onEnd('save')}
        />
      </Row>
    </Card>
  )
}

/** Sits below the list and not over it, so that it covers no set. It follows a tick by a frame. */
export function PlayerDock({ onEnd }: PlayerDockProps): ReactElement {
  const timer = useDeferredValue(useWorkout(workout => workout.timer))
  const isOver = useDeferredValue(useWorkout(workout => !nextEffort(workout) && tallyOf(workout).done > 0))
  return (
    <>
      <UnseenRounds />
      <LeftWorkout onEnd={onEnd} />
      {timer && <RestBar timer={timer} />}
      {isOver && !timer && <Button label="Save workout" variant="success" onPress={() => onEnd('finish')} />}
    </>
  )
}
