import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { EARLY, LATE, ownPlan } from '../testing/user-data'
import { isAllowed } from './access'
import { formatPrice, periodEnd, savingPct } from './offers'
import { CACHE_TRUST_MS, standingAt, TRIAL_MS, trialLeftInWords } from './tier'
import { observeClock } from './trusted-clock'

const HOUR = 3_600_000
const START = Date.parse(EARLY)
const at = ms => new Date(START + ms).toISOString()

describe('the tier', () => {
  it('drops from trial to free at the very end of the trial', () => {
    const grants = { trialEndsAt: at(TRIAL_MS), lastCheckedAt: at(TRIAL_MS - HOUR) }
    expect(standingAt(grants, START + TRIAL_MS - 1)).toEqual({ tier: 'trial', needsCheck: false })
    expect(standingAt(grants, START + TRIAL_MS)).toEqual({ tier: 'free', needsCheck: false })
  })

  it('is trusted for 72 hours, during the trial too', () => {
    const grants = { trialEndsAt: at(TRIAL_MS), lastCheckedAt: at(0) }
    expect(standingAt(grants, START + 72 * HOUR - 1).tier).toBe('trial')
    expect(standingAt(grants, START + 72 * HOUR)).toEqual({ tier: 'free', needsCheck: true })
  })

  it('lets a cancelled purchase run to its expiry, and then leaves what is left of the trial', () => {
    const purchase = { productId: 'monthly', expiresAt: at(HOUR), cancelled: true }
    const grants = { trialEndsAt: at(2 * HOUR), purchase, lastCheckedAt: at(0) }
    expect([0, 1, 2].map(hours => standingAt(grants, START + hours * HOUR).tier)).toEqual(['premium', 'trial', 'free'])
  })

  it('gives access until the earlier of the expiry and the last check plus 72 hours', () => {
    const span = fc.nat(240).map(hours => hours * HOUR)
    fc.assert(fc.property(span, span, span, span, (trial, paid, checked, now) => {
      const grants = { trialEndsAt: at(trial), purchase: { expiresAt: at(paid) }, lastCheckedAt: at(checked) }
      expect(standingAt(grants, START + now).tier !== 'free')
        .toBe(now < Math.min(Math.max(trial, paid), checked + CACHE_TRUST_MS))
    }))
  })
})

describe('the trusted clock', () => {
  it('goes on after the device is set back', () => {
    const setBack = observeClock({ trustedMs: START, deviceMs: START }, START - 100 * HOUR)
    expect(observeClock(setBack, START - 99 * HOUR).trustedMs).toBe(START + HOUR)
  })

  it('never runs backwards', () => {
    fc.assert(fc.property(fc.array(fc.nat()), (readings) => {
      let clock = { trustedMs: START, deviceMs: 0 }
      for (const deviceMs of readings) {
        const next = observeClock(clock, deviceMs)
        expect(next.trustedMs).toBeGreaterThanOrEqual(clock.trustedMs)
        clock = next
      }
    }))
  })
})

describe('access', () => {
  const plans = [
    ownPlan('older'),
    ownPlan('newer', { updatedAt: at(HOUR) }),
    ownPlan('copy', { sourcePlanId: 'x', updatedAt: LATE }),
    ownPlan('deleted', { updatedAt: LATE, deletedAt: LATE }),
  ]
  const locked = [
    { to: 'useExpertPlan', plan: { isFree: false } },
    { to: 'createPlan', plans },
    ...['older', 'copy', 'deleted'].map(planId => ({ to: 'useOwnPlan', planId, plans })),
    ...['copyPlan', 'favourite', 'analyse', 'backUp', 'changeLog'].map(to => ({ to })),
  ]

  it.each(locked)('keeps $to from the free tier alone', (wish) => {
    expect(['free', 'trial', 'premium'].map(tier => isAllowed(tier, wish))).toEqual([false, true, true])
  })

  it('leaves the free tier the free plans and the own plan saved last', () => {
    expect(isAllowed('free', { to: 'useExpertPlan', plan: { isFree: true } })).toBe(true)
    expect(isAllowed('free', { to: 'useOwnPlan', planId: 'newer', plans })).toBe(true)
  })

  it('counts neither copies nor deleted plans against the one own plan', () => {
    expect(isAllowed('free', { to: 'createPlan', plans: plans.slice(2) })).toBe(true)
  })
})

describe('offers', () => {
  const offers = [{ period: 'month', priceMinor: 599 }, { period: 'year', priceMinor: 3999 }]

  it('computes the yearly saving', () => {
    expect(offers.map(offer => savingPct(offer, offers))).toEqual([0, 44])
    expect(formatPrice(3999, 'GBP')).toBe('£39.99')
  })

  it('ends a period on the same day of a later month, or on its last', () => {
    expect(periodEnd('month', Date.parse('2027-01-31T12:00:00Z'))).toBe('2027-02-28T12:00:00.000Z')
    expect(periodEnd('year', START, { expiresAt: LATE })).toBe('2028-01-05T10:00:00.000Z')
    expect(periodEnd('year', Date.parse(LATE), { expiresAt: EARLY })).toBe('2028-01-05T10:00:00.000Z')
  })
})

it('counts the trial down in days', () => {
  expect([0.1, 140, 150, 168].map(hours => trialLeftInWords(at(TRIAL_MS), START + hours * HOUR)))
    .toEqual(['Your trial ends in 7 days', 'Your trial ends in 1 day', 'Your trial ends within a day', undefined])
})
