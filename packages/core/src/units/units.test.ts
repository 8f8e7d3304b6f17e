import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { LIMITS } from '../model/limits'
import { formatClock, formatDuration } from './duration'
import { readNumber, readWeight } from './typed-number'
import { formatWeight, shownWeight, toKg } from './weight'

const weight = (text, unit = 'kg') => readWeight(text, unit, LIMITS.loggedKg)
const hundredths = fc.integer({ min: 0, max: 100_000 }).map(count => count / 100)

describe('typed weights', () => {
  it.each([['65,5', 65.5], ['22.5', 22.5], [' 60 ', 60], ['60.', 60], [',5', 0.5], ['0', 0], ['６０', 60]])(
    'reads %s as %d',
    (text, value) => expect(weight(text)).toEqual({ ok: true, value }),
  )

  it.each(['1,000', '12..5', '-5', '1e3', '6 0', '0x10', 'Infinity', '.'])('explains why not %s', (text) => {
    expect(weight(text)).toEqual({ ok: false, message: expect.stringContaining('such as 62.5') })
  })

  it('takes a blank as no value', () => {
    expect(weight('  ')).toEqual({ ok: true, value: undefined })
  })

  it('names the limit in the unit that was typed', () => {
    expect(weight('1000.01').message).toBe('Weight must be 0–1000 kg')
    expect(weight('2205', 'lb').message).toBe('Weight must be 0–2204.6 lb')
    expect(weight('2204.6', 'lb').value).toBeLessThanOrEqual(1000)
  })

  it('refuses a fraction of a rep', () => {
    const typed = readNumber('8.5', { label: 'Reps', range: LIMITS.loggedReps, whole: true })
    expect(typed.message).toBe('Reps: type a whole number, such as 12')
  })

  it('shows any weight as it was typed, with either decimal mark', () => {
    fc.assert(fc.property(hundredths, fc.constantFrom('kg', 'lb'), fc.constantFrom('.', ','), (value, unit, mark) => {
      expect(shownWeight(weight(String(value).replace('.', mark), unit).value, unit)).toBe(value)
    }))
  })

  it('gives a message or a weight within the limits for any text', () => {
    fc.assert(fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d.,e -]{0,7}$/)), (text) => {
      const typed = weight(text)
      expect(typed.ok ? (typed.value ?? 0) >= 0 && (typed.value ?? 0) <= 1000 : typed.message !== '').toBe(true)
    }))
  })
})

describe('shown weights', () => {
  it('converts only to show', () => {
    const stored = [12.5, toKg(25, 'lb')]
    expect(stored.map(kg => formatWeight(kg, 'lb'))).toEqual(['27.6 lb', '25 lb'])
    expect(stored.map(kg => formatWeight(kg, 'kg'))).toEqual(['12.5 kg', '11.3 kg'])
  })

  it('stores a pound as 0.45359237 kg', () => {
    expect(toKg(1, 'lb')).toBe(0.45359237)
  })
})

describe('durations', () => {
  it('reads as a timer does', () => {
    expect([0, 45, 240, 3725, -3].map(formatClock)).toEqual(['0:00', '0:45', '4:00', '1:02:05', '0:00'])
  })

  it('reads as a plan does', () => {
    expect([45, 90, 120, 150].map(formatDuration)).toEqual(['45 s', '90 s', '2 min', '2 min 30 s'])
  })
})
