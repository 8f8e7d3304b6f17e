import { lastEffortAtMs } from '@workout-plan/core/workout/finish'
import { nextEffort, tallyOf } from '@workout-plan/core/workout/progress'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { dateAndTime } from '@/lib/date-wording'
import { useWorkout } from '@/stores/workout-store'

import { RestBar } from './rest-bar'
import { UnseenRounds } from './unseen-rounds'
import { useWasLeft } from './use-was-left'

import type { Ending } from '@/hooks/use-end-workout'
import type { ReactElement } from 'react'

interface PlayerDockProps {
  onEnd: (ending: Ending) => void
}

function LeftWorkout({ onEnd }: PlayerDockProps): ReactElement {
  const lastMs = useWorkout(lastEffortAtMs)
  const hasSets = useWorkout(workout => Object.keys(workout.done).length + workout.unconfirmed.length > 0)
  return (
    <Card role="status" fill="warningTint" style={{ padding: SPACE.md, gap: SPACE.sm }}>
      <Text variant="small" weight="medium" maxScale={1.3}>
        {`You left this workout on ${dateAndTime(new Date(lastMs).toISOString())}. End it there, or carry on.`}
      </Text>
      <Button small label={hasSets ? 'Save it as of then' : 'End it'} onPress={() => onEnd('save')} />
    </Card>
  )
}

/** Sits below the list and not over it, so that it covers no set. */
export function PlayerDock({ onEnd }: PlayerDockProps): ReactElement {
  const timer = useWorkout(workout => workout.timer)
  const isLeft = useWasLeft()
  const isOver = useWorkout(workout => !nextEffort(workout) && tallyOf(workout).done > 0)
  return (
    <>
      <UnseenRounds />
      {isLeft && <LeftWorkout onEnd={onEnd} />}
      {timer && <RestBar timer={timer} />}
      {isOver && !timer && !isLeft && <Button label="Save workout" variant="success" onPress={() => onEnd('finish')} />}
    </>
  )
}
