import { putRows } from './records'
import { bodyEntries } from './schema'

import type { Db } from './database'
import type { BodyEntry } from '@workout-plan/core/body/schema'

/** A date has one entry: a second replaces the first. */
export function putBodyEntries(on: Db, entries: readonly BodyEntry[]): Promise<void> {
  return putRows(on, bodyEntries, entries.map(data => ({ id: data.date, data })))
}
