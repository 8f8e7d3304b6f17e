import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { sampleOwnPlan, samplePlan } from '../finder/testing/samples'
import { activatePlan, currentPhase, followEdit, isFinished, markSessionDone, nextSession, planName } from './active-plan'
import { datesOfWeek, suggestedDates } from './calendar'
import { phaseSpans, progressOf } from './progress'
import { activePlanSchema } from './schema'

import type { ActivePlan } from './schema'

const AT = '2027-01-04T10:00:00.000Z'
const LATER = '2027-01-06T10:00:00.000Z'
const plan = samplePlan()
const fresh = activatePlan(plan, AT)

function after(active: ActivePlan, ids: string) {
  return [...ids].reduce((state, id) => markSessionDone(state, id, LATER), active)
}

describe('the active plan', () => {
  it('starts on the first session of week 1', () => {
    expect(activePlanSchema.parse(fresh)).toMatchObject({ source: 'catalogue', week: 1, startedAt: AT })
    expect(nextSession(fresh)?.id).toBe('a')
    expect(progressOf(fresh)).toEqual({ done: 0, total: 12, place: 'Week 1 of 4 · Session 1 of 3' })
    expect([planName(plan), planName(sampleOwnPlan())]).toEqual(['Full Body', 'Mine'])
  })

  it('comes back to a session that was passed over', () => {
    expect(nextSession(after(fresh, 'b'))?.id).toBe('a')
    expect(nextSession(after(fresh, 'ba'))?.id).toBe('c')
    expect(after(fresh, 'cba')).toMatchObject({ week: 2, doneSessionIds: [], updatedAt: LATER })
  })

  it('does not count a repeated or an unknown session', () => {
    expect(after(fresh, 'aaz')).toMatchObject({ week: 1, doneSessionIds: ['a'] })
  })

  it('applies the phase of the week to main work, and leaves the warm-up and the snapshot alone', () => {
    const third = after(fresh, 'abcabc')
    expect(currentPhase(third)?.label).toBe('Build')
    expect(nextSession(third)?.items.map(item => item.sets)).toEqual([1, 4, 4])
    expect(third.snapshot).toEqual(samplePlan())
  })

  it('finishes after its last week and stays finished', () => {
    const finished = after(fresh, 'abc'.repeat(4))
    expect(isFinished(finished)).toBe(true)
    expect(nextSession(finished)).toBeUndefined()
    expect(progressOf(finished)).toEqual({ done: 12, total: 12, place: 'Finished' })
    expect(after(finished, 'a')).toBe(finished)
  })

  it('repeats an own plan without end', () => {
    const own = after(activatePlan(sampleOwnPlan(), AT), `${'abc'.repeat(60)}a`)
    expect(isFinished(own)).toBe(false)
    expect(progressOf(own)).toEqual({ done: 1, total: 3, place: 'Week 61 · Session 2 of 3' })
  })

  it('keeps the place when the own plan is edited', () => {
    const mine = sampleOwnPlan()
    const begun = after(activatePlan(mine, AT), 'ab')
    expect(nextSession(followEdit(begun, { ...mine, sessions: mine.sessions.slice(1) }))?.id).toBe('c')
    expect(followEdit(begun, { ...mine, sessions: mine.sessions.slice(0, 2) })).toMatchObject({ week: 2 })
  })

  it('never loses progress and always has a next session until it is finished', () => {
    fc.assert(fc.property(fc.array(fc.constantFrom('a', 'b', 'c', 'z'), { maxLength: 60, size: 'max' }), (ids) => {
      let active = fresh
      for (const id of ids) {
        const next = markSessionDone(active, id, LATER)
        expect([0, 1]).toContain(progressOf(next).done - progressOf(active).done)
        expect(nextSession(next) === undefined).toBe(isFinished(next))
        active = next
      }
    }))
  })
})

describe('phases in words', () => {
  it('gives each phase its weeks', () => {
    expect(phaseSpans(plan).map(({ phase, weeks }) => [weeks, phase.label])).toEqual([
      ['Weeks 1–2', 'Base'],
      ['Week 3', 'Build'],
      ['Week 4', 'Deload'],
    ])
  })
})

describe('suggested dates', () => {
  it('lists an ISO week across the new year', () => {
    expect(datesOfWeek('2027-01-03')).toEqual(
      ['2026-12-28', '2026-12-29', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-03'],
    )
  })

  it('starts a new plan today, whatever the weekday, and keeps its rest days', () => {
    expect(suggestedDates(fresh, '2027-01-05', '2027-01-04').slice(0, 4))
      .toEqual(['2027-01-05', '2027-01-07', '2027-01-09', '2027-01-12'])
  })

  it('takes an own plan round in exactly a week, whatever days its edits left', () => {
    const days = fc.array(fc.option(fc.nat(6), { nil: undefined }), { minLength: 1, maxLength: 6 })
    fc.assert(fc.property(days, (suggested) => {
      const sessions = suggested.map((day, order) => ({ ...plan.sessions[0]!, id: `s${order}`, order, day }))
      const own = activatePlan({ ...sampleOwnPlan(), sessions }, AT)
      expect(suggestedDates(own, '2027-01-04')[sessions.length]).toBe('2027-01-11')
    }))
  })

  it('rests after a workout', () => {
    expect(suggestedDates(after(fresh, 'a'), '2027-01-04', '2027-01-04')[0]).toBe('2027-01-06')
  })

  it('shifts every later session after missed days', () => {
    expect(suggestedDates(after(fresh, 'a'), '2027-01-09', '2027-01-04').slice(0, 2))
      .toEqual(['2027-01-09', '2027-01-11'])
  })

  it('suggests nothing past the end of the plan', () => {
    expect(suggestedDates(after(fresh, 'abcabcabcab'), '2027-02-01')).toEqual(['2027-02-01'])
    expect(suggestedDates(after(fresh, 'abc'.repeat(4)), '2027-02-01')).toEqual([])
  })
})
