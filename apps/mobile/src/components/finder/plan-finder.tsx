import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { activeKeys } from '@workout-plan/core/finder/filters'
import { useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CatalogueCard } from '@/components/plan/catalogue-card'
import { BackButton } from '@/components/ui/back-button'
import { Button, IconButton } from '@/components/ui/button'
import { SearchField } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { SPACE } from '@/config/tokens'
import { useFinder } from '@/hooks/use-finder'

import { AllFilters } from './all-filters'
import { FinderHeader } from './finder-header'
import { resultRows } from './result-rows'

import type { ResultRow } from './result-rows'
import type { FlashListRef } from '@shopify/flash-list'
import type { PlanFilters, Seeker } from '@workout-plan/core/finder/filters'
import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ReactElement } from 'react'

// The list would otherwise follow a plan to its new place when the filters change.
const KEEP_OFFSET = { disabled: true }

const styles = StyleSheet.create({ row: { paddingTop: SPACE.md } })

interface ResultProps {
  row: ResultRow
  choice?: { chosen: boolean, onToggle: () => void }
}

function Result({ row: { plan, heading, leads, reasons, caveats }, choice }: ResultProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.row}>
      {heading && <Text role="heading" aria-level={2} variant="heading">{heading}</Text>}
      <CatalogueCard plan={plan} highlighted={leads} reasons={reasons} caveats={caveats} choice={choice} />
    </Stack>
  )
}

function ComparePrompt({ first, onCancel }: { first?: PlanSummary, onCancel: () => void }): ReactElement {
  return (
    <Row justify="space-between">
      <Text role="status" variant="small" weight="medium">
        {first ? `Choose a plan to compare with ${first.title}` : 'Choose two plans to compare'}
      </Text>
      <Button small variant="secondary" label="Cancel" onPress={onCancel} />
    </Row>
  )
}

export function PlanFinder({ catalogue, seeker }: { catalogue: PlanSummary[], seeker: Seeker }): ReactElement {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const finder = useFinder(catalogue, seeker)
  const { setQuery } = finder
  const [comparing, setComparing] = useState<{ first?: PlanSummary }>()
  const listRef = useRef<FlashListRef<ResultRow>>(null)
  const [filtersBefore, setFiltersBefore] = useState<PlanFilters>()

  // The search and the full filters can be reached from far down the list, where their result would be out of sight.
  const showTop = (): void => listRef.current?.scrollToOffset({ offset: 0, animated: false })
  function search(query: string): void {
    setQuery(query)
    showTop()
  }
  function closeFilters(): void {
    if (filtersBefore !== finder.filters)
      showTop()
    setFiltersBefore(undefined)
  }

  function chooseToCompare(plan: PlanSummary): void {
    const first = comparing?.first
    if (!first || first.id === plan.id)
      return setComparing({ first: first ? undefined : plan })
    setComparing(undefined)
    navigation.navigate('Compare', { firstId: first.id, secondId: plan.id })
  }

  return (
    <Screen
      scroll={false}
      bar={(
        <Row>
          <BackButton />
          <Stack grow>
            <SearchField label="Search plans" placeholder="Search" value={finder.query} onChangeText={search} />
          </Stack>
          <IconButton
            label={`All filters, ${activeKeys(finder.filters).length} on`}
            icon="options-outline"
            variant="secondary"
            onPress={() => setFiltersBefore(finder.filters)}
          />
        </Row>
      )}
      footer={comparing && <ComparePrompt first={comparing.first} onCancel={() => setComparing(undefined)} />}
    >
      <FlashList
        ref={listRef}
        testID="plan-list"
        data={resultRows(finder)}
        drawDistance={60}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xxl + insets.bottom }}
        ListHeaderComponent={(
          <FinderHeader finder={finder} onCompare={comparing ? undefined : () => setComparing({})} />
        )}
        renderItem={({ item }) => (
          <Result
            row={item}
            choice={comparing && {
              chosen: comparing.first?.id === item.plan.id,
              onToggle: () => chooseToCompare(item.plan),
            }}
          />
        )}
      />
      {filtersBefore && (
        <AllFilters
          filtering={finder}
          matchCount={finder.findings.matches.length}
          onClose={closeFilters}
        />
      )}
    </Screen>
  )
}
