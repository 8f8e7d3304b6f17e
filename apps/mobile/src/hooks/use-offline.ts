import { useStore } from 'zustand'

import { connection } from '@/lib/connection'

export function useIsOffline(): boolean {
  return useStore(connection, state => !state.connected || !state.answering)
}
