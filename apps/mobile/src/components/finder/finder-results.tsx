import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CatalogueCard } from '@/components/plan/catalogue-card'
import { Stack } from '@/components/ui/layout'
import { ResultList } from '@/components/ui/result-list'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useFinder } from '@/hooks/use-finder'

import { FinderHeader } from './finder-header'
import { resultRows } from './result-rows'

import type { ResultRow } from './result-rows'
import type { FlashListRef } from '@shopify/flash-list'
import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ReactElement, Ref } from 'react'

export interface Comparing {
  first?: PlanSummary
}

interface Choosing {
  /** Set while plans are being chosen for a comparison. */
  comparing: Comparing | undefined
  onChoose: (plan: PlanSummary) => void
}

/** Beneath the filters. */
const CARDS_IN_SIGHT = 2

const styles = StyleSheet.create({ row: { paddingTop: SPACE.md } })

function Result({ row, comparing, onChoose }: Choosing & { row: ResultRow }): ReactElement {
  const { plan, heading, leads, reasons, caveats } = row
  const choice = comparing && { chosen: comparing.first?.id === plan.id, onToggle: () => onChoose(plan) }
  return (
    <Stack gap="sm" style={styles.row}>
      {heading && <Text role="heading" aria-level={2} variant="heading">{heading}</Text>}
      <CatalogueCard plan={plan} highlighted={leads} reasons={reasons} caveats={caveats} choice={choice} />
    </Stack>
  )
}

interface FinderResultsProps extends Choosing {
  listRef: Ref<FlashListRef<ResultRow>>
  onCompare: () => void
}

export function FinderResults({ listRef, comparing, onCompare, onChoose }: FinderResultsProps): ReactElement {
  const insets = useSafeAreaInsets()
  const { findings, filters, seeker, hitCount } = useFinder()
  return (
    <ResultList
      ref={listRef}
      testID="plan-list"
      header={<FinderHeader onCompare={comparing ? undefined : onCompare} />}
      rows={resultRows({ findings, filters, seeker, hitCount })}
      inSight={CARDS_IN_SIGHT}
      renderRow={row => <Result row={row} comparing={comparing} onChoose={onChoose} />}
      drawDistance={60}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl + insets.bottom }}
    />
  )
}
