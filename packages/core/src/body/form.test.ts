import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { bodyFormSchema } from './form'
import { describeEntry, readingsOf } from './metrics'
import { bodyEntrySchema } from './schema'

const TODAY = '2027-01-06'
const BLANK = { date: TODAY, weightKg: '', bodyFatPct: '', waistCm: '', chestCm: '', armCm: '' }
const read = (typed, unit = 'kg') => bodyFormSchema(unit, TODAY).safeParse({ ...BLANK, ...typed })

describe('the body form', () => {
  it.each([
    [{ weightKg: '400' }, 'weightKg', 'Weight must be 25–350 kg'],
    [{ weightKg: '24.99' }, 'weightKg', 'Weight must be 25–350 kg'],
    [{ bodyFatPct: '71' }, 'bodyFatPct', 'Body fat must be 2–70 %'],
    [{ armCm: '0' }, 'armCm', 'Arm must be 10–250 cm'],
    [{ waistCm: '1e2' }, 'waistCm', 'Waist: type a number with at most two decimals, such as 62.5'],
    [{ chestCm: '  ' }, 'weightKg', 'Enter at least one value'],
    [{ weightKg: '80', date: '2027-01-07' }, 'date', 'The date may not be in the future'],
    [{ weightKg: '80', date: '0027-01-06' }, 'date', 'The date is too long ago: check the year'],
    [{ weightKg: '80', date: '' }, 'date', 'Choose a date'],
  ])('refuses %o', (typed, field, message) => {
    expect(read(typed).error.issues).toMatchObject([{ path: [field], message }])
  })

  it('takes the ends of each range, a decimal comma and spaces', () => {
    expect(read({ weightKg: '350', bodyFatPct: '2', waistCm: ' 84,5 ', chestCm: '250', armCm: '10' }).data)
      .toEqual({ date: TODAY, weightKg: 350, bodyFatPct: 2, waistCm: 84.5, chestCm: 250, armCm: 10 })
  })

  it('states the range in pounds to someone who types pounds', () => {
    expect(read({ weightKg: '400' }, 'lb').success).toBe(true)
    expect(read({ weightKg: '800' }, 'lb').error.issues[0].message).toBe('Weight must be 55.2–771.6 lb')
  })

  it('stores every weight that it takes, and shows it as typed', () => {
    fc.assert(fc.property(fc.integer({ min: 2000, max: 80_000 }), fc.constantFrom('kg', 'lb'), (hundredths, unit) => {
      const { data } = read({ weightKg: String(hundredths / 100) }, unit)
      fc.pre(data !== undefined)
      const entry = bodyEntrySchema.parse({ ...data, id: 'a', updatedAt: '2027-01-06T10:00:00Z' })
      expect(readingsOf([entry], 'weightKg', unit)).toEqual([{ date: TODAY, value: hundredths / 100 }])
    }))
  })
})

it('describes an entry by the values that it has', () => {
  expect(describeEntry({ date: TODAY, weightKg: 80, waistCm: 84 }, 'lb')).toBe('Weight 176.4 lb · Waist 84 cm')
})
