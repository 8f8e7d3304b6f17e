import { buildLibrary } from '@workout-plan/core/exercise/library'
import { summarisePlan } from '@workout-plan/core/finder/summary'
import { inArray } from 'drizzle-orm'

import { inTransaction } from './database'
import { writeDocument } from './documents'
import { allRecords, putRecords } from './records'
import { cataloguePlans, exercises, planSummaries } from './schema'

import type { CatalogueReply } from '@workout-plan/core/api/schema'

/** The first download comes during the onboarding, whose taps are handled between batches. */
const SUMMARIES_PER_TURN = 20

/** All or nothing, so a refresh that is cut short leaves the old catalogue whole. */
export function storeCatalogue(reply: CatalogueReply): Promise<void> {
  return inTransaction(async (tx) => {
    for (const table of [cataloguePlans, planSummaries])
      await tx.delete(table).where(reply.complete ? undefined : inArray(table.id, reply.withdrawnPlanIds))
    await putRecords(tx, exercises, reply.exercises)
    await putRecords(tx, cataloguePlans, reply.plans)
    // A changed exercise can change the equipment or minutes of plans that did not change themselves.
    const affected = !reply.complete && reply.exercises.length > 0 ? await allRecords(tx, cataloguePlans) : reply.plans
    const library = buildLibrary(await allRecords(tx, exercises))
    for (let start = 0; start < affected.length; start += SUMMARIES_PER_TURN) {
      const batch = affected.slice(start, start + SUMMARIES_PER_TURN)
      await putRecords(tx, planSummaries, batch.map(plan => summarisePlan(plan, library)))
    }
    await writeDocument(tx, 'catalogueRevision', reply.revision)
  })
}
