import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { STAGE_TONES } from '@/config/stage-tones'
import { COLUMN, SPACE } from '@/config/tokens'
import { ThemeContext, useTheme } from '@/hooks/use-theme'

import type { StageTone } from '@/config/stage-tones'
import type { ReactElement, ReactNode } from 'react'

/** The stage doesn't scroll, and its text is large to begin with. */
export const STAGE_TEXT_SCALE = 1.2
const ROOMY_HEIGHT = 760

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
})

/** On a short phone the parts around the dial shrink, so that the dial doesn't have to. */
export function useStageRoom(): 'roomy' | 'tight' {
  return useWindowDimensions().height >= ROOMY_HEIGHT ? 'roomy' : 'tight'
}

/** A screen in one colour. Primitives inside it take their colours from the tone. */
export function Stage({ tone, children }: { tone: StageTone, children: ReactNode }): ReactElement {
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  // It stays mounted under a guide, which needs the theme's status bar.
  const isOnTop = useIsFocused()
  const { ground, colors } = STAGE_TONES[tone]
  const frame = { paddingTop: insets.top + SPACE.sm, paddingBottom: insets.bottom + SPACE.lg }
  return (
    <ThemeContext value={{ ...theme, colors }}>
      {isOnTop && <StatusBar style={tone === 'leadIn' ? 'dark' : 'light'} />}
      <View style={[styles.fill, frame, { backgroundColor: ground }]}>
        <View style={styles.column}>{children}</View>
      </View>
    </ThemeContext>
  )
}
