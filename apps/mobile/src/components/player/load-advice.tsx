import { adviseLoad } from '@workout-plan/core/load/advice'
import { formatWeight } from '@workout-plan/core/units/weight'
import { firstOpenOf } from '@workout-plan/core/workout/progress'
import { valuesOf } from '@workout-plan/core/workout/set-values'
import { exerciseOf, historyOf } from '@workout-plan/core/workout/workout'
import { StyleSheet } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import type { Gym } from '@workout-plan/core/load/weight-steps'
import type { WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  plain: { paddingHorizontal: SPACE.sm },
  offer: { minHeight: TOUCH_SIZE, marginHorizontal: SPACE.xs, paddingLeft: SPACE.md, borderRadius: RADIUS.lg },
  text: { flex: 1, paddingVertical: SPACE.sm },
  taken: { width: TOUCH_SIZE + SPACE.lg },
})

/** Says what to lift and why. A weight on offer changes nothing until it is taken. */
export function LoadAdvice({ item, gym }: { item: WorkoutItem, gym: Gym }): ReactElement | null {
  const { colors } = useTheme()
  const lift = useWorkout(useShallow((workout) => {
    const { localDate, loadPct } = workout
    return { exercise: exerciseOf(workout, item), history: historyOf(workout, item), localDate, loadPct }
  }))
  const advice = adviseLoad({ ...lift, item, gym })
  const loadKg = advice?.loadKg
  const state = useWorkout((workout) => {
    const open = loadKg === undefined ? undefined : firstOpenOf(workout, item)
    return open && (valuesOf(workout, open).loadKg === loadKg ? 'taken' : 'offered')
  })
  if (!advice)
    return null
  if (loadKg === undefined)
    return <Text variant="small" color="secondary" style={styles.plain}>{advice.text}</Text>
  return (
    <Row gap="none" style={[styles.offer, { backgroundColor: colors.accentTint }]}>
      <Text variant="small" style={styles.text}>{advice.text}</Text>
      {state === 'offered'
        ? (
            <Button
              small
              variant="link"
              label="Use"
              aria-label={`Use ${formatWeight(loadKg, gym.unit)} for ${lift.exercise.name}`}
              onPress={() => dispatchWorkout({ type: 'useLoad', itemId: item.id, loadKg })}
            />
          )
        : <Row justify="center" style={styles.taken}>{state && <Icon name="checkmark" color="accent" />}</Row>}
    </Row>
  )
}
