import { useRef, useState } from 'react'

import type { RefObject } from 'react'
import type { TextInput } from 'react-native'

interface Selection {
  start: number
  end: number
}

interface SearchText {
  field: {
    ref: RefObject<TextInput | null>
    value: string
    selection: Selection | undefined
    onChangeText: (text: string) => void
    onSelectionChange: () => void
    onSubmitEditing: () => void
  }
  /** After a pick the results stay, and the next letter typed starts a new search. */
  readyForNext: () => void
  stopTyping: () => void
}

export function useSearchText(): SearchText {
  const inputRef = useRef<TextInput>(null)
  const isTypingRef = useRef(false)
  const [value, setValue] = useState('')
  const [selection, setSelection] = useState<Selection>()

  function onChangeText(text: string): void {
    isTypingRef.current = true
    setSelection(undefined)
    setValue(text)
  }

  function readyForNext(): void {
    if (!isTypingRef.current)
      return
    inputRef.current?.focus()
    setSelection({ start: 0, end: value.length })
  }

  function stopTyping(): void {
    isTypingRef.current = false
    inputRef.current?.blur()
  }

  const onSelectionChange = (): void => setSelection(undefined)
  const field = { ref: inputRef, value, selection, onChangeText, onSelectionChange, onSubmitEditing: stopTyping }
  return { field, readyForNext, stopTyping }
}
