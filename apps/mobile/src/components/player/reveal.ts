import { createContext, use, useEffect, useRef } from 'react'

import { SPACE } from '@/config/tokens'

import type { RefObject } from 'react'
import type { ScrollView, ScrollViewProps, View } from 'react-native'

type Reveal = (row: View | null) => void

/** Room for the exercise's name above a set that is scrolled to from below. */
const HEADROOM = 140

export const RevealContext = createContext<Reveal>(() => {})

interface RevealingList {
  reveal: Reveal
  scrollRef: RefObject<ScrollView | null>
  contentRef: RefObject<View | null>
  listeners: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onScrollBeginDrag'>
}

/** Keeps one row in view: when it is asked to, and again when the keyboard or the rest bar takes room. */
export function useRevealingList(): RevealingList {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const windowRef = useRef({ top: 0, height: 0 })
  const keptRef = useRef<View>(null)

  function reveal(row: View | null): void {
    keptRef.current = row
    if (!contentRef.current || windowRef.current.height === 0)
      return
    row?.measureLayout(contentRef.current, (...[, rowTop, , rowHeight]) => {
      const { top, height } = windowRef.current
      const highest = Math.min(rowTop, rowTop + rowHeight + SPACE.lg - height)
      if (rowHeight > 0 && (top < highest || top > rowTop))
        scrollRef.current?.scrollTo({ y: Math.max(0, highest, top > rowTop ? rowTop - HEADROOM : 0) })
    })
  }

  return {
    reveal,
    scrollRef,
    contentRef,
    listeners: {
      onScroll: ({ nativeEvent }) => void (windowRef.current.top = nativeEvent.contentOffset.y),
      onScrollBeginDrag: () => void (keptRef.current = null),
      onLayout({ nativeEvent: { layout } }) {
        const hadRoom = windowRef.current.height
        windowRef.current.height = layout.height
        if (hadRoom === 0 || layout.height < hadRoom)
          reveal(keptRef.current)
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
