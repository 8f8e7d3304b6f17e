import type { FastifyRequest } from 'fastify'
import type { Settings } from '../settings'

/** The address under which people reach this backend. */
export function publicOrigin(request: FastifyRequest, { publicUrl }: Settings): string {
  return publicUrl ?? `${request.protocol}://${request.host}`
}
