import { Image } from 'expo-image'

import { mediaUrl } from '@/config/env'
import { RADIUS } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'

import type { ReactElement } from 'react'

interface ArticlePictureProps {
  address: string
  /** For a picture inside the text, which is shown whole. A cover is decoration, and is cropped to fit. */
  description?: string
}

export function ArticlePicture({ address, description }: ArticlePictureProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Image
      source={mediaUrl(address)}
      recyclingKey={address}
      accessible={!!description}
      accessibilityLabel={description ?? ''}
      contentFit={description === undefined ? 'cover' : 'contain'}
      style={{ width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.lg, backgroundColor: colors.input }}
    />
  )
}
