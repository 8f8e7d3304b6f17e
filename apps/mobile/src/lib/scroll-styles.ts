import type { ViewStyle } from 'react-native'

/** A phone lays out and draws only what has changed, and needs none of these. */
export const SCROLL_STYLES: Partial<Record<'scroller' | 'column' | 'skippedOutOfSight', ViewStyle>> = {}
