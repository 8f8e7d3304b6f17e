import { createStore } from 'zustand/vanilla'

import { accountStorage, readJson } from '@/lib/key-value'

import { withSave } from './device-store'
import { currentUserId, signedInStore } from './signed-in-store'

import type { SavedStore } from './device-store'

/** JSON state that outlives a kill and a sign-out, and that no other account sees. */
export function createAccountStore<State>(key: string, initial: State): SavedStore<State> {
  const load = (userId: string | null): State =>
    userId === null ? initial : readJson(accountStorage(userId), key, initial)
  const store = createStore(() => load(signedInStore.getState()))
  signedInStore.subscribe(userId => store.setState(load(userId), true))
  return withSave(store, key, () => accountStorage(currentUserId()))
}
