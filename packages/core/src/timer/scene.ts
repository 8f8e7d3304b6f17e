import { EFFORT_WORDS } from '../methods/presets'
import { METHOD_LABELS, ROLE_LABELS } from '../model/labels'
import { formatClock, formatDuration } from '../units/duration'
import { formatCounter } from './places'
import { comingEffort, describeEffort } from './script'

import type { TimedStep, WorkStep } from '../timeline/steps'
import type { PhaseKind, TimerReading } from './reading'
import type { NamedPlace, Script } from './script'
import type { Timer } from './timer'

export type Mood = 'ready' | 'warmup' | 'main' | 'cooldown' | 'rest' | 'setRest' | 'paused' | 'done'

const MOOD_WORDS: Record<Mood, string> = {
  ready: 'Get ready',
  warmup: 'Warm up',
  main: 'Work',
  cooldown: 'Cool down',
  rest: 'Rest',
  setRest: 'Recover',
  paused: 'Paused',
  done: 'Done',
}

/** What the interval view says at one moment. */
export interface Scene {
  mood: Mood
  phase: PhaseKind | 'done'
  step: TimedStep
  dial: { word: string, figures: string, caption: string, total: number, left: number }
  timeLeft: string
  /** Such as "Tabata · Block 1 of 2". */
  heading: string
  /** The effort under way, or the one that this rest follows. */
  place: NamedPlace
  /** The exercise to show: the one under way, or else the one to get ready for. */
  featured?: NamedPlace
  /** During work: how to do it, and what follows it. */
  advice?: string
  next?: string
}

function moodOf({ paused, phase }: TimerReading, place: NamedPlace): Mood {
  if (paused)
    return 'paused'
  return phase === 'work' ? place.item.role : phase
}

function headingOf({ item, method, outer }: NamedPlace): string {
  const name = item.role === 'main' ? METHOD_LABELS[method] : ROLE_LABELS[item.role]
  return outer ? `${name} · ${formatCounter(outer)}` : name
}

function adviceOf({ leftMs, lengthMs }: TimerReading, { perSide, item }: NamedPlace): string | undefined {
  if (perSide)
    return leftMs > lengthMs / 2 ? 'First side: switch at halfway' : 'Second side'
  return item.effort && EFFORT_WORDS[item.effort]
}

function nextOf({ steps, index }: Timer, place: NamedPlace, coming: NamedPlace | undefined): string {
  const following = steps[index + 1]
  if (!following || following.kind === 'work')
    return `Next: ${coming?.name ?? 'finish'}`
  const rest = `Next: rest ${formatDuration(following.seconds)}`
  return coming && coming.name !== place.name ? `${rest}, then ${coming.name}` : rest
}

export function sceneOf(timer: Timer, reading: TimerReading, script: Script): Scene | undefined {
  const place = describeEffort(script, reading.step)
  if (!place)
    return undefined
  const current = { ...timer, index: reading.index, gettingReady: reading.phase === 'ready' }
  const coming = describeEffort(script, comingEffort(current, script))
  const mood = moodOf(reading, place)
  const { phase, step, secondsLeft } = reading
  const dial = {
    word: MOOD_WORDS[mood],
    figures: secondsLeft < 60 ? `${secondsLeft}` : formatClock(secondsLeft),
    caption: formatCounter(place.inner),
    total: Math.ceil(reading.lengthMs / 1000),
    left: secondsLeft,
  }
  const timeLeft = `${formatClock(Math.ceil(reading.totalLeftMs / 1000))} left`
  const scene = { mood, phase, step, dial, timeLeft, heading: headingOf(place), place }
  return phase === 'work'
    ? { ...scene, featured: place, advice: adviceOf(reading, place), next: nextOf(current, place, coming) }
    : { ...scene, featured: coming }
}

/** After the last phase: how long the user worked, and what is next. */
export function closingSceneOf(timer: Timer, script: Script, workedSec: (of: WorkStep) => number): Scene | undefined {
  const rounds = timer.steps.filter(step => step.kind === 'work')
  const step = rounds.at(-1)
  const place = describeEffort(script, step)
  const figures = formatClock(rounds.reduce((total, round) => total + workedSec(round), 0))
  return step && place && {
    mood: 'done',
    phase: 'done',
    step,
    dial: { word: MOOD_WORDS.done, figures, caption: 'of work', total: 1, left: 1 },
    timeLeft: 'Finished',
    heading: headingOf(place),
    place,
    featured: describeEffort(script, script.afterRun),
  }
}
