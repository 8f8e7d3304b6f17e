import { useSyncExternalStore } from 'react'

function everySecond(notify: () => void): () => void {
  const interval = setInterval(notify, 1000)
  return () => clearInterval(interval)
}

/** Something read from the wall clock, checked each second. The view renders only when the answer changes. */
export function useWallClock<Answer extends string | number | boolean>(read: (wallMs: number) => Answer): Answer {
  return useSyncExternalStore(everySecond, () => read(Date.now()))
}
