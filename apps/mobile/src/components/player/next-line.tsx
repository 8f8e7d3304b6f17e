import { nextEffort } from '@workout-plan/core/workout/progress'
import { effortInWords } from '@workout-plan/core/workout/wording'
import { useShallow } from 'zustand/react/shallow'

import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { useUnit } from '@/hooks/use-profile'
import { useWorkout } from '@/stores/workout-store'

import type { ColorName } from '@/config/tokens'
import type { ReactElement } from 'react'

const TARGET = { flexShrink: 0, maxWidth: '50%' } as const

/** Says what comes next on one line. A long name gives way to the weight and reps. */
export function NextLine({ color, withTarget }: { color: ColorName, withTarget?: boolean }): ReactElement {
  const unit = useUnit()
  const next = useWorkout(useShallow((workout) => {
    const effort = nextEffort(workout)
    return effort && effortInWords(workout, effort, unit)
  }))
  const line = { variant: 'small', maxScale: 1.2, numberOfLines: 1 } as const
  return (
    <Row justify="space-between">
      <Text {...line} color={color}>{next ? `Next: ${next.name}` : 'Ready to finish'}</Text>
      {withTarget && next && <Text {...line} weight="medium" style={TARGET}>{next.target}</Text>}
    </Row>
  )
}
