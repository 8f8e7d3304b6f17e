import { bigint, boolean, customType, index, integer, json, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core'

import type { ContentKind, Fields } from '@workout-plan/content/publishing/publication'
import type { Profile } from '@workout-plan/core/account/schema'
import type { BackupMeta } from '@workout-plan/core/api/schema'
import type { Buffer } from 'node:buffer'

const bytes = customType<{ data: Uint8Array, driverData: Buffer | Uint8Array }>({ dataType: () => 'bytea' })
const ZONED = { withTimezone: true } as const
const CASCADE = { onDelete: 'cascade' } as const

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp(ZONED).notNull(),
  trialEndsAt: timestamp(ZONED),
  goal: text().$type<Profile['goal']>(),
  level: text().$type<Profile['level']>(),
  daysPerWeek: integer(),
  unit: text().$type<Profile['unit']>().notNull().default('kg'),
  activePlanId: text(),
})

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  accountId: uuid().notNull().references(() => accounts.id, CASCADE),
  redirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
})

/** One device's sign-in, which outlives the tokens that rotate under it. */
export const signIns = pgTable('sign_ins', {
  id: uuid().primaryKey(),
  accountId: uuid().notNull().references(() => accounts.id, CASCADE),
  expiresAt: timestamp(ZONED).notNull(),
}, table => [index().on(table.accountId)])

export const tokenPairs = pgTable('token_pairs', {
  accessHash: text().primaryKey(),
  refreshHash: text().notNull().unique(),
  /** The refresh token that this pair was issued for. */
  parentHash: text(),
  signInId: uuid().notNull().references(() => signIns.id, CASCADE),
  accessExpiresAt: timestamp(ZONED).notNull(),
}, table => [index().on(table.signInId)])

export const passwordResets = pgTable('password_resets', {
  accountId: uuid().primaryKey().references(() => accounts.id, CASCADE),
  tokenHash: text().notNull().unique(),
  expiresAt: timestamp(ZONED).notNull(),
})

/** All that is left of a deleted account: it lets the device that asked repeat the request. */
export const deletionReceipts = pgTable('deletion_receipts', {
  accessHash: text().primaryKey(),
  expiresAt: timestamp(ZONED).notNull(),
})

export const attempts = pgTable('attempts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(ZONED).notNull(),
})

export const backups = pgTable('backups', {
  accountId: uuid().notNull().references(() => accounts.id, CASCADE),
  revision: integer().notNull(),
  storedAt: timestamp(ZONED).notNull(),
  sizeBytes: integer().notNull(),
  sha256: text().notNull(),
  counts: json().$type<NonNullable<BackupMeta['counts']>>().notNull(),
  gzipped: bytes().notNull(),
}, table => [primaryKey({ columns: [table.accountId, table.revision] })])

/** What a release ships and what an editor publishes are kept apart, so that neither overwrites the other. */
export const content = pgTable('content', {
  kind: text().$type<ContentKind>().notNull(),
  id: text().notNull(),
  bundled: json().$type<Fields>(),
  /** Laid over `bundled`, field by field. */
  edited: json().$type<Fields>(),
  withdrawn: boolean().notNull(),
  /** What apps were last given, and whether they still are. */
  served: json().$type<Fields>().notNull(),
  listed: boolean().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
}, table => [primaryKey({ columns: [table.kind, table.id] }), index().on(table.kind, table.revision)])

/** An editor's file, named by its hash and cut into chunks so that a range request reads little. */
export const mediaFiles = pgTable('media_files', {
  name: text().primaryKey(),
  sizeBytes: integer().notNull(),
  uploadedAt: timestamp(ZONED).notNull(),
})

export const mediaChunks = pgTable('media_chunks', {
  name: text().notNull().references(() => mediaFiles.name, CASCADE),
  position: integer().notNull(),
  bytes: bytes().notNull(),
}, table => [primaryKey({ columns: [table.name, table.position] })])
