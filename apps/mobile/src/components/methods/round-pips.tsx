import { StyleSheet, View } from 'react-native'

import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { Counter } from '@workout-plan/core/timer/places'
import type { PhaseKind } from '@workout-plan/core/timer/reading'
import type { ReactElement } from 'react'

const MOST_PIPS = 30

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, marginBottom: 4 },
  pip: { flex: 1, height: 8, borderRadius: RADIUS.pill },
})

/** One pip for each round of the block, lit once the round has begun. */
export function RoundPips({ counter, phase }: { counter: Counter, phase: PhaseKind }): ReactElement {
  const { colors } = useTheme()
  const count = Math.min(MOST_PIPS, counter.of)
  const lit = count * (phase === 'ready' ? counter.at - 1 : counter.at) / counter.of
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, pip) => (
        <View key={pip} style={[styles.pip, { backgroundColor: pip < lit ? colors.text : colors.input }]} />
      ))}
    </View>
  )
}
