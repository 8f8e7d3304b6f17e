import { Buffer } from 'node:buffer'

import { errorReplySchema } from '@workout-plan/core/api/schema'

import { localUrl } from '../http/origin'

import type { Settings } from '../settings'

export type Call = (method: 'GET' | 'POST' | 'PUT', path: string, body?: object) => Promise<unknown>

export interface Target {
  settings: Settings
  /** From `--url`. */
  url?: string
}

const TIMEOUT_MS = 5 * 60_000

function payload(body?: object): { type: Record<string, string>, body?: string | Uint8Array<ArrayBuffer> } {
  if (Buffer.isBuffer(body))
    return { type: { 'content-type': 'application/octet-stream' }, body: body as Buffer<ArrayBuffer> }
  return body ? { type: { 'content-type': 'application/json' }, body: JSON.stringify(body) } : { type: {} }
}

/** Calls a running backend as its editor or its operator. A refusal becomes an error with the backend's words. */
export function backendClient({ settings, url }: Target, role: 'editor' | 'operator'): Call {
  const origin = url ?? settings.publicUrl ?? localUrl(settings)
  const token = settings[`${role}Token`]
  if (token === undefined)
    throw new Error(`Set ${role.toUpperCase()}_TOKEN to the value that the backend was started with.`)
  if (!/^https?:\/\//.test(origin) || !URL.canParse(origin))
    throw new Error('--url: Use an address such as https://gym.example.com')

  return async (method, path, content) => {
    const { type, body } = payload(content)
    const headers = { ...type, authorization: `Bearer ${token}` }
    const signal = AbortSignal.timeout(TIMEOUT_MS)
    const response = await fetch(new URL(path, origin), { method, headers, body, signal })
      .catch(() => {
        throw new Error(`The backend at ${origin} did not answer. Start it, or name another with --url.`)
      })
    const reply: unknown = await response.json().catch(() => undefined)
    if (!response.ok)
      throw new Error(errorReplySchema.safeParse(reply).data?.message ?? `${origin} answered ${response.status}.`)
    return reply
  }
}
