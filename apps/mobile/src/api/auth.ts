import { requestTokens, send, sendPublic } from './client'

import type { Tokens } from '@/lib/tokens'
import type { SessionReply } from '@workout-plan/core/api/schema'

export interface AuthorisationCode {
  code: string
  codeVerifier: string
  redirectUri: string
}

export function exchangeCode({ code, codeVerifier, redirectUri }: AuthorisationCode): Promise<Tokens> {
  const grant = { grant_type: 'authorization_code', code, code_verifier: codeVerifier, redirect_uri: redirectUri }
  return requestTokens(grant)
}

export async function fetchSession(): Promise<SessionReply> {
  return (await send<SessionReply>({ method: 'POST', url: '/auth/session', data: {} })).data
}

export async function revokeTokens({ refresh_token }: Tokens): Promise<void> {
  await sendPublic({ method: 'POST', url: '/auth/sign-out', data: { refresh_token } })
}
