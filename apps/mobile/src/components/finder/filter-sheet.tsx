import { FILTER_LABELS } from '@workout-plan/core/finder/wording'
import { countOf } from '@workout-plan/core/model/labels'

import { Button } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'

import { CHOICE_FILTERS, FilterOptions, FilterSwitch, SWITCH_FILTERS } from './filter-options'

import type { Filtering } from '@/hooks/use-finder'
import type { ReactElement } from 'react'

interface FilterSheetProps {
  filtering: Filtering
  matchCount: number
  onClose: () => void
}

export function FilterSheet({ filtering, matchCount, onClose }: FilterSheetProps): ReactElement {
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      actions={(
        <>
          <Button label="Reset filters" variant="secondary" grow onPress={filtering.reset} />
          <Button
            label={matchCount > 0 ? `Show ${countOf(matchCount, 'plan')}` : 'Show nearest'}
            grow
            onPress={onClose}
          />
        </>
      )}
    >
      <Row wrap style={{ rowGap: 0 }}>
        {SWITCH_FILTERS.map(name => <FilterSwitch key={name} name={name} filtering={filtering} />)}
      </Row>
      {CHOICE_FILTERS.map(name => (
        <Stack key={name} gap="none">
          <Text variant="small" weight="medium" color="secondary">{FILTER_LABELS[name]}</Text>
          <FilterOptions name={name} filtering={filtering} />
        </Stack>
      ))}
    </Sheet>
  )
}
