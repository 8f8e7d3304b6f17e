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
    marginHorizontal: SPACE.sm,
    marginBottom: 2,
    borderRadius: RADIUS.xl,
  },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm, paddingRight: 0 },
  unseen: { opacity: 0 },
  words: { flex: 1 },
  place: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

interface PickerRowProps {
  exercise: Exercise
  /** Where several can be chosen: its place among them from 1, or 0. */
  place: number | undefined
  onToggle: (exercise: Exercise) => void
  onOpen: (exercise: Exercise) => void
}

export function PickerRow({ exercise, place, onToggle, onOpen }: PickerRowProps): ReactElement {
  const { colors } = useTheme()
  // A row is reused at each keystroke. Its words show first, and the picture and button follow.
  const settled = useDeferredValue(exercise)
  const facts = `${MUSCLE_LABELS[exercise.muscleGroup]} · ${EQUIPMENT_LABELS[exercise.equipment]}`
  return (
    <View style={[styles.row, !!place && { backgroundColor: colors.accentTint }]}>
      <Tappable
        role={place === undefined ? 'button' : 'checkbox'}
        aria-checked={place === undefined ? undefined : place > 0}
        label={exercise.name}
        accessibilityHint={facts}
        onPress={() => onToggle(exercise)}
        style={styles.main}
      >
        {place
          ? (
              <View style={[styles.place, { backgroundColor: colors.accentFill }]}>
                <Text weight="bold" color="onFill" maxScale={1.3}>{place}</Text>
              </View>
            )
          : <View style={settled !== exercise && styles.unseen}><ExerciseThumb exercise={settled} /></View>}
        <View style={styles.words}>
          <Text weight="medium">{exercise.name}</Text>
          <Text variant="small" color="secondary">{facts}</Text>
        </View>
      </Tappable>
      <IconButton
        label={`About ${settled.name}`}
        icon="information-circle-outline"
        color="secondary"
        onPress={() => onOpen(settled)}
      />
    </View>
  )
}
