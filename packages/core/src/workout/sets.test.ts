import { describe, expect, it } from 'vitest'

import { tierPrescription } from '../methods/blocks'
import { briefing, enter, history, lift, performance, play, ref, tick, timed, workoutOf } from '../testing/workouts'
import { readTimer } from '../timer/reading'
import { nextEffort, tallyOf } from './progress'
import { lastTimeOf, usualLoadIfFarOff, valuesOf } from './set-values'

const pyramid = history(performance([[60, 12], [70, 10], [80, 5]]))
const bench = (changes = {}) => workoutOf([lift('bench', changes), lift('row')], [briefing('bench', {}, pyramid)])
const loads = (workout, sets = [0, 1, 2]) => sets.map(set => valuesOf(workout, ref('bench', set)).loadKg)
const next = workout => nextEffort(workout) && `${nextEffort(workout).itemId}${nextEffort(workout).setIndex + 1}`
const restLeft = (workout, seconds = 0) => workout.timer && readTimer(workout.timer, seconds * 1000).totalLeftMs / 1000

function orderOfPlay(workout) {
  const order = []
  for (let step = nextEffort(workout); step; step = nextEffort(workout)) {
    const label = next(workout)
    workout = play(workout, { type: 'tick', refs: [step] })
    order.push(workout.timer ? `${label} ${restLeft(workout)}` : label)
  }
  return order
}

describe('filling in', () => {
  it('takes the weight from last time, and the reps from last time within the target', () => {
    expect([0, 1, 2, 3].map(set => valuesOf(bench({ sets: 4 }), ref('bench', set))))
      .toEqual([{ loadKg: 60, reps: 12 }, { loadKg: 70, reps: 10 }, { loadKg: 80, reps: 8 }, { loadKg: 80, reps: 8 }])
    expect(lastTimeOf(bench(), ref('bench', 2))).toMatchObject({ weightKg: 80, reps: 5 })
    expect(valuesOf(bench(), ref('row'))).toEqual({ loadKg: undefined, reps: 8 })
  })

  it('lets bodyweight reps pass the top of the range, but not in a lighter week', () => {
    const past = history(performance([[undefined, 15]]))
    const workout = workoutOf([lift('bench')], [briefing('bench', { loadKind: 'bodyweight' }, past)])
    expect(valuesOf(workout, ref('bench')).reps).toBe(15)
    expect(valuesOf({ ...workout, loadPct: -10 }, ref('bench')).reps).toBe(12)
  })

  it('fills a plan’s warm-up sets from the lift that they lead up to', () => {
    const items = [lift('ramp', { exerciseId: 'bench', role: 'warmup', sets: 2 }), lift('bench')]
    const rampOf = workout => [0, 1].map(set => valuesOf(workout, ref('ramp', set)).loadKg)
    expect(rampOf(workoutOf(items, [briefing('bench', {}, pyramid)]))).toEqual([30, 45])
    expect(rampOf(workoutOf(items))).toEqual([undefined, undefined])
  })

  it('tells apart an exercise that a session holds twice', () => {
    const heavy = performance([[100, 5]], { itemId: 'heavy' })
    const past = history({ ...heavy, sets: [...heavy.sets, ...performance([[60, 12]], { itemId: 'light' }).sets] })
    const items = ['heavy', 'light'].map(id => lift(id, { exerciseId: 'bench' }))
    const workout = workoutOf(items, [briefing('bench', {}, past)])
    expect(items.map(item => valuesOf(workout, ref(item.id)).loadKg)).toEqual([100, 60])
  })

  it('fills a new Hatfield tier from the estimate, never from a heavier set', () => {
    expect(loads(bench(tierPrescription('slow')), [0, 1])).toEqual([47.5, 47.5])
  })

  it('carries a changed weight on to the sets below, up to one that was typed', () => {
    expect(loads(play(bench(), tick('bench')))).toEqual([60, 70, 80])
    expect(loads(play(bench(), enter('bench', 1, { loadKg: 65 })))).toEqual([60, 65, 65])
    expect(loads(play(bench(), enter('bench', 2, { loadKg: 90 }), enter('bench', 0, { loadKg: 65 }))))
      .toEqual([65, 65, 90])
    expect(loads(play(bench(), enter('bench', 0, { loadKg: null })))).toEqual([undefined, undefined, undefined])
  })

  it('changes no logged set but the one that is corrected', () => {
    const workout = play(bench(), tick('bench'), tick('bench', 1), enter('bench', 0, { loadKg: 55 }))
    expect(loads(workout)).toEqual([55, 70, 70])
  })

  it('gives advice that is taken up to the open sets only', () => {
    const workout = play(bench(), tick('bench'), { type: 'useLoad', itemId: 'bench', loadKg: 82.5 })
    expect(loads(workout)).toEqual([60, 82.5, 82.5])
    expect(valuesOf(workout, ref('bench', 1)).reps).toBe(8)
  })

  it('queries a far-off weight until it is logged', () => {
    const slipped = play(bench(), enter('bench', 0, { loadKg: 600 }))
    expect(usualLoadIfFarOff(slipped, ref('bench'))).toBe(80)
    expect(usualLoadIfFarOff(play(slipped, tick('bench')), ref('bench', 1))).toBeUndefined()
  })

  it('does not judge a first attempt by its warm-up sets', () => {
    const ramp = { type: 'addWarmUp', itemId: 'row', sets: [{ loadKg: 20, reps: 10 }] }
    const workout = play(bench(), enter('row', 0, { loadKg: 60 }), ramp)
    expect(usualLoadIfFarOff(play(workout, tick(nextEffort(workout).itemId)), ref('row'))).toBeUndefined()
  })

  it('takes back a typed weight without a trace', () => {
    const workout = play(bench(), enter('bench', 0, { loadKg: 1 }), enter('bench', 0, { loadKg: undefined }))
    expect(loads(workout)).toEqual([60, 70, 80])
  })
})

describe('moving on', () => {
  const superset = { block: { id: 'b', method: 'supersets' } }
  const pair = [lift('a', { ...superset, restSec: 0 }), lift('b', { ...superset, sets: 2 })]

  it('alternates a superset and rests after each pair', () => {
    expect(orderOfPlay(workoutOf(pair))).toEqual(['a1', 'b1 90', 'a2', 'b2 90', 'a3'])
  })

  it('keeps the rest of a superset whose partner is skipped', () => {
    expect(orderOfPlay(play(workoutOf(pair), { type: 'skip', itemId: 'b', skipped: true })))
      .toEqual(['a1 90', 'a2 90', 'a3'])
  })

  it('goes round a circuit lap by lap', () => {
    const station = { block: { id: 'c', method: 'circuit' }, sets: 2, restSec: 15, setRestSec: 60 }
    expect(orderOfPlay(workoutOf([lift('a', station), lift('b', station)]))).toEqual(['a1 15', 'b1 75', 'a2 15', 'b2'])
  })

  it('stays with an exercise done out of turn, rests after it, and then goes back', () => {
    const workout = play(workoutOf([lift('a', { sets: 1 }), lift('b', { sets: 2 })]), tick('b'))
    expect(orderOfPlay(workout)).toEqual(['b2 90', 'a1'])
  })

  it('offers the warm-up without waiting for it', () => {
    const drill = { role: 'warmup', sets: 1 }
    const workout = workoutOf([lift('w1', drill), lift('w2', drill), lift('a')])
    expect(next(workout)).toBe('a1')
    expect(next(play(workout, tick('w1')))).toBe('w21')
    expect(next(play(workout, tick('w1'), tick('a'), tick('a', 1), tick('a', 2)))).toBeUndefined()
    expect(tallyOf(workout)).toEqual({ done: 0, total: 3 })
  })

  it('has 30 s of a 90 s rest left after a minute away, and waits before timed work', () => {
    const workout = play(workoutOf([lift('a', { sets: 1 }), timed('t')]), tick('a'), 60)
    expect(restLeft(workout, 60)).toBe(30)
    expect(play(workout, 91).timer).toBeUndefined()
    expect(nextEffort(play(workout, 500))).toMatchObject({ kind: 'work', round: 0 })
  })
})

describe('changing sets', () => {
  it('ignores a second tick', () => {
    const once = play(bench(), tick('bench'), 5)
    expect(play(once, 5, tick('bench'))).toBe(once)
  })

  it('keeps the values of an unticked set and ends its rest', () => {
    const ticked = play(bench(), tick('bench', 1), enter('bench', 0, { loadKg: 40 }))
    const workout = play(ticked, { type: 'untick', refs: [ref('bench', 1)] })
    expect([workout.done, workout.timer, loads(workout)[1]]).toEqual([{}, undefined, 70])
  })

  it('moves the sets below a removed one up', () => {
    const workout = play(bench(), tick('bench'), tick('bench', 2), { type: 'removeSet', ref: ref('bench', 1) })
    expect(loads(workout, [0, 1])).toEqual([60, 80])
    expect(tallyOf(workout)).toEqual({ done: 2, total: 5 })
  })

  it('keeps an exercise between 1 and 20 sets', () => {
    expect(play(bench({ sets: 1 }), { type: 'removeSet', ref: ref('bench') }).items[0].sets).toBe(1)
    expect(play(bench({ sets: 20 }), { type: 'addSet', itemId: 'bench' }).items[0].sets).toBe(20)
  })
})
