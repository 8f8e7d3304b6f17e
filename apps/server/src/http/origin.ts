import type { Settings } from '../settings'
import type { FastifyRequest } from 'fastify'

/** The address under which people reach this backend. */
export function publicOrigin(request: FastifyRequest, { publicUrl }: Settings): string {
  return publicUrl ?? `${request.protocol}://${request.host}`
}

/** Where this machine reaches a backend with these settings. */
export function localUrl({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`
}
