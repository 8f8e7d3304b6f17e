import { zodResolver } from '@hookform/resolvers/zod'
import { bodyFormSchema } from '@workout-plan/core/body/form'
import { BODY_METRICS, BODY_RULES, describeEntry, metricSymbol } from '@workout-plan/core/body/metrics'
import { useState } from 'react'
import { Controller, useForm } from 'react-hook-form'

import { Button } from '@/components/ui/button'
import { FieldError, NumberField } from '@/components/ui/input'
import { Stack } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { useSaveBodyEntry } from '@/hooks/queries/use-body-entries'
import { useUnit } from '@/hooks/use-profile'
import { useWallClock } from '@/hooks/use-wall-clock'
import { longDate } from '@/lib/date-wording'
import { localDate } from '@/lib/dates'
import { showMessage } from '@/lib/toast'
import { askToConfirm } from '@/stores/dialog-store'

import { DateField } from './date-field'

import type { BodyForm, BodyValues } from '@workout-plan/core/body/form'
import type { BodyEntry } from '@workout-plan/core/body/schema'
import type { ReactElement } from 'react'
import type { Control } from 'react-hook-form'

const BLANK = { weightKg: '', bodyFatPct: '', waistCm: '', chestCm: '', armCm: '' }

function Fields({ control, today }: { control: Control<BodyForm, unknown, BodyValues>, today: string }): ReactElement {
  const unit = useUnit()
  return (
    <>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <Stack gap="xs">
            <DateField value={field.value} latest={today} onChange={field.onChange} />
            <FieldError message={fieldState.error?.message} />
          </Stack>
        )}
      />
      {BODY_METRICS.map(metric => (
        <Controller
          key={metric}
          control={control}
          name={metric}
          rules={{ deps: 'weightKg' }}
          render={({ field, fieldState }) => (
            <NumberField
              decimal
              label={BODY_RULES[metric].label}
              unit={metricSymbol(metric, unit)}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
            />
          )}
        />
      ))}
    </>
  )
}

/** The form lives outside its sheet, so that a sheet swiped away keeps what was typed. */
export function AddBodyEntry({ entries }: { entries: readonly BodyEntry[] }): ReactElement {
  const unit = useUnit()
  const today = useWallClock(localDate)
  const saving = useSaveBodyEntry()
  const [isOpen, setIsOpen] = useState(false)
  // Checked once Save is tapped and on each change from then on: the "8" of "80" is no mistake.
  const form = useForm({ resolver: zodResolver(bodyFormSchema(unit, today)), defaultValues: { ...BLANK, date: today } })

  function open(): void {
    if (BODY_METRICS.every(metric => form.getValues(metric) === ''))
      form.reset({ ...BLANK, date: today })
    setIsOpen(true)
  }

  function discard(): void {
    form.reset()
    setIsOpen(false)
  }

  async function save(values: BodyValues): Promise<void> {
    const earlier = entries.find(entry => entry.date === values.date)
    const confirmed = !earlier || await askToConfirm({
      title: 'Replace this day’s entry?',
      message: `${longDate(earlier.date)} already has an entry: ${describeEntry(earlier, unit)}.`,
      confirmLabel: 'Replace',
    })
    if (confirmed) {
      saving.mutate(values, {
        onSuccess() {
          discard()
          showMessage('Entry saved')
        },
      })
    }
  }

  const actions = (
    <>
      <Button label="Discard" variant="secondary" grow onPress={discard} />
      <Button label="Save" grow busy={saving.isPending} onPress={() => void form.handleSubmit(save)()} />
    </>
  )
  return (
    <>
      <Button label="Add entry" icon="add" onPress={open} />
      {isOpen && (
        <Sheet title="Add entry" actions={actions} onClose={() => setIsOpen(false)}>
          <Fields control={form.control} today={today} />
        </Sheet>
      )}
    </>
  )
}
