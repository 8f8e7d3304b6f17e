import { LIMITS } from '@workout-plan/core/model/limits'
import { formatWeight } from '@workout-plan/core/units/weight'
import { likelyReps } from '@workout-plan/core/workout/round-reps'
import { lastTimeOf, valuesOf } from '@workout-plan/core/workout/set-values'
import { refOf } from '@workout-plan/core/workout/workout'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useUnit } from '@/hooks/use-profile'
import { useTheme } from '@/hooks/use-theme'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { Place } from '@workout-plan/core/timer/places'
import type { ReactElement } from 'react'

const CHOICES = 5

const styles = StyleSheet.create({
  choice: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.lg },
})

interface RepPickerProps {
  round: EffortRef
  place: Place
  onMore: () => void
}

/** Ten seconds are too few for a keyboard, so the likely counts are one tap away. */
export function RepPicker({ round, place, onMore }: RepPickerProps): ReactElement {
  const { colors } = useTheme()
  const unit = useUnit()
  const workout = useWorkout(running => running)
  const { reps, loadKg } = valuesOf(workout, round)
  const lastReps = lastTimeOf(workout, round)?.reps
  const [middle, setMiddle] = useState(() => likelyReps(workout, round, place.item.workSec ?? 0))
  const lowest = Math.min(LIMITS.loggedReps.max - CHOICES + 1, Math.max(1, middle - 2))
  const counts = Array.from({ length: CHOICES }, (_, offset) => lowest + offset)
  if (reps !== undefined && !counts.includes(reps) && reps !== middle)
    setMiddle(reps)
  const weight = loadKg && formatWeight(loadKg, unit)
  const caption = ['Reps just now', lastReps !== undefined && `last time ${lastReps}`, weight]

  function choose(count: number): void {
    dispatchWorkout({ type: 'enter', ref: refOf(round), values: { reps: count === reps ? null : count } })
    // Choosing an end of the row brings the counts beyond it into reach.
    if (count === lowest || count === lowest + CHOICES - 1)
      setMiddle(count)
  }

  return (
    <Stack gap="xs">
      <Text weight="medium" maxScale={1} numberOfLines={1}>{caption.filter(Boolean).join(' · ')}</Text>
      <Row gap="xs">
        {counts.map(count => (
          <Tappable
            key={count}
            role="checkbox"
            aria-checked={count === reps}
            label={`${count} reps`}
            style={[styles.choice, { backgroundColor: count === reps ? colors.text : colors.input }]}
            onPress={() => choose(count)}
          >
            <Text variant="heading" color={count === reps ? 'card' : 'text'} maxScale={1} tabular>{count}</Text>
          </Tappable>
        ))}
        <IconButton icon="create-outline" label="Type reps and weight" onPress={onMore} />
      </Row>
    </Stack>
  )
}
