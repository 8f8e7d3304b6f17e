import type { ViewProps } from 'react-native'

export type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'>

/** A phone presses as the finger lifts, and needs nothing more. */
export function promptPress(_press: () => void): TouchHandlers {
  return {}
}
