import type { Step, TimedStep, WorkStep } from '../timeline/steps'

/** A phase that ended longer ago than this ended while the app was suspended or dead. */
export const SEEN_WITHIN_MS = 2000
/** A round that is cut shorter than this was passed over, not worked. */
const SHORTEST_ROUND_MS = 3000

/** Plain data that survives a kill. It holds instants and lengths, never a count of ticks. */
export interface Timer {
  steps: readonly TimedStep[]
  /** Equals the number of steps once the run is over. */
  index: number
  /** The current phase is the countdown that leads into the step at `index`. */
  gettingReady: boolean
  /** The current phase's length, with the user's changes. */
  lengthMs: number
  /** How much of the current phase had passed at the instant `since`. */
  elapsedMs: number
  since: number
  paused: boolean
}

export interface FinishedRound {
  step: WorkStep
  seconds: number
  /** False where the app was not running when the round ended, so the user has to confirm it. */
  seen: boolean
}

export interface TimerChange {
  timer: Timer
  rounds: FinishedRound[]
}

/** The steps from `from` on that follow one another by themselves: all up to the next rep set. */
export function timedRunAt(steps: readonly Step[], from: number): TimedStep[] {
  const run: TimedStep[] = []
  for (const step of steps.slice(from)) {
    if (step.kind === 'reps')
      break
    run.push(step)
  }
  return run
}

export function isFinished(timer: Timer): boolean {
  return timer.index >= timer.steps.length
}

export function enterStep(timer: Timer, index: number, at: number): Timer {
  const lengthMs = (timer.steps[index]?.seconds ?? 0) * 1000
  return { ...timer, index, gettingReady: false, lengthMs, elapsedMs: 0, since: at }
}

export function startTimer(steps: readonly TimedStep[], now: number, getReadySec = 0): Timer {
  const lead = { steps, index: 0, lengthMs: getReadySec * 1000, elapsedMs: 0, since: now, paused: false }
  const timer = { ...lead, gettingReady: true }
  return getReadySec > 0 && steps[0]?.kind === 'work' ? timer : enterStep(timer, 0, now)
}

export function elapsedAt(timer: Timer, now: number): number {
  return timer.elapsedMs + (timer.paused ? 0 : Math.max(0, now - timer.since))
}

/** When the current phase ends, if nobody touches the timer. */
export function phaseEndsAt(timer: Timer): number {
  return timer.paused || isFinished(timer) ? Infinity : timer.since + timer.lengthMs - timer.elapsedMs
}

/** Ends the current phase at the instant `at`. */
export function leavePhase(timer: Timer, at: number, seen: boolean): TimerChange {
  if (timer.gettingReady)
    return { timer: enterStep(timer, timer.index, at), rounds: [] }
  const step = timer.steps[timer.index]
  const workedMs = Math.min(timer.lengthMs, elapsedAt(timer, at))
  const counts = step?.kind === 'work' && workedMs >= SHORTEST_ROUND_MS
  return {
    timer: enterStep(timer, timer.index + 1, at),
    rounds: counts ? [{ step, seconds: Math.round(workedMs / 1000), seen }] : [],
  }
}

/**
 * Moves to the phase that `now` falls in, and returns the same timer where that is the current one.
 * Each phase starts at the instant when the last one was due to end, so lateness never adds up.
 */
export function advanceTimer(timer: Timer, now: number): TimerChange {
  if (now < timer.since)
    return { timer: { ...timer, since: now }, rounds: [] }
  const rounds: FinishedRound[] = []
  let current = timer
  for (let end = phaseEndsAt(current); end <= now; end = phaseEndsAt(current)) {
    const left = leavePhase(current, end, current === timer && now - end <= SEEN_WITHIN_MS)
    rounds.push(...left.rounds)
    current = left.timer
  }
  return { timer: current, rounds }
}
