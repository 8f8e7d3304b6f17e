import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@workout-plan/core/model/labels'
import { EQUIPMENT, MUSCLES } from '@workout-plan/core/model/vocabulary'

import { Chip, ChipStrip } from '@/components/ui/chip'
import { Stack } from '@/components/ui/layout'
import { SPACE } from '@/config/tokens'

import type { ExerciseQuery } from '@workout-plan/core/exercise/search'
import type { Gear } from '@workout-plan/core/model/vocabulary'
import type { ReactElement } from 'react'

export type Filters = Omit<ExerciseQuery, 'text'>

interface PickerFiltersProps {
  filters: Filters
  /** What the user's gym has, once they have said. */
  myGear: readonly Gear[] | undefined
  onChange: (filters: Filters) => void
}

export function PickerFilters({ filters, myGear, onChange }: PickerFiltersProps): ReactElement {
  function flip<Name extends keyof Filters>(name: Name, value: Filters[Name]): void {
    onChange({ ...filters, [name]: filters[name] === value ? undefined : value })
  }

  return (
    <Stack gap="none" style={{ paddingHorizontal: SPACE.lg }}>
      <ChipStrip>
        {MUSCLES.map(muscle => (
          <Chip
            key={muscle}
            label={MUSCLE_LABELS[muscle]}
            selected={filters.muscle === muscle}
            onPress={() => flip('muscle', muscle)}
          />
        ))}
      </ChipStrip>
      <ChipStrip>
        {myGear && <Chip label="My equipment" selected={!!filters.gear} onPress={() => flip('gear', myGear)} />}
        {EQUIPMENT.map(piece => (
          <Chip
            key={piece}
            label={EQUIPMENT_LABELS[piece]}
            selected={filters.equipment === piece}
            onPress={() => flip('equipment', piece)}
          />
        ))}
      </ChipStrip>
    </Stack>
  )
}
