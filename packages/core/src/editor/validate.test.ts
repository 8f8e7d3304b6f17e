import { describe, expect, it } from 'vitest'

import { planItemSchema } from '../plan/schema'
import { draftWith, editContext, firstItems } from '../testing/editing'
import { asTyped, itemErrors, numberText, typeNumber } from './numbers'
import { addSession } from './sessions'
import { checkDraft, oversizeMessage } from './validate'

import type { Draft } from './draft'

const context = editContext()
const draft = draftWith('classic', ['squat', 'plank'], context)
const [lift, hold] = [firstItems(draft)[0]!, firstItems(draft)[1]!]

function errorsOf(checked: Draft) {
  const result = checkDraft(checked)
  return result.ok ? [] : result.errors
}

describe('limits', () => {
  it.each([
    ['sets', 1, 20, 'Sets must be 1–20'],
    ['reps', 1, 100, 'Reps must be 1–100'],
    ['workSec', 5, 600, 'Work must be 5–600 seconds'],
    ['restSec', 0, 600, 'Rest must be 0–600 seconds'],
    ['rounds', 1, 50, 'Rounds must be 1–50'],
    ['setRestSec', 0, 600, 'Rest between sets must be 0–600 seconds'],
  ] as const)('%s takes %d to %d', (field, min, max, message) => {
    const item = field === 'reps' ? lift : hold
    const errorAt = (text: string) => itemErrors(typeNumber(item, field, text))[field]
    expect([min, max].map(value => errorAt(`${value}`))).toEqual([undefined, undefined])
    for (const text of [`${min - 1}`, `${max + 1}`, '1e1', 'ten', '9'.repeat(400)])
      expect(errorAt(text)).toBe(message)
    expect(errorAt('7,5')).toMatch(/must be a whole number/)
  })

  it('needs either reps or a work time', () => {
    const valid = (changes: object) => planItemSchema.safeParse({ ...lift, repsMax: undefined, ...changes }).success
    expect([valid({}), valid({ reps: undefined }), valid({ workSec: 30 })]).toEqual([true, false, false])
  })

  it.each([
    ['   ', 'Enter a name'],
    ['a'.repeat(61), 'Use at most 60 characters'],
    ['👨‍👩‍👧'.repeat(61), 'Use at most 60 characters'],
    ['a'.repeat(1_000_000), 'Use at most 60 characters'],
  ])('refuses name %#', (name, message) => {
    expect(errorsOf({ ...draft, name })).toEqual([{ field: 'name', message }])
  })

  it.each(['👨‍👩‍👧'.repeat(60), 'a'.repeat(60), '<b>\'; --'])('saves name %# as typed', (name) => {
    expect(checkDraft({ ...draft, name })).toMatchObject({ ok: true, plan: { name } })
  })

  it('refuses an edit past 28 sessions or 100 exercises', () => {
    const session = (length: number) => ({ ...draft.sessions[0]!, items: Array.from({ length }, () => ({ ...lift })) })
    const sized = (sessions: number, items: number) => oversizeMessage({
      ...draft,
      sessions: Array.from({ length: sessions }, () => session(items)),
    })
    expect([sized(28, 100), sized(29, 0), sized(1, 101)])
      .toEqual([undefined, 'A plan takes at most 28 sessions', 'A session takes at most 100 exercises'])
  })
})

describe('typing', () => {
  it('keeps the last good number while the text is not one', () => {
    const item = typeNumber(lift, 'sets', '99')
    expect([item.sets, numberText(item, 'sets')]).toEqual([3, '99'])
    expect(itemErrors(typeNumber(item, 'sets', ' ４ '))).toEqual({})
  })

  it('reads a blank rest as none, and blank sets as an error', () => {
    const item = typeNumber(lift, 'restSec', '')
    expect([item.restSec, numberText(item, 'restSec'), itemErrors(item)]).toEqual([0, '', {}])
    expect(itemErrors(typeNumber(lift, 'sets', ''))).toEqual({ sets: 'Sets must be 1–20' })
  })

  it('ends a range that the reps pass, and heals a low top once the reps come down', () => {
    expect(asTyped(typeNumber(lift, 'reps', '15'))).toMatchObject({ reps: 15, repsMax: undefined })
    const lowTop = typeNumber(lift, 'repsMax', '6')
    expect(itemErrors(lowTop)).toEqual({ repsMax: 'A rep range goes from low to high' })
    expect(typeNumber(lowTop, 'reps', '4')).toMatchObject({ reps: 4, repsMax: 6 })
  })
})

describe('saving', () => {
  it('names the field of each error, in the order of the screen', () => {
    const faulty = addSession({ ...draft, name: '' }, context.newId)
    faulty.sessions[0] = { ...faulty.sessions[0]!, items: [lift, typeNumber(hold, 'workSec', '4')] }
    const [first, second] = faulty.sessions.map(session => session.id)
    expect(errorsOf(faulty)).toEqual([
      { field: 'name', message: 'Enter a name' },
      { field: 'workSec', sessionId: first, itemId: hold.id, message: 'Work must be 5–600 seconds' },
      { field: 'items', sessionId: second, message: 'Add at least one exercise' },
    ])
    expect(errorsOf({ ...draft, sessions: [] })).toEqual([{ field: 'sessions', message: 'Add at least one session' }])
  })

  it('numbers the items by position', () => {
    const result = checkDraft({ ...draft, sessions: [{ ...draft.sessions[0]!, items: [hold, lift] }] })
    expect(result.ok && result.plan.sessions[0]!.items.map(item => [item.exerciseId, item.order]))
      .toEqual([['plank', 0], ['squat', 1]])
  })
})
