import { describe, expect, it } from 'vitest'

import { lift } from '../testing/workouts'
import { reviewCataloguePlan } from './catalogue-review'
import { FINDING_RULES } from './finding'
import { block, easy, hold, intervals, library, plan, session, wholeBody } from './testing/sound-plan'

const codesOf = broken => reviewCataloguePlan(broken, library).map(finding => finding.code)
const onDays = (days, make = wholeBody) => days.map(day => make(day))
/** The sound plan with a change to both of its sessions. */
function both(changes, extra = [], planChanges = {}) {
  return plan([wholeBody(0, changes, extra), wholeBody(3, changes, extra)], planChanges)
}
/** The sound plan with a third day. */
const plus = (third, changes = {}) => plan([wholeBody(0), wholeBody(3), third], changes)
const lifting = items => plus(session(5, [easy('warmup'), ...items]))
const base = { fromWeek: 1, label: 'Base' }
const heavier = { fromWeek: 4, label: 'Heavier', loadPct: 5 }
const deload = fromWeek => ({ fromWeek, label: 'Lighter', deload: true })
const phased = (weeks, ...later) => plan(undefined, { weeks, phases: [base, ...later] })
const beginner = { level: 'beginner' }
const STATIONS = ['squat', 'push-up', 'row', 'plank', 'hinge', 'raise', 'bike', 'incline']
const chestTiers = change => block('hatfield', ['bench', 'incline', 'fly'], change)
const tabata = (ids, change) => block('tabata', ids, change)
const tenMinutes = day => intervals(day, block('hiit', ['bike'], () => ({ workSec: 60, restSec: 60, rounds: 14 })))

const BREAKS = [
  ['invalid-plan', 'a set count out of range', both({ squat: { sets: 21 } })],
  ['invalid-plan', 'an unknown exercise', both({ squat: { exerciseId: 'gone' } })],
  ['session-days', 'fewer sessions than days', plan(undefined, { daysPerWeek: 3 })],
  ['session-days', 'two sessions on one day', plan([wholeBody(0), { ...wholeBody(3), day: 0 }])],
  ['plan-length', 'three weeks', phased(3, { ...heavier, fromWeek: 2 })],
  ['plan-length', 'a phase after the end', phased(6, { ...heavier, fromWeek: 7 })],
  ['muscle-untrained', 'no core work', both({ plank: null })],
  ['muscle-once', 'chest on one day of two', plan([wholeBody(0), wholeBody(3, { bench: null })])],
  ['muscle-back-to-back', 'Monday and Tuesday', plan(onDays([0, 1]))],
  ['muscle-back-to-back', 'Sunday and Monday', plan(onDays([0, 6]))],
  ['intervals-back-to-back', 'two hard days running', plan([wholeBody(0), ...onDays([2, 3], intervals), wholeBody(5)])],
  ['too-many-lifting-days', 'five for a beginner', plan(onDays([0, 1, 2, 3, 4]), beginner)],
  ['too-many-interval-days', 'three for a beginner', plan(onDays([0, 2, 4], intervals), beginner)],
  ['no-easy-day', 'seven hard days', plan([...onDays([0, 2, 4, 6]), ...onDays([1, 3, 5], intervals)])],
  ['too-few-sets', 'two sets of chest', both({ bench: { sets: 1 } })],
  ['too-few-sets', 'nine sets to build muscle', plan(onDays([0, 2, 4]), { goal: 'build_muscle' })],
  ['too-many-sets', 'eighteen sets of back', both({ row: { sets: 9 } })],
  [
    'too-many-sets',
    'too many only in a later phase',
    both({ row: { sets: 8 } }, [], { phases: [base, { ...heavier, sets: 1 }] }),
  ],
  ['too-little-pulling', 'two rows to three presses', both({ row: { sets: 2 } })],
  ['no-squat', 'no squat or lunge', both({ squat: null })],
  ['no-hinge', 'no hinge', both({ hinge: null })],
  ['too-much-interval-work', '42 minutes', plan(onDays([0, 2, 4], tenMinutes))],
  ['no-conditioning', 'only lifting to lose weight', plan(undefined, { goal: 'lose_weight' })],
  ['no-progression', 'one phase', phased(6)],
  ['no-progression', 'a change that touches nothing', phased(6, { ...base, fromWeek: 4, rounds: 2 })],
  ['no-deload', 'eight hard weeks', plan(undefined, { weeks: 8 })],
  ['no-deload', 'a deload in week seven', phased(8, heavier, deload(7))],
  [
    'deload-size',
    'single sets, which cannot be halved',
    plan([session(0, [easy('warmup'), lift('squat', { sets: 1 })])], { phases: [base, heavier, deload(6)] }),
  ],
  ['no-warm-up', 'none', plus(session(5, [lift('squat')]))],
  ['no-warm-up', 'four minutes', plus(session(5, [easy('warmup', 240), lift('squat')]))],
  [
    'no-warm-up',
    'five minutes before sprints',
    plus(intervals(5, block('hiit', ['bike'], () => ({ restSec: 240, rounds: 4 })))),
  ],
  ['no-cool-down', 'intervals last', plus(session(5, [easy('warmup'), ...block('hiit', ['bike'])]))],
  ['session-too-short', 'ten minutes', plus(session(5, [easy('main', 600)], 'easy'))],
  ['session-too-long', 'ten-minute rests', both({ squat: { restSec: 600 }, bench: { restSec: 600 } })],
  ['muscle-overworked', 'eleven sets of back', lifting([lift('row', { sets: 6 }), lift('pulldown', { sets: 5 })])],
  ['isolation-first', 'a fly before the press', lifting([lift('fly'), lift('bench')])],
  ['conditioning-first', 'a squat after intervals', plus(intervals(5, [...block('hiit', ['bike']), lift('squat')]))],
  ['above-level', 'an advanced lift', both({}, [lift('snatch')])],
  ['above-level', 'an advanced lift as a warm-up', lifting([lift('snatch', { role: 'warmup' }), lift('squat')])],
  ['beginner-sets', 'four sets', both({ row: { sets: 4 } }, [], beginner)],
  ['beginner-reps', 'six reps', both({ squat: { reps: 6 } }, [], beginner)],
  ['beginner-impact', 'jumps', both({}, [lift('jump')], beginner)],
  ['beginner-hatfield', 'a Hatfield block', both({ bench: null }, chestTiers(), beginner)],
  ['reps-off-goal', 'eight reps to tone', plan(undefined, { goal: 'tone' })],
  ['reps-off-goal', 'a range that ends too high', both({ squat: { repsMax: 16 } })],
  ['rest-too-short', '90 s after six reps', both({ squat: { reps: 6 } })],
  ['rest-too-short', '45 s after a compound lift', both({ squat: { restSec: 45 } })],
  ['rest-too-short', '20 s after a hold', both({ plank: { restSec: 20 } })],
  ['needs-timing', 'reps of a hold', both({ plank: { workSec: undefined, reps: 10 } })],
  ['unsafe-interval', 'barbell squats in a Tabata', plus(intervals(5, tabata(['squat'])))],
  ['tabata-shape', 'three exercises', plus(intervals(5, tabata(['bike', 'jump', 'push-up'])))],
  ['tabata-shape', '30 s of work', plus(intervals(5, tabata(['bike'], () => ({ workSec: 30 }))))],
  [
    'tabata-shape',
    'no break',
    plus(intervals(5, [...tabata(['bike'], () => ({ setRestSec: 30 })), ...tabata(['jump'])])),
  ],
  ['hiit-shape', 'ten-second efforts', plus(intervals(5, block('hiit', ['bike'], () => ({ workSec: 10 }))))],
  ['hatfield-shape', 'two muscles', lifting(block('hatfield', ['bench', 'row', 'fly']))],
  ['hatfield-shape', 'a compound lift as the slow one', lifting(block('hatfield', ['bench', 'incline', 'push-up']))],
  ['hatfield-shape', 'short rests', lifting(chestTiers(() => ({ restSec: 60 })))],
  ['hatfield-muscles', 'five blocks', lifting([1, 2, 3, 4, 5].flatMap(() => chestTiers()))],
  ['circuit-shape', 'five stations', lifting(block('circuit', STATIONS.slice(0, 5)))],
  ['circuit-shape', 'no break between laps', lifting(block('circuit', STATIONS, () => ({ setRestSec: 0 })))],
  ['circuit-neighbours', 'chest twice running', lifting(block('circuit', [...STATIONS, 'fly']))],
  ['superset-shape', 'a long gap inside', lifting(block('supersets', ['bench', 'row'], () => ({ restSec: 90 })))],
  ['superset-pairing', 'one muscle', lifting(block('supersets', ['bench', 'fly']))],
  ['superset-pairing', 'two stations', lifting(block('supersets', ['bench', 'pulldown']))],
  ['superset-pairing', 'two lifts on the spine', lifting(block('supersets', ['squat', 'hinge']))],
  ['level-format', '30/30 for a beginner', plus(intervals(5), beginner)],
  ['level-format', 'two Tabatas for an intermediate', plus(intervals(5, [...tabata(['bike']), ...tabata(['jump'])]))],
  ['level-format', 'four laps for an intermediate', lifting(block('circuit', STATIONS, () => ({ sets: 4 })))],
  ['method-mismatch', 'one interval day in three', plus(intervals(5), { method: 'hiit' })],
]

describe('a sound plan', () => {
  it.each([
    ['as it stands', plan()],
    ['with an easy day that has no warm-up', plus(session(1, [{ ...easy('main', 600), rounds: 2 }], 'easy'))],
    ['with intervals', plus(intervals(5))],
    [
      'with three Tabatas',
      plus(intervals(5, [...tabata(['bike']), ...tabata(['jump', 'plank']), ...tabata(['bike'])])),
    ],
    ['with a circuit', lifting(block('circuit', [...STATIONS.slice(0, 7), 'pulldown']))],
    ['with a superset', lifting([...block('supersets', ['bench', 'row']), hold()])],
    ['with a Hatfield block', lifting([...chestTiers(), lift('row', { sets: 4 })])],
    ['with twenty push-ups', both({ bench: { exerciseId: 'push-up', reps: 18, repsMax: 20 } })],
    ['with a deload in week six', phased(8, deload(6), { ...heavier, fromWeek: 7 })],
    ['for a beginner, who needs no deload', plan(undefined, { ...beginner, weeks: 12 })],
  ])('has no findings %s', (_, sound) => {
    expect(reviewCataloguePlan(sound, library)).toEqual([])
  })
})

describe('a broken rule', () => {
  it.each(BREAKS)('gives %s for %s', (code, _, broken) => {
    expect(codesOf(broken)).toContain(code)
  })

  it('is tested for every kind of finding, across all fourteen rules', () => {
    expect(new Set(BREAKS.map(([code]) => code))).toEqual(new Set(Object.keys(FINDING_RULES)))
    expect(new Set(Object.values(FINDING_RULES)).size).toBe(14)
  })

  it('is reported once, however many phases it holds in, with its place', () => {
    expect(reviewCataloguePlan(plan([wholeBody(0), wholeBody(3, { squat: { restSec: 45 } })]), library)).toEqual([{
      code: 'rest-too-short',
      message: 'Rest at least 60 s after squat, so that the next set is a good one.',
      sessionId: 'day-3',
      itemId: '3-1',
    }])
  })
})
