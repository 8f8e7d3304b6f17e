import { Buffer } from 'node:buffer'

import { MAX_VIDEO_BYTES, mediaName } from '@workout-plan/content/publishing/media-file'
import { CONTENT_KINDS, contentIdField, publicationReplySchema, publicationSchema } from '@workout-plan/content/publishing/publication'
import { and, eq } from 'drizzle-orm'
import { z } from 'zod'

import { content } from '../../db/schema'
import { Refusal } from '../../refusal'
import { requireCredential } from '../auth/guards'
import { storeMedia } from '../media/store'
import { publish } from './publish'

import type { Routes } from '../../context'

const MAX_PUBLICATION_BYTES = 20 * 1024 * 1024
const AS_EDITOR = [{ editor: [] }]

function checkUpload(name: string, file: unknown): asserts file is Buffer {
  try {
    if (!Buffer.isBuffer(file) || mediaName(file, name.endsWith('.mp4')) !== name)
      throw new Error('The file does not match the hash in its name')
  }
  catch (error) {
    throw new Refusal(400, 'invalid_media', (error as Error).message)
  }
}

export const publishingRoutes: Routes = async (app, context) => {
  app.addHook('onRequest', requireCredential('EDITOR_TOKEN', context.settings.editorToken))
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, file, done) =>
    done(null, file))

  app.post('/editor/publications', {
    bodyLimit: MAX_PUBLICATION_BYTES,
    schema: {
      summary: 'Check, publish and withdraw content: all of it or none',
      security: AS_EDITOR,
      body: publicationSchema,
      response: { 200: publicationReplySchema },
    },
  }, async request => publish(context, request.body))

  app.put('/editor/media/:name', {
    bodyLimit: MAX_VIDEO_BYTES,
    schema: {
      summary: 'Upload a video or picture that a publication names',
      security: AS_EDITOR,
      consumes: ['application/octet-stream'],
      params: z.object({ name: z.string() }),
      response: { 204: z.undefined() },
    },
  }, async ({ params: { name }, body }, reply) => {
    checkUpload(name, body)
    await storeMedia(context, name, body)
    return reply.code(204).send()
  })

  app.get('/editor/content/:kind/:id', {
    schema: {
      summary: 'A plan, exercise or article as it stands, withdrawn or not',
      security: AS_EDITOR,
      params: z.object({ kind: z.enum(CONTENT_KINDS), id: contentIdField }),
    },
  }, async ({ params: { kind, id } }) => {
    const [entry] = await context.db.select().from(content).where(and(eq(content.kind, kind), eq(content.id, id)))
    if (!entry)
      throw new Refusal(404, 'not_found', `No ${kind} has the id “${id}”.`)
    return entry.served
  })

  app.get('/editor/content', {
    schema: { summary: 'The id and title of everything, withdrawn or not', security: AS_EDITOR },
  }, async () => {
    const entries = await context.db.select().from(content).orderBy(content.kind, content.id)
    return entries.map(({ kind, id, served, listed }) => ({ kind, id, title: served.title ?? served.name, listed }))
  })
}
