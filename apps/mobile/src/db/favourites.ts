import { allRecords, isLive, putRows } from './records'
import { favourites } from './schema'

import type { Db } from './database'
import type { Favourite } from '@workout-plan/core/plan/schema'

export function putFavourites(on: Db, records: readonly Favourite[]): Promise<void> {
  return putRows(on, favourites, records.map(data => ({ id: data.planId, data })))
}

/** The latest first. */
export async function favouritePlanIds(on: Db): Promise<string[]> {
  return (await allRecords(on, favourites))
    .filter(isLive)
    .sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt))
    .map(favourite => favourite.planId)
}
