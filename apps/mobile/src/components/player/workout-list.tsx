import { METHOD_LABELS } from '@workout-plan/core/model/labels'
import { LIMITS } from '@workout-plan/core/model/limits'
import { outlineOf } from '@workout-plan/core/workout/outline'
import { nextEffort } from '@workout-plan/core/workout/progress'
import { Fragment, startTransition, useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { HatfieldHeader } from '@/components/methods/hatfield-header'
import { MethodGuideButton } from '@/components/methods/method-guide-button'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { SectionTitle } from '@/components/ui/section-title'
import { SPACE } from '@/config/tokens'
import { useGym } from '@/hooks/use-gym'
import { SCROLL_STYLES } from '@/lib/scroll-styles'
import { showPlayerSheet } from '@/stores/player-view-store'
import { runningWorkout, useWorkout } from '@/stores/workout-store'

import { ExerciseCard } from './exercise-card'
import { RevealContext, useRevealingList } from './reveal'
import { WarmUpOffer } from './warm-up-offer'

import type { Entry } from '@workout-plan/core/workout/outline'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
})

function cardsUpToNext(): number {
  const workout = runningWorkout()
  const nextId = workout && nextEffort(workout)?.itemId
  return Math.max(0, outlineOf(workout?.items ?? []).entries.findIndex(({ item }) => item.id === nextId)) + 1
}

/** The player opens on the set that is due; the cards below follow one by one, giving way to taps. */
function useCardCount(total: number): number {
  const [count, setCount] = useState(cardsUpToNext)
  useEffect(() => {
    if (count < Infinity)
      startTransition(() => setCount(count + 1 < total ? count + 1 : Infinity))
  }, [count, total])
  return count
}

function BlockHeading({ method, items }: NonNullable<Entry['opens']>): ReactElement {
  return method === 'hatfield'
    ? <HatfieldHeader items={items.filter(item => item.tier)} />
    : <SectionTitle title={METHOD_LABELS[method]} action={<MethodGuideButton method={method} />} />
}

export function WorkoutList({ onAbandon }: { onAbandon: () => void }): ReactElement {
  const items = useWorkout(workout => workout.items)
  const gym = useGym()
  const { reveal, scrollRef, contentRef, listeners } = useRevealingList()
  const { warmUp, entries } = outlineOf(items)
  const count = useCardCount(entries.length)
  const add = { label: 'Add exercise', onPress: () => showPlayerSheet({ kind: 'add' }) }
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={50}
      style={SCROLL_STYLES.scroller}
      {...listeners}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>
          {warmUp.length > 0 && <WarmUpOffer items={warmUp} gym={gym} />}
          {entries.slice(0, count).map(({ item, seat, opens, opensCoolDown }) => (
            <Fragment key={item.id}>
              {opensCoolDown && <SectionTitle title="Cool-down" />}
              {opens && <BlockHeading {...opens} />}
              <ExerciseCard item={item} gym={gym} seat={seat} />
            </Fragment>
          ))}
        </RevealContext>
        {items.length === 0 && (
          <EmptyState icon="barbell-outline" title="What are you training?" hint="Add as you go." action={add} />
        )}
        {count === Infinity && items.length > 0 && (
          <Button {...add} variant="secondary" icon="add" disabled={items.length >= LIMITS.items.max} />
        )}
        {count === Infinity && <Button label="Abandon workout" variant="ghost" onPress={onAbandon} />}
      </View>
    </ScrollView>
  )
}
