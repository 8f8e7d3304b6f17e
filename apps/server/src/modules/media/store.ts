import { CONTENT_KINDS, PUBLISHED_MEDIA_PATH } from '@workout-plan/content/publishing/publication'
import { and, eq, inArray, lt, notInArray } from 'drizzle-orm'

import { mediaChunks, mediaFiles } from '../../db/schema'

import type { Context } from '../../context'
import type { Database } from '../../db/open'
import type { ContentDraft } from '../content/entries'
import type { Buffer } from 'node:buffer'

const CHUNK_BYTES = 256 * 1024
const UNUSED_UPLOAD_MS = 7 * 24 * 60 * 60_000
const MENTION = new RegExp(`["(]${PUBLISHED_MEDIA_PATH}([\\w.]+)`, 'g')

/** In the database, so that every process can serve it and a dump of the database holds it. */
export async function storeMedia({ db, now }: Context, name: string, file: Buffer): Promise<void> {
  await db.transaction(async (tx) => {
    const created = await tx.insert(mediaFiles)
      .values({ name, sizeBytes: file.length, uploadedAt: new Date(now()) })
      .onConflictDoNothing()
      .returning()
    for (let position = 0; created.length > 0 && position * CHUNK_BYTES < file.length; position++) {
      const bytes = file.subarray(position * CHUNK_BYTES, (position + 1) * CHUNK_BYTES)
      await tx.insert(mediaChunks).values({ name, position, bytes })
    }
  })
}

export async function mediaSize(db: Database, name: string): Promise<number | undefined> {
  const [file] = await db.select().from(mediaFiles).where(eq(mediaFiles.name, name))
  return file?.sizeBytes
}

/** Both ends are included, as in an HTTP range. */
export async function* readMedia(db: Database, name: string, start: number, end: number): AsyncGenerator<Uint8Array> {
  for (let position = Math.floor(start / CHUNK_BYTES); position * CHUNK_BYTES <= end; position++) {
    const [chunk] = await db.select({ bytes: mediaChunks.bytes })
      .from(mediaChunks)
      .where(and(eq(mediaChunks.name, name), eq(mediaChunks.position, position)))
    if (!chunk)
      throw new Error(`${name} was deleted while it was being read`)
    const offset = position * CHUNK_BYTES
    yield chunk.bytes.subarray(Math.max(0, start - offset), end + 1 - offset)
  }
}

function mentionedMedia(content: unknown): string[] {
  return [...new Set([...JSON.stringify(content).matchAll(MENTION)].map(([, name]) => name as string))]
}

/** The published files that `content` names and the backend lacks. */
export async function missingMedia(db: Database, content: unknown): Promise<string[]> {
  const names = mentionedMedia(content)
  const stored = await db.select().from(mediaFiles).where(inArray(mediaFiles.name, names))
  return names.filter(name => !stored.some(file => file.name === name))
}

/** Replaced files, and uploads whose publication never came. */
export async function deleteUnusedMedia({ db, now }: Context, draft: ContentDraft): Promise<void> {
  const used = mentionedMedia(CONTENT_KINDS.flatMap(kind => draft.all(kind).map(entry => entry.edited)))
  await db.delete(mediaFiles)
    .where(and(notInArray(mediaFiles.name, used), lt(mediaFiles.uploadedAt, new Date(now() - UNUSED_UPLOAD_MS))))
}
