import { createStore } from 'zustand/vanilla'

import { deviceStorage, readJson } from '@/lib/key-value'

import type { MMKV } from 'react-native-mmkv'
import type { StoreApi } from 'zustand/vanilla'

export interface SavedStore<State> extends StoreApi<State> {
  /** Writes first and shows second. If the write fails it throws, and the state stays as it was. */
  save: (next: State) => void
}

export function withSave<State>(store: StoreApi<State>, key: string, storage: () => MMKV): SavedStore<State> {
  return {
    ...store,
    save(next) {
      storage().set(key, JSON.stringify(next))
      store.setState(next, true)
    },
  }
}

/** JSON state that outlives a kill and is the same for every account. */
export function createDeviceStore<State>(key: string, initial: State): SavedStore<State> {
  return withSave(createStore(() => readJson(deviceStorage(), key, initial)), key, deviceStorage)
}
