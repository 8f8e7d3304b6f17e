// Native modules whose default mocks do nothing, replaced by ones that keep what they are given.

process.env.EXPO_PUBLIC_API_URL ??= 'http://127.0.0.1:4000'

jest.mock('expo-sqlite', () => jest.requireActual('./sqlite-stand-in'))

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}))

jest.mock('expo-secure-store', () => {
  const secrets = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: jest.fn(async key => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteItemAsync: jest.fn(async key => void secrets.delete(key)),
  }
})

// MMKV brings its own in-memory store for tests, but importing it asks for the native Nitro module.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }))

jest.mock('react-native-safe-area-context', () =>
  jest.requireActual('react-native-safe-area-context/jest/mock').default)
