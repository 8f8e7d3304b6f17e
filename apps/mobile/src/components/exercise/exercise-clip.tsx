import { useEvent } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button, IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Stack } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { RADIUS, SPACE } from '@/config/tokens'
import { useClipSource } from '@/hooks/use-clips'
import { useTheme } from '@/hooks/use-theme'

import type { VideoPlayer } from 'expo-video'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, alignSelf: 'center', borderRadius: RADIUS.xl, overflow: 'hidden' },
  picture: { width: '100%', aspectRatio: 3 / 2 },
  video: { width: '100%', height: '100%' },
  toggle: { position: 'absolute', right: SPACE.sm, top: SPACE.sm },
  notice: { minHeight: 200, padding: SPACE.lg, alignItems: 'center', justifyContent: 'center' },
})

function asSilentLoop(player: VideoPlayer): void {
  player.muted = true
  player.loop = true
  // On iOS even a muted clip would otherwise stop the user's music.
  player.audioMixingMode = 'mixWithOthers'
  player.keepScreenOnWhilePlaying = false
}

function NeedsConnection({ onRetry }: { onRetry?: () => void }): ReactElement {
  return (
    <Stack style={styles.notice}>
      <Icon name="cloud-offline-outline" size={28} color="secondary" />
      <Text weight="medium" center>Video needs a connection</Text>
      {onRetry && <Button label="Try again" small onPress={onRetry} />}
    </Stack>
  )
}

function Loop({ source, name, onRetry }: { source: string, name: string, onRetry: () => void }): ReactElement {
  const player = useVideoPlayer(source, asSilentLoop)
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false })
  const [paused, setPaused] = useState(false)
  useEffect(() => {
    // A stored clip can be ready before the listener is attached.
    if ([status, player.status].includes('readyToPlay') && !paused)
      player.play()
  }, [player, status, paused])

  function toggle(): void {
    setPaused(isPlaying)
    if (isPlaying)
      player.pause()
    else
      player.play()
  }

  if (status === 'error')
    return <NeedsConnection onRetry={onRetry} />
  return (
    <>
      <View accessible role="img" aria-label={`Demonstration of ${name}`} style={styles.picture}>
        {/* Android's default surface ignores the rounded frame and draws over sheets. */}
        <VideoView player={player} nativeControls={false} playsInline surfaceType="textureView" style={styles.video} />
      </View>
      <IconButton
        label={isPlaying ? 'Pause video' : 'Play video'}
        icon={isPlaying ? 'pause' : 'play'}
        variant="secondary"
        style={styles.toggle}
        onPress={toggle}
      />
    </>
  )
}

export function ExerciseClip({ videoUrl, name }: { videoUrl: string, name: string }): ReactElement {
  const { colors } = useTheme()
  const [attempt, setAttempt] = useState(0)
  const source = useClipSource(videoUrl, attempt)
  return (
    <View style={[styles.frame, { backgroundColor: colors.input }]}>
      {source === undefined && <View style={styles.picture} />}
      {source === null && <NeedsConnection />}
      {!!source && <Loop key={source + attempt} source={source} name={name} onRetry={() => setAttempt(attempt + 1)} />}
    </View>
  )
}
