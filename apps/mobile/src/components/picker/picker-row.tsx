import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@workout-plan/core/model/labels'
import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { IconButton } from '@/components/ui/button'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE, TOUCH_SIZE } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.sm,
    marginBottom: 2,
    padding: SPACE.sm,
    paddingRight: TOUCH_SIZE,
    borderRadius: RADIUS.xl,
  },
  about: { position: 'absolute', top: '50%', right: SPACE.sm, marginTop: -TOUCH_SIZE / 2 },
  words: { flex: 1 },
  slot: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  place: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
})

interface PickerRowProps {
  exercise: Exercise
  /** Where several can be chosen: its place among them from 1, or 0. */
  place: number | undefined
  onToggle: (exercise: Exercise) => void
  onOpen: (exercise: Exercise) => void
}

function Place({ place }: { place: number }): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.slot, styles.place, { backgroundColor: colors.accentFill }]}>
      <Text weight="bold" color="onFill" maxScale={1.3}>{place}</Text>
    </View>
  )
}

/** A row is reused at each keystroke. Its words show first, and the picture and button follow. */
function useSettled(exercise: Exercise): Exercise | null {
  return useDeferredValue<Exercise | null>(exercise, null)
}

function Picture({ exercise }: { exercise: Exercise }): ReactElement {
  const settled = useSettled(exercise)
  return settled ? <ExerciseThumb exercise={settled} /> : <View style={styles.slot} />
}

function About({ exercise, onOpen }: Pick<PickerRowProps, 'exercise' | 'onOpen'>): ReactElement | null {
  const settled = useSettled(exercise)
  return settled && (
    <IconButton
      label={`About ${settled.name}`}
      icon="information-circle-outline"
      color="secondary"
      onPress={() => onOpen(settled)}
      style={styles.about}
    />
  )
}

export function PickerRow({ exercise, place, onToggle, onOpen }: PickerRowProps): ReactElement {
  const { colors } = useTheme()
  const facts = `${MUSCLE_LABELS[exercise.muscleGroup]} · ${EQUIPMENT_LABELS[exercise.equipment]}`
  return (
    <View>
      <Tappable
        testID="exercise-result"
        role={place === undefined ? 'button' : 'checkbox'}
        aria-checked={place === undefined ? undefined : place > 0}
        label={exercise.name}
        accessibilityHint={facts}
        onPress={() => onToggle(exercise)}
        style={[styles.row, !!place && { backgroundColor: colors.accentTint }]}
      >
        {place ? <Place place={place} /> : <Picture exercise={exercise} />}
        <View style={styles.words}>
          <Text weight="medium">{exercise.name}</Text>
          <Text variant="small" color="secondary">{facts}</Text>
        </View>
      </Tappable>
      <About exercise={exercise} onOpen={onOpen} />
    </View>
  )
}
