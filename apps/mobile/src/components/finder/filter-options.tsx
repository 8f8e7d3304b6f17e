import { FILTER_LABELS, optionLabel } from '@workout-plan/core/finder/wording'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { GearSheet } from '@/components/plan/gear-sheet'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'

import type { Filtering } from '@/hooks/use-finder'
import type { FilterKey } from '@workout-plan/core/finder/filters'
import type { ReactElement } from 'react'

export const CHOICE_FILTERS = ['goal', 'level', 'days', 'method', 'maxMinutes', 'kit', 'focus'] as const
export const SWITCH_FILTERS = ['lowImpact', 'freeOnly'] as const

const styles = StyleSheet.create({ chips: { rowGap: 0 } })

interface FilterProps<Key = FilterKey> {
  name: Key
  filtering: Filtering
}

/** The options of one filter, each with the number of plans that it leaves. */
export function FilterOptions({ name, filtering }: FilterProps): ReactElement {
  const { filters, seeker, count, change } = filtering
  const [editsGear, setEditsGear] = useState(false)
  const { any, options } = count(name)
  const gearUnknown = seeker.gear === undefined
  return (
    <>
      <Row role="radiogroup" aria-label={FILTER_LABELS[name]} wrap style={styles.chips}>
        <Chip
          role="radio"
          label="Any"
          count={any}
          selected={filters[name] === undefined}
          onPress={() => change({ [name]: undefined })}
        />
        {options.map(({ value, count: left }) => (
          <Chip
            key={String(value)}
            role="radio"
            label={optionLabel(name, value)}
            count={value === 'mine' && gearUnknown ? undefined : left}
            selected={filters[name] === value}
            onPress={() => value === 'mine' && gearUnknown ? setEditsGear(true) : change({ [name]: value })}
          />
        ))}
      </Row>
      {name === 'kit' && !gearUnknown && (
        <Row>
          <Button
            small
            variant="link"
            icon="create-outline"
            label="Edit my equipment"
            onPress={() => setEditsGear(true)}
          />
        </Row>
      )}
      {editsGear && <GearSheet onClose={() => setEditsGear(false)} onSaved={() => change({ kit: 'mine' })} />}
    </>
  )
}

export function FilterSwitch({ name, filtering }: FilterProps<typeof SWITCH_FILTERS[number]>): ReactElement {
  const on = filtering.filters[name] === true
  return (
    <Chip
      label={FILTER_LABELS[name]}
      count={filtering.count(name).options[0]?.count}
      selected={on}
      onPress={() => filtering.change({ [name]: on ? undefined : true })}
    />
  )
}
