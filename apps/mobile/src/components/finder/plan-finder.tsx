import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { activeKeys } from '@workout-plan/core/finder/filters'
import { useState } from 'react'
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
import type { Seeker } from '@workout-plan/core/finder/filters'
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

export function PlanFinder({ catalogue, seeker }: { catalogue: PlanSummary[], seeker: Seeker }): ReactElement {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const finder = useFinder(catalogue, seeker)
  const [showsFilters, setShowsFilters] = useState(false)
  const [comparing, setComparing] = useState<{ first?: PlanSummary }>()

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
            <SearchField
              label="Search plans"
              placeholder="Search"
              value={finder.query}
              onChangeText={finder.setQuery}
            />
          </Stack>
          <IconButton
            label={`All filters, ${activeKeys(finder.filters).length} on`}
            icon="options-outline"
            variant="secondary"
            onPress={() => setShowsFilters(true)}
          />
        </Row>
      )}
      footer={comparing && (
        <Row justify="space-between">
          <Text role="status" variant="small" weight="medium">
            {comparing.first ? `Choose a plan to compare with ${comparing.first.title}` : 'Choose two plans to compare'}
          </Text>
          <Button small variant="secondary" label="Cancel" onPress={() => setComparing(undefined)} />
        </Row>
      )}
    >
      <FlashList
        testID="plan-list"
        data={resultRows(finder)}
        drawDistance={120}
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
      {showsFilters && (
        <AllFilters
          filtering={finder}
          matchCount={finder.findings.matches.length}
          onClose={() => setShowsFilters(false)}
        />
      )}
    </Screen>
  )
}
