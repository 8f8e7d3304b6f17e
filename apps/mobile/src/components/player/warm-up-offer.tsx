import { firstOpenOf, nextEffort, tallyOfItems } from '@workout-plan/core/workout/progress'
import { exerciseOf } from '@workout-plan/core/workout/workout'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useWorkout } from '@/stores/workout-store'

import { ExerciseCard } from './exercise-card'
import { startRun } from './start-run'

import type { Gym } from '@workout-plan/core/load/weight-steps'
import type { WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
})

/** The opening warm-up, folded to one line so that the first lift stays on the screen. */
export function WarmUpOffer({ items, gym }: { items: readonly WorkoutItem[], gym: Gym }): ReactElement {
  const [unfolded, setUnfolded] = useState(false)
  const { names, done, total, isUnderWay } = useWorkout(useShallow(workout => ({
    ...tallyOfItems(workout, items),
    names: items.map(item => exerciseOf(workout, item).name).join(', '),
    isUnderWay: items.some(item => item.id === nextEffort(workout)?.itemId),
  })))
  const first = useWorkout(useShallow(workout => items[0]?.workSec ? firstOpenOf(workout, items[0]) : undefined))
  const showsSets = unfolded || isUnderWay
  return (
    <>
      <Card style={styles.card}>
        <Row>
          <Tappable
            label={`Warm-up, optional: ${names}`}
            aria-expanded={showsSets}
            style={styles.summary}
            onPress={() => setUnfolded(!unfolded)}
          >
            <Icon name={showsSets ? 'chevron-down' : 'chevron-forward'} size={18} color="muted" />
            <Stack gap="none" grow>
              <Text weight="bold" maxScale={1.4}>Warm-up</Text>
              <Text variant="small" color="secondary" numberOfLines={1}>{names}</Text>
            </Stack>
            {done > 0 && done === total && <Icon name="checkmark-circle" size={28} color="success" />}
          </Tappable>
          {first && !showsSets && (
            <Button small label="Start" aria-label="Start warm-up" onPress={() => startRun(first)} />
          )}
        </Row>
      </Card>
      {showsSets && items.map(item => <ExerciseCard key={item.id} item={item} gym={gym} />)}
    </>
  )
}
