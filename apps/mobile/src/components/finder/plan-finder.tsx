import { useNavigation } from '@react-navigation/native'
import { activeKeys } from '@workout-plan/core/finder/filters'
import { useRef, useState } from 'react'
import useLatestCallback from 'use-latest-callback'

import { BackButton } from '@/components/ui/back-button'
import { Button, IconButton } from '@/components/ui/button'
import { SearchField } from '@/components/ui/input'
import { Row, Stack } from '@/components/ui/layout'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { FinderContext, useFinder, useFinderState } from '@/hooks/use-finder'

import { AllFilters } from './all-filters'
import { FinderResults } from './finder-results'

import type { Comparing } from './finder-results'
import type { ResultRow } from './result-rows'
import type { FlashListRef } from '@shopify/flash-list'
import type { PlanFilters, Seeker } from '@workout-plan/core/finder/filters'
import type { PlanSummary } from '@workout-plan/core/finder/summary'
import type { ReactElement, ReactNode } from 'react'

interface PlanFinderProps {
  catalogue: PlanSummary[]
  seeker: Seeker
}

/** Its children stay the same, so a change renders only the parts that read the finder. */
function FinderProvider({ catalogue, seeker, children }: PlanFinderProps & { children: ReactNode }): ReactElement {
  return <FinderContext value={useFinderState(catalogue, seeker)}>{children}</FinderContext>
}

/** The search and the full filters can be reached from far down the list, where their result would be out of sight. */
function FinderBar({ showTop }: { showTop: () => void }): ReactElement {
  const { query, setQuery, filters } = useFinder()
  const [filtersBefore, setFiltersBefore] = useState<PlanFilters>()
  const openFilters = useLatestCallback(() => setFiltersBefore(filters))
  const closeFilters = useLatestCallback(() => {
    if (filtersBefore !== filters)
      showTop()
    setFiltersBefore(undefined)
  })
  function search(text: string): void {
    setQuery(text)
    showTop()
  }
  return (
    <Row>
      <BackButton />
      <Stack grow>
        <SearchField label="Search plans" placeholder="Search" value={query} onChangeText={search} />
      </Stack>
      <IconButton
        label={`All filters, ${activeKeys(filters).length} on`}
        icon="options-outline"
        variant="secondary"
        onPress={openFilters}
      />
      {filtersBefore && <AllFilters onClose={closeFilters} />}
    </Row>
  )
}

function ComparePrompt({ first, onCancel }: Comparing & { onCancel: () => void }): ReactElement {
  return (
    <Row justify="space-between">
      <Text role="status" variant="small" weight="medium">
        {first ? `Choose a plan to compare with ${first.title}` : 'Choose two plans to compare'}
      </Text>
      <Button small variant="secondary" label="Cancel" onPress={onCancel} />
    </Row>
  )
}

export function PlanFinder({ catalogue, seeker }: PlanFinderProps): ReactElement {
  const navigation = useNavigation()
  const [comparing, setComparing] = useState<Comparing>()
  const listRef = useRef<FlashListRef<ResultRow>>(null)

  function chooseToCompare(plan: PlanSummary): void {
    const first = comparing?.first
    if (!first || first.id === plan.id)
      return setComparing({ first: first ? undefined : plan })
    setComparing(undefined)
    navigation.navigate('Compare', { firstId: first.id, secondId: plan.id })
  }

  return (
    <FinderProvider catalogue={catalogue} seeker={seeker}>
      <Screen
        scroll={false}
        bar={<FinderBar showTop={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })} />}
        footer={comparing && <ComparePrompt first={comparing.first} onCancel={() => setComparing(undefined)} />}
      >
        <FinderResults
          listRef={listRef}
          comparing={comparing}
          onCompare={() => setComparing({})}
          onChoose={chooseToCompare}
        />
      </Screen>
    </FinderProvider>
  )
}
