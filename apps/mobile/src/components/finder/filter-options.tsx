import { FILTER_LABELS, optionLabel } from '@workout-plan/core/finder/wording'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { GearSheet } from '@/components/plan/gear-sheet'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { Row } from '@/components/ui/layout'
import { useFinder } from '@/hooks/use-finder'

import type { FilterKey, PlanFilters } from '@workout-plan/core/finder/filters'
import type { ReactElement } from 'react'

export const CHOICE_FILTERS = ['goal', 'level', 'days', 'method', 'maxMinutes', 'kit', 'focus'] as const
export const SWITCH_FILTERS = ['lowImpact', 'freeOnly'] as const

const styles = StyleSheet.create({ chips: { rowGap: 0 } })

interface OptionProps {
  name: FilterKey
  value: PlanFilters[FilterKey]
  count: number
  selected: boolean
  onChange: (change: PlanFilters) => void
}

// A component of its own, so that a change renders only the two chips that it concerns.
function Option({ name, value, count, selected, onChange }: OptionProps): ReactElement {
  const label = value === undefined ? 'Any' : optionLabel(name, value)
  const choose = (): void => onChange({ [name]: value })
  return <Chip prompt role="radio" label={label} count={count} selected={selected} onPress={choose} />
}

/** The options of one filter, each with the number of plans that it leaves. */
export function FilterOptions({ name }: { name: FilterKey }): ReactElement {
  const { filters, seeker, count, change } = useFinder()
  const [editsGear, setEditsGear] = useState(false)
  const { any, options } = count(name)
  const gearUnknown = seeker.gear === undefined
  return (
    <>
      <Row role="radiogroup" aria-label={FILTER_LABELS[name]} wrap style={styles.chips}>
        {[{ value: undefined, count: any }, ...options].map(({ value, count: left }) => value === 'mine' && gearUnknown
          ? <Chip key={value} role="radio" label={optionLabel(name, value)} onPress={() => setEditsGear(true)} />
          : (
              <Option
                key={`${value}`}
                name={name}
                value={value}
                count={left}
                selected={filters[name] === value}
                onChange={change}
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

export function FilterSwitch({ name }: { name: typeof SWITCH_FILTERS[number] }): ReactElement {
  const { filters, count, change } = useFinder()
  const on = filters[name] === true
  return (
    <Chip
      label={FILTER_LABELS[name]}
      count={count(name).options[0]?.count}
      selected={on}
      onPress={() => change({ [name]: on ? undefined : true })}
    />
  )
}
