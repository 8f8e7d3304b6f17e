import { describe, expect, it } from 'vitest'

import { counted, DEFAULT_TABATA, inBlock, scriptOf, timed, timerOver } from '../testing/timed-sessions'
import { stepsOf } from '../timeline/steps'
import { alertsAhead } from './alerts'
import { controlTimer } from './controls'
import { startTimer, timedRunAt } from './timer'

const tabataScript = scriptOf(DEFAULT_TABATA)

describe('notifications', () => {
  it('announce the end of a rest with what is next', () => {
    const items = [counted('Squat', 2, 90)]
    const steps = stepsOf(items)
    const script = scriptOf(items, steps[2])
    expect(alertsAhead(startTimer(timedRunAt(steps, 1), 0), 30_000, script, 'milestones'))
      .toEqual([{ inMs: 60_000, title: 'Rest over', body: 'Next: Squat' }])
  })

  it('can follow every phase from now on', () => {
    expect(alertsAhead(timerOver(DEFAULT_TABATA), 195_000, tabataScript, 'everyPhase')).toEqual([
      { inMs: 5000, title: 'Rest', body: '' },
      { inMs: 15_000, title: 'Go: Squat', body: 'Round 8 of 8' },
      { inMs: 35_000, title: 'Block done', body: '' },
      { inMs: 45_000, title: 'Workout complete', body: '' },
    ])
  })

  it('can keep to blocks and long rests', () => {
    const items = inBlock('tabata', timed('Squat', [20, 10, 8], { sets: 2, setRestSec: 60 }))
    expect(alertsAhead(timerOver(items), 0, scriptOf(items), 'milestones').map(alert => alert.title))
      .toEqual(['Block 1 of 2 done', 'Go: Squat', 'Block 2 of 2 done', 'Workout complete'])
  })

  it('stay under the limit of iOS and keep the finish', () => {
    const items = inBlock('hiit', timed('Squat', [20, 10, 50]))
    const alerts = alertsAhead(timerOver(items), 0, scriptOf(items), 'everyPhase')
    expect(alerts).toHaveLength(60)
    expect(alerts.at(-1)).toMatchObject({ inMs: 1_500_000, title: 'Workout complete' })
  })

  it('are none for a timer that is paused or over', () => {
    const timer = timerOver(DEFAULT_TABATA)
    expect(alertsAhead(controlTimer(timer, 'pause', 5000).timer, 6000, tabataScript, 'everyPhase')).toEqual([])
    expect(alertsAhead(timer, 240_000, tabataScript, 'everyPhase')).toEqual([])
  })
})
