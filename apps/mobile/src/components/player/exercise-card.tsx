import { LIMITS } from '@workout-plan/core/model/limits'
import { formatDuration } from '@workout-plan/core/units/duration'
import { firstOpenOf, isDone, roundsOfSet } from '@workout-plan/core/workout/progress'
import { warmUpFor } from '@workout-plan/core/workout/rearrange'
import { fieldsOf } from '@workout-plan/core/workout/set-fields'
import { exerciseOf } from '@workout-plan/core/workout/workout'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { TierGuide } from '@/components/methods/tier-guide'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useTrainingSettings } from '@/hooks/queries/use-training-settings'
import { SCROLL_STYLES } from '@/lib/scroll-styles'
import { showPlayerSheet } from '@/stores/player-view-store'
import { dispatchWorkout, runningWorkout, useWorkout } from '@/stores/workout-store'

import { ExerciseHeader } from './exercise-header'
import { LoadAdvice } from './load-advice'
import { SetHeadings } from './set-grid'
import { SetRow } from './set-row'
import { tickOff } from './tick-off'
import { TimedSetRow } from './timed-set-row'

import type { Gym } from '@workout-plan/core/load/weight-steps'
import type { WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, paddingHorizontal: SPACE.xs, gap: SPACE.sm },
  inset: { paddingHorizontal: SPACE.sm },
  sets: { gap: 2 },
  action: { paddingHorizontal: SPACE.sm },
})

interface ExerciseCardProps {
  item: WorkoutItem
  gym: Gym
  seat?: string
}

function logPacedSet(item: WorkoutItem, reps: number, gym: Gym): void {
  const workout = runningWorkout()
  const ref = workout && firstOpenOf(workout, item)
  if (ref && dispatchWorkout({ type: 'enter', ref, values: { reps } }))
    tickOff([ref], gym.unit)
}

function CardActions({ item, gym, name }: ExerciseCardProps & { name: string }): ReactElement {
  const itemId = item.id
  const offersWarmUp = useWorkout(workout => warmUpFor(workout, item, gym).length > 0)
  const pill = { small: true, variant: 'ghost', style: styles.action } as const
  const rest = item.restSec > 0 ? formatDuration(item.restSec) : 'No rest'

  function addWarmUp(): void {
    const workout = runningWorkout()
    dispatchWorkout({ type: 'addWarmUp', itemId, sets: workout ? warmUpFor(workout, item, gym) : [] })
  }

  return (
    <Row gap="none" justify="space-between" wrap>
      <Button
        {...pill}
        icon="add"
        label="Add set"
        aria-label={`Add set to ${name}`}
        disabled={item.sets >= LIMITS.sets.max}
        onPress={() => dispatchWorkout({ type: 'addSet', itemId })}
      />
      {offersWarmUp && (
        <Button {...pill} icon="flame-outline" label="Warm up" aria-label={`Warm up for ${name}`} onPress={addWarmUp} />
      )}
      <Button
        {...pill}
        icon="timer-outline"
        label={rest}
        aria-label={`Rest for ${name}: ${rest}`}
        onPress={() => showPlayerSheet({ kind: 'rest', itemId })}
      />
    </Row>
  )
}

export function ExerciseCard({ item, gym, seat }: ExerciseCardProps): ReactElement {
  const exercise = useWorkout(workout => exerciseOf(workout, item))
  const ownNote = useTrainingSettings()?.exerciseNotes[exercise.id]
  const setIndexes = useWorkout(useShallow(workout => Array.from({ length: item.sets }, (_, setIndex) => setIndex)
    .filter(setIndex => !item.skipped || roundsOfSet(item, setIndex).some(ref => isDone(workout, ref)))))
  const isTimed = item.workSec !== undefined
  const SetOfItem = isTimed ? TimedSetRow : SetRow
  const name = item.leadsUpTo ? `${exercise.name} warm-up` : exercise.name
  return (
    <Card role="group" aria-label={name} style={[styles.card, SCROLL_STYLES.skippedOutOfSight]}>
      <ExerciseHeader item={item} exercise={exercise} gym={gym} seat={seat} />
      {!item.skipped && !item.leadsUpTo && (
        <>
          {!!item.note && <Text variant="small" color="secondary" style={styles.inset}>{item.note}</Text>}
          {!!ownNote && <Text variant="small" weight="medium" style={styles.inset}>{`Your note: ${ownNote}`}</Text>}
          {item.tier && (
            <View style={styles.inset}><TierGuide item={item} onCounted={reps => logPacedSet(item, reps, gym)} /></View>
          )}
          <LoadAdvice item={item} gym={gym} />
        </>
      )}
      <View key={exercise.id} style={styles.sets}>
        {!isTimed && setIndexes.length > 0 && <SetHeadings fields={fieldsOf(exercise, false, gym)} />}
        {setIndexes.map(setIndex => <SetOfItem key={setIndex} item={item} setIndex={setIndex} gym={gym} />)}
        {item.skipped
          ? (
              <Button
                small
                variant="link"
                label="Bring it back"
                aria-label={`Bring back ${name}`}
                onPress={() => dispatchWorkout({ type: 'skip', itemId: item.id, skipped: false })}
              />
            )
          : <CardActions item={item} gym={gym} name={name} />}
      </View>
    </Card>
  )
}
