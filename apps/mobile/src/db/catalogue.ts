import { inArray } from 'drizzle-orm'

import { inTransaction } from './database'
import { writeDocument } from './documents'
import { putRecords } from './records'
import { cataloguePlans, exercises } from './schema'

import type { CatalogueReply } from '@workout-plan/core/api/schema'

export function storeCatalogue(reply: CatalogueReply): Promise<void> {
  return inTransaction(async (tx) => {
    const withdrawn = reply.complete ? undefined : inArray(cataloguePlans.id, reply.withdrawnPlanIds)
    await tx.delete(cataloguePlans).where(withdrawn)
    await putRecords(tx, exercises, reply.exercises)
    await putRecords(tx, cataloguePlans, reply.plans)
    await writeDocument(tx, 'catalogueRevision', reply.revision)
  })
}
