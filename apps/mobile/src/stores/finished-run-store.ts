import { createStore } from 'zustand/vanilla'

import type { Timer } from '@workout-plan/core/timer/timer'

const SHOWN_MS = 3000

/** An interval run that has just reached its end. The view says so for a moment before the list takes over. */
export const finishedRunStore = createStore<Timer | null>(() => null)

export function dismissFinishedRun(): void {
  finishedRunStore.setState(null, true)
}

export function showFinishedRun(timer: Timer): void {
  finishedRunStore.setState(timer, true)
  setTimeout(dismissFinishedRun, SHOWN_MS)
}
