import { readQuickField } from '@workout-plan/core/methods/quick-start'
import { useState } from 'react'
import { useStore } from 'zustand'

import { quickStartStore } from '@/stores/quick-start-store'

import type { IntervalMethod } from '@workout-plan/core/methods/presets'
import type { QuickField, QuickStart } from '@workout-plan/core/methods/quick-start'

type FieldTexts = Partial<Record<QuickField, string>>

export interface QuickForm {
  /** Always valid: a field in error keeps its last good value here. */
  quick: QuickStart
  /** What is typed in the fields that are in error. */
  texts: FieldTexts
  errors: FieldTexts
  change: (values: Partial<QuickStart>) => void
  type: (field: QuickField, text: string) => void
}

export function useQuickStart(method: IntervalMethod): QuickForm {
  const quick = useStore(quickStartStore, all => all[method])
  const [faults, setFaults] = useState<{ method: IntervalMethod, field: QuickField, text: string, error: string }[]>([])
  const own = faults.filter(fault => fault.method === method && (fault.field !== 'blockRestSec' || quick.blocks > 1))

  function change(values: Partial<QuickStart>): void {
    quickStartStore.save({ ...quickStartStore.getState(), [method]: { ...quick, ...values } })
    setFaults(own.filter(({ field }) => !(field in values)))
  }

  function type(field: QuickField, text: string): void {
    const value = readQuickField(field, text)
    if (typeof value === 'number')
      change({ [field]: value })
    else
      setFaults([...own.filter(fault => fault.field !== field), { method, field, text, error: value }])
  }

  return {
    quick,
    texts: Object.fromEntries(own.map(({ field, text }) => [field, text])),
    errors: Object.fromEntries(own.map(({ field, error }) => [field, error])),
    change,
    type,
  }
}
