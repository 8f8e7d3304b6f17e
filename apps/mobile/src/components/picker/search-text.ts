import { createRef } from 'react'
import { createStore } from 'zustand/vanilla'

import type { RefObject } from 'react'
import type { TextInput } from 'react-native'
import type { StoreApi } from 'zustand/vanilla'

interface Typed {
  value: string
  selection?: { start: number, end: number }
}

/** A store, so that a keystroke renders the field and the results, and not the panel around them. */
export interface SearchText extends StoreApi<Typed> {
  field: {
    ref: RefObject<TextInput | null>
    onChangeText: (text: string) => void
    onSelectionChange: () => void
    onSubmitEditing: () => void
  }
  /** After a pick the results stay, and the next letter typed starts a new search. */
  readyForNext: () => void
  stopTyping: () => void
}

export function createSearchText(): SearchText {
  const store = createStore<Typed>(() => ({ value: '' }))
  const ref = createRef<TextInput>()
  let isTyping = false

  function onChangeText(value: string): void {
    isTyping = true
    store.setState({ value, selection: undefined })
  }

  function readyForNext(): void {
    if (!isTyping)
      return
    ref.current?.focus()
    store.setState(({ value }) => ({ selection: { start: 0, end: value.length } }))
  }

  function stopTyping(): void {
    isTyping = false
    ref.current?.blur()
  }

  const onSelectionChange = (): void => store.setState({ selection: undefined })
  const field = { ref, onChangeText, onSelectionChange, onSubmitEditing: stopTyping }
  return { ...store, field, readyForNext, stopTyping }
}
