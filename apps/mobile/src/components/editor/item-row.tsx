import { exerciseName } from '@workout-plan/core/exercise/library'
import { EFFORT_LABELS, HATFIELD_TIER_LABELS, MUSCLE_LABELS, ROLE_LABELS } from '@workout-plan/core/model/labels'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { ExerciseThumb } from '@/components/exercise/exercise-thumb'
import { IconButton } from '@/components/ui/button'
import { Tappable } from '@/components/ui/tappable'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useWorkbench } from '@/hooks/use-editor'

import { ItemNumbers } from './item-numbers'
import { showItemMenu } from './menus/item-menu'
import { RevealTarget } from './reveal-target'

import type { DraftItem } from '@workout-plan/core/editor/draft'
import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  item: { gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
  words: { flex: 1 },
})

function traitsOf(item: DraftItem, exercise: Exercise | undefined): string {
  return [
    item.role === 'main' ? exercise && MUSCLE_LABELS[exercise.muscleGroup] : ROLE_LABELS[item.role],
    item.tier && HATFIELD_TIER_LABELS[item.tier],
    item.effort && `${EFFORT_LABELS[item.effort]} effort`,
    exercise?.perSide && 'Each side',
  ].filter(Boolean).join(' · ')
}

/** A rest between sets shows where it is set, and where the item's kind of work usually has one. */
function usesSetRest(item: DraftItem): boolean {
  return item.setRestSec !== undefined || item.typed?.setRestSec !== undefined
    || item.block?.method === 'circuit' || item.block?.method === 'tabata'
}

interface ItemRowProps {
  item: DraftItem
  /** Last of those that take turns, so its rest between sets is the one that counts. */
  endsSet: boolean
}

export const ItemRow = memo(({ item, endsSet }: ItemRowProps): ReactElement => {
  const workbench = useWorkbench()
  const { editor, context: { library } } = workbench
  const { id, exerciseId, note } = item
  const exercise = library.get(exerciseId)
  const name = exerciseName(library, exerciseId)
  const traits = traitsOf(item, exercise)
  return (
    <RevealTarget revealId={id} role="group" aria-label={name} style={styles.item}>
      <View style={styles.heading}>
        <Tappable
          label={`Edit ${name}`}
          onPress={() => editor.open({ kind: 'items', ids: [id] })}
          onLongPress={() => editor.setState({ arranging: { what: 'items', selectedId: id } })}
          style={styles.title}
        >
          <ExerciseThumb exercise={exercise} size={40} />
          <View style={styles.words}>
            <Text weight="bold">{name}</Text>
            <Text variant="caption" color="secondary">{traits}</Text>
          </View>
        </Tappable>
        <IconButton
          label={`Options for ${name}`}
          icon="ellipsis-horizontal"
          color="secondary"
          onPress={() => showItemMenu(workbench, id)}
        />
      </View>
      {!!note && <Text variant="small" color="secondary" numberOfLines={3}>{note}</Text>}
      <ItemNumbers items={[item]} withSetRest={(endsSet && usesSetRest(item)) || !!item.typed?.setRestSec} />
    </RevealTarget>
  )
})
