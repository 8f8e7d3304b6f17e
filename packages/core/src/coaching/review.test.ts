import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { GOALS, LEVELS, METHODS, ROLES } from '../model/vocabulary'
import { lift, timed } from '../testing/workouts'
import { adviseOnPlan } from './review'
import { block, intervals, library, session, wholeBody } from './testing/sound-plan'

const trainee = { goal: 'fitness', level: 'intermediate' }
const advise = (sessions, who = trainee) => adviseOnPlan(sessions, who, library)
const codesOf = (sessions, who) => advise(sessions, who).map(finding => finding.code)

describe('advice on an own plan', () => {
  it('has nothing to say about a sound week, whatever days a copy brought with it', () => {
    expect(advise([wholeBody(0), wholeBody(1)])).toEqual([])
  })

  it('passes over empty sessions and exercises that the library lacks', () => {
    expect(advise([session(0, []), session(1, [lift('gone')])])).toEqual([])
    expect(advise([wholeBody(0), session(1, []), wholeBody(3, {}, [lift('gone')])])).toEqual([])
  })

  it('names every missing muscle in one finding', () => {
    expect(advise([wholeBody(0, { row: null, plank: null })])).toContainEqual({
      code: 'muscle-untrained',
      message: 'Nothing trains your back and core yet.',
    })
  })

  it('counts a muscle’s sets for the lifter', () => {
    const week = [0, 2, 4].map(day => wholeBody(day, { squat: { sets: 4 }, hinge: { sets: 4 }, row: { sets: 4 } }))
    expect(advise(week, { goal: 'build_muscle', level: 'intermediate' })).toEqual([{
      code: 'too-few-sets',
      message: 'Few sets a week for your chest (9). For building muscle, aim for 10–18.',
    }])
  })

  it('follows the goal and level of the profile', () => {
    const week = [wholeBody(0, { row: { sets: 4 } }), wholeBody(3)]
    expect(codesOf(week)).toEqual([])
    expect(codesOf(week, { goal: 'fitness', level: 'beginner' })).toEqual(['beginner-sets'])
    expect(codesOf(week, { goal: 'lose_weight', level: 'intermediate' })).toContain('no-conditioning')
  })

  it('leaves out the rules that only bind the catalogue', () => {
    const oneTabata = intervals(5, block('tabata', ['bike']))
    expect(advise([wholeBody(0), wholeBody(3), oneTabata])).toEqual([])
  })

  it('asks for no weekly sets of a plan that is mostly intervals', () => {
    expect(advise([wholeBody(0, { bench: { sets: 1 } }), intervals(2), intervals(4)])).toEqual([])
  })

  it('does not take more than seven sessions for one week', () => {
    expect(advise(Array.from({ length: 12 }, (_, day) => wholeBody(day)))).toEqual([])
  })

  it('words a finding for any draft, and points only at what the draft holds', () => {
    const ids = fc.constantFrom(...library.keys(), 'gone')
    const setting = fc.record({ role: fc.constantFrom(...ROLES), sets: fc.integer({ min: 1, max: 6 }) })
    const single = fc.tuple(ids, setting, fc.constantFrom(lift, timed)).map(([id, given, make]) => [make(id, given)])
    const grouped = fc.tuple(fc.constantFrom(...METHODS), fc.array(ids, { maxLength: 5 })).map(parts => block(...parts))
    const days = fc.array(fc.array(fc.oneof(single, grouped), { maxLength: 5 }), { maxLength: 9 })
    const who = fc.record({ goal: fc.constantFrom(...GOALS), level: fc.constantFrom(...LEVELS) })
    fc.assert(fc.property(days, who, (parts, lifter) => {
      const sessions = parts.map((blocks, day) => session(day, blocks.flat()))
      for (const { message, sessionId, itemId } of advise(sessions, lifter)) {
        expect(message).toMatch(/^\S.*\.$/)
        expect(message).not.toMatch(/undefined|NaN|your [,.]| {2}/)
        if (itemId !== undefined)
          expect(sessions.find(({ id }) => id === sessionId).items.map(item => item.id)).toContain(itemId)
      }
    }))
  })
})
