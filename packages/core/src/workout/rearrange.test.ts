import { describe, expect, it } from 'vitest'

import { userPlanSchema } from '../plan/schema'
import { LATE, ownPlan } from '../testing/user-data'
import { briefing, enter, history, lift, performance, play, ref, tick, workoutOf } from '../testing/workouts'
import { logOf } from './finish'
import { planChangesOf, takeOver } from './plan-changes'
import { nextEffort, tallyOf } from './progress'
import { valuesOf } from './set-values'

const superset = { block: { id: 'pair', method: 'supersets' } }
const items = [lift('a'), lift('b', superset), lift('c', superset), lift('d'), lift('z', { role: 'cooldown' })]
const order = ({ items }) => items.map(item => item.id).join(' ')
const swap = (itemId, to) => ({ type: 'swap', itemId, briefing: to })
const add = id => ({ type: 'addExercises', added: [{ itemId: id, ...briefing(id) }] })
const warmUp = { type: 'addWarmUp', itemId: 'd', sets: [{ loadKg: 20, reps: 10 }, { loadKg: 50, reps: 5 }] }

describe('the machine is taken', () => {
  it('does any exercise next, with its superset partner', () => {
    const workout = play(workoutOf(items), tick('a'), { type: 'doNext', itemId: 'c' })
    expect([order(workout), nextEffort(workout).itemId]).toEqual(['b c a d z', 'b'])
  })

  it('puts one off until before the cool-down', () => {
    const workout = play(workoutOf(items), tick('a'), { type: 'putOff', itemId: 'a' })
    expect([order(workout), nextEffort(workout).itemId]).toEqual(['b c d a z', 'b'])
  })

  it('skips the open sets and keeps the logged ones', () => {
    const workout = play(workoutOf(items), tick('a'), { type: 'skip', itemId: 'a', skipped: true })
    expect([tallyOf(workout), logOf(workout, 0).sets.length]).toEqual([{ done: 1, total: 10 }, 1])
  })

  it('swaps the open sets only, and fills them from the new exercise', () => {
    const press = briefing('press', {}, history(performance([[24, 10]])))
    const workout = play(workoutOf(items), enter('a', 0, { loadKg: 80 }), tick('a'), swap('a', press), tick('a', 1))
    expect(logOf(workout, 0).sets.map(set => [set.exerciseId, set.weightKg])).toEqual([['a', 80], ['press', 24]])
  })

  it('times a hold that replaces a lift', () => {
    const workout = play(workoutOf(items), swap('a', briefing('plank', { timed: true })))
    expect(nextEffort(workout)).toMatchObject({ kind: 'work', seconds: 30 })
  })

  it('adds an exercise before the cool-down', () => {
    expect(order(play(workoutOf(items), add('new')))).toBe('a b c d new z')
  })

  it('plays warm-up sets before their lift, and moves them with it', () => {
    const workout = play(workoutOf(items), warmUp)
    const rampId = nextEffort(workout).itemId
    expect(valuesOf(workout, ref(rampId, 1))).toEqual({ loadKg: 50, reps: 5 })
    expect(nextEffort(play(workout, tick(rampId), tick(rampId, 1))).itemId).toBe('d')
    expect(order(play(workout, { type: 'doNext', itemId: 'a' }, { type: 'doNext', itemId: 'd' })))
      .toBe(`b c ${rampId} d a z`)
  })
})

describe('taking changes over', () => {
  const plan = ownPlan('p1', { sessions: [{ id: 's1', name: 'Day 1', order: 0, kind: 'strength', items }] })
  const changed = play(
    workoutOf(items),
    swap('a', briefing('press')),
    { type: 'addSet', itemId: 'b' },
    { type: 'skip', itemId: 'c', skipped: true },
    { type: 'changeRest', itemId: 'd', restSec: 120 },
    warmUp,
    add('new'),
    { type: 'putOff', itemId: 'a' },
  )

  it('finds none in a workout done as planned', () => {
    expect(planChangesOf(play(workoutOf(items), tick('d'), warmUp))).toEqual([])
  })

  it('names each change', () => {
    expect(planChangesOf(changed).map(change => change.label)).toEqual([
      'b: 4 sets instead of 3',
      'Remove c',
      'd: rest 2 min',
      'Add new, 3 × 8–12',
      'press instead of a',
      'Today’s order of exercises',
    ])
  })

  it('makes the plan play as today did', () => {
    const [session] = userPlanSchema.parse(takeOver(plan, 's1', planChangesOf(changed), LATE)).sessions
    expect(session.items.map(item => `${item.order} ${item.exerciseId} ${item.sets} ${item.restSec}`))
      .toEqual(['0 b 4 90', '1 d 3 120', '2 new 3 90', '3 press 3 90', '4 z 3 90'])
  })

  it('takes only the chosen ones, and keeps an edit made meanwhile', () => {
    const edited = { ...plan, sessions: [{ ...plan.sessions[0], items: [lift('a', { sets: 5 }), lift('y')] }] }
    const chosen = planChangesOf(changed).filter(change => change.id === 'swap/a')
    expect(takeOver(edited, 's1', chosen, LATE).sessions[0].items.map(item => `${item.exerciseId} ${item.sets}`))
      .toEqual(['press 5', 'y 3'])
  })
})
