import { StyleSheet, View } from 'react-native'

import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement } from 'react'

const MOST_PIPS = 30

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, marginBottom: 4 },
  pip: { flex: 1, height: 8, borderRadius: RADIUS.pill },
})

/** One pip for each round of the block, lit once the round has begun. */
export function RoundPips({ begun, rounds }: { begun: number, rounds: number }): ReactElement {
  const { colors } = useTheme()
  const count = Math.min(MOST_PIPS, rounds)
  const lit = count * begun / rounds
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: count }, (_, pip) => (
        <View key={pip} style={[styles.pip, { backgroundColor: pip < lit ? colors.text : colors.input }]} />
      ))}
    </View>
  )
}
