import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect } from 'react'
import { useColorScheme, View } from 'react-native'
import { useStore } from 'zustand'

import { PALETTES } from '@/config/tokens'
import { ThemeContext } from '@/hooks/use-theme'
import { setSystemTheme } from '@/lib/system-theme'
import { useTextScale } from '@/lib/text-scale'
import { themeStore } from '@/stores/theme-store'

import type { ReactElement, ReactNode } from 'react'

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const choice = useStore(themeStore)
  const system = useColorScheme()
  const textScale = Math.min(useTextScale(), 2)
  const isDark = (choice === 'system' ? system : choice) === 'dark'
  const colors = isDark ? PALETTES.dark : PALETTES.light
  useEffect(() => setSystemTheme(choice), [choice])
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors])
  return (
    <ThemeContext value={{ colors, isDark, textScale, largeText: textScale >= 1.3 }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: colors.background }}>{children}</View>
    </ThemeContext>
  )
}
