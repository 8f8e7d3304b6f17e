import { effortKey } from '@workout-plan/core/timeline/steps'
import { isIntervalRun } from '@workout-plan/core/timer/reading'
import { isDone, roundsOfSet } from '@workout-plan/core/workout/progress'
import { loadField } from '@workout-plan/core/workout/set-fields'
import { lastTimeOf, valuesOf } from '@workout-plan/core/workout/set-values'
import { describeLastTime, formatRounds, formatValues, nameOfSet } from '@workout-plan/core/workout/wording'
import { exerciseOf } from '@workout-plan/core/workout/workout'
import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'

import { GetReadyChoice } from '@/components/methods/get-ready-choice'
import { Button, IconButton } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { FieldError } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { showPlayerSheet } from '@/stores/player-view-store'
import { dispatchWorkout, useWorkout } from '@/stores/workout-store'

import { grid, SetInput, SetSteppers, SetTick } from './set-grid'
import { SetLead } from './set-lead'
import { startRun } from './start-run'
import { tickOff } from './tick-off'
import { useAttention } from './use-attention'
import { useSetInputs } from './use-set-inputs'

import type { SetRowProps } from './set-row'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { Unit } from '@workout-plan/core/model/vocabulary'
import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { SetLog } from '@workout-plan/core/workout/log-schema'
import type { Workout, WorkoutItem } from '@workout-plan/core/workout/workout'
import type { ReactElement } from 'react'

function LoggedRound({ round, setName, unit }: { round: EffortRef, setName: string, unit: Unit }): ReactElement | null {
  const text = useWorkout((workout) => {
    const logged = workout.done[effortKey(round)]
    return logged && formatValues(logged, exerciseOf(workout, logged), unit)
  })
  if (!text)
    return null
  return (
    <Chip
      role="button"
      label={text}
      aria-label={`Correct ${setName} round ${round.round + 1}: ${text}`}
      onPress={() => showPlayerSheet({ kind: 'round', ref: round })}
    />
  )
}

function StartTimer({ label, onPress }: { label: string, onPress: () => void }): ReactElement | null {
  if (useWorkout(({ timer }) => timer !== undefined && isIntervalRun(timer)))
    return null
  return (
    <Stack gap="xs" style={{ paddingHorizontal: SPACE.xs }}>
      <Button prompt label="Start timer" aria-label={label} icon="play" onPress={onPress} />
      <GetReadyChoice />
    </Stack>
  )
}

interface TimedSet {
  exercise: Exercise
  doneCount: number
  /** The first round that is not done. */
  openAt: number
  loadKg: number | undefined
  progress: string
  lastTime: SetLog | undefined
}

function readTimedSet(workout: Workout, item: WorkoutItem, setIndex: number): TimedSet {
  const rounds = roundsOfSet(item, setIndex)
  const open = rounds.filter(round => !isDone(workout, round))
  const doneCount = rounds.length - open.length
  const upcoming = open[0] ?? { itemId: item.id, setIndex, round: 0 }
  return {
    exercise: exerciseOf(workout, item),
    doneCount,
    openAt: upcoming.round,
    loadKg: valuesOf(workout, upcoming).loadKg,
    progress: doneCount > 0 && open.length > 0 ? `${doneCount} of ${formatRounds(item)}` : formatRounds(item),
    lastTime: lastTimeOf(workout, upcoming),
  }
}

/** One set of timed work, with all its rounds. */
export function TimedSetRow({ item, setIndex, gym }: SetRowProps): ReactElement {
  const { colors, largeText } = useTheme()
  const { exercise, doneCount, openAt, loadKg, progress, lastTime }
    = useWorkout(useShallow(workout => readTimedSet(workout, item, setIndex)))
  const rounds = roundsOfSet(item, setIndex)
  const upcoming = { itemId: item.id, setIndex, round: openAt }
  const inputs = useSetInputs(upcoming, { loadKg }, gym.unit)
  const { isNext, isEdited, rowRef } = useAttention(upcoming, inputs.message)
  const done = doneCount === rounds.length
  const setName = nameOfSet(item, exercise, setIndex)
  const load = loadField(exercise, gym)
  const takesLoad = !done && exercise.loadKind !== 'bodyweight'
  const start = { label: `Start timer, ${setName}`, onPress: () => inputs.check() && startRun(upcoming) }

  function toggle(): void {
    if (done)
      dispatchWorkout({ type: 'untick', refs: rounds })
    else if (inputs.check())
      tickOff(rounds.slice(openAt), gym.unit)
  }

  return (
    <View ref={rowRef} collapsable={false} style={[grid.set, done && { backgroundColor: colors.successTint }]}>
      <View style={[grid.line, largeText && grid.wrapped]}>
        <SetLead
          effort={upcoming}
          setName={setName}
          text={progress}
          detail={describeLastTime(lastTime, gym.unit)}
          short={!takesLoad}
        />
        {takesLoad && (
          <>
            <SetInput field={load} setName={setName} inputs={inputs} done={false} />
            <Text aria-hidden variant="small" color="secondary">{load.heading}</Text>
          </>
        )}
        {isNext || done ? <View style={grid.tick} /> : <IconButton icon="play" variant="secondary" {...start} />}
        <SetTick setName={setName} done={done} isNext={false} onPress={toggle} />
      </View>
      <FieldError message={inputs.message} />
      {isEdited && takesLoad && <SetSteppers fields={[load]} setName={setName} inputs={inputs} unit={gym.unit} />}
      {doneCount > 0 && (
        <Row wrap gap="none" style={{ columnGap: 6, paddingHorizontal: SPACE.xs }}>
          {rounds.map(round => <LoggedRound key={round.round} round={round} setName={setName} unit={gym.unit} />)}
        </Row>
      )}
      {isNext && <StartTimer {...start} />}
    </View>
  )
}
