import { describe, expect, it } from 'vitest'

import { buildPlans } from './build-plans'
import { updateLock } from './versions'
import lock from './versions.lock.json' with { type: 'json' }

const plans = buildPlans()

describe('plan versions', () => {
  it('are up to date; if not, run `npm run content:lock`', () => {
    const current = updateLock(lock, plans)
    expect(Object.keys(current).filter(id => current[id] !== lock[id])).toEqual([])
  })

  it('rise for a plan that changed, and for no other', () => {
    const [first, second] = plans
    const before = updateLock({}, [first, second])
    const after = updateLock(before, [{ ...first, sessions: second.sessions }, second])
    expect([after[first.id].version, after[second.id].version]).toEqual([2, 1])
  })

  it('carry on where they were when a withdrawn plan returns', () => {
    const [first, second] = plans
    const withdrawn = updateLock(updateLock({}, [first]), [second])
    expect(updateLock(withdrawn, [{ ...first, title: 'Back again' }])[first.id].version).toBe(2)
  })
})
