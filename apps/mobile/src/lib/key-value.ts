import { createMMKV } from 'react-native-mmkv'

import type { MMKV } from 'react-native-mmkv'

const opened = new Map<string, MMKV>()

function open(id: string): MMKV {
  const storage = opened.get(id) ?? createMMKV({ id })
  opened.set(id, storage)
  return storage
}

export function deviceStorage(): MMKV {
  return open('device')
}

export function accountStorage(userId: string): MMKV {
  return open(`account-${userId}`)
}

export function readJson<Value>(storage: MMKV, key: string, whenMissing: Value): Value {
  const text = storage.getString(key)
  return text === undefined ? whenMissing : JSON.parse(text) as Value
}
