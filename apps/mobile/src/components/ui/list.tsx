import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import useLatestCallback from 'use-latest-callback'

import { SCROLL_STYLES } from '@/lib/scroll-styles'

import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import type { ReactElement, Ref } from 'react'
import type { LayoutChangeEvent, ViewProps } from 'react-native'

// The list would otherwise follow a row to its new place when the data changes.
const KEEP_OFFSET = { disabled: true }
const SCROLLER = { style: SCROLL_STYLES.scroller }

/** A browser reports a layout late, to the handler of that time. FlashList throws if its row has gone by then. */
function Cell({ onLayout, ...view }: ViewProps): ReactElement {
  const reportLayout = useLatestCallback((event: LayoutChangeEvent) => onLayout?.(event))
  return <View {...view} onLayout={reportLayout} />
}

export type ListProps<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }

/** For lists of any length: only the rows near the window are drawn. */
export function List<Row>(props: ListProps<Row>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={KEEP_OFFSET}
      overrideProps={SCROLLER}
      {...props}
    />
  )
}
