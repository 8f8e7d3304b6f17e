import { createDeviceStore } from './device-store'

export type ThemeChoice = 'system' | 'light' | 'dark'

export const themeStore = createDeviceStore<ThemeChoice>('theme', 'system')
