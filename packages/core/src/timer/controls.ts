import { advanceTimer, elapsedAt, enterStep, isFinished, leavePhase } from './timer'

import type { Timer, TimerChange } from './timer'

export const ADJUST_SEC = 15

export const TIMER_CONTROLS = ['pause', 'resume', 'skip', 'back', 'restart', 'lengthen', 'shorten'] as const
export type TimerControl = typeof TIMER_CONTROLS[number]

function withNoRound(timer: Timer): TimerChange {
  return { timer, rounds: [] }
}

const CONTROLS: Record<TimerControl, (timer: Timer, now: number) => TimerChange> = {
  pause: timer => withNoRound({ ...timer, paused: true }),
  resume: timer => withNoRound({ ...timer, paused: false }),
  skip: (timer, now) => leavePhase(timer, now, true),
  back: (timer, now) => timer.index === 0
    ? withNoRound({ ...timer, elapsedMs: 0 })
    : withNoRound(enterStep(timer, timer.index - 1, now)),
  restart: timer => withNoRound({ ...timer, elapsedMs: 0 }),
  lengthen: timer => withNoRound({ ...timer, lengthMs: timer.lengthMs + ADJUST_SEC * 1000 }),
  shorten: (timer, now) => {
    const lengthMs = timer.lengthMs - ADJUST_SEC * 1000
    return lengthMs > timer.elapsedMs ? withNoRound({ ...timer, lengthMs }) : leavePhase(timer, now, true)
  },
}

/** Acts on the phase that `now` falls in. A paused timer stays paused until it is resumed. */
export function controlTimer(timer: Timer, control: TimerControl, now: number): TimerChange {
  const caughtUp = advanceTimer(timer, now)
  if (isFinished(caughtUp.timer))
    return caughtUp
  const current = { ...caughtUp.timer, elapsedMs: elapsedAt(caughtUp.timer, now), since: now }
  const changed = CONTROLS[control](current, now)
  return { timer: changed.timer, rounds: [...caughtUp.rounds, ...changed.rounds] }
}
