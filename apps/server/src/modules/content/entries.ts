import { isDeepStrictEqual } from 'node:util'

import { max, sql } from 'drizzle-orm'

import { LOCKS } from '../../db/locks'
import { content } from '../../db/schema'

import type { Context } from '../../context'
import type { Database } from '../../db/open'
import type { ContentKind, Fields } from '@workout-plan/content/publishing/publication'

const ROWS_PER_INSERT = 100

export type Entry = typeof content.$inferSelect
export type Sources = Pick<Entry, 'bundled' | 'edited' | 'withdrawn'>

/** Without undefined fields, so that it compares equal to its stored self. */
export function asStored(item: object): Fields {
  return JSON.parse(JSON.stringify(item)) as Fields
}

/** Everything in the content table, as one transaction changes it. */
export class ContentDraft {
  private readonly stored: ReadonlyMap<string, Entry>
  private readonly changed = new Map<string, Entry>()

  constructor(entries: Entry[], readonly revision: number) {
    this.stored = new Map(entries.map(entry => [`${entry.kind}/${entry.id}`, entry]))
  }

  get changes(): Entry[] {
    return [...this.changed.values()]
  }

  get(kind: ContentKind, id: string): Entry | undefined {
    return this.changed.get(`${kind}/${id}`) ?? this.stored.get(`${kind}/${id}`)
  }

  all(kind: ContentKind): Entry[] {
    return [...new Map([...this.stored, ...this.changed]).values()].filter(entry => entry.kind === kind)
  }

  set(kind: ContentKind, id: string, change: Partial<Sources>): void {
    const key = `${kind}/${id}`
    const before = this.stored.get(key)
    const { bundled = null, edited = null, withdrawn = false } = { ...this.get(kind, id), ...change }
    const after = this.resolve({ kind, id, bundled, edited, withdrawn }, before)
    if (isDeepStrictEqual(after, before))
      this.changed.delete(key)
    else
      this.changed.set(key, after)
  }

  discard(): void {
    this.changed.clear()
  }

  /** Works out what apps are given. Revision and version move only when that changes. */
  private resolve(sources: Sources & Pick<Entry, 'kind' | 'id'>, before?: Entry): Entry {
    const listed = isListed(sources)
    const { version: lastVersion = 0, retired: _retired, ...last } = before?.served ?? {}
    const { version: ownVersion = 1, retired: _flag, ...fields } = fieldsOf(sources, last)
    const isSame = isDeepStrictEqual(fields, last)
    const version = isSame ? Number(lastVersion) : Math.max(Number(lastVersion) + 1, Number(ownVersion))
    const served = { ...fields, ...bookkeeping(sources.kind, listed, version) }
    const revision = isSame && before?.listed === listed ? before.revision : this.revision
    return { ...sources, served, listed, revision }
  }
}

function isListed({ bundled, edited, withdrawn }: Sources): boolean {
  return !withdrawn && (edited !== null || (bundled !== null && bundled.retired !== true))
}

/** Where a release has dropped its part, what was last served fills in. */
function fieldsOf({ bundled, edited }: Sources, last: Fields): Fields {
  return { ...(bundled ?? last), ...edited }
}

function bookkeeping(kind: ContentKind, listed: boolean, version: number): Fields {
  if (kind === 'plan')
    return { version }
  return kind === 'exercise' && !listed ? { retired: true } : {}
}

async function save(tx: Database, entries: Entry[]): Promise<void> {
  const set = Object.fromEntries(['bundled', 'edited', 'withdrawn', 'served', 'listed', 'revision']
    .map(column => [column, sql.raw(`excluded.${column}`)]))
  for (let start = 0; start < entries.length; start += ROWS_PER_INSERT) {
    await tx.insert(content)
      .values(entries.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({ target: [content.kind, content.id], set })
  }
}

/** Applies all of `change` or none of it, one process at a time. */
export async function changeContent<Result>(
  { db, now }: Context,
  change: (draft: ContentDraft, tx: Database) => Result | Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCKS.content})`)
    const [newest] = await tx.select({ revision: max(content.revision) }).from(content)
    // Revisions follow the clock, so that a rebuilt database does not reuse those that apps remember.
    const revision = Math.max((newest?.revision ?? 0) + 1, Math.floor(now() / 1000))
    const draft = new ContentDraft(await tx.select().from(content), revision)
    const result = await change(draft, tx)
    await save(tx, draft.changes)
    return result
  })
}
