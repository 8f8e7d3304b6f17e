import { readDocument, writeDocument } from './documents'
import { isLive } from './records'

import type { Db } from './database'
import type { ActivePlan } from '@workout-plan/core/plan/schema'

export async function readActivePlan(on: Db): Promise<ActivePlan | undefined> {
  const active = await readDocument(on, 'activePlan')
  return active && isLive(active) ? active : undefined
}

export function writeActivePlan(on: Db, active: ActivePlan): Promise<void> {
  return writeDocument(on, 'activePlan', active)
}

/** Changes the plan as it is stored now, not as a screen last saw it. Needs a transaction. */
export async function changeActivePlan(tx: Db, change: (active: ActivePlan) => ActivePlan): Promise<void> {
  const active = await readActivePlan(tx)
  if (active)
    await writeActivePlan(tx, change(active))
}
