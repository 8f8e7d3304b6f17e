import { describeIssue } from '@workout-plan/content/publishing/problems'
import { DrizzleQueryError } from 'drizzle-orm'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'

import { Refusal } from '../refusal'

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

const MEGABYTE = 1024 * 1024

function sizeInWords(bytes: number): string {
  return bytes >= MEGABYTE ? `${Math.round(bytes / MEGABYTE)} MB` : `${Math.round(bytes / 1024)} KB`
}

/** What to tell the caller. A fault of the backend's own is logged and not shown. */
export function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal)
    return error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const causes = error.validation.slice(0, 5).map(({ instancePath, message = 'Invalid' }) =>
      describeIssue({ path: instancePath.split('/').filter(Boolean), message }))
    return new Refusal(400, 'invalid_request', causes.join('; '))
  }
  if (error.statusCode === 413)
    return new Refusal(413, 'too_large', `This is over the limit of ${sizeInWords(request.routeOptions.bodyLimit)}.`)
  if (error.statusCode !== undefined && error.statusCode < 500)
    return new Refusal(error.statusCode, 'invalid_request', error.message)
  // A failed query's own message lists its parameters, which are users' data.
  request.log.error(error instanceof DrizzleQueryError ? error.cause : error)
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again later.')
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, code, message } = toRefusal(error, request)
  if (statusCode === 401)
    reply.header('www-authenticate', 'Bearer')
  return reply.code(statusCode).header('cache-control', 'no-store').send({ error: code, message })
}
