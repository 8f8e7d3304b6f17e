import { readSecret, removeSecret, writeSecret } from './secret-storage'

import type { TokenReply } from '@workout-plan/core/api/schema'

export type Tokens = Pick<TokenReply, 'access_token' | 'refresh_token'>

// One entry, so that a kill cannot leave half a pair.
const KEY = 'tokens'

export async function readTokens(): Promise<Tokens | undefined> {
  const text = await readSecret(KEY)
  return text === null ? undefined : JSON.parse(text) as Tokens
}

export function saveTokens({ access_token, refresh_token }: Tokens): Promise<void> {
  return writeSecret(KEY, JSON.stringify({ access_token, refresh_token }))
}

export function clearTokens(): Promise<void> {
  return removeSecret(KEY)
}
