import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { anyTimedSession, timerOver } from '../testing/timed-sessions'
import { effortKey } from '../timeline/steps'
import { controlTimer, TIMER_CONTROLS } from './controls'
import { readTimer } from './reading'
import { advanceTimer, SEEN_WITHIN_MS } from './timer'

import type { TimedStep } from '../timeline/steps'
import type { TimerControl } from './controls'
import type { FinishedRound, Timer, TimerChange } from './timer'

const TICK_MS = 500

/** The naive timer that the real one must agree with: it counts every tick and is never suspended. */
class Stopwatch {
  index = 0
  passed = 0
  extra = 0
  paused = false
  rounds: { key: string, seconds: number, endedAt: number }[] = []

  constructor(private steps: readonly TimedStep[]) {}

  get left() {
    const step = this.steps[this.index]
    return step && step.seconds * 1000 + this.extra - this.passed
  }

  go(index: number) {
    Object.assign(this, { index, passed: 0, extra: 0 })
  }

  end(now: number) {
    const step = this.steps[this.index]!
    if (step.kind === 'work' && this.passed >= 3000)
      this.rounds.push({ key: effortKey(step), seconds: Math.round(this.passed / 1000), endedAt: now })
    this.go(this.index + 1)
  }

  tick(now: number) {
    if (!this.paused && this.left !== undefined)
      this.passed += TICK_MS
    if (this.left === 0)
      this.end(now)
  }

  press(control: TimerControl, now: number) {
    if (this.left === undefined)
      return
    ({
      pause: () => this.paused = true,
      resume: () => this.paused = false,
      skip: () => this.end(now),
      back: () => this.index === 0 ? this.passed = 0 : this.go(this.index - 1),
      restart: () => this.passed = 0,
      lengthen: () => this.extra += 15_000,
      shorten: () => this.left! > 15_000 ? this.extra -= 15_000 : this.end(now),
    })[control]()
  }
}

const anyEvents = fc.array(fc.oneof(
  fc.record({ app: fc.constantFrom('open', 'suspended', 'killed'), ticks: fc.integer({ min: 1, max: 200 }) }),
  fc.constantFrom(...TIMER_CONTROLS),
), { maxLength: 30 })

type Events = typeof anyEvents extends fc.Arbitrary<infer Value> ? Value : never

function live(start: Timer, events: Events) {
  const stopwatch = new Stopwatch(start.steps)
  const rounds: (FinishedRound & { reportedAt: number })[] = []
  const awake = new Set<number>()
  let timer = start
  let now = 0
  const apply = (change: TimerChange) => {
    timer = change.timer
    awake.add(now)
    rounds.push(...change.rounds.map(round => ({ ...round, reportedAt: now })))
  }
  for (const event of events) {
    if (typeof event === 'string') {
      stopwatch.press(event, now)
      apply(controlTimer(timer, event, now))
      continue
    }
    for (let tick = 0; tick < event.ticks; tick++) {
      now += TICK_MS
      stopwatch.tick(now)
      if (event.app === 'open')
        apply(advanceTimer(timer, now))
    }
    apply(advanceTimer(event.app === 'killed' ? JSON.parse(JSON.stringify(timer)) : timer, now))
  }
  return { stopwatch, rounds, awake, reading: readTimer(timer, now) }
}

describe('under any mix of controls, suspensions and kills', () => {
  it('shows the phase and the time that the elapsed time calls for', () => {
    fc.assert(fc.property(anyTimedSession, anyEvents, (items, events) => {
      const { stopwatch, reading } = live(timerOver(items), events)
      expect(reading?.leftMs).toBe(stopwatch.left)
      if (reading)
        expect(reading).toMatchObject({ index: stopwatch.index, paused: stopwatch.paused })
    }))
  })

  it('reports each finished round once, with the seconds worked', () => {
    fc.assert(fc.property(anyTimedSession, anyEvents, (items, events) => {
      const { stopwatch, rounds } = live(timerOver(items), events)
      expect(rounds.map(round => [effortKey(round.step), round.seconds]))
        .toEqual(stopwatch.rounds.map(round => [round.key, round.seconds]))
    }))
  })

  it('calls a round seen only if the app was running as it ended, and always if it was open throughout', () => {
    fc.assert(fc.property(anyTimedSession, anyEvents, (items, events) => {
      const { stopwatch, rounds, awake } = live(timerOver(items), events)
      rounds.forEach(({ seen, reportedAt }, at) => {
        const { endedAt } = stopwatch.rounds[at]!
        if (seen)
          expect(reportedAt - endedAt).toBeLessThanOrEqual(SEEN_WITHIN_MS)
        if (awake.has(endedAt) && awake.has(endedAt - TICK_MS))
          expect(seen).toBe(true)
      })
    }))
  })
})
