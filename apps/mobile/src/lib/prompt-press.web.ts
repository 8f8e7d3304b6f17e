import type { TouchHandlers } from './prompt-press'
import type { GestureResponderEvent } from 'react-native'

const SLOP_PX = 10

let landed = { x: 0, y: 0 }

function placeOf({ nativeEvent }: GestureResponderEvent): typeof landed {
  const [touch] = nativeEvent.changedTouches
  return { x: touch?.pageX ?? 0, y: touch?.pageY ?? 0 }
}

/** Presses as the finger lifts. A browser would first replay the touch as mouse events and move the focus. */
export function promptPress(press: () => void): TouchHandlers {
  return {
    onTouchStart(event) {
      landed = placeOf(event)
    },
    onTouchEnd(event) {
      const { x, y } = placeOf(event)
      // A touch that scrolled cannot be cancelled.
      if (!event.cancelable || Math.hypot(x - landed.x, y - landed.y) > SLOP_PX)
        return
      event.preventDefault()
      press()
    },
  }
}
