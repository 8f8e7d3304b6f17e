import { FILTER_LABELS, optionLabel } from '@workout-plan/core/finder/wording'
import { useState } from 'react'

import { Card } from '@/components/ui/card'
import { Chip, ChipStrip } from '@/components/ui/chip'
import { Stack } from '@/components/ui/layout'
import { SPACE } from '@/config/tokens'
import { useFinder } from '@/hooks/use-finder'

import { CHOICE_FILTERS, FilterOptions, FilterSwitch, SWITCH_FILTERS } from './filter-options'

import type { FilterKey } from '@workout-plan/core/finder/filters'
import type { ReactElement } from 'react'

interface FilterChipProps {
  name: FilterKey
  open: boolean
  onOpen: (name: FilterKey | undefined) => void
}

function FilterChip({ name, open, onOpen }: FilterChipProps): ReactElement {
  const value = useFinder().filters[name]
  const chosen = value === undefined ? undefined : optionLabel(name, value)
  return (
    <Chip
      role="button"
      label={chosen ?? FILTER_LABELS[name]}
      aria-label={`${FILTER_LABELS[name]}: ${chosen ?? 'any'}`}
      aria-expanded={open}
      trailingIcon={open ? 'chevron-up' : 'chevron-down'}
      selected={chosen !== undefined}
      onPress={() => onOpen(open ? undefined : name)}
    />
  )
}

/** A chip for each filter. Its options open in place, so that the list changes in sight. */
export function FilterBar({ withGoal }: { withGoal: boolean }): ReactElement {
  const [open, setOpen] = useState<FilterKey>()
  const names = CHOICE_FILTERS.filter(name => withGoal || name !== 'goal')
  const shown = names.find(name => name === open)
  return (
    <Stack gap="xs">
      <ChipStrip>
        {names.map(name => <FilterChip key={name} name={name} open={name === open} onOpen={setOpen} />)}
        {SWITCH_FILTERS.map(name => <FilterSwitch key={name} name={name} />)}
      </ChipStrip>
      {shown && (
        <Card style={{ paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, gap: 0 }}>
          <FilterOptions name={shown} />
        </Card>
      )}
    </Stack>
  )
}
