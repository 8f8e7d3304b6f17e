import { EFFORT_WORDS } from '@workout-plan/core/methods/presets'
import { HATFIELD_TIER_LABELS } from '@workout-plan/core/model/labels'
import { formatTarget } from '@workout-plan/core/plan/item-target'
import { differenceFromPlan } from '@workout-plan/core/workout/plan-changes'
import { StyleSheet } from 'react-native'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { showPlayerSheet } from '@/stores/player-view-store'
import { useWorkout } from '@/stores/workout-store'

import { openExerciseMenu } from './exercise-menu'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Gym } from '@workout-plan/core/load/weight-steps'
import type { WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.sm },
})

function subtitleOf(item: WorkoutItem, exercise: Exercise): string {
  if (item.skipped)
    return 'Skipped today'
  if (item.leadsUpTo)
    return 'Warm-up sets'
  const sides = exercise.perSide ? (item.workSec === undefined ? ' each side' : ', switch sides halfway') : ''
  return [
    item.tier && HATFIELD_TIER_LABELS[item.tier],
    formatTarget(item) + sides,
    item.effort && EFFORT_WORDS[item.effort],
  ].filter(Boolean).join(' · ')
}

interface ExerciseHeaderProps {
  item: WorkoutItem
  exercise: Exercise
  gym: Gym
  /** Its place in a group that takes turns, such as "A2". */
  seat?: string
}

export function ExerciseHeader({ item, exercise, gym, seat }: ExerciseHeaderProps): ReactElement {
  const { largeText } = useTheme()
  const difference = useWorkout(workout => differenceFromPlan(workout, item))
  const subtitle = subtitleOf(item, exercise)
  return (
    <Row gap="none">
      <Tappable
        label={`How to do ${exercise.name}. ${subtitle}`}
        style={styles.title}
        onPress={() => showPlayerSheet({ kind: 'guide', itemId: item.id })}
      >
        {!largeText && <ExerciseThumb exercise={exercise} />}
        <Stack gap="none" grow>
          <Text weight="bold" color={item.skipped ? 'muted' : 'text'} maxScale={1.6}>
            {seat && <Text weight="bold" color="accent" maxScale={1.6}>{`${seat}  `}</Text>}
            {exercise.name}
          </Text>
          <Text variant="small" color="secondary">{subtitle}</Text>
          {difference && <Text variant="caption" weight="medium" color="warning">{difference}</Text>}
        </Stack>
      </Tappable>
      {!item.skipped && (
        <IconButton
          label={`Change ${exercise.name}${item.leadsUpTo ? ' warm-up' : ''}`}
          icon="ellipsis-horizontal"
          onPress={() => void openExerciseMenu(item, gym)}
        />
      )}
    </Row>
  )
}
