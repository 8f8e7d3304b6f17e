import { describe, expect, it } from 'vitest'

import { METHODS } from '../model/vocabulary'
import { planItemSchema, planSessionSchema } from '../plan/schema'
import { NAMED_EXERCISES } from '../testing/timed-sessions'
import { estimateSeconds } from '../timeline/estimate'
import { stepsOf } from '../timeline/steps'
import { guideSample } from './guides'
import { HIIT_PRESETS } from './presets'
import { defaultQuickStart, quickSession, readQuickField, unevenTurns } from './quick-start'
import { rhythmOf } from './rhythm'
import { beatAt, paceOf } from './tempo'

import type { QuickStart } from './quick-start'

const tabata = defaultQuickStart('tabata')

function turns(quick: QuickStart) {
  return quickSession(quick).items.map(item => item.rounds)
}

function secondsOf(quick: QuickStart) {
  return estimateSeconds(quickSession(quick).items, NAMED_EXERCISES)
}

describe('a method’s defaults', () => {
  it.each(METHODS)('make valid items for %s', (method) => {
    expect(planItemSchema.array().min(1).safeParse(guideSample(method)).error).toBeUndefined()
  })

  it('give a Hatfield block its tiers from heavy to slow', () => {
    expect(guideSample('hatfield').map(({ tier, sets, reps, repsMax }) => [tier, sets, reps, repsMax]))
      .toEqual([['heavy', 2, 4, 6], ['moderate', 2, 12, 15], ['slow', 2, 20, 25]])
  })

  it('rest a superset only after the pair', () => {
    expect(stepsOf(guideSample('supersets')).slice(0, 3).map(step => step.kind)).toEqual(['reps', 'reps', 'rest'])
  })
})

describe('the quick start', () => {
  it('keeps a Tabata at four minutes however many exercises share it', () => {
    for (const exerciseIds of [['A'], ['A', 'B'], ['A', 'B', 'C'], ['A', 'B', 'C', 'D']])
      expect(secondsOf({ ...tabata, exerciseIds })).toBe(240)
    expect(secondsOf({ ...tabata, blocks: 2 })).toBe(540)
  })

  it('says so where the exercises can’t share the rounds evenly', () => {
    const three = { ...tabata, exerciseIds: ['A', 'B', 'C'] }
    expect(turns(three)).toEqual([3, 3, 2])
    expect(unevenTurns(three)).toContain('3 exercises can’t share 8 rounds evenly')
    expect(turns({ ...three, rounds: 2 })).toEqual([1, 1])
    expect(unevenTurns({ ...three, rounds: 2 })).toContain('only the first 2')
    expect(unevenTurns(tabata)).toBeUndefined()
  })

  it.each(HIIT_PRESETS)('wraps $name in its warm-up and a cool-down', (preset) => {
    const quick = { ...defaultQuickStart('hiit'), ...preset }
    expect(planSessionSchema.safeParse(quickSession(quick)).error).toBeUndefined()
    expect(secondsOf(quick)).toBe(preset.warmUpSec + preset.rounds * (preset.workSec + preset.restSec) + 180)
  })
})

describe('a quick start’s fields', () => {
  it.each([
    [' 45 ', 45],
    ['', 'Work: type a number from 5 to 600'],
    ['4', 'Work must be 5–600 seconds'],
    ['7,5', 'Work: type a whole number, such as 12'],
  ])('read "%s" as %s', (text, expected) => {
    expect(readQuickField('workSec', text)).toBe(expected)
  })
})

describe('the picture of a rhythm', () => {
  it('has a bar for each effort, with the rests as gaps', () => {
    const { bars, totalSec, workSec } = rhythmOf(guideSample('tabata'), NAMED_EXERCISES)
    expect([bars.length, totalSec, workSec]).toEqual([8, 240, 160])
    expect(bars.slice(0, 2)).toEqual([
      { startSec: 0, seconds: 20, height: 1, shade: 'first' },
      { startSec: 30, seconds: 20, height: 1, shade: 'second' },
    ])
  })

  it('draws the walk to the next exercise as a gap', () => {
    expect(rhythmOf(guideSample('hatfield'), NAMED_EXERCISES).bars.map(bar => bar.seconds))
      .toEqual([15, 15, 40.5, 40.5, 112.5, 112.5])
  })
})

describe('the tempo pacer', () => {
  it('leads in, paces each stroke and counts each finished rep', () => {
    const beats = Array.from({ length: 16 }, (_, second) => beatAt(paceOf('slow', 2), second))
    expect(beats.map(({ cue }) => [cue?.signal, cue?.words].filter(Boolean).join(' ')).join())
      .toBe(',,countdown,countdown,countdown,lower,,,lift,,lower 1,,,lift,,blockEnd 2')
    expect(beats.map(beat => beat.repsDone).join('')).toBe('0000000000111112')
    expect(beatAt(paceOf('slow', 2), 500)).toMatchObject({ move: 'done', repsDone: 2 })
  })

  it('starts a curl with the lift and a squat with the descent', () => {
    expect(beatAt(paceOf('slow', 20, { pattern: 'arm_curl' }), 5)).toMatchObject({ move: 'lift', seconds: 2 })
    expect(beatAt(paceOf('slow', 20, { pattern: 'squat' }), 5)).toMatchObject({ move: 'lower', seconds: 3 })
  })
})
