import { eq } from 'drizzle-orm'

import { putRows } from './records'
import { documents } from './schema'

import type { Db } from './database'
import type { TrainingSettings } from '@workout-plan/core/account/schema'
import type { ActivePlan } from '@workout-plan/core/plan/schema'

interface Documents {
  activePlan: ActivePlan
  trainingSettings: TrainingSettings
  catalogueRevision: number
}

export async function readDocument<Name extends keyof Documents>(
  on: Db,
  name: Name,
): Promise<Documents[Name] | undefined> {
  const [row] = await on.select({ data: documents.data }).from(documents).where(eq(documents.name, name))
  return row?.data as Documents[Name] | undefined
}

export function writeDocument<Name extends keyof Documents>(on: Db, name: Name, data: Documents[Name]): Promise<void> {
  return putRows(on, documents, [{ name, data }])
}
