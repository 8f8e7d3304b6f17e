import { useEffect, useEffectEvent, useRef } from 'react'
import { Keyboard, TextInput } from 'react-native'

import type { RefObject } from 'react'
import type { ScrollView, View } from 'react-native'

/** A screen's footer rides on top of the keyboard, and covers a field as well. */
const FOOTER_HEIGHT = 100
const LABEL_HEIGHT = 40

/** Reports the focused field when the keyboard opens over it. iOS shrinks the list then, and does not scroll it. */
export function useCoveredField(onCovered: (field: Pick<View, 'measureLayout'>) => void): void {
  const report = useEffectEvent(onCovered)
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      const field = TextInput.State.currentlyFocusedInput()
      field?.measureInWindow((_left, top, _width, height) => {
        if (top + height > endCoordinates.screenY - FOOTER_HEIGHT)
          report(field)
      })
    })
    return () => subscription.remove()
  }, [])
}

/** The ref of a form's scroll view, which then brings a covered field to its top. */
export function useFormScroll(): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null)
  useCoveredField((field) => {
    const frame = scrollRef.current?.getNativeScrollRef()
    if (frame)
      field.measureLayout(frame, (_left, top) => scrollRef.current?.scrollTo({ y: top - LABEL_HEIGHT }))
  })
  return scrollRef
}
