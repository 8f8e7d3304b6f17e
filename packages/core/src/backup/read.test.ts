import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { EARLY, ownPlan, userData, workoutLog } from '../testing/user-data'
import { readBackup } from './read'
import { MAX_BACKUP_BYTES } from './schema'

const backup = { format: 1, createdAt: EARLY, ...userData({ plans: [ownPlan('p1')], logs: [workoutLog('l1')] }) }
const text = JSON.stringify(backup)

describe('readBackup', () => {
  it('reads a file as it was written, and as an editor would save it', () => {
    expect(readBackup(text)).toEqual({ ok: true, backup })
    expect(readBackup(`\uFEFF${JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')}`))
      .toEqual({ ok: true, backup })
  })

  it('refuses a file cut off anywhere', () => {
    fc.assert(fc.property(fc.nat(text.length - 1), (length) => {
      expect(readBackup(text.slice(0, length)).message).toBe('The backup is damaged (it is not complete JSON)')
    }))
  })

  it('refuses any other JSON without throwing', () => {
    fc.assert(fc.property(fc.json(), json => !readBackup(json).ok))
  })

  it('names the field at fault', () => {
    const log = workoutLog('l1')
    log.sets[2].weightKg = -5
    expect(readBackup(JSON.stringify({ ...backup, logs: [log] })).message)
      .toBe('The backup is damaged (logs[0].sets[2].weightKg: Weight must be 0–1000 kg)')
  })

  it('says to update the app for a newer format, whatever else it holds', () => {
    expect(readBackup('{"format":2,"workouts":[]}').message).toMatch(/Update the app/)
  })

  it('refuses an oversized file', () => {
    expect(readBackup(' '.repeat(MAX_BACKUP_BYTES + 1)).message).toBe('The backup is larger than the limit of 50 MB')
  })

  it('takes neither tokens nor an entitlement from a file', () => {
    expect(readBackup(JSON.stringify({ ...backup, entitlement: { tier: 'premium' }, token: 'x' })).backup)
      .toEqual(backup)
  })
})
