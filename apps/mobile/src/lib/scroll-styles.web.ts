import { StyleSheet } from 'react-native'

import type { ViewStyle } from 'react-native'

const CSS: Record<string, object> = {
  // As a flex box, a scroller lays out all of its content twice at each change.
  scroller: { display: 'block' },
  // Fills such a scroller, and is centred in it.
  column: { minHeight: '100%', marginHorizontal: 'auto' },
  // The skipping starts after the first layout, so that the browser remembers the true height.
  skippedOutOfSight: {
    containIntrinsicHeight: 'auto none',
    animationKeyframes: { to: { contentVisibility: 'auto' } },
    animationDelay: '100ms',
    animationFillMode: 'forwards',
  },
}

export const SCROLL_STYLES = StyleSheet.create(CSS as Record<string, ViewStyle>)
