import { basename } from 'node:path'

import type { FastifyReply } from 'fastify'

export const CACHE_FOREVER = 'public, max-age=31536000, immutable'

/** A file with a hash in its name never changes; any other is checked on each use. */
export function setCaching(reply: FastifyReply, path: string): void {
  reply.header('cache-control', /[.-][\da-f]{8,}[.@]/.test(basename(path)) ? CACHE_FOREVER : 'no-cache')
}
