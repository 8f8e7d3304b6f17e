import { lte } from 'drizzle-orm'

import { attempts, authorizationCodes, deletionReceipts, passwordResets, signIns } from './db/schema'
import { changeContent } from './modules/content/entries'
import { deleteUnusedMedia } from './modules/media/store'

import type { Context } from './context'

/** Deletes what has expired. Nothing depends on when it runs, and any number of processes may run it. */
export async function sweep(context: Context): Promise<void> {
  for (const table of [attempts, authorizationCodes, deletionReceipts, passwordResets, signIns])
    await context.db.delete(table).where(lte(table.expiresAt, new Date(context.now())))
  await changeContent(context, async (draft, tx) => deleteUnusedMedia({ ...context, db: tx }, draft))
}
