import { readTimer } from '@workout-plan/core/timer/reading'
import { useCallback, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { workoutNow } from '@/lib/workout-clock'

import type { TimerReading } from '@workout-plan/core/timer/reading'
import type { Timer } from '@workout-plan/core/timer/timer'

/** A change takes a frame or two to reach the glass, so it is drawn that much ahead and shows with its sound. */
const DRAW_AHEAD_MS = 25

/** The instant at which the digits last changed. It stays the same for a second, and so do the views. */
function shownSince(timer: Timer | undefined): number {
  if (!timer || timer.paused)
    return timer?.since ?? 0
  const now = workoutNow() + DRAW_AHEAD_MS
  const reading = readTimer(timer, now)
  return reading ? Math.max(timer.since, now + reading.leftMs - reading.secondsLeft * 1000) : Infinity
}

function onEachSecond(timer: Timer | undefined, notify: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined
  function tick(): void {
    clearTimeout(timeout)
    const reading = timer && readTimer(timer, workoutNow() + DRAW_AHEAD_MS)
    if (reading && !reading.paused)
      timeout = setTimeout(tick, reading.leftMs % 1000 || 1000)
    notify()
  }
  tick()
  const appState = AppState.addEventListener('change', tick)
  return () => {
    clearTimeout(timeout)
    appState.remove()
  }
}

/** What a timer shows. Renders once a second, on the second. */
export function useTimerReading(timer: Timer | undefined): TimerReading | undefined {
  const subscribe = useCallback((notify: () => void) => onEachSecond(timer, notify), [timer])
  const instant = useSyncExternalStore(subscribe, () => shownSince(timer))
  return timer && instant < Infinity ? readTimer(timer, instant) : undefined
}
