import { FILTER_LABELS } from '@workout-plan/core/finder/wording'
import { countOf } from '@workout-plan/core/model/labels'

import { Button, IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Overlay } from '@/components/ui/overlay'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'

import { CHOICE_FILTERS, FilterOptions, FilterSwitch, SWITCH_FILTERS } from './filter-options'

import type { Filtering } from '@/hooks/use-finder'
import type { ReactElement } from 'react'

interface AllFiltersProps {
  filtering: Filtering
  matchCount: number
  onClose: () => void
}

export function AllFilters({ filtering, matchCount, onClose }: AllFiltersProps): ReactElement {
  return (
    <Overlay label="Filters" onClose={onClose}>
      <Screen
        bar={(
          <Row justify="space-between">
            <Text role="heading" aria-level={1} variant="title">Filters</Text>
            <IconButton label="Close" icon="close" variant="secondary" onPress={onClose} />
          </Row>
        )}
        footer={(
          <Row align="stretch">
            <Button label="Reset" aria-label="Reset all filters" variant="secondary" onPress={filtering.reset} />
            <Button
              grow
              label={matchCount > 0 ? `Show ${countOf(matchCount, 'plan')}` : 'Show nearest'}
              onPress={onClose}
            />
          </Row>
        )}
      >
        <Row wrap style={{ rowGap: 0 }}>
          {SWITCH_FILTERS.map(name => <FilterSwitch key={name} name={name} filtering={filtering} />)}
        </Row>
        {CHOICE_FILTERS.map(name => (
          <Stack key={name} gap="none">
            <Text role="heading" aria-level={2} weight="bold">{FILTER_LABELS[name]}</Text>
            <FilterOptions name={name} filtering={filtering} />
          </Stack>
        ))}
      </Screen>
    </Overlay>
  )
}
