import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { shared } from '@/components/ui/shared-style'
import { mediaUrl } from '@/config/env'
import { useTheme } from '@/hooks/use-theme'

import type { Exercise } from '@workout-plan/core/exercise/schema'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } })

interface ExerciseThumbProps {
  exercise: Pick<Exercise, 'thumbUrl'> | undefined
  size?: number
}

/** The icon beneath shows for own exercises, and offline for a picture that is not cached. */
export function ExerciseThumb({ exercise, size = 44 }: ExerciseThumbProps): ReactElement {
  const { colors } = useTheme()
  const circle = shared({ width: size, height: size, borderRadius: size / 2 })
  return (
    <View aria-hidden style={[circle, styles.frame, shared({ backgroundColor: colors.input })]}>
      <Icon name="barbell-outline" size={size / 2} color="muted" />
      {!!exercise?.thumbUrl && (
        <Image
          accessibilityLabel=""
          source={mediaUrl(exercise.thumbUrl)}
          recyclingKey={exercise.thumbUrl}
          style={[circle, { position: 'absolute' }]}
        />
      )}
    </View>
  )
}
