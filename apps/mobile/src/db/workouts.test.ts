import { activatePlan } from '@workout-plan/core/plan/active-plan'
import { EARLY, LATE, ownPlan, workoutLog } from '@workout-plan/core/testing/user-data'
import { lift, workoutOf } from '@workout-plan/core/testing/workouts'

import { readActivePlan, writeActivePlan } from './active-plan'
import { db, inTransaction, switchDatabase } from './database'
import { readHistories } from './exercise-history'
import { saveFinished } from './finish-workout'
import { latestLogs, putLogs } from './logs'

beforeEach(() => switchDatabase(expect.getState().currentTestName))

describe('saving a workout', () => {
  const save = () => saveFinished(workoutOf([lift('squat')]), workoutLog('w1'), true)
  const stored = async () => ({ logs: (await latestLogs(db, 9)).length, week: (await readActivePlan(db)).week })

  beforeEach(() => writeActivePlan(db, activatePlan(ownPlan('p1'), EARLY)))

  it('adds one log and moves the plan on once, however often it is tried', async () => {
    await Promise.all([save(), save()])
    expect(await stored()).toEqual({ logs: 1, week: 2 })
  })

  it('stores no log where the plan cannot be written', async () => {
    await db.run(`CREATE TRIGGER full BEFORE INSERT ON documents BEGIN SELECT RAISE(ABORT, 'disk full'); END`)
    await expect(save()).rejects.toThrow()
    expect(await stored()).toEqual({ logs: 0, week: 1 })
  })
})

describe('an exercise\'s history', () => {
  function logged(day, weightKg, set = {}, log = {}) {
    const sets = [{ ...workoutLog('').sets[0], weightKg, ...set }]
    return workoutLog(`log-${day}`, { startedAt: `2026-12-${day}T10:00:00.000Z`, sets, ...log })
  }

  it('holds the best ever, and the last workout for each way, newest first', async () => {
    await inTransaction(tx => putLogs(tx, [
      logged(10, 120),
      logged(11, 50, { tier: 'slow' }),
      logged(13, 90, {}, { loadPct: -10 }),
      logged(12, 80),
      logged(14, 20, { role: 'warmup' }),
      logged(15, 200, {}, { deletedAt: LATE }),
      logged(16, 300, { exerciseId: 'deadlift' }),
    ]))
    const histories = await readHistories(db, ['squat', 'never-done'])
    expect([...histories.keys()]).toEqual(['squat'])
    expect(histories.get('squat')).toMatchObject({
      bestKg: 120,
      recent: [{ loadPct: -10, sets: [{ weightKg: 90 }] }, { sets: [{ weightKg: 50, tier: 'slow' }] }],
    })
  })
})
