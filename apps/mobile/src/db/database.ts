import { drizzle } from 'drizzle-orm/sqlite-proxy'
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import { migrate } from './migrations'

import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite'

export type Db = SqliteRemoteDatabase

interface Statement {
  text: string
  params: SQLiteBindValue[]
  method: 'run' | 'all' | 'values' | 'get'
}

let accountId: string | undefined
let open: { accountId: string, database: SQLiteDatabase } | undefined
let queue: Promise<unknown> = Promise.resolve()

/** One thing at a time: a statement must not slip into somebody else's transaction. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = queue.then(task)
  queue = result.catch(() => {})
  return result
}

function fileOf(id: string): string {
  return `account-${id}.db`
}

async function close(): Promise<void> {
  const closing = open
  open = undefined
  await closing?.database.closeAsync()
}

async function connect(id: string): Promise<SQLiteDatabase> {
  if (open?.accountId === id)
    return open.database
  await close()
  const database = await openDatabaseAsync(fileOf(id))
  await migrate(database).catch(async (error: unknown) => {
    await database.closeAsync()
    throw error
  })
  open = { accountId: id, database }
  return database
}

/** Work belongs to the account that was signed in when it was asked for, whatever happens while it waits. */
function withDatabase<Result>(task: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const id = accountId
  return id === undefined ? Promise.reject(new Error('Nobody is signed in')) : inTurn(() => connect(id).then(task))
}

async function execute(database: SQLiteDatabase, { text, params, method }: Statement): Promise<{ rows: unknown[] }> {
  const statement = await database.prepareAsync(text)
  try {
    const result = await statement.executeForRawResultAsync(params)
    const rows: unknown[] = method === 'run' ? [] : await result.getAllAsync()
    return { rows: method === 'get' ? rows[0] as unknown[] : rows }
  }
  finally {
    await statement.finalizeAsync()
  }
}

// Drizzle's own Expo driver is synchronous, which blocks the screen on a phone and fails in a browser.
export const db: Db = drizzle((text, params, method) =>
  withDatabase(database => execute(database, { text, params, method })))

/** All or nothing. Inside `work`, use `tx` alone: `db` would wait for the transaction to end. */
export function inTransaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
  return withDatabase(async (database) => {
    const tx = drizzle((text, params, method) => execute(database, { text, params, method }))
    await database.execAsync('BEGIN')
    try {
      const result = await work(tx)
      await database.execAsync('COMMIT')
      return result
    }
    catch (error) {
      // On a full disk SQLite has rolled back already, and a second rollback would hide the cause.
      if (await database.isInTransactionAsync())
        await database.execAsync('ROLLBACK')
      throw error
    }
  })
}

/** Each account has a file of its own. Opening starts at once; a failure shows at the first query. */
export function switchDatabase(id: string | undefined): void {
  accountId = id
  inTurn<unknown>(() => id === undefined ? close() : connect(id)).catch(() => {})
}

export function deleteDatabase(id: string): Promise<void> {
  return inTurn(async () => {
    // Deleting a file that is missing or open is an error, so it is opened and closed first.
    await connect(id)
    await close()
    await deleteDatabaseAsync(fileOf(id))
  })
}
