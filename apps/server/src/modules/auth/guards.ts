import { Refusal } from '../../refusal'
import { sha256 } from './secrets'
import { accountIdOf } from './sign-ins'

import type { Context } from '../../context'
import type { FastifyRequest } from 'fastify'

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireAccount`. */
    accountId: string
  }
}

type Guard = (request: FastifyRequest) => Promise<void>

export const AS_MEMBER = [{ member: [] }]

export function notSignedIn(): Refusal {
  return new Refusal(401, 'invalid_token', 'The access token is missing, unknown or expired.')
}

export function bearerToken(request: FastifyRequest): string {
  return /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
}

/** Runs before the body is read, so that a stranger cannot make the backend take an upload. */
export function requireAccount(context: Context): Guard {
  return async (request) => {
    const accountId = await accountIdOf(context, bearerToken(request))
    if (accountId === undefined)
      throw notSignedIn()
    request.accountId = accountId
  }
}

/** For editors and operators, whose credential is a setting of the backend and never a user's token. */
export function requireCredential(settingName: string, credential: string | undefined): Guard {
  return async (request) => {
    if (credential === undefined)
      throw new Refusal(403, 'switched_off', `The backend was started without ${settingName}, so this is switched off.`)
    // Comparing hashes keeps the time taken from telling how much of a guess was right.
    if (sha256(bearerToken(request)) !== sha256(credential))
      throw new Refusal(401, 'invalid_token', `This is not the backend’s ${settingName}.`)
  }
}
