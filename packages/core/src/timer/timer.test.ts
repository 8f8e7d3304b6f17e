import { describe, expect, it } from 'vitest'

import { counted, DEFAULT_TABATA, timed, timerOver } from '../testing/timed-sessions'
import { stepsOf } from '../timeline/steps'
import { controlTimer } from './controls'
import { isIntervalRun, readTimer } from './reading'
import { advanceTimer, isFinished, phaseEndsAt, startTimer, timedRunAt } from './timer'

import type { Timer } from './timer'

function shown(timer: Timer, second: number) {
  const reading = readTimer(timer, second * 1000)
  const paused = reading?.paused ? ' paused' : ''
  return reading && `${reading.phase} ${reading.step.round + 1}, ${reading.secondsLeft} s${paused}`
}

const tabata = timerOver(DEFAULT_TABATA)

describe('the timer', () => {
  it('starts a default Tabata at once and ends it after four minutes', () => {
    expect([0, 19.999, 20, 30, 239.999, 240].map(second => shown(tabata, second)))
      .toEqual(['work 1, 20 s', 'work 1, 1 s', 'rest 1, 10 s', 'work 2, 20 s', 'rest 8, 1 s', undefined])
  })

  it('has 30 s of a 90 s rest left after a suspension of 60 s', () => {
    const rest = startTimer(timedRunAt(stepsOf([counted('A', 2, 90)]), 1), 0)
    expect(shown(rest, 60)).toBe('rest 1, 30 s')
    expect(isIntervalRun(rest)).toBe(false)
  })

  it('is in round 4 after a suspension from second 5 to 100, with three rounds to confirm', () => {
    const { timer, rounds } = advanceTimer(advanceTimer(tabata, 5000).timer, 100_000)
    expect(shown(timer, 100)).toBe('work 4, 10 s')
    expect(rounds.map(({ step, seconds, seen }) => [step.round, seconds, seen]))
      .toEqual([[0, 20, false], [1, 20, false], [2, 20, false]])
  })

  it('does not count as seen a round that it only caught the end of', () => {
    expect(advanceTimer(tabata, 50_100).rounds.map(round => round.seen)).toEqual([false, false])
  })

  it('ends three rounds of 5/0 at 15 s', () => {
    const timer = timerOver([timed('A', [5, 0, 3])])
    expect([4.5, 5, 14.5, 15].map(second => shown(timer, second)))
      .toEqual(['work 1, 1 s', 'work 2, 5 s', 'work 3, 1 s', undefined])
  })

  it('does not let lateness add up', () => {
    let timer = tabata
    while (timer.index < 15)
      timer = advanceTimer(timer, phaseEndsAt(timer) + 700).timer
    expect(phaseEndsAt(timer)).toBe(240_000)
  })

  it('counts down before the first round when asked to, and logs nothing for it', () => {
    const timer = timerOver(DEFAULT_TABATA, 5)
    expect([0, 5, 244.5].map(second => shown(timer, second))).toEqual(['ready 1, 5 s', 'work 1, 20 s', 'rest 8, 1 s'])
    expect(readTimer(timer, 0)?.totalLeftMs).toBe(245_000)
    expect(advanceTimer(timer, 5000).rounds).toEqual([])
  })

  it('goes on from where it was when the time is earlier than its last change', () => {
    const resumed = controlTimer(tabata, 'resume', 8000).timer
    expect(shown(advanceTimer(resumed, -3_600_000).timer, -3598)).toBe('work 1, 10 s')
  })

  it('runs up to the next rep set', () => {
    const steps = stepsOf([timed('A', [30, 15]), counted('B', 1, 60), timed('C', [30, 0])])
    expect(timedRunAt(steps, 0).map(step => step.kind)).toEqual(['work', 'rest'])
  })
})

describe('its controls', () => {
  it.each([
    ['pause', 8, 'work 1, 12 s paused'],
    ['skip', 8, 'rest 1, 10 s'],
    ['skip', 25, 'work 2, 20 s'],
    ['back', 8, 'work 1, 20 s'],
    ['back', 25, 'work 1, 20 s'],
    ['back', 35, 'rest 1, 10 s'],
    ['restart', 28, 'rest 1, 10 s'],
    ['lengthen', 8, 'work 1, 27 s'],
    ['shorten', 2, 'work 1, 3 s'],
    ['shorten', 22, 'work 2, 20 s'],
  ] as const)('%s at second %d leads to %s', (control, second, expected) => {
    expect(shown(controlTimer(tabata, control, second * 1000).timer, second)).toBe(expected)
  })

  it('stand still while paused, through a skip too', () => {
    const paused = controlTimer(tabata, 'pause', 8000).timer
    const skipped = controlTimer(paused, 'skip', 500_000)
    expect(skipped.rounds).toMatchObject([{ seconds: 8, seen: true }])
    expect(shown(skipped.timer, 900)).toBe('rest 1, 10 s paused')
    expect(shown(controlTimer(skipped.timer, 'resume', 900_000).timer, 904)).toBe('rest 1, 6 s')
  })

  it('log the seconds really worked, and nothing for a round that was passed over', () => {
    expect(advanceTimer(controlTimer(tabata, 'lengthen', 1000).timer, 35_000).rounds).toMatchObject([{ seconds: 35 }])
    expect(controlTimer(tabata, 'shorten', 12_000).rounds).toMatchObject([{ seconds: 12 }])
    expect(controlTimer(tabata, 'skip', 1200).rounds).toEqual([])
  })

  it('skip the countdown into the first round', () => {
    expect(shown(controlTimer(timerOver(DEFAULT_TABATA, 10), 'skip', 4000).timer, 4)).toBe('work 1, 20 s')
  })

  it('cannot revive a run that is over', () => {
    expect(isFinished(controlTimer(tabata, 'back', 241_000).timer)).toBe(true)
  })
})
