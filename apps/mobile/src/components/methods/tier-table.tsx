import { formatTempo } from '@workout-plan/core/methods/tempo'
import { HATFIELD_TIER_LABELS } from '@workout-plan/core/model/labels'
import { HATFIELD_RECIPES } from '@workout-plan/core/plan/hatfield'
import { formatTarget } from '@workout-plan/core/plan/item-target'
import { formatDuration } from '@workout-plan/core/units/duration'
import { StyleSheet, View } from 'react-native'

import { Row, Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { HatfieldTier } from '@workout-plan/core/model/vocabulary'
import type { PlanItem } from '@workout-plan/core/plan/schema'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  spread: { flexGrow: 1 },
})

function TierRow({ item, tier }: { item: PlanItem, tier: HatfieldTier }): ReactElement {
  const { colors } = useTheme()
  const percent = Math.round(HATFIELD_RECIPES[tier].load * 100)
  return (
    <Stack gap="xs" accessible>
      <Row wrap style={{ rowGap: 0 }}>
        <Text weight="bold">{HATFIELD_TIER_LABELS[tier]}</Text>
        <Text tabular style={styles.spread}>{formatTarget(item)}</Text>
        <Text variant="small" color="secondary" tabular>{`${percent} % of max`}</Text>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.input }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accentFill }]} />
      </View>
      <Text variant="small" color="secondary">{`${formatTempo(tier)} · rest ${formatDuration(item.restSec)}`}</Text>
    </Stack>
  )
}

/** A Hatfield block from heavy to light: each tier's reps, load, tempo and rest. */
export function TierTable({ items }: { items: readonly PlanItem[] }): ReactElement {
  return <Stack>{items.map(item => item.tier && <TierRow key={item.id} item={item} tier={item.tier} />)}</Stack>
}
