import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'

import { LOCKS } from './locks'

import type { OpenDatabase } from './open'

const CONNECT_TIMEOUT_MS = 15_000

async function migrateInTurn(connectionString: string, migrationsFolder: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS })
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Could not connect to DATABASE_URL: ${cause.message || cause.code}`)
  })
  try {
    await client.query('select pg_advisory_lock($1)', [LOCKS.migrations])
    await migrate(drizzle({ client }), { migrationsFolder })
  }
  finally {
    await client.end()
  }
}

export async function openPostgres(connectionString: string, migrationsFolder: string): Promise<OpenDatabase> {
  await migrateInTurn(connectionString, migrationsFolder)
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS })
  // A lost connection fails its query and is replaced; without listeners it would end the process.
  pool.on('error', () => {})
  pool.on('connect', client => client.on('error', () => {}))
  return { db: drizzle({ client: pool, casing: 'snake_case' }), close: async () => pool.end() }
}
