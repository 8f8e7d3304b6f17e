import { OAUTH_CLIENT_ID } from '@workout-plan/core/api/oauth'
import axios from 'axios'

import { BACKEND_URL } from '@/config/env'
import { connection } from '@/lib/connection'
import { readTokens, saveTokens } from '@/lib/tokens'

import { ApiError, hasCode, OFFLINE_MESSAGE } from './errors'
import { reportSignInRejected } from './sign-in-rejection'

import type { Tokens } from '@/lib/tokens'
import type { ErrorReply, TokenReply } from '@workout-plan/core/api/schema'
import type { AxiosRequestConfig, AxiosResponse } from 'axios'

export const TIMEOUT_MS = 15_000

// Without absolute addresses, no call can carry the token to another origin.
const http = axios.create({ baseURL: BACKEND_URL, timeout: TIMEOUT_MS, allowAbsoluteUrls: false })

function refusalOf(error: unknown): ApiError | undefined {
  const reply = axios.isAxiosError<Partial<ErrorReply> | null>(error) ? error.response : undefined
  if (!reply || reply.status >= 500)
    return undefined
  const message = reply.data?.message ?? `The server refused the request (${reply.status})`
  return new ApiError(reply.data?.error ?? 'refused', message, reply.status)
}

export async function sendPublic<Reply>(request: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
  try {
    const reply = await http.request<Reply>(request)
    connection.setState({ answering: true })
    return reply
  }
  catch (error) {
    const refusal = refusalOf(error)
    connection.setState({ answering: refusal !== undefined })
    throw refusal ?? new ApiError('offline', OFFLINE_MESSAGE)
  }
}

export async function requestTokens(grant: Record<string, string>): Promise<Tokens> {
  const reply = await sendPublic<TokenReply>({
    method: 'POST',
    url: '/auth/token',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: { ...grant, client_id: OAUTH_CLIENT_ID },
  })
  return reply.data
}

function signedOut(): ApiError {
  return new ApiError('signed_out', 'Please sign in again', 401)
}

function endSignIn(): ApiError {
  reportSignInRejected()
  return signedOut()
}

async function isCurrent(tokens: Tokens): Promise<boolean> {
  return (await readTokens())?.refresh_token === tokens.refresh_token
}

async function refresh(stale: Tokens): Promise<Tokens> {
  const fresh = await requestTokens({ grant_type: 'refresh_token', refresh_token: stale.refresh_token })
    .catch(async (error: unknown) => {
      throw hasCode(error, 'invalid_grant') && await isCurrent(stale) ? endSignIn() : error
    })
  // The user may have signed out, and another in, while the reply was under way.
  if (!await isCurrent(stale))
    throw signedOut()
  await saveTokens(fresh)
  return fresh
}

let lastRefresh: { of: string, result: Promise<Tokens> } | undefined

/** Calls refused with the same token share one refresh, however late their 401 arrives. */
function refreshOnce(stale: Tokens): Promise<Tokens> {
  if (lastRefresh?.of !== stale.refresh_token) {
    const result = refresh(stale)
    lastRefresh = { of: stale.refresh_token, result }
    result.catch(() => {
      lastRefresh = undefined
    })
  }
  return lastRefresh.result
}

function isUnauthorised(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401
}

/** Sends as the signed-in user. A 401 gets one refresh; only a refusal after that ends the sign-in. */
export async function send<Reply>(request: AxiosRequestConfig): Promise<AxiosResponse<Reply>> {
  const sendWith = ({ access_token }: Tokens): Promise<AxiosResponse<Reply>> =>
    sendPublic({ ...request, headers: { ...request.headers, Authorization: `Bearer ${access_token}` } })
  const tokens = await readTokens()
  if (!tokens)
    throw endSignIn()
  try {
    return await sendWith(tokens)
  }
  catch (error) {
    if (!isUnauthorised(error))
      throw error
  }
  const fresh = await refreshOnce(tokens)
  return sendWith(fresh).catch(async (error: unknown) => {
    throw isUnauthorised(error) && await isCurrent(fresh) ? endSignIn() : error
  })
}
