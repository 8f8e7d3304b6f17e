import { followEdit } from '@workout-plan/core/plan/active-plan'

import { readActivePlan, writeActivePlan } from './active-plan'
import { inTransaction } from './database'
import { allRecords, findRecord, isLive, putRecords } from './records'
import { userPlans } from './schema'

import type { Db } from './database'
import type { UserPlan } from '@workout-plan/core/plan/schema'

/** Own plans and copies that are not deleted, the latest saved first. */
export async function readUserPlans(on: Db): Promise<UserPlan[]> {
  const plans = await allRecords(on, userPlans)
  return plans.filter(isLive).sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
}

/** Where the plan is the active one, that takes the edit over and keeps the user's place. */
export function saveUserPlan(plan: UserPlan): Promise<void> {
  return inTransaction(async (tx) => {
    await putRecords(tx, userPlans, [plan])
    const active = await readActivePlan(tx)
    if (active?.snapshot.id === plan.id)
      await writeActivePlan(tx, followEdit(active, plan))
  })
}

/** Its logs stay. So does the record, marked as deleted, so that a restore does not bring it back unasked. */
export function deleteUserPlan(id: string, at: string): Promise<{ wasActive: boolean }> {
  const deletion = { updatedAt: at, deletedAt: at }
  return inTransaction(async (tx) => {
    const plan = await findRecord(tx, userPlans, id)
    await putRecords(tx, userPlans, plan ? [{ ...plan, ...deletion }] : [])
    const active = await readActivePlan(tx)
    const wasActive = active?.snapshot.id === id
    if (wasActive)
      await writeActivePlan(tx, { ...active, ...deletion })
    return { wasActive }
  })
}
