import { Platform } from 'react-native'

function checkedBackendUrl(): string {
  // The browser build is served by the backend itself, unless Expo's dev server serves it.
  const address = process.env.EXPO_PUBLIC_API_URL ?? (Platform.OS === 'web' ? window.location.origin : '')
  if (!/^https?:\/\/[^/\s]+\/?$/.test(address))
    throw new Error('Set EXPO_PUBLIC_API_URL to the address of the backend, such as https://plans.example.com')
  return address.replace(/\/$/, '')
}

export const BACKEND_URL = checkedBackendUrl()

/** Media addresses are absolute, or paths on the backend. */
export function mediaUrl(address: string): string {
  return address.startsWith('/') ? BACKEND_URL + address : address
}
