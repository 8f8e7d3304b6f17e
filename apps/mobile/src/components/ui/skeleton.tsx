import { View } from 'react-native'

import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import { Stack } from './layout'

import type { ReactElement } from 'react'

/** Blocks of the given heights, in the shape of what is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const { colors } = useTheme()
  const blocks = heights.map((height, place) => ({ height, place }))
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {blocks.map(({ height, place }) => (
        <View key={place} style={{ height, borderRadius: RADIUS.xl, backgroundColor: colors.input, opacity: 0.6 }} />
      ))}
    </Stack>
  )
}
