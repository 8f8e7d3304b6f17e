import { View } from 'react-native'

import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement } from 'react'

interface ProgressBarProps {
  label: string
  value: number
  max: number
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const share = max > 0 ? Math.min(1, value / max) : 0
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={{ height: 6, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.input }}
    >
      <View style={{ flex: 1, width: `${share * 100}%`, backgroundColor: colors.accentFill }} />
    </View>
  )
}
