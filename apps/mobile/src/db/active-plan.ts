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
