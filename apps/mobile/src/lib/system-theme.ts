import { Appearance } from 'react-native'

/** Date pickers, text selection and Android's navigation bar are drawn by the system, in the scheme given here. */
export function setSystemTheme(choice: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice)
}
