import { formatCounter } from './places'
import { isIntervalRun } from './reading'
import { comingEffort, describeEffort } from './script'
import { advanceTimer, isFinished, phaseEndsAt } from './timer'

import type { NamedPlace, Script } from './script'
import type { Timer } from './timer'

export const TIMER_SIGNALS = ['countdown', 'work', 'rest', 'halfway', 'blockEnd', 'finish'] as const
/** Each has a sound and a vibration of its own. */
export type Signal = typeof TIMER_SIGNALS[number] | 'lower' | 'lift'

export interface Cue {
  signal?: Signal
  words?: string
}

export interface TimedCue extends Cue {
  at: number
}

interface PhaseCue extends Cue {
  offsetMs: number
}

/** A cue that is later than this would mislead, so it is dropped. */
const STALE_MS = 900
const COUNTDOWN_SEC = [3, 2, 1]
const HALFWAY_FROM_MS = 60_000
const WARNING_MS = 10_000
const WARNING_FROM_MS = 30_000

function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).map(part => `${part}.`).join(' ')
}

function lastCall({ inner, outer }: NamedPlace): string | undefined {
  if (outer?.unit === 'Lap')
    return inner.at === 1 && outer.at === outer.of ? 'Last lap' : undefined
  return inner.unit !== 'Exercise' && inner.of > 1 && inner.at === inner.of
    ? `Last ${inner.unit.toLowerCase()}`
    : undefined
}

function workCue(timer: Timer, place: NamedPlace | undefined): Cue {
  // A rest has just announced the exercise.
  const announced = timer.index > 0 && timer.steps[timer.index - 1]?.kind !== 'work'
  return { signal: 'work', words: sentences(!announced && place?.name, (place && lastCall(place)) ?? 'Go') }
}

function restCue(place: NamedPlace | undefined, next: NamedPlace | undefined): Cue {
  const upNext = next && next.name !== place?.name && `Next: ${next.name}`
  if (!place?.endsBlock)
    return { signal: 'rest', words: sentences('Rest', upNext) }
  return { signal: 'blockEnd', words: sentences(`${place.outer ? formatCounter(place.outer) : 'Block'} done`, upNext) }
}

function closingCue(timer: Timer, next: NamedPlace | undefined): Cue {
  if (!next)
    return { signal: 'finish', words: sentences('Workout complete') }
  return timer.steps.at(-1)?.kind === 'work'
    ? { signal: 'blockEnd', words: sentences('Done', `Next: ${next.name}`) }
    : { signal: 'work', words: sentences('Rest over', `Next: ${next.name}`) }
}

/** What marks the start of the current phase. A rest that doesn't end timed work starts in silence. */
export function openingCue(timer: Timer, script: Script): Cue | undefined {
  const next = describeEffort(script, comingEffort(timer, script))
  const step = timer.steps[timer.index]
  if (!step)
    return closingCue(timer, next)
  if (timer.gettingReady)
    return { words: sentences('Get ready', next?.name) }
  const place = describeEffort(script, step)
  if (step.kind === 'work')
    return workCue(timer, place)
  return timer.steps[timer.index - 1]?.kind === 'work' ? restCue(place, next) : undefined
}

function countdown({ lengthMs }: Timer): PhaseCue[] {
  return COUNTDOWN_SEC
    .map((seconds): PhaseCue => ({ offsetMs: lengthMs - seconds * 1000, signal: 'countdown' }))
    .filter(cue => cue.offsetMs > 0)
}

function cuesWithinWork(timer: Timer, script: Script): PhaseCue[] {
  const perSide = describeEffort(script, timer.steps[timer.index])?.perSide
  if (!perSide && timer.lengthMs < HALFWAY_FROM_MS)
    return countdown(timer)
  const offsetMs = timer.lengthMs / 2
  const halfway: PhaseCue = { offsetMs, signal: 'halfway', words: sentences(perSide ? 'Switch sides' : 'Halfway') }
  return [halfway, ...countdown(timer).filter(cue => cue.offsetMs > offsetMs)]
}

/** 3-2-1 always means that something is about to start or stop, so a rest that leads into more rest has none. */
function cuesWithinRest(timer: Timer, script: Script): PhaseCue[] {
  const following = timer.steps[timer.index + 1]
  const leadsToEffort = timer.gettingReady || (following ? following.kind === 'work' : script.afterRun !== undefined)
  if (!leadsToEffort)
    return []
  if (timer.lengthMs < WARNING_FROM_MS || !isIntervalRun(timer))
    return countdown(timer)
  const next = describeEffort(script, comingEffort(timer, script))
  return [{ offsetMs: timer.lengthMs - WARNING_MS, words: sentences('Ten seconds', next?.name) }, ...countdown(timer)]
}

function cuesWithin(timer: Timer, script: Script): PhaseCue[] {
  if (isFinished(timer))
    return []
  const working = !timer.gettingReady && timer.steps[timer.index]?.kind === 'work'
  return working ? cuesWithinWork(timer, script) : cuesWithinRest(timer, script)
}

/** The current phase's cues in order, from the user's last action on. */
function cuesOfPhase(timer: Timer, script: Script): TimedCue[] {
  if (timer.paused)
    return []
  const opening = openingCue(timer, script)
  return [...opening ? [{ ...opening, offsetMs: 0 }] : [], ...cuesWithin(timer, script)]
    .filter(({ offsetMs }) => offsetMs >= timer.elapsedMs)
    .map(({ offsetMs, ...cue }) => ({ ...cue, at: timer.since + (offsetMs - timer.elapsedMs) }))
}

/** The one cue that belongs to this moment, if any. However many were missed, they are never played late. */
export function cueAt(timer: Timer, now: number, script: Script): TimedCue | undefined {
  return cuesOfPhase(advanceTimer(timer, now).timer, script).filter(({ at }) => at <= now && now - at < STALE_MS).at(-1)
}

/** The next instant at which there is a cue to play or a phase to end; never, for a paused timer. */
export function nextWakeAt(timer: Timer, now: number, script: Script): number {
  return cuesOfPhase(timer, script).find(({ at }) => at > now)?.at ?? phaseEndsAt(timer)
}
