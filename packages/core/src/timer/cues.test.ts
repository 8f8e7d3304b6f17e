import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { anyTimedSession, counted, DEFAULT_TABATA, inBlock, scriptOf, timed, timerOver } from '../testing/timed-sessions'
import { stepsOf } from '../timeline/steps'
import { controlTimer } from './controls'
import { cueAt, nextWakeAt } from './cues'
import { advanceTimer, startTimer, timedRunAt } from './timer'

import type { PlanItem } from '../plan/schema'
import type { EffortRef } from '../timeline/steps'

/** Everything that a user who never looks hears, as "second signal words". */
function heard(items: PlanItem[], start = timerOver(items), afterRun?: EffortRef) {
  const script = scriptOf(items, afterRun)
  const lines = []
  let timer = start
  for (let now = 0; now < Infinity; now = nextWakeAt(timer, now, script)) {
    const cue = cueAt(timer, now, script)
    if (cue?.at === now)
      lines.push([now / 1000, cue.signal, cue.words].filter(part => part !== undefined).join(' '))
    timer = advanceTimer(timer, now).timer
  }
  return lines
}

function withoutCountdown(lines: string[]) {
  return lines.filter(line => !line.endsWith('countdown'))
}

describe('cues', () => {
  it('talk the user through a block of two exercises', () => {
    const items = inBlock('tabata', timed('Squat', [20, 10, 1]), timed('Burpee', [20, 10, 1]))
    expect(heard(items)).toEqual([
      '0 work Squat. Go.',
      ...['17', '18', '19'].map(second => `${second} countdown`),
      '20 rest Rest. Next: Burpee.',
      ...['27', '28', '29'].map(second => `${second} countdown`),
      '30 work Last round.',
      ...['47', '48', '49'].map(second => `${second} countdown`),
      '50 blockEnd Block done.',
      '60 finish Workout complete.',
    ])
  })

  it('make the end of a block sound different from a rest, and count down only into the next block', () => {
    const lines = heard(inBlock('tabata', timed('Squat', [20, 10, 8], { sets: 2, setRestSec: 60 })))
    const from = lines.indexOf('230 blockEnd Block 1 of 2 done.')
    expect(lines).toContain('200 rest Rest.')
    expect(lines.slice(from + 1, from + 6))
      .toEqual(['290 Ten seconds. Squat.', '297 countdown', '298 countdown', '299 countdown', '300 work Go.'])
  })

  it('call the switch of sides, and the middle of a long effort', () => {
    expect(withoutCountdown(heard([timed('Lunge', [30, 0]), timed('Plank', [60, 0])]))).toEqual([
      '0 work Lunge. Go.',
      '15 halfway Switch sides.',
      '30 work Plank. Go.',
      '60 halfway Halfway.',
      '90 finish Workout complete.',
    ])
  })

  it('count a circuit in laps', () => {
    const stations = ['Squat', 'Plank'].map(id => timed(id, [10, 0], { sets: 2, setRestSec: 20 }))
    expect(withoutCountdown(heard(inBlock('circuit', ...stations))).slice(2, 4))
      .toEqual(['20 blockEnd Lap 1 of 2 done. Next: Squat.', '40 work Last lap.'])
  })

  it('announce the first exercise while the user gets ready', () => {
    expect(heard(DEFAULT_TABATA, timerOver(DEFAULT_TABATA, 5)).slice(0, 5))
      .toEqual(['0 Get ready. Squat.', '2 countdown', '3 countdown', '4 countdown', '5 work Squat. Go.'])
  })

  it('leave a lifter in peace until the rest is nearly over', () => {
    const items = [counted('Squat', 2, 90)]
    const steps = stepsOf(items)
    expect(heard(items, startTimer(timedRunAt(steps, 1), 0), steps[2]))
      .toEqual(['87 countdown', '88 countdown', '89 countdown', '90 work Rest over. Next: Squat.'])
  })

  it('are not made up for after a suspension', () => {
    expect(cueAt(timerOver(DEFAULT_TABATA), 100_000, scriptOf(DEFAULT_TABATA))).toBeUndefined()
  })

  it('stop with a pause, are not repeated on resuming, and move with added time', () => {
    const script = scriptOf(DEFAULT_TABATA)
    const paused = controlTimer(timerOver(DEFAULT_TABATA), 'pause', 17_200).timer
    expect([cueAt(paused, 17_300, script), nextWakeAt(paused, 17_300, script)]).toEqual([undefined, Infinity])
    const resumed = controlTimer(paused, 'resume', 50_000).timer
    expect([cueAt(resumed, 50_000, script), nextWakeAt(resumed, 50_000, script)]).toEqual([undefined, 50_800])
    expect(nextWakeAt(controlTimer(resumed, 'lengthen', 50_000).timer, 50_000, script)).toBe(64_800)
  })

  it('mark the start of every round and the finish, in any session', () => {
    fc.assert(fc.property(anyTimedSession, (items) => {
      const signals = heard(items).map(line => line.split(' ')[1])
      expect(signals.filter(signal => signal === 'work'))
        .toHaveLength(stepsOf(items).filter(step => step.kind === 'work').length)
      expect(signals.indexOf('finish')).toBe(signals.length - 1)
    }), { numRuns: 50 })
  })
})
