import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

let latest: { type: 'info' | 'error', text1: string, until: number } | undefined

/** A message lives in one host, so it is shown again when an overlay closes and takes its host along. */
export function showLatestMessage(): void {
  if (latest && latest.until > Date.now())
    Toast.show({ type: latest.type, text1: latest.text1, visibilityTime: latest.until - Date.now() })
}

function show(type: 'info' | 'error', text: string): void {
  latest = { type, text1: text, until: Date.now() + (type === 'error' ? 6000 : 3000) }
  showLatestMessage()
  AccessibilityInfo.announceForAccessibility(text)
}

export function showMessage(text: string): void {
  show('info', text)
}

export function showError(text: string): void {
  show('error', text)
}
