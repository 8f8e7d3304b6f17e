import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'

import { PGlite } from '@electric-sql/pglite'
import { getTableName, sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/pglite'
import { migrate } from 'drizzle-orm/pglite/migrator'
import { inject, onTestFinished } from 'vitest'

import { buildApp } from '../app'
import { openPostgres } from '../db/postgres'
import * as tables from '../db/schema'
import { installBundle } from '../modules/content/bundled'
import { MIGRATIONS_DIR } from '../paths'
import { readSettings } from '../settings'
import { Member } from './member'
import { sampleBundle } from './samples'
import { runSql } from './scratch-database'

export const MINUTE = 60_000
export const DAY = 24 * 60 * MINUTE
export const STAFF = { EDITOR_TOKEN: 'editor-token-for-tests-only', OPERATOR_TOKEN: 'operator-token-for-tests-only' }

async function openShared() {
  const url = inject('databaseUrl')
  if (url) {
    const { db } = await openPostgres(url, MIGRATIONS_DIR)
    const migrateAgain = async () => (await openPostgres(url, MIGRATIONS_DIR)).close()
    return { db, runScript: script => runSql(url, script), migrateAgain }
  }
  const client = new PGlite()
  const db = drizzle({ client, casing: 'snake_case' })
  const migrateAgain = () => migrate(db, { migrationsFolder: MIGRATIONS_DIR })
  await migrateAgain()
  return { db, runScript: script => client.exec(script), migrateAgain }
}

let shared: ReturnType<typeof openShared> | undefined

/** Replaces the run's database, tables included, and migrates what the dump held. */
export async function restoreDump(dump: string) {
  const { runScript, migrateAgain } = await (shared ??= openShared())
  await runScript(`drop schema public, drizzle cascade; create schema public;\n${dump}`)
  await migrateAgain()
}

export function folderWith(files: Record<string, string | Uint8Array> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'workout-plan-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true })
    writeFileSync(join(folder, path), content)
  }
  return folder
}

/** Serves the API on loopback until the test ends. Called again with one context, it acts as a second process. */
export async function listen(context) {
  const app = await buildApp(context)
  onTestFinished(async () => {
    app.server.closeAllConnections()
    await app.close()
  })
  return app.listen({ port: 0, host: '127.0.0.1' })
}

/** A backend with a small catalogue, a clock that only the test moves, and the run's one database, emptied. */
export async function startBackend(env = {}) {
  const { db } = await (shared ??= openShared())
  await db.execute(sql.raw(`truncate ${Object.values(tables).map(getTableName).join()}`))
  let nowMs = Date.parse('2027-03-01T10:00:00Z')
  const context = { db, now: () => nowMs, settings: readSettings({ ...STAFF, LOG_LEVEL: 'error', ...env }) }
  await installBundle(context, sampleBundle())
  const url = await listen(context)
  return { url, db, context, wait: (ms: number) => nowMs += ms, join: () => new Member(url).signIn() }
}
