import { MIGRATIONS_DIR } from '../paths'

import type { Settings } from '../settings'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'

/** A connection or a transaction on it. */
export type Database = PgDatabase<PgQueryResultHKT>

export interface OpenDatabase {
  db: Database
  close: () => Promise<void>
}

/** Connects and migrates. Only the driver in use is loaded. */
export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<OpenDatabase> {
  return databaseUrl === undefined
    ? (await import('./embedded')).openEmbedded(dataDir, MIGRATIONS_DIR)
    : (await import('./postgres')).openPostgres(databaseUrl, MIGRATIONS_DIR)
}
