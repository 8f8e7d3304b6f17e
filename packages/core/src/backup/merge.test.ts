import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { activatePlan } from '../plan/active-plan'
import { EARLY, LATE, ownPlan, userData, workoutLog } from '../testing/user-data'
import { describeCounts, describeData, isEmpty } from './describe'
import { mergeBackup } from './merge'

const NOW = Date.parse('2027-01-06T10:00:00.000Z')
const KEYS = { plans: 'id', ownExercises: 'id', favourites: 'planId', logs: 'id', bodyEntries: 'date' }

function written(data, changes) {
  const lists = Object.entries(KEYS).map(([kind, key]) => {
    const byKey = new Map([...data[kind], ...changes[kind]].map(item => [item[key], item]))
    return [kind, [...byKey.values()].sort((a, b) => a[key].localeCompare(b[key]))]
  })
  return {
    ...Object.fromEntries(lists),
    settings: changes.settings ?? data.settings,
    activePlan: changes.activePlan ?? data.activePlan,
  }
}

const restored = (local, stored) => written(local, mergeBackup(local, stored, NOW).changes)

describe('mergeBackup', () => {
  it('keeps a correction made after the backup, and takes a later one from it', () => {
    const old = userData({ plans: [ownPlan('p1')] })
    const corrected = userData({ plans: [ownPlan('p1', { name: 'Renamed', updatedAt: LATE })] })
    expect(restored(corrected, old).plans[0].name).toBe('Renamed')
    expect(restored(old, corrected).plans[0].name).toBe('Renamed')
  })

  it('revives no deletion, but offers to', () => {
    const local = userData({ logs: [workoutLog('l1', { deletedAt: LATE })] })
    const { changes, revivable } = mergeBackup(local, userData({ logs: [workoutLog('l1')] }), NOW)
    expect(isEmpty(changes)).toBe(true)
    expect(describeData(revivable)).toBe('1 workout')
  })

  it('matches body entries by date', () => {
    const date = '2027-01-01'
    const entry = (id, weightKg, updatedAt) => userData({ bodyEntries: [{ id, date, weightKg, updatedAt }] })
    expect(restored(entry('a', 80, EARLY), entry('b', 81, LATE)).bodyEntries).toMatchObject([{ weightKg: 81 }])
  })

  it('compares instants, not their spelling', () => {
    const stamped = updatedAt => userData({ plans: [ownPlan('p1', { updatedAt })] })
    const { changes } = mergeBackup(stamped('2027-01-01T10:00:00.500Z'), stamped('2027-01-01T10:00:00Z'), NOW)
    expect(isEmpty(changes)).toBe(true)
  })

  it('keeps the notes of the backup when equipment was chosen after a reinstall', () => {
    const local = userData({ settings: { gear: ['band'], exerciseNotes: { row: '' }, updatedAt: LATE } })
    const stored = userData({
      settings: { gear: ['barbell'], barKg: 15, exerciseNotes: { squat: 'Pin 4', row: 'Cleared' }, updatedAt: EARLY },
    })
    expect(restored(local, stored).settings)
      .toEqual({ gear: ['band'], barKg: 15, exerciseNotes: { squat: 'Pin 4', row: '' }, updatedAt: LATE })
  })

  it('carries an edit or a deletion of the active own plan over to it', () => {
    const local = userData({ plans: [ownPlan('p1')], activePlan: { ...activatePlan(ownPlan('p1'), EARLY), week: 3 } })
    expect(restored(local, userData({ plans: [ownPlan('p1', { name: 'Renamed', updatedAt: LATE })] })).activePlan)
      .toMatchObject({ week: 3, snapshot: { name: 'Renamed' } })
    expect(restored(local, userData({ plans: [ownPlan('p1', { deletedAt: LATE })] })).activePlan.deletedAt).toBe(LATE)
  })
})

describe('for any device and backup', () => {
  // Some stamps lie after NOW, as on a phone whose clock was wrong.
  const instant = fc.integer({ min: 1, max: 9 }).map(day => `2027-01-0${day}T10:00:00.000Z`)
  const stamp = fc.record({ updatedAt: instant, deletedAt: instant }, { requiredKeys: ['updatedAt'] })
  const listOf = make => fc
    .uniqueArray(fc.tuple(fc.constantFrom('1', '2', '3'), stamp), { selector: ([id]) => id })
    .map(pairs => pairs.map(([id, stamps]) => make(id, stamps)))
  const anyData = fc.record({
    plans: listOf(ownPlan),
    logs: listOf(workoutLog),
    ownExercises: listOf((id, stamps) => ({ id, ...stamps })),
    favourites: listOf((planId, stamps) => ({ planId, ...stamps })),
    bodyEntries: listOf((day, stamps) => ({ date: `2027-01-0${day}`, ...stamps })),
    settings: fc.option(fc.record({
      barKg: fc.option(fc.nat(20), { nil: undefined }),
      exerciseNotes: fc.dictionary(fc.constantFrom('squat', 'row'), fc.string()),
      updatedAt: instant,
    }), { nil: undefined }),
    active: stamp,
  }).map(({ active, ...data }) => {
    const plan = data.plans.find(candidate => !candidate.deletedAt)
    return { ...data, activePlan: plan && { ...activatePlan(plan, EARLY), ...active } }
  })

  it('an empty device gets everything', () => {
    fc.assert(fc.property(anyData, (stored) => {
      expect(restored(userData(), stored)).toEqual(written(userData(), stored))
    }))
  })

  it('a second restore changes nothing', () => {
    fc.assert(fc.property(anyData, anyData, (local, stored) => (
      isEmpty(mergeBackup(restored(local, stored), stored, NOW).changes)
    )))
  })

  it('it does not matter which side holds a change', () => {
    const live = data => Object.entries(KEYS)
      .map(([kind, key]) => data[kind].filter(item => !item.deletedAt).map(item => [item[key], item.updatedAt]))
    fc.assert(fc.property(anyData, anyData, (a, b) => {
      expect(live(restored(a, b))).toEqual(live(restored(b, a)))
    }))
  })

  it('what was brought back stays back', () => {
    fc.assert(fc.property(anyData, anyData, (local, stored) => {
      const { changes, revivable } = mergeBackup(local, stored, NOW)
      const again = mergeBackup(written(written(local, changes), revivable), stored, NOW)
      expect([isEmpty(again.changes), describeData(again.revivable)]).toEqual([true, ''])
    }))
  })
})

it('describes counts in words', () => {
  expect(describeCounts({ plans: 2, logs: 5, bodyEntries: 1 })).toBe('2 plans, 5 workouts and 1 body entry')
  expect(describeCounts({ plans: 0, logs: 0 })).toBe('')
})
