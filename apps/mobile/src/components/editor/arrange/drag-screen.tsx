import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Row, Stack } from '@/components/ui/layout'
import { Overlay } from '@/components/ui/overlay'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useWorkbench } from '@/hooks/use-editor'
import { useTheme } from '@/hooks/use-theme'
import { pressHaptic } from '@/lib/haptics'

import { UndoRedo } from '../editor-bar'

import type { ReactElement, ReactNode } from 'react'

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.giant, gap: SPACE.md },
  row: { flexDirection: 'row', borderRadius: RADIUS.xl },
  handle: { width: 52, flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
})

const STEPS = [{ name: 'moveUp', label: 'Move up' }, { name: 'moveDown', label: 'Move down' }]

interface DragRowProps {
  name: string
  selected?: boolean
  /** For screen readers, which cannot drag. */
  onStep: (by: number) => void
  children: ReactNode
}

export function DragRow({ name, selected, onStep, children }: DragRowProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.row, { backgroundColor: selected ? colors.accentTint : colors.card }]}>
      {children}
      <Sortable.Handle>
        <View
          accessible
          role="img"
          aria-label={`Drag ${name}`}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
          style={styles.handle}
        >
          <Icon name="reorder-three" size={26} color="secondary" />
        </View>
      </Sortable.Handle>
    </View>
  )
}

interface DragScreenProps<Entry> {
  title: string
  hint: string
  entries: Entry[]
  renderEntry: (entry: Entry, index: number) => ReactElement
  onMove: (id: string, toIndex: number) => void
  footer?: ReactNode
}

/** A list to put in order by its handles, over the editor. */
export function DragScreen<Entry extends { id: string }>(props: DragScreenProps<Entry>): ReactElement {
  const { title, hint, entries, renderEntry, onMove, footer } = props
  const { editor } = useWorkbench()
  const scrollRef = useAnimatedRef<Animated.ScrollView>()
  const close = (): void => editor.setState({ arranging: undefined })
  const bar = (
    <Row>
      <Stack grow>
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={1} maxScale={1.2}>{title}</Text>
      </Stack>
      <UndoRedo />
      <Button small label="Done" onPress={close} />
    </Row>
  )
  return (
    <Overlay label={`Reorder ${title}`} onClose={close}>
      <GestureHandlerRootView style={styles.fill}>
        <Screen scroll={false} bar={bar} footer={footer}>
          <Animated.ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
            <Text variant="small" color="secondary">{hint}</Text>
            <Sortable.Grid
              data={entries}
              renderItem={({ item, index }) => renderEntry(item, index)}
              onDragStart={pressHaptic}
              onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
              scrollableRef={scrollRef}
              customHandle
              dragActivationDelay={0}
              enableActiveItemSnap={false}
              activeItemScale={1.03}
              inactiveItemOpacity={1}
              itemEntering={null}
              itemExiting={null}
              overDrag="vertical"
              rowGap={SPACE.sm}
            />
          </Animated.ScrollView>
        </Screen>
      </GestureHandlerRootView>
    </Overlay>
  )
}
