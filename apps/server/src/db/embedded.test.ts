import { sql } from 'drizzle-orm'
import { expect, inject, it, onTestFinished, vi } from 'vitest'

import { MIGRATIONS_DIR } from '../paths'
import { folderWith, MINUTE } from '../testing/backend'
import { openEmbedded } from './embedded'

it.skipIf(inject('databaseUrl'))('gives back the space of deleted rows while it runs', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => vi.useRealTimers())
  const { db, close } = await openEmbedded(folderWith(), MIGRATIONS_DIR)
  onTestFinished(close)
  const size = async () => Number((await db.execute(sql`select pg_relation_size('attempts') as size`)).rows[0].size)

  await db.execute(sql`insert into attempts select key, 1, now() from generate_series(1, 1000) key`)
  await db.execute(sql`delete from attempts`)
  expect(await size()).toBeGreaterThan(0)
  vi.advanceTimersByTime(5 * MINUTE)
  await expect.poll(size).toBe(0)
}, 180_000)
