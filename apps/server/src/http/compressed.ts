import { promisify } from 'node:util'
import { brotliCompress, constants, gunzip, gzip } from 'node:zlib'

import { negotiate } from '@fastify/accept-negotiator'

import type { FastifyReply } from 'fastify'

export interface Compressed {
  gzip: Uint8Array
  br?: Uint8Array
}

export const toGzip = promisify(gzip)
export const fromGzip = promisify(gunzip)
const toBrotli = promisify(brotliCompress)

export async function compressJson(value: unknown): Promise<Compressed> {
  const text = JSON.stringify(value)
  const [gzipped, br] = await Promise.all([
    toGzip(text),
    toBrotli(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  ])
  return { gzip: gzipped, br }
}

/** Sends JSON that was compressed ahead of the request. */
export async function sendCompressed(reply: FastifyReply, body: Compressed): Promise<FastifyReply> {
  const offered: (keyof Compressed)[] = body.br ? ['br', 'gzip'] : ['gzip']
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', offered)
  reply.type('application/json; charset=utf-8')
  return encoding
    ? reply.header('content-encoding', encoding).send(body[encoding])
    : reply.send(await fromGzip(body.gzip))
}
