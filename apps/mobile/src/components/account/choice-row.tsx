import { useState } from 'react'

import { ChoiceCard } from '@/components/ui/choice-card'
import { Stack } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Sheet } from '@/components/ui/sheet'

import type { IconName } from '@/components/ui/icon'
import type { ReactElement } from 'react'

interface ChoiceRowProps<Value> {
  icon: IconName
  label: string
  options: readonly { value: Value, label: string, hint?: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** Shows a setting, and opens a sheet to change it. */
export function ChoiceRow<Value>({ icon, label, options, value, onChange }: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false)
  const chosen = options.find(option => option.value === value)
  return (
    <>
      <ListRow icon={icon} label={label} value={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Stack gap="sm" role="radiogroup" aria-label={label}>
            {options.map(option => (
              <ChoiceCard
                key={option.label}
                label={option.label}
                hint={option.hint}
                selected={option === chosen}
                onPress={() => {
                  onChange(option.value)
                  setOpen(false)
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  )
}
