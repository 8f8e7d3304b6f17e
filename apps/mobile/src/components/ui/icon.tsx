import Ionicons from '@expo/vector-icons/Ionicons'

import { useTheme } from '@/hooks/use-theme'

import type { ColorName } from '@/config/tokens'
import type { ReactElement } from 'react'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}
