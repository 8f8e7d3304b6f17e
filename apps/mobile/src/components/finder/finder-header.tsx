import { isLocked } from '@workout-plan/core/finder/ranking'
import { countOf } from '@workout-plan/core/model/labels'

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row, Stack } from '@/components/ui/layout'
import { ScreenTitle } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

import { FilterBar } from './filter-bar'
import { GoalTiles } from './goal-tiles'

import type { Finder } from '@/hooks/use-finder'
import type { ReactElement } from 'react'

interface FinderHeaderProps {
  finder: Finder
  /** Missing while plans are being chosen for a comparison. */
  onCompare?: () => void
}

export function FinderHeader({ finder, onCompare }: FinderHeaderProps): ReactElement {
  const { query, hitCount = 0, findings, filters, seeker, change } = finder
  const matchCount = findings.matches.length
  // The goals make way, so that what is found shows above the keyboard.
  const searching = query !== ''
  return (
    <Stack gap="sm">
      {!searching && <ScreenTitle title="Find your plan" />}
      {!searching && (
        <GoalTiles counts={finder.count('goal')} chosen={filters.goal} onChoose={goal => change({ goal })} />
      )}
      <FilterBar filtering={finder} withGoal={searching} />
      {matchCount > 0 && (
        <Row justify="space-between" style={{ marginVertical: -8, minHeight: 44 }}>
          <Text role="status" testID="match-count" variant="small" color="secondary" tabular>
            {countOf(matchCount, 'plan')}
          </Text>
          {onCompare && findings.matches.filter(plan => !isLocked(plan, seeker)).length > 1 && (
            <Button
              small
              variant="link"
              icon="git-compare-outline"
              label="Compare"
              onPress={onCompare}
              style={{ paddingHorizontal: 0 }}
            />
          )}
        </Row>
      )}
      {hitCount > matchCount && (
        <Button
          small
          variant="secondary"
          label={`Show ${hitCount - matchCount} more outside your filters`}
          onPress={finder.clearFilters}
        />
      )}
      {matchCount === 0 && (
        <EmptyState
          icon="search-outline"
          title="No plans match"
          hint={finder.hitCount === 0
            ? 'No plan has all of those words.'
            : 'Loosen a filter, or take one of the nearest below.'}
          action={{ label: 'Reset filters', onPress: finder.reset }}
        />
      )}
    </Stack>
  )
}
