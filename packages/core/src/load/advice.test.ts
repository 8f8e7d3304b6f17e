import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { tierPrescription } from '../methods/blocks'
import { exercise, history, KG, LB, lift, performance, timed } from '../testing/workouts'
import { toKg } from '../units/weight'
import { adviseLoad } from './advice'

function advise(recent, changes = {}) {
  const plain = { item: lift('bench'), exercise: exercise('bench'), gym: KG, localDate: '2027-01-06' }
  return adviseLoad({ ...plain, history: history(...recent), ...changes })
}
const sets = (kg, ...reps) => reps.map(count => [kg, count])

describe('straight sets', () => {
  it('adds weight once every set reached the top of the range', () => {
    expect(advise([performance(sets(50, 12, 12, 12))]))
      .toEqual({ reason: 'progress', text: 'All sets reached 12 last time: try 52.5 kg.', loadKg: 52.5 })
    expect(advise([performance(sets(toKg(135, 'lb'), 12, 12, 13))], { gym: LB }).text).toContain('try 140 lb')
  })

  it('adds 2 to 10 % to any barbell of 25 kg or more', () => {
    fc.assert(fc.property(fc.integer({ min: 10, max: 160 }), (pairs) => {
      const gain = advise([performance(sets(pairs * 2.5, 12, 12, 12))]).loadKg / (pairs * 2.5)
      expect(gain).toBeGreaterThanOrEqual(1.0199)
      expect(gain).toBeLessThanOrEqual(1.1001)
    }))
  })

  it('warns when the next dumbbell is a big step', () => {
    const curl = exercise('curl', { equipment: 'dumbbell' })
    const advice = advise([performance(sets(10, 12, 12, 12))], { exercise: curl })
    expect(advice.text).toBe('All sets reached 12 last time: try 12 kg. It is a big step, so expect fewer reps.')
  })

  it('holds the weight until then, also after a single set', () => {
    expect(advise([performance(sets(50, 12, 11, 9))]).text)
      .toBe('Last time 12, 11, 9 reps. Stay at 50 kg until every set reaches 12.')
    expect(advise([performance(sets(50, 12))]).loadKg).toBeUndefined()
  })

  it('takes weight off when no set reached the range', () => {
    expect(advise([performance(sets(50, 7, 6, 6))])).toMatchObject({ reason: 'reduce', loadKg: 45 })
  })

  it('never offers the same weight as a lighter one', () => {
    expect(advise([performance(sets(20, 7, 6, 6))]).text).toContain('Stay at 20 kg')
  })

  it('offers the top weight after a first session that ramped up, and judges by it alone', () => {
    const ramp = reps => [performance([[20, 12], [30, 12], [40, reps]])]
    expect(advise(ramp(9))).toMatchObject({
      text: 'Last time you got to 40 kg × 9. Stay there until every set reaches 12.',
      loadKg: 40,
    })
    expect(advise(ramp(12)).loadKg).toBe(40)
    expect(advise(ramp(6)).text).toBe('Last time’s best set of 6 is short of today’s 8–12: try 35 kg.')
  })

  it('converts from another rep range', () => {
    expect(advise([performance(sets(100, 3, 3, 3))]).text)
      .toBe('8–12 reps call for about 71 % of your estimated maximum of 110 kg: try 77.5 kg.')
  })

  it('eases back in after a month away', () => {
    const longAgo = performance(sets(100, 12, 12, 12), {}, { localDate: '2026-11-20' })
    expect(advise([longAgo]).text).toBe('It has been 6 weeks, so ease back in: try 90 kg.')
  })

  it('starts a first attempt with the bar, and has nothing to say on warm-ups or timed work', () => {
    expect(advise([])).toMatchObject({ reason: 'first', loadKg: 20 })
    expect(advise([], { item: lift('bench', { role: 'warmup' }) })).toBeUndefined()
    expect(advise([], { item: timed('bench') })).toBeUndefined()
  })
})

describe('phases', () => {
  const week = (kg, loadPct) => [performance(sets(kg, 12, 12, 12), {}, { loadPct })]

  it('takes a deload off once, and puts it back afterwards', () => {
    expect(advise(week(100), { loadPct: -20 }).text).toBe('The plan goes 20 % lighter this week: try 80 kg.')
    expect(advise(week(80, -20), { loadPct: -20 }).loadKg).toBeUndefined()
    expect(advise(week(80, -20)).text).toBe('The lighter week is over: try 100 kg.')
  })

  it('progresses as usual where the change is smaller than a step', () => {
    expect(advise(week(30), { loadPct: 3 })).toMatchObject({ reason: 'progress', loadKg: 32.5 })
  })

  it('does not go heavier on a weight that was already too heavy', () => {
    expect(advise([performance(sets(100, 7, 6, 6))], { loadPct: 5 }).reason).toBe('reduce')
  })

  it('does not go lighter because the last plan ended on a heavy phase', () => {
    expect(advise(week(100, 6))).toMatchObject({ reason: 'progress', loadKg: 102.5 })
  })

  it.each(['bodyweight', 'assisted'])('asks for nothing more of a %s exercise in a lighter week', (loadKind) => {
    const past = performance(sets(undefined, 12, 12), loadKind === 'assisted' ? { assistKg: 30 } : {})
    expect(advise([past], { exercise: exercise('dips', { loadKind }), loadPct: -10 }).text).toMatch(/^A lighter week/)
  })
})

describe('without a weight to lift', () => {
  it('takes assistance away', () => {
    const dips = exercise('dips', { loadKind: 'assisted', equipment: 'machine' })
    expect(advise([performance(sets(undefined, 12, 12, 12), { assistKg: 30 })], { exercise: dips }))
      .toMatchObject({ text: 'All sets reached 12 last time: try 27.5 kg of assistance.', loadKg: 27.5 })
  })

  it('asks for the weight where a lift was ticked without one', () => {
    expect(advise([performance(sets(undefined, 12, 12))]).text).toMatch(/^No weight was noted/)
  })

  it('asks for reps on bodyweight', () => {
    const pushUp = exercise('push-up', { loadKind: 'bodyweight', equipment: 'bodyweight' })
    expect(advise([performance(sets(undefined, 12, 12))], { exercise: pushUp }).text).toContain('add a rep')
  })

  it('counts from the reps really done, and makes a band harder with another band', () => {
    const row = exercise('band-row', { loadKind: 'bodyweight', equipment: 'band' })
    expect(advise([performance(sets(undefined, 16, 15))], { exercise: row }).text)
      .toBe('All sets reached 15 last time: add a rep, or take a stronger band.')
  })
})

describe('hatfield tiers', () => {
  const tier = name => ({ item: lift('bench', tierPrescription(name)) })

  it.each([['heavy', 102.5], ['moderate', 85], ['slow', 60]])('estimates %s from a 120 kg maximum', (name, kg) => {
    expect(advise([performance(sets(90, 10, 9))], tier(name))).toMatchObject({ reason: 'estimate', loadKg: kg })
  })

  it('prefers the same tier, however recent the others are', () => {
    const recent = [performance(sets(100, 6), { tier: 'heavy' }), performance(sets(60, 15, 15), { tier: 'moderate' })]
    expect(advise(recent, tier('moderate'))).toMatchObject({ reason: 'progress', loadKg: 62.5 })
  })

  it('gives plain guidance without history', () => {
    expect(advise([], tier('slow')).text).toContain('until 20–25 clean reps leave two to spare')
  })
})
