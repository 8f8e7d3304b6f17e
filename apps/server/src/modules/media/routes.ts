import { join } from 'node:path'
import { Readable } from 'node:stream'

import fastifyStatic from '@fastify/static'
import { MEDIA_TYPES } from '@workout-plan/content/publishing/media-file'
import { PUBLISHED_MEDIA_PATH } from '@workout-plan/content/publishing/publication'
import parseRange from 'range-parser'
import { z } from 'zod'

import { CACHE_FOREVER, setCaching } from '../../http/caching'
import { BUNDLED_CONTENT_DIR } from '../../paths'
import { Refusal } from '../../refusal'
import { mediaSize, readMedia } from './store'

import type { Routes } from '../../context'
import type { MediaFormat } from '@workout-plan/content/publishing/media-file'
import type { FastifyReply } from 'fastify'

const UNSATISFIABLE = -1

/** Sets the status and headers for the range asked for. Several ranges, or a malformed one, get the whole file. */
function chooseRange(reply: FastifyReply, size: number): parseRange.Range {
  const header = reply.request.headers.range ?? ''
  const ranges = header.startsWith('bytes=') ? parseRange(size, header, { combine: true }) : []
  if (ranges === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${size}`)
    throw new Refusal(416, 'invalid_range', `The file has ${size} bytes.`)
  }
  const [range, another] = Array.isArray(ranges) ? ranges : []
  if (!range || another)
    return { start: 0, end: size - 1 }
  reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`)
  return range
}

export const mediaRoutes: Routes = async (app, { db }) => {
  await app.register(fastifyStatic, {
    root: join(BUNDLED_CONTENT_DIR, 'media'),
    prefix: '/media/',
    index: false,
    cacheControl: false,
    setHeaders: setCaching,
  })

  app.get(`${PUBLISHED_MEDIA_PATH}:name`, {
    schema: {
      summary: 'A video or picture that an editor published; takes range requests',
      params: z.object({ name: z.string().regex(/^[\w.]+$/) }),
    },
  }, async ({ params: { name }, method }, reply) => {
    const size = await mediaSize(db, name)
    if (size === undefined)
      throw new Refusal(404, 'not_found', `There is no file ${name}.`)
    const { start, end } = chooseRange(reply, size)
    return reply
      .type(MEDIA_TYPES[name.split('.').at(-1) as MediaFormat])
      .headers({ 'accept-ranges': 'bytes', 'cache-control': CACHE_FOREVER, 'content-length': end - start + 1 })
      .send(Readable.from(method === 'HEAD' ? [] : readMedia(db, name, start, end), { objectMode: false }))
  })
}
