import { countOf } from '@workout-plan/core/model/labels'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import type { ReactElement } from 'react'

/** Asks about the rounds that ended while the app was suspended or dead. */
export function UnseenRounds(): ReactElement | null {
  const count = useWorkout(workout => workout.unconfirmed.length)
  if (count === 0)
    return null
  const settle = (done: boolean): void => void dispatchWorkout({ type: 'settleRounds', done })
  const them = count === 1 ? 'it' : 'them'
  return (
    <Card role="status" fill="warningTint" style={{ padding: SPACE.md, gap: SPACE.sm }}>
      <Text variant="small" weight="medium" maxScale={1.3}>
        {`${countOf(count, 'round')} passed while you were away`}
      </Text>
      <Row>
        <Button label={`Leave ${them} out`} variant="secondary" small grow onPress={() => settle(false)} />
        <Button label={`I did ${them}`} small grow onPress={() => settle(true)} />
      </Row>
    </Card>
  )
}
