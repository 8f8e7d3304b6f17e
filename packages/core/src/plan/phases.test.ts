import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { block, easy, hold, intervals, session, wholeBody } from '../coaching/testing/sound-plan'
import { METHODS } from '../model/vocabulary'
import { lift } from '../testing/workouts'
import { applyPhase, phaseOfWeek } from './phases'
import { planSessionSchema } from './schema'

const tiers = session(0, block('hatfield', ['bench', 'incline', 'fly']))
const phase = changes => ({ fromWeek: 2, label: 'Next', ...changes })
const mainIn = (day, changes) => applyPhase(day, phase(changes)).items.filter(item => item.role === 'main')
const fieldIn = (day, changes, field) => mainIn(day, changes).map(item => item[field])

describe('a phase', () => {
  it('lasts until the next one starts', () => {
    const phases = [phase({ fromWeek: 4, label: 'Late' }), phase({ fromWeek: 1, label: 'Early' })]
    expect([1, 3, 4, 9].map(week => phaseOfWeek(phases, week).label)).toEqual(['Early', 'Early', 'Late', 'Late'])
  })

  it('changes the sets, reps and rest of lifts, and the length of holds', () => {
    const [squat, plank] = mainIn(session(0, [lift('squat'), hold()]), { sets: 1, reps: 2, workSec: 10, restSec: -15 })
    expect(squat).toMatchObject({ sets: 4, reps: 10, repsMax: 14, restSec: 75 })
    expect(plank).toMatchObject({ sets: 4, workSec: 40, restSec: 30 })
  })

  it('leaves warm-ups, steady cardio and easy days alone', () => {
    const changes = phase({ sets: 1, leadSets: 1, rounds: 2, workSec: 10 })
    const cardio = session(0, [lift('squat', { role: 'warmup' }), easy('main', 500)])
    const restDay = session(1, [lift('squat')], 'easy')
    expect(applyPhase(cardio, changes)).toEqual(cardio)
    expect(applyPhase(restDay, changes)).toEqual(restDay)
  })

  it('gives lead sets to the first two lifts, or to the heavy Hatfield ones', () => {
    expect(fieldIn(wholeBody(0), { leadSets: 1 }, 'sets')).toEqual([4, 4, 3, 3, 2, 3])
    expect(fieldIn(tiers, { leadSets: 1 }, 'sets')).toEqual([3, 2, 2])
  })

  it('keeps the reps and rests of Hatfield tiers', () => {
    expect(mainIn(tiers, { reps: 2, restSec: -30 })).toEqual(tiers.items)
  })

  it('shortens the break after a pair or a lap, not the changeover', () => {
    const pair = session(0, block('supersets', ['bench', 'row'], (_, index) => index === 0 ? { restSec: 15 } : {}))
    expect(fieldIn(pair, { restSec: -15 }, 'restSec')).toEqual([15, 75])
    const circuit = session(0, block('circuit', ['row']))
    expect(mainIn(circuit, { restSec: -15 })).toMatchObject([{ restSec: 20, setRestSec: 45 }])
  })

  it('keeps every Tabata at 8 × 20/10 and repeats the first', () => {
    const day = intervals(0, [...block('tabata', ['bike']), ...block('tabata', ['jump'])])
    expect(mainIn(day, { blocks: 1, sets: 1, rounds: 2, workSec: 5, restSec: -15 })).toMatchObject([
      { sets: 2, rounds: 8, workSec: 20, restSec: 10, setRestSec: 45 },
      { sets: 1, rounds: 8, workSec: 20, restSec: 10 },
    ])
  })

  it('shares added rounds among a HIIT block, and adds one at most to long efforts', () => {
    const mixed = intervals(0, block('hiit', ['bike', 'jump', 'plank'], () => ({ rounds: 4 })))
    const long = intervals(0, block('hiit', ['bike'], () => ({ workSec: 240, restSec: 180, rounds: 4 })))
    expect(fieldIn(mixed, { rounds: 2 }, 'rounds')).toEqual([5, 5, 4])
    expect(fieldIn(long, { rounds: 3 }, 'rounds')).toEqual([5])
  })

  it('halves sets and rounds in a deload, rounding up', () => {
    expect(fieldIn(wholeBody(0, { squat: { sets: 4 } }), { deload: true }, 'sets')).toEqual([2, 2, 2, 2, 1, 2])
    expect(mainIn(intervals(0), { deload: true })).toMatchObject([{ sets: 1, rounds: 5 }])
  })

  it('always leaves a session valid', () => {
    const change = fc.integer({ min: -700, max: 700 })
    const levers = ['sets', 'leadSets', 'rounds', 'blocks', 'reps', 'workSec', 'restSec']
    const changes = fc.record({ ...Object.fromEntries(levers.map(lever => [lever, change])), deload: fc.boolean() })
    const day = session(0, METHODS.flatMap(method => block(method, ['bench', 'row'])))
    fc.assert(fc.property(changes, (any) => {
      expect(planSessionSchema.safeParse(applyPhase(day, phase(any))).error).toBeUndefined()
    }))
  })
})
