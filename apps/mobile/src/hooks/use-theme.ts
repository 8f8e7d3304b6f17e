import { createContext, use } from 'react'

import { PALETTES } from '@/config/tokens'

import type { Colors } from '@/config/tokens'

export interface Theme {
  colors: Colors
  isDark: boolean
  textScale: number
  /** Text is so large that side-by-side layouts should stack. */
  largeText: boolean
}

export const ThemeContext = createContext<Theme>({
  colors: PALETTES.light,
  isDark: false,
  textScale: 1,
  largeText: false,
})

export function useTheme(): Theme {
  return use(ThemeContext)
}
