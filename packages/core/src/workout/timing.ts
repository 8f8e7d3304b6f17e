import { effortKey } from '../timeline/steps'
import { controlTimer } from '../timer/controls'
import { advanceTimer, isFinished, phaseEndsAt, startTimer, timedRunAt } from '../timer/timer'
import { isDone, stepsToday } from './progress'
import { logEffort } from './sets'
import { refOf } from './workout'

import type { EffortRef, WorkStep } from '../timeline/steps'
import type { TimerControl } from '../timer/controls'
import type { Timer, TimerChange } from '../timer/timer'
import type { Moment, Workout } from './workout'

/** When a round ended by the wall clock, which can be hours before the app learns of it. */
function endOfRound(timer: Timer, step: WorkStep, now: Moment): number {
  const later = timer.steps.slice(timer.gettingReady ? timer.index : timer.index + 1, timer.steps.indexOf(step) + 1)
  const dueMs = timer.paused
    ? timer.since
    : later.reduce((end, { seconds }) => end + seconds * 1000, phaseEndsAt(timer))
  return Math.round(now.wallMs - Math.max(0, now.timerMs - dueMs))
}

function changeTimer(workout: Workout, now: Moment, change: (timer: Timer) => TimerChange): Workout {
  const before = workout.timer
  const after = before && change(before)
  if (!before || !after || after.timer === before)
    return workout
  return after.rounds.reduce((state: Workout, { step, seconds, seen }) => {
    const atMs = endOfRound(before, step, now)
    if (seen)
      return logEffort(state, step, atMs, seconds)
    const others = state.unconfirmed.filter(round => effortKey(round.ref) !== effortKey(step))
    return isDone(state, step) ? state : { ...state, unconfirmed: [...others, { ref: refOf(step), seconds, atMs }] }
  }, { ...workout, timer: isFinished(after.timer) ? undefined : after.timer })
}

export function advance(workout: Workout, now: Moment): Workout {
  return changeTimer(workout, now, timer => advanceTimer(timer, now.timerMs))
}

export function control(workout: Workout, action: TimerControl, now: Moment): Workout {
  return changeTimer(workout, now, timer => controlTimer(timer, action, now.timerMs))
}

/** A round that is under way is logged with the seconds worked so far. */
export function stopTimer(workout: Workout, now: Moment): Workout {
  return workout.timer ? { ...control(workout, 'skip', now), timer: undefined } : workout
}

/** Plays from a timed round up to the next rep set, leaving out the rounds that are done. */
export function startRun(workout: Workout, ref: EffortRef, now: Moment, readySec = 0): Workout {
  const stopped = stopTimer(workout, now)
  const steps = stepsToday(stopped)
  const from = steps.findIndex(step => step.kind === 'work' && effortKey(step) === effortKey(ref))
  const run = from < 0 ? [] : timedRunAt(steps, from).filter(step => !isDone(stopped, step))
  return run.length > 0 ? { ...stopped, focusId: ref.itemId, timer: startTimer(run, now.timerMs, readySec) } : stopped
}

/** The user's word on the rounds that the app did not see. Those not done stay open. */
export function settleRounds(workout: Workout, done: boolean): Workout {
  const rounds = done ? workout.unconfirmed : []
  return rounds.reduce(
    (state: Workout, { ref, atMs, seconds }) => logEffort(state, ref, atMs, seconds),
    { ...workout, unconfirmed: [] },
  )
}
