import { isLocked } from '@workout-plan/core/finder/ranking'
import { countOf } from '@workout-plan/core/model/labels'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row, Stack } from '@/components/ui/layout'
import { ScreenTitle } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useFinder } from '@/hooks/use-finder'

import { FilterBar } from './filter-bar'
import { GoalTiles } from './goal-tiles'

import type { ReactElement } from 'react'

interface FinderHeaderProps {
  /** Missing while plans are being chosen for a comparison. */
  onCompare?: () => void
}

function CompareButton({ onPress }: { onPress: () => void }): ReactElement {
  const style = { paddingHorizontal: 0 }
  return <Button small variant="link" icon="git-compare-outline" label="Compare" onPress={onPress} style={style} />
}

function Tally({ onCompare }: FinderHeaderProps): ReactElement {
  const { hitCount, findings: { matches }, seeker, clearFilters, reset } = useFinder()
  const outside = (hitCount ?? 0) - matches.length
  const canCompare = matches.filter(plan => !isLocked(plan, seeker)).length > 1
  return (
    <>
      {matches.length > 0 && (
        <Row justify="space-between" style={{ marginVertical: -8, minHeight: 44 }}>
          <Text role="status" testID="match-count" variant="small" color="secondary" tabular>
            {countOf(matches.length, 'plan')}
          </Text>
          {onCompare && canCompare && <CompareButton onPress={onCompare} />}
        </Row>
      )}
      {outside > 0 && (
        <Button small variant="secondary" label={`Show ${outside} more outside your filters`} onPress={clearFilters} />
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="search-outline"
          title="No plans match"
          hint={hitCount === 0
            ? 'No plan has all of those words.'
            : 'Loosen a filter, or take one of the nearest below.'}
          action={{ label: 'Reset filters', onPress: reset }}
        />
      )}
    </>
  )
}

export function FinderHeader({ onCompare }: FinderHeaderProps): ReactElement {
  // The goals make way, so that what is found shows above the keyboard.
  const searching = useFinder().query !== ''
  return (
    <Stack gap="sm">
      {!searching && <ScreenTitle title="Find your plan" />}
      {!searching && <GoalTiles />}
      <FilterBar withGoal={searching} />
      <Tally onCompare={onCompare} />
    </Stack>
  )
}
