import { createDeviceStore } from './device-store'

interface PendingDeletion {
  userId: string
  goneFromServer: boolean
}

/** Set from the user's confirmation until the server and the device are both clear, across kills. */
export const pendingDeletionStore = createDeviceStore<PendingDeletion | null>('pending-deletion', null)
