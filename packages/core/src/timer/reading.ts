import { advanceTimer, elapsedAt } from './timer'

import type { TimedStep } from '../timeline/steps'
import type { Timer } from './timer'

export type PhaseKind = TimedStep['kind'] | 'ready'

export interface TimerReading {
  phase: PhaseKind
  index: number
  /** While getting ready, the step that is about to start. */
  step: TimedStep
  paused: boolean
  lengthMs: number
  leftMs: number
  /** Rounded up, as a countdown shows it: 0 is never on screen. */
  secondsLeft: number
  totalLeftMs: number
}

/** What the timer shows at `now`; nothing once its run is over. */
export function readTimer(timer: Timer, now: number): TimerReading | undefined {
  const current = advanceTimer(timer, now).timer
  const { index, steps, gettingReady, lengthMs, paused } = current
  const step = steps[index]
  if (!step)
    return undefined
  const leftMs = lengthMs - elapsedAt(current, now)
  const laterSec = steps.slice(gettingReady ? index : index + 1).reduce((total, { seconds }) => total + seconds, 0)
  return {
    phase: gettingReady ? 'ready' : step.kind,
    index,
    step,
    paused,
    lengthMs,
    leftMs,
    secondsLeft: Math.ceil(leftMs / 1000),
    totalLeftMs: leftMs + laterSec * 1000,
  }
}

/** Whether the run holds timed work, and so needs the interval view; a lone rest does not. */
export function isIntervalRun(timer: Timer): boolean {
  return timer.steps.some(step => step.kind === 'work')
}
