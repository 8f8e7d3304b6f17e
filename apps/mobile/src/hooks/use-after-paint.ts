import { useEffect, useState } from 'react'

/**
 * Follows the value once the frame that changed it is on screen. Unlike `useDeferredValue`, the render cannot be
 * paused: FlashList takes on new data while it renders, and its rows on screen then throw "index out of bounds".
 */
export function useAfterPaint<Value>(value: Value): Value {
  const [painted, setPainted] = useState(value)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(setPainted, 0, value)
    })
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [value])
  return painted
}
