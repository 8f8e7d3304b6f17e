import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { activatePlan } from '../plan/active-plan'
import { userPlanSchema } from '../plan/schema'
import { EARLY, LATE, ownPlan } from '../testing/user-data'
import { at, briefing, enter, history, lift, performance, play, ref, tick, timed, workoutOf } from '../testing/workouts'
import { TIMER_CONTROLS } from '../timer/controls'
import { toKg } from '../units/weight'
import { correctedSet, withSet } from './corrections'
import { logOf, planAfter } from './finish'
import { workoutLogSchema } from './log-schema'
import { planChangesOf, takeOver } from './plan-changes'
import { reduceWorkout } from './reducer'
import { formatSet, formatSetShort, gainsOf, listSets } from './summary'

const oneLift = (changes = {}) => workoutOf([lift('a', { sets: 2 })], [briefing('a', changes)])

describe('the log', () => {
  it('is nothing without a set, partial with open ones, and completed without', () => {
    expect(logOf(oneLift(), 0)).toBeUndefined()
    expect(logOf(play(oneLift(), tick('a')), 0).status).toBe('partial')
    expect(logOf(play(oneLift(), tick('a'), tick('a', 1)), 0).status).toBe('completed')
  })

  it('holds push-ups with a blank weight or 0', () => {
    const workout = play(oneLift({ loadKind: 'bodyweight' }), tick('a'), enter('a', 1, { loadKg: 0 }), tick('a', 1))
    expect(logOf(workout, 0).sets.map(set => formatSet(set, 'kg'))).toEqual(['8 reps', '8 reps'])
  })

  it('keeps assistance apart from weight', () => {
    const [set] = logOf(play(oneLift({ loadKind: 'assisted' }), enter('a', 0, { loadKg: 30 }), tick('a')), 0).sets
    expect([set.assistKg, set.weightKg, formatSetShort(set, 'kg')]).toEqual([30, undefined, '−30 × 8'])
  })

  it('leaves out the time between the last of all sets and a late Finish', () => {
    const minutesOf = workout => (Date.parse(logOf(workout, at(7200).wallMs).endedAt) - at(0).wallMs) / 60_000
    expect(minutesOf(play(oneLift(), tick('a'), 600, tick('a', 1)))).toBe(10)
    expect(minutesOf(play(oneLift(), 600, tick('a')))).toBe(120)
  })

  it('lists the main work first, and names a cool-down', () => {
    const march = role => timed(role, { exerciseId: 'march', role, rounds: 1 })
    const workout = workoutOf([march('warmup'), lift('a'), march('cooldown')])
    const listed = listSets(logOf(play(workout, tick('warmup'), tick('a'), tick('cooldown')), 0))
    expect(listed.map(({ sets }) => sets.map(set => set.label))).toEqual([['Set 1'], ['Warm-up 1', 'Cool-down 1']])
  })

  it('ends now, or with the last set where the workout was left overnight', () => {
    const workout = play(oneLift(), 600, tick('a'))
    expect(logOf(workout, at(900).wallMs).endedAt).toBe('2027-01-06T18:15:00.000Z')
    expect(logOf(workout, at(50_000).wallMs).endedAt).toBe('2027-01-06T18:10:00.000Z')
  })

  it('moves on only the plan and week that it was started in', () => {
    const active = activatePlan(ownPlan('p1'), EARLY)
    expect(planAfter(active, { ...oneLift(), week: 1 }, LATE).week).toBe(2)
    expect(planAfter({ ...active, week: 2 }, { ...oneLift(), week: 1 }, LATE).week).toBe(2)
    expect(planAfter(activatePlan(ownPlan('other'), EARLY), oneLift(), LATE).week).toBe(1)
  })
})

describe('gains', () => {
  const gains = (today, past) => gainsOf({ sets: today.sets }, () => history(...past), 'kg').map(gain => gain.text)

  it('reports a best weight, less assistance and more reps, but not a first attempt', () => {
    expect(gains(performance([[52.5, 8]]), [performance([[50, 12]])])).toEqual(['New best: 52.5 kg, up from 50 kg'])
    expect(gains(performance([[undefined, 8]], { assistKg: 20 }), [performance([[undefined, 8]], { assistKg: 30 })]))
      .toEqual(['Less assistance: 20 kg, down from 30 kg'])
    expect(gains(performance([[undefined, 12]]), [performance([[undefined, 10]])]))
      .toEqual(['More reps: 12, up from 10 last time'])
    expect(gains(performance([[50, 8]]), [])).toEqual([])
  })

  it('compares a round’s reps only with a round of the same length', () => {
    const round = (reps, durationSec) => performance([[undefined, reps]], { durationSec })
    expect(gains(round(20, 40), [round(12, 20), round(10)])).toEqual([])
    expect(gains(round(14, 20), [round(30), round(12, 20)])).toEqual(['More reps: 14, up from 12 last time'])
  })
})

describe('corrections', () => {
  const log = logOf(play(oneLift(), enter('a', 0, { loadKg: toKg(25, 'lb') }), tick('a'), tick('a', 1)), 0)

  it('leaves an untouched weight exactly as stored', () => {
    expect(correctedSet(log.sets[0], { reps: 9 }, 'external')).toEqual({ ...log.sets[0], reps: 9 })
  })

  it('deletes a log with its last set', () => {
    const shorter = withSet(log, 0, undefined, LATE)
    expect([shorter.sets.length, shorter.deletedAt]).toEqual([1, undefined])
    expect(workoutLogSchema.parse(withSet(shorter, 0, undefined, LATE)).deletedAt).toBe(LATE)
  })
})

describe('any run of actions', () => {
  const superset = { block: { id: 'pair', method: 'supersets' } }
  const items = [
    timed('w', { role: 'warmup', rounds: 1 }),
    lift('a'),
    lift('b', superset),
    lift('c', superset),
    timed('t', { sets: 2, rounds: 3 }),
    timed('z', { role: 'cooldown', rounds: 1 }),
  ]
  const plan = ownPlan('p1', { sessions: [{ id: 's1', name: 'Day 1', order: 0, kind: 'strength', items }] })
  const itemId = fc.constantFrom(...items.map(item => item.id), 'added', 'warm-up-6')
  const anyRef = fc.tuple(itemId, fc.nat(2), fc.nat(1)).map(parts => ref(...parts))
  const type = (...types) => fc.constantFrom(...types)
  const anyBriefing = fc.constantFrom(briefing('plank', { timed: true }), briefing('dip', { loadKind: 'assisted' }))
  const anyAction = fc.oneof(
    fc.record({ type: type('tick', 'tick', 'untick'), refs: fc.array(anyRef, { maxLength: 2 }) }),
    fc.record({ type: type('startRun', 'removeSet'), ref: anyRef }),
    fc.record({ type: type('enter'), ref: anyRef, values: fc.record({ loadKg: fc.option(fc.nat(300)) }) }),
    fc.record({ type: type('addSet', 'doNext', 'putOff', 'skip'), itemId, skipped: fc.boolean() }),
    fc.record({ type: type('swap'), itemId, briefing: anyBriefing }),
    fc.record({ type: type('addWarmUp'), itemId, sets: fc.constant([{ loadKg: 20, reps: 10 }]) }),
    fc.record({ type: type('control'), control: fc.constantFrom(...TIMER_CONTROLS) }),
    fc.record({ type: type('advance', 'stopTimer', 'settleRounds'), done: fc.boolean() }),
  )
  const anyRun = fc.array(fc.tuple(anyAction, fc.nat(40)), { maxLength: 60, size: 'max' })
  const stored = value => JSON.parse(JSON.stringify(value))

  function run(actions, between = workout => workout) {
    let seconds = 0
    const start = play(workoutOf(items), { type: 'addExercises', added: [{ itemId: 'added', ...briefing('added') }] })
    return actions.reduce((state, [action, wait]) => between(reduceWorkout(state, action, at(seconds += wait))), start)
  }

  it('ends the same with a kill after each of them', () => {
    fc.assert(fc.property(anyRun, actions => void expect(stored(run(actions, stored))).toEqual(stored(run(actions)))))
  })

  it('gives a valid log of exactly the sets shown as done, and a valid plan', () => {
    fc.assert(fc.property(anyRun, (actions) => {
      const workout = run(actions)
      const log = logOf(workout, at(3000).wallMs)
      expect(log ? workoutLogSchema.parse(log).sets.length : 0).toBe(Object.keys(workout.done).length)
      expect(userPlanSchema.safeParse(takeOver(plan, 's1', planChangesOf(workout), LATE)).error).toBeUndefined()
    }))
  })
})
