import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { createStore } from 'zustand/vanilla'

import type { NetworkState } from 'expo-network'

export interface Connection {
  /** The device has a network. */
  connected: boolean
  /** The last request got an answer from the backend. */
  answering: boolean
  /** The last refresh of the catalogue failed, whatever other calls have done since. */
  catalogueStale?: boolean
}

export const connection = createStore<Connection>(() => ({ connected: true, answering: true }))

export function watchNetwork(): () => void {
  const note = ({ isConnected }: NetworkState): void => connection.setState({ connected: isConnected !== false })
  void getNetworkStateAsync().then(note)
  const subscription = addNetworkStateListener(note)
  return () => subscription.remove()
}
