import { effortKey } from '@workout-plan/core/timeline/steps'
import { useState } from 'react'

import { playerViewStore } from '@/stores/player-view-store'
import { dispatchWorkout, runningWorkout } from '@/stores/workout-store'

import { confirmLoad } from './tick-off'

import type { NumberInputProps } from '@/components/ui/input'
import type { Unit } from '@workout-plan/core/model/vocabulary'
import type { EffortRef } from '@workout-plan/core/timeline/steps'
import type { SetField } from '@workout-plan/core/workout/set-fields'
import type { SetValues, TypedValues } from '@workout-plan/core/workout/workout'

interface Draft {
  text: string
  /** What to put back, should the text end up unreadable. */
  before: number | null | undefined
  message?: string
}

export interface SetInputs {
  propsOf: (field: SetField) => Omit<NumberInputProps, 'label'>
  step: (field: SetField, direction: 1 | -1) => void
  /** Shows what is wrong with the typed text, and answers whether the set may be logged. */
  check: () => boolean
  message: string | undefined
}

function storedNow(ref: EffortRef, { name }: SetField): Draft['before'] {
  const workout = runningWorkout()
  const done = workout?.done[effortKey(ref)]
  return done ? done[name] ?? null : workout?.typed[effortKey(ref)]?.[name]
}

/** Each readable keystroke is stored at once, so neither a kill nor a tap elsewhere loses it. */
export function useSetInputs(ref: EffortRef, values: SetValues, unit: Unit): SetInputs {
  const [drafts, setDrafts] = useState<Partial<Record<keyof SetValues, Draft>>>({})
  const [showsErrors, setShowsErrors] = useState(false)
  const message = Object.values(drafts).find(draft => draft?.message)?.message
  const enter = (typed: TypedValues): boolean => dispatchWorkout({ type: 'enter', ref, values: typed })
  const setDraft = ({ name }: SetField, draft?: Draft): void => setDrafts(all => ({ ...all, [name]: draft }))

  function type(field: SetField, text: string): void {
    const draft = drafts[field.name]
    const before = draft ? draft.before : storedNow(ref, field)
    const typed = field.read(text)
    const stored = enter({ [field.name]: typed.ok ? typed.value ?? null : before })
    setDraft(field, stored ? { text, before, message: typed.ok ? undefined : typed.message } : undefined)
    setShowsErrors(false)
  }

  async function leave(field: SetField): Promise<void> {
    const draft = drafts[field.name]
    if (!draft || draft.message)
      return setShowsErrors(message !== undefined)
    setDraft(field, undefined)
    const correctsLoad = field.name === 'loadKg' && runningWorkout()?.done[effortKey(ref)] !== undefined
    if (correctsLoad && !await confirmLoad(ref, unit))
      enter({ loadKg: draft.before })
  }

  return {
    message: showsErrors ? message : undefined,
    propsOf: field => ({
      value: drafts[field.name]?.text ?? field.show(values[field.name]),
      decimal: !field.whole,
      placeholder: field.placeholder,
      invalid: showsErrors && drafts[field.name]?.message !== undefined,
      maxLength: 12,
      onChangeText: text => type(field, text),
      onFocus: () => playerViewStore.setState({ editingKey: effortKey(ref) }),
      onBlur: () => void leave(field),
    }),
    step(field, direction) {
      setDraft(field, undefined)
      enter({ [field.name]: field.step(values[field.name], direction) })
    },
    check() {
      if (message !== undefined)
        setShowsErrors(true)
      else if (Object.values(drafts).some(Boolean))
        setDrafts({})
      return message === undefined
    },
  }
}
