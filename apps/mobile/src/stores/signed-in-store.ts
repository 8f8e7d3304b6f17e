import { createDeviceStore } from './device-store'

/** The id of the signed-in user. */
export const signedInStore = createDeviceStore<string | null>('signed-in', null)

export function currentUserId(): string {
  const userId = signedInStore.getState()
  if (userId === null)
    throw new Error('Nobody is signed in')
  return userId
}
