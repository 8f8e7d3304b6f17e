import { ApiError } from '@/api/errors'

import { createDeviceStore } from './device-store'

/** The id of the signed-in user. */
export const signedInStore = createDeviceStore<string | null>('signed-in', null)

export function currentUserId(): string {
  const userId = signedInStore.getState()
  if (userId === null)
    throw new Error('Nobody is signed in')
  return userId
}

/** Rejects if the user signs out while the work is under way, so that its result cannot reach the next account. */
export async function forCurrentAccount<Result>(work: Promise<Result>): Promise<Result> {
  const userId = signedInStore.getState()
  const result = await work
  if (signedInStore.getState() !== userId)
    throw new ApiError('signed_out', 'That was stopped because you signed out')
  return result
}
