import { createContext, use, useEffect, useRef } from 'react'

import { SPACE } from '@/config/tokens'

import type { RefObject } from 'react'
import type { ScrollView, ScrollViewProps, View } from 'react-native'

type Reveal = (row: View | null) => void

/** Room for the exercise's name above a set that is scrolled to. */
const HEADROOM = 140

export const RevealContext = createContext<Reveal>(() => {})

interface RevealingList {
  reveal: Reveal
  scrollRef: RefObject<ScrollView | null>
  contentRef: RefObject<View | null>
  listeners: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>
}

/** Scrolls a row into view, and keeps it there when the keyboard or the rest bar takes its room. */
export function useRevealingList(): RevealingList {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const windowRef = useRef({ top: 0, height: 0 })
  const keptRef = useRef<View>(null)

  /** `formerHeight` leaves a row alone that the user had scrolled away from before the window shrank. */
  function scrollToKept(formerHeight?: number): void {
    const row = keptRef.current
    if (!contentRef.current || windowRef.current.height === 0)
      return
    row?.measureLayout(contentRef.current, (...[, rowTop, , rowHeight]) => {
      const { top, height } = windowRef.current
      const wasLeft = formerHeight !== undefined && (rowTop < top || rowTop > top + formerHeight)
      const least = Math.min(rowTop, rowTop + rowHeight + SPACE.lg - height)
      if (row === keptRef.current && rowHeight > 0 && !wasLeft && (top < least || top > rowTop))
        scrollRef.current?.scrollTo({ y: Math.max(0, least, rowTop - Math.max(HEADROOM, (height - rowHeight) / 2)) })
    })
  }

  return {
    scrollRef,
    contentRef,
    reveal(row) {
      keptRef.current = row
      scrollToKept()
    },
    listeners: {
      onScroll: ({ nativeEvent }) => void (windowRef.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent: { layout } }) {
        const formerHeight = windowRef.current.height
        windowRef.current.height = layout.height
        if (formerHeight === 0 || layout.height < formerHeight)
          scrollToKept(formerHeight || undefined)
      },
    },
  }
}

/** The ref of a row that is scrolled into view whenever it gets a new `reason` to be. */
export function useRevealed(reason: string | false): RefObject<View | null> {
  const rowRef = useRef<View>(null)
  const reveal = use(RevealContext)
  useEffect(() => {
    if (reason)
      reveal(rowRef.current)
  }, [reason, reveal])
  return rowRef
}
