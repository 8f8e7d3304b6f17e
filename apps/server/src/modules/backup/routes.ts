import { Buffer } from 'node:buffer'

import { backupMetaSchema } from '@workout-plan/core/api/schema'
import { backupSchema, MAX_BACKUP_BYTES } from '@workout-plan/core/backup/schema'
import { z } from 'zod'

import { sendCompressed } from '../../http/compressed'
import { perAccount } from '../../http/request-limits'
import { Refusal } from '../../refusal'
import { AS_MEMBER, requireAccount } from '../auth/guards'
import { backupMeta, loadBackup, storeBackup } from './store'

import type { Routes } from '../../context'

const revisionField = z.string('Name a revision').regex(/^\d{1,9}$/, 'Use a whole number').transform(Number)

export const backupRoutes: Routes = async (app, context) => {
  const { db, settings } = context
  app.addHook('onRequest', requireAccount(context))
  // The file is stored byte for byte, with any fields that a later app adds.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, file, done) => done(null, file))

  app.get('/backup/meta', {
    config: { rateLimit: perAccount(120, settings) },
    schema: { summary: 'Describe the stored backup', security: AS_MEMBER, response: { 200: backupMetaSchema } },
  }, async request => backupMeta(db, request.accountId))

  app.put('/backup', {
    bodyLimit: MAX_BACKUP_BYTES,
    config: { rateLimit: perAccount(12, settings) },
    schema: {
      summary: 'Store a backup, unless the stored one is not the revision named',
      description: 'The body is the JSON file that GET /backup returns.',
      security: AS_MEMBER,
      querystring: z.object({ revision: revisionField }),
      response: { 200: backupMetaSchema },
    },
  }, async ({ accountId, query, body }) => {
    if (!Buffer.isBuffer(body))
      throw new Refusal(400, 'invalid_backup', 'The request has no backup in it.')
    return storeBackup(context, { accountId, revision: query.revision, file: body })
  })

  app.get('/backup', {
    config: { rateLimit: perAccount(12, settings) },
    schema: {
      summary: 'Download the backup, or by its revision the one before; the ETag holds the revision',
      security: AS_MEMBER,
      querystring: z.object({ revision: revisionField.optional() }),
      response: { 200: backupSchema },
    },
  }, async (request, reply) => {
    const { revision, gzipped } = await loadBackup(db, request.accountId, request.query.revision)
    return sendCompressed(reply.header('etag', `"${revision}"`), { gzip: gzipped })
  })
}
