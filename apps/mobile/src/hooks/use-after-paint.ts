import { useEffect, useState } from 'react'

import { afterPaint } from '@/lib/after-paint'

/**
 * Follows the value once the frame that changed it is on screen. Unlike `useDeferredValue`, the render cannot be
 * paused: FlashList takes on new data while it renders, and its rows on screen then throw "index out of bounds".
 */
export function useAfterPaint<Value>(value: Value): Value {
  const [painted, setPainted] = useState(value)
  useEffect(() => afterPaint(() => setPainted(value)), [value])
  return painted
}
