import { FILTER_LABELS } from '@workout-plan/core/finder/wording'
import { countOf } from '@workout-plan/core/model/labels'

import { Button, IconButton } from '@/components/ui/button'
import { Row, Stack } from '@/components/ui/layout'
import { Overlay } from '@/components/ui/overlay'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useFinder } from '@/hooks/use-finder'

import { CHOICE_FILTERS, FilterOptions, FilterSwitch, SWITCH_FILTERS } from './filter-options'

import type { ReactElement } from 'react'

export function AllFilters({ onClose }: { onClose: () => void }): ReactElement {
  const { findings, reset } = useFinder()
  const matchCount = findings.matches.length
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
            <Button label="Reset" aria-label="Reset all filters" variant="secondary" onPress={reset} />
            <Button
              grow
              label={matchCount > 0 ? `Show ${countOf(matchCount, 'plan')}` : 'Show nearest'}
              onPress={onClose}
            />
          </Row>
        )}
      >
        <Row wrap style={{ rowGap: 0 }}>
          {SWITCH_FILTERS.map(name => <FilterSwitch key={name} name={name} />)}
        </Row>
        {CHOICE_FILTERS.map(name => (
          <Stack key={name} gap="none">
            <Text role="heading" aria-level={2} weight="bold">{FILTER_LABELS[name]}</Text>
            <FilterOptions name={name} />
          </Stack>
        ))}
      </Screen>
    </Overlay>
  )
}
