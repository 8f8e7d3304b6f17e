import { and, desc, eq, getTableColumns, lte } from 'drizzle-orm'

import { accounts, backups } from '../../db/schema'
import { toGzip } from '../../http/compressed'
import { Refusal } from '../../refusal'
import { notSignedIn } from '../auth/guards'
import { sha256 } from '../auth/secrets'
import { inspectBackup } from './inspect'

import type { Context } from '../../context'
import type { Database } from '../../db/open'
import type { BackupMeta } from '@workout-plan/core/api/schema'
import type { Buffer } from 'node:buffer'

const KEPT_GENERATIONS = 2
const { gzipped: _file, ...SUMMARY } = getTableColumns(backups)

type StoredBackup = typeof backups.$inferSelect
type Summary = Omit<StoredBackup, 'gzipped'>

export interface Upload {
  accountId: string
  /** The revision that the device last saw. */
  revision: number
  file: Buffer
}

function metaOf({ accountId, revision, storedAt, sizeBytes, counts }: Summary): BackupMeta {
  return { revision, lastBackupAt: storedAt.toISOString(), objectKey: `${accountId}/${revision}`, sizeBytes, counts }
}

async function latest(db: Database, accountId: string): Promise<Summary | undefined> {
  const [summary] = await db.select(SUMMARY)
    .from(backups)
    .where(eq(backups.accountId, accountId))
    .orderBy(desc(backups.revision))
    .limit(1)
  return summary
}

export async function backupMeta(db: Database, accountId: string): Promise<BackupMeta> {
  const summary = await latest(db, accountId)
  return summary ? metaOf(summary) : { revision: 0 }
}

/** The newest backup, or the given one of the kept generations. */
export async function loadBackup(db: Database, accountId: string, revision?: number): Promise<StoredBackup> {
  const [backup] = await db.select()
    .from(backups)
    .where(and(eq(backups.accountId, accountId), revision === undefined ? undefined : eq(backups.revision, revision)))
    .orderBy(desc(backups.revision))
    .limit(1)
  if (!backup)
    throw new Refusal(404, 'no_backup', revision === undefined ? 'There is no backup yet.' : 'That backup is not kept.')
  return backup
}

export async function storeBackup({ db, now }: Context, { accountId, revision, file }: Upload): Promise<BackupMeta> {
  const facts = { accountId, counts: inspectBackup(file), sizeBytes: file.length, sha256: sha256(file) }
  const gzipped = await toGzip(file)
  return db.transaction(async (tx) => {
    // The lock on the account makes two devices' uploads take turns.
    const owners = await tx.select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update')
    if (owners.length === 0)
      throw notSignedIn()
    const stored = await latest(tx, accountId)
    // The same file again is a retry after a lost reply.
    if (stored?.sha256 === facts.sha256)
      return metaOf(stored)
    if (stored && stored.revision !== revision)
      throw new Refusal(409, 'backup_conflict', 'The stored backup is not the one that this device last saw.')
    const summary = { ...facts, revision: (stored?.revision ?? 0) + 1, storedAt: new Date(now()) }
    await tx.insert(backups).values({ ...summary, gzipped })
    await tx.delete(backups)
      .where(and(eq(backups.accountId, accountId), lte(backups.revision, summary.revision - KEPT_GENERATIONS)))
    return metaOf(summary)
  })
}
